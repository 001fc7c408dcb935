import { wrapStorageErrors } from '../errors.js';
import { parseStoredObject } from './database.js';
import { writeWithRollback } from './rollback.js';

// These two entries belong to the phone, not to an account, and are read before any account opens.
const SESSION_KEY = 'lineset/session';
const PREFERENCES_KEY = 'lineset/preferences';

/**
 * An entry that cannot be parsed counts as absent: neither holds any of the technician's work.
 * @typedef {{ technician: object | null }} StoredSession `technician` is null after an expiry
 * @returns {Promise<{ session: StoredSession | null, preferences: object | null }>}
 */
export function readSettings(keyValueStorage) {
  return wrapStorageErrors(async () => {
    const entries = new Map(await keyValueStorage.getItems([SESSION_KEY, PREFERENCES_KEY]));
    return {
      session: parseStoredObject(entries.get(SESSION_KEY)),
      preferences: parseStoredObject(entries.get(PREFERENCES_KEY)),
    };
  });
}

/** A `value` of null removes the entry. */
function writeEntry(keyValueStorage, key, value) {
  const write = () =>
    value === null
      ? keyValueStorage.removeItems([key])
      : keyValueStorage.setItems([[key, JSON.stringify(value)]]);
  return wrapStorageErrors(() => writeWithRollback(keyValueStorage, [key], write));
}

/** @param {StoredSession} session */
export function writeSession(keyValueStorage, session) {
  return writeEntry(keyValueStorage, SESSION_KEY, session);
}

export function removeSession(keyValueStorage) {
  return writeEntry(keyValueStorage, SESSION_KEY, null);
}

export function writePreferences(keyValueStorage, preferences) {
  return writeEntry(keyValueStorage, PREFERENCES_KEY, preferences);
}
