import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import { createSerial, registerSerial } from '../support/factories.js';
import {
  VALID_WIRING,
  createAnsweredInstall,
  createAssignedInstall,
  createReturnedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const readDevice = async (phone) => (await phone.readBundle()).devices[0];

async function createCommissionedInstall() {
  const scenario = await createAnsweredInstall(server);
  await scenario.phone.commission(scenario.serial).expect(200);
  return scenario;
}

test('binds a registered serial', async () => {
  const { phone, serial } = await createAnsweredInstall(server);

  const { device } = (await phone.commission(serial)).body;

  assert.equal(device.commissionState, 'commissioned');
  assert.equal(device.serial, serial);
  assert.ok(device.platformDeviceId);
});

test('returns the same platformDeviceId to a repeated request', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  const first = await phone.commission(serial).expect(200);

  const second = await phone.commission(serial);

  assert.deepEqual(second.body, first.body);
});

test('sets the device to failed for an unknown serial', async () => {
  const { phone, serial } = await createAnsweredInstall(server, createSerial());

  const response = await phone.commission(serial);

  assertErrorResponse(response, 422, 'serial_unknown');
  const { install, devices } = await phone.readBundle();
  assert.deepEqual(response.body.details, { serial, revision: install.revision });
  assert.equal(devices[0].commissionState, 'failed');
  assert.equal(devices[0].commissionError, response.body.message);
});

test('evaluates a rejected item afresh', async () => {
  const { phone, serial } = await createAnsweredInstall(server, createSerial());
  const itemId = randomUUID();
  await phone.commission(serial, { itemId }).expect(422);
  await server.context.pool.query(`INSERT INTO registry_serials VALUES ($1, 'thermostat')`, [
    serial,
  ]);

  const { body } = await phone.commission(serial, { itemId });

  assert.equal(body.device.commissionState, 'commissioned');
});

test('rejects a serial of another equipment type', async () => {
  const serial = await registerSerial(server.context, 'gateway');
  const { phone } = await createAnsweredInstall(server, serial);

  assertErrorResponse(await phone.commission(serial), 422, 'serial_wrong_type');
});

test('binds a serial to only one of two installs that commission it at once', async () => {
  const first = await createAnsweredInstall(server);
  const second = await createAnsweredInstall(server, first.serial);

  const responses = await Promise.all(
    [first, second].map(({ phone, serial }) => phone.commission(serial)),
  );

  const results = responses.map(({ body }) => body.code ?? body.device.commissionState);
  assert.deepEqual(results.sort(), ['commissioned', 'serial_already_bound']);
});

test('rejects a device whose wiring is blank', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  await phone.saveAnswer('wiring', null);

  assertErrorResponse(await phone.commission(serial), 422, 'device_incomplete');
});

test('ignores a request for a serial that was corrected since', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  await phone.saveAnswer('serial', createSerial());

  assertErrorResponse(await phone.commission(serial), 422, 'serial_changed');
  assert.equal((await readDevice(phone)).commissionState, 'not_started');
});

test('releases the serial when its answer changes', async () => {
  const { phone, serial } = await createCommissionedInstall();
  const other = await createAnsweredInstall(server, serial);

  await phone.saveAnswer('serial', createSerial());

  assert.equal((await readDevice(phone)).commissionState, 'not_started');
  await other.phone.commission(serial).expect(200);
});

test('clears a failure when the serial changes', async () => {
  const { phone, serial } = await createAnsweredInstall(server, createSerial());
  await phone.commission(serial).expect(422);

  await phone.saveAnswer('serial', createSerial());

  assert.equal((await readDevice(phone)).commissionError, null);
});

test('keeps the binding when the same serial is typed another way', async () => {
  const { phone, serial } = await createCommissionedInstall();

  await phone.saveAnswer('serial', `S/N: ${serial.toLowerCase()}`);

  assert.equal((await readDevice(phone)).serial, serial);
});

test('keeps the binding when an older serial answer arrives late', async () => {
  const { phone, serial } = await createCommissionedInstall();

  await phone.saveAnswer('serial', createSerial(), { updatedAt: '2020-01-01T00:00:00.000Z' });

  assert.equal((await readDevice(phone)).serial, serial);
});

test('releases the serial of a deleted device', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  const other = await createAssignedInstall(server);
  const deviceId = randomUUID();
  await other.phone.saveDevice(deviceId);
  await other.phone.saveAnswer('serial', serial, { deviceId });
  await other.phone.saveAnswer('wiring', VALID_WIRING, { deviceId });
  await other.phone.commission(serial, { id: deviceId }).expect(200);

  await other.phone.deleteDevice(deviceId);

  await phone.commission(serial).expect(200);
});

test('commissions two devices that swap serials', async () => {
  const first = await createCommissionedInstall();
  const second = await createCommissionedInstall();
  await first.phone.saveAnswer('serial', second.serial);
  await second.phone.saveAnswer('serial', first.serial);

  await first.phone.commission(second.serial).expect(200);
  await second.phone.commission(first.serial).expect(200);
});

test('accepts a request for a removed device without effect', async () => {
  const { phone, serial, deviceId } = await createAnsweredInstall(server);
  await markDeviceRemoved(server.context, deviceId);

  assert.equal((await phone.commission(serial)).body.device, null);
});

test('commissions a corrected serial in a returned install', async () => {
  const { phone } = await createReturnedInstall(server, 'serial');
  const serial = await registerSerial(server.context);
  await phone.saveAnswer('serial', serial);

  assert.equal((await phone.commission(serial)).body.device.serial, serial);
});

test('rejects a device whose type has no survey in the install’s template', async () => {
  const { phone } = await createAssignedInstall(server);
  const id = randomUUID();
  await phone.saveDevice(id, { equipmentType: 'controller' }).expect(200);

  assertErrorResponse(await phone.commission(createSerial(), { id }), 422, 'serial_changed');
});
