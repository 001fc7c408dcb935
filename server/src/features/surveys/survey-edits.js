import { AppError } from '../../infrastructure/errors.js';

// A survey is the steps of one equipment type, in order. Each function returns a new survey.

/** Returns the ids of the steps whose answers `step` refers to. */
function getReferencedIds({ showWhen, gapRule }) {
  return [showWhen?.stepId, gapRule?.stepId].filter(Boolean);
}

/** Follows a choice's renamed options, and fails if the step could no longer be shown. */
function updateCondition(step, choice, renamedOptions) {
  if (step.showWhen?.stepId !== choice.id) return step;
  const options = step.showWhen.options
    .map((option) => renamedOptions.get(option) ?? option)
    .filter((option) => choice.options.includes(option));
  if (options.length === 0) throw new AppError('option_in_use', { stepLabel: step.label });
  return { ...step, showWhen: { ...step.showWhen, options } };
}

/**
 * Replaces the step with the same id, or appends it. A serial step takes that role from the others.
 * @param {Map<string, string>} renamedOptions a choice's new option texts, by their former texts
 */
export function putStep(survey, step, renamedOptions) {
  const isNew = survey.every(({ id }) => id !== step.id);
  return (isNew ? [...survey, step] : survey).map((other) => {
    if (other.id === step.id) return step;
    const isSerial = other.isSerial && !step.isSerial;
    return updateCondition({ ...other, isSerial }, step, renamedOptions);
  });
}

/** Swaps a step with its neighbour. `offset` is -1 for the previous one and 1 for the next. */
export function moveStep(survey, step, offset) {
  const firstIndex = survey.indexOf(step) + Math.min(offset, 0);
  const [first, second] = [survey[firstIndex], survey[firstIndex + 1]];
  if (!first || !second) return survey;
  if (second.showWhen?.stepId === first.id) {
    throw new AppError('step_order_fixed', { stepLabel: second.label, choiceLabel: first.label });
  }
  return survey.toSpliced(firstIndex, 2, second, first);
}

/** Inserts a copy after the step. */
export function duplicateStep(survey, step, copyId) {
  return survey.toSpliced(survey.indexOf(step) + 1, 0, { ...step, id: copyId, isSerial: false });
}

export function removeStep(survey, step) {
  if (step.isSerial) throw new AppError('serial_step_required');
  const dependent = survey.find((other) => getReferencedIds(other).includes(step.id));
  if (dependent) throw new AppError('step_in_use', { stepLabel: dependent.label });
  return survey.filter((other) => other !== step);
}
