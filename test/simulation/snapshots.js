import { getAttachments } from '@repositories/readModels/attachments.js';
import { getDeviceViews } from '@repositories/readModels/localView.js';
import * as selectors from '@store/selectors/index.js';

import { KEYS } from './Model.js';

// Reduces the server's copy and a phone's copy of an install to one shape: by key, the current
// entry and then its conflicts. An entry is `{ value, time?, authorId? }`.

const listEntries = (row, field) =>
  [row, ...(row.conflicts ?? [])].map((edit) => ({
    value: edit[field],
    time: edit.updatedAt,
    authorId: edit.authorId,
  }));

const toImageEntry = ({ id, takenAt, signedAt, authorId, managerName }) => ({
  value: id,
  time: takenAt ?? signedAt,
  authorId,
  managerName,
});

function buildSnapshot({ devices, answers, photos, attachments = [] }, signatures) {
  return new Map([
    ...devices.map((device) => [KEYS.label(device.id), listEntries(device, 'label')]),
    ...answers.map((row) => [KEYS.answer(row.deviceId, row.stepId), listEntries(row, 'value')]),
    ...[...photos, ...attachments].map((photo) => [KEYS.photo(photo.id), [toImageEntry(photo)]]),
    ...(signatures[0] ? [[KEYS.signature, signatures.map(toImageEntry)]] : []),
  ]);
}

export function getServerSnapshot(bundle, { includeRemoved = true } = {}) {
  const signatures = [bundle.signature, ...bundle.conflictingSignatures];
  const removed = includeRemoved ? buildSnapshot(bundle.removed, []) : [];
  return new Map([...buildSnapshot(bundle, signatures), ...removed]);
}

/** @returns {Map<string, object[]> | null} null while the install is not downloaded */
export function getPhoneSnapshot(phone, installId) {
  const deviceViews = getDeviceViews(phone.store.getState().tables, installId);
  if (!deviceViews) return null;
  const signature = phone.select(selectors.selectSignature, installId);
  const content = {
    devices: deviceViews.map(({ device }) => device),
    answers: deviceViews.flatMap(({ answers }) => answers),
    photos: deviceViews.flatMap(({ photos }) => photos),
    attachments: getAttachments(phone.store.getState().tables, installId),
  };
  return buildSnapshot(content, [signature, ...(signature?.conflicts ?? [])]);
}

export function listValues(snapshot, key) {
  return (snapshot?.get(key) ?? []).map(({ value }) => value);
}

/** Lists an incident's current note, and then its conflicts' notes. */
export function listNotes(incident) {
  return incident ? listEntries(incident, 'note').map(({ value }) => value) : [];
}
