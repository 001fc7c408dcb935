import fs from 'node:fs/promises';
import { hasAnyMedia, listUnreferencedFileNames } from './queries.js';

const FILE_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// A younger file may belong to an upload that another instance is about to commit.
const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;

/** Removes files after a commit. A failure only leaves an orphan, so it doesn't fail the request. */
export async function removeUploads({ mediaStore, logger }, fileNames) {
  for (const fileName of fileNames) {
    try {
      await mediaStore.removeUpload(fileName);
    } catch (error) {
      logger.warn({ err: error, fileName }, 'file not removed');
    }
  }
}

async function isOldFile(filePath) {
  try {
    const { mtimeMs } = await fs.stat(filePath);
    return Date.now() - mtimeMs > MIN_ORPHAN_AGE_MS;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return false;
    }
    throw error;
  }
}

/**
 * Removes the files that no row refers to, which a crash during an upload or a deletion leaves.
 * @returns {Promise<number>} the number of files removed
 */
export async function removeOrphanedUploads({ pool, mediaStore }) {
  // A server that is started on an empty database, as before a restore, must not erase the media.
  if (!(await hasAnyMedia(pool))) {
    return 0;
  }
  let removedCount = 0;
  for (const directory of mediaStore.shardDirectories) {
    const fileNames = (await fs.readdir(directory)).filter((name) => FILE_NAME_PATTERN.test(name));
    for (const fileName of await listUnreferencedFileNames(pool, fileNames)) {
      if (await isOldFile(mediaStore.getUploadPath(fileName))) {
        await mediaStore.removeUpload(fileName);
        removedCount += 1;
      }
    }
  }
  return removedCount;
}
