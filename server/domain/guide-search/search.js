import { parseSearchText } from './query.js';
import { rankSections } from './ranking.js';
import { buildSnippet } from './snippet.js';

/**
 * Finds the sections that match `text`, whose last word may be incomplete.
 * @param {import('./guide-index.js').GuideIndex} guideIndex
 * @param {string} text
 * @returns {{ sectionId: string, passageIndex: number|null,
 *   snippet: { text: string, isMatch: boolean }[] }[]} At most 20 results, best first.
 */
export function searchGuide(guideIndex, text) {
  const query = parseSearchText(guideIndex, text);
  return rankSections(guideIndex, query).map(({ section, passageMatch }) => ({
    sectionId: section.id,
    passageIndex: passageMatch?.passage.passageIndex ?? null,
    snippet: passageMatch ? buildSnippet(query, passageMatch.passage.text) : [],
  }));
}
