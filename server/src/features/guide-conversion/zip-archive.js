import { isUtf8 } from 'node:buffer';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import yauzl from 'yauzl';
import { GUIDE_LIMITS } from './limits.js';
import { assertCountWithinLimit, assertSizeWithinLimit, SourceError } from './source-error.js';

/** macOS writes UTF-8 names without setting the flag that says so. */
function decodeEntryPath({ generalPurposeBitFlag, fileName, extraFields }) {
  const name = isUtf8(fileName)
    ? fileName.toString()
    : yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileName, extraFields, false);
  return name.replaceAll('\\', '/');
}

async function wrapZipErrors(operation) {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof SourceError) throw cause;
    throw new SourceError('The file is damaged or incomplete. Save it again.', { cause });
  }
}

async function listEntries(zip) {
  assertCountWithinLimit('files', zip.entryCount, GUIDE_LIMITS.entryCount);
  const files = [];
  let inflatedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    const entryPath = decodeEntryPath(entry);
    if (yauzl.validateFileName(entryPath)) {
      throw new SourceError(`The zip names a path outside itself: "${entryPath}".`);
    }
    if (entry.isEncrypted()) throw new SourceError('The zip has a password. Save it without one.');
    inflatedBytes += entry.uncompressedSize;
    assertSizeWithinLimit('Unpacked, the file is', inflatedBytes, GUIDE_LIMITS.inflatedBytes);
    if (entryPath.endsWith('/')) continue;

    files.push({
      path: entryPath.replace(/^(\.\/)+/, ''),
      getSize: async () => entry.uncompressedSize,
      // The stream fails as soon as an entry inflates past its declared size.
      read: () => wrapZipErrors(async () => buffer(await zip.openReadStreamPromise(entry))),
      verify: () =>
        wrapZipErrors(async () => finished((await zip.openReadStreamPromise(entry)).resume())),
    });
  }
  return files;
}

/**
 * Lists a zip's files. Nothing is extracted to disk, and an entry is inflated only when it is read.
 * @param {Buffer} content
 * @returns {Promise<(import('./source-files.js').SourceFile & { verify: () => Promise<void> })[]>}
 *   `verify` inflates an entry and discards it
 * @throws {SourceError}
 */
export function listZipFiles(content) {
  return wrapZipErrors(async () => {
    const options = { lazyEntries: true, decodeStrings: false };
    return listEntries(await yauzl.fromBufferPromise(content, options));
  });
}
