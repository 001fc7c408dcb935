import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { answerQuestion, buildGuideIndex } from '../../server/domain/guide-search/index.js';
import { readGuide } from '../../server/src/features/publishing/index.js';

const { sections } = await readGuide(fileURLToPath(new URL('guide', import.meta.url)));
const { steps } = JSON.parse(await readFile(new URL('templates.json', import.meta.url), 'utf8'));

const GUIDE_INDEXES = {
  'with examples and marks': buildGuideIndex(sections),
  'without examples or marks': buildGuideIndex(
    sections.map(({ id, title, chapter, body }) => ({ id, title, chapter, body })),
  ),
};

const STEP_QUESTIONS = [
  ['refrigeration-wiring', 'where does the black wire go', /^$|Terminal: L\n/],
  ['refrigeration-wiring', 'what voltage does this take', /100 to 240 V/],
  ['refrigeration-wiring', 'where does the compressor wire go', /CMP/],
  ['thermostat-heat-pump-wiring', 'where does the W wire go', /Leave W1 empty/],
  ['thermostat-wiring', 'where does the B wire go', /reversing valve/],
  ['controller-wiring', 'where does the common go', /COM\n/],
  ['sensor-location', 'how high should I mount it', /1\.5 m/],
  ['sensor-id', 'light is flashing green', /Three green flashes/],
];

for (const [variant, guideIndex] of Object.entries(GUIDE_INDEXES)) {
  for (const [stepId, text, expected] of STEP_QUESTIONS) {
    test(`${variant}, "${text}" on ${stepId} is about the step's equipment`, () => {
      assert.match(answerQuestion(guideIndex, { text, stepId, steps }).answer ?? '', expected);
    });
  }
}
