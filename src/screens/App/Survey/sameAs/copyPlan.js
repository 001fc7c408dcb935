import { validateAnswer } from '@domain/answer';
import { getVisibleSteps } from '@domain/steps';

import { getDevicesAfter } from '../surveyOrder';

const COPYABLE_KINDS = ['wiring', 'setpoint', 'choice'];

/** Identifiers, photos, notes and functional checks are device-specific, so they are not copied. */
export function isStepCopyable(step) {
  return COPYABLE_KINDS.includes(step.kind) && !step.isFunctionalCheck;
}

function findValidStep(evaluation, stepId) {
  return evaluation.steps.find(({ step, status }) => step.id === stepId && status === 'valid');
}

/** Returns the other finished devices that answered `stepId`, nearest preceding device first. */
export function findCopySources(installEvaluation, deviceId, stepId) {
  return getDevicesAfter(installEvaluation, deviceId)
    .filter((evaluation) => evaluation.blankCount === 0 && findValidStep(evaluation, stepId))
    .reverse();
}

/**
 * Returns the source's step evaluations to copy, in survey order. The destination's answers are
 * kept, valid or not and visible or not. A step that they hide, or that is read-only, is left out.
 * @param {import('@domain/evaluation').DeviceEvaluation} source
 * @param {{ stepId: string, value: unknown }[]} destinationAnswers
 * @param {string[]} editableStepIds
 */
function planCopy(source, destinationAnswers, editableStepIds) {
  const findAnswer = (stepId) => destinationAnswers.find((answer) => answer.stepId === stepId);
  const isEmpty = (step) =>
    validateAnswer(step, findAnswer(step.id)?.value ?? null).status === 'empty';
  const candidates = source.steps.filter(
    ({ step, status }) =>
      status === 'valid' &&
      isStepCopyable(step) &&
      editableStepIds.includes(step.id) &&
      isEmpty(step),
  );
  const getValue = (stepId) =>
    (candidates.find(({ step }) => step.id === stepId) ?? findAnswer(stepId))?.value;
  const visibleSteps = getVisibleSteps(
    source.steps.map(({ step }) => step),
    getValue,
  );
  return candidates.filter(({ step }) => visibleSteps.includes(step));
}

/**
 * Returns one plan for each distinct set of values, from the first source that has it.
 * @returns {{ device: object, copies: import('@domain/evaluation').StepEvaluation[] }[]}
 */
export function planDistinctCopies(sources, destinationAnswers, editableStepIds) {
  const plansByValues = new Map();
  for (const source of sources) {
    const copies = planCopy(source, destinationAnswers, editableStepIds);
    const key = JSON.stringify(copies.map(({ step, value }) => [step.id, value]));
    if (copies.length > 0 && !plansByValues.has(key))
      plansByValues.set(key, { device: source.device, copies });
  }
  return [...plansByValues.values()];
}
