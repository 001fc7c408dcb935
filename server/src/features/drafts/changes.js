import { isDeepStrictEqual } from 'node:util';
import { diffArrays } from 'diff';

// Past this many moves, a reordering is reported for every item whose index differs.
const MAX_EDIT_LENGTH = 400;

/**
 * @template Item
 * @typedef {{ type: 'added' | 'changed' | 'moved' | 'removed', id: string, before?: Item, after?: Item }} Change
 */

/** Returns the fewest ids whose moves explain the difference between two orders of the same ids. */
function findMovedIds(beforeIds, afterIds) {
  const parts = diffArrays(beforeIds, afterIds, { maxEditLength: MAX_EDIT_LENGTH });
  return new Set(
    parts?.flatMap(({ added, value }) => (added ? value : [])) ??
      afterIds.filter((id, index) => id !== beforeIds[index]),
  );
}

/**
 * Compares a draft's sections or steps with the published ones, by `id`.
 * @template {{ id: string }} Item
 * @param {Item[]} publishedItems
 * @param {Item[]} draftItems
 * @returns {Change<Item>[]} in the draft's order, followed by the removals
 */
export function listChanges(publishedItems, draftItems) {
  const publishedById = new Map(publishedItems.map((item) => [item.id, item]));
  const draftIds = new Set(draftItems.map(({ id }) => id));
  const movedIds = findMovedIds(
    [...publishedById.keys()].filter((id) => draftIds.has(id)),
    [...draftIds].filter((id) => publishedById.has(id)),
  );

  const changes = draftItems.flatMap((after) => {
    const { id } = after;
    const before = publishedById.get(id);
    if (!before) return { type: 'added', id, after };
    if (!isDeepStrictEqual(before, after)) return { type: 'changed', id, before, after };
    return movedIds.has(id) ? { type: 'moved', id, before, after } : [];
  });
  const removals = publishedItems
    .filter(({ id }) => !draftIds.has(id))
    .map((before) => ({ type: 'removed', id: before.id, before }));
  return [...changes, ...removals];
}
