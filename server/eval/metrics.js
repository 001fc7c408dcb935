import { answerQuestion, buildGuideIndex, searchGuide } from '../domain/guide-search/index.js';

/**
 * @typedef {object} LabelledQuestion
 * @property {string} text
 * @property {string[]} sectionIds The sections that answer it; empty when none does.
 * @property {string[]} [excerpts] An answer has the right passage when it contains one of these.
 * @property {string} [stepId] The template step on which it is asked.
 * @property {string} [stepSectionId] The section of that step, in a set with no template.
 * @property {boolean} [namesEquipment] Whether a question on a step names any equipment.
 *
 * @typedef {{ count: number, total: number }} Ratio
 */

/** Returns the equipment types that the guide's author gave a section; none when it is general. */
function getMarkedTypes(sections, sectionId) {
  const { equipmentTypes, chapter } = sections.find(({ id }) => id === sectionId);
  const marked = sections.find((other) => other.chapter === chapter && other.chapterEquipmentTypes);
  return equipmentTypes ?? marked?.chapterEquipmentTypes ?? [];
}

function isAboutOtherEquipment(sections, step, { citations, equipmentTypes }) {
  return [equipmentTypes, ...citations.map((id) => getMarkedTypes(sections, id))].some(
    (types) => types.length > 0 && !types.includes(step.equipmentType),
  );
}

function runQuestion(guideIndex, { sections, steps }, question) {
  const startMs = performance.now();
  const result = answerQuestion(guideIndex, { ...question, steps });
  const durationMs = performance.now() - startMs;
  const { answer, citations, suggestions } = result;
  const isLabelled = (sectionId) => question.sectionIds.includes(sectionId);
  const rank = searchGuide(guideIndex, question.text).findIndex(({ sectionId }) =>
    isLabelled(sectionId),
  );
  const step = steps.find(({ id }) => id === question.stepId);
  const dependsOnStep = step !== undefined && !question.namesEquipment;
  return {
    isAnswerable: question.sectionIds.length > 0,
    isAnswered: answer !== null,
    isCorrect: isLabelled(citations[0]),
    isCitedOrSuggested: [...citations, ...suggestions].some(isLabelled),
    hasExcerpt: question.excerpts?.some((excerpt) => answer?.includes(excerpt)),
    dependsOnStep,
    isAboutOtherEquipment: dependsOnStep && isAboutOtherEquipment(sections, step, result),
    rank: rank === -1 ? Infinity : rank + 1,
    durationMs,
  };
}

function getRatio(results, predicate) {
  return { count: results.filter(predicate).length, total: results.length };
}

function removeAnnotations({ id, title, chapter, body }) {
  return { id, title, chapter, body };
}

/**
 * Runs every question against `sections`. An answer is correct when its first citation is labelled.
 * @param {LabelledQuestion[]} questions
 * @param {{ steps?: object[], isPlain?: boolean }} [options] With `isPlain`, the sections are
 *   indexed without their examples and equipment marks.
 */
export function measureQuestions(sections, questions, { steps = [], isPlain = false } = {}) {
  const guideIndex = buildGuideIndex(isPlain ? sections.map(removeAnnotations) : sections);
  const results = questions.map((question) =>
    runQuestion(guideIndex, { sections, steps }, question),
  );
  const answerable = results.filter((result) => result.isAnswerable);
  const unanswerable = results.filter((result) => !result.isAnswerable);
  const answered = answerable.filter((result) => result.isAnswered);
  const onStep = results.filter((result) => result.dependsOnStep);
  const durationsMs = results.map((result) => result.durationMs).sort((a, b) => a - b);
  return {
    top1: getRatio(answerable, (result) => result.rank === 1),
    top3: getRatio(answerable, (result) => result.rank <= 3),
    coverage: getRatio(answerable, (result) => result.isAnswered),
    precision: getRatio(answered, (result) => result.isCorrect),
    correctAnswers: getRatio(answerable, (result) => result.isCorrect),
    correctPassages: getRatio(
      results.filter((result) => result.hasExcerpt !== undefined),
      (result) => result.isCorrect && result.hasExcerpt,
    ),
    citedOrSuggested: getRatio(answerable, (result) => result.isCitedOrSuggested),
    falseAnswers: getRatio(unanswerable, (result) => result.isAnswered),
    correctOnStep: getRatio(
      onStep.filter((result) => result.isAnswerable),
      (result) => result.isCorrect,
    ),
    otherEquipment: getRatio(onStep, (result) => result.isAboutOtherEquipment),
    p95Ms: durationsMs[Math.ceil(durationsMs.length * 0.95) - 1],
  };
}

/**
 * Removes each `fold` of sections in turn, and asks the questions that only that fold answers.
 * @returns {Ratio} How many of these on-topic, unanswerable questions were answered.
 */
export function measureRemovedFolds(sections, questions) {
  const folds = new Set(sections.map(({ fold }) => fold).filter((fold) => fold !== undefined));
  const answers = [...folds].flatMap((fold) => {
    const guideIndex = buildGuideIndex(sections.filter((section) => section.fold !== fold));
    return questions
      .filter(({ sectionIds }) => sectionIds.length > 0)
      .filter(({ sectionIds }) => !sectionIds.some((id) => guideIndex.sections.has(id)))
      .map((question) => answerQuestion(guideIndex, question).answer);
  });
  return getRatio(answers, (answer) => answer !== null);
}
