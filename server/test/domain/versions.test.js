import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeEdit } from '../../domain/versions.js';

const createEdit = (value, version, hour, authorId) => ({
  value,
  version,
  authorId,
  updatedAt: `2027-01-10T${hour}:00:00.000Z`,
});

const mergeAll = (edits, assigneeId) =>
  edits.reduce((merged, edit) => mergeEdit(merged, edit, assigneeId), []).map(({ value }) => value);

const FIRST = createEdit('first', { a: 1 }, 12);
const CORRECTION = createEdit('correction', { a: 1, b: 1 }, 10);
const CONCURRENT = createEdit('concurrent', { c: 1 }, 11);

test('replaces an edit that the author had seen, whatever the times', () => {
  assert.deepEqual(mergeAll([FIRST, CORRECTION]), ['correction']);
});

test('ignores an edit that arrives after its replacement', () => {
  assert.deepEqual(mergeAll([CORRECTION, FIRST]), ['correction']);
});

test('keeps concurrent edits, the later first', () => {
  assert.deepEqual(mergeAll([CONCURRENT, FIRST]), ['first', 'concurrent']);
});

test('gives the same result in any order of arrival', () => {
  assert.deepEqual(
    mergeAll([FIRST, CONCURRENT, CORRECTION]),
    mergeAll([CORRECTION, CONCURRENT, FIRST]),
  );
});

test("keeps the assignee's edit ahead of another account's later correction", () => {
  const edits = [
    createEdit('assignee', { a: 1 }, 10, 'new'),
    createEdit('former', { a: 1, b: 1 }, 11, 'old'),
  ];

  assert.deepEqual(mergeAll(edits, 'new'), ['assignee', 'former']);
});
