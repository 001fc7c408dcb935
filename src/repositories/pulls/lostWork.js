import { mergeIncident } from '@domain/incidents.js';
import { isInstallOpen } from '@domain/install-status.js';
import { isSubmitOutdated } from '@domain/submit.js';
import { includesEdit, listEdits, removeRevivedEdits } from '@domain/versions.js';

import { getEvaluation } from '../readModels/localEvaluation.js';
import { isUnsent, RECORD_IDS } from '../storage/records.js';
import { getBundle, listInstallRows } from '../storage/tables.js';
import { indexServerRecords } from './serverRecords.js';

// Finds the work that the server once had and now lacks, with no tombstone, as after a restore.

/** The kinds that are resent first, in this order. A submit waits for every other item anyway. */
const LEADING_KINDS = ['deletion', 'device'];

/** The kinds that the server accepts from a former assignee, in sending order. */
const FORMER_ASSIGNEE_KINDS = ['device', 'answer', 'incident', 'photo', 'signature', 'flagReply'];

/** A reply whose flag is lost is sent as a question, which only its author can ask. */
function canResendFlagReply(reply, { install, flags, closedFlags }) {
  const { flagId, authorId = install.technicianId } = reply;
  const hasFlag = [...flags, ...closedFlags].some(({ id }) => id === flagId);
  return hasFlag || authorId === install.technicianId;
}

/**
 * Returns whether a restore has brought back a signature that `record` had replaced. A signature
 * from a bundle needs no such check, because that bundle has the replaced one's tombstone.
 */
function hasRevivedSignature(record, { signature, conflictingSignatures }) {
  const isLocalSignature = record.kind === 'signature' && record.itemId !== undefined;
  if (!isLocalSignature) return false;
  const signatures = [signature, ...conflictingSignatures];
  return removeRevivedEdits(signatures, [record.payload]) !== signatures;
}

/** Returns whether the server has `record`, or something that replaced it. */
function isOnServer(record, serverRecord, bundle) {
  const { install } = bundle;
  if (record.kind === 'submit') {
    return !isInstallOpen(install.status) || isSubmitOutdated(install, record.payload.reviewedAt);
  }
  if (record.kind === 'flagReply') {
    return Boolean(serverRecord) || !canResendFlagReply(record.payload, bundle);
  }
  if (!serverRecord) return false;
  if (serverRecord.kind === 'deletion') return true;
  if (record.kind === 'deletion') return false;
  if (record.kind === 'incident') return !mergeIncident(serverRecord.payload, record.payload);
  if (hasRevivedSignature(record, bundle)) return false;
  const isVersioned = record.payload.updatedAt !== undefined;
  if (!isVersioned) return true;
  const serverEdits = listEdits(serverRecord.payload);
  const knownEdits = listEdits(record.payload);
  return (
    knownEdits.every((edit) => includesEdit(serverEdits, edit)) &&
    removeRevivedEdits(serverEdits, knownEdits) === serverEdits
  );
}

function isCommissioningLost(device, serverDevice, hasLostAnswers) {
  // A request that was sent ahead of the lost answers has failed, or is about to.
  if (device.commissionState !== 'commissioned') {
    return hasLostAnswers && device.commissionState !== 'not_started';
  }
  const { commissionAttemptedAt, commissionResetAt } = serverDevice ?? {};
  return [commissionAttemptedAt, commissionResetAt].every(
    (changedAt) => !changedAt || changedAt < device.commissionAttemptedAt,
  );
}

function listLostCommissionings(tables, bundle, lostRecords) {
  const serverDevices = new Map(bundle.devices.map((device) => [device.id, device]));
  const hasLostRecord = (kind, id) =>
    lostRecords.some((record) => record.kind === kind && record.deviceId === id);
  return (getEvaluation(tables, bundle.install.id)?.devices ?? [])
    .filter(
      ({ device: { id }, serial }) =>
        serial && (serverDevices.has(id) || hasLostRecord('device', id)),
    )
    .filter(({ device }) =>
      isCommissioningLost(device, serverDevices.get(device.id), hasLostRecord('answer', device.id)),
    )
    .map(({ device, serial }) => ({
      kind: 'commission',
      id: RECORD_IDS.commission(device.id),
      deviceId: device.id,
      payload: { serial },
      isQueued: device.commissionState === 'queued',
    }));
}

/** Indexes the stored bundle's content by record id, with the local records on top. */
function indexKnownRecords(tables, installId) {
  const knownRecords = indexServerRecords(getBundle(tables, installId));
  listInstallRows(tables.records, installId).forEach((record) =>
    knownRecords.set(record.id, record),
  );
  return knownRecords;
}

/** Lists the work that the server has acknowledged and that a former assignee can send again. */
export function listDeliveredWork(tables, installId) {
  const knownRecords = indexKnownRecords(tables, installId);
  const records = [...knownRecords.values()]
    .filter((record) => !isUnsent(record))
    .filter(({ deviceId }) => knownRecords.get(RECORD_IDS.device(deviceId))?.kind !== 'deletion')
    .map(({ kind, id, deviceId, payload }) => ({ kind, id, deviceId, payload }));
  return FORMER_ASSIGNEE_KINDS.flatMap((kind) => records.filter((record) => record.kind === kind));
}

/**
 * Compares what the phone knows the server to have had with a bundle that it has just pulled.
 * @param {object} bundle
 * @param {object[]} confirmedRecords the records that were acknowledged before it was requested
 * @returns {{ lostRecords: object[], damagedRecords: object[] }} `lostRecords` in sending order
 */
export function findLostWork(tables, bundle, confirmedRecords) {
  const installId = bundle.install.id;
  const serverRecords = indexServerRecords(bundle);
  const knownRecords = indexKnownRecords(tables, installId);
  const localRecords = listInstallRows(tables.records, installId);

  // A record that was still unsent at the request replaces whatever the server has for its id.
  const pendingIds = new Set(localRecords.map(({ id }) => id));
  confirmedRecords.forEach(({ id }) => pendingIds.delete(id));

  const isOfDeletedDevice = ({ id, deviceId }) =>
    id !== RECORD_IDS.device(deviceId) &&
    [knownRecords, serverRecords].some(
      (records) => records.get(RECORD_IDS.device(deviceId))?.kind === 'deletion',
    );
  const lostRecords = [...knownRecords.values()]
    .filter((record) => record.kind !== 'commission' && !pendingIds.has(record.id))
    .filter((record) => !isOfDeletedDevice(record))
    .filter((record) => !isOnServer(record, serverRecords.get(record.id), bundle))
    .map(({ kind, id, deviceId, payload, itemId }) => ({
      kind,
      id,
      // A tombstone does not name its photo's device.
      deviceId: itemId ? deviceId : (serverRecords.get(id)?.deviceId ?? deviceId),
      payload,
      ...(kind === 'device' && { isNew: !serverRecords.has(id) }),
    }));

  const commissionings = listLostCommissionings(tables, bundle, lostRecords)
    .filter(({ id, isQueued }) => isQueued || !pendingIds.has(id))
    .map(({ isQueued: _isQueued, ...record }) => record);
  const lostIds = new Set(lostRecords.map(({ id }) => id));
  return {
    lostRecords: [
      ...LEADING_KINDS.flatMap((kind) => lostRecords.filter((record) => record.kind === kind)),
      ...lostRecords.filter(({ kind }) => !LEADING_KINDS.includes(kind)),
      ...commissionings,
    ],
    damagedRecords: [...serverRecords.values()].filter(
      ({ id, isDamaged }) => isDamaged && !pendingIds.has(id) && !lostIds.has(id),
    ),
  };
}
