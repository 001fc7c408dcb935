import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import { createOfficeDevice } from '../support/factories.js';
import {
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
  markDeviceRemoved,
  returnInstall,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { context } = server;

const listInstalls = async (phone) => (await phone.send('get', '/installs')).body.installs;

test('lists only the technician’s installs', async () => {
  await createAssignedInstall(server);
  const { phone, installId } = await createAssignedInstall(server);

  const installs = await listInstalls(phone);

  assert.deepEqual(
    installs.map(({ id }) => id),
    [installId],
  );
});

test('lists the scheduled date as a calendar date', async () => {
  const { phone } = await createAssignedInstall(server);

  assert.equal((await listInstalls(phone))[0].scheduledDate, '2027-01-11');
});

for (const [dayCount, expectedCount] of [
  [29, 1],
  [31, 0],
]) {
  test(`lists ${expectedCount} installs ${dayCount} days after an approval`, async () => {
    const { phone, installId } = await createAssignedInstall(server);
    await context.pool.query(
      `UPDATE installs SET status = 'approved', reviewed_at = now() - make_interval(days => $2)
       WHERE id = $1`,
      [installId, dayCount],
    );

    assert.equal((await listInstalls(phone)).length, expectedCount);
  });
}

test('answers 304 until the revision changes', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const getBundle = () =>
    phone
      .send('get', `/installs/${installId}/bundle`)
      .set({ 'If-None-Match': '"1"', 'Cache-Control': 'no-cache' });

  await getBundle().expect(304);
  await phone.saveAnswer('note', 'text');
  await getBundle().expect(200).expect('ETag', '"2"');
});

test('leaves a removed device, its records and its flags out of the bundle', async () => {
  const { phone, deviceId } = await createReturnedInstall(server, 'photos');

  await markDeviceRemoved(context, deviceId);

  const { install, devices, answers, photos, flags } = await phone.readBundle();
  assert.deepEqual([...devices, ...answers, ...photos, ...flags], []);
  assert.deepEqual([install.deviceCount, install.flagCount], [0, 0]);
});

test('reports the status with the reviewer’s comment', async () => {
  const { phone, installId } = await createReturnedInstall(server, 'photos');

  const { body } = await phone.send('get', `/installs/${installId}/status`);

  assert.deepEqual([body.status, body.reviewComment], ['returned', 'One fix']);
});

test('submits a complete install', async () => {
  const { phone, uploads } = await createCompleteInstall(server);

  const { body } = await phone.submit(uploads);

  const { install, history } = await phone.readBundle();
  assert.deepEqual([body.status, install.status], ['submitted', 'submitted']);
  assert.equal(body.revision, install.revision);
  assert.deepEqual(
    history.map(({ type }) => type),
    ['started', 'signed', 'submitted'],
  );
});

test('submits once when Submit is sent as two items', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  const first = await phone.submit(uploads).expect(200);

  assert.deepEqual((await phone.submit(uploads)).body, first.body);
});

test('does not resubmit when a replay arrives after a return', async () => {
  const scenario = await createCompleteInstall(server);
  const request = { ...scenario.uploads, itemId: randomUUID() };
  await scenario.phone.submit(request).expect(200);
  await returnInstall(context, scenario, 'photos');

  assert.equal((await scenario.phone.submit(request)).body.status, 'returned');
});

test('accepts a submit only once every photo has arrived', async () => {
  const { phone, signatureId } = await createCompleteInstall(server);
  const mediaId = randomUUID();
  const request = { itemId: randomUUID(), photoIds: [mediaId], signatureId };

  assertErrorResponse(await phone.submit(request), 422, 'uploads_missing');
  await phone.uploadPhoto({ mediaId });
  assert.equal((await phone.submit(request)).body.status, 'submitted');
});

test('refuses to submit before the phone’s signature has arrived', async () => {
  const { phone } = await createCompleteInstall(server);

  assertErrorResponse(await phone.submit({ signatureId: randomUUID() }), 422, 'uploads_missing');
});

test('does not wait for a photo of a device that the office removed', async () => {
  const { phone, installId, signatureId } = await createCompleteInstall(server);
  const deviceId = await createOfficeDevice(context, installId);
  const mediaId = randomUUID();
  await markDeviceRemoved(context, deviceId);
  await phone.uploadPhoto({ deviceId, mediaId });

  await phone.submit({ photoIds: [mediaId], signatureId }).expect(200);
});

test('refuses to submit with a setpoint out of range', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  await phone.saveAnswer('setpoint', { text: '45', unit: '°C' });

  const response = await phone.submit(uploads);

  assertErrorResponse(response, 422, 'submit_conditions_unmet');
  assert.deepEqual(response.body.details.blockers, [{ code: 'blanks', count: 1 }]);
});

test('clears the review on resubmission', async () => {
  const { phone, uploads } = await createReturnedInstall(server, 'photos');

  await phone.submit(uploads).expect(200);

  const { install, flags } = await phone.readBundle();
  assert.deepEqual([install.status, install.reviewComment, flags], ['submitted', null, []]);
});

test('accepts a question about a submitted install', async () => {
  const { phone } = await createSubmittedInstall(server);

  assert.equal((await phone.escalate('When is the review?')).body.question.status, 'open');
});

test('compresses the bundle for a client that accepts gzip', async () => {
  const { phone, installId } = await createAssignedInstall(server);

  const response = await phone
    .send('get', `/installs/${installId}/bundle`)
    .set('Accept-Encoding', 'gzip');

  assert.equal(response.headers['content-encoding'], 'gzip');
  assert.equal(response.body.install.id, installId);
});
