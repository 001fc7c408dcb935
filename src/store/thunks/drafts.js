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
