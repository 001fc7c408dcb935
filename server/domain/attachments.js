import { listDuplicateIncidents } from './incidents.js';
import { isInstallOpen } from './install-status.js';
import { LIMITS } from './limits.js';

/**
 * An attachment is a photo that belongs to an incident or a message, and not to a step. It can be
 * saved before its owner.
 * @typedef {{ id: string, ownerId: string, remoteKey: string | null, bytes: number,
 *   takenAt: string }} Attachment
 */

export function listAttachmentsOf(attachments, ownerId) {
  return attachments.filter((attachment) => attachment.ownerId === ownerId);
}

/** Like `listAttachmentsOf`, and includes the photos of an incident's duplicates. */
export function listShownAttachments({ attachments, incidents }, ownerId) {
  const incident = incidents.find(({ id }) => id === ownerId);
  const duplicates = incident ? listDuplicateIncidents(incidents, incident) : [];
  const ownerIds = [ownerId, ...duplicates.map(({ id }) => id)];
  return attachments.filter((attachment) => ownerIds.includes(attachment.ownerId));
}

/**
 * An incident's photos are part of the submission. A message's can be sent in any status.
 * @param {{ status: string, isIncident: boolean }} owner the install's status, and the owner's type
 * @returns {import('./write-guards.js').WriteError | null}
 */
export function findDeleteAttachmentError({ status, isIncident }) {
  return isIncident && !isInstallOpen(status) ? { code: 'install_read_only' } : null;
}

/** @param {number} attachmentCount the owner's attachment count, the new one included */
export function findAddAttachmentError(owner, attachmentCount) {
  const limit = LIMITS.photosPerStep;
  const isOverLimit = attachmentCount > limit;
  return (
    findDeleteAttachmentError(owner) ??
    (isOverLimit ? { code: 'too_many_attachments', details: { limit } } : null)
  );
}
