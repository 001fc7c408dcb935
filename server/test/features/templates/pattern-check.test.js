import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPatternProblem } from '../../../src/features/templates/pattern-check.js';

for (const pattern of [
  '[0-9A-F]{12}',
  '([0-9A-F]{2}:?){6}',
  '([0-9A-F]{12}|[0-9A-F]{16}|TS\\d{8}|\\d{20})',
  '[A-Z0-9]+(-[A-Z0-9]+)*',
  '[A-Z0-9]+-?[A-Z0-9]+',
  '(?<plant>[A-Z]{2})\\d{6,10}',
  '(?=.*\\d)[A-Z0-9]{8,32}',
  '\\d{2}/\\d{6}',
]) {
  test(`accepts ${pattern}`, () => {
    assert.equal(findPatternProblem(pattern), null);
  });
}

for (const pattern of ['([A-Z0-9]+-?)+', '(a|A)+', '(\\d{1,3}){1,20}', '\\d*\\d*\\d*\\d*\\d*x']) {
  test(`rejects ${pattern}, which can backtrack badly`, () => {
    assert.match(findPatternProblem(pattern), /could freeze/);
  });
}

test('rejects a pattern that was pasted with its slashes', () => {
  assert.match(findPatternProblem('/^[0-9A-F]{12}$/i'), /slashes and flags: \^\[0-9A-F\]\{12\}\$$/);
});
