import { isStepEditable } from '../../../domain/editing.js';
import { LIMITS } from '../../../domain/limits.js';
import { AppError } from '../../infrastructure/errors.js';
import { findDeviceState } from '../devices/queries.js';
import { createLockedError, getEditingState } from '../installs/access.js';
import { insertTombstone } from '../installs/write-queries.js';
import { findDeviceStep } from '../templates/service.js';
import { getPhotoUploadState, insertMedia } from './queries.js';

/** @param {object} device from `findDeviceState` */
export async function assertPhotoStepEditable(context, { client, install }, device, stepId) {
  const editingState = await getEditingState(context, client, install);
  if (findDeviceStep(editingState.steps, device, stepId)?.kind !== 'photo') {
    throw new AppError('step_not_found', { stepId });
  }
  if (!isStepEditable(editingState, device.id, stepId)) {
    throw createLockedError(install);
  }
}

/** Stores a photo. A photo never changes, so an id that is already stored is a replay. */
export async function applyPhoto(context, write, photo) {
  const { client } = write;
  const { installId, deviceId, fileName } = photo;
  const { storedKind, isDeleted, stepPhotoCount } = await getPhotoUploadState(client, photo);
  if (storedKind === 'signature') {
    throw new AppError('id_conflict', { field: 'mediaId' });
  }
  if (storedKind === 'photo') {
    return { outcome: 'applied', unusedFileNames: [fileName] };
  }

  const device = await findDeviceState(client, installId, deviceId);
  if (isDeleted || device?.isRemoved) {
    // The tombstone tells a later submit that this photo is not a missing upload.
    await insertTombstone(client, installId, photo.id);
    return { outcome: 'deleted', unusedFileNames: [fileName] };
  }
  if (!device) {
    throw new AppError('device_not_found', { deviceId });
  }
  await assertPhotoStepEditable(context, write, device, photo.stepId);
  if (stepPhotoCount >= LIMITS.photosPerStep) {
    throw new AppError('too_many_photos', { limit: LIMITS.photosPerStep });
  }

  await insertMedia(client, photo);
  await write.markEdited();
  return { outcome: 'applied', unusedFileNames: [] };
}
