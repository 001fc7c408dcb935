import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepSchema } from '../../../src/features/publishing/schemas.js';
import { findStepProblems, getSectionLinks } from '../../../src/features/publishing/step-rules.js';

const parseCheck = (fields) =>
  stepSchema.parse({
    id: 'fan-check',
    equipmentType: 'thermostat',
    order: 1,
    kind: 'choice',
    prompt: 'Does the fan run?',
    label: 'Fan check',
    required: true,
    options: ['Air', 'No air'],
    isFunctionalCheck: true,
    outcomes: { Air: 'passed', 'No air': 'problem' },
    ...fields,
  });

const listProblems = (fields) => [...findStepProblems(parseCheck(fields))];

test('accepts a check with an outcome for every option', () => {
  assert.deepEqual(listProblems(), []);
});

test('accepts a check with no outcomes', () => {
  assert.deepEqual(listProblems({ outcomes: undefined }), []);
});

test('names an option that has no outcome', () => {
  assert.deepEqual(listProblems({ outcomes: { Air: 'passed' } }), [
    ['outcomes', '"No air" has no outcome'],
  ]);
});

test('names an outcome whose option does not exist', () => {
  const outcomes = { Air: 'passed', 'No air': 'problem', 'No fan': 'not_tested' };

  assert.deepEqual(listProblems({ outcomes }), [
    ['outcomes', '"No fan" is not an option of this step'],
  ]);
});

test('rejects outcomes on a choice that is not a check', () => {
  assert.equal(listProblems({ isFunctionalCheck: false })[0][0], 'outcomes');
});

test('lists the troubleshooting section among the links that the guide must have', () => {
  assert.deepEqual(getSectionLinks(parseCheck({ troubleshootingSectionId: 'faults' })), [
    { field: 'troubleshootingSectionId', sectionId: 'faults' },
  ]);
});
