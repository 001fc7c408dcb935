import { formatCount } from '../../infrastructure/text-format.js';

const ROW_NOUNS = { installs: 'install', serials: 'serial', accounts: 'account' };

/** Formats a number of an import's rows, such as "1,200 serials". */
export function formatRowCount(kind, count) {
  return formatCount(count, ROW_NOUNS[kind]);
}

/** Describes what an import changed or, with `isPreview`, will change. */
export function formatSummary(kind, counts, { isPreview = false } = {}) {
  if (counts.add + counts.update + counts.refuse === 0) {
    return 'Everything in this file is already in Lineset. Nothing changes.';
  }
  const sentences = [
    [counts.add, isPreview ? 'to add' : 'added'],
    [counts.update, isPreview ? 'to update' : 'updated'],
    [counts.skip, 'already in Lineset'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => `${formatRowCount(kind, count)} ${outcome}.`);
  if (counts.refuse > 0) sentences.push(`${formatCount(counts.refuse, 'row')} refused.`);
  return sentences.join(' ');
}
