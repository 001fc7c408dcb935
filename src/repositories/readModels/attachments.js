import { weakMapMemoize } from '@reduxjs/toolkit';

import { RECORD_IDS } from '../storage/records.js';
import { EMPTY_ARRAY, getBundle, getOwnerRows, INSTALL_OWNER_ID } from '../storage/tables.js';
import { locateMedia } from './localView.js';

const buildAttachments = weakMapMemoize((bundle, recordsById, uploads) => {
  const installId = bundle.install.id;
  const toAttachment = (id, { ownerId, bytes, takenAt }, record) => {
    const { path, ...location } = locateMedia({ installId, mediaId: id, record, uploads });
    return { id, ownerId, bytes, takenAt, localUri: path, attempts: 0, ...location };
  };
  const records = Object.values(recordsById);
  const recordIds = new Set(records.map(({ id }) => id));
  return [
    ...bundle.attachments
      .filter(({ id }) => !recordIds.has(RECORD_IDS.media(id)))
      .map((attachment) => toAttachment(attachment.id, attachment)),
    ...records
      .filter(({ kind }) => kind === 'photo')
      .map((record) => toAttachment(record.payload.mediaId, record.payload, record)),
  ].sort((first, second) => first.takenAt.localeCompare(second.takenAt));
});

/** Lists an install's attachments, oldest first, with the location fields of a step's photos. */
export function getAttachments(tables, installId) {
  const bundle = getBundle(tables, installId);
  if (!bundle) return EMPTY_ARRAY;
  const records = getOwnerRows(tables.records, installId, INSTALL_OWNER_ID);
  const uploads = getOwnerRows(tables.uploads, installId, INSTALL_OWNER_ID);
  return buildAttachments(bundle, records, uploads);
}
