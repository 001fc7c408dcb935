import { createSlice, original } from '@reduxjs/toolkit';

import {
  compareBySequence,
  EMPTY_TABLES,
  getOutboxItems,
  getOwnerId,
  GROUPED_TABLES,
} from '@repositories/storage/tables.js';

import { sessionEnded } from './sessionSlice.js';

function getParent(tables, { table, row }) {
  if (!GROUPED_TABLES.includes(table)) return tables[table];
  const ownerId = getOwnerId(row);
  tables[table][row.installId] ??= {};
  tables[table][row.installId][ownerId] ??= {};
  return tables[table][row.installId][ownerId];
}

function applyRowChange(tables, change) {
  const parent = getParent(tables, change);
  if (change.isRemoval) delete parent[change.row.id];
  else parent[change.row.id] = change.row;
}

/**
 * Rebuilds the queue from the oldest changed item on, so a new edit costs the same however many
 * wait before it. `items` is a plain array: searching an Immer draft would proxy every item.
 */
function applyOutboxChanges(items, changes) {
  const changedItems = changes.map(({ row }) => row).sort(compareBySequence);
  const startIndex = items.findLastIndex((item) => item.sequence < changedItems[0].sequence) + 1;

  const itemsById = new Map(items.slice(startIndex).map((item) => [item.id, item]));
  for (const item of changedItems) itemsById.set(item.id, item);
  for (const { row, isRemoval } of changes) if (isRemoval) itemsById.delete(row.id);

  const laterItems = [...itemsById.values()].sort(compareBySequence);
  return Object.freeze(items.slice(0, startIndex).concat(laterItems));
}

/** The in-memory copy of the signed-in account's stored rows. */
const tablesSlice = createSlice({
  name: 'tables',
  initialState: EMPTY_TABLES,
  reducers: {
    /** @param {{ payload: import('@repositories/storage/tables.js').Change[] }} action */
    rowsChanged(tables, { payload: changes }) {
      const outboxChanges = changes.filter(({ table }) => table === 'outbox');
      for (const installId of new Set(outboxChanges.map(({ row }) => row.installId))) {
        tables.outbox[installId] = applyOutboxChanges(
          getOutboxItems(original(tables), installId),
          outboxChanges.filter(({ row }) => row.installId === installId),
        );
      }
      changes
        .filter(({ table }) => table !== 'outbox')
        .forEach((change) => applyRowChange(tables, change));
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => EMPTY_TABLES),
});

export const { rowsChanged } = tablesSlice.actions;
export default tablesSlice.reducer;
