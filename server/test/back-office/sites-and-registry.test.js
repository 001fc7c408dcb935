import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { registerSerial } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { getReviewPath, postDecision } from '../support/reviews.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

function getSiteFields(overrides) {
  const address = { name: randomUUID(), addressLine: '1 Main St', city: 'Tacoma' };
  return { ...address, contactName: 'Dana', ...overrides };
}

function postRelease({ serial, installId }) {
  return server.office.postForm(`/registry/${serial}`, { installId });
}

test('keeps the typed text of a rejected site', async () => {
  const fields = getSiteFields({ city: '', accessNotes: 'Ring twice' });

  const response = await server.office.postForm('/sites/new', fields);

  assert.match(response.text, /id="city-error">Enter the city/);
  assert.match(response.text, />Ring twice<\/textarea>/);
});

test('rejects a second site with the same name and address', async () => {
  const fields = getSiteFields();
  await server.office.postForm('/sites/new', fields);

  const response = await server.office.postForm('/sites/new', { ...fields, city: 'TACOMA' });

  assert.match(response.text, /id="name-error">A site with this name/);
});

test('sends edited access notes to the phone under a new revision', async () => {
  const { phone } = await createAssignedInstall(server);
  const { siteId } = (await phone.readBundle()).install;

  await server.office.postForm(`/sites/${siteId}/edit`, getSiteFields({ accessNotes: 'Gate 4' }));

  const { install } = await phone.readBundle();
  assert.deepEqual([install.site.accessNotes, install.revision], ['Gate 4', 2]);
});

test('finds a serial typed in lower case with separators', async () => {
  const serial = await registerSerial(server.context);
  const search = serial.toLowerCase().match(/../g).join(':');

  assert.match(await server.office.readPage(`/registry?search=${search}`), RegExp(serial));
});

test('resets the commissioning of the device whose serial is released', async () => {
  const scenario = await createCompleteInstall(server);

  await postRelease(scenario);

  assert.equal((await scenario.phone.readBundle()).devices[0].commissionState, 'not_started');
});

test('lets a released serial be commissioned elsewhere', async () => {
  const scenario = await createCompleteInstall(server);
  const { phone } = await createAnsweredInstall(server, scenario.serial);

  await postRelease(scenario);

  assert.equal((await phone.commission(scenario.serial)).status, 200);
});

test('rejects a release when the serial has since been bound elsewhere', async () => {
  const scenario = await createCompleteInstall(server);
  await postRelease(scenario);
  const { phone } = await createAnsweredInstall(server, scenario.serial);
  await phone.commission(scenario.serial).expect(200);

  assert.equal((await postRelease(scenario)).status, 409);
});

test('shows a serial that was released after approval as released', async () => {
  const scenario = await createSubmittedInstall(server);
  await postDecision(server.office, scenario, { decision: 'approve' });

  await postRelease(scenario);

  const page = await server.office.readPage(getReviewPath(scenario));
  assert.match(page, /Thermostat · Serial released/);
});

test('refuses to release a serial of a submission', async () => {
  const scenario = await createSubmittedInstall(server);

  assert.equal((await postRelease(scenario)).status, 409);
});

test('lets the technician replace a serial that was released from a returned install', async () => {
  const scenario = await createReturnedInstall(server, 'setpoint');
  const otherSerial = await registerSerial(server.context);

  await postRelease(scenario);

  await scenario.phone.saveAnswer('serial', otherSerial);
  assert.equal((await scenario.phone.commission(otherSerial)).status, 200);
});
