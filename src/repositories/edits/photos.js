import { LIMITS } from '@domain/limits.js';

import { createCodedError } from '../errors.js';
import { requireEditableStep } from './guards.js';
import { getDeviceViews } from '../readModels/localView.js';
import { createFile, getUploadRemovals, removeUnusedFiles } from '../storage/mediaFiles.js';
import { getEditChanges, getNextTimestamp, RECORD_IDS } from '../storage/records.js';

/**
 * Moves the image at `sourceUri` out of the cache directory, and then saves its record.
 * @returns {Promise<string>} the photo's id
 */
export function addPhoto(account, { installId, deviceId, stepId, sourceUri }) {
  return account.database.runExclusive(async (tables, commit) => {
    const { deviceView } = requireEditableStep(tables, { installId, deviceId, stepId });
    const stepPhotos = deviceView.photos.filter((photo) => photo.stepId === stepId);
    const limit = LIMITS.photosPerStep;
    if (stepPhotos.length >= limit) {
      throw createCodedError('too_many_photos', `Step ${stepId} has ${limit} photos`, { limit });
    }

    const mediaId = account.createId();
    const path = account.paths.getPhotoPath(mediaId);
    const { bytes } = await createFile(account, path, () =>
      account.files.importFile(sourceUri, path),
    );

    const id = RECORD_IDS.media(mediaId);
    const takenAt = getNextTimestamp(tables, account.clock);
    const payload = { mediaId, stepId, takenAt, path, bytes };
    await commit(
      getEditChanges(account, tables, [
        { id, installId, deviceId, kind: 'photo', payload, createdAt: takenAt },
      ]),
    );
    return mediaId;
  });
}

/** The deletion is sent even for a photo that seems unsent, because its upload may have arrived. */
export function deletePhoto(account, { installId, photoId: mediaId }) {
  return account.database.runExclusive(async (tables, commit) => {
    const photo = getDeviceViews(tables, installId)
      ?.flatMap(({ photos }) => photos)
      .find(({ id }) => id === mediaId);
    if (!photo) return;
    const { deviceId, stepId } = photo;
    requireEditableStep(tables, { installId, deviceId, stepId });

    const id = RECORD_IDS.media(mediaId);
    const createdAt = getNextTimestamp(tables, account.clock);
    await commit([
      ...getEditChanges(account, tables, [
        { id, installId, deviceId, kind: 'deletion', payload: { mediaId, stepId }, createdAt },
      ]),
      ...getUploadRemovals(tables, { installId, deviceId, mediaId }),
    ]);
    await removeUnusedFiles(account, [photo.localUri]);
  });
}
