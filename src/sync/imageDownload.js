import { isInstallReturned } from '@domain/install-status.js';
import { listMissingImages } from '@repositories/readModels/missingImages.js';
import { removeUnusedFiles } from '@repositories/storage/mediaFiles.js';
import { getBundle, putRow } from '@repositories/storage/tables.js';

import { coalesceRuns } from './promises.js';

/**
 * Downloads the photos and signatures that other phones added to open installs, one at a time, so
 * that uploads keep most of the connection. A failure leaves the image for the next pull.
 * @param {import('./index.js').SyncContext} context
 */
export function createImageDownloader({ account, api, connection }) {
  const { database, paths, clock } = account;
  const pendingInstallIds = new Set();
  const listMissing = (installId) => listMissingImages(database.getTables(), installId);
  const isMissing = (installId, image) => listMissing(installId).some(({ id }) => id === image.id);

  const getRevisions = (tables) =>
    new Map(
      Object.keys(tables.installs).map((id) => [id, getBundle(tables, id)?.install.revision]),
    );
  let checkedRevisions = getRevisions(database.getTables());

  async function downloadImage(installId, image) {
    const { kind, id, deviceId, bytes } = image;
    const path = kind === 'photo' ? paths.getPhotoPath(id) : paths.getSignaturePath(id);
    await api.downloadMedia({ installId, mediaId: id, path, bytes });
    await database.runExclusive((_tables, commit) => {
      // The technician can delete the image during its download.
      if (!isMissing(installId, image)) return removeUnusedFiles(account, [path]);
      const uploadedAt = new Date(clock.now()).toISOString();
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

    /**
     * Call after a pull. An unchanged install is skipped unless it is returned, so that the files
     * whose retention has ended stay deleted.
     */
    downloadChangedImages() {
      const tables = database.getTables();
      const revisions = getRevisions(tables);
      for (const [id, revision] of revisions) {
        const isReturned = isInstallReturned(tables.installs[id].summary.status);
        if (isReturned || revision !== checkedRevisions.get(id)) pendingInstallIds.add(id);
      }
      checkedRevisions = revisions;
      return downloadPendingImages();
    },
  };
}
