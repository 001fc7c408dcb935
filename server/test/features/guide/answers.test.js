import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertGuide } from '../../../src/features/guide/queries.js';
import { answerFromDraft, answerFromGuide } from '../../../src/features/guide/service.js';
import { createTestContext } from '../../support/environment.js';

const { context, close } = await createTestContext();
after(close);

const TEMPLATE = { version: 1, steps: [] };
const QUESTION = { text: 'How high do I mount the thermostat?' };

function createSections(height) {
  const body = `Mount the thermostat ${height} high, on an inside wall.`;
  return [{ id: 'mounting', title: 'Mounting the thermostat', chapter: 'Basics', body }];
}

function publishHeight(version, height) {
  return insertGuide(context.pool, { version, sections: createSections(height), images: [] });
}

test('has no answer before a guide is published', async () => {
  assert.equal((await answerFromGuide(context, TEMPLATE, QUESTION)).answer, null);
});

test('answers from a version that was published after the previous question', async () => {
  await publishHeight(1, '1.5 m');
  await answerFromGuide(context, TEMPLATE, QUESTION);

  await publishHeight(2, '1.2 m');

  assert.match((await answerFromGuide(context, TEMPLATE, QUESTION)).answer, /1\.2 m/);
});

test('answers from a draft that was edited after the previous question', async () => {
  const askDraft = (height) =>
    answerFromDraft(context, { sections: createSections(height), steps: [] }, QUESTION);
  await askDraft('1.5 m');

  assert.match((await askDraft('1.3 m')).answer, /1\.3 m/);
});
