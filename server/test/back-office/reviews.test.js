import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import {
  collectNotifications,
  signInToOffice,
  startOfficeServer,
} from '../support/office-client.js';
import { openReview, postDecision } from '../support/reviews.js';
import { createAnsweredInstall, createSubmittedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const readReview = ({ installId }) => server.office.readPage(`/installs/${installId}/review`);
const getStatus = async ({ phone }) => (await phone.readBundle()).install.status;

function getReturnFields({ deviceId }, stepId = 'setpoint') {
  return { decision: 'return', comment: 'One fix', [`flag:${deviceId}:${stepId}`]: 'Redo this' };
}

test('records who approved an install', async () => {
  const scenario = await createSubmittedInstall(server);

  await postDecision(server.office, scenario, { decision: 'approve' });

  const { install, history } = await scenario.phone.readBundle();
  assert.equal(install.status, 'approved');
  assert.deepEqual([history.at(-1).type, history.at(-1).actorName], ['approved', 'Ada Admin']);
});

test('notifies the technician of a return, with its comment', async () => {
  const scenario = await createSubmittedInstall(server);
  const notifications = collectNotifications(server, scenario.technician.id);

  await postDecision(server.office, scenario, getReturnFields(scenario));

  assert.deepEqual(notifications, [
    {
      name: 'install:status',
      id: scenario.installId,
      status: 'returned',
      reviewComment: 'One fix',
    },
  ]);
});

test('reopens only the flagged step', async () => {
  const scenario = await createSubmittedInstall(server);
  const { phone } = scenario;
  await postDecision(server.office, scenario, getReturnFields(scenario));

  const { body } = await phone.saveAnswers([
    phone.createAnswerItem('setpoint', { text: '22', unit: '°C' }),
    phone.createAnswerItem('note', 'Not flagged'),
  ]);

  assert.deepEqual(
    body.results.map(({ outcome }) => outcome),
    ['applied', 'refused'],
  );
});

test('rejects a return with no flag', async () => {
  const scenario = await createSubmittedInstall(server);

  const response = await postDecision(server.office, scenario, {
    decision: 'return',
    comment: 'One fix',
  });

  assert.match(response.text, /Flag at least one step/);
  assert.equal(await getStatus(scenario), 'submitted');
});

test('returns an install with flags and no comment', async () => {
  const scenario = await createSubmittedInstall(server);

  await postDecision(server.office, scenario, { ...getReturnFields(scenario), comment: ' ' });

  assert.equal(await getStatus(scenario), 'returned');
});

test('keeps the typed flags when one of them is empty', async () => {
  const scenario = await createSubmittedInstall(server);
  const fields = { ...getReturnFields(scenario), [`flag:${scenario.deviceId}:wiring`]: ' ' };

  const response = await postDecision(server.office, scenario, fields);

  assert.match(response.text, /:wiring-error"/);
  assert.match(response.text, />Redo this<\/textarea>/);
});

test('rejects an approval that has flags', async () => {
  const scenario = await createSubmittedInstall(server);

  await postDecision(server.office, scenario, {
    ...getReturnFields(scenario),
    decision: 'approve',
  });

  assert.equal(await getStatus(scenario), 'submitted');
});

test('rejects a flag on a hidden step', async () => {
  const scenario = await createSubmittedInstall(server);

  const response = await postDecision(server.office, scenario, getReturnFields(scenario, 'valve'));

  assert.equal(response.status, 409);
});

test('rejects the second of two simultaneous decisions', async () => {
  const scenario = await createSubmittedInstall(server);
  const postFirst = await openReview(server.office, scenario);
  const postSecond = await openReview(await signInToOffice(server), scenario);

  const responses = await Promise.all([
    postFirst({ decision: 'approve' }),
    postSecond(getReturnFields(scenario)),
  ]);

  const [accepted, rejected] = responses.sort((first, second) => first.status - second.status);
  assert.deepEqual([accepted.status, rejected.status], [303, 409]);
  assert.match(rejected.text, new RegExp(`already ${await getStatus(scenario)} this install`));
});

test('shows the slower reviewer what they typed', async () => {
  const scenario = await createSubmittedInstall(server);
  const postSlowerDecision = await openReview(server.office, scenario);
  await postDecision(server.office, scenario, { decision: 'approve' });

  const response = await postSlowerDecision(getReturnFields(scenario));

  assert.match(response.text, /What you typed[^]*Redo this/);
});

test('rejects a decision on an earlier submission', async () => {
  const scenario = await createSubmittedInstall(server);
  const postStaleDecision = await openReview(server.office, scenario);
  await postDecision(server.office, scenario, getReturnFields(scenario));
  await scenario.phone.submit(scenario.uploads).expect(200);

  const response = await postStaleDecision({ decision: 'approve' });

  assert.match(response.text, /submitted this install again/);
  assert.equal(await getStatus(scenario), 'submitted');
});

test('accepts a decision although a question arrived during the review', async () => {
  const scenario = await createSubmittedInstall(server);
  const postOpenDecision = await openReview(server.office, scenario);
  await scenario.phone.escalate('May I leave?').expect(200);

  await postOpenDecision({ decision: 'approve' });

  assert.equal(await getStatus(scenario), 'approved');
});

test('shows an answer that changed since the return', async () => {
  const scenario = await createSubmittedInstall(server);
  await postDecision(server.office, scenario, getReturnFields(scenario));

  await scenario.phone.saveAnswer('setpoint', { text: '22', unit: '°C' });

  assert.match(await readReview(scenario), /22 °C<\/span>\s*<small[^>]*>Was 21 °C/);
});

test('shows a photo that was replaced since the return', async () => {
  const scenario = await createSubmittedInstall(server);
  await postDecision(server.office, scenario, getReturnFields(scenario, 'photos'));

  await scenario.phone.deleteMedia(scenario.photoId).expect(200);
  await scenario.phone.uploadPhoto({ mediaId: randomUUID() }).expect(200);

  assert.match(await readReview(scenario), /1 photo added, 1 removed/);
});

test('points out a flagged step that was resubmitted unchanged', async () => {
  const scenario = await createSubmittedInstall(server);
  await postDecision(server.office, scenario, getReturnFields(scenario));

  await scenario.phone.submit(scenario.uploads).expect(200);

  assert.match(await readReview(scenario), /Not changed/);
});

test('lists a setpoint that changed after signing', async () => {
  const scenario = await createAnsweredInstall(server);
  const items = [{ stepId: 'setpoint', label: 'setpoint', text: '19 °C' }];
  const device = { deviceId: scenario.deviceId, label: 'Dining room', equipmentType: 'thermostat' };

  await scenario.phone
    .uploadSignature({ readBack: JSON.stringify([{ ...device, items }]) })
    .expect(200);

  assert.match(
    await readReview(scenario),
    /Look at these first[^]*setpoint: was 19 °C, now 21 °C[^]*id="device-/,
  );
});

test('shows markup in an answer as text', async () => {
  const scenario = await createAnsweredInstall(server);

  await scenario.phone.saveAnswer('note', '<b>Bold</b>');

  assert.match(await readReview(scenario), /&lt;b&gt;Bold&lt;\/b&gt;/);
});

test('compares a second return with its own flags only', async () => {
  const scenario = await createSubmittedInstall(server);
  await postDecision(server.office, scenario, getReturnFields(scenario, 'setpoint'));
  await scenario.phone.saveAnswer('setpoint', { text: '22', unit: '°C' });
  await scenario.phone.submit(scenario.uploads).expect(200);

  await postDecision(server.office, scenario, getReturnFields(scenario, 'wiring'));

  const rowLabels = (await readReview(scenario)).match(/(?<=#step-[^>]+>)[^<]+/g);
  assert.deepEqual(rowLabels, ['Dining room · wiring']);
});
