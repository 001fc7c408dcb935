import { isInstallOpen } from '@domain/install-status.js';
import { getVersion } from '@domain/versions.js';

import { RECORD_IDS } from '../storage/records.js';

// Lists what a bundle holds in the form of local records, so that two bundles can be compared and
// any difference can be queued. Each payload is what the kind's send function takes.

const createRecord = (kind, id, deviceId, payload) => ({ kind, id, deviceId, payload });

function getEditFields(edit) {
  const { updatedAt, authorId, conflicts } = edit;
  return { updatedAt, authorId, conflicts, version: getVersion(edit) };
}

function toDeviceRecord(device) {
  const { id, equipmentType, label, origin, createdAt } = device;
  const payload = { equipmentType, label, origin, createdAt, ...getEditFields(device) };
  return createRecord('device', RECORD_IDS.device(id), id, payload);
}

function toAnswerRecord(answer) {
  const { deviceId, stepId, value } = answer;
  const payload = { stepId, value, ...getEditFields(answer) };
  return createRecord('answer', RECORD_IDS.answer(deviceId, stepId), deviceId, payload);
}

function toPhotoRecord(photo) {
  const {
    id: mediaId,
    deviceId = null,
    stepId,
    ownerId,
    takenAt,
    bytes,
    authorId,
    isDamaged,
  } = photo;
  const payload = { mediaId, stepId, ownerId, takenAt, bytes, authorId };
  return { ...createRecord('photo', RECORD_IDS.media(mediaId), deviceId, payload), isDamaged };
}

function toSignatureRecord(signature) {
  const { id: mediaId, managerName, signedAt, timeZone, readBack, isDamaged } = signature;
  const payload = {
    mediaId,
    managerName,
    signedAt,
    timeZone,
    readBack,
    ...getEditFields(signature),
  };
  return { ...createRecord('signature', RECORD_IDS.media(mediaId), null, payload), isDamaged };
}

function toIncidentRecord(incident) {
  return createRecord('incident', RECORD_IDS.incident(incident.id), incident.deviceId, incident);
}

function listFlagReplyRecords({ id: flagId, deviceId, stepId, messages }) {
  return messages.map(({ id, text, createdAt, authorId }) => {
    const payload = { id, flagId, stepId, text, createdAt, authorId };
    return createRecord('flagReply', RECORD_IDS.message(id), deviceId, payload);
  });
}

function listSubmitRecords({ install, photos, signature }) {
  if (isInstallOpen(install.status) || !signature) return [];
  const photoIds = photos.map(({ id }) => id);
  const payload = { photoIds, signatureId: signature.id, reviewedAt: install.reviewedAt };
  return [createRecord('submit', RECORD_IDS.submit(), null, payload)];
}

/** A new kind of technician data needs an entry here, or a restore loses it. */
const RECORD_LISTERS = [
  ({ devices, removed }) => [...devices, ...removed.devices].map(toDeviceRecord),
  ({ answers, removed }) => [...answers, ...removed.answers].map(toAnswerRecord),
  ({ photos, attachments, removed }) =>
    [...photos, ...attachments, ...removed.photos].map(toPhotoRecord),
  ({ signature, conflictingSignatures }) =>
    [signature, ...conflictingSignatures].filter(Boolean).map(toSignatureRecord),
  ({ incidents }) => incidents.map(toIncidentRecord),
  ({ flags, closedFlags }) => [...flags, ...closedFlags].flatMap(listFlagReplyRecords),
  listSubmitRecords,
  // A deletion has the id of what it deletes, and comes last to replace it.
  ({ deletedDeviceIds }) =>
    deletedDeviceIds.map((id) => createRecord('deletion', RECORD_IDS.device(id), id, {})),
  ({ deletedMediaIds }) =>
    deletedMediaIds.map((id) =>
      createRecord('deletion', RECORD_IDS.media(id), null, { mediaId: id }),
    ),
];

/** @returns {Map<string, object>} by record id; empty when `bundle` is null */
export function indexServerRecords(bundle) {
  const records = bundle ? RECORD_LISTERS.flatMap((listRecords) => listRecords(bundle)) : [];
  return new Map(records.map((record) => [record.id, record]));
}
