import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { recordAuditEvent } from '../../src/features/audit/queries.js';
import { listStoredFiles } from '../../src/features/media/integrity-queries.js';
import { verifyMediaFiles } from '../../src/features/media/integrity.js';
import { createTestAccount } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall } from '../support/rollout.js';
import { createAssignedInstall, createCompleteInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

const { id: actorId } = await createTestAccount(context, {
  displayName: 'Renée Okafor',
  role: 'reviewer',
});
const installId = await createPlannedInstall(context, { siteName: 'Juniper Deli' });
await recordAuditEvent(context.pool, { type: 'signed', installId, actorId: office.account.id });
await recordAuditEvent(context.pool, {
  type: 'serial_released',
  actorId,
  detail: { text: 'From the Café' },
});
await recordAuditEvent(context.pool, { type: 'guide_published' });

for (const [column, search, expectedLabel] of [
  ['event', 'by the manager', 'Signed by the manager'],
  ['site', 'juniper', 'Signed by the manager'],
  ['person', 'renee', 'Serial released'],
  ['detail', 'cafe', 'Serial released'],
  ['command line', 'command line', 'Guide published'],
]) {
  test(`finds an event by its ${column}`, async () => {
    const html = await office.readPage(`/audit?${new URLSearchParams({ search })}`);

    assert.deepEqual(
      [...html.matchAll(/<td><strong>([^<]*)/g)].map(([, label]) => label),
      [expectedLabel],
    );
  });
}

test('does not attribute the server’s own check of a file to the command line', async () => {
  const scenario = await createCompleteInstall(server);
  const [{ fileName }] = await listStoredFiles(context.pool, scenario.installId);
  await context.mediaStore.removeUpload(fileName);
  await verifyMediaFiles(context, scenario.installId);

  const html = await office.readPage('/audit?search=image+damaged');

  assert.match(html, /Image damaged.*<td>Lineset<\/td>/s);
});

test('does not attribute a signature of an unknown author to the command line', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.uploadSignature({ managerName: 'Lee Resent', authorId: actorId }).expect(200);

  assert.match(await office.readPage('/audit?search=lee+resent'), /<td>A technician<\/td>/);
});
