import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAnswerShapeError } from '../../domain/answer-shape.js';
import { validateAnswer } from '../../domain/answer.js';
import { findWiringWarnings, getUsualWiring } from '../../domain/wiring.js';
import { buildStep, SETPOINT_STEP, SYSTEM_STEP, WIRING_STEP } from '../support/domain-builders.js';

for (const [text, unit] of [
  ['-30', '°C'],
  ['10', '°C'],
  ['-22', '°F'],
  ['50', '°F'],
  ['0', '°C'],
]) {
  test(`accepts ${text} ${unit} in a range of -30 to 10 °C`, () => {
    assert.equal(validateAnswer(SETPOINT_STEP, { text, unit }).status, 'valid');
  });
}

test('accepts a range end whose conversion is inexact in binary', () => {
  const step = { ...SETPOINT_STEP, min: 1.1, max: 4.4 };

  assert.equal(validateAnswer(step, { text: '33.98', unit: '°F' }).status, 'valid');
});

test('reports an out-of-range setpoint in the unit that was typed', () => {
  const { problem } = validateAnswer(SETPOINT_STEP, { text: '50.1', unit: '°F' });

  assert.deepEqual(problem, { code: 'setpoint_out_of_range', min: -22, max: 50, unit: '°F' });
});

test('treats a lone minus sign as invalid, not as zero', () => {
  assert.equal(validateAnswer(SETPOINT_STEP, { text: '-', unit: '°C' }).status, 'invalid');
});

test('accepts any wire colour', () => {
  const pairs = [{ terminal: 'R', color: 'white with a blue stripe' }];

  assert.equal(validateAnswer(WIRING_STEP, pairs).status, 'valid');
});

test('names the terminals that have no colour', () => {
  const { problem } = validateAnswer(WIRING_STEP, [{ terminal: 'R', color: null }]);

  assert.deepEqual(problem, { code: 'wiring_color_missing', terminals: ['R'] });
});

test('names the required terminals that are missing', () => {
  const { problem } = validateAnswer(WIRING_STEP, [{ terminal: 'Y1', color: 'yellow' }]);

  assert.deepEqual(problem, { code: 'wiring_terminal_missing', terminals: ['R'] });
});

test('warns about a terminal whose companion is missing', () => {
  const warnings = findWiringWarnings(WIRING_STEP, [{ terminal: 'Y2', color: 'blue' }]);

  assert.deepEqual(warnings, WIRING_STEP.wiringRules);
});

test('fills the usual wiring only for terminals with a usual colour', () => {
  assert.deepEqual(getUsualWiring(WIRING_STEP), [
    { terminal: 'R', color: 'red' },
    { terminal: 'Y1', color: 'yellow' },
  ]);
});

test('needs one photo when the step sets no minimum', () => {
  assert.equal(validateAnswer(buildStep('photos', 'photo'), 1).status, 'valid');
});

test('reports fewer photos than the minimum', () => {
  const { problem } = validateAnswer(buildStep('photos', 'photo', { minPhotos: 3 }), 2);

  assert.deepEqual(problem, { code: 'photos_missing', photoCount: 2, minPhotos: 3 });
});

test('rejects a choice that is not an option', () => {
  assert.equal(validateAnswer(SYSTEM_STEP, 'Boiler').status, 'invalid');
});

test('treats a note of whitespace as empty', () => {
  assert.equal(validateAnswer(buildStep('note', 'note'), ' \n').status, 'empty');
});

test('rejects a note over the limit', () => {
  const error = findAnswerShapeError(buildStep('note', 'note'), 'x'.repeat(4001));

  assert.deepEqual(error, { code: 'answer_too_long', maxLength: 4000 });
});

const MALFORMED_ANSWERS = {
  'a setpoint given as a number': [SETPOINT_STEP, 4],
  'a setpoint in another unit': [SETPOINT_STEP, { text: '4', unit: 'K' }],
  'wiring given as text': [WIRING_STEP, 'R red'],
  'an unknown terminal': [WIRING_STEP, [{ terminal: 'Z', color: 'red' }]],
  'a repeated terminal': [
    WIRING_STEP,
    [
      { terminal: 'R', color: 'red' },
      { terminal: 'R', color: 'blue' },
    ],
  ],
  'an answer to a photo step': [buildStep('photos', 'photo'), 'photo.jpg'],
};

for (const [description, [step, value]] of Object.entries(MALFORMED_ANSWERS)) {
  test(`rejects ${description} as malformed`, () => {
    assert.deepEqual(findAnswerShapeError(step, value), { code: 'answer_malformed' });
  });
}
