import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestAccount } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall, previewBulkChange } from '../support/rollout.js';
import { deactivateAccount } from '../support/scenarios.js';

const { context, office, close } = await startOfficeServer();
after(close);

for (const [state, fields, formPaths] of [
  [
    'cancelled',
    { cancellationReason: 'Closed' },
    ['cancel', 'reschedule', 'reassign', 'devices/new'],
  ],
  ['approved', { status: 'approved' }, ['cancel', 'reschedule', 'reassign', 'devices/new']],
  ['submitted', { status: 'submitted' }, ['cancel', 'undo-cancellation', 'devices/new']],
]) {
  test(`skips the forms that an install does not allow once it is ${state}`, async () => {
    const installPath = `/installs/${await createPlannedInstall(context, fields)}`;

    for (const formPath of formPaths) {
      const { headers } = await office.getPage(`${installPath}/${formPath}`);
      assert.equal(headers.location, `/office${installPath}`, formPath);
    }
  });
}

test('keeps the typed reason of a cancellation that came too late', async () => {
  const installId = await createPlannedInstall(context, { status: 'submitted' });

  const { text } = await office.postForm(`/installs/${installId}/cancel`, { reason: 'Flooded' });

  assert.match(text, /is awaiting review, so you can’t cancel it.*>Flooded<\/textarea>/s);
});

test('names no phone when a device is added to an unassigned install', async () => {
  const installId = await createPlannedInstall(context);

  const html = await office.readPage(`/installs/${installId}/devices/new`);

  assert.match(html, /The technician that you assign gets it/);
});

test('promises no sync to the phone of a deactivated technician', async () => {
  const { id: technicianId } = await createTestAccount(context);
  const installId = await createPlannedInstall(context, { technicianId, status: 'in_progress' });
  await deactivateAccount(context, technicianId);

  for (const formPath of ['cancel', 'devices/new']) {
    assert.doesNotMatch(await office.readPage(`/installs/${installId}/${formPath}`), /next sync/);
  }
});

/** Previews a bulk restore, and returns a function that confirms it. */
async function previewRestore(installId) {
  const path = `/installs/bulk?action=restore&installId=${installId}`;
  return (await previewBulkChange(office, path)).confirmChange;
}

const addInstallAtSameSite = (installId) =>
  context.pool.query(
    `INSERT INTO installs (site_id, scheduled_date, template_version)
     SELECT site_id, scheduled_date, template_version FROM installs WHERE id = $1`,
    [installId],
  );

test('rejects a bulk restore whose site got an open install after the preview', async () => {
  const installId = await createPlannedInstall(context, { cancellationReason: 'Closed' });
  const confirmRestore = await previewRestore(installId);

  await addInstallAtSameSite(installId);

  assert.equal((await confirmRestore()).status, 409);
});

test('accepts a bulk restore whose preview showed the other open install', async () => {
  const installId = await createPlannedInstall(context, { cancellationReason: 'Closed' });
  await addInstallAtSameSite(installId);

  const confirmRestore = await previewRestore(installId);

  assert.equal((await confirmRestore()).status, 303);
});
