import { deleteAttachmentsOf } from '@repositories/edits/attachments.js';
import * as drafts from '@repositories/storage/drafts.js';

import { createAccountThunk } from './accountThunk.js';

/** Takes `{ installId, draftId, values }`. */
export const saveDraft = createAccountThunk(({ account }, draft) =>
  drafts.saveDraft(account, draft),
);

/** Takes `{ draftId }`. */
export const deleteDraft = createAccountThunk(({ account }, draft) =>
  drafts.deleteDraft(account, draft),
);

/**
 * Takes `{ installId, draftId, values }`. Deletes the draft, and the photos of a new incident. Those
 * of an unlisted install stay, because the server would reject their deletion.
 */
export const discardIncidentDraft = createAccountThunk(async ({ account, sync }, draft) => {
  const { installId, values } = draft;
  await drafts.deleteDraft(account, draft);
  if (values.original || !account.database.getTables().installs[installId]?.isListed) return;
  await deleteAttachmentsOf(account, { installId, ownerId: values.id });
  sync.sendNow();
});
