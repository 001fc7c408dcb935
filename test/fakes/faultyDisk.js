import { waitForever } from '../../dev/fakes/faults.js';
import { createFakeFiles } from '../../dev/fakes/files.js';
import { createFakeKeyValueStorage, createFakeSecureStorage } from '../../dev/fakes/storage.js';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;

function createFullError() {
  return Object.assign(new Error('No space left on device'), { code: 'storage_full' });
}

/** SQLite stores each key twice: in the row and in the primary key's index. */
const countEntryBytes = ([key, value]) => 2 * Buffer.byteLength(key) + Buffer.byteLength(value);

/**
 * Creates a phone's persistent storage, with the worst of both platforms: Android's default limits,
 * and iOS's multi-key writes that are not atomic. It outlives the processes that `mount` it.
 */
export function createFaultyDisk() {
  const keyValueStorage = createFakeKeyValueStorage();
  const secureStorage = createFakeSecureStorage();
  const files = createFakeFiles();
  let usedBytes = 0;

  const disk = {
    entries: keyValueStorage.entries,
    contents: files.contents,
    /** Writes that need space fail once this many more have succeeded. */
    writesUntilFull: Infinity,
    /** The process terminates in place of the write that follows this many more. */
    writesUntilTermination: Infinity,
    failingReadCount: 0,
    lockedKeychainReadCount: 0,
    writeCount: 0,
    mount,
  };

  function assertSpace() {
    if (disk.writesUntilFull-- <= 0) throw createFullError();
  }

  function countStoredBytes(key) {
    return disk.entries.has(key) ? countEntryBytes([key, disk.entries.get(key)]) : 0;
  }

  function setEntry([key, value]) {
    const bytes = countEntryBytes([key, value]);
    const nextUsedBytes = usedBytes - countStoredBytes(key) + bytes;
    if (bytes > ANDROID_ENTRY_BYTES || nextUsedBytes > ANDROID_TOTAL_BYTES) throw createFullError();
    usedBytes = nextUsedBytes;
    disk.entries.set(key, value);
  }

  function removeEntry(key) {
    usedBytes -= countStoredBytes(key);
    disk.entries.delete(key);
  }

  /** Returns one process's adapters. Once it has terminated, none of their calls returns. */
  function mount(appProcess) {
    /** `interruptWrite` leaves what a termination in the middle of `performWrite` would. */
    async function write(performWrite, interruptWrite) {
      if (appProcess.isTerminated) return waitForever();
      disk.writeCount += 1;
      if (disk.writesUntilTermination-- > 0) return performWrite();
      disk.writesUntilTermination = Infinity;
      appProcess.terminate();
      await interruptWrite?.();
      return waitForever();
    }

    function writeFile(path, performWrite) {
      const writeHalf = async () => {
        await performWrite();
        const bytes = disk.contents.get(path);
        disk.contents.set(path, bytes.slice(0, bytes.length / 2));
      };
      return write(async () => {
        if (disk.writesUntilFull <= 0) await writeHalf();
        assertSpace();
        return performWrite();
      }, writeHalf);
    }

    return {
      keyValueStorage: {
        getAllKeys: keyValueStorage.getAllKeys,
        async getItems(keys) {
          if (disk.failingReadCount-- > 0) throw new Error('The database is locked');
          return keyValueStorage.getItems(keys);
        },
        async setItems(pairs) {
          if (!appProcess.isTerminated) assertSpace();
          for (const pair of pairs) await write(() => setEntry(pair));
        },
        async removeItems(keys) {
          for (const key of keys) await write(() => removeEntry(key));
        },
      },

      secureStorage: {
        async getItem(key) {
          if (disk.lockedKeychainReadCount-- > 0) throw new Error('User interaction not allowed');
          return secureStorage.getItem(key);
        },
        setItem: (key, value) => write(() => secureStorage.setItem(key, value)),
        removeItem: (key) => write(() => secureStorage.removeItem(key)),
      },

      files: {
        ...files,
        writeText: (path, text) => writeFile(path, () => files.writeText(path, text)),
        writeBase64: (path, base64) => writeFile(path, () => files.writeBase64(path, base64)),
        importFile: (uri, path) => writeFile(path, () => files.importFile(uri, path)),
        remove: (path) => write(() => files.remove(path)),
      },
    };
  }

  return disk;
}
