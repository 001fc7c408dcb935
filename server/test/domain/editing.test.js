import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isStepEditable } from '../../domain/editing.js';
import { HEAT_PUMP_WIRING_STEP, SERIAL_STEP, SYSTEM_STEP } from '../support/domain-builders.js';

const steps = [SERIAL_STEP, SYSTEM_STEP, HEAT_PUMP_WIRING_STEP];
const returned = {
  status: 'returned',
  steps,
  flags: [{ kind: 'return', deviceId: 'Kitchen', stepId: 'system' }],
};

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
