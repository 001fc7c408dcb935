import { readDocuments } from './documents.js';
import { putDroppedItems } from './droppedItems.js';
import { putSummary } from './installs.js';
import {
  compareBySequence,
  getRows,
  listAllRows,
  listInstallRows,
  putRow,
  putValue,
} from './tables.js';

// A stored row that cannot be parsed must not block the app. Launch rebuilds it from the other data
// where it can, and moves its text to the `unreadableRows` table.

/** @typedef {import('./tables.js').Change} Change */

/** An outbox item has its record's payload, so the newest item of a lost record replaces it. */
function recoverRecords(changes) {
  const getRecordKey = (installId, recordId) => `${installId}/${recordId}`;
  const storedKeys = new Set(
    getRows(changes, 'records').map(({ installId, id }) => getRecordKey(installId, id)),
  );
  const items = getRows(changes, 'outbox')
    .filter(({ installId, refId }) => !storedKeys.has(getRecordKey(installId, refId)))
    .sort(compareBySequence);

  return items.map(({ id, refId, attempts, lastError, isRefused, ...fields }) =>
    putRow('records', {
      ...fields,
      id: refId,
      itemId: id,
      revision: null,
      // These two were lost with the record. `true` is the safe value of each.
      ...(fields.kind === 'device' && { isNew: true }),
      ...(fields.kind === 'submit' && { isStarted: true }),
    }),
  );
}

/** Continues a lost edit counter from the stored edits, so that new edits sort after them. */
function recoverLastEdit(changes) {
  if (getRows(changes, 'values').some(({ id }) => id === 'lastEdit')) return [];
  const edits = [...getRows(changes, 'records'), ...getRows(changes, 'outbox')];
  const sequence = edits.reduce((greatest, edit) => Math.max(greatest, edit.sequence), 0);
  return sequence > 0 ? [putValue('lastEdit', { sequence })] : [];
}

/** Points a lost install row, or a lost guide path, at the file that it referred to. */
async function recoverDocumentPointers(account, changes) {
  const storedKeys = new Set(changes.map(({ table, row }) => `${table}/${row.id}`));
  const lostKeys = getRows(changes, 'unreadableRows')
    .map(({ id }) => id)
    .filter((key) => /^(installs\/|values\/guidePath$)/.test(key) && !storedKeys.has(key));
  if (lostKeys.length === 0) return [];

  const paths = (await account.files.list(account.paths.root)).map(({ path }) => path);
  const documents = await readDocuments(
    account,
    paths.filter((path) => path.endsWith('.json')),
  );
  return documents
    .map(({ row: { id: path, content } }) =>
      content.install
        ? putSummary({ bundlePath: path }, content.install)
        : putValue('guidePath', path),
    )
    .filter(({ table, row }) => lostKeys.includes(`${table}/${row.id}`));
}

/**
 * @param {Change[]} changes every stored row
 * @returns {Promise<Change[]>} the rows that replace unreadable ones
 */
export async function recoverUnreadableRows(account, changes) {
  return [
    ...recoverRecords(changes),
    ...recoverLastEdit(changes),
    ...(await recoverDocumentPointers(account, changes)),
  ];
}

/** Lists the unreadable records that launch could not rebuild. They may have been unsent. */
function findLostRecords(tables, unreadableRows) {
  return unreadableRows
    .map(({ id }) => id.split('/'))
    .filter(([table]) => table === 'records')
    .filter(
      ([, installId, recordId]) =>
        !listInstallRows(tables.records, installId).some(({ id }) => id === recordId),
    )
    .map(([, installId]) => ({ installId, kind: null }));
}

export function listNewUnreadableRows(tables) {
  return Object.values(tables.unreadableRows).filter(({ isMoved }) => !isMoved);
}

/**
 * Copies each new unreadable row, so that no later write overwrites it. Its key then gets the rebuilt
 * record, which must outlast the outbox item that it came from, or is removed.
 */
export function moveUnreadableRows({ database }) {
  return database.runExclusive(async (tables, commit) => {
    const rows = listNewUnreadableRows(tables);
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    const getRowId = ({ installId, id }) => `records/${installId}/${id}`;
    const rebuiltRecords = listAllRows(tables.records).filter((row) => ids.includes(getRowId(row)));
    await commit([
      ...rows.map((row) => putRow('unreadableRows', { ...row, isMoved: true })),
      putDroppedItems(tables, findLostRecords(tables, rows), 'unreadable'),
      ...rebuiltRecords.map((record) => putRow('records', record)),
    ]);
    const rebuiltIds = rebuiltRecords.map(getRowId);
    await database.removeKeys(ids.filter((id) => !rebuiltIds.includes(id)));
  });
}
