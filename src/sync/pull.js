import { isInstallApproved } from '@domain/install-status.js';
import {
  isBundleCurrent,
  isSameRevision,
  markInstallsPulled,
  storeBundle,
} from '@repositories/pulls/bundles.js';
import { resendLostQuestions } from '@repositories/pulls/lostQuestions.js';
import { markInstallUnlisted, resendAfterRestore } from '@repositories/pulls/unlistedInstalls.js';
import { storeInstallList } from '@repositories/storage/installs.js';
import { getBundle, getGuide, getValue } from '@repositories/storage/tables.js';

import { downloadExamplePhotos } from './examplePhotoDownload.js';
import { createGuideDownloader, GUIDE_DOWNLOAD_ID } from './guideDownload.js';
import { coalesceRuns, coalesceRunsByKey, waitForAll } from './promises.js';
import { findPullNotices } from './pullNotices.js';
import { pullQuestions } from './questionPull.js';

const UNLISTING_REASONS = { install_reassigned: 'reassigned', install_not_found: 'missing' };

/**
 * Pulls the server's changes. Transfers no bundle or guide that is unchanged.
 * @param {import('./index.js').SyncContext} context
 * @param {() => void} onOutboxChanged a pull can queue items, and make rejected ones eligible
 */
export function createPuller(context, onOutboxChanged) {
  const { account, api, report } = context;
  const { getTables } = account.database;
  const ensureGuide = createGuideDownloader(context);
  const pullInstall = coalesceRunsByKey(transferInstall);
  let announcedTables = getTables();

  function announceChanges() {
    findPullNotices(announcedTables, getTables()).forEach((notice) => report.noticeAdded(notice));
    announcedTables = getTables();
  }

  async function hasServerChanges(installId) {
    if (!isBundleCurrent(getTables(), installId)) return true;
    const { install } = getBundle(getTables(), installId);
    return !isSameRevision(await api.getInstallStatus(installId), install);
  }

  /** A first download stores its bundle last, so that an install never opens without the guide. */
  async function transferInstall(installId) {
    const isFirstDownload = getBundle(getTables(), installId) === null;
    const isChanged = await hasServerChanges(installId);
    const tablesAtRequest = getTables();
    const storedBundle = getBundle(tablesAtRequest, installId);
    const bundle = isChanged ? await api.getBundle(installId, storedBundle) : null;
    const { guideVersion } = bundle ?? getBundle(getTables(), installId);
    const needsGuide = isFirstDownload || getGuide(getTables()) === null;
    if (needsGuide && guideVersion !== null) await ensureGuide(guideVersion);
    if (bundle) await downloadExamplePhotos(context, bundle);

    if (bundle) await storeBundle(account, bundle, tablesAtRequest).finally(onOutboxChanged);
    announceChanges();
    await markInstallsPulled(account, [installId]);
  }

  /** Resolves to null when the install was assigned again after the list was read. */
  async function findUnlisting(installId) {
    try {
      const { status, isCancelled } = await api.getInstallStatus(installId);
      return isInstallApproved(status) || isCancelled ? { reason: 'expired' } : null;
    } catch (error) {
      const reason = UNLISTING_REASONS[error.code];
      if (!reason) throw error;
      return { reason, revisionToken: error.details?.revisionToken };
    }
  }

  async function pullUnlistedInstall(installId) {
    const unlisting = await findUnlisting(installId);
    if (unlisting) {
      await resendAfterRestore(account, { installId, ...unlisting });
      await markInstallUnlisted(account, { installId, ...unlisting });
    }
    announceChanges();
  }

  async function pullInstalls() {
    const list = await api.getInstalls();
    const { installs, guideVersion } = list;
    const unlistedIds = await storeInstallList(account, list);
    announceChanges();

    const tables = getTables();
    const downloaded = installs.filter(({ id }) => tables.installs[id]?.bundlePath);
    const downloadedIds = downloaded.map(({ id }) => id);
    const currentIds = downloaded
      .filter(
        (install) =>
          isBundleCurrent(tables, install.id) &&
          isSameRevision(install, tables.installs[install.id].summary),
      )
      .map(({ id }) => id);
    const outdatedIds = downloadedIds.filter((id) => !currentIds.includes(id));
    const hasGuide = getValue(tables, 'guidePath') !== null;
    const needsGuide = guideVersion !== null && (hasGuide || downloaded.length > 0);
    await waitForAll([
      markInstallsPulled(account, currentIds),
      ...outdatedIds.map(pullInstall),
      ...unlistedIds.map(pullUnlistedInstall),
      needsGuide && ensureGuide(guideVersion),
    ]);
    report.downloadsPulled(
      needsGuide || hasGuide ? [...downloadedIds, GUIDE_DOWNLOAD_ID] : downloadedIds,
    );
  }

  /** Lost questions are queued last, when the phone knows which installs the server still has. */
  async function pullLists() {
    const tablesAtRequest = getTables();
    const questionsPull = pullQuestions(context, tablesAtRequest);
    await waitForAll([pullInstalls(), questionsPull]);
    await resendLostQuestions(account, await questionsPull, tablesAtRequest);
    announceChanges();
    onOutboxChanged();
  }

  return {
    ensureGuide,
    pullInstall,
    /** Pulls the install list, the questions, and whatever is downloaded and has changed. */
    pullAll: coalesceRuns(pullLists),
  };
}
