import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import {
  createCompleteInstall,
  createReturnedInstall,
  returnInstall,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const readInstall = async (phone) => (await phone.readBundle()).install;

test('rejects another name for a signature that has one', async () => {
  const { phone, signatureId } = await createCompleteInstall(server);

  const response = await phone.uploadSignature({ mediaId: signatureId, managerName: 'Lee Park' });

  assertErrorResponse(response, 409, 'signature_name_locked');
  assert.equal((await phone.readBundle()).signature.managerName, 'Dana Ortiz');
});

test('rejects another name for the signature of a returned install', async () => {
  const { phone, signatureId } = await createReturnedInstall(server, 'wiring');

  const response = await phone.uploadSignature({ mediaId: signatureId, managerName: 'Lee Park' });

  assertErrorResponse(response, 409, 'signature_name_locked');
});

test('rejects the removal of a signature’s name', async () => {
  const { phone, signatureId } = await createCompleteInstall(server);

  const response = await phone.uploadSignature({ mediaId: signatureId, managerName: '' });

  assertErrorResponse(response, 409, 'signature_name_locked');
});

test('accepts another name with a new signature', async () => {
  const { phone } = await createCompleteInstall(server);

  await phone.uploadSignature({ managerName: 'Lee Park' }).expect(200);

  assert.equal((await phone.readBundle()).signature.managerName, 'Lee Park');
});

test('changes nothing for a submit that precedes the latest review', async () => {
  const { phone, uploads } = await createReturnedInstall(server, 'wiring');
  const returnedBundle = await phone.readBundle();

  const response = await phone.submit({ ...uploads, reviewedAt: null });

  assertErrorResponse(response, 409, 'submit_outdated');
  assert.deepEqual(await phone.readBundle(), returnedBundle);
});

test('accepts a submit that follows the latest review', async () => {
  const { phone, uploads } = await createReturnedInstall(server, 'wiring');
  const { reviewedAt } = await readInstall(phone);

  const { body } = await phone.submit({ ...uploads, reviewedAt });

  assert.equal(body.status, 'submitted');
});

test('rejects a submit that follows the first of two returns', async () => {
  const scenario = await createReturnedInstall(server, 'wiring');
  const { phone, uploads } = scenario;
  const { reviewedAt } = await readInstall(phone);
  await phone.submit({ ...uploads, reviewedAt }).expect(200);
  await returnInstall(server.context, scenario, 'photos');

  assertErrorResponse(await phone.submit({ ...uploads, reviewedAt }), 409, 'submit_outdated');
});

test('answers a replay of an accepted submit with the status after its review', async () => {
  const scenario = await createCompleteInstall(server);
  const request = { ...scenario.uploads, reviewedAt: null, itemId: randomUUID() };
  await scenario.phone.submit(request).expect(200);
  await returnInstall(server.context, scenario, 'photos');

  assert.equal((await scenario.phone.submit(request)).body.status, 'returned');
});

test('starts no review for a delayed copy of a rejected submit', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  const mediaId = randomUUID();
  const request = { ...uploads, photoIds: [mediaId], reviewedAt: null, itemId: randomUUID() };
  await phone.submit(request).expect(422);
  await phone.uploadPhoto({ mediaId }).expect(200);

  const response = await phone.submit(request);

  assertErrorResponse(response, 409, 'submit_already_rejected');
  assert.equal((await readInstall(phone)).status, 'in_progress');
});
