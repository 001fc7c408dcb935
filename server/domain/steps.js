/** Identifies the last page of every device survey, which is not a template step. */
export const COMMISSION_STEP_ID = 'commission';

/** Returns the template steps of one equipment type, in survey order. */
export function getStepsOfType(steps, equipmentType) {
  return steps
    .filter((step) => step.equipmentType === equipmentType)
    .sort((first, second) => first.order - second.order);
}

/** Returns the step with `stepId` in the device's survey, or `undefined`. */
export function findDeviceStep(steps, { equipmentType }, stepId) {
  return steps.find((step) => step.id === stepId && step.equipmentType === equipmentType);
}

/**
 * Returns the steps whose condition holds. A step that depends on a hidden step is hidden too.
 * @param {object[]} deviceSteps one equipment type's steps, in survey order
 * @param {(stepId: string) => unknown} getValue returns the device's answer to a step
 */
export function getVisibleSteps(deviceSteps, getValue) {
  const visibleSteps = [];
  for (const step of deviceSteps) {
    const { showWhen } = step;
    const isVisible =
      !showWhen ||
      (visibleSteps.some(({ id }) => id === showWhen.stepId) &&
        showWhen.options.includes(getValue(showWhen.stepId)));
    if (isVisible) visibleSteps.push(step);
  }
  return visibleSteps;
}

/**
 * Counts the steps that the survey can still reach, assuming that each unanswered choice takes its
 * longest branch. So answering a choice never increases the count.
 * @param {object[]} deviceSteps one equipment type's steps
 * @param {(stepId: string) => unknown} getValue returns the device's answer to a step
 */
export function countLongestPath(deviceSteps, getValue) {
  const countSteps = (steps) => steps.reduce((sum, step) => sum + 1 + countDependents(step), 0);

  function countDependents({ id, kind, options }) {
    if (kind !== 'choice') return 0;
    const dependents = deviceSteps.filter(({ showWhen }) => showWhen?.stepId === id);
    const possibleOptions = options.includes(getValue(id)) ? [getValue(id)] : options;
    return Math.max(
      ...possibleOptions.map((option) =>
        countSteps(dependents.filter(({ showWhen }) => showWhen.options.includes(option))),
      ),
    );
  }

  return countSteps(deviceSteps.filter(({ showWhen }) => !showWhen));
}

/** Returns the ids of the choices that a step depends on, directly or not, nearest first. */
export function getControllingStepIds(steps, stepId) {
  const controllingId = steps.find((step) => step.id === stepId)?.showWhen?.stepId;
  return controllingId ? [controllingId, ...getControllingStepIds(steps, controllingId)] : [];
}

/** Lists the example photos of a template's steps, each once. */
export function listExamplePhotos(steps) {
  const photos = steps.map(({ examplePhoto }) => examplePhoto).filter(Boolean);
  return [...new Map(photos.map((photo) => [photo.key, photo])).values()];
}
