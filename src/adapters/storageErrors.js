import { Paths } from 'expo-file-system';

import { LIMITS } from '@domain/limits';

const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|Code=640/i;

// iOS localizes its file errors, so the available disk space is the only locale-independent check.
const isStorageFull = (error) =>
  STORAGE_FULL_PATTERN.test(error.message) || Paths.availableDiskSpace < LIMITS.mediaBytes;

/**
 * Runs `write`, and rejects with the code `storage_full` when it fails for lack of space.
 * @template Result
 * @param {() => Result | Promise<Result>} write
 * @returns {Promise<Result>}
 */
export async function wrapWriteErrors(write) {
  try {
    return await write();
  } catch (rejection) {
    // AsyncStorage's batch methods reject with an array of errors.
    const [error] = [rejection].flat();
    if (!isStorageFull(error)) throw error;
    throw Object.assign(new Error(`Storage is full: ${error.message}`, { cause: error }), {
      code: 'storage_full',
    });
  }
}
