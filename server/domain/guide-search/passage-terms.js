import { countAdjacentPairs, splitBigram } from './terms.js';

// A passage stores its terms in arrays, and no word pairs. A query reads only the passages of its
// best sections, and a Set for each lookup would take several times the memory of the whole text.

/** Returns `terms` in the form that `hasTerm` and `measureCoverage` take. */
export function toTermLookup(terms) {
  return { has: (term) => terms.includes(term) };
}

/** Returns the terms of a passage with its heading, title and chapter. */
export function getOwnTerms({ titleTerms, terms }) {
  return { has: (term) => titleTerms.has(term) || terms.includes(term) };
}

/** Returns those of `getOwnTerms`, and the terms of the passage's example questions. */
export function getContextTerms(passage) {
  const ownTerms = getOwnTerms(passage);
  return {
    has: (term) => ownTerms.has(term) || passage.examples.some(({ terms }) => terms.includes(term)),
  };
}

/** Counts a pair from `splitBigram` in a passage's text and in its example questions. */
export function countPassagePairs({ terms, examples }, pair) {
  return examples.reduce(
    (count, example) => count + countAdjacentPairs(example.terms, pair),
    countAdjacentPairs(terms, pair),
  );
}

export function hasBigram(passage, bigram) {
  return countPassagePairs(passage, splitBigram(bigram)) > 0;
}
