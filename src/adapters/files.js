import { Directory, File, Paths } from 'expo-file-system';

import { wrapWriteErrors } from './storageErrors';

/** Resolves `path` on every use, because an iOS app update moves the document directory. */
export const getDocumentFile = (path) => new File(Paths.document, path);

const getDocumentDirectory = (path) => new Directory(Paths.document, path);

function prepareDestination(path) {
  const file = getDocumentFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFilesRecursively(directory, pathPrefix) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFilesRecursively(entry, `${pathPrefix}${entry.name}/`)
        : { path: `${pathPrefix}${entry.name}`, bytes: entry.size },
    );
}

/** Files in the document directory. Every path is relative to it, and parents are created. */
export const files = {
  readText: async (path) => getDocumentFile(path).text(),

  writeText: (path, text) => wrapWriteErrors(() => prepareDestination(path).write(text)),

  writeBase64: (path, base64) =>
    wrapWriteErrors(() => prepareDestination(path).write(base64, { encoding: 'base64' })),

  /** Moves a file out of the cache directory, which the system may purge. */
  importFile: (sourceUri, path) =>
    wrapWriteErrors(async () => {
      await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
      return { bytes: getDocumentFile(path).size };
    }),

  exists: async (path) => getDocumentFile(path).exists || getDocumentDirectory(path).exists,

  /** Removes a file or a directory tree. A missing path is not an error. */
  async remove(path) {
    [getDocumentFile(path), getDocumentDirectory(path)].find((entry) => entry.exists)?.delete();
  },

  /** Lists the files under `path` recursively, as `{ path, bytes }`. */
  async list(path) {
    const directory = getDocumentDirectory(path);
    const pathPrefix = path === '' || path.endsWith('/') ? path : `${path}/`;
    return directory.exists ? listFilesRecursively(directory, pathPrefix) : [];
  },

  getUri: async (path) => getDocumentFile(path).uri,
};
