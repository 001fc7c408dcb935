import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspectMarkdown, replaceImageUrls } from '../../domain/markdown-references.js';

test('gives the line of a link inside a paragraph', () => {
  const { links } = inspectMarkdown('First.\n\nSecond,\nsee [Safety](#safety).');

  assert.deepEqual(links, [{ lineNumber: 4, sectionId: 'safety' }]);
});

test('gives the line of an image inside a table', () => {
  const { images } = inspectMarkdown('| A |\n| - |\n| x |\n| ![Plate](<my plate.png>) |');

  assert.deepEqual(images, [{ lineNumber: 4, url: 'my plate.png' }]);
});

test('rejects a script URL, which the renderer would show as text', () => {
  const { problems } = inspectMarkdown('[Open](javascript:void)');

  assert.match(problems[0].message, /Expected a link to a section/);
});

test('accepts HTML inside code', () => {
  assert.deepEqual(inspectMarkdown('Type `<br>`.').problems, []);
});

for (const [description, markdown, expectedMarkdown] of [
  ['in a callout', '> ![A](a.png)', '> ![A](key)'],
  ['in angle brackets', '![A](<my a.png>)', '![A](key)'],
  ['with parentheses', '![A](a(1).png)', '![A](key)'],
  ['inside a link', '[![A](a.png)](#a)', '[![A](key)](#a)'],
  ['after the same text as code', '`![A](a.png)` ![A](a.png)', '`![A](a.png)` ![A](key)'],
]) {
  test(`replaces the URL of an image ${description}`, () => {
    assert.equal(replaceImageUrls(markdown, ['key']), expectedMarkdown);
  });
}
