import { storeCheckIns } from '@repositories/storage/checkIns.js';
import { getBundle } from '@repositories/storage/tables.js';

/**
 * Returns a function that fetches a downloaded install's check-ins. It never rejects: after a
 * failure the stored ones stay on screen, with their age.
 * @param {import('./index.js').SyncContext} context
 * @returns {(installId: string) => Promise<void>}
 */
export function createCheckInPuller({ account, api, connection }) {
  const activePulls = new Map();
  const requestedIds = new Set();

  async function pullOnce(installId) {
    if (!connection.isOnline() || !getBundle(account.database.getTables(), installId)) return;
    try {
      const response = await api.getCheckIns(installId);
      if (connection.isOnline()) await storeCheckIns(account, installId, response);
    } catch (error) {
      connection.reportError(error);
    }
  }

  /** The calls made during a request share one more request, so responses are stored in order. */
  async function pullWhileRequested(installId) {
    while (requestedIds.delete(installId)) await pullOnce(installId);
    activePulls.delete(installId);
  }

  return (installId) => {
    requestedIds.add(installId);
    if (!activePulls.has(installId)) activePulls.set(installId, pullWhileRequested(installId));
    return activePulls.get(installId);
  };
}
