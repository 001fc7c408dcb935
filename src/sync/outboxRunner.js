import { storeResponses } from '@repositories/edits/responses.js';
import { recordFailedAttempt } from '@repositories/edits/outbox.js';
import { hasOutboxItem, isMediaKind } from '@repositories/storage/records.js';

import { getBackoffMs, planRequests } from './outboxSchedule.js';
import { sendItems } from './sendItems.js';

const PROGRESS_INTERVAL_MS = 500;
const LOCAL_FAILURE_DELAY_MS = 30_000;

/** An interrupted item is resent on reconnection or sign-in, without backoff. */
const INTERRUPTION_CODES = ['offline', 'aborted', 'session_expired', 'signed_out'];
/** A local error does not increment `attempts`. */
const LOCAL_FAILURE_CODES = ['token_unavailable', 'storage_full', 'storage_failed'];

/**
 * Sends the outbox while the phone is online.
 * @param {import('./index.js').SyncContext} context
 * @param {(installIds: string[]) => void} onDrained called when nothing more can be sent for now,
 *   with the installs whose items were sent or rejected
 */
export function createOutboxRunner(context, onDrained) {
  const { account, connection, report } = context;
  const { clock, database, inFlightItemIds } = account;
  const activeRequests = new Set();
  const attemptedInstallIds = new Set();
  // Backoff runs on timers, not on stored times, so a clock change cannot postpone a retry.
  const backoffTimerIds = new Set();
  const backoffItemIds = new Set();
  let isStopped = false;

  function startBackoff(items, delayMs) {
    if (isStopped) return;
    items.forEach(({ id }) => backoffItemIds.add(id));
    const timerId = clock.setTimeout(() => {
      backoffTimerIds.delete(timerId);
      items.forEach(({ id }) => backoffItemIds.delete(id));
      sendReadyItems();
    }, delayMs);
    backoffTimerIds.add(timerId);
  }

  function cancelBackoff() {
    backoffTimerIds.forEach((timerId) => clock.clearTimeout(timerId));
    backoffTimerIds.clear();
    backoffItemIds.clear();
  }

  function handleLocalFailure(items, error) {
    if (error.code === 'storage_full') report.noticeAdded({ type: 'storage_full' });
    startBackoff(items, LOCAL_FAILURE_DELAY_MS);
  }

  async function handleFailure(items, error) {
    connection.reportError(error);
    if (INTERRUPTION_CODES.includes(error.code)) return;
    if (LOCAL_FAILURE_CODES.includes(error.code)) return handleLocalFailure(items, error);

    const isRefused = error.isClientError === true || error.code === 'file_missing';
    await recordFailedAttempt(account, items, { error, isRefused });
    if (!isRefused) startBackoff(items, getBackoffMs(items[0].attempts + 1));
  }

  function createProgressReporter(itemId) {
    let reportedAtMs = clock.now();
    return ({ sentBytes, totalBytes }) => {
      if (Math.abs(clock.now() - reportedAtMs) < PROGRESS_INTERVAL_MS || totalBytes <= 0) return;
      reportedAtMs = clock.now();
      report.uploadProgressed({ itemId, progress: sentBytes / totalBytes });
    };
  }

  async function sendRequest(items, signal) {
    try {
      const onProgress = createProgressReporter(items[0].id);
      const responses = await sendItems(context, items, { onProgress, signal });
      const notices = await storeResponses(account, items, responses);
      notices.forEach((notice) => report.noticeAdded(notice));
    } catch (error) {
      await handleFailure(items, error).catch((cause) => handleLocalFailure(items, cause));
    }
  }

  function startRequest(items) {
    const itemIds = items.map(({ id }) => id);
    const request = { item: items[0], controller: new AbortController() };
    activeRequests.add(request);
    itemIds.forEach((id) => inFlightItemIds.add(id));
    report.itemsStarted(itemIds);

    request.completion = sendRequest(items, request.controller.signal).then(() => {
      activeRequests.delete(request);
      itemIds.forEach((id) => inFlightItemIds.delete(id));
      attemptedInstallIds.add(request.item.installId);
      report.itemsFinished(itemIds);
      sendReadyItems();
    });
  }

  function abortObsoleteUploads(tables) {
    [...activeRequests]
      .filter(({ item }) => isMediaKind(item.kind) && !hasOutboxItem(tables, item))
      .forEach(({ controller }) => controller.abort());
  }

  function sendReadyItems() {
    if (isStopped || !connection.isOnline()) return;
    const tables = database.getTables();
    abortObsoleteUploads(tables);
    const activeKinds = [...activeRequests].map(({ item }) => item.kind);
    planRequests(tables, { inFlightItemIds, backoffItemIds, activeKinds }).forEach(startRequest);

    if (activeRequests.size === 0 && attemptedInstallIds.size > 0) {
      const installIds = [...attemptedInstallIds];
      attemptedInstallIds.clear();
      onDrained(installIds);
    }
  }

  return {
    sendReadyItems,

    retryWithoutBackoff() {
      cancelBackoff();
      sendReadyItems();
    },

    async waitUntilIdle() {
      while (activeRequests.size > 0) {
        await Promise.all([...activeRequests].map(({ completion }) => completion));
      }
    },

    stop() {
      isStopped = true;
      cancelBackoff();
      activeRequests.forEach(({ controller }) => controller.abort());
    },
  };
}
