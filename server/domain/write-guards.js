/**
 * The checks on a technician's writes. The app runs them before it saves an edit, and the server
 * before it applies one. Each returns an error code with its details, or `null` to allow the write.
 *
 * @typedef {{ code: string, details?: object }} WriteError
 * @typedef {{ status: string, steps: object[], flags: object[], incidents: object[] }} EditingState
 * @typedef {{ equipmentType: string, isRemoved?: boolean } | null | undefined} TargetDevice nullish
 *   when it is unknown
 */
import { findAnswerShapeError } from './answer-shape.js';
import { isStepEditable } from './editing.js';
import { canChangeDevices, isInstallOpen } from './install-status.js';
import { LIMITS } from './limits.js';
import { findDeviceStep } from './steps.js';
import { isSignatureNamed } from './submit.js';

export function getLockedError(status) {
  return { code: isInstallOpen(status) ? 'step_not_editable' : 'install_read_only' };
}

function findLimitError(code, count, limit) {
  return count > limit ? { code, details: { limit } } : null;
}

/** Checks a commissioning request, a signature or a submit. */
export function findInstallWriteError({ status }) {
  return isInstallOpen(status) ? null : getLockedError(status);
}

/** @param {{ managerName: string } | null | undefined} signature the stored one with the same id */
export function findSignatureNameError(signature, managerName) {
  const isRenamed =
    isSignatureNamed(signature) && signature.managerName.trim() !== managerName.trim();
  return isRenamed ? { code: 'signature_name_locked' } : null;
}

export function findRenameDeviceError({ status }) {
  return canChangeDevices(status) ? null : getLockedError(status);
}

/** @param {number} deviceCount the install's device count, the new devices included */
export function findAddDevicesError(install, deviceCount) {
  return (
    findRenameDeviceError(install) ??
    findLimitError('too_many_devices', deviceCount, LIMITS.devicesPerInstall)
  );
}

export function findDeleteDeviceError(install, { origin }) {
  return (
    findRenameDeviceError(install) ??
    (origin === 'technician' ? null : { code: 'device_not_deletable' })
  );
}

function findStepError(editingState, device, { deviceId, stepId }, isExpectedStep = Boolean) {
  if (!device) return { code: 'device_not_found', details: { deviceId } };
  const step = findDeviceStep(editingState.steps, device, stepId);
  if (!isExpectedStep(step)) return { code: 'step_not_found', details: { stepId } };
  // Work on a removed device is kept for the office, and cannot affect a review.
  return device.isRemoved || isStepEditable(editingState, deviceId, stepId)
    ? null
    : getLockedError(editingState.status);
}

function findValueError(step, value) {
  const { code, ...details } = findAnswerShapeError(step, value) ?? {};
  return code ? { code, details: { stepId: step.id, ...details } } : null;
}

/**
 * An invalid value, such as a setpoint out of range, is allowed: it is saved, and counts as blank.
 * @param {EditingState} editingState
 * @param {TargetDevice} device
 * @param {{ deviceId: string, stepId: string, value: unknown }} answer
 * @returns {WriteError | null}
 */
export function findSaveAnswerError(editingState, device, answer) {
  return (
    findStepError(editingState, device, answer) ??
    findValueError(findDeviceStep(editingState.steps, device, answer.stepId), answer.value)
  );
}

/**
 * @param {EditingState} editingState
 * @param {TargetDevice} device
 * @param {{ deviceId: string, stepId: string }} photo
 * @returns {WriteError | null}
 */
export function findDeletePhotoError(editingState, device, photo) {
  return findStepError(editingState, device, photo, (step) => step?.kind === 'photo');
}

/** @param {number} photoCount the step's photo count, the new photo included */
export function findAddPhotoError(editingState, device, photo, photoCount) {
  return (
    findDeletePhotoError(editingState, device, photo) ??
    findLimitError('too_many_photos', photoCount, LIMITS.photosPerStep)
  );
}
