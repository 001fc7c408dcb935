import { isInstallOpen, isInstallReturned } from '@domain/install-status.js';
import { listExamplePhotos } from '@domain/steps.js';

import { wrapStorageErrors } from '../errors.js';
import { getLastPullTimeMs } from './evidenceTime.js';
import { findRecord, isUnsent, RECORD_IDS } from './records.js';
import {
  getBundle,
  getOwnerId,
  getOwnerRows,
  getValue,
  listAllRows,
  listInstallRows,
  removeRow,
} from './tables.js';

export const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Removes the files of rows that are gone. A failure is harmless, because the next launch removes
 * every file that no row refers to.
 * @param {(string | null | undefined)[]} paths
 */
export async function removeUnusedFiles({ files }, paths) {
  await Promise.allSettled(paths.filter(Boolean).map((path) => files.remove(path)));
}

/** Returns the path of a record's or an upload row's file, if it has one. */
export function getFilePath(row) {
  return row.path ?? row.payload?.path;
}

/** Commits `changes`, and then removes the files that only the removed rows referred to. */
export async function commitAndRemoveFiles(account, commit, changes) {
  await commit(changes);
  const { records, uploads } = account.database.getTables();
  const removedRows = changes.filter(({ table, isRemoval }) => isRemoval && table !== 'outbox');
  const usedPaths = new Set(
    [...new Set(removedRows.map(({ row }) => row.installId))]
      .flatMap((id) => [
        ...listInstallRows(records, id).filter(isUnsent),
        ...listInstallRows(uploads, id),
      ])
      .map(getFilePath),
  );
  const paths = removedRows.map(({ table, row }) =>
    table === 'documents' ? row.id : getFilePath(row),
  );
  await removeUnusedFiles(
    account,
    paths.filter((path) => !usedPaths.has(path)),
  );
}

/** Returns the removal of a photo's or a signature's upload row, if it has one. */
export function getUploadRemovals(tables, { installId, deviceId, mediaId }) {
  const upload = getOwnerRows(tables.uploads, installId, getOwnerId({ deviceId }))[mediaId];
  return upload ? [removeRow('uploads', upload)] : [];
}

/** Writes a new file, and leaves no partial one behind. */
export async function createFile(account, path, writeFile) {
  try {
    return await wrapStorageErrors(() => writeFile(path));
  } catch (error) {
    await removeUnusedFiles(account, [path]);
    throw error;
  }
}

/** The file of an unreadable record or upload row can be the only copy of an image. */
function isFileOfUnreadableRow(tables, path) {
  const [mediaId] = path.split('/').pop().split('.');
  return Object.keys(tables.unreadableRows).some((key) => key.endsWith(mediaId));
}

/** Removes the files that a termination left between writing a file and writing its row. */
export function removeOrphanedFiles(account) {
  const { database, files, paths } = account;
  return database.runExclusive(async (tables) => {
    const steps = Object.keys(tables.installs).flatMap((id) => getBundle(tables, id)?.steps ?? []);
    const usedPaths = new Set([
      ...listExamplePhotos(steps).map(({ key }) => paths.getExamplePhotoPath(key)),
      getValue(tables, 'guidePath'),
      ...Object.values(tables.installs).map(({ bundlePath }) => bundlePath),
      ...[...listAllRows(tables.records), ...listAllRows(tables.uploads)].map(getFilePath),
    ]);
    // Guide images stay, so that an interrupted download resumes.
    const orphanedPaths = (await files.list(paths.root))
      .map(({ path }) => path)
      .filter((path) => !usedPaths.has(path) && !path.startsWith(paths.guideImageDirectory))
      .filter((path) => !isFileOfUnreadableRow(tables, path));
    await removeUnusedFiles(account, orphanedPaths);
  });
}

/** An image needs its file for a second upload: a resend, or a signature that got its name. */
function isAwaitingUpload(tables, upload) {
  const record = findRecord(tables, upload, RECORD_IDS.media(upload.id));
  return record !== undefined && isUnsent(record);
}

/**
 * Whether the technician is still working on an install, so that the phone must have all of its
 * images: it is returned, or it is open and has changed in the last 7 days.
 * @param {import('./tables.js').InstallRow | undefined} install
 */
export function isInstallInUse(install, nowMs) {
  if (!install || !isInstallOpen(install.summary.status)) return false;
  return isInstallReturned(install.summary.status) || nowMs - install.changedAtMs < RETENTION_MS;
}

/**
 * Removes local copies 7 days after their upload or download, except those of an install in use. A
 * file that has not uploaded has no such row. Call after a pull, which queues any file that the
 * server has lost.
 */
export function removeExpiredUploads(account) {
  return account.database.runExclusive(async (tables, commit) => {
    const nowMs = getLastPullTimeMs(tables, account.clock);
    const expiredUploads = listAllRows(tables.uploads)
      .filter(({ uploadedAt }) => nowMs - Date.parse(uploadedAt) >= RETENTION_MS)
      .filter(({ installId }) => !isInstallInUse(tables.installs[installId], nowMs))
      .filter(({ installId }) => tables.installs[installId]?.unlisting?.reason !== 'missing')
      .filter((upload) => !isAwaitingUpload(tables, upload));
    await commit(expiredUploads.map((upload) => removeRow('uploads', upload)));
    await removeUnusedFiles(account, expiredUploads.map(getFilePath));
  });
}

export async function measureAccountFiles({ files, paths }) {
  const entries = await wrapStorageErrors(() => files.list(paths.root));
  const sumBytes = (directory) =>
    entries
      .filter(({ path }) => path.startsWith(directory))
      .reduce((sum, { bytes }) => sum + bytes, 0);
  return {
    photoBytes: sumBytes(paths.mediaDirectory),
    guideBytes: sumBytes(paths.guideDirectory),
    totalBytes: sumBytes(paths.root),
  };
}
