import { parseIdentifier } from '../../../domain/identifier.js';
import { findSaveAnswerError } from '../../../domain/write-guards.js';
import { AppError } from '../../infrastructure/errors.js';
import { runWithMatchTimeout } from '../templates/unsafe-patterns.js';

const NUL_OR_UNPAIRED_SURROGATE = /[\0\p{Cs}]/u;

function hasUnstorableText(value) {
  if (typeof value === 'string') return NUL_OR_UNPAIRED_SURROGATE.test(value);
  return value !== null && Object.values(value).some(hasUnstorableText);
}

/** Every later evaluation of the install would match a stored value again. */
function exceedsMatchTimeout({ steps }, { stepId, value }) {
  const pattern = steps.find(({ id }) => id === stepId)?.pattern;
  if (!pattern || typeof value !== 'string') return false;
  return runWithMatchTimeout(pattern, () => parseIdentifier(value, pattern)) === undefined;
}

/**
 * Runs the domain's guard, and then checks that the server can match and store the value.
 * @returns {AppError | null} the reason why the item cannot be saved
 */
export function validateAnswerItem(editingState, device, item) {
  const error = findSaveAnswerError(editingState, device, item);
  if (error) return new AppError(error.code, error.details);
  if (exceedsMatchTimeout(editingState, item))
    return new AppError('answer_malformed', { stepId: item.stepId });
  return hasUnstorableText(item.value)
    ? new AppError('answer_not_storable', { stepId: item.stepId })
    : null;
}
