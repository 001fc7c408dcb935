import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { reassignInstall } from '../../src/features/scheduling/service.js';
import { createTestAccount } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, markDeviceRemoved } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const readReview = (installId) => server.office.readPage(`/installs/${installId}/review`);

test('shows the answer that lost to a concurrent one', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  await phone.saveAnswer('note', 'Kept note', { version: { a: 1 } });
  await phone.saveAnswer('note', 'Other note', {
    version: { b: 1 },
    updatedAt: '2020-01-01T00:00:00Z',
  });

  assert.match(await readReview(installId), /Entered on two phones.*Kept note.*Other note/s);
});

test('shows the work that arrived for a removed device', async () => {
  const { phone, installId, deviceId } = await createAssignedInstall(server);
  const mediaId = randomUUID();
  await markDeviceRemoved(server.context, deviceId);
  await phone.saveAnswer('note', 'Late note');
  await phone.uploadPhoto({ mediaId });

  assert.match(
    await readReview(installId),
    new RegExp(`Removed.*Late note.*${mediaId}/thumbnail`, 's'),
  );
});

test("credits a former assignee's answer", async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const { id: technicianId } = await createTestAccount(server.context);
  await reassignInstall(server.context, { installId, technicianId, actorId: null });
  await phone.saveAnswer('note', 'Late note');

  assert.match(await readReview(installId), /Late note.*Entered by \w/s);
});
