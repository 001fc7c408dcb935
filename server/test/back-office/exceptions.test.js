import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { findFollowUpId } from '../../src/features/installs/schedule-queries.js';
import { createInstall, createOfficeDevice, registerSerial } from '../support/factories.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, createCompleteInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { office, context } = server;

/** Submits an install with one installed device and one that is not. */
async function submitWithDeviceLeftOut() {
  const { phone, installId, uploads } = await createCompleteInstall(server);
  const deviceId = await createOfficeDevice(context, installId);
  const incident = { id: randomUUID(), kind: 'not_installed', reason: 'missing', deviceId };
  await phone.saveIncident(incident).expect(200);
  await phone.submit(uploads).expect(200);

  const path = `/installs/${installId}/review`;
  const submittedAt = readFieldValue(await office.readPage(path), 'submittedAt');
  const postDecision = (fields) => office.postForm(path, { submittedAt, ...fields });
  return { phone, installId, deviceId, incident, postDecision };
}

test('approval creates an unassigned follow-up for the device that was left out', async () => {
  const { installId, postDecision } = await submitWithDeviceLeftOut();

  await postDecision({ decision: 'approve', isFollowUpOffered: 'true', hasFollowUp: 'true' });

  const { install } = await getBundle(context.pool, await findFollowUpId(context.pool, installId));
  assert.deepEqual([install.technicianId, install.deviceCount], [null, 1]);
});

test('a follow-up links to the install that left its device out', async () => {
  const { installId, postDecision } = await submitWithDeviceLeftOut();
  await postDecision({ decision: 'approve' });

  const page = await office.readPage(`/installs/${await findFollowUpId(context.pool, installId)}`);

  assert.match(page, new RegExp(`/installs/${installId}">Follows up an earlier visit`));
});

test('the follow-up checkbox names another open install of the site', async () => {
  const { installId } = await submitWithDeviceLeftOut();
  const otherId = await createInstall(context, null);
  await context.pool.query(
    'UPDATE installs SET site_id = (SELECT site_id FROM installs WHERE id = $1) WHERE id = $2',
    [installId, otherId],
  );

  const page = await office.readPage(`/installs/${installId}/review`);

  assert.match(page, new RegExp(`already has an open install[^]*/installs/${otherId}`));
});

test('approval creates no follow-up when the reviewer clears the checkbox', async () => {
  const { installId, postDecision } = await submitWithDeviceLeftOut();

  await postDecision({ decision: 'approve', isFollowUpOffered: 'true' });

  assert.equal(await findFollowUpId(context.pool, installId), null);
});

test('returning a device that was left out reopens all of its steps', async () => {
  const { phone, deviceId, incident, postDecision } = await submitWithDeviceLeftOut();
  await postDecision({
    decision: 'return',
    comment: 'One more',
    [`flag:${deviceId}:serial`]: 'Use the spare',
  });

  await phone.saveIncident({ ...incident, isWithdrawn: true }).expect(200);

  assert.equal((await phone.uploadPhoto({ deviceId })).status, 200);
});

test("shows a problem's note as text", async () => {
  const { phone, installId } = await createAssignedInstall(server);

  await phone.saveIncident({ deviceId: null, note: '<b>Roof</b> leaks' }).expect(200);

  assert.match(
    await office.readPage(`/installs/${installId}/review`),
    /&lt;b&gt;Roof&lt;\/b&gt; leaks/,
  );
});

test('a serial can be commissioned again once the office clears its fault', async () => {
  const { phone, serial: previousSerial } = await createCompleteInstall(server);
  const serial = await registerSerial(context);
  await phone
    .saveIncident({ kind: 'replacement', reason: 'dead', previousSerial, serial })
    .expect(200);

  await office.postForm(`/registry/${previousSerial}/clear-fault`);

  assert.equal((await phone.commission(previousSerial)).status, 200);
});
