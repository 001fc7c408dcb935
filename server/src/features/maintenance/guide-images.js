import fs from 'node:fs/promises';
import { findLatestGuideVersion } from '../guide/queries.js';
import { ignoreMissingFile, isOlderThan, QUARANTINE_MS } from '../media/cleanup.js';
import { IMAGE_KEY } from '../publishing/guide-images.js';
import { findLatestTemplate } from '../templates/queries.js';

// A younger image may be in an editor's form that is not saved yet.
const MIN_UNUSED_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the keys of the images in every published version and both drafts. */
async function listUsedKeys(client) {
  const { rows } = await client.query(
    `SELECT json_array_elements(images) ->> 'key' AS key
     FROM (SELECT images FROM guide_versions UNION ALL SELECT content -> 'images' FROM drafts) AS guides
     UNION
     SELECT json_array_elements(steps) -> 'examplePhoto' ->> 'key'
     FROM (SELECT steps FROM template_versions UNION ALL SELECT content -> 'steps' FROM drafts) AS surveys`,
  );
  return new Set(rows.map(({ key }) => key));
}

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

  const usedKeys = await listUsedKeys(pool);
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
