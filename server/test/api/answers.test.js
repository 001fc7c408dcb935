import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createTimestamp } from '../support/phone.js';
import {
  createAssignedInstall,
  createCompleteInstall,
  createReturnedInstall,
  createSubmittedInstall,
  markDeviceRemoved,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const getOutcomes = ({ body }) => body.results.map(({ outcome, error }) => error?.code ?? outcome);

async function readValue(phone, stepId) {
  const { answers } = await phone.readBundle();
  return answers.find((answer) => answer.stepId === stepId)?.value;
}

test('stores a value of every kind as it was typed', async () => {
  const { phone } = await createAssignedInstall(server);
  const values = {
    serial: 's/n: a4:c1:38:0f:72:b9',
    wiring: [{ terminal: 'R', color: null }],
    setpoint: { text: '−18,5', unit: '°F' },
    system: 'Furnace',
    note: '"Café" \\u0000 🔧\n<b>',
  };

  await phone.saveAnswers(Object.entries(values).map((entry) => phone.createAnswerItem(...entry)));

  const { answers } = await phone.readBundle();
  assert.deepEqual(Object.fromEntries(answers.map(({ stepId, value }) => [stepId, value])), values);
});

test('starts an assigned install with its first answer, once', async () => {
  const { phone } = await createAssignedInstall(server);

  await phone.saveAnswer('note', 'first');
  await phone.saveAnswer('note', 'second');

  const { install, history } = await phone.readBundle();
  assert.equal(install.status, 'in_progress');
  assert.deepEqual(
    history.map(({ type }) => type),
    ['started'],
  );
});

test('deletes an answer with a null value', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.saveAnswer('note', 'text');

  await phone.saveAnswer('note', null);

  assert.equal(await readValue(phone, 'note'), null);
});

test('answers a replay with the same result and revision', async () => {
  const { phone } = await createAssignedInstall(server);
  const item = phone.createAnswerItem('note', 'text');
  const first = await phone.saveAnswers([item]);

  const replay = await phone.saveAnswers([item]);

  assert.deepEqual(replay.body, first.body);
});

test('reports an older edit that arrives late as superseded', async () => {
  const { phone } = await createAssignedInstall(server);
  const olderItem = phone.createAnswerItem('note', 'older');
  await phone.saveAnswer('note', 'newer');

  const response = await phone.saveAnswers([olderItem]);

  assert.deepEqual(getOutcomes(response), ['superseded']);
  assert.equal(response.body.results[0].answer.value, 'newer');
  assert.equal(await readValue(phone, 'note'), 'newer');
});

test('keeps the later of two edits of one answer in a batch', async () => {
  const { phone } = await createAssignedInstall(server);
  const items = ['first', 'second'].map((text) => phone.createAnswerItem('note', text));

  const response = await phone.saveAnswers(items);

  assert.deepEqual(getOutcomes(response), ['applied', 'applied']);
  assert.equal(await readValue(phone, 'note'), 'second');
});

test('applies the same edit under a new item id', async () => {
  const { phone } = await createAssignedInstall(server);
  const updatedAt = createTimestamp();
  await phone.saveAnswer('note', 'text', { updatedAt });

  const response = await phone.saveAnswer('note', 'text', { updatedAt });

  assert.deepEqual(getOutcomes(response), ['applied']);
});

test('saves the rest of a batch when one item is rejected', async () => {
  const { phone } = await createAssignedInstall(server);

  const response = await phone.saveAnswers([
    phone.createAnswerItem('system', 'Furnace', { deviceId: randomUUID() }),
    phone.createAnswerItem('note', 'kept'),
  ]);

  assert.deepEqual(getOutcomes(response), ['device_not_found', 'applied']);
  assert.equal(await readValue(phone, 'note'), 'kept');
});

for (const [description, stepId, value, code] of [
  ['a step of another equipment type', 'gateway-serial', 'text', 'step_not_found'],
  ['text for a wiring step', 'wiring', 'red', 'answer_malformed'],
  ['an answer to a photo step', 'photos', 'text', 'answer_malformed'],
  ['a note of 4,001 characters', 'note', 'x'.repeat(4001), 'answer_too_long'],
  ['an identifier of 513 characters', 'serial', 'A'.repeat(513), 'answer_too_long'],
  ['a NUL character', 'note', 'a\0b', 'answer_not_storable'],
  ['an unpaired surrogate', 'wiring', [{ terminal: 'R', color: '\uD83D' }], 'answer_not_storable'],
]) {
  test(`rejects ${description}`, async () => {
    const { phone } = await createAssignedInstall(server);

    const response = await phone.saveAnswer(stepId, value);

    assert.deepEqual(getOutcomes(response), [code]);
    assert.equal((await phone.readBundle()).install.status, 'assigned');
  });
}

test('evaluates a rejected item afresh', async () => {
  const { phone } = await createAssignedInstall(server);
  const deviceId = randomUUID();
  const item = phone.createAnswerItem('note', 'text', { deviceId });
  await phone.saveAnswers([item]);
  await phone.saveDevice(deviceId);

  assert.deepEqual(getOutcomes(await phone.saveAnswers([item])), ['applied']);
});

test('stores an answer with its removed device', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  await markDeviceRemoved(server.context, deviceId);

  const response = await phone.saveAnswer('note', 'late');

  assert.deepEqual(getOutcomes(response), ['applied']);
  const { removed } = await phone.readBundle();
  assert.deepEqual(
    removed.answers.map(({ value }) => value),
    ['late'],
  );
});

test('rejects an answer to a submitted install', async () => {
  const { phone } = await createSubmittedInstall(server);

  assert.deepEqual(getOutcomes(await phone.saveAnswer('note', 'late')), ['install_read_only']);
});

test('accepts a replay after the install was submitted', async () => {
  const { phone, uploads } = await createCompleteInstall(server);
  const item = phone.createAnswerItem('note', 'text');
  await phone.saveAnswers([item]);
  await phone.submit(uploads).expect(200);

  assert.deepEqual(getOutcomes(await phone.saveAnswers([item])), ['applied']);
});

test('accepts only the flagged step and its dependants in a returned install', async () => {
  const { phone } = await createReturnedInstall(server, 'system');

  const response = await phone.saveAnswers([
    phone.createAnswerItem('system', 'Heat pump'),
    phone.createAnswerItem('valve', 'O'),
    phone.createAnswerItem('note', 'text'),
  ]);

  assert.deepEqual(getOutcomes(response), ['applied', 'applied', 'step_not_editable']);
});
