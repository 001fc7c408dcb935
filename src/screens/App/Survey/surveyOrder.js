import { COMMISSION_STEP_ID } from '@domain/steps';

/** Returns the step ids of a device's pages: its visible steps, then Commission. */
export function getPageIds(evaluation) {
  return [...evaluation.steps.map(({ step }) => step.id), COMMISSION_STEP_ID];
}

/** Returns the index of a step's page, or 0 when `stepId` is unknown or hidden. */
export function getPageIndex(evaluation, stepId) {
  return Math.max(getPageIds(evaluation).indexOf(stepId), 0);
}

/** Returns the step id `offset` pages from `stepId`, or `undefined` past either end. */
export function getAdjacentStepId(evaluation, stepId, offset) {
  return getPageIds(evaluation)[getPageIndex(evaluation, stepId) + offset];
}
