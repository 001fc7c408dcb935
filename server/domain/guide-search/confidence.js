import { getNamedDesignators } from './designators.js';
import { hasTerm, measureCoverage } from './ranking.js';

// Every measure here is a share or a scaled weight, never a raw BM25 score, so the thresholds do
// not depend on the size of the guide.

const MIN_SUPPORT = 0.64;
const PASSAGE_COVERAGE_WEIGHT = 0.6;
const ABSENT_TERM_PENALTY = 0.35;

/** Raises support by the total matched weight, so several rare terms outscore one. */
const MATCHED_WEIGHT_BONUS = { weight: 0.15, neutral: 1.2, max: 2.5 };

const MAX_INCIDENTAL_TERM_COUNT = 2;
const MIN_SCORE_SHARE = 0.24;
const MAX_SHORT_QUERY_WEIGHT = 1.5;
const MAX_STEM_ONLY_SHARE = 0.7;

/** Whether the passage is about other equipment than the query: a gateway, not a thermostat. */
function isAboutOtherEquipment({ equipmentTerms }, query, { section, passageMatch }) {
  const namedTerms = query.terms
    .filter(({ term }) => equipmentTerms.has(term))
    .flatMap(({ term, alternatives }) => [term, ...alternatives]);
  return (
    namedTerms.length > 0 &&
    section.chapterTerms.some((term) => equipmentTerms.has(term)) &&
    !namedTerms.some((term) => passageMatch.passage.contextTerms.has(term))
  );
}

/** Whether a section match may be quoted at all, whatever its score. */
export function isQuotable(guideIndex, query, match) {
  return (
    match.passageMatch !== null &&
    match.passageMatch.isEligible &&
    !isAboutOtherEquipment(guideIndex, query, match)
  );
}

/** Returns how completely a section and its best passage address the query; about 1 at best. */
export function measureSupport(query, { section, passageMatch }) {
  const matchedWeight = Math.min(
    passageMatch.coverage * query.totalWeight,
    MATCHED_WEIGHT_BONUS.max,
  );
  return (
    PASSAGE_COVERAGE_WEIGHT * passageMatch.coverage +
    (1 - PASSAGE_COVERAGE_WEIGHT) * measureCoverage(query, section.terms) +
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
function isIncidentalMatch(query, { titleTerms, subjectTerms, contextTerms, bigrams }) {
  const specificTerms = query.terms.filter(({ isGeneric }) => !isGeneric);
  const matchedTerms = specificTerms.filter((term) => hasTerm(contextTerms, term));
  const isOnSubject = matchedTerms.some(
    (term) => hasTerm(titleTerms, term) || hasTerm(subjectTerms, term),
  );
  if (isOnSubject || matchedTerms.length > MAX_INCIDENTAL_TERM_COUNT) return false;
  const hasPhrase =
    specificTerms.length === 1 || query.bigrams.some((bigram) => bigrams.includes(bigram));
  return matchedTerms.length < specificTerms.length || !hasPhrase;
}

/**
 * Whether the first of `matches` meets the confidence threshold.
 * @param {import('./ranking.js').SectionMatch[]} matches Quotable matches, best first.
 */
export function isConfident(guideIndex, query, matches) {
  if (matches.length === 0 || query.terms.every((term) => term.isGeneric)) return false;
  const absentShare = 1 - measureCoverage(query, guideIndex.sectionCounts);
  const support = measureSupport(query, matches[0]) - ABSENT_TERM_PENALTY * absentShare;
  return (
    support >= MIN_SUPPORT &&
    !isIncidentalMatch(query, matches[0].passageMatch.passage) &&
    !isAmbiguous(query, matches) &&
    !matchesByStemOnly(query)
  );
}
