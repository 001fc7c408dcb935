import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSetpointRange, parseSetpoint } from '../../domain/setpoint.js';
import { SETPOINT_STEP } from '../support/domain-builders.js';

const NUMBERS = [
  ['-18,5', -18.5],
  ['−18.5', -18.5],
  ['– 18', -18],
  ['0', 0],
  ['-0', 0],
  [' +4 ', 4],
  ['.5', 0.5],
  ['5.', 5],
];

for (const [text, expected] of NUMBERS) {
  test(`parses "${text}" as ${expected}`, () => {
    assert.equal(parseSetpoint(text), expected);
  });
}

for (const text of ['-', '', '.', '1,2,3', '1.2,3', '1e2', '0x10', '4 5', '--4', 'Infinity']) {
  test(`parses "${text}" as null`, () => {
    assert.equal(parseSetpoint(text), null);
  });
}

test('converts a range to Fahrenheit', () => {
  assert.deepEqual(getSetpointRange(SETPOINT_STEP, '°F'), { min: -22, max: 50, unit: '°F' });
});
