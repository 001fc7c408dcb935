import { serializeError } from '../errors.js';
import { putDroppedItems } from '../storage/droppedItems.js';
import { getFilePath, removeUnusedFiles } from '../storage/mediaFiles.js';
import { findRecord, findSubmitRecord, getRecordRemovals, isUnsent } from '../storage/records.js';
import {
  getOutboxItems,
  getOwnerRows,
  INSTALL_OWNER_ID,
  listAllOutboxItems,
  putRow,
  removeRow,
} from '../storage/tables.js';

const FAILED_ATTEMPT_COUNT = 5;

/** These errors depend on the install's state on the server, so a change to it can end them. */
const STATE_ERROR_CODES = [
  'device_not_found',
  'install_cancelled',
  'install_not_found',
  'install_read_only',
  'install_reassigned',
  'media_not_found',
  'step_not_editable',
];

/** A failed item shows Retry. Automatic retries continue unless `isRefused` is set. */
export function isItemFailed(item) {
  return item.isRefused || item.attempts >= FAILED_ATTEMPT_COUNT;
}

/** Returns the current state of those of `items`, all of one install, that are still queued. */
export function findQueuedItems(tables, items) {
  const itemIds = new Set(items.map(({ id }) => id));
  return getOutboxItems(tables, items[0].installId).filter(({ id }) => itemIds.has(id));
}

export function putFailedAttempt(item, error, isRefused) {
  const lastError = serializeError(error);
  return putRow('outbox', { ...item, attempts: item.attempts + 1, lastError, isRefused });
}

export function recordFailedAttempt(account, items, { error, isRefused }) {
  return account.database.update((tables) =>
    findQueuedItems(tables, items).map((item) => putFailedAttempt(item, error, isRefused)),
  );
}

/** @param {{ installId?: string, itemIds?: string[] }} filter an omitted field matches every item */
function listRejectedItems(tables, { installId, itemIds } = {}) {
  const items = installId ? getOutboxItems(tables, installId) : listAllOutboxItems(tables);
  return items.filter(({ id, isRefused }) => isRefused && (!itemIds || itemIds.includes(id)));
}

/** Makes rejected items eligible to be sent again. Their attempt counts stay. */
export function requeueRejectedItems(account, filter) {
  return account.database.update((tables) =>
    listRejectedItems(tables, filter).map((item) =>
      putRow('outbox', { ...item, isRefused: false }),
    ),
  );
}

/** Returns the changes that requeue the items that the install's previous state rejected. */
export function getStateChangeRequeues(tables, installId) {
  return listRejectedItems(tables, { installId })
    .filter(({ lastError }) => STATE_ERROR_CODES.includes(lastError.code))
    .map((item) => putRow('outbox', { ...item, isRefused: false }));
}

/** Lists the unsent records that the server could not accept without `record`. */
function findDependentRecords(tables, record) {
  if (record.kind === 'message' || record.kind === 'submit') return [];
  if (record.kind === 'question') {
    return Object.values(getOwnerRows(tables.records, record.installId, INSTALL_OWNER_ID)).filter(
      ({ payload }) => payload.questionId === record.payload.id,
    );
  }
  const deviceRecords = Object.values(
    getOwnerRows(tables.records, record.installId, record.deviceId),
  ).filter((other) => record.deviceId && other !== record && isUnsent(other));

  const dependsOnRecord = (other) =>
    record.isNew ||
    (record.kind === 'answer' && other.kind === 'commission' && other.sequence > record.sequence);
  const submitRecord = findSubmitRecord(tables, record.installId);
  return [...(submitRecord ? [submitRecord] : []), ...deviceRecords.filter(dependsOnRecord)];
}

/** Drops an item and what depended on it. The view falls back to the server's copy. */
export function discardOutboxItem(account, itemId) {
  return account.database.runExclusive(async (tables, commit) => {
    const item = listAllOutboxItems(tables).find(({ id }) => id === itemId);
    if (!item) return;

    const record = findRecord(tables, item, item.refId);
    const isReplacedByNewerEdit = record.itemId !== item.id && !record.isNew;
    if (isReplacedByNewerEdit) {
      await commit([removeRow('outbox', item)]);
      return;
    }

    const records = [...findDependentRecords(tables, record), record];
    await commit([
      putDroppedItems(tables, records, 'discarded'),
      ...getRecordRemovals(tables, item.installId, records),
    ]);
    // A signature that was named after its upload shares its file with the uploaded copy.
    const photoRecords = records.filter(({ kind }) => kind === 'photo');
    await removeUnusedFiles(account, photoRecords.map(getFilePath));
  });
}

export async function discardRejectedItems(account, filter) {
  for (const { id } of listRejectedItems(account.database.getTables(), filter)) {
    await discardOutboxItem(account, id);
  }
}

/**
 * Removes the item, and any earlier one for the same record. Marks the record synced, with
 * `syncedFields`, only if no newer edit has replaced the one that the item carried.
 */
export function getSyncedChanges({ tables, item, record }, syncedFields) {
  const removals = getOutboxItems(tables, item.installId)
    .filter(({ refId, sequence }) => refId === item.refId && sequence <= item.sequence)
    .map((queuedItem) => removeRow('outbox', queuedItem));
  if (record.itemId !== item.id) return removals;
  return [...removals, putRow('records', { ...record, ...syncedFields })];
}
