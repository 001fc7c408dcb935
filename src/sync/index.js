import { serializeError } from '@repositories/errors.js';
import { removeExpiredUploads } from '@repositories/storage/mediaFiles.js';
import { createOfflineError } from '@services/api/errors.js';
import { isInstallDueSoon } from '@utils/dueInstalls.js';

import { createCheckInPuller } from './checkInPull.js';
import { createConnectionMonitor } from './connection.js';
import { GUIDE_DOWNLOAD_ID } from './guideDownload.js';
import { createImageDownloader } from './imageDownload.js';
import { createOutboxRunner } from './outboxRunner.js';
import { createPuller } from './pull.js';
import { createTimer } from './timer.js';

/**
 * @typedef {object} SyncContext
 * @property {import('@repositories/account.js').Account} account
 * @property {ReturnType<typeof import('@services/api/index.js').createApi>} api
 * @property {ReturnType<typeof createConnectionMonitor>} connection
 * @property {(installId: string) => Promise<void>} pullInstall
 * @property {Record<string, Function>} report the store's activity actions, bound to `dispatch`
 */

/** Debounces typing, so that a field sends one item and not one for each keystroke. */
const TYPING_PAUSE_MS = 600;
const PULL_INTERVAL_MS = 5 * 60_000;
const PULL_RETRY_MS = 30_000;

/** Starts syncing one account: on edits, reconnection, foreground, socket events and timers. */
export function startSync({ account, api, socket, connectivity, appLifecycle, report }) {
  const { clock } = account;
  const connection = createConnectionMonitor({ api, connectivity, clock, onChange: handleOnline });
  const pullInstall = (installId) => puller.pullInstall(installId);
  const context = { account, api, connection, report, pullInstall };
  const outbox = createOutboxRunner(context, pullAfterDrain);
  const puller = createPuller(context, outbox.sendReadyItems);
  const images = createImageDownloader(context);
  const pullCheckIns = createCheckInPuller(context);
  const typingTimer = createTimer(clock, outbox.sendReadyItems);
  const pullTimer = createTimer(clock, pullAll);
  const activePulls = new Set();

  function trackPull(pull) {
    activePulls.add(pull);
    return pull.finally(() => activePulls.delete(pull));
  }

  function handlePullFailure(error) {
    connection.reportError(error);
    if (error.code === 'storage_full') report.noticeAdded({ type: 'storage_full' });
    report.pullFailed(serializeError(error));
    pullTimer.start(PULL_RETRY_MS);
  }

  async function handlePullSuccess() {
    report.pullSucceeded();
    pullTimer.start(PULL_INTERVAL_MS);
    if (connection.isOnline()) socket.connect();
    await removeExpiredUploads(account);
    startPendingDownloads();
    trackPull(images.downloadImagesInUse());
  }

  /**
   * Downloads the installs that were opened offline or are due soon. A failure shows in the
   * install's `download`, and the next pull tries again.
   */
  function startPendingDownloads() {
    const isPending = ({ summary, bundlePath, isDownloadRequested }) =>
      isDownloadRequested || (!bundlePath && isInstallDueSoon(summary, clock.now()));
    Object.values(account.database.getTables().installs)
      .filter((install) => install.isListed && isPending(install))
      .forEach(({ id }) => trackPull(downloadInstall(id).catch(() => {})));
  }

  async function pullAll() {
    if (!connection.isOnline()) return;
    await trackPull(puller.pullAll().then(handlePullSuccess).catch(handlePullFailure));
  }

  /** A client error means that the install is no longer assigned, so the list is pulled. */
  function pullAfterDrain(installIds) {
    const pulls = installIds.map((installId) =>
      puller
        .pullInstall(installId)
        .catch((error) => (error.isClientError ? pullAll() : handlePullFailure(error))),
    );
    trackPull(Promise.all(pulls));
  }

  function resumeSync() {
    outbox.retryWithoutBackoff();
    pullAll();
  }

  function handleOnline(isOnline) {
    report.connectionChanged(isOnline);
    if (isOnline) resumeSync();
    else socket.disconnect();
  }

  /** A probe that succeeds resumes through `handleOnline`. */
  async function resumeOrProbe() {
    if (connection.isOnline()) resumeSync();
    else await connection.checkIsOnline();
  }

  /** Leaving the foreground ends a typing pause early, because the OS may suspend the timer. */
  function handleLifecycleChange(isActive) {
    if (isActive) resumeOrProbe();
    else outbox.sendReadyItems();
  }

  async function waitUntilIdle() {
    await outbox.waitUntilIdle();
    while (activePulls.size > 0) await Promise.all([...activePulls]);
  }

  async function runOnline(operation) {
    try {
      if (await connection.checkIsOnline()) return await operation();
      throw createOfflineError();
    } catch (error) {
      connection.reportError(error);
      throw error;
    }
  }

  async function runDownload(id, download) {
    report.downloadProgressed({ id, progress: 0 });
    try {
      await runOnline(download);
      report.downloadFinished(id);
    } catch (error) {
      report.downloadFailed({ id, error: serializeError(error) });
      throw error;
    }
  }

  function downloadInstall(installId) {
    return runDownload(installId, async () => {
      await puller.pullInstall(installId);
      await images.downloadInstallImages(installId);
    });
  }

  const unsubscribers = [
    socket.subscribe(pullAll),
    socket.subscribeToCheckIns(pullCheckIns),
    appLifecycle.subscribe(handleLifecycleChange),
  ];

  return {
    runOnline,
    pullAll,
    pullCheckIns,
    waitUntilIdle,
    sendNow: outbox.sendReadyItems,
    sendAfterTypingPause: () => typingTimer.start(TYPING_PAUSE_MS),
    downloadInstall,
    downloadGuide: () => runDownload(GUIDE_DOWNLOAD_ID, () => puller.ensureGuide(null)),

    /** Starts every item that is not refused, if the server can be reached, and pulls. */
    async retryAndPull() {
      if (!(await connection.checkIsOnline())) return;
      outbox.retryWithoutBackoff();
      await pullAll();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      [typingTimer, pullTimer].forEach((timer) => timer.dispose());
      connection.stop();
      outbox.stop();
      socket.disconnect();
    },
  };
}
