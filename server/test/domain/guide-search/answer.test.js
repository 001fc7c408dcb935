import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerQuestion,
  buildGuideIndex,
  splitPassages,
} from '../../../domain/guide-search/index.js';
import { SECTIONS } from './sections.js';

function assertNoAnswer({ answer, citations, passages }) {
  assert.deepEqual({ answer, citations, passages }, { answer: null, citations: [], passages: [] });
}

const guideIndex = buildGuideIndex(SECTIONS);
const askQuestion = (text, stepSectionId) => answerQuestion(guideIndex, { text, stepSectionId });

test('quotes the passage that answers the question', () => {
  assert.equal(
    askQuestion('What goes on terminal C?').answer,
    'C is the 24 V common. Connect it to the control board.',
  );
});

test('cites the index of the quoted passage', () => {
  const { answer, passages } = askQuestion('how much insulation do I strip');

  const { body } = SECTIONS.find(({ id }) => id === passages[0].sectionId);
  assert.equal(splitPassages(body)[passages[0].passageIndex].text, answer);
});

test('quotes a table row with its headings', () => {
  assert.equal(askQuestion('what is Y1').answer, 'Terminal: Y1\nFunction: Cooling, stage 1');
});

test('quotes an introduction together with its list', () => {
  assert.equal(
    askQuestion('lockout order').answer,
    'Lock out the supply in this order:\n1. Open the disconnect.\n2. Fit your padlock.',
  );
});

for (const text of ['E4', 'e-04', 'E 4', 'error 04', 'fault code 4']) {
  test(`reads "${text}" as error code E04`, () => {
    assert.match(askQuestion(text).answer, /^Code: E04/);
  });
}

for (const [text, sectionId] of [
  ['c wire', 'thermostat-terminals'],
  ['common', 'thermostat-terminals'],
  ['no c wire', 'no-c-wire'],
  ['tstat screws', 'thermostat-mounting'],
  ['240V', 'safety'],
  ['insulaton length to strip', 'thermostat-terminals'],
  ['gatewya bracket', 'gateway-mounting'],
  ['heatpump dead band', 'thermostat-mounting'],
  ['GX20 screws', 'gateway-mounting'],
]) {
  test(`answers "${text}" from ${sectionId}`, () => {
    assert.equal(askQuestion(text).citations[0], sectionId);
  });
}

for (const [reason, text] of [
  ['an unknown terminal', 'what goes on terminal K'],
  ['an unknown numbered terminal', 'is Y2 for cooling'],
  ['an unknown terminal name', 'thermostat DH wire'],
  ['a letter that the guide uses outside wiring', 'terminal F'],
  ['a number that the guide uses as a measurement', 'terminal 7'],
  ['an error code one digit from a known one', 'E05'],
  ['a known error code beside an unknown one', 'E04 and E09'],
  ['a procedure that the guide gives for other equipment', 'factory reset the thermostat'],
  ['a subject that the guide lacks', 'thermostat warranty'],
  ['a word that shares only a stem with the guide', 'what about padlocking'],
  ['a question of generic words', 'what do I need to do'],
  ['an empty question', ''],
]) {
  test(`escalates ${reason}`, () => {
    assertNoAnswer(askQuestion(text));
  });
}

test('does not read a temperature in °C as terminal C', () => {
  assert.deepEqual(askQuestion('4 °C').citations, ['thermostat-mounting']);
});

test('escalates when many sections match equally', () => {
  const sections = Array.from({ length: 8 }, (_, index) => ({
    id: `section-${index}`,
    title: `Part ${index}`,
    body: `Grease the bearing of motor ${index}.`,
  }));

  assertNoAnswer(answerQuestion(buildGuideIndex(sections), { text: 'grease bearing' }));
});

for (const stepSectionId of ['gateway-mounting', 'thermostat-mounting']) {
  test(`prefers the step's section ${stepSectionId} among sections that answer`, () => {
    assert.equal(askQuestion('how many screws', stepSectionId).citations[0], stepSectionId);
  });
}

test('does not answer an off-guide question from the step', () => {
  assertNoAnswer(askQuestion('humidifier wiring', 'thermostat-terminals'));
});

test('escalates when the guide has no sections', () => {
  assertNoAnswer(answerQuestion(buildGuideIndex([]), { text: 'terminal C' }));
});
