import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listIndexSizeProblems,
  measureIndex,
} from '../../../src/features/guide-conversion/index-size.js';
import { measureText } from '../../../src/features/guide-conversion/text-size.js';

test('counts each block and each table row as a passage', () => {
  const body = 'Text\n\n- One\n- Two\n\n| Code |\n| - |\n| E1 |\n| E2 |';

  assert.equal(measureIndex([{ title: 'A', body }]).passageCount, 4);
});

test('counts a word once, whatever its case and its section', () => {
  const sections = [
    { title: 'Fan', body: 'fan wire' },
    { title: 'Wire', body: 'FAN', examples: [{ passage: 'FAN', questions: ['blower'] }] },
  ];

  assert.equal(measureIndex(sections).wordCount, 3);
});

test('names the count that exceeds its limit', () => {
  assert.deepEqual(listIndexSizeProblems({ passageCount: 50_001, wordCount: 100_000 }), [
    'The guide has 50,001 paragraphs, lists and table rows. Phones can search at most 50,000, so leave some sections out.',
  ]);
});

test('measures example questions as text', () => {
  const examples = [{ passage: 'Text', questions: ['why', 'how'] }];

  assert.deepEqual(measureText([{ body: 'Text', examples }]), { textLength: 10, lineCount: 3 });
});
