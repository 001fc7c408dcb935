import { createSelector } from '@reduxjs/toolkit';

import { listAttachmentsOf } from '@domain/attachments.js';
import { getAttachments } from '@repositories/readModels/attachments.js';
import { getOutboxItems } from '@repositories/storage/tables.js';

import { addUploadState } from './survey.js';

/** Lists the photos of one incident or message, each with its upload state. */
export const selectAttachments = createSelector(
  [
    ({ tables }, installId) => getAttachments(tables, installId),
    ({ tables }, installId) => getOutboxItems(tables, installId),
    ({ activity }) => activity.sendProgress,
    (_state, _installId, ownerId) => ownerId,
  ],
  (attachments, items, sendProgress, ownerId) =>
    listAttachmentsOf(attachments, ownerId).map((attachment) =>
      addUploadState(attachment, items, sendProgress),
    ),
);
