import { createSlice, original } from '@reduxjs/toolkit';

import {
  compareByCreatedAt,
  EMPTY_TABLES,
  getOutboxItems,
  getOwnerId,
  GROUPED_TABLES,
} from '@repositories/tables.js';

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

/** Builds the new array from plain values: searching an Immer draft would proxy every item. */
function applyOutboxChanges(items, changes) {
  const changedIds = new Set(changes.map(({ row }) => row.id));
  const removedIds = new Set(changes.filter(({ isRemoval }) => isRemoval).map(({ row }) => row.id));
  const putItems = changes.map(({ row }) => row).filter(({ id }) => !removedIds.has(id));
  const keptItems = items.filter(({ id }) => !changedIds.has(id));
  return Object.freeze([...keptItems, ...putItems].sort(compareByCreatedAt));
}

/** The in-memory copy of the signed-in account's stored rows. */
const tablesSlice = createSlice({
  name: 'tables',
  initialState: EMPTY_TABLES,
  reducers: {
    /** @param {{ payload: import('@repositories/tables.js').Change[] }} action */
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
