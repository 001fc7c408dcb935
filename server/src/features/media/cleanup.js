import fs from 'node:fs/promises';
import { hasAnyMedia, listUnreferencedFileNames } from './queries.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const FILE_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// A younger file may belong to an upload that another instance is about to commit.
const MIN_ORPHAN_AGE_MS = DAY_MS;
export const QUARANTINE_MS = 30 * DAY_MS;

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

/** Another instance's cleanup can move or remove a file at any moment. */
export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}

export async function isOlderThan(filePath, ageMs) {
  const stats = await fs.stat(filePath).catch(ignoreMissingFile);
  return Date.now() - stats?.mtimeMs > ageMs;
}

async function listFileNames(directory) {
  return (await fs.readdir(directory)).filter((name) => FILE_NAME_PATTERN.test(name));
}

/** Moves back the files that a row refers to again, and removes those whose quarantine is over. */
async function reviewQuarantine({ pool, mediaStore }) {
  const fileNames = await listFileNames(mediaStore.quarantineDirectory);
  const unreferencedFileNames = new Set(await listUnreferencedFileNames(pool, fileNames));
  for (const fileName of fileNames) {
    const filePath = mediaStore.getQuarantinePath(fileName);
    if (!unreferencedFileNames.has(fileName)) await mediaStore.restoreUpload(fileName);
    else if (await isOlderThan(filePath, QUARANTINE_MS)) await fs.rm(filePath, { force: true });
  }
}

/**
 * Quarantines the files that no row refers to for 30 days. A crash during an upload leaves such
 * files, and so does the restore of an older database, after which they may be the last copies.
 * @returns {Promise<number>} the number of files that entered quarantine
 */
export async function quarantineOrphanedUploads({ pool, mediaStore }) {
  // A server that is started on an empty database, as before a restore, must not touch the media.
  if (!(await hasAnyMedia(pool))) return 0;

  await reviewQuarantine({ pool, mediaStore });
  let orphanCount = 0;
  for (const directory of mediaStore.shardDirectories) {
    for (const fileName of await listUnreferencedFileNames(pool, await listFileNames(directory))) {
      if (await isOlderThan(mediaStore.getUploadPath(fileName), MIN_ORPHAN_AGE_MS)) {
        await mediaStore.quarantineUpload(fileName).catch(ignoreMissingFile);
        orphanCount += 1;
      }
    }
  }
  return orphanCount;
}
