import { EMPTY_ARRAY, getValue, putValue } from './tables.js';

// Work that left the phone without reaching the server. It is listed until the technician
// acknowledges it, and outlives its install's row.

/**
 * @typedef {object} DroppedItems the items of one install that share a kind and a reason
 * @property {string} installId
 * @property {string | null} siteName
 * @property {import('./records.js').Kind | null} kind null when it is unknown
 * @property {string} reason a condition type of `selectSyncStatus`, such as `discarded`
 * @property {number} count
 */

/** @returns {DroppedItems[]} */
export function getDroppedItems(tables) {
  return getValue(tables, 'droppedItems') ?? EMPTY_ARRAY;
}

const getGroupKey = ({ installId, kind, reason }) => `${installId}/${kind}/${reason}`;

/**
 * Returns the change that adds `records` to the list. Use it once in a commit.
 * @param {{ installId: string, kind: string | null }[]} records
 */
export function putDroppedItems(tables, records, reason) {
  const groups = new Map(getDroppedItems(tables).map((group) => [getGroupKey(group), group]));
  for (const { installId, kind } of records) {
    const key = getGroupKey({ installId, kind, reason });
    const siteName = tables.installs[installId]?.summary.site.name ?? null;
    const count = (groups.get(key)?.count ?? 0) + 1;
    groups.set(key, { installId, siteName, kind, reason, count });
  }
  return putValue('droppedItems', [...groups.values()]);
}

/** Clears the entries with `reason`: one install's, or every install's without `installId`. */
export function acknowledgeDroppedItems(account, { installId, reason }) {
  const isAcknowledged = (group) =>
    group.reason === reason && (!installId || group.installId === installId);
  return account.database.update((tables) => [
    putValue(
      'droppedItems',
      getDroppedItems(tables).filter((group) => !isAcknowledged(group)),
    ),
  ]);
}
