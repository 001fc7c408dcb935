import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addExampleQuestion,
  answerQuestion,
  buildGuideIndex,
  findDetachedExamples,
  searchGuide,
} from '../../../domain/guide-search/index.js';
import { SECTIONS } from './sections.js';

const QUESTION = 'gateway is bricked, how do I wipe it';
const SECTION = SECTIONS.find(({ id }) => id === 'gateway-mounting');
const SECTION_WITH_EXAMPLE = addExampleQuestion(SECTION, 1, QUESTION);

function buildIndexWith(section) {
  return buildGuideIndex(SECTIONS.map((other) => (other.id === section.id ? section : other)));
}

test('escalates the question before it is an example', () => {
  assert.equal(answerQuestion(buildIndexWith(SECTION), { text: QUESTION }).answer, null);
});

test("answers a similar question with the passage's text alone", () => {
  const { answer } = answerQuestion(buildIndexWith(SECTION_WITH_EXAMPLE), {
    text: 'wipe a bricked gateway',
  });

  assert.equal(answer, 'For a factory reset, hold the button for 15 seconds.');
});

test('never shows an example in a search snippet', () => {
  const [{ snippet }] = searchGuide(buildIndexWith(SECTION_WITH_EXAMPLE), 'bricked');

  assert.doesNotMatch(snippet.map(({ text }) => text).join(''), /bricked/);
});

test('keeps an example with its passage when another is inserted before it', () => {
  const section = { ...SECTION_WITH_EXAMPLE, body: `Unpack it.\n\n${SECTION.body}` };

  const { passages } = answerQuestion(buildIndexWith(section), { text: QUESTION });

  assert.deepEqual(passages, [{ sectionId: SECTION.id, passageIndex: 2 }]);
});

test('adds the same example only once', () => {
  assert.deepEqual(addExampleQuestion(SECTION_WITH_EXAMPLE, 1, QUESTION), SECTION_WITH_EXAMPLE);
});

test('reports an example whose passage was removed', () => {
  const section = { ...SECTION_WITH_EXAMPLE, body: 'Unpack it.' };

  assert.deepEqual(findDetachedExamples(section), SECTION_WITH_EXAMPLE.examples);
});

test('suggests the closest sections when it has no answer', () => {
  const { suggestions } = answerQuestion(buildIndexWith(SECTION), { text: 'bracket warranty' });

  assert.deepEqual(suggestions, ['gateway-mounting']);
});

test('suggests nothing for a question that shares no specific word with the guide', () => {
  const { suggestions } = answerQuestion(buildIndexWith(SECTION), { text: 'where do I park' });

  assert.deepEqual(suggestions, []);
});
