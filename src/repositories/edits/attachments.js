import {
  findAddAttachmentError,
  findDeleteAttachmentError,
  listAttachmentsOf,
} from '@domain/attachments.js';

import { getAttachments } from '../readModels/attachments.js';
import { getIncidents } from '../readModels/localView.js';
import { assertInstallEditable, assertWriteAllowed } from './guards.js';
import { deleteStoredPhoto, storePhoto } from './photos.js';

// An attachment is a photo record that has an `ownerId` in place of a device and a step.

/** Describes the owner for the write guards. A queued submit locks an incident's photos too. */
function requireOwner(tables, installId, ownerId) {
  const isIncident = getIncidents(tables, installId).some(({ id }) => id === ownerId);
  if (isIncident) assertInstallEditable(tables, installId);
  return { status: tables.installs[installId].summary.status, isIncident };
}

/** @returns {Promise<string>} the attachment's id */
export function addAttachment(account, { installId, ownerId, sourceUri }) {
  return account.database.runExclusive((tables, commit) => {
    const count = listAttachmentsOf(getAttachments(tables, installId), ownerId).length + 1;
    assertWriteAllowed(findAddAttachmentError(requireOwner(tables, installId, ownerId), count));
    const photo = { installId, deviceId: null, sourceUri, fields: { ownerId } };
    return storePhoto(account, { tables, commit }, photo);
  });
}

export function deleteAttachment(account, { installId, attachmentId }) {
  return account.database.runExclusive(async (tables, commit) => {
    const attachment = getAttachments(tables, installId).find(({ id }) => id === attachmentId);
    if (!attachment) return;
    const { ownerId } = attachment;
    assertWriteAllowed(findDeleteAttachmentError(requireOwner(tables, installId, ownerId)));
    const target = { installId, deviceId: null, photo: attachment, fields: { ownerId } };
    await deleteStoredPhoto(account, { tables, commit }, target);
  });
}

/** Deletes the photos of a draft that was discarded, or of an incident that was removed. */
export async function deleteAttachmentsOf(account, { installId, ownerId }) {
  const attachments = await account.database.runExclusive((tables) =>
    listAttachmentsOf(getAttachments(tables, installId), ownerId),
  );
  for (const { id } of attachments) {
    await deleteAttachment(account, { installId, attachmentId: id });
  }
}
