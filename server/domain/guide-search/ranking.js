import { P } from './tuning.js';

/**
 * @typedef {object} SectionMatch
 * @property {object} section
 * @property {number} score Comparable only within one query.
 * @property {PassageMatch|null} passageMatch Null when the section has no text to quote.
 *
 * @typedef {object} PassageMatch
 * @property {object} passage
 * @property {number} coverage Query coverage of the passage with its heading, title and chapter.
 * @property {number} bigramCoverage
 * @property {boolean} hasDesignators Whether it names every terminal and code in the query.
 * @property {number} score
 */

const MAX_RANKED_SECTION_COUNT = 20;

export const compareScores = (first, second) => second.score - first.score;

/** Returns the share of the query's weight that `hasTerm` accepts, from 0 to 1. */
export function measureCoverage(query, hasTerm) {
  return query.terms.reduce((sum, { term, alternatives, weight }) => {
    if (hasTerm(term)) return sum + weight;
    return alternatives.some(hasTerm) ? sum + weight * P.rc : sum;
  }, 0);
}

function matchPassage(query, section, passage) {
  const hasOwnTerm = (term) => passage.terms.includes(term);
  const hasContextTerm = (term) =>
    hasOwnTerm(term) ||
    passage.headingTerms.includes(term) ||
    section.titleTerms.includes(term) ||
    section.chapterTerms.includes(term);

  const coverage = measureCoverage(query, hasContextTerm);
  const bigramCount = query.bigrams.filter((bigram) => passage.bigrams.includes(bigram)).length;
  const bigramCoverage = bigramCount / Math.max(query.bigrams.length, 1);
  // A passage that opens with a term is about that term, as a table row is about its first cell.
  const subjectCoverage = measureCoverage(query, (term) =>
    passage.terms.slice(0, 3).includes(term),
  );
  const hasDesignators = query.terms.every(
    ({ term, isDesignator }) => !isDesignator || hasContextTerm(term),
  );
  const score =
    P.ctx * coverage +
    (1 - P.ctx) * measureCoverage(query, hasOwnTerm) +
    P.pb * bigramCoverage +
    P.lead * subjectCoverage;
  return { passage, coverage, bigramCoverage, hasDesignators, score };
}

function findBestPassage(query, section) {
  const matches = section.passages
    .filter(({ kind, text }) => kind !== 'heading' && text !== '')
    .map((passage) => matchPassage(query, section, passage))
    .sort(compareScores);
  return matches.find((match) => match.hasDesignators) ?? matches[0] ?? null;
}

function searchSections(guideIndex, query) {
  const termBoosts = new Map([
    ...query.bigrams.map((bigram) => [bigram, 1]),
    ...query.terms.flatMap(({ alternatives, isGeneric }) =>
      alternatives.map((term) => [term, P.related * (isGeneric ? P.gq : 1)]),
    ),
    ...query.terms.map(({ term, isGeneric }) => [term, isGeneric ? P.gq : 1]),
  ]);
  const results = guideIndex.miniSearch.search([...termBoosts.keys()].join(' '), {
    boost: { titleTerms: P.title, chapterTerms: P.chapter, bigrams: P.bigram },
    boostTerm: (term) => termBoosts.get(term),
    bm25: { k: P.k, b: P.b, d: P.d },
  });
  // MiniSearch multiplies a score by the count of matched query terms, which would reward a
  // section for holding many alternatives of one word.
  return results.map(({ id, score, queryTerms }) => ({ id, score: score / queryTerms.length }));
}

/**
 * Ranks sections by BM25, and then reranks the first of them by their best passage.
 * @returns {SectionMatch[]} Best first.
 */
export function rankSections(guideIndex, query) {
  return searchSections(guideIndex, query)
    .sort(compareScores)
    .slice(0, MAX_RANKED_SECTION_COUNT)
    .map(({ id, score }) => {
      const section = guideIndex.sections.get(id);
      const passageMatch = findBestPassage(query, section);
      const cov = measureCoverage(query, (term) => section.terms.has(term));
      return {
        section,
        passageMatch,
        score:
          score *
          (0.1 + cov) ** P.quality *
          (0.2 + (passageMatch?.score ?? 0)) ** P.passage *
          (1 + P.len * Math.log(1 + section.bodyTerms.length)),
      };
    })
    .sort(compareScores);
}
