import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertGuide } from '../../../src/features/guide/queries.js';
import { answerFromGuide } from '../../../src/features/guide/service.js';
import { createTestContext } from '../../support/environment.js';

const { context, close } = await createTestContext();
after(close);

const TEMPLATE = { version: 1, steps: [] };
const QUESTION = { text: 'How high do I mount the thermostat?' };

function publishHeight(version, height) {
  const body = `Mount the thermostat ${height} high, on an inside wall.`;
  const sections = [{ id: 'mounting', title: 'Mounting the thermostat', chapter: 'Basics', body }];
  return insertGuide(context.pool, { version, sections, images: [] });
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
