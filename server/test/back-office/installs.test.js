import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { findRegistryEntry } from '../../src/features/registry/queries.js';
import { getToday } from '../../src/infrastructure/calendar.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createOfficeDevice, createTestAccount } from '../support/factories.js';
import { collectNotifications, startOfficeServer } from '../support/office-client.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
  returnInstall,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const readBundle = ({ installId }) => getBundle(server.context.pool, installId);
const postChange = ({ installId }, path, fields) =>
  server.office.postForm(`/installs/${installId}/${path}`, fields);
const postRemoval = (scenario, deviceId = scenario.deviceId) =>
  postChange(scenario, `devices/${deviceId}/remove`, { reason: 'No power' });

async function postInstall(fields) {
  const { install } = await readBundle(await createAssignedInstall(server));
  return server.office.postForm(`/installs/new/${install.siteId}`, {
    technicianId: install.technicianId,
    scheduledDate: getToday(),
    isDuplicateConfirmed: 'on',
    ...fields,
  });
}

async function postReassignment(scenario, fields) {
  const { id: technicianId } = await createTestAccount(server.context);
  const response = await postChange(scenario, 'reassign', { technicianId, ...fields });
  return { response, technicianId };
}

test('plans named devices first, then numbered ones', async () => {
  const response = await postInstall({
    gatewayLabels: 'Closet',
    thermostatCount: '3',
    thermostatLabels: 'Kitchen\r\n\r\nBar',
  });

  const { devices } = await readBundle({ installId: response.headers.location.split('/').at(-1) });
  assert.deepEqual(
    devices.map(({ label }) => label),
    ['Closet', 'Kitchen', 'Bar', 'Thermostat 3'],
  );
});

for (const [fieldName, value] of [
  ['scheduledDate', '2027-02-30'],
  ['scheduledDate', '0027-02-03'],
  ['technicianId', '00000000-0000-4000-8000-000000000000'],
  ['gatewayCount', '-1'],
  ['gatewayCount', 'two'],
]) {
  test(`shows the error beside ${fieldName} for ${value}`, async () => {
    const response = await postInstall({ [fieldName]: value });

    assert.equal(response.status, 422);
    assert.match(response.text, new RegExp(`id="${fieldName}-error"`));
  });
}

test('rejects more devices in total than the limit', async () => {
  const response = await postInstall({ gatewayCount: '300', thermostatCount: '201' });

  assert.match(response.text, /at most 500 devices/);
});

test('records a new date in the bundle', async () => {
  const scenario = await createAssignedInstall(server);

  await postChange(scenario, 'reschedule', { scheduledDate: '2027-05-06' });

  const { install, history } = await scenario.phone.readBundle();
  assert.deepEqual(
    [install.scheduledDate, install.revision, history.at(-1).type],
    ['2027-05-06', 2, 'rescheduled'],
  );
});

test('records nothing when the date is unchanged', async () => {
  const scenario = await createAssignedInstall(server);

  await postChange(scenario, 'reschedule', { scheduledDate: '2027-01-11' });

  assert.equal((await readBundle(scenario)).install.revision, 1);
});

test('notifies the new technician of a reassignment', async () => {
  const scenario = await createAssignedInstall(server);
  const { id: technicianId } = await createTestAccount(server.context);
  const notifications = collectNotifications(server, technicianId);

  await postChange(scenario, 'reassign', { technicianId });

  assert.equal(notifications[0].id, scenario.installId);
});

test('warns before reassigning an install whose work began after the form opened', async () => {
  const scenario = await createAnsweredInstall(server);

  const { response } = await postReassignment(scenario);

  assert.match(response.text, /Work is under way/);
  assert.equal((await readBundle(scenario)).install.technicianId, scenario.technician.id);
});

test('notifies the former technician’s phone of a reassignment', async () => {
  const scenario = await createAnsweredInstall(server);
  const notifications = collectNotifications(server, scenario.technician.id);

  await postReassignment(scenario, { wasWarned: 'true' });

  assert.deepEqual(
    notifications.map(({ name, id }) => [name, id]),
    [['install:status', scenario.installId]],
  );
});

test('rejects the former technician’s read with install_reassigned', async () => {
  const scenario = await createAnsweredInstall(server);

  await postReassignment(scenario, { wasWarned: 'true' });

  const response = await scenario.phone.send('get', `/installs/${scenario.installId}/bundle`);
  assertErrorResponse(response, 403, 'install_reassigned');
});

test('accepts unsent work once the install is assigned back', async () => {
  const scenario = await createAnsweredInstall(server);
  await postReassignment(scenario, { wasWarned: 'true' });
  const technicianId = scenario.technician.id;
  await postChange(scenario, 'reassign', { technicianId, wasWarned: 'true' });

  const { body } = await scenario.phone.saveAnswer('note', 'Late');

  assert.equal(body.results[0].outcome, 'applied');
});

test('adds a planned device to an install in progress', async () => {
  const scenario = await createAnsweredInstall(server);

  await postChange(scenario, 'devices/new', { equipmentType: 'gateway', label: 'Closet' });

  assert.equal((await scenario.phone.readBundle()).devices.at(-1).label, 'Closet');
});

test('keeps the reason for a removal in the history', async () => {
  const scenario = await createAssignedInstall(server);

  await postRemoval(scenario);

  const { devices, history } = await scenario.phone.readBundle();
  assert.deepEqual([devices, history.at(-1).detail], [[], 'Dining room: No power']);
});

test('releases the serial of a removed device', async () => {
  const scenario = await createCompleteInstall(server);

  await postRemoval(scenario);

  assert.equal((await findRegistryEntry(server.context.pool, scenario.serial)).binding, null);
});

test('lets an install be submitted without its removed device', async () => {
  const scenario = await createCompleteInstall(server);
  const blankDeviceId = await createOfficeDevice(server.context, scenario.installId);

  await postRemoval(scenario, blankDeviceId);

  assert.equal((await scenario.phone.submit(scenario.uploads)).status, 200);
});

test('accepts a late photo of a removed device', async () => {
  const scenario = await createAnsweredInstall(server);
  await postRemoval(scenario);

  const response = await scenario.phone.uploadPhoto({ mediaId: randomUUID() });

  assert.equal(response.status, 200);
});

test('refuses to remove a device twice', async () => {
  const scenario = await createAssignedInstall(server);
  await postRemoval(scenario);

  assert.equal((await postRemoval(scenario)).status, 409);
});

test('refuses to remove a device from a submission', async () => {
  const scenario = await createSubmittedInstall(server);

  assert.match((await postRemoval(scenario)).text, /is awaiting review, so you can’t remove/);
});

test('refuses to remove the last device of a returned install', async () => {
  const scenario = await createReturnedInstall(server, 'wiring');

  const response = await postRemoval(scenario);

  assert.match(response.text, /the only device left/);
  assert.equal((await scenario.phone.submit(scenario.uploads)).status, 200);
});

test('lets a returned install be submitted after its flagged device is removed', async () => {
  const scenario = await createSubmittedInstall(server);
  const deviceId = await createOfficeDevice(server.context, scenario.installId);
  await returnInstall(server.context, { ...scenario, deviceId }, 'wiring');

  await postRemoval(scenario, deviceId);

  assert.equal((await scenario.phone.submit(scenario.uploads)).status, 200);
});

for (const [action, fields] of [['deactivate'], ['role', { role: 'reviewer' }]]) {
  test(`asks for a reassignment after "${action}" on the technician’s account`, async () => {
    const { installId, technician } = await createSubmittedInstall(server);

    await server.office.postForm(`/accounts/${technician.id}/${action}`, fields);

    assert.match(await server.office.readPage(`/installs/${installId}/review`), /Reassign it/);
  });
}
