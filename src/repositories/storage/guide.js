import { wrapStorageErrors } from '../errors.js';
import { createFile, removeUnusedFiles } from './mediaFiles.js';
import { getGuide, getValue, putRow, putValue, removeRow } from './tables.js';

async function listFiles({ files }, directory) {
  return wrapStorageErrors(() => files.list(directory));
}

/** An image's key is its content hash, so a complete file with that name never needs a transfer. */
export async function findMissingImages(account, directory, images) {
  const entries = await listFiles(account, directory);
  const bytesByPath = new Map(entries.map(({ path, bytes }) => [path, bytes]));
  return images
    .map(({ key, bytes }) => ({ key, bytes, path: `${directory}/${key}` }))
    .filter(({ path, bytes }) => bytesByPath.get(path) !== bytes);
}

/**
 * Returns whether the stored guide is `version` or a later one. A restore of the server reuses
 * version numbers, so a guide that was downloaded before the last restore is never current.
 */
export function isGuideCurrent(tables, version) {
  const isSameDatabase = getValue(tables, 'guideRestoredAt') === getValue(tables, 'restoredAt');
  return version !== null && isSameDatabase && getGuide(tables)?.version >= version;
}

/**
 * Switches to `guide`, whose images must be on the phone, and removes the earlier version.
 * @param {import('./tables.js').Tables} tablesAtRequest as they were when it was requested
 */
export function storeGuide(account, guide, tablesAtRequest) {
  return account.database.runExclusive(async (tables, commit) => {
    const path = account.paths.getGuidePath(account.createId());
    await createFile(account, path, () => account.files.writeText(path, JSON.stringify(guide)));

    const earlierPath = getValue(tables, 'guidePath');
    await commit([
      putRow('documents', { id: path, content: guide }),
      putValue('guidePath', path),
      putValue('guideRestoredAt', getValue(tablesAtRequest, 'restoredAt')),
      ...(earlierPath ? [removeRow('documents', { id: earlierPath })] : []),
    ]);

    const usedPaths = new Set(guide.images.map(({ key }) => account.paths.getGuideImagePath(key)));
    const imagePaths = (await listFiles(account, account.paths.guideImageDirectory)).map(
      (entry) => entry.path,
    );
    const unusedPaths = imagePaths.filter((imagePath) => !usedPaths.has(imagePath));
    await removeUnusedFiles(account, [earlierPath, ...unusedPaths]);
  });
}
