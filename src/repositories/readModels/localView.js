import { weakMapMemoize } from '@reduxjs/toolkit';

import { NOT_COMMISSIONED } from '@domain/commissioning.js';
import { groupByDeviceId } from '@domain/evaluation.js';
import { getMediaKey } from '@domain/media-key.js';
import { mergeEdit } from '@domain/versions.js';
import { isSignatureNamed } from '@domain/submit.js';

import { isUnsent, RECORD_IDS } from '../storage/records.js';
import {
  compareByCreatedAt,
  compareBySequence,
  EMPTY_ARRAY,
  EMPTY_OBJECT,
  getBundle,
  getOwnerRows,
  INSTALL_OWNER_ID,
} from '../storage/tables.js';

// The local view is the downloaded bundle merged with the local records. A pull replaces only the
// bundle, and removes the records that it includes, so it cannot undo an edit.
// The view is memoized per device.

/** @typedef {{ device: object, answers: object[], photos: object[], incidents: object[] }} DeviceView */

const NO_SERVER_COPY = { device: null, answers: [], photos: [], incidents: [] };

const indexBundle = weakMapMemoize(({ devices, answers, photos, incidents }) => {
  const answersByDeviceId = groupByDeviceId(answers);
  const photosByDeviceId = groupByDeviceId(photos);
  const incidentsByDeviceId = groupByDeviceId(incidents);
  return new Map(
    devices.map((device) => [
      device.id,
      {
        device,
        answers: answersByDeviceId.get(device.id) ?? [],
        photos: photosByDeviceId.get(device.id) ?? [],
        incidents: incidentsByDeviceId.get(device.id) ?? [],
      },
    ]),
  );
});

const filterByKind = (records, kind) => records.filter((record) => record.kind === kind);

/** Changing or releasing the serial resets the device, and voids any request made for the earlier serial. */
function getCommissionFields(records) {
  const serialChangeSequence = Math.max(
    0,
    ...records.map((record) => record.serialChangeSequence ?? 0),
  );
  const [request] = filterByKind(records, 'commission');
  if (request && request.sequence > serialChangeSequence) {
    return isUnsent(request) ? { ...NOT_COMMISSIONED, commissionState: 'queued' } : request.result;
  }
  return serialChangeSequence ? NOT_COMMISSIONED : null;
}

function mergeDevice({ installId, deviceId, serverDevice, records }) {
  const record = records.find(({ id }) => id === RECORD_IDS.device(deviceId));
  if (record?.kind === 'deletion' || (!serverDevice && !record)) return null;
  return {
    ...(serverDevice ?? { id: deviceId, installId, ...NOT_COMMISSIONED }),
    ...(record && { conflicts: [], ...record.payload }),
    ...getCommissionFields(records),
  };
}

const toSyncedAnswer = weakMapMemoize((answer) => ({
  ...answer,
  id: `${answer.deviceId}:${answer.stepId}`,
  syncState: 'synced',
}));

const toEditedAnswer = weakMapMemoize((record) => ({
  ...toSyncedAnswer({ deviceId: record.deviceId, ...record.payload }),
  syncState: isUnsent(record) ? 'local' : 'synced',
}));

function mergeAnswers(serverAnswers, records) {
  const answers = [
    ...serverAnswers.map((answer) => toSyncedAnswer(answer)),
    ...filterByKind(records, 'answer').map((record) => toEditedAnswer(record)),
  ];
  return [...new Map(answers.map((answer) => [answer.stepId, answer])).values()];
}

/** Returns a photo's or a signature's file location. `record` is undefined for the server's copy. */
function locateMedia({ installId, mediaId, record, uploads }) {
  if (record && isUnsent(record)) {
    return { path: record.payload.path, remoteKey: null, uploadState: 'pending' };
  }
  return {
    path: uploads[mediaId]?.path ?? null,
    remoteKey: getMediaKey(installId, mediaId),
    uploadState: 'uploaded',
  };
}

/** Lists one owner's photos, oldest first. A step's has a `stepId`, and an attachment an `ownerId`. */
export function mergePhotos({ installId, deviceId, serverPhotos, records, uploads }) {
  const toPhoto = (id, { stepId, ownerId, bytes, takenAt }, record) => {
    const { path, ...location } = locateMedia({ installId, mediaId: id, record, uploads });
    const fields = { deviceId, stepId, ownerId, bytes, takenAt };
    return { id, ...fields, localUri: path, attempts: 0, ...location };
  };
  const recordIds = new Set(records.map(({ id }) => id));
  return [
    ...serverPhotos
      .filter((photo) => !recordIds.has(RECORD_IDS.media(photo.id)))
      .map((photo) => toPhoto(photo.id, photo)),
    ...filterByKind(records, 'photo').map((record) =>
      toPhoto(record.payload.mediaId, record.payload, record),
    ),
  ].sort((first, second) => (first.takenAt < second.takenAt ? -1 : 1));
}

function mergeIncidents(serverIncidents, records) {
  const incidents = [
    ...serverIncidents,
    ...filterByKind(records, 'incident')
      .map(({ payload }) => payload)
      .sort((first, second) => first.recordedAt.localeCompare(second.recordedAt)),
  ];
  return [...new Map(incidents.map((incident) => [incident.id, incident])).values()];
}

const buildSiteIncidents = weakMapMemoize((bundle, recordsById) =>
  mergeIncidents(
    bundle.incidents.filter(({ deviceId }) => deviceId === null),
    Object.values(recordsById),
  ),
);

const joinIncidents = weakMapMemoize((siteIncidents, deviceViews) => [
  ...siteIncidents,
  ...deviceViews.flatMap(({ incidents }) => incidents),
]);

const buildDeviceView = weakMapMemoize((bundle, deviceId, recordsById, uploads) => {
  const installId = bundle.install.id;
  const serverCopy = indexBundle(bundle).get(deviceId) ?? NO_SERVER_COPY;
  const records = Object.values(recordsById);
  const device = mergeDevice({ installId, deviceId, serverDevice: serverCopy.device, records });
  if (!device) return null;
  return {
    device,
    answers: mergeAnswers(serverCopy.answers, records),
    photos: mergePhotos({ installId, deviceId, serverPhotos: serverCopy.photos, records, uploads }),
    incidents: mergeIncidents(serverCopy.incidents, records),
  };
});

const buildDeviceViews = weakMapMemoize((bundle, records, uploads) => {
  const serverCopies = indexBundle(bundle);
  const addedIds = Object.keys(records).filter((ownerId) => !serverCopies.has(ownerId));
  return [...serverCopies.keys(), ...addedIds]
    .map((id) =>
      buildDeviceView(bundle, id, records[id] ?? EMPTY_OBJECT, uploads[id] ?? EMPTY_OBJECT),
    )
    .filter(Boolean)
    .sort((first, second) => compareByCreatedAt(first.device, second.device));
});

/** Merges as the server will. The result has the concurrent signatures that lost in `conflicts`. */
const buildSignature = weakMapMemoize((bundle, recordsById, uploads) => {
  const { id: installId, technicianId } = bundle.install;
  const serverSignatures = [bundle.signature, ...bundle.conflictingSignatures].filter(
    (signature) => signature && !recordsById[RECORD_IDS.media(signature.id)],
  );
  const [current, ...conflicts] = filterByKind(Object.values(recordsById), 'signature')
    .sort(compareBySequence)
    .map(({ payload }) => ({ id: payload.mediaId, authorId: technicianId, ...payload }))
    .reduce(
      (signatures, signature) => mergeEdit(signatures, signature, technicianId),
      serverSignatures,
    );
  if (!current) return null;

  const { id, managerName, signedAt, timeZone, updatedAt, version, readBack } = current;
  const record = recordsById[RECORD_IDS.media(id)];
  const { path, ...location } = locateMedia({ installId, mediaId: id, record, uploads });
  const fields = { managerName, signedAt, timeZone, updatedAt, version, readBack, conflicts };
  return { id, installId, ...fields, authorId: current.authorId, imageUri: path, ...location };
});

/** @returns {DeviceView | null} null for an unknown or deleted device */
export function getDeviceView(tables, installId, deviceId) {
  const bundle = getBundle(tables, installId);
  const records = getOwnerRows(tables.records, installId, deviceId);
  const uploads = getOwnerRows(tables.uploads, installId, deviceId);
  return bundle && buildDeviceView(bundle, deviceId, records, uploads);
}

/** @returns {DeviceView[] | null} null until the install is downloaded */
export function getDeviceViews(tables, installId) {
  const bundle = getBundle(tables, installId);
  const records = tables.records[installId] ?? EMPTY_OBJECT;
  return bundle && buildDeviceViews(bundle, records, tables.uploads[installId] ?? EMPTY_OBJECT);
}

/** Lists the incidents that belong to no device, withdrawn ones included. */
export function getSiteIncidents(tables, installId) {
  const bundle = getBundle(tables, installId);
  const records = getOwnerRows(tables.records, installId, INSTALL_OWNER_ID);
  return bundle ? buildSiteIncidents(bundle, records) : EMPTY_ARRAY;
}

/** Lists the incidents of the site and of every device, withdrawn ones included. */
export function getIncidents(tables, installId) {
  const deviceViews = getDeviceViews(tables, installId) ?? EMPTY_ARRAY;
  return joinIncidents(getSiteIncidents(tables, installId), deviceViews);
}

export function getSignature(tables, installId) {
  const bundle = getBundle(tables, installId);
  const records = getOwnerRows(tables.records, installId, INSTALL_OWNER_ID);
  const uploads = getOwnerRows(tables.uploads, installId, INSTALL_OWNER_ID);
  return bundle && buildSignature(bundle, records, uploads);
}

/** The name is a draft until a signature stores it. */
export function getManagerName(tables, installId) {
  const signature = getSignature(tables, installId);
  if (isSignatureNamed(signature)) return signature.managerName;
  return tables.installs[installId]?.managerNameDraft ?? '';
}
