import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSectionProblems } from '../../../src/features/guide/section-problems.js';

const findProblems = (body) =>
  findSectionProblems({ body, imageKeys: ['stored.png'] }, new Set(['safety']));

for (const [description, body, expectedLine, expectedMessage] of [
  ['a link to an unknown section', 'First.\n\nSecond,\nsee [x](#y).', 4, /no section "y"/],
  ['an unknown image in a table', '| A |\n| - |\n| x |\n| ![x](y.png) |', 4, /no picture "y.png"/],
  ['a script URL', '[Open](javascript:void)', 1, /can’t be opened/],
  ['image syntax that would show as text', '![x](My Photo.png)', 1, /would show as text/],
  ['HTML', 'One<br>two', 1, /HTML would show as text/],
  ['a link definition', 'Text\n\n[1]: https://maker.example', 3, /would hide this line/],
]) {
  test(`reports ${description}, with its line`, () => {
    const [{ line, message }] = findProblems(body);

    assert.equal(line, expectedLine);
    assert.match(message, expectedMessage);
  });
}

test('accepts known references, web links, placeholders and HTML in code', () => {
  const body = '[a](#safety) [b](https://maker.example) ![](stored.png) b<n> `<br>`';

  assert.deepEqual(findProblems(body), []);
});
