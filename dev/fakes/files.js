const IMAGE_TYPES = { jpg: 'image/jpeg', jpeg: 'image/jpeg', png: 'image/png' };

const decodeBase64 = (base64) => Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
const encodeBase64 = (bytes) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/**
 * Creates an in-memory document directory. `importFile` reads base64 `data:` URIs, which the fake
 * camera returns, and `getUri` returns one.
 * @param {Map<string, Uint8Array>} [contents] bytes by path; pass it again to simulate a relaunch
 */
export function createFakeFiles(contents = new Map()) {
  const findPathsUnder = (directory) => {
    const prefix = directory === '' ? '' : `${directory.replace(/\/$/, '')}/`;
    return [...contents.keys()].filter((path) => path.startsWith(prefix));
  };

  const readBytes = (path) => {
    if (!contents.has(path)) {
      throw Object.assign(new Error(`No file at path ${path}`), { code: 'file_missing' });
    }
    return contents.get(path);
  };

  return {
    contents,
    readBytes,
    readText: async (path) => new TextDecoder().decode(readBytes(path)),

    async writeText(path, text) {
      contents.set(path, new TextEncoder().encode(text));
    },

    async writeBase64(path, base64) {
      contents.set(path, decodeBase64(base64));
    },

    async importFile(sourceUri, path) {
      const [, base64] = sourceUri.split(';base64,');
      if (base64 === undefined) {
        throw new Error(`sourceUri must be a base64 data URI, received ${sourceUri}`);
      }
      const bytes = decodeBase64(base64);
      contents.set(path, bytes);
      return { bytes: bytes.length };
    },

    exists: async (path) => contents.has(path) || findPathsUnder(path).length > 0,

    async remove(path) {
      [path, ...findPathsUnder(path)].forEach((removedPath) => contents.delete(removedPath));
    },

    list: async (directory) =>
      findPathsUnder(directory).map((path) => ({ path, bytes: contents.get(path).length })),

    async getUri(path) {
      const mimeType = IMAGE_TYPES[path.split('.').pop()] ?? 'application/octet-stream';
      return `data:${mimeType};base64,${encodeBase64(contents.get(path) ?? [])}`;
    },
  };
}
