import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall } from '../support/rollout.js';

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
