import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse, listUploadedFiles } from '../support/assertions.js';
import { createTimestamp } from '../support/phone.js';
import {
  createAssignedInstall,
  createReturnedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

test('adds a device that the bundle then lists', async () => {
  const { phone } = await createAssignedInstall(server);

  const { body } = await phone.saveDevice(randomUUID(), { label: 'Patio' });

  assert.equal(body.device.label, 'Patio');
  assert.equal(body.device.origin, 'technician');
  assert.deepEqual((await phone.readBundle()).devices.at(-1), body.device);
});

test('keeps both devices that two offline phones gave one name', async () => {
  const { phone } = await createAssignedInstall(server);

  await phone.saveDevice(randomUUID(), { label: 'Patio', version: { a: 1 } });
  await phone.saveDevice(randomUUID(), { label: 'Patio', version: { b: 1 } });

  const { devices } = await phone.readBundle();
  assert.equal(devices.filter(({ label }) => label === 'Patio').length, 2);
});

test('keeps the label with the greater updatedAt', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  const updatedAt = createTimestamp();
  await phone.saveDevice(deviceId, { label: 'Newer' });

  const { body } = await phone.saveDevice(deviceId, { label: 'Older', updatedAt });

  assert.equal(body.device.label, 'Newer');
});

test('scopes a device id to its install', async () => {
  const first = await createAssignedInstall(server);
  const second = await createAssignedInstall(server);

  await second.phone.saveDevice(first.deviceId, { label: 'Elsewhere' }).expect(200);

  assert.equal((await first.phone.readBundle()).devices[0].label, 'Dining room');
});

test('refuses to change an equipment type', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);

  assertErrorResponse(
    await phone.saveDevice(deviceId, { equipmentType: 'gateway' }),
    409,
    'id_conflict',
  );
});

test('deletes a device with its answers, photos and files', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const deviceId = randomUUID();
  const filesBefore = await listUploadedFiles(server.context);
  await phone.saveDevice(deviceId);
  await phone.saveAnswer('note', 'text', { deviceId });
  await phone.uploadPhoto({ deviceId }).expect(200);

  await phone.deleteDevice(deviceId).expect(200);

  const answers = await server.context.pool.query('SELECT FROM answers WHERE install_id = $1', [
    installId,
  ]);
  assert.equal(answers.rowCount, 0);
  assert.equal((await phone.readBundle()).devices.length, 1);
  assert.deepEqual(await listUploadedFiles(server.context), filesBefore);
});

test('does not create a device whose deletion arrived first', async () => {
  const { phone } = await createAssignedInstall(server);
  const deviceId = randomUUID();
  await phone.deleteDevice(deviceId).expect(200);

  const { body } = await phone.saveDevice(deviceId);

  assert.equal(body.device, null);
});

test('does not restore a device that the office removed', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  await markDeviceRemoved(server.context, deviceId);

  const { body } = await phone.saveDevice(deviceId);

  assert.equal(body.device, null);
});

test('refuses to delete a device that the office planned', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);

  assertErrorResponse(await phone.deleteDevice(deviceId), 409, 'device_not_deletable');
});

test('rejects a new device in a returned install', async () => {
  const { phone } = await createReturnedInstall(server, 'photos');

  assertErrorResponse(await phone.saveDevice(randomUUID()), 409, 'step_not_editable');
});

test('rejects the 501st device, naming the limit', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  await server.context.pool.query(
    `INSERT INTO devices (install_id, equipment_type, label, origin)
     SELECT $1, 'gateway', 'Gateway', 'office' FROM generate_series(1, 498)`,
    [installId],
  );
  await phone.saveDevice(randomUUID()).expect(200);

  const response = await phone.saveDevice(randomUUID());

  assertErrorResponse(response, 422, 'too_many_devices');
  assert.match(response.body.message, /500/);
});
