import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse, listUploadedFiles } from '../support/assertions.js';
import { JPEG } from '../support/images.js';
import { createTimestamp } from '../support/phone.js';
import {
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const countFiles = async () => (await listUploadedFiles(server.context)).length;

test('serves an uploaded photo byte for byte', async () => {
  const { phone } = await createAssignedInstall(server);
  const { body } = await phone.uploadPhoto();

  const response = await phone.send('get', `/media/${body.remoteKey}`);

  assert.equal(response.type, 'image/jpeg');
  assert.deepEqual(response.body, JPEG);
});

test('deletes a photo and its file', async () => {
  const { phone, photoId } = await createCompleteInstall(server);
  const fileCount = await countFiles();

  await phone.deleteMedia(photoId).expect(200);

  assertErrorResponse(await phone.downloadMedia(photoId), 404, 'media_not_found');
  assert.equal(await countFiles(), fileCount - 1);
});

test('discards a photo whose deletion arrived first', async () => {
  const { phone } = await createAssignedInstall(server);
  const mediaId = randomUUID();
  const fileCount = await countFiles();
  await phone.deleteMedia(mediaId);

  const { body } = await phone.uploadPhoto({ mediaId });

  assert.equal(body.outcome, 'deleted');
  assert.deepEqual((await phone.readBundle()).photos, []);
  assert.equal(await countFiles(), fileCount);
});

test('discards a photo of a deleted device', async () => {
  const { phone } = await createAssignedInstall(server);
  const deviceId = randomUUID();
  await phone.saveDevice(deviceId);
  await phone.deleteDevice(deviceId);

  assert.equal((await phone.uploadPhoto({ deviceId })).body.outcome, 'deleted');
});

test('rejects a photo on a step that takes none', async () => {
  const { phone } = await createAssignedInstall(server);

  assertErrorResponse(await phone.uploadPhoto({ stepId: 'note' }), 422, 'step_not_found');
});

test('removes the file of a rejected photo', async () => {
  const { phone } = await createAssignedInstall(server);
  const fileCount = await countFiles();

  await phone.uploadPhoto({ stepId: 'note' }).expect(422);

  assert.equal(await countFiles(), fileCount);
});

test('rejects the 21st photo on a step', async () => {
  const { phone } = await createAssignedInstall(server);
  await Promise.all(Array.from({ length: 20 }, () => phone.uploadPhoto().expect(200)));

  assertErrorResponse(await phone.uploadPhoto(), 422, 'too_many_photos');
});

test('rejects every change to the media of a submitted install', async () => {
  const { phone, photoId, signatureId } = await createSubmittedInstall(server);

  assertErrorResponse(await phone.uploadPhoto(), 409, 'install_read_only');
  assertErrorResponse(await phone.uploadSignature(), 409, 'install_read_only');
  assertErrorResponse(await phone.deleteMedia(photoId), 409, 'install_read_only');
  assertErrorResponse(await phone.deleteMedia(signatureId), 409, 'install_read_only');
});

test('accepts a replayed photo after the install was submitted', async () => {
  const { phone, photoId } = await createSubmittedInstall(server);

  assert.equal((await phone.uploadPhoto({ mediaId: photoId })).body.outcome, 'applied');
});

test('replaces a photo of a flagged step in a returned install', async () => {
  const { phone, photoId } = await createReturnedInstall(server, 'photos');

  await phone.deleteMedia(photoId).expect(200);
  await phone.uploadPhoto().expect(200);
});

test('keeps the photos of a step that was not flagged', async () => {
  const { phone, photoId } = await createReturnedInstall(server, 'wiring');

  assertErrorResponse(await phone.deleteMedia(photoId), 409, 'step_not_editable');
});

test('stores the read-back and the name with the signature', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  const items = [{ stepId: 'setpoint', label: 'Setpoint', text: '−18 °C' }];
  const readBack = [{ deviceId, label: 'Café', equipmentType: 'thermostat', items }];

  await phone.uploadSignature({ managerName: 'Zoë Núñez', readBack: JSON.stringify(readBack) });

  const { signature } = await phone.readBundle();
  assert.equal(signature.managerName, 'Zoë Núñez');
  assert.deepEqual(signature.readBack, readBack);
});

test('corrects the name of a signature without a second history event or file', async () => {
  const { phone } = await createAssignedInstall(server);
  const mediaId = randomUUID();
  await phone.uploadSignature({ mediaId, managerName: '' }).expect(200);
  const fileCount = await countFiles();

  await phone.uploadSignature({ mediaId, managerName: 'Dana Ortiz' });

  const { signature, history } = await phone.readBundle();
  assert.equal(signature.managerName, 'Dana Ortiz');
  assert.equal(history.filter(({ type }) => type === 'signed').length, 1);
  assert.equal(await countFiles(), fileCount);
});

test('keeps the newer signature when an older one arrives late', async () => {
  const updatedAt = createTimestamp();
  const { phone, signatureId } = await createCompleteInstall(server);

  const { body } = await phone.uploadSignature({ updatedAt });

  assert.equal(body.outcome, 'superseded');
  assert.equal((await phone.readBundle()).signature.id, signatureId);
});

test('does not restore an older signature after the current one is deleted', async () => {
  const updatedAt = createTimestamp();
  const { phone, signatureId } = await createCompleteInstall(server);
  await phone.deleteMedia(signatureId);

  await phone.uploadSignature({ updatedAt }).expect(200);

  assert.equal((await phone.readBundle()).signature, null);
});

test('accepts a new signature in a returned install', async () => {
  const { phone } = await createReturnedInstall(server, 'wiring');

  assert.equal((await phone.uploadSignature()).body.outcome, 'applied');
});

test('rejects an id that belongs to the other kind of media', async () => {
  const { phone, photoId, signatureId } = await createCompleteInstall(server);

  assertErrorResponse(await phone.uploadSignature({ mediaId: photoId }), 409, 'id_conflict');
  assertErrorResponse(await phone.uploadPhoto({ mediaId: signatureId }), 409, 'id_conflict');
});
