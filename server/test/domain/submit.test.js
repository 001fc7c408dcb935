import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findSubmitBlockers, isManagerNameValid } from '../../domain/submit.js';

const completeEvaluation = { devices: [{}], blankCount: 0, uncommissionedCount: 0 };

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
