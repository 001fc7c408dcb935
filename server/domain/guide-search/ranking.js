import { scoreTerm } from './bm25.js';
import { measureCoverage } from './coverage.js';
import { hasAllDesignators, isDefinition } from './designators.js';
import { getContextTerms, hasBigram, toTermLookup } from './passage-terms.js';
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
 * @property {number} similarity To the closest of its example questions.
 * @property {boolean} isExample Whether the query is the same as one of them.
 * @property {boolean} isEligible Whether it has the designators and the quantity that the query needs.
 * @property {number} score
 */

const MAX_RANKED_SECTION_COUNT = 20;

const FIELD_BOOSTS = { title: 0.8, body: 1, bigrams: 0.8 };
const GENERIC_TERM_BOOST = 0.5;

const PASSAGE_WEIGHTS = {
  context: 0.8,
  text: 0.2,
  bigrams: 0.1,
  subject: 0.4,
  definition: 0.5,
  example: 0.6,
  equipment: 0.15,
};

/** From this similarity, a question counts as the same as an example. */
const MIN_EXAMPLE_SIMILARITY = 0.85;
/** From this similarity, an example shows that the passage states the quantity asked for. */
const MIN_QUANTITY_SIMILARITY = 0.7;

/** Passage kinds that rank below a paragraph with the same coverage. */
const SECONDARY_KINDS = ['image', 'callout'];
const SECONDARY_KIND_FACTOR = 0.8;
const MIN_PASSAGE_FACTOR = 0.2;

function compareScores(first, second) {
  return second.score - first.score;
}

/**
 * Returns the similarity of the query to an example question, from 0 to 1: the geometric mean of
 * the share of each that the other covers. The query may omit the example's title terms and the
 * step's equipment.
 */
function measureSimilarity(query, example, { titleTerms }) {
  const coverage = measureCoverage(query, toTermLookup(example.terms));
  if (coverage === 0) return 0;
  let coveredWeight = 0;
  let totalWeight = 0;
  for (const term of new Set(example.terms)) {
    const isCovered = query.matchedTerms.has(term);
    if (!isCovered && (titleTerms.has(term) || query.impliedTerms.includes(term))) continue;
    const weight = query.getWeight(term);
    totalWeight += weight;
    if (isCovered) coveredWeight += weight;
  }
  return Math.sqrt((coverage * coveredWeight) / totalWeight);
}

/** @returns {PassageMatch} */
function matchPassage(query, passage) {
  const coverage = measureCoverage(query, getContextTerms(passage));
  const bigramCount = query.bigrams.filter((bigram) => hasBigram(passage, bigram)).length;
  const similarity = passage.examples.reduce(
    (max, example) => Math.max(max, measureSimilarity(query, example, passage)),
    0,
  );

  const score =
    PASSAGE_WEIGHTS.context * coverage +
    PASSAGE_WEIGHTS.text * measureCoverage(query, toTermLookup(passage.terms)) +
    PASSAGE_WEIGHTS.bigrams * (bigramCount / Math.max(query.bigrams.length, 1)) +
    PASSAGE_WEIGHTS.subject * measureCoverage(query, toTermLookup(passage.subjectTerms)) +
    PASSAGE_WEIGHTS.example * similarity ** 2 +
    (query.impliedTerms.some((term) => passage.subjectTerms.includes(term))
      ? PASSAGE_WEIGHTS.equipment
      : 0) +
    (isDefinition(query, passage) ? PASSAGE_WEIGHTS.definition : 0);
  const isExample = similarity >= MIN_EXAMPLE_SIMILARITY;
  return {
    passage,
    coverage,
    similarity,
    isExample,
    isEligible:
      hasAllDesignators(query, passage) &&
      (similarity >= MIN_QUANTITY_SIMILARITY || hasAskedQuantity(query, passage)),
    score: SECONDARY_KINDS.includes(passage.kind) ? score * SECONDARY_KIND_FACTOR : score,
  };
}

function findBestPassage(query, section, includesPassage) {
  const matches = section.passages
    .filter(({ kind, text }) => kind !== 'heading' && text !== '')
    .filter((passage) => includesPassage(section, passage))
    .map((passage) => matchPassage(query, passage))
    .sort(compareScores);
  return matches.find((match) => match.isEligible) ?? matches[0] ?? null;
}

function getTermBoosts(query) {
  const getBoost = ({ isGeneric }) => (isGeneric ? GENERIC_TERM_BOOST : 1);
  return new Map([
    ...query.bigrams.map((bigram) => [bigram, 1]),
    ...query.terms.flatMap((queryTerm) =>
      queryTerm.alternatives.map((term) => [
        term,
        queryTerm.alternativeShare ** 2 * getBoost(queryTerm),
      ]),
    ),
    ...query.terms.map((queryTerm) => [queryTerm.term, getBoost(queryTerm)]),
  ]);
}

/** Returns the BM25 score of each matching section, summed over the query's terms and its fields. */
function scoreSections(guideIndex, query) {
  const scoresById = new Map();
  for (const [term, termBoost] of getTermBoosts(query)) {
    for (const [field, fieldBoost] of Object.entries(FIELD_BOOSTS)) {
      for (const { id, score } of scoreTerm(guideIndex, field, term)) {
        scoresById.set(id, (scoresById.get(id) ?? 0) + termBoost * fieldBoost * score);
      }
    }
  }
  return Array.from(scoresById, ([id, score]) => ({ id, score }));
}

/**
 * Ranks sections by BM25, and then reranks the first of them by their best passage.
 * @param {{ getBoost?: Function, includesPassage?: Function }} [options] A section with a boost of
 *   0 is left out.
 * @returns {SectionMatch[]} Best first.
 */
export function rankSections(guideIndex, query, options = {}) {
  const { getBoost = () => 1, includesPassage = () => true } = options;
  return scoreSections(guideIndex, query)
    .map(({ id, score }) => ({ id, score: score * getBoost(id) }))
    .filter(({ score }) => score > 0)
    .sort(compareScores)
    .slice(0, MAX_RANKED_SECTION_COUNT)
    .map(({ id, score }) => {
      const section = guideIndex.sections.get(id);
      const passageMatch = findBestPassage(query, section, includesPassage);
      const passageFactor = MIN_PASSAGE_FACTOR + (passageMatch?.score ?? 0);
      return { section, passageMatch, score: score * passageFactor };
    })
    .sort(compareScores);
}
