import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { reassignInstall } from '../../src/features/scheduling/service.js';
import { createTestAccount } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import {
  createAssignedInstall,
  createCompleteInstall,
  createSubmittedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';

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

test('shows the problem that arrived for a removed device, with its photo', async () => {
  const { phone, installId, deviceId } = await createAssignedInstall(server);
  const [id, mediaId] = [randomUUID(), randomUUID()];
  await markDeviceRemoved(server.context, deviceId);
  await phone.saveIncident({ id, note: 'Late problem' });
  await phone.uploadAttachment(id, { mediaId });

  assert.match(
    await readReview(installId),
    new RegExp(`Removed.*Late problem.*${mediaId}/thumbnail`, 's'),
  );
});

test('shows a photo whose problem or message had not arrived by the submit', async () => {
  const { phone, installId, uploads } = await createCompleteInstall(server);
  const mediaId = randomUUID();
  await phone.uploadAttachment(randomUUID(), { mediaId });
  await phone.submit(uploads).expect(200);

  assert.match(await readReview(installId), new RegExp(`Other photos.*${mediaId}/thumbnail`, 's'));
});

for (const [period, createInstall] of [
  ['the visit', createAssignedInstall],
  ['the review', createSubmittedInstall],
]) {
  test(`does not show the photo of a draft that is being written during ${period}`, async () => {
    const { phone, installId } = await createInstall(server);
    await phone.uploadAttachment(randomUUID()).expect(200);

    assert.doesNotMatch(await readReview(installId), /Other photos/);
  });
}

test('shows the photo of a removed problem during the visit', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const [id, mediaId] = [randomUUID(), randomUUID()];
  await phone.saveIncident({ id, note: 'Leak', isWithdrawn: true }).expect(200);
  await phone.uploadAttachment(id, { mediaId });

  assert.match(await readReview(installId), new RegExp(`Other photos.*${mediaId}/thumbnail`, 's'));
});

test("does not list a question's photo under Other photos", async () => {
  const { phone, installId, uploads } = await createCompleteInstall(server);
  const [id, mediaId] = [randomUUID(), randomUUID()];
  await phone.uploadAttachment(id, { mediaId });
  await phone.escalate('What is this?', { id, photoIds: [mediaId] });
  await phone.submit(uploads).expect(200);

  assert.doesNotMatch(await readReview(installId), /Other photos/);
});

test('shows the photo of an early departure that lost to a concurrent one', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const [id, mediaId] = [randomUUID(), randomUUID()];
  const departure = { kind: 'early_departure', deviceId: null, reason: 'no_access' };
  await phone.saveIncident({ ...departure, version: { a: 1 } });
  await phone.saveIncident({
    ...departure,
    id,
    version: { b: 1 },
    updatedAt: '2020-01-01T00:00:00Z',
  });
  await phone.uploadAttachment(id, { mediaId });

  assert.ok((await readReview(installId)).includes(mediaId));
});

test("credits a former assignee's answer", async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const { id: technicianId } = await createTestAccount(server.context);
  await reassignInstall(server.context, { installId, technicianId, actorId: null });
  await phone.saveAnswer('note', 'Late note');

  assert.match(await readReview(installId), /Late note.*Entered by \w/s);
});

test('does not credit the assignee with work that it resent for another account', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const { id: authorId } = await createTestAccount(server.context);
  await phone.saveAnswer('note', 'Resent note', { authorId });

  assert.match(await readReview(installId), /Resent note.*Entered by an unknown technician/s);
});

test('shows the note and the photo of an incident that lost to one for the same subject', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const [id, mediaId] = [randomUUID(), randomUUID()];
  const notInstalled = { kind: 'not_installed', reason: 'missing' };
  await phone.saveIncident({ ...notInstalled, note: 'Kept note', version: { a: 1 } });
  await phone.saveIncident({
    ...notInstalled,
    id,
    note: 'Other note',
    version: { b: 1 },
    updatedAt: '2020-01-01T00:00:00Z',
  });
  await phone.uploadAttachment(id, { mediaId });

  const page = await readReview(installId);

  assert.match(page, /Entered on two phones.*?Kept note.*?Other note/s);
  assert.ok(page.includes(mediaId));
});
