import { getValue, putValue, removeRow } from './tables.js';

/**
 * @typedef {import('@domain/check-ins.js').InstallCheckIns & { clockOffsetMs: number }} StoredCheckIns
 *   `clockOffsetMs` turns the phone's time into the server's
 */

const getValueName = (installId) => `checkIns.${installId}`;

/** @returns {StoredCheckIns | null} null while no platform is known to be connected */
export function getCheckIns(tables, installId) {
  return getValue(tables, getValueName(installId));
}

export function getCheckInRemovals(tables, installId) {
  const row = tables.values[getValueName(installId)];
  return row ? [removeRow('values', row)] : [];
}

/** Keeps the server's response, so that it can be shown offline and after a relaunch. */
export function storeCheckIns({ database, clock }, installId, response) {
  const clockOffsetMs = Date.parse(response.checkedAt) - clock.now();
  return database.update((tables) =>
    response.isConnected && tables.installs[installId]
      ? [putValue(getValueName(installId), { ...response, clockOffsetMs })]
      : getCheckInRemovals(tables, installId),
  );
}
