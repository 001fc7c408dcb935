import { findAnswerShapeError } from '../../../domain/answer-shape.js';
import { isStepEditable } from '../../../domain/editing.js';
import { AppError } from '../../infrastructure/errors.js';
import { createLockedError } from '../installs/access.js';
import { findDeviceStep } from '../templates/service.js';

const NUL_OR_UNPAIRED_SURROGATE = /[\0\p{Cs}]/u;

function hasUnstorableText(value) {
  if (typeof value === 'string') {
    return NUL_OR_UNPAIRED_SURROGATE.test(value);
  }
  return value !== null && Object.values(value).some(hasUnstorableText);
}

/**
 * Returns why the item can't be saved, or null. An invalid value, such as a setpoint out of range,
 * is not a reason: it is saved, and counts as blank.
 * @param {object} editingState from `getEditingState`
 * @param {object | undefined} device from `getDeviceStates`
 * @returns {AppError | null}
 */
export function validateAnswerItem(editingState, device, { deviceId, stepId, value }) {
  if (!device) {
    return new AppError('device_not_found', { deviceId });
  }
  const step = findDeviceStep(editingState.steps, device, stepId);
  if (!step) {
    return new AppError('step_not_found', { stepId });
  }
  if (!isStepEditable(editingState, deviceId, stepId)) {
    return createLockedError(editingState);
  }
  const shapeError = findAnswerShapeError(step, value);
  if (shapeError) {
    const { code, ...details } = shapeError;
    return new AppError(code, { stepId, ...details });
  }
  return hasUnstorableText(value) ? new AppError('answer_not_storable', { stepId }) : null;
}
