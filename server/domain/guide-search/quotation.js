import { hasTerm } from './coverage.js';
import { getContextTerms } from './passage-terms.js';

const MAX_QUOTED_ROW_COUNT = 5;

const INTRODUCTION_PATTERN = /:$|\b(?:these|following)\b/;

function getTableRows(section, { row }) {
  return section.passages.filter((passage) => passage.row?.headings === row.headings);
}

/**
 * Returns the other rows that the question may equally mean. "Blinking red" matches both "Blinking
 * green" and "Solid red", and either row alone would mislead.
 */
function findAlternativeRows(query, section, bestRow) {
  if (query.designators.length > 0) return [];
  const getMatchedTerms = (row) =>
    query.terms.filter((term) => hasTerm(getContextTerms(row), term));
  const bestTerms = getMatchedTerms(bestRow);
  return getTableRows(section, bestRow).filter((row) => {
    const terms = getMatchedTerms(row);
    const hasOtherTerm = terms.some((term) => !bestTerms.includes(term));
    return row !== bestRow && (hasOtherTerm || terms.length === bestTerms.length);
  });
}

/** Returns the list or the table rows that `passage` introduces. */
function findIntroducedPassages(section, passage) {
  const nextPassage = section.passages[passage.passageIndex + 1];
  if (!INTRODUCTION_PATTERN.test(passage.text)) return [];
  if (nextPassage?.row) return getTableRows(section, nextPassage);
  return nextPassage?.kind === 'list' ? [nextPassage] : [];
}

/** Returns the text of a match's best passage, followed by the passages that complete it. */
export function quoteMatch(query, { section, passageMatch: { passage, isExample } }, isInScope) {
  if (passage.row && isExample) return passage.text;
  const additions = (
    passage.row
      ? findAlternativeRows(query, section, passage)
      : findIntroducedPassages(section, passage)
  ).filter(isInScope);
  if (additions.length > MAX_QUOTED_ROW_COUNT) return passage.text;
  const separator = additions[0]?.row ? '\n\n' : '\n';
  return [passage, ...additions].map(({ text }) => text).join(separator);
}
