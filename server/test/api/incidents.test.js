import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findRegistryEntry } from '../../src/features/registry/queries.js';
import { reassignInstall } from '../../src/features/scheduling/service.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createTestAccount, registerSerial } from '../support/factories.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

// test/contract has the rules that the fake API shares. These need the real server.

const server = await startTestServer();
after(server.close);
const { context } = server;

const NOT_INSTALLED = { kind: 'not_installed', reason: 'damaged' };
const EARLY_DEPARTURE = { kind: 'early_departure', deviceId: null, reason: 'no_access' };

async function replaceUnit({ phone, serial: previousSerial }) {
  const serial = await registerSerial(context);
  await phone
    .saveIncident({ kind: 'replacement', reason: 'dead', previousSerial, serial })
    .expect(200);
  return serial;
}

const isFaulty = async (serial) =>
  (await findRegistryEntry(context.pool, serial)).faultyAt !== null;

test('leaves a device that is not installed out of deviceCount', async () => {
  const { phone } = await createAssignedInstall(server);

  await phone.saveIncident(NOT_INSTALLED).expect(200);

  assert.equal((await phone.readBundle()).install.deviceCount, 0);
});

test('marks a replaced unit as faulty', async () => {
  const scenario = await createCompleteInstall(server);

  await replaceUnit(scenario);

  assert.ok(await isFaulty(scenario.serial));
});

test('does not mark a serial that is bound to another device', async () => {
  const { serial } = await createCompleteInstall(server);

  await replaceUnit(await createAnsweredInstall(server, serial));

  assert.equal(await isFaulty(serial), false);
});

test('rejects commissioning with a faulty serial', async () => {
  const scenario = await createCompleteInstall(server);
  await replaceUnit(scenario);
  const { phone, serial } = await createAnsweredInstall(server, scenario.serial);

  assertErrorResponse(await phone.commission(serial), 422, 'serial_faulty');
});

test('names only the old unit in the history', async () => {
  const scenario = await createCompleteInstall(server);

  await replaceUnit(scenario);

  const { history } = await scenario.phone.readBundle();
  assert.equal(history.at(-1).detail, `Dining room (${scenario.serial})`);
});

test("replaces the unit of a returned install's device that is flagged on another step", async () => {
  const scenario = await createReturnedInstall(server, 'photos');

  const serial = await replaceUnit(scenario);
  await scenario.phone.saveAnswer('serial', serial).expect(200);

  assert.equal((await scenario.phone.commission(serial)).body.device.serial, serial);
});

test('rejects commissioning of a device that is not installed', async () => {
  const { phone, serial } = await createAnsweredInstall(server);
  await phone.saveIncident(NOT_INSTALLED).expect(200);

  assertErrorResponse(await phone.commission(serial), 422, 'device_not_installed');
});

test('takes a "Can’t install" question from an older phone as not installed', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);

  await phone.escalate('Cracked', { kind: 'cannot_install', deviceId }).expect(200);

  const [{ kind, note }] = (await phone.readBundle()).incidents;
  assert.deepEqual({ kind, note }, { kind: 'not_installed', note: 'Cracked' });
});

test('lets an older phone commission a device after its "Can’t install" question', async () => {
  const { phone, deviceId, serial } = await createAnsweredInstall(server);
  await phone.escalate('Cracked', { kind: 'cannot_install', deviceId }).expect(200);

  await phone.commission(serial).expect(200);

  assert.equal((await phone.readBundle()).incidents[0].isWithdrawn, true);
});

test('a submit clears an early departure', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  await phone.saveIncident(EARLY_DEPARTURE).expect(200);

  await phone.submit(uploads).expect(200);

  assert.equal((await phone.readBundle()).install.earlyDeparture, null);
});

test("accepts a former assignee's early departure", async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const { id: technicianId } = await createTestAccount(context);
  await reassignInstall(context, { installId, actorId: null, technicianId });

  assert.equal((await phone.saveIncident(EARLY_DEPARTURE)).status, 200);
});

test('stores a finding on a device that the office has removed', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  await markDeviceRemoved(context, deviceId);

  await phone.saveIncident().expect(200);

  assert.equal((await phone.readBundle()).incidents.length, 1);
});

test("deleting a device deletes its findings' photos", async () => {
  const { phone } = await createAssignedInstall(server);
  const [deviceId, id] = [randomUUID(), randomUUID()];
  await phone.saveDevice(deviceId).expect(200);
  await phone.saveIncident({ id, deviceId }).expect(200);
  await phone.uploadAttachment(id).expect(200);

  await phone.deleteDevice(deviceId).expect(200);

  assert.deepEqual((await phone.readBundle()).attachments, []);
});

test('rejects an attachment over the photo limit', async () => {
  const { phone } = await createAssignedInstall(server);
  const ownerId = randomUUID();
  for (let count = 0; count < 20; count += 1) await phone.uploadAttachment(ownerId).expect(200);

  assertErrorResponse(await phone.uploadAttachment(ownerId), 422, 'too_many_attachments');
});

test('clamps a time in the future to the time of receipt', async () => {
  const { phone } = await createAssignedInstall(server);

  await phone.saveIncident({ recordedAt: '2099-01-01T00:00:00.000Z' }).expect(200);

  assert.ok(Date.parse((await phone.readBundle()).incidents[0].recordedAt) <= Date.now());
});
