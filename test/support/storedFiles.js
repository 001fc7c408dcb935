import fs from 'node:fs/promises';
import path from 'node:path';

import {
  ignoreMissingFile,
  quarantineOrphanedUploads,
} from '../../server/src/features/media/cleanup.js';

// Reads, damages and ages the files of the server's media store.

const DAY_MS = 24 * 60 * 60 * 1000;
const TRUNCATED_BYTE_COUNT = 150;

/** Resolves to undefined for a missing file. */
export const readOptionalFile = (filePath, encoding) =>
  fs.readFile(filePath, encoding).catch(ignoreMissingFile);

/** @param {'missing' | 'empty' | 'truncated'} damage */
export async function damageFile(filePath, damage) {
  const content = await readOptionalFile(filePath);
  if (!content) return;
  if (damage === 'missing') await fs.rm(filePath);
  else await fs.truncate(filePath, damage === 'empty' ? 0 : TRUNCATED_BYTE_COUNT);
}

/** Returns each file in Base64, from the uploads or the quarantine, or null when neither has it. */
export function readStoredFiles({ mediaStore }, fileNames) {
  const readStoredFile = async (fileName) =>
    (await readOptionalFile(mediaStore.getUploadPath(fileName), 'base64')) ??
    (await readOptionalFile(mediaStore.getQuarantinePath(fileName), 'base64')) ??
    null;
  return Promise.all(fileNames.map(readStoredFile));
}

function setFileAge(filePath, ageMs) {
  const modifiedAt = new Date(Date.now() - ageMs);
  return fs.utimes(filePath, modifiedAt, modifiedAt).catch(ignoreMissingFile);
}

/**
 * Runs the cleanup with each of `fileNames` 60 days old, or 29 days into its quarantine. It scans
 * only their shards, because each of the 256 costs a query.
 */
export async function cleanUpAgedFiles({ pool, mediaStore }, fileNames) {
  for (const fileName of fileNames) {
    await setFileAge(mediaStore.getUploadPath(fileName), 60 * DAY_MS);
    await setFileAge(mediaStore.getQuarantinePath(fileName), 29 * DAY_MS);
  }
  const directories = fileNames.map((fileName) => path.dirname(mediaStore.getUploadPath(fileName)));
  const shardDirectories = [...new Set(directories)];
  await quarantineOrphanedUploads({ pool, mediaStore: { ...mediaStore, shardDirectories } });
}
