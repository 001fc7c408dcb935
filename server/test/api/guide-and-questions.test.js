import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import { PNG } from '../support/images.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { pool, mediaStore } = server.context;

const IMAGE_KEY = `${'a'.repeat(64)}.png`;
const GUIDE_QUESTION = 'What is terminal C?';
const OFF_GUIDE_QUESTION = 'Where can I park the van?';
const SECTION_TEXTS = {
  'Mounting the back plate': 'Fix the back plate to an inside wall with two screws.',
  'Sensor placement': 'Hang the sensor in the return air, away from the door.',
  'Gateway networking': 'Connect the gateway to the router with an Ethernet cable.',
  'Terminal C': 'Terminal C is the common wire. It returns power to the transformer.',
};

let latestVersion = 0;

async function publishGuide(idPrefix = 'section') {
  const sections = Object.entries(SECTION_TEXTS).map(([title, body], index) => ({
    id: `${idPrefix}-${index}`,
    title,
    body,
    chapter: 'Installing',
    imageKeys: [],
    version: 1,
  }));
  latestVersion += 1;
  await pool.query(`INSERT INTO guide_versions (version, sections, images) VALUES ($1, $2, '[]')`, [
    latestVersion,
    JSON.stringify(sections),
  ]);
  return latestVersion;
}

const removeGuides = () => pool.query('DELETE FROM guide_versions');
const listQuestions = async (phone) => (await phone.send('get', '/questions')).body.questions;

test('serves the newest guide', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();
  const version = await publishGuide();

  assert.equal((await phone.send('get', '/guide')).body.version, version);
});

test('responds with 304 to the guide’s ETag', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();
  const { headers } = await phone.send('get', '/guide');

  await phone.send('get', '/guide').set('If-None-Match', headers.etag).expect(304);
});

test('serves a guide image', async () => {
  const { phone } = await createAssignedInstall(server);
  await mediaStore.saveGuideImage(IMAGE_KEY, PNG);

  const response = await phone.send('get', `/guide/images/${IMAGE_KEY}`);

  assert.deepEqual([response.type, response.body], ['image/png', PNG]);
});

test('reports an unknown guide image as an uncached JSON error', async () => {
  const { phone } = await createAssignedInstall(server);

  const response = await phone.send('get', `/guide/images/${'b'.repeat(64)}.png`);

  assertErrorResponse(response, 404, 'media_not_found');
  assert.equal(response.headers['cache-control'], 'no-store');
});

test('reports that no guide is published', async () => {
  const { phone } = await createAssignedInstall(server);
  await removeGuides();

  assertErrorResponse(await phone.send('get', '/guide'), 404, 'guide_not_found');
});

test('escalates every question while no guide is published', async () => {
  const { phone } = await createAssignedInstall(server);
  await removeGuides();

  assert.equal((await phone.ask(GUIDE_QUESTION)).body.question.status, 'open');
});

test('answers with a citation', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();

  const { body } = await phone.ask(GUIDE_QUESTION, { stepId: 'wiring' });

  assert.match(body.answer, /common wire/);
  assert.equal(body.citations[0], 'section-3');
});

test('does not escalate a question that it answers', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();

  await phone.ask(GUIDE_QUESTION, { stepId: 'wiring' }).expect(200);

  assert.deepEqual(await listQuestions(phone), []);
});

test('answers from a guide that was published after the first question', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();
  await phone.ask(GUIDE_QUESTION);
  await publishGuide('revised');

  assert.equal((await phone.ask(GUIDE_QUESTION)).body.citations[0], 'revised-3');
});

test('opens a question that the guide does not answer', async () => {
  const { phone, deviceId } = await createAssignedInstall(server);
  await publishGuide();

  const { body } = await phone.ask(OFF_GUIDE_QUESTION, { deviceId, stepId: null });

  assert.deepEqual([body.answer, body.question.status], [null, 'open']);
  assert.deepEqual(await listQuestions(phone), [body.question]);
});

test('escalates an answered question, keeping the assistant’s answer', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishGuide();
  const { question } = (await phone.ask(GUIDE_QUESTION)).body;

  await phone.escalate(GUIDE_QUESTION, { id: question.id });

  const [{ status, escalated, answer }] = await listQuestions(phone);
  assert.deepEqual([status, escalated, answer], ['open', true, question.answer]);
});

test('keeps a question open when its ask arrives after its escalation', async () => {
  const { phone } = await createAssignedInstall(server);
  const id = randomUUID();
  await publishGuide();
  await phone.escalate(GUIDE_QUESTION, { id });

  assert.equal((await phone.ask(GUIDE_QUESTION, { questionId: id })).body.question.status, 'open');
});

test('keeps the reply when the escalation is sent again', async () => {
  const { phone } = await createAssignedInstall(server);
  const id = randomUUID();
  await phone.escalate(OFF_GUIDE_QUESTION, { id });
  await pool.query(
    `UPDATE questions SET status = 'replied', reply = 'Lot B', replied_at = now() WHERE id = $1`,
    [id],
  );

  const { question } = (await phone.escalate(OFF_GUIDE_QUESTION, { id })).body;

  assert.deepEqual([question.status, question.reply], ['replied', 'Lot B']);
});
