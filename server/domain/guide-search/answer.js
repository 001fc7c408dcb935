import { getSectionTerms } from './bm25.js';
import { isConfident, measureSupport } from './confidence.js';
import { hasTerm } from './coverage.js';
import { isDefinition, isDesignatorQuery } from './designators.js';
import { parseQuestion } from './query.js';
import { quoteMatch } from './quotation.js';
import { rankSections } from './ranking.js';
import { createScope, getPassageEquipment, getSectionBoost, isPassageInScope } from './scope.js';

/** How far a cited section's support may fall below that of the best match. */
const MAX_SUPPORT_DEFICIT = 0.15;
const MIN_CITATION_SCORE_RATIO = 0.8;
const MAX_CITATION_COUNT = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Whether the step's section replaces the best match, which may describe another variant. */
function overridesBestMatch(query, stepMatch, bestMatch) {
  if (stepMatch === bestMatch) return false;
  if (!isDesignatorQuery(query))
    return stepMatch.score >= bestMatch.score * MIN_CITATION_SCORE_RATIO;
  return (
    stepMatch.passageMatch.passage.kind !== 'image' ||
    !isDefinition(query, bestMatch.passageMatch.passage)
  );
}

function selectCitedMatches(query, { stepSectionId }, matches) {
  const minSupport = measureSupport(query, matches[0]) - MAX_SUPPORT_DEFICIT;
  const candidates = matches.filter((match) => measureSupport(query, match) >= minSupport);
  const stepMatch = candidates.find(({ section }) => section.id === stepSectionId);
  if (stepMatch && overridesBestMatch(query, stepMatch, matches[0])) return [stepMatch];
  return candidates
    .filter(({ score }) => score >= candidates[0].score * MIN_CITATION_SCORE_RATIO)
    .slice(0, MAX_CITATION_COUNT);
}

/**
 * Returns the ids of the first sections that contain a specific term of the query, or the step's
 * section when the query has no such term.
 */
function selectSuggestions(query, { stepSectionId, equipmentBySectionId }, matches) {
  const specificTerms = query.terms.filter(({ isGeneric }) => !isGeneric);
  if (specificTerms.length === 0)
    return equipmentBySectionId.has(stepSectionId) ? [stepSectionId] : [];
  return matches
    .filter(({ section }) => specificTerms.some((term) => hasTerm(getSectionTerms(section), term)))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ section }) => section.id);
}

function getQuote({ section, passageMatch }) {
  return { sectionId: section.id, title: section.title, text: passageMatch.passage.text };
}

function getPassageReference({ section, passageMatch }) {
  return { sectionId: section.id, passageIndex: passageMatch.passage.passageIndex };
}

/** Ranks the sections by their passages about the question's equipment. */
function rankForQuestion(guideIndex, question) {
  const scope = createScope(guideIndex, question);
  const query = parseQuestion(guideIndex, question.text, scope);
  const isInScope = (section, passage) => isPassageInScope(scope, query, section, passage);
  const rankedMatches = rankSections(guideIndex, query, {
    getBoost: (sectionId) => getSectionBoost(scope, query, sectionId),
    includesPassage: isInScope,
  });
  return { scope, query, isInScope, rankedMatches };
}

/**
 * Answers with a quotation from the guide, or with null below the confidence threshold.
 * @param {import('./guide-index.js').GuideIndex} guideIndex
 * @param {object} question
 * @param {string} question.text
 * @param {object[]} [question.steps] The template's steps, of all equipment types.
 * @param {string|null} [question.stepId] The step on which it is asked.
 * @param {string|null} [question.stepSectionId] Defaults to the step's section.
 * @param {string|null} [question.equipmentType] Defaults to that of the step, or of its section.
 * @returns {{ answer: string|null, citations: string[], equipmentTypes: string[],
 *   passages: { sectionId: string, passageIndex: number }[], suggestions: string[],
 *   quotes: import('../conversation.js').Quote[] }} Citations, passages and quotes are
 *   best first, and `answer` starts with the plain text of the first passage. `equipmentTypes` is
 *   empty for a general answer. `suggestions` are the closest sections when there is no answer.
 */
export function answerQuestion(guideIndex, question) {
  const { scope, query, isInScope, rankedMatches } = rankForQuestion(guideIndex, question);
  const matches = rankedMatches.filter(({ passageMatch }) => passageMatch?.isEligible);

  if (!isConfident(guideIndex, query, matches)) {
    const suggestions = selectSuggestions(query, scope, rankedMatches);
    return {
      answer: null,
      citations: [],
      passages: [],
      quotes: [],
      equipmentTypes: [],
      suggestions,
    };
  }

  const citedMatches = selectCitedMatches(query, scope, matches);
  const { section, passageMatch } = citedMatches[0];
  return {
    answer: quoteMatch(query, citedMatches[0], (passage) => isInScope(section, passage)),
    citations: citedMatches.map((match) => match.section.id),
    passages: citedMatches.map(getPassageReference),
    quotes: citedMatches.map(getQuote),
    equipmentTypes: getPassageEquipment(scope, query, section, passageMatch.passage),
    suggestions: [],
  };
}

/**
 * Lists the closest passage of each section that matches `question`, which is as for
 * `answerQuestion`. A passage about other equipment is never listed.
 * @returns {{ sectionId: string, passageIndex: number, text: string }[]}
 */
export function listClosestPassages(guideIndex, question) {
  return rankForQuestion(guideIndex, question)
    .rankedMatches.filter(({ passageMatch }) => passageMatch?.isEligible)
    .map((match) => ({ ...getPassageReference(match), text: match.passageMatch.passage.text }));
}
