import { listChanges } from '../features/drafts/changes.js';
import { getDraft } from '../features/drafts/service.js';
import { groupChapters } from '../features/guide/section-order.js';
import { DRAFT_PAGES, getDraftChip } from './draft-pages.js';

export const GUIDE_DRAFT_URL = DRAFT_PAGES.guide.url;
export const SECTIONS_URL = `${GUIDE_DRAFT_URL}/sections`;

/** Returns what every page of the guide's draft shows. */
export async function loadGuideDraft({ pool }) {
  const draft = await getDraft(pool, 'guide');
  const changes = listChanges(draft.publishedContent.sections, draft.content.sections);
  return {
    draft,
    draftPage: DRAFT_PAGES.guide,
    draftChip: getDraftChip(draft, changes.length),
    changes,
    chapters: groupChapters(draft.content.sections),
    sectionsUrl: SECTIONS_URL,
  };
}

/** Prepares a conversion's problem or warning for `drafts/_messages`. */
export function describeSourceMessage({ file, field, message }) {
  return { location: [file, field].filter(Boolean).join(', '), message };
}
