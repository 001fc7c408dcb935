export { DRAFT_IDS } from '@repositories/storage/drafts.js';

export function selectDraftValues({ tables }, draftId) {
  return tables.drafts[draftId]?.values;
}
