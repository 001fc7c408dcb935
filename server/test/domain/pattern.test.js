import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compilePattern } from '../../domain/pattern.js';

const PATTERNS = [
  '([A-B0-1]+-?)+',
  '(a|ab)(1|b-)?',
  '(?:[ab]{1,2}-){2}\\d',
  '(a?){3}b{2,}',
  '(a*)*(|b)+1??',
  '^(?=.*\\d)(?!.*--)(\\w|-)+$',
  '(.\\b.|.\\B.)*',
  '(.(?<!a1)(?<=[ab1]))+',
  '([ab]+)-?\\1',
  '(?:(?!(?<letter>.)\\k<letter>).)+',
];

/** Lists every text of 1 to `maxLength` characters. */
function listTexts(characters, maxLength) {
  if (maxLength === 0) return [];
  const suffixes = ['', ...listTexts(characters, maxLength - 1)];
  return characters.flatMap((character) => suffixes.map((suffix) => character + suffix));
}

for (const pattern of PATTERNS) {
  test(`matches the same texts as RegExp does with ${pattern}`, () => {
    const texts = listTexts(['A', 'B', '1', '-'], 5);
    const expression = new RegExp(`^(?:${pattern})$`, 'i');

    assert.deepEqual(
      texts.filter(compilePattern(pattern)),
      texts.filter((text) => expression.test(text)),
    );
  });
}

for (const pattern of ['([A-Z0-9]+-?)+', '(A|A)*', '((A*)*)*', 'A*A*A*A*A*A*A*A*A*A*']) {
  test(`rejects a long text on which RegExp would not finish with ${pattern}`, () => {
    assert.equal(compilePattern(pattern)(`${'A'.repeat(200)}!`), false);
  });
}

test('rejects an empty text', () => {
  assert.equal(compilePattern('(A*)')(''), false);
});
