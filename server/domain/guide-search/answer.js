import { isConfident, isQuotable, measureSupport } from './confidence.js';
import { parseQuestion } from './query.js';
import { compareScores, rankSections } from './ranking.js';

const STEP_SECTION_BOOST = 3;
const STEP_CHAPTER_BOOST = 1.15;

/** How far a cited section's support may fall below that of the best match. */
const MAX_SUPPORT_DEFICIT = 0.15;
const MIN_CITATION_SCORE_RATIO = 0.8;
const MAX_CITATION_COUNT = 2;

function getStepBoost(section, stepSection) {
  if (section === stepSection) return STEP_SECTION_BOOST;
  return section.chapter && section.chapter === stepSection?.chapter ? STEP_CHAPTER_BOOST : 1;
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
  const matches = rankSections(guideIndex, query).filter((match) =>
    isQuotable(guideIndex, query, match),
  );
  // Confidence is decided without the step, so the step cannot make a question look answered.
  if (!isConfident(guideIndex, query, matches)) {
    return { answer: null, citations: [], passages: [] };
  }

  const stepSection = guideIndex.sections.get(stepSectionId);
  const minSupport = measureSupport(query, matches[0]) - MAX_SUPPORT_DEFICIT;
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
