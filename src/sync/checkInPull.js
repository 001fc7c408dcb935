import { storeCheckIns } from '@repositories/storage/checkIns.js';
import { getBundle } from '@repositories/storage/tables.js';

import { coalesceRunsByKey } from './promises.js';

/**
 * Returns a function that fetches a downloaded install's check-ins. It never rejects: after a
 * failure the stored ones stay on screen, with their age.
 * @param {import('./index.js').SyncContext} context
 * @returns {(installId: string) => Promise<void>}
 */
export function createCheckInPuller({ account, api, connection }) {
  return coalesceRunsByKey(async (installId) => {
    if (!connection.isOnline() || !getBundle(account.database.getTables(), installId)) return;
    try {
      const response = await api.getCheckIns(installId);
      if (connection.isOnline()) await storeCheckIns(account, installId, response);
    } catch (error) {
      connection.reportError(error);
    }
  });
}
