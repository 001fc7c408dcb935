import { extractTerms } from './terms.js';

const WORDS_BEFORE_MATCH = 5;
const SNIPPET_WORD_COUNT = 22;

/**
 * Cuts `text` to the words around its first match of `query`.
 * @returns {{ text: string, isMatch: boolean }[]} Segments that concatenate to the snippet.
 */
export function buildSnippet(query, text) {
  const isMatchingWord = (word) => extractTerms(word).some((term) => query.matchedTerms.has(term));

  const words = text.replace(/([^.])\n/g, '$1 · ').split(/\s+/);
  const firstMatchIndex = words.findIndex(isMatchingWord);
  const lastStartIndex = words.length - SNIPPET_WORD_COUNT;
  const startIndex = Math.max(Math.min(firstMatchIndex - WORDS_BEFORE_MATCH, lastStartIndex), 0);

  const segments = words
    .slice(startIndex, startIndex + SNIPPET_WORD_COUNT)
    .map((word, index) => ({ text: index > 0 ? ` ${word}` : word, isMatch: isMatchingWord(word) }));
  const ellipsis = { text: '…', isMatch: false };
  if (startIndex > 0) segments.unshift(ellipsis);
  if (startIndex < lastStartIndex) segments.push(ellipsis);
  return segments;
}
