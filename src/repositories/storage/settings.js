import { wrapStorageErrors } from '../errors.js';

// These two entries belong to the phone, not to an account, and are read before any account opens.
const SESSION_KEY = 'lineset/session';
const PREFERENCES_KEY = 'lineset/preferences';

/**
 * @typedef {{ technician: object } | { technician: null, expiredUnsentCount: number }} StoredSession
 * @returns {Promise<{ session: StoredSession | null, preferences: object | null }>}
 */
export function readSettings(keyValueStorage) {
  return wrapStorageErrors(async () => {
    const entries = new Map(await keyValueStorage.getItems([SESSION_KEY, PREFERENCES_KEY]));
    return {
      session: JSON.parse(entries.get(SESSION_KEY)),
      preferences: JSON.parse(entries.get(PREFERENCES_KEY)),
    };
  });
}

function writeEntry(keyValueStorage, key, value) {
  return wrapStorageErrors(() => keyValueStorage.setItems([[key, JSON.stringify(value)]]));
}

/** @param {StoredSession} session */
export function writeSession(keyValueStorage, session) {
  return writeEntry(keyValueStorage, SESSION_KEY, session);
}

export function removeSession(keyValueStorage) {
  return wrapStorageErrors(() => keyValueStorage.removeItems([SESSION_KEY]));
}

export function writePreferences(keyValueStorage, preferences) {
  return writeEntry(keyValueStorage, PREFERENCES_KEY, preferences);
}
