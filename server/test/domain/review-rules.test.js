import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isStepEditable } from '../../domain/editing.js';
import { findSubmitBlockers, isManagerNameValid } from '../../domain/submit.js';
import { HEAT_PUMP_WIRING_STEP, SERIAL_STEP, SYSTEM_STEP } from '../support/domain-builders.js';

const steps = [SERIAL_STEP, SYSTEM_STEP, HEAT_PUMP_WIRING_STEP];
const returned = {
  status: 'returned',
  steps,
  flags: [{ kind: 'return', deviceId: 'Kitchen', stepId: 'system' }],
};
const completeEvaluation = { devices: [{}], blankCount: 0, uncommissionedCount: 0 };

test('makes a submitted install read-only', () => {
  assert.equal(isStepEditable({ ...returned, status: 'submitted' }, 'Kitchen', 'system'), false);
});

test('reopens a flagged step of a returned install', () => {
  assert.equal(isStepEditable(returned, 'Kitchen', 'system'), true);
});

test('reopens a step that depends on a flagged step', () => {
  assert.equal(isStepEditable(returned, 'Kitchen', 'wiring'), true);
});

test('keeps an unflagged step of a returned install locked', () => {
  assert.equal(isStepEditable(returned, 'Kitchen', 'serial'), false);
});

test('keeps the flagged step locked on other devices', () => {
  assert.equal(isStepEditable(returned, 'Bar', 'system'), false);
});

test('allows a submit when every condition is met', () => {
  assert.deepEqual(
    findSubmitBlockers({
      evaluation: completeEvaluation,
      signature: { managerName: 'Dana Ortiz' },
    }),
    [],
  );
});

test('lists every unmet submit condition', () => {
  const evaluation = { ...completeEvaluation, blankCount: 2, uncommissionedCount: 1 };

  assert.deepEqual(findSubmitBlockers({ evaluation, signature: null }), [
    { code: 'blanks', count: 2 },
    { code: 'uncommissioned', count: 1 },
    { code: 'signature_missing' },
    { code: 'manager_name_invalid' },
  ]);
});

test('accepts manager names of 2 to 80 characters after trimming', () => {
  const names = [' A ', 'Al', 'x'.repeat(80), 'x'.repeat(81)];

  assert.deepEqual(names.map(isManagerNameValid), [false, true, true, false]);
});
