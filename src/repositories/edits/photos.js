import { findAddPhotoError, findDeletePhotoError } from '@domain/write-guards.js';

import { getEditingState } from '../readModels/localEvaluation.js';
import { getDeviceViews } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { createFile, getUploadRemovals, removeUnusedFiles } from '../storage/mediaFiles.js';
import { getEditChanges, RECORD_IDS } from '../storage/records.js';
import { putRow } from '../storage/tables.js';
import { assertWriteAllowed, requireDeviceView } from './guards.js';
import { getSyncedChanges } from './outbox.js';

/**
 * Moves the image at `sourceUri` out of the cache directory, and then saves its record, with
 * `fields` in its payload.
 * @returns {Promise<string>} the photo's id
 */
export async function storePhoto(account, { tables, commit }, photo) {
  const { installId, deviceId, sourceUri, fields } = photo;
  const mediaId = account.createId();
  const path = account.paths.getPhotoPath(mediaId);
  const { bytes } = await createFile(account, path, () =>
    account.files.importFile(sourceUri, path),
  );

  const id = RECORD_IDS.media(mediaId);
  const takenAt = getEvidenceTime(tables, account.clock);
  const payload = { mediaId, ...fields, takenAt, path, bytes };
  await commit(
    getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'photo', payload, createdAt: takenAt },
    ]),
  );
  return mediaId;
}

/** The deletion is sent even for a photo that seems unsent, because its upload may have arrived. */
export async function deleteStoredPhoto(account, { tables, commit }, target) {
  const { installId, deviceId, photo, fields } = target;
  const mediaId = photo.id;
  const id = RECORD_IDS.media(mediaId);
  const createdAt = getEvidenceTime(tables, account.clock);
  await commit([
    ...getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'deletion', payload: { mediaId, ...fields }, createdAt },
    ]),
    ...getUploadRemovals(tables, { installId, deviceId, mediaId }),
  ]);
  await removeUnusedFiles(account, [photo.localUri]);
}

/** @returns {Promise<string>} the photo's id */
export function addPhoto(account, { installId, deviceId, stepId, sourceUri }) {
  return account.database.runExclusive((tables, commit) => {
    const { device, photos } = requireDeviceView(tables, { installId, deviceId });
    const photoCount = photos.filter((photo) => photo.stepId === stepId).length + 1;
    const editingState = getEditingState(tables, installId);
    assertWriteAllowed(findAddPhotoError(editingState, device, { deviceId, stepId }, photoCount));
    const photo = { installId, deviceId, sourceUri, fields: { stepId } };
    return storePhoto(account, { tables, commit }, photo);
  });
}

export function deletePhoto(account, { installId, photoId }) {
  return account.database.runExclusive(async (tables, commit) => {
    const photo = getDeviceViews(tables, installId)
      ?.flatMap(({ photos }) => photos)
      .find(({ id }) => id === photoId);
    if (!photo) return;
    const { deviceId, stepId } = photo;
    const { device } = requireDeviceView(tables, { installId, deviceId });
    assertWriteAllowed(findDeletePhotoError(getEditingState(tables, installId), device, photo));
    const target = { installId, deviceId, photo, fields: { stepId } };
    await deleteStoredPhoto(account, { tables, commit }, target);
  });
}

/** Stores the new photo before it deletes the old one, unless the step has no room for both. */
export async function retakePhoto(account, { replacedPhotoId, ...photo }) {
  const deletion = { installId: photo.installId, photoId: replacedPhotoId };
  const photoId = await addPhoto(account, photo).catch(async (error) => {
    if (error.code !== 'too_many_photos') throw error;
    await deletePhoto(account, deletion);
    return addPhoto(account, photo);
  });
  await deletePhoto(account, deletion);
  return photoId;
}

export function handleUploadResponse(context, { revision }) {
  const { item, now } = context;
  const { installId, deviceId, payload } = item;
  const upload = { id: payload.mediaId, installId, deviceId, path: payload.path, uploadedAt: now };
  return { changes: [putRow('uploads', upload), ...getSyncedChanges(context, { revision })] };
}
