import { findAddAttachmentError, findDeleteAttachmentError } from '../../../domain/attachments.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { hasTombstone, insertTombstone } from '../installs/write-queries.js';
import { deleteAttachmentRows, getOwnerState } from './attachment-queries.js';
import { deleteMediaRow, findMedia, insertMedia } from './queries.js';

async function getOwner(client, install, ownerId) {
  return { ...(await getOwnerState(client, install.id, ownerId)), status: install.status };
}

/** Stores an attachment. It never changes, so an id that is already stored is a replay. */
export async function applyAttachment({ client, install, markChanged }, attachment) {
  const { id, ownerId, fileName } = attachment;
  const stored = await findMedia(client, install.id, id);
  if (stored && stored.kind !== 'attachment') {
    throw new AppError('id_conflict', { field: 'mediaId' });
  }
  if (stored) return { outcome: 'applied', unusedFileNames: [fileName] };

  const isDeleted =
    (await hasTombstone(client, install.id, id)) ||
    (await hasTombstone(client, install.id, ownerId));
  if (isDeleted) {
    await insertTombstone(client, install.id, id);
    return { outcome: 'deleted', unusedFileNames: [fileName] };
  }
  const owner = await getOwner(client, install, ownerId);
  assertNoError(findAddAttachmentError(owner, owner.attachmentCount + 1));

  await insertMedia(client, attachment);
  await markChanged();
  return { outcome: 'applied', unusedFileNames: [] };
}

/** Returns the file names that are no longer referenced. */
export async function deleteAttachment({ client, install, markChanged }, attachment) {
  const owner = await getOwner(client, install, attachment.ownerId);
  if (owner.isTeamMessage) throw new AppError('team_photo_read_only');
  assertNoError(findDeleteAttachmentError(owner));
  await deleteMediaRow(client, install.id, attachment.id);
  await markChanged();
  return [attachment.fileName];
}

/**
 * Deletes the attachments of deleted owners, and returns their file names. The owners get tombstones
 * too, so that an attachment that arrives later is not stored.
 */
export async function deleteAttachmentsOf(client, installId, ownerIds) {
  const rows = await deleteAttachmentRows(client, installId, ownerIds);
  for (const id of [...ownerIds, ...rows.map((row) => row.id)]) {
    await insertTombstone(client, installId, id);
  }
  return rows.map(({ fileName }) => fileName);
}
