import { createStore, delMany, entries, get, keys, set } from 'idb-keyval';

const blobStore = createStore('lineset-preview', 'files');
const objectUrls = new Map();

const isInside = (path, directory) =>
  directory === '' || path.startsWith(`${directory.replace(/\/$/, '')}/`);

async function findPaths(pathOrDirectory) {
  const paths = await keys(blobStore);
  return paths.filter((path) => path === pathOrDirectory || isInside(path, pathOrDirectory));
}

function releaseObjectUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

export async function readBlob(path) {
  const blob = await get(path, blobStore);
  if (!blob) throw Object.assign(new Error(`No file at path ${path}`), { code: 'file_missing' });
  return blob;
}

export async function writeBlob(path, blob) {
  await set(path, blob, blobStore);
  releaseObjectUrl(path);
}

const fetchBlob = async (uri) => (await fetch(uri)).blob();

/** The document directory, as blobs in IndexedDB. */
export const files = {
  readText: async (path) => (await readBlob(path)).text(),

  writeText: (path, text) => writeBlob(path, new Blob([text])),

  writeBase64: async (path, base64) => writeBlob(path, await fetchBlob(`data:;base64,${base64}`)),

  async importFile(sourceUri, path) {
    const blob = await fetchBlob(sourceUri);
    await writeBlob(path, blob);
    return { bytes: blob.size };
  },

  exists: async (path) => (await findPaths(path)).length > 0,

  async remove(path) {
    const paths = await findPaths(path);
    await delMany(paths, blobStore);
    paths.forEach(releaseObjectUrl);
  },

  list: async (directory) =>
    (await entries(blobStore))
      .filter(([path]) => isInside(path, directory))
      .map(([path, blob]) => ({ path, bytes: blob.size })),

  /** As on a phone, the URI of a missing file is one that fails to load. */
  async getUri(path) {
    const blob = await get(path, blobStore);
    if (!blob) return 'data:,';
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },
};
