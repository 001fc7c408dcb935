import { waitForever } from '../../dev/fakes/faults.js';
import { createFakeFiles } from '../../dev/fakes/files.js';
import { createFakeSecureStorage } from '../../dev/fakes/storage.js';

const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;

function createFullError() {
  return Object.assign(new Error('No space left on device'), { code: 'storage_full' });
}

/** SQLite stores each key twice: in the row and in the primary key's index. */
const countEntryBytes = ([key, value]) => 2 * Buffer.byteLength(key) + Buffer.byteLength(value);

/**
 * Creates a phone's persistent storage, with the worst of both platforms: Android's default limits,
 * and iOS's multi-key writes, which are not atomic and stay in memory when they fail. It outlives
 * the processes that `mount` it.
 */
export function createFaultyDisk() {
  const secureStorage = createFakeSecureStorage();
  const files = createFakeFiles();
  let usedBytes = 0;

  const disk = {
    entries: new Map(),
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

    /** The changes of failed writes, by key, with null for a removal. */
    const unwrittenValues = new Map();
    const readValue = (key) =>
      unwrittenValues.has(key) ? unwrittenValues.get(key) : (disk.entries.get(key) ?? null);
    const storeEntry = ([key, value]) =>
      value === null ? removeEntry(key) : setEntry([key, value]);

    /**
     * As RNCAsyncStorage.mm does, it changes the manifest in memory and then rewrites its file, which
     * needs space even for a removal. The next successful write stores the changes of a failed one.
     */
    async function writeEntries(entries) {
      if (entries.length === 0) return;
      if (!appProcess.isTerminated && disk.writesUntilFull-- <= 0) {
        entries.forEach(([key, value]) => unwrittenValues.set(key, value));
        throw createFullError();
      }
      if (!appProcess.isTerminated) [...unwrittenValues].forEach(storeEntry);
      unwrittenValues.clear();
      for (const entry of entries) await write(() => storeEntry(entry));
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
        async getAllKeys() {
          const keys = new Set([...disk.entries.keys(), ...unwrittenValues.keys()]);
          return [...keys].filter((key) => readValue(key) !== null);
        },
        async getItems(keys) {
          if (disk.failingReadCount-- > 0) throw new Error('The database is locked');
          return keys.map((key) => [key, readValue(key)]);
        },
        setItems: writeEntries,
        removeItems: (keys) => writeEntries(keys.map((key) => [key, null])),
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
