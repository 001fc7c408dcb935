import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { releaseSerial } from '../../src/features/commissioning/release.js';
import { removeDevice } from '../../src/features/device-removal/service.js';
import { updateSite } from '../../src/features/scheduling/site-changes.js';
import { assertErrorResponse } from '../support/assertions.js';
import { registerSerial } from '../support/factories.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';
import { connectPlatform } from '../support/platform.js';
import {
  createAnsweredInstall,
  createCompleteInstall,
  createSubmittedInstall,
  VALID_WIRING,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;
const platform = await connectPlatform(server, 'read');
const { actorId } = platform;

/** Returns the changes that `applyChange` causes to a commissioned device. */
async function readChangesOf(applyChange, createScenario = createCompleteInstall) {
  const scenario = await createScenario(server);
  await platform.readNewChanges();
  await applyChange(scenario);
  return { ...scenario, changes: await platform.readNewChanges() };
}

async function approveInstall({ installId }) {
  const path = `/installs/${installId}/review`;
  const submittedAt = readFieldValue(await office.readPage(path), 'submittedAt');
  await office.postForm(path, { submittedAt, decision: 'approve' });
}

const summarizeChanges = (changes) => changes.map(({ type, device }) => [type, device.serial]);

test('gives a commissioned device with its site, wiring and setpoints', async () => {
  const { changes, phone, serial } = await readChangesOf(
    (scenario) => scenario.phone.commission(scenario.serial).expect(200),
    createAnsweredInstall,
  );

  const [{ device }] = changes;
  assert.deepEqual(summarizeChanges(changes), [['device.commissioned', serial]]);
  assert.equal(device.platformDeviceId, (await phone.readBundle()).devices[0].platformDeviceId);
  assert.equal(device.site.name, 'Harbor Grill');
  assert.deepEqual(device.wiring, [{ stepId: 'wiring', terminal: 'R', color: 'red' }]);
  assert.deepEqual(device.setpoints, [
    { stepId: 'setpoint', label: 'setpoint', value: 21, unit: '°C', isDifference: false },
  ]);
});

test('gives a changed setpoint as a number in the unit that was typed', async () => {
  const { changes } = await readChangesOf(({ phone }) =>
    phone.saveAnswer('setpoint', { text: '70,5', unit: '°F' }),
  );

  const [{ type, device }] = changes;
  const [{ value, unit }] = device.setpoints;
  assert.deepEqual([type, value, unit], ['device.changed', 70.5, '°F']);
});

test('leaves out a setpoint that is out of range', async () => {
  const { changes } = await readChangesOf(({ phone }) =>
    phone.saveAnswer('setpoint', { text: '210', unit: '°C' }),
  );

  assert.deepEqual(changes[0].device.setpoints, []);
});

test('has no change for an edit that a platform does not see', async () => {
  const { changes } = await readChangesOf(async ({ phone, serial }) => {
    await phone.saveAnswer('note', 'Behind the door').expect(200);
    await phone.saveAnswer('serial', serial.toLowerCase()).expect(200);
    await phone.commission(serial).expect(200);
  });

  assert.deepEqual(changes, []);
});

test('gives a renamed device', async () => {
  const { changes } = await readChangesOf(({ phone, deviceId }) =>
    phone.saveDevice(deviceId, { label: 'Patio' }).expect(200),
  );

  assert.equal(changes[0].device.label, 'Patio');
});

test('gives the devices of a site that the office changed', async () => {
  const { changes } = await readChangesOf(async ({ phone }) => {
    const { id, ...site } = (await phone.readBundle()).install.site;
    await updateSite(context, { ...site, siteId: id, actorId, name: 'Harbor Bistro' });
  });

  assert.equal(changes[0].device.site.name, 'Harbor Bistro');
});

const RELEASES = {
  'another serial is entered': ({ phone }) => phone.saveAnswer('serial', 'AABBCCDDEEFF'),
  'the device is marked not installed': ({ phone }) =>
    phone.saveIncident({ kind: 'not_installed', reason: 'other' }).expect(200),
  'the office removes the device': ({ installId, deviceId }) =>
    removeDevice(context, { installId, deviceId, actorId, reason: 'Not needed' }),
  'the office releases the serial': ({ installId, serial }) =>
    releaseSerial(context, { installId, serial, actorId }),
};

for (const [description, release] of Object.entries(RELEASES)) {
  test(`gives a release when ${description}`, async () => {
    const { changes, serial } = await readChangesOf(release);

    assert.deepEqual(summarizeChanges(changes), [['device.released', serial]]);
  });
}

test('gives a release when the technician deletes their device', async () => {
  const [deviceId, serial] = [randomUUID(), await registerSerial(context)];

  const { changes } = await readChangesOf(async ({ phone }) => {
    await phone.saveDevice(deviceId);
    await phone.saveAnswer('serial', serial, { deviceId });
    await phone.saveAnswer('wiring', VALID_WIRING, { deviceId });
    await phone.commission(serial, { id: deviceId }).expect(200);
    await phone.deleteDevice(deviceId).expect(200);
  });

  assert.deepEqual(summarizeChanges(changes), [
    ['device.commissioned', serial],
    ['device.released', serial],
  ]);
});

test('gives a replacement as the old unit’s release, and then the new unit', async () => {
  const newSerial = await registerSerial(context);

  const { changes, serial } = await readChangesOf(async ({ phone, serial: previousSerial }) => {
    const replacement = { kind: 'replacement', reason: 'other', previousSerial, serial: newSerial };
    await phone.saveIncident(replacement).expect(200);
    await phone.saveAnswer('serial', newSerial);
    await phone.commission(newSerial).expect(200);
  });

  assert.deepEqual(summarizeChanges(changes), [
    ['device.released', serial],
    ['device.replaced', newSerial],
  ]);
  assert.equal(changes[1].device.replacedSerial, serial);
});

test('gives an approved install with its devices', async () => {
  const { changes, phone, installId } = await readChangesOf(approveInstall, createSubmittedInstall);

  const [{ platformDeviceId }] = (await phone.readBundle()).devices;
  assert.deepEqual(
    changes.map(({ type, install }) => [type, install.id, install.platformDeviceIds]),
    [['install.approved', installId, [platformDeviceId]]],
  );
});

test('gives only a release when the office releases a serial of an approved install', async () => {
  const scenario = await createSubmittedInstall(server);
  await approveInstall(scenario);

  const { changes, serial } = await readChangesOf(
    RELEASES['the office releases the serial'],
    () => scenario,
  );

  assert.deepEqual(summarizeChanges(changes), [['device.released', serial]]);
});

test('gives the same changes whatever the page size', async () => {
  const [first, second] = [await connectPlatform(server), await connectPlatform(server)];

  assert.deepEqual(await first.readNewChanges(2), await second.readNewChanges(500));
});

test('rejects a malformed cursor', async () => {
  assertErrorResponse(await platform.listChanges({ cursor: 'abc' }), 400, 'invalid_request');
});
