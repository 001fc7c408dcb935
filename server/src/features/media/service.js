import { getMediaKey } from '../../../domain/media-key.js';
import { clampToReceipt } from '../../../domain/versions.js';
import { findDeletePhotoError, findInstallWriteError } from '../../../domain/write-guards.js';
import { isTimeZone } from '../../infrastructure/calendar.js';
import { assertNoError } from '../../infrastructure/errors.js';
import { findDeviceState } from '../devices/queries.js';
import { getAssignedInstall, getEditingState } from '../installs/access.js';
import { getAuthorId } from '../installs/edits.js';
import { insertTombstone } from '../installs/write-queries.js';
import { withInstallWrite } from '../installs/write.js';
import { applyAttachment, deleteAttachment } from './attachments.js';
import { removeUploads } from './cleanup.js';
import { checkImage } from './image-check.js';
import { getIntactMediaFile, repairMediaFile } from './integrity.js';
import { applyPhoto } from './photos.js';
import { deleteMediaRow, findMedia } from './queries.js';
import { applySignature, promoteSignature } from './signatures.js';

function applyUpload(context, write, fields, file) {
  const isSignature = fields.kind === 'signature';
  const capturedAt = clampToReceipt(
    isSignature ? fields.signedAt : fields.takenAt,
    write.receivedAt,
  );
  const media = { ...file, capturedAt, authorId: getAuthorId(write, fields) };
  if (isSignature) {
    const { managerName, readBack, updatedAt, version } = fields;
    // A phone's time zone database can be newer than the server's, which must not lose a signature.
    const timeZone = isTimeZone(fields.timeZone) ? fields.timeZone : null;
    return applySignature(write, { ...media, timeZone, managerName, readBack, updatedAt, version });
  }
  const { ownerId, deviceId, stepId } = fields;
  return fields.kind === 'attachment'
    ? applyAttachment(write, { ...media, ownerId })
    : applyPhoto(context, write, { ...media, deviceId, stepId });
}

/**
 * Records an upload whose file is already on disk, so the install's lock is held only for SQL.
 * @param {object} fields the API's MediaRequest
 * @param {{ fileName: string, bytes: number, checksum: number, imageHeader?: object }} file
 */
export async function saveMedia(context, requestContext, fields, file) {
  const { fileName, bytes, checksum, imageHeader } = file;
  const { installId, mediaId: id, kind } = fields;
  const contentType = await checkImage(imageHeader, context.mediaStore.getUploadPath(fileName));
  const media = { installId, id, kind, fileName, bytes, checksum, contentType };

  const { unusedFileNames, ...result } = await withInstallWrite(
    context,
    // The stored media id reveals a replay, so the item's id is not recorded.
    { ...requestContext, itemId: undefined },
    (write) => applyUpload(context, write, fields, media),
    { allowFormerAssignee: true },
  );
  const isRepeat = result.outcome === 'applied' && unusedFileNames.includes(fileName);
  if (isRepeat && (await repairMediaFile(context, media))) result.revision += 1;
  await removeUploads(context, unusedFileNames);
  return { ...result, remoteKey: getMediaKey(installId, id) };
}

/** @param {{ id: string, managerName: string, updatedAt: string, version?: object }} edit */
export async function nameSignature(context, requestContext, edit) {
  const { unusedFileNames, ...result } = await withInstallWrite(
    context,
    requestContext,
    (write) => applySignature(write, edit),
    { allowFormerAssignee: true },
  );
  await removeUploads(context, unusedFileNames);
  return { ...result, remoteKey: getMediaKey(requestContext.installId, edit.id) };
}

/** Deletes the row unless its device was removed. Returns the file names no longer referenced. */
async function deleteStoredMedia(context, write, media) {
  const { client, install } = write;
  if (media.kind === 'attachment') return deleteAttachment(write, media);
  if (media.kind === 'photo') {
    const device = await findDeviceState(client, install.id, media.deviceId);
    if (device.isRemoved) {
      return [];
    }
    const editingState = await getEditingState(context, client, install);
    assertNoError(findDeletePhotoError(editingState, device, media));
  } else {
    assertNoError(findInstallWriteError(install));
  }
  await deleteMediaRow(client, install.id, media.id);
  if (media.kind === 'signature') await promoteSignature(client, install.id);
  await write.markEdited();
  return [media.fileName];
}

/** Deletes a photo or a signature. An unknown id also gets a tombstone. */
export async function deleteMedia(context, requestContext, mediaId) {
  const { revision, fileNames } = await withInstallWrite(context, requestContext, async (write) => {
    await insertTombstone(write.client, requestContext.installId, mediaId);
    const media = await findMedia(write.client, requestContext.installId, mediaId);
    return { fileNames: media ? await deleteStoredMedia(context, write, media) : [] };
  });
  await removeUploads(context, fileNames);
  return { revision };
}

/** Returns the file of a photo or signature of an install that is assigned to the account. */
export async function getAssignedMediaFile(context, requestContext, mediaId) {
  const install = await getAssignedInstall(context.pool, requestContext);
  return getIntactMediaFile(context, install.id, mediaId);
}
