import { findAddPhotoError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { getEditingState } from '../installs/access.js';
import { insertTombstone } from '../installs/write-queries.js';
import { getPhotoUploadState, insertMedia } from './queries.js';

/** Stores a photo. A photo never changes, so an id that is already stored is a replay. */
export async function applyPhoto(context, write, photo) {
  const { client } = write;
  const { installId, fileName } = photo;
  const { storedKind, isDeleted, stepPhotoCount, device } = await getPhotoUploadState(
    client,
    photo,
  );
  if (storedKind && storedKind !== 'photo') {
    throw new AppError('id_conflict', { field: 'mediaId' });
  }
  if (storedKind === 'photo') {
    return { outcome: 'applied', unusedFileNames: [fileName] };
  }

  if (isDeleted || device?.isDeleted) {
    // The tombstone tells a later submit that this photo is not a missing upload.
    await insertTombstone(client, installId, photo.id);
    return { outcome: 'deleted', unusedFileNames: [fileName] };
  }
  const editingState = await getEditingState(context, client, write.install);
  assertNoError(findAddPhotoError(editingState, device, photo, stepPhotoCount + 1));

  await insertMedia(client, photo);
  await write.markEdited();
  return { outcome: 'applied', unusedFileNames: [] };
}
