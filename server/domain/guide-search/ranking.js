import { hasAllDesignators, isDefinition } from './designators.js';
import { hasAskedQuantity } from './quantities.js';

/**
 * @typedef {object} SectionMatch
 * @property {object} section
 * @property {PassageMatch|null} passageMatch Null when the section has no text to quote.
 * @property {number} score Comparable only within one query.
 *
 * @typedef {object} PassageMatch
 * @property {object} passage
 * @property {number} coverage Query coverage of the passage with its heading, title and chapter.
 * @property {boolean} isEligible Whether it has the designators and the quantity that the query needs.
 * @property {number} score
 */

const MAX_RANKED_SECTION_COUNT = 20;

const BM25_PARAMETERS = { k: 0.7, b: 0.5, d: 0.8 };
const FIELD_BOOSTS = { titleTerms: 0.8, bodyTerms: 1, bigrams: 0.8 };
const GENERIC_TERM_BOOST = 0.5;

const PASSAGE_WEIGHTS = { context: 0.8, text: 0.2, bigrams: 0.1, subject: 0.4, definition: 0.5 };

/** Passage kinds that rank below a paragraph with the same coverage. */
const SECONDARY_KINDS = ['image', 'callout'];
const SECONDARY_KIND_FACTOR = 0.8;
const MIN_PASSAGE_FACTOR = 0.2;

export function compareScores(first, second) {
  return second.score - first.score;
}

/** Whether `terms` contains a query term or one of its alternatives. */
export function hasTerm(terms, { term, alternatives }) {
  return terms.has(term) || alternatives.some((alternative) => terms.has(alternative));
}

/**
 * Returns the share of the query's weight that `terms` contains, from 0 to 1.
 * @param {import('./query.js').Query} query
 * @param {{ has: (term: string) => boolean }} terms
 */
export function measureCoverage(query, terms) {
  let coveredWeight = 0;
  for (const queryTerm of query.terms) {
    const { term, weight, alternativeShare } = queryTerm;
    if (hasTerm(terms, queryTerm))
      coveredWeight += weight * (terms.has(term) ? 1 : alternativeShare);
  }
  return coveredWeight / query.totalWeight;
}

/** @returns {PassageMatch} */
function matchPassage(query, passage) {
  const coverage = measureCoverage(query, passage.contextTerms);
  const bigramCount = query.bigrams.filter((bigram) => passage.bigrams.includes(bigram)).length;

  const score =
    PASSAGE_WEIGHTS.context * coverage +
    PASSAGE_WEIGHTS.text * measureCoverage(query, passage.textTerms) +
    PASSAGE_WEIGHTS.bigrams * (bigramCount / Math.max(query.bigrams.length, 1)) +
    PASSAGE_WEIGHTS.subject * measureCoverage(query, passage.subjectTerms) +
    (isDefinition(query, passage) ? PASSAGE_WEIGHTS.definition : 0);
  return {
    passage,
    coverage,
    isEligible: hasAllDesignators(query, passage) && hasAskedQuantity(query, passage),
    score: SECONDARY_KINDS.includes(passage.kind) ? score * SECONDARY_KIND_FACTOR : score,
  };
}

function findBestPassage(query, section) {
  const matches = section.passages
    .filter(({ kind, text }) => kind !== 'heading' && text !== '')
    .map((passage) => matchPassage(query, passage))
    .sort(compareScores);
  return matches.find((match) => match.isEligible) ?? matches[0] ?? null;
}

function searchSections(guideIndex, query) {
  const getBoost = ({ isGeneric }) => (isGeneric ? GENERIC_TERM_BOOST : 1);
  const termBoosts = new Map([
    ...query.bigrams.map((bigram) => [bigram, 1]),
    ...query.terms.flatMap((queryTerm) =>
      queryTerm.alternatives.map((term) => [
        term,
        queryTerm.alternativeShare ** 2 * getBoost(queryTerm),
      ]),
    ),
    ...query.terms.map((queryTerm) => [queryTerm.term, getBoost(queryTerm)]),
  ]);
  const results = guideIndex.miniSearch.search([...termBoosts.keys()].join(' '), {
    boost: FIELD_BOOSTS,
    boostTerm: (term) => termBoosts.get(term),
    bm25: BM25_PARAMETERS,
  });
  // MiniSearch multiplies a score by the count of matched query terms, which would reward a
  // section for containing many alternatives of one word.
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
      const passageFactor = MIN_PASSAGE_FACTOR + (passageMatch?.score ?? 0);
      return { section, passageMatch, score: score * passageFactor };
    })
    .sort(compareScores);
}
