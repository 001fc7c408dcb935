import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isSerialChange } from '../../domain/commissioning.js';
import { SERIAL_STEP, SYSTEM_STEP } from '../support/domain-builders.js';

test('counts another serial as a change', () => {
  assert.equal(isSerialChange(SERIAL_STEP, 'A4CF12B80001', 'A4CF12B80002'), true);
});

test('counts a deleted serial as a change', () => {
  assert.equal(isSerialChange(SERIAL_STEP, 'A4CF12B80001', null), true);
});

test('ignores a serial retyped with separators', () => {
  assert.equal(isSerialChange(SERIAL_STEP, 'A4CF12B80001', 'a4:cf:12:b8:00:01'), false);
});

test('ignores an answer to another step', () => {
  assert.equal(isSerialChange(SYSTEM_STEP, 'Conventional', 'Heat pump'), false);
});
