import { isConfident, isQuotable, measureSupport } from './confidence.js';
import { parseQuestion } from './query.js';
import { quoteMatch } from './quotation.js';
import { compareScores, rankSections } from './ranking.js';

const STEP_SECTION_BOOST = 2;

/** How far a cited section's support may fall below that of the best match. */
const MAX_SUPPORT_DEFICIT = 0.15;
const MIN_CITATION_SCORE_RATIO = 0.8;
const MAX_CITATION_COUNT = 2;

/**
 * Answers with a quotation from the guide, or with null below the confidence threshold.
 * @param {import('./guide-index.js').GuideIndex} guideIndex
 * @param {{ text: string, stepSectionId?: string|null }} question
 * @returns {{ answer: string|null, citations: string[],
 *   passages: { sectionId: string, passageIndex: number }[] }} Citations are best first, and
 *   `answer` starts with the plain text of the first passage.
 */
export function answerQuestion(guideIndex, { text, stepSectionId }) {
  const query = parseQuestion(guideIndex, text);
  const matches = rankSections(guideIndex, query).filter((match) =>
    isQuotable(guideIndex, query, match),
  );
  // Confidence is decided without the step, so the step cannot make a question look answered.
  if (!isConfident(guideIndex, query, matches)) {
    return { answer: null, citations: [], passages: [] };
  }

  const minSupport = measureSupport(query, matches[0]) - MAX_SUPPORT_DEFICIT;
  const candidates = matches
    .filter((match) => measureSupport(query, match) >= minSupport)
    .map((match) =>
      match.section.id === stepSectionId
        ? { ...match, score: match.score * STEP_SECTION_BOOST }
        : match,
    )
    .sort(compareScores);
  const citedMatches = candidates
    .filter(({ score }) => score >= candidates[0].score * MIN_CITATION_SCORE_RATIO)
    .slice(0, MAX_CITATION_COUNT);

  return {
    answer: quoteMatch(query, citedMatches[0]),
    citations: citedMatches.map(({ section }) => section.id),
    passages: citedMatches.map(({ section, passageMatch }) => ({
      sectionId: section.id,
      passageIndex: passageMatch.passage.passageIndex,
    })),
  };
}
