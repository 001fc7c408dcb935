import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerQuestion, buildGuideIndex } from '../../../domain/guide-search/index.js';

const SECTIONS = [
  {
    id: 'dampers',
    title: 'Dampers',
    body: [
      '![Fasten the actuator to the shaft.](actuator.png)',
      'Fasten the actuator to the shaft with its clamp.',
      'Inspect a damper from the access door.',
      'Inspect each damper twice a year, and replace a worn blade seal.',
      'One zone drives up to three dampers.',
    ].join('\n\n'),
  },
  {
    id: 'lights',
    title: 'Status light',
    body: `| Pattern | Meaning |
| --- | --- |
| Blinking green | Starting |
| Solid red | Overheated |
| Solid blue | Idle |`,
  },
  {
    id: 'limits',
    title: 'Limits',
    body: `The factory uses these cutouts.

| Mode | Value |
| --- | --- |
| Winter | 160 °F |
| Summer | 42 °F |`,
  },
  {
    id: 'systems',
    title: 'System types',
    body: 'A conventional system heats with gas or oil, and it cools with a belt-driven compressor.',
  },
];

const guideIndex = buildGuideIndex(SECTIONS);
const getAnswer = (text) => answerQuestion(guideIndex, { text }).answer;

test('prefers prose to an image description', () => {
  assert.match(getAnswer('fasten actuator'), /with its clamp/);
});

test('answers "how often" with a passage that states a time', () => {
  assert.match(getAnswer('how often do I inspect a damper'), /twice a year/);
});

for (const interval of ['every year', 'once a year']) {
  test(`takes "${interval}" as an answer to "how often"`, () => {
    const [dampers, ...others] = SECTIONS;
    const body = dampers.body.replace('twice a year', interval);
    const index = buildGuideIndex([{ ...dampers, body }, ...others]);

    const { answer } = answerQuestion(index, { text: 'how often do I inspect a damper' });

    assert.match(answer, new RegExp(interval));
  });
}

test('answers "how many" with a passage that counts the noun', () => {
  assert.match(getAnswer('how many dampers'), /three dampers/);
});

test('escalates "what size" when the matching passage states no size', () => {
  assert.equal(getAnswer('what size actuator'), null);
});

test('quotes one row when it alone matches', () => {
  assert.equal(getAnswer('status light solid red'), 'Pattern: Solid red\nMeaning: Overheated');
});

test('quotes both rows when each matches a different term', () => {
  assert.deepEqual(getAnswer('status light blinking red').match(/Pattern: .+/g), [
    'Pattern: Blinking green',
    'Pattern: Solid red',
  ]);
});

test('quotes an introduction together with its table', () => {
  assert.match(getAnswer('factory cutouts'), /^The factory.+160 °F.+42 °F$/s);
});

test('escalates two terms that a passage on another subject contains apart', () => {
  assert.equal(getAnswer('compressor oil'), null);
});

test('corrects a stop word that lacks a letter', () => {
  assert.match(getAnswer('wher is the access door'), /access door/);
});
