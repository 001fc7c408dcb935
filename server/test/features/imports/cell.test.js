import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCountCell, parseTextCell } from '../../../src/features/imports/cell.js';

for (const text of ['12', '12.0', '12,00', '1.2E+01', '１２']) {
  test(`reads the count ${text} as 12`, () => {
    assert.equal(parseCountCell(text), 12);
  });
}

for (const text of ['', '-']) {
  test(`reads the count “${text}” as 0`, () => {
    assert.equal(parseCountCell(text), 0);
  });
}

for (const text of ['1.5', '-1', '1.000', '2 units']) {
  test(`rejects the count ${text}`, () => {
    assert.throws(() => parseCountCell(text), /not a number of devices/);
  });
}

test('rejects a spreadsheet error in a text cell', () => {
  assert.throws(() => parseTextCell('#N/A', { maxLength: 80 }), /spreadsheet error/);
});

test('names the limit of a text that is too long', () => {
  assert.throws(() => parseTextCell('Tacoma', { maxLength: 5 }), /6 characters. Shorten it to 5/);
});
