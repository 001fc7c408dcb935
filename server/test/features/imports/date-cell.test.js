import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDateCell } from '../../../src/features/imports/date-cell.js';

const TODAY = new Date(2027, 0, 10);

for (const text of [
  '2027-03-15',
  '2027/3/15',
  '20270315',
  '15/03/2027',
  '3/15/2027',
  '15.03.2027',
  '3/15/27',
  '15/03/27',
  '27-03-15',
  '15-Mar-27',
  '15 March 2027',
  'MAR 15, 2027',
  'Monday, March 15th, 2027',
  '2027-03-15 00:00:00',
  '3/15/2027 9:30 AM',
  '2027-03-15T00:00:00.000Z',
]) {
  test(`reads ${text} as 15 March 2027`, () => {
    assert.equal(parseDateCell(text, TODAY), '2027-03-15');
  });
}

test('accepts a numeric date whose day equals its month', () => {
  assert.equal(parseDateCell('04/04/2027', TODAY), '2027-04-04');
});

test('names both meanings of an ambiguous date', () => {
  assert.throws(() => parseDateCell('03/04/2027', TODAY), /3 April 2027 or 4 March 2027/);
});

test('rejects a date in which either end could be the year', () => {
  assert.throws(() => parseDateCell('27/01/28', TODAY), /could be/);
});

test('explains a spreadsheet day number', () => {
  assert.throws(() => parseDateCell('46461', TODAY), /day number/);
});

for (const text of ['2027-02-30', '15 March', 'March 2027', '0227-03-15', '2027-03-15T23:00:00Z']) {
  test(`rejects ${text}`, () => {
    assert.throws(() => parseDateCell(text, TODAY), /is not a date/);
  });
}
