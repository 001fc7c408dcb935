import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listChanges } from '../../../src/features/drafts/changes.js';

const createItems = (ids) => [...ids].map((id) => ({ id }));
const summarizeChanges = (changes) => changes.map(({ type, id }) => `${type} ${id}`);

test('lists additions, edits and removals', () => {
  const changes = listChanges(createItems('abc'), [
    { id: 'a', title: 'New' },
    ...createItems('cd'),
  ]);

  assert.deepEqual(summarizeChanges(changes), ['changed a', 'added d', 'removed b']);
});

test('reports only the item that moved, not those that it passed', () => {
  const changes = listChanges(createItems('abcd'), createItems('dabc'));

  assert.deepEqual(summarizeChanges(changes), ['moved d']);
});
