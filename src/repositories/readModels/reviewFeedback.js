import { weakMapMemoize } from '@reduxjs/toolkit';

import { isUnsent } from '../storage/records.js';
import { compareBySequence, EMPTY_ARRAY, getBundle, getOwnerRows } from '../storage/tables.js';

const isFlagReply = ({ kind }) => kind === 'flagReply';

const buildFlag = weakMapMemoize((flag, deviceRecords, languageCode) => {
  const localReplies = Object.values(deviceRecords)
    .filter((record) => isFlagReply(record) && record.payload.flagId === flag.id)
    .filter(({ payload }) => !flag.messages.some(({ id }) => id === payload.id))
    .sort(compareBySequence)
    .map((record) => ({ ...record.payload, isUnsent: isUnsent(record) }));
  return {
    ...flag,
    comment: (languageCode === 'es' && flag.spanishComment) || flag.comment,
    messages: [...flag.messages, ...localReplies],
  };
});

// The same flags give the same array, so an edit to another device renders no flag again.
const toStableArray = weakMapMemoize((...flags) => flags);

/** Lists the open flags, each with its comment in the phone's language and its local replies. */
export function getFlags(tables, installId, languageCode) {
  const flags = getBundle(tables, installId)?.flags ?? EMPTY_ARRAY;
  return toStableArray(
    ...flags.map((flag) => {
      const deviceRecords = getOwnerRows(tables.records, installId, flag.deviceId);
      return buildFlag(flag, deviceRecords, languageCode);
    }),
  );
}

/** Returns a device's clearance, or null. A local edit hides it, as the server will on receipt. */
export function getClearance(tables, installId, deviceId) {
  const clearances = getBundle(tables, installId)?.clearances;
  const clearance = clearances?.find((entry) => entry.deviceId === deviceId);
  if (!clearance) return null;
  const records = Object.values(getOwnerRows(tables.records, installId, deviceId));
  return records.every(isFlagReply) ? clearance : null;
}
