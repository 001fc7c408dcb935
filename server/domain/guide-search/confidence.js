import { getSectionTerms } from './bm25.js';
import { hasTerm, measureCoverage } from './coverage.js';
import { getNamedDesignators } from './designators.js';
import { getContextTerms, getOwnTerms, hasBigram, toTermLookup } from './passage-terms.js';

// Every measure here is a share or a scaled weight, never a raw BM25 score, so the thresholds do
// not depend on the size of the guide.

const MIN_SUPPORT = 0.64;
const PASSAGE_COVERAGE_WEIGHT = 0.6;
const ABSENT_TERM_PENALTY = 0.35;

/** Raises support by the total matched weight, so several rare terms outscore one. */
const MATCHED_WEIGHT_BONUS = { weight: 0.15, neutral: 1.2, max: 2.5 };

/** Adjustments to the support of a match that depends on the words of example questions. */
const EXAMPLE_ADJUSTMENTS = { base: -0.15, missingTerm: -0.2, scoreLead: 0.2 };

const MAX_INCIDENTAL_TERM_COUNT = 2;
const MIN_SCORE_SHARE = 0.24;
const MAX_SHORT_QUERY_WEIGHT = 1.5;
const MAX_STEM_ONLY_SHARE = 0.7;

/** Returns how completely a section and its best passage address the query; about 1 at best. */
export function measureSupport(query, { section, passageMatch }) {
  const matchedWeight = Math.min(
    passageMatch.coverage * query.totalWeight,
    MATCHED_WEIGHT_BONUS.max,
  );
  return (
    PASSAGE_COVERAGE_WEIGHT * passageMatch.coverage +
    (1 - PASSAGE_COVERAGE_WEIGHT) * measureCoverage(query, getSectionTerms(section)) +
    MATCHED_WEIGHT_BONUS.weight * (matchedWeight - MATCHED_WEIGHT_BONUS.neutral)
  );
}

/** Whether many sections score about as well as the best. Copies of its passage do not count. */
function isAmbiguous(query, [best, ...others]) {
  // A designator is exempt, because all sections that contain it refer to the same terminal.
  if (getNamedDesignators(query).length > 0) return false;
  const otherScoreSum = others
    .filter(({ passageMatch }) => passageMatch.passage.text !== best.passageMatch.passage.text)
    .reduce((sum, { score }) => sum + (score / best.score) ** 2, 0);
  return 1 / (1 + otherScoreSum) < MIN_SCORE_SHARE;
}

/** Whether a short query matches by a shared stem alone, as "jacking" shares that of "jack". */
function matchesByStemOnly({ terms, stemOnlyTerms, totalWeight }) {
  return (
    totalWeight < MAX_SHORT_QUERY_WEIGHT &&
    terms.some(
      ({ term, weight }) =>
        stemOnlyTerms.includes(term) && weight > totalWeight * MAX_STEM_ONLY_SHARE,
    )
  );
}

/**
 * Whether a passage about another subject contains a few of the query's terms by coincidence, as
 * "heats with gas or oil, and uses its compressor" contains "compressor oil".
 */
function isIncidentalMatch(query, { section, passageMatch }) {
  const { passage } = passageMatch;
  const specificTerms = query.terms.filter(({ isGeneric }) => !isGeneric);
  const matchedTerms = specificTerms.filter((term) => hasTerm(getContextTerms(passage), term));
  const isOnSubject = matchedTerms.some(
    (term) =>
      hasTerm(passage.titleTerms, term) || hasTerm(toTermLookup(passage.subjectTerms), term),
  );
  if (isOnSubject || matchedTerms.length > MAX_INCIDENTAL_TERM_COUNT) return false;
  const hasPhrase =
    specificTerms.length === 1 ||
    query.stepEquipmentSections.includes(section) ||
    query.bigrams.some((bigram) => hasBigram(passage, bigram));
  return matchedTerms.length < specificTerms.length || !hasPhrase;
}

/**
 * Examples widen a passage's vocabulary, which also raises its coverage of questions that it does
 * not answer. So a match that depends on them needs more support, and a lead over the next section.
 */
function getExampleAdjustment(query, [best, second]) {
  const { passage, coverage } = best.passageMatch;
  if (measureCoverage(query, getOwnTerms(passage)) === coverage) return 0;
  const missingWeights = query.terms
    .filter((term) => !term.isGeneric && !hasTerm(getContextTerms(passage), term))
    .map(({ weight }) => weight);
  return (
    EXAMPLE_ADJUSTMENTS.base +
    EXAMPLE_ADJUSTMENTS.missingTerm * Math.max(0, ...missingWeights) +
    EXAMPLE_ADJUSTMENTS.scoreLead * (1 - (second?.score ?? 0) / best.score)
  );
}

/**
 * Whether the first of `matches` meets the confidence threshold.
 * @param {import('./ranking.js').SectionMatch[]} matches Quotable matches, best first.
 */
export function isConfident(guideIndex, query, matches) {
  if (matches.length === 0 || query.terms.every((term) => term.isGeneric)) return false;
  if (matches[0].passageMatch.isExample) return true;
  const absentShare = 1 - measureCoverage(query, guideIndex.sectionCounts);
  const support = measureSupport(query, matches[0]) - ABSENT_TERM_PENALTY * absentShare;
  return (
    support + getExampleAdjustment(query, matches) >= MIN_SUPPORT &&
    !isIncidentalMatch(query, matches[0]) &&
    !isAmbiguous(query, matches) &&
    !matchesByStemOnly(query)
  );
}
