import { removeUnstorableCharacters } from '../../../domain/text.js';
import { findSaveAnswerError } from '../../../domain/write-guards.js';
import { AppError } from '../../infrastructure/errors.js';

function hasUnstorableText(value) {
  if (typeof value === 'string') return removeUnstorableCharacters(value) !== value;
  return value !== null && Object.values(value).some(hasUnstorableText);
}

/**
 * Runs the domain's guard, and then checks that the server can store the value.
 * @returns {AppError | null} the reason why the item cannot be saved
 */
export function validateAnswerItem(editingState, device, item) {
  const error = findSaveAnswerError(editingState, device, item);
  if (error) return new AppError(error.code, error.details);
  return hasUnstorableText(item.value)
    ? new AppError('answer_not_storable', { stepId: item.stepId })
    : null;
}
