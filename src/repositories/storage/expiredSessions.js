import { wrapStorageErrors } from '../errors.js';
import { parseStoredObject } from './database.js';

const ROW_KEY_PATTERN = /^lineset\/accounts\/([^/]+)\/(outbox|records)\//;

/**
 * Counts the unsent items that expired sessions have left on the phone. Sign-out removes an
 * account's data, so every stored account but the open one is of an expired session.
 * @param {string} [openAccountId] the account to leave out
 */
export function countExpiredUnsentItems(keyValueStorage, openAccountId) {
  return wrapStorageErrors(async () => {
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => {
      const [, accountId] = ROW_KEY_PATTERN.exec(key) ?? [];
      return accountId !== undefined && accountId !== openAccountId;
    });
    if (keys.length === 0) return 0;

    // An unsent record can lack its outbox item, and can have several.
    const rows = (await keyValueStorage.getItems(keys)).map(([, text]) => parseStoredObject(text));
    const itemIds = rows
      .filter((row) => row && (row.revision ?? null) === null)
      .map((row) => row.itemId ?? row.id);
    return new Set(itemIds).size;
  });
}
