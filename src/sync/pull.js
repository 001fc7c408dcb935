import {
  isBundleCurrent,
  markInstallsPulled,
  storeBundle,
  storeInstallList,
} from '@repositories/storage/installs.js';
import { storeQuestionList } from '@repositories/edits/questions.js';
import { getBundle, getGuide, getValue } from '@repositories/storage/tables.js';

import { createGuideDownloader, GUIDE_DOWNLOAD_ID } from './guideDownload.js';
import { coalesceRuns, waitForAll } from './promises.js';
import { findPullNotices } from './pullNotices.js';

/**
 * Pulls the server's changes. Transfers no bundle or guide that is unchanged.
 * @param {import('./index.js').SyncContext} context
 */
export function createPuller(context) {
  const { account, api, report } = context;
  const { getTables } = account.database;
  const ensureGuide = createGuideDownloader(context);
  const installPulls = new Map();
  let announcedTables = getTables();

  function announceChanges() {
    findPullNotices(announcedTables, getTables()).forEach((notice) => report.noticeAdded(notice));
    announcedTables = getTables();
  }

  async function hasServerChanges(installId) {
    if (!isBundleCurrent(getTables(), installId)) return true;
    const { revision } = await api.getInstallStatus(installId);
    return revision !== getBundle(getTables(), installId)?.install.revision;
  }

  /** A first download stores its bundle last, so that an install never opens without the guide. */
  async function transferInstall(installId) {
    const isFirstDownload = getBundle(getTables(), installId) === null;
    const bundle = (await hasServerChanges(installId)) ? await api.getBundle(installId) : null;
    const { guideVersion } = bundle ?? getBundle(getTables(), installId);
    const needsGuide = isFirstDownload || getGuide(getTables()) === null;
    if (needsGuide && guideVersion !== null) await ensureGuide(guideVersion);

    if (bundle) await storeBundle(account, bundle);
    announceChanges();
    await markInstallsPulled(account, [installId]);
  }

  function pullInstall(installId) {
    if (!installPulls.has(installId)) {
      installPulls.set(
        installId,
        coalesceRuns(() => transferInstall(installId)),
      );
    }
    return installPulls.get(installId)();
  }

  async function pullInstalls() {
    const { installs, guideVersion } = await api.getInstalls();
    await storeInstallList(account, installs);
    announceChanges();

    const tables = getTables();
    const downloadedIds = installs
      .map(({ id }) => id)
      .filter((id) => tables.installs[id]?.bundlePath);
    const currentIds = downloadedIds.filter((id) => isBundleCurrent(tables, id));
    const outdatedIds = downloadedIds.filter((id) => !currentIds.includes(id));
    const hasGuide = getValue(tables, 'guidePath') !== null;
    await waitForAll([
      markInstallsPulled(account, currentIds),
      ...outdatedIds.map(pullInstall),
      hasGuide && guideVersion !== null && ensureGuide(guideVersion),
    ]);
    report.downloadsPulled(hasGuide ? [...downloadedIds, GUIDE_DOWNLOAD_ID] : downloadedIds);
  }

  async function pullQuestions() {
    const { questions } = await api.getQuestions();
    for (const { installId, deviceId, stepId } of await storeQuestionList(account, questions)) {
      report.noticeAdded({ type: 'question_replied', installId, deviceId, stepId });
    }
  }

  return {
    ensureGuide,
    pullInstall,
    /** Pulls the install list, the questions, and whatever is downloaded and has changed. */
    pullAll: coalesceRuns(() => waitForAll([pullInstalls(), pullQuestions()])),
  };
}
