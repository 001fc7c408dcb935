import { serializeError } from '@repositories/errors.js';
import { findMissingImages, isGuideCurrent, storeGuide } from '@repositories/storage/guide.js';

import { coalesceRuns, waitForAll } from './promises.js';

export const GUIDE_DOWNLOAD_ID = 'guide';

const CONCURRENT_IMAGE_COUNT = 4;

/**
 * Downloads the guide, which every install shares.
 * @param {import('./index.js').SyncContext} context
 */
export function createGuideDownloader({ account, api, report }) {
  const { getTables } = account.database;
  let expectedVersion = null;

  async function downloadImages(images) {
    for (let index = 0; index < images.length; index += CONCURRENT_IMAGE_COUNT) {
      report.downloadProgressed({ id: GUIDE_DOWNLOAD_ID, progress: index / images.length });
      const group = images.slice(index, index + CONCURRENT_IMAGE_COUNT);
      await waitForAll(group.map((image) => api.downloadGuideImage(image)));
    }
  }

  const downloadIfOutdated = coalesceRuns(async () => {
    const tablesAtRequest = getTables();
    if (isGuideCurrent(tablesAtRequest, expectedVersion)) return;
    report.downloadProgressed({ id: GUIDE_DOWNLOAD_ID, progress: 0 });
    try {
      const guide = await api.getGuide();
      await downloadImages(
        await findMissingImages(account, account.paths.guideImageDirectory, guide.images),
      );
      await storeGuide(account, guide, tablesAtRequest);
      report.downloadFinished(GUIDE_DOWNLOAD_ID);
    } catch (error) {
      report.downloadFailed({ id: GUIDE_DOWNLOAD_ID, error: serializeError(error) });
      throw error;
    }
  });

  /**
   * Resolves once the guide's text and every image are stored.
   * @param {number | null} version the server's version; null to download whichever it has
   */
  return async function ensureGuide(version) {
    if (isGuideCurrent(getTables(), version)) return;
    expectedVersion = version;
    await downloadIfOutdated();
  };
}
