import { LIMITS } from '@domain/limits.js';
import { findDeviceRecord, isMediaKind } from '@repositories/storage/records.js';
import { compareBySequence } from '@repositories/storage/tables.js';

const MAX_UPLOAD_COUNT = 2;
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];

/** UTF-8 needs at most 3 bytes for each UTF-16 code unit of the JSON text. */
const MAX_BATCH_LENGTH = Math.floor(LIMITS.jsonBodyBytes / 3);
/** An upper bound for the ids and field names that a request adds to each answer's payload. */
const ITEM_OVERHEAD_LENGTH = 128;

/** @param {number} attempts the failed attempts so far, at least 1 */
export function getBackoffMs(attempts) {
  return RETRY_DELAYS_MS[Math.min(attempts, RETRY_DELAYS_MS.length) - 1];
}

/** A device's items wait for its creation, and the photos of a deleted device are not uploaded. */
function isBlockedByDevice(tables, item) {
  if (item.deviceId === null || item.kind === 'device' || item.kind === 'deletion') return false;
  const record = findDeviceRecord(tables, item);
  return Boolean(record?.isNew) || (item.kind === 'photo' && record?.kind === 'deletion');
}

/** A submit also waits for later items, which are resends. */
export function isBlockingSubmit({ kind }) {
  return !['question', 'message', 'submit'].includes(kind);
}

/** Lists the items of one install that may start, oldest first. */
function listReadyItems(tables, items, { inFlightItemIds, backoffItemIds }) {
  const readyItems = [];
  const hasOtherWork = items.some(isBlockingSubmit);
  let hasEarlierDeletion = false;

  for (const item of items) {
    const isInBackoff = backoffItemIds.has(item.id);
    if (isInBackoff && !isMediaKind(item.kind)) break;

    const isWaiting =
      (item.kind === 'submit' && hasOtherWork) ||
      // A photo that replaces a deleted one would exceed the step's limit if it arrived first.
      (item.kind === 'photo' && hasEarlierDeletion) ||
      isBlockedByDevice(tables, item);
    if (!isWaiting && !isInBackoff && !item.isRefused && !inFlightItemIds.has(item.id)) {
      readyItems.push(item);
    }
    hasEarlierDeletion ||= item.kind === 'deletion' && !item.isRefused;
  }
  return readyItems;
}

/** Takes the first JSON item and, if it is an answer, the answers of its install that follow it. */
function takeJsonRequest(jsonItems) {
  const [firstItem] = jsonItems;
  if (firstItem.kind !== 'answer') return [firstItem];

  const batch = [];
  let batchLength = 0;
  for (const item of jsonItems.filter(({ installId }) => installId === firstItem.installId)) {
    batchLength += JSON.stringify(item.payload).length + ITEM_OVERHEAD_LENGTH;
    const isFull = batch.length === LIMITS.answersPerRequest || batchLength > MAX_BATCH_LENGTH;
    if (item.kind !== 'answer' || isFull) break;
    batch.push(item);
  }
  return batch;
}

/**
 * Decides what to send next: one JSON request at a time, with up to two uploads beside it.
 * @param {import('@repositories/storage/tables.js').Tables} tables
 * @param {object} activity
 * @param {Set<string>} activity.inFlightItemIds
 * @param {Set<string>} activity.backoffItemIds
 * @param {string[]} activity.activeKinds the item kind of each request in flight
 * @returns {import('@repositories/storage/records.js').OutboxItem[][]} the items of each request to start
 */
export function planRequests(tables, activity) {
  const readyItems = Object.values(tables.outbox)
    .flatMap((items) => listReadyItems(tables, items, activity))
    .sort(compareBySequence);

  const uploadCount = activity.activeKinds.filter(isMediaKind).length;
  const uploads = readyItems
    .filter(({ kind }) => isMediaKind(kind))
    .slice(0, MAX_UPLOAD_COUNT - uploadCount)
    .map((item) => [item]);

  const jsonItems = readyItems.filter(({ kind }) => !isMediaKind(kind));
  const canSendJson = jsonItems.length > 0 && activity.activeKinds.length === uploadCount;
  const requests = canSendJson ? [takeJsonRequest(jsonItems), ...uploads] : uploads;
  return requests.sort((first, second) => compareBySequence(first[0], second[0]));
}
