import { diffLines, diffWordsWithSpace } from 'diff';
import { z } from 'zod';
import { formatCount } from '../infrastructure/text-format.js';

const MAX_DIFF_COUNT = 100;
const MAX_EDIT_LENGTH = 200;
const CONTEXT_LENGTH = 100;

export const CHANGE_CHIPS = {
  added: { label: 'Added', icon: 'plus', tone: 'success' },
  changed: { label: 'Changed', icon: 'pen', tone: 'warning' },
  moved: { label: 'Moved', icon: 'arrows-up-down', tone: 'neutral' },
  removed: { label: 'Removed', icon: 'minus', tone: 'error' },
};

export const DRAFT_PAGES = {
  guide: { url: '/office/drafts/guide', name: 'Install guide', noun: 'guide' },
  surveys: { url: '/office/drafts/surveys', name: 'Surveys', noun: 'surveys' },
};

/** Parses the hidden `revision` field of a form that acts on a whole draft. */
export const revisionSchema = z.object({ revision: z.coerce.number().int().nonnegative() });

/** Returns the chip that says how a draft differs from what phones have. */
export function getDraftChip({ publishedVersion }, changeCount) {
  if (changeCount > 0) {
    return { label: `Draft · ${formatCount(changeCount, 'change')}`, icon: 'pen', tone: 'warning' };
  }
  return publishedVersion
    ? { label: `Same as version ${publishedVersion}`, icon: 'check', tone: 'success' }
    : { label: 'Not published', icon: 'pen', tone: 'neutral' };
}

function abridgeUnchangedText(part) {
  const { added, removed, value } = part;
  if (added || removed || value.length <= CONTEXT_LENGTH * 3) return part;
  return { value: `${value.slice(0, CONTEXT_LENGTH)} … ${value.slice(-CONTEXT_LENGTH)}` };
}

/** Returns the `{ value, added?, removed? }` parts of `drafts/_diff`: by word, or for a large edit by line. */
export function diffText(before, after) {
  const options = { maxEditLength: MAX_EDIT_LENGTH };
  const parts = diffWordsWithSpace(before, after, options) ?? diffLines(before, after, options);
  return (
    parts?.map(abridgeUnchangedText) ?? [
      { value: before, removed: true },
      { value: `\n${after}`, added: true },
    ]
  );
}

/**
 * Prepares `listChanges`' result for the `drafts/review` page.
 * @param {import('../features/drafts/changes.js').Change<object>[]} changes
 * @param {(item: object) => { title: string, subtitle: string, url: string, text: string }} describeItem
 *   `text` is every field in the editor's words, and is compared word by word
 */
export function describeChanges(changes, describeItem) {
  let diffCount = 0;
  return changes.map(({ type, before, after }) => {
    const { title, subtitle, url, text } = describeItem(after ?? before);
    const hasDiff = type === 'changed' && diffCount < MAX_DIFF_COUNT;
    if (hasDiff) diffCount += 1;
    return {
      title,
      subtitle,
      url: after ? url : null,
      chip: CHANGE_CHIPS[type],
      parts: hasDiff ? diffText(describeItem(before).text, text) : null,
    };
  });
}
