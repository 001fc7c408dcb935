import { parseQuestion } from './query.js';
import { compareScores, measureCoverage, rankSections } from './ranking.js';
import { P } from './tuning.js';

const MAX_CITATION_COUNT = 2;
const MIN_CITATION_SCORE_RATIO = 0.8;

/** Returns how completely a section, and one passage in it, address the query, from 0 to 1. */
function measureSupport(query, { section, passageMatch }) {
  if (!passageMatch?.hasDesignators) return -Infinity;
  const sectionCoverage = measureCoverage(query, (term) => section.terms.has(term));
  return (
    (1 - P.wp) * sectionCoverage + P.wp * passageMatch.coverage + P.wb * passageMatch.bigramCoverage
  );
}

function isConfident(guideIndex, query, [best, runnerUp]) {
  if (!best || query.terms.every((term) => term.isGeneric)) return false;
  const margin = runnerUp ? 1 - runnerUp.score / best.score : 0;
  const unknownWeight = 1 - measureCoverage(query, (term) => guideIndex.sectionCounts.has(term));
  return (
    measureSupport(query, best) + P.wm * Math.min(margin, P.mcap ?? 0.5) - P.unk * unknownWeight >=
    P.thr
  );
}

function getStepBoost(section, stepSection) {
  if (section === stepSection) return P.step;
  return section.chapter && section.chapter === stepSection?.chapter ? P.stepChapter : 1;
}

/** A passage that ends in a colon is incomplete without the list that it introduces. */
function quotePassage({ section, passageMatch: { passage } }) {
  const nextPassage = section.passages[passage.passageIndex + 1];
  const isIntroduction = passage.text.endsWith(':') && nextPassage?.kind === 'list';
  return isIntroduction ? `${passage.text}\n${nextPassage.text}` : passage.text;
}

/**
 * Answers with a quotation from the guide, or with null below the confidence threshold.
 * @param {import('./guide-index.js').GuideIndex} guideIndex
 * @param {{ text: string, stepSectionId?: string|null }} question
 * @returns {{ answer: string|null, citations: string[],
 *   passages: { sectionId: string, passageIndex: number }[] }} Citations are best first, and
 *   `answer` is the plain text of the first passage.
 */
export function answerQuestion(guideIndex, { text, stepSectionId }) {
  const query = parseQuestion(guideIndex, text);
  const matches = rankSections(guideIndex, query);
  // Confidence is decided without the step, so the step cannot make a question look answered.
  if (!isConfident(guideIndex, query, matches)) {
    return { answer: null, citations: [], passages: [] };
  }

  const stepSection = guideIndex.sections.get(stepSectionId);
  const minSupport = measureSupport(query, matches[0]) - (P.slack ?? 0.15);
  const candidates = matches
    .filter((match) => measureSupport(query, match) >= minSupport)
    .map((match) => ({ ...match, score: match.score * getStepBoost(match.section, stepSection) }))
    .sort(compareScores);
  const citedMatches = candidates
    .filter(({ score }) => score >= candidates[0].score * MIN_CITATION_SCORE_RATIO)
    .slice(0, MAX_CITATION_COUNT);

  return {
    answer: quotePassage(citedMatches[0]),
    citations: citedMatches.map(({ section }) => section.id),
    passages: citedMatches.map(({ section, passageMatch }) => ({
      sectionId: section.id,
      passageIndex: passageMatch.passage.passageIndex,
    })),
  };
}
