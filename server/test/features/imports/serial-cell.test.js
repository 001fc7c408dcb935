import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSerial, parseSerialCell } from '../../../src/features/imports/serial-cell.js';

const HEX_STEP = { pattern: '[0-9A-F]{12}', formatHint: '12 characters' };

function readSerial(text, step = HEX_STEP) {
  return checkSerial(parseSerialCell(text), step);
}

test('accepts a hex serial that resembles scientific notation', () => {
  assert.deepEqual(readSerial('123456789E12'), { serial: '123456789E12' });
});

for (const text of ['1.23E+11', '1,23E+11', '1E+11', '1.23456789E11', '123456789012.0']) {
  test(`rejects ${text}, which a spreadsheet wrote as a number`, () => {
    assert.throws(() => readSerial(text), /A spreadsheet turned this into the number/);
  });
}

for (const text of ["'001234567890", '="001234567890"', '00:12:34:56:78:90']) {
  test(`keeps the leading zeros of ${text}`, () => {
    assert.deepEqual(readSerial(text), { serial: '001234567890' });
  });
}

test('rejects a fixed-length serial that lost its leading zeros', () => {
  assert.match(readSerial('1234567890').error, /leading zeros/);
});

test('warns when a variable-length serial may have lost leading zeros', () => {
  assert.match(readSerial('123456', { pattern: '\\d{6,10}' }).warning, /leading zeros/);
});

test('warns when a 16-digit serial may have been rounded', () => {
  assert.match(readSerial('1234567890123450', { pattern: '[0-9A-F]{16}' }).warning, /rounded/);
});

test('gives the format of a serial that does not match', () => {
  assert.match(readSerial('XYZ').error, /Expected: 12 characters/);
});
