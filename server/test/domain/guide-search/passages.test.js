import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitPassages } from '../../../domain/guide-search/index.js';

const TABLE = '| Code | Fix |\n| --- | --- |\n| E01 | Check **R** |\n| E02 | |';

test('gives each block a kind, and each table row a passage', () => {
  const body = ['## Title', 'Text.', '> Warning.', '![Diagram](a.png)', '- One\n- Two', TABLE].join(
    '\n\n',
  );

  assert.deepEqual(
    splitPassages(body).map(({ kind }) => kind),
    ['heading', 'paragraph', 'callout', 'image', 'list', 'tableRow', 'tableRow'],
  );
});

test('removes markup from the text', () => {
  assert.equal(splitPassages('**C** is the\n[common](#wiring).')[0].text, 'C is the common.');
});

test('keeps the Markdown of a block with Windows line endings', () => {
  assert.equal(splitPassages('First.\r\n\r\n> **Second.**')[1].markdown, '> **Second.**');
});

test('keeps the Markdown of table cells', () => {
  assert.deepEqual(splitPassages(TABLE)[0].row, {
    index: 0,
    headings: ['Code', 'Fix'],
    cells: ['E01', 'Check **R**'],
  });
});

test('omits the heading of an empty cell', () => {
  assert.equal(splitPassages(TABLE)[1].text, 'Code: E02');
});

test("uses an image's description as its text", () => {
  assert.equal(splitPassages('![Blue on C](a.png)')[0].text, 'Blue on C');
});

test('a table row repeats only the start of a very long heading', () => {
  const [{ text }] = splitPassages(`| ${'word '.repeat(1000)} |\n| - |\n| E1 |`);

  assert.equal(text, `${'word '.repeat(100).trim()}…: E1`);
});
