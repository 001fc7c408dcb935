import { weakMapMemoize } from '@reduxjs/toolkit';

import { EMPTY_ARRAY, getBundle, getOwnerRows, INSTALL_OWNER_ID } from '../storage/tables.js';
import { mergePhotos } from './localView.js';

const buildAttachments = weakMapMemoize((bundle, recordsById, uploads) =>
  mergePhotos({
    installId: bundle.install.id,
    deviceId: null,
    serverPhotos: bundle.attachments,
    records: Object.values(recordsById),
    uploads,
  }),
);

/** Lists an install's attachments, oldest first. */
export function getAttachments(tables, installId) {
  const bundle = getBundle(tables, installId);
  if (!bundle) return EMPTY_ARRAY;
  const records = getOwnerRows(tables.records, installId, INSTALL_OWNER_ID);
  const uploads = getOwnerRows(tables.uploads, installId, INSTALL_OWNER_ID);
  return buildAttachments(bundle, records, uploads);
}
