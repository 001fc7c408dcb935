import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { crc32 } from '@node-rs/crc32';
import { LIMITS } from '../../domain/limits.js';

const WRITE_BUFFER_BYTES = 512 * 1024;

async function syncDirectory(directory) {
  const handle = await fs.open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Writes `source` to a new file, and resolves once the file and its directory entry are on disk. */
async function writeDurably(filePath, source) {
  const directory = path.dirname(filePath);
  const file = createWriteStream(filePath, {
    flags: 'wx',
    flush: true,
    highWaterMark: WRITE_BUFFER_BYTES,
  });
  const closePromise = new Promise((resolve) => file.once('close', resolve));
  // `pipeline` would do the same, but its abort signal takes a measurable share of an upload's time.
  source.on('error', (error) => file.destroy(error)).pipe(file);
  try {
    await once(file, 'finish');
    // The stream now syncs the file and closes it. One journal commit can serve both syncs.
    await Promise.all([finished(file), syncDirectory(directory)]);
    return file.bytesWritten;
  } catch (error) {
    await closePromise;
    await fs.rm(filePath, { force: true });
    throw error;
  }
}

/**
 * Stores files under `rootDirectory`. An upload gets a random file name and is replaced only when damaged.
 * It is served only through a database row, which is committed after the file is on disk, so a
 * partial file is never served.
 */
export function createMediaStore(rootDirectory) {
  const uploadsDirectory = path.join(rootDirectory, 'uploads');
  const guideDirectory = path.join(rootDirectory, 'guide');
  const quarantineDirectory = path.join(rootDirectory, 'quarantine');
  const shardDirectories = Array.from({ length: 256 }, (_, index) =>
    path.join(uploadsDirectory, index.toString(16).padStart(2, '0')),
  );

  const getUploadPath = (fileName) => path.join(uploadsDirectory, fileName.slice(0, 2), fileName);
  const getQuarantinePath = (fileName) => path.join(quarantineDirectory, fileName);
  const getGuideImagePath = (key) => path.join(guideDirectory, key);

  /** Moves a file aside. Its modification time becomes the start of its quarantine. */
  async function quarantineFile(filePath) {
    const now = new Date();
    await fs.utimes(filePath, now, now);
    await fs.rename(filePath, getQuarantinePath(path.basename(filePath)));
  }

  return {
    getUploadPath,
    getGuideImagePath,
    getQuarantinePath,
    shardDirectories,
    guideDirectory,
    quarantineDirectory,

    /** Call once before the first upload. */
    async createDirectories() {
      await Promise.all(
        [...shardDirectories, quarantineDirectory].map((directory) =>
          fs.mkdir(directory, { recursive: true }),
        ),
      );
      await syncDirectory(uploadsDirectory);
      await syncDirectory(rootDirectory);
    },

    /** Rejects unless the largest upload has room, and a write succeeds. */
    async checkWritable() {
      const { bavail, bsize } = await fs.statfs(uploadsDirectory);
      if (bavail * bsize < LIMITS.mediaBytes) {
        throw new Error(`${rootDirectory} has only ${bavail * bsize} bytes free`);
      }
      const probePath = path.join(uploadsDirectory, `${randomUUID()}.tmp`);
      try {
        await fs.writeFile(probePath, 'probe');
      } finally {
        await fs.rm(probePath, { force: true });
      }
    },

    /**
     * @param {import('node:stream').Readable | Buffer[]} source
     * @returns {Promise<{ fileName: string, bytes: number, checksum: number }>} `checksum` is a CRC-32
     */
    async saveUpload(source) {
      const fileName = randomUUID();
      const stream = Array.isArray(source) ? Readable.from(source) : source;
      let checksum = 0;
      stream.on('data', (chunk) => {
        checksum = crc32(chunk, checksum);
      });
      const bytes = await writeDurably(getUploadPath(fileName), stream);
      return { fileName, bytes, checksum };
    },

    removeUpload: (fileName) => fs.rm(getUploadPath(fileName), { force: true }),

    /** Moves the upload `sourceFileName` over `fileName`, atomically. */
    async replaceUpload(fileName, sourceFileName) {
      await fs.rename(getUploadPath(sourceFileName), getUploadPath(fileName));
      await syncDirectory(path.dirname(getUploadPath(fileName)));
    },

    quarantineUpload: (fileName) => quarantineFile(getUploadPath(fileName)),
    quarantineGuideImage: (key) => quarantineFile(getGuideImagePath(key)),
    restoreGuideImage: (key) => fs.rename(getQuarantinePath(key), getGuideImagePath(key)),

    /** Moves an upload back from quarantine. Resolves with `false` when it is not there. */
    async restoreUpload(fileName) {
      try {
        await fs.rename(getQuarantinePath(fileName), getUploadPath(fileName));
        return true;
      } catch (error) {
        if (error.code === 'ENOENT') return false;
        throw error;
      }
    },

    /**
     * @param {string} key a content hash with an extension
     * @param {Buffer} content
     */
    async saveGuideImage(key, content) {
      await fs.mkdir(guideDirectory, { recursive: true });
      const temporaryPath = getGuideImagePath(`${randomUUID()}.tmp`);
      await writeDurably(temporaryPath, Readable.from([content]));
      await fs.rename(temporaryPath, getGuideImagePath(key));
      await syncDirectory(guideDirectory);
    },
  };
}
