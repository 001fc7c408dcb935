import fs from 'node:fs/promises';
import { findLatestGuideVersion } from '../guide/queries.js';
import { ignoreMissingFile, isOlderThan, QUARANTINE_MS } from '../media/cleanup.js';
import { IMAGE_KEY } from '../publishing/guide-images.js';
import { findLatestTemplate } from '../templates/queries.js';
import { getUsedImageKeys } from './queries.js';

// A younger image may be in an editor's form that is not saved yet.
const MIN_UNUSED_AGE_MS = 7 * 24 * 60 * 60 * 1000;

async function listKeys(directory) {
  const names = (await fs.readdir(directory).catch(ignoreMissingFile)) ?? [];
  return names.filter((name) => IMAGE_KEY.test(name));
}

/**
 * Quarantines the guide images and example photos that nothing uses, such as those of a discarded
 * draft, by the rules of `quarantineOrphanedUploads`.
 */
export async function quarantineUnusedGuideImages({ pool, mediaStore }) {
  if (!(await findLatestGuideVersion(pool)) && !(await findLatestTemplate(pool))) return;

  const usedKeys = await getUsedImageKeys(pool);
  for (const key of await listKeys(mediaStore.quarantineDirectory)) {
    const filePath = mediaStore.getQuarantinePath(key);
    if (usedKeys.has(key)) await mediaStore.restoreGuideImage(key).catch(ignoreMissingFile);
    else if (await isOlderThan(filePath, QUARANTINE_MS)) await fs.rm(filePath, { force: true });
  }
  for (const key of await listKeys(mediaStore.guideDirectory)) {
    if (
      !usedKeys.has(key) &&
      (await isOlderThan(mediaStore.getGuideImagePath(key), MIN_UNUSED_AGE_MS))
    ) {
      await mediaStore.quarantineGuideImage(key).catch(ignoreMissingFile);
    }
  }
}
