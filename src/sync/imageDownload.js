import { listMissingImages } from '@repositories/readModels/missingImages.js';
import { getCorrectedTimeMs } from '@repositories/storage/evidenceTime.js';
import { isInstallInUse, removeUnusedFiles } from '@repositories/storage/mediaFiles.js';
import { putRow } from '@repositories/storage/tables.js';

import { coalesceRuns } from './promises.js';

/**
 * Downloads the photos and signatures that other phones added to open installs, one at a time, so
 * that uploads keep most of the connection. A failure leaves the image for the next pull.
 * @param {import('./index.js').SyncContext} context
 */
export function createImageDownloader({ account, api, connection }) {
  const { database, paths, clock } = account;
  const pendingInstallIds = new Set();
  const getNowMs = () => getCorrectedTimeMs(database.getTables(), clock);
  const listMissing = (installId) => listMissingImages(database.getTables(), installId);
  const isMissing = (installId, image) => listMissing(installId).some(({ id }) => id === image.id);

  async function downloadImage(installId, image) {
    const { kind, id, deviceId, bytes } = image;
    const path = kind === 'photo' ? paths.getPhotoPath(id) : paths.getSignaturePath(id);
    await api.downloadMedia({ installId, mediaId: id, path, bytes });
    await database.runExclusive((_tables, commit) => {
      // The technician can delete the image during its download.
      if (!isMissing(installId, image)) return removeUnusedFiles(account, [path]);
      const uploadedAt = new Date(getNowMs()).toISOString();
      return commit([putRow('uploads', { id, installId, deviceId, path, uploadedAt })]);
    });
  }

  const downloadPendingImages = coalesceRuns(async () => {
    for (const installId of [...pendingInstallIds]) {
      for (const image of listMissing(installId)) {
        if (!connection.isOnline()) return;
        await downloadImage(installId, image).catch(connection.reportError);
      }
      if (listMissing(installId).length === 0) pendingInstallIds.delete(installId);
    }
  });

  return {
    downloadInstallImages(installId) {
      pendingInstallIds.add(installId);
      return downloadPendingImages();
    },

    /** Call after a pull. Skips the other installs, so that their expired files stay deleted. */
    downloadImagesInUse() {
      Object.values(database.getTables().installs)
        .filter((install) => isInstallInUse(install, getNowMs()))
        .forEach(({ id }) => pendingInstallIds.add(id));
      return downloadPendingImages();
    },
  };
}
