import { isDeepStrictEqual } from 'node:util';
import { diffArrays } from 'diff';

// Past this many moves, a reordering is reported for every item whose index differs.
const MAX_EDIT_LENGTH = 400;

/**
 * @template Item
 * @typedef {{ type: 'added' | 'changed' | 'moved' | 'removed', id: string, before?: Item, after?: Item }} Change
 */

function listSharedIds(items, otherItems) {
  const otherIds = new Set(otherItems.map(({ id }) => id));
  return items.map(({ id }) => id).filter((id) => otherIds.has(id));
}

/** Returns the fewest ids whose moves explain how two lists order the items that both have. */
function findMovedIds(beforeItems, afterItems) {
  const beforeIds = listSharedIds(beforeItems, afterItems);
  const afterIds = listSharedIds(afterItems, beforeItems);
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
  const movedIds = findMovedIds(publishedItems, draftItems);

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

function isChangeUndone({ type, before, after }, replacement) {
  if (type === 'removed') return Boolean(replacement);
  if (!replacement) return true;
  const fieldNames = Object.keys({ ...before, ...after });
  return fieldNames.some(
    (name) =>
      !isDeepStrictEqual(before?.[name], after[name]) &&
      !isDeepStrictEqual(replacement[name], after[name]),
  );
}

/**
 * Lists the changes from `baseItems` to `editedItems` that `replacementItems` would undo. A
 * replacement may differ in any field that the edit left alone.
 * @template {{ id: string }} Item
 * @returns {Change<Item>[]}
 */
export function listUndoneChanges(baseItems, editedItems, replacementItems) {
  const replacementsById = new Map(replacementItems.map((item) => [item.id, item]));
  const isOrderKept = findMovedIds(editedItems, replacementItems).size === 0;
  const undoneMoveIds = isOrderKept ? new Set() : findMovedIds(baseItems, editedItems);
  return listChanges(baseItems, editedItems).filter(
    (change) =>
      undoneMoveIds.has(change.id) || isChangeUndone(change, replacementsById.get(change.id)),
  );
}
