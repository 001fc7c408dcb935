import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createOfficeDevice } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import {
  clearDevice,
  getFlagFields,
  getReviewPath,
  openClearance,
  postDecision,
} from '../support/reviews.js';
import {
  createAnsweredInstall,
  createCompleteInstall,
  createSubmittedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { office } = server;

const readClearances = async ({ phone }) => (await phone.readBundle()).clearances;
const isListedAsReady = async ({ installId }) =>
  (await office.readPage('/reviews')).includes(`id="ready-${installId}"`);

const sendAdvice = (scenario) =>
  office.postForm(`/installs/${scenario.installId}/flags`, getFlagFields(scenario, 'note'));

async function createClearedInstall() {
  const scenario = await createCompleteInstall(server);
  assert.equal((await clearDevice(office, scenario)).status, 303);
  return scenario;
}

test('tells the phone who cleared a device', async () => {
  const scenario = await createClearedInstall();

  const [{ deviceId, reviewerName }] = await readClearances(scenario);

  assert.deepEqual([deviceId, reviewerName], [scenario.deviceId, 'Ada Admin']);
});

const CHANGES = {
  'a new answer': ({ phone }) => phone.saveAnswer('note', 'Moved it'),
  'an answer that is changed and changed back': async ({ phone }) => {
    await phone.saveAnswer('setpoint', { text: '22', unit: '°C' });
    await phone.saveAnswer('setpoint', { text: '21', unit: '°C' });
  },
  'a photo that is added and deleted': async ({ phone }) => {
    const mediaId = randomUUID();
    await phone.uploadPhoto({ mediaId }).expect(200);
    await phone.deleteMedia(mediaId).expect(200);
  },
  'a deleted photo': ({ phone, photoId }) => phone.deleteMedia(photoId).expect(200),
  'a new name': ({ phone, deviceId }) => phone.saveDevice(deviceId).expect(200),
  'a reported problem': ({ phone }) => phone.saveIncident().expect(200),
  'a released serial': ({ serial, installId }) =>
    office.postForm(`/registry/${serial}`, { installId }),
  advice: sendAdvice,
};

for (const [name, applyChange] of Object.entries(CHANGES)) {
  test(`removes the mark after ${name}`, async () => {
    const scenario = await createClearedInstall();

    await applyChange(scenario);

    assert.deepEqual(await readClearances(scenario), []);
  });
}

test('removes the mark when the photo of a problem arrives late', async () => {
  const scenario = await createCompleteInstall(server);
  const id = randomUUID();
  await scenario.phone.saveIncident({ id }).expect(200);
  assert.equal((await clearDevice(office, scenario)).status, 303);

  await scenario.phone.uploadAttachment(id).expect(200);

  assert.deepEqual(await readClearances(scenario), []);
});

test('keeps the mark when another device changes', async () => {
  const scenario = await createClearedInstall();
  const deviceId = randomUUID();

  await scenario.phone.saveDevice(deviceId).expect(200);
  await scenario.phone.saveAnswer('note', 'Other', { deviceId }).expect(200);

  assert.equal((await readClearances(scenario)).length, 1);
});

test('refuses to clear work that arrived after the page was shown', async () => {
  const scenario = await createCompleteInstall(server);
  const pressLooksGood = await openClearance(office, scenario);
  await scenario.phone.uploadPhoto().expect(200);

  const response = await pressLooksGood();

  assert.match(response.text, /Dining room changed after you opened it/);
  assert.deepEqual(await readClearances(scenario), []);
});

test('offers no mark on an incomplete device', async () => {
  const scenario = await createAnsweredInstall(server);

  assert.doesNotMatch(await office.readPage(getReviewPath(scenario)), /Looks good/);
});

test('closes the advice on a device that is cleared', async () => {
  const scenario = await createCompleteInstall(server);
  await sendAdvice(scenario);

  await clearDevice(office, scenario);

  assert.deepEqual((await scenario.phone.readBundle()).flags, []);
});

test('does not close advice that the page did not show', async () => {
  const scenario = await createCompleteInstall(server);
  const pressLooksGood = await openClearance(office, scenario);
  await sendAdvice(scenario);

  const { status } = await pressLooksGood();

  assert.deepEqual([status, (await scenario.phone.readBundle()).flags.length], [409, 1]);
});

test('undoes a mark', async () => {
  const { installId, deviceId, phone } = await createClearedInstall();

  await office.postForm(`/installs/${installId}/clearances/withdraw`, { deviceId });

  assert.deepEqual(await readClearances({ phone }), []);
});

test('folds a cleared device in the final review', async () => {
  const scenario = await createClearedInstall();

  await scenario.phone.submit(scenario.uploads).expect(200);

  const html = await office.readPage(getReviewPath(scenario));
  assert.match(html, /<details class="fold">[^]*1 device cleared[^]*id="device-/);
});

/** Returns an install for a flag on a second device, and removes that device. */
async function createInstallWithUnflaggedDevice() {
  const scenario = await createSubmittedInstall(server);
  const deviceId = await createOfficeDevice(server.context, scenario.installId);
  await postDecision(office, scenario, {
    decision: 'return',
    ...getFlagFields({ deviceId }, 'note'),
  });
  await markDeviceRemoved(server.context, deviceId);
  return scenario;
}

test('folds a device that is unchanged since the return', async () => {
  const scenario = await createInstallWithUnflaggedDevice();

  await scenario.phone.submit(scenario.uploads).expect(200);

  assert.match(await office.readPage(getReviewPath(scenario)), /unchanged since the return/);
});

test('does not fold a device with a problem that was reported after the return', async () => {
  const scenario = await createInstallWithUnflaggedDevice();
  await scenario.phone.saveIncident().expect(200);

  await scenario.phone.submit(scenario.uploads).expect(200);

  assert.doesNotMatch(await office.readPage(getReviewPath(scenario)), /unchanged since the return/);
});

test('removes the mark of a device that a return flags', async () => {
  const scenario = await createSubmittedInstall(server);
  await clearDevice(office, scenario);

  await postDecision(office, scenario, { decision: 'return', ...getFlagFields(scenario, 'note') });

  assert.deepEqual(await readClearances(scenario), []);
});

test('lists a complete device as ready to look at, until it is cleared', async () => {
  const scenario = await createCompleteInstall(server);
  assert.equal(await isListedAsReady(scenario), true);

  await clearDevice(office, scenario);

  assert.equal(await isListedAsReady(scenario), false);
});

test('does not list a commissioned device whose photos are missing', async () => {
  const scenario = await createAnsweredInstall(server);

  await scenario.phone.commission(scenario.serial).expect(200);

  assert.equal(await isListedAsReady(scenario), false);
});

test('lists a device again once the technician has acted on its advice', async () => {
  const scenario = await createCompleteInstall(server);
  await sendAdvice(scenario);
  assert.equal(await isListedAsReady(scenario), false);

  await scenario.phone.saveAnswer('note', 'Tightened');

  assert.equal(await isListedAsReady(scenario), true);
});
