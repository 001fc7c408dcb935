export { DRAFT_IDS } from '@repositories/storage/drafts.js';

export function selectDraftValues({ tables }, draftId) {
  return tables.drafts[draftId]?.values;
}

/** Whether any draft has a message's text or an incident's note. */
export function selectHasDraftText({ tables }) {
  return Object.values(tables.drafts).some(({ values }) => (values.text ?? values.note)?.trim());
}
