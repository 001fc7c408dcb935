import assert from 'node:assert/strict';
import { test } from 'node:test';
import { escapeFormulas, escapeNumber, formatCsvLines } from '../../../src/features/exports/csv.js';

for (const text of ['=1+1', '+1', '-18 °C box', '@SUM(A1)', ' =1', '＝1']) {
  test(`marks “${text}” as text`, () => {
    assert.equal(escapeFormulas(text), `'${text}`);
  });
}

test('marks a formula that another delimiter would put in its own cell', () => {
  assert.equal(escapeFormulas('Bar;=1+1\t=2\n=3'), "Bar;'=1+1\t'=2\n'=3");
});

test('leaves ordinary text as it is', () => {
  assert.equal(escapeFormulas('Walk-in; kitchen@rear'), 'Walk-in; kitchen@rear');
});

for (const serial of ['001234567890', '123456789E12']) {
  test(`marks the serial ${serial} as text`, () => {
    assert.equal(escapeNumber(serial), `'${serial}`);
  });
}

test('leaves a serial that is not a number as it is', () => {
  assert.equal(escapeNumber('A4C1380F72B9'), 'A4C1380F72B9');
});

test('quotes delimiters and quotation marks', () => {
  assert.equal(formatCsvLines([['Joe’s "Grill", West', null]]), '"Joe’s ""Grill"", West",""\r\n');
});
