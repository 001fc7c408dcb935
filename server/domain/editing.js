import { canChangeDevices, isInstallReturned } from './install-status.js';
import { getControllingStepIds } from './steps.js';

const listReturnFlags = (flags, deviceId) =>
  flags.filter((flag) => flag.kind === 'return' && flag.deviceId === deviceId);

export function hasReturnFlag(flags, deviceId) {
  return listReturnFlags(flags, deviceId).length > 0;
}

/**
 * In a returned install, only the flagged steps and the steps that depend on them are editable. A
 * flag on a device that was left out reopens all of it, and a replacement reopens its serial.
 * @param {import('./write-guards.js').EditingState} editingState
 * @param {string} deviceId
 * @param {string} stepId
 */
export function isStepEditable({ status, flags, steps, incidents = [] }, deviceId, stepId) {
  if (!isInstallReturned(status)) return canChangeDevices(status);
  const hasIncident = (kind) =>
    incidents.some((incident) => incident.kind === kind && incident.deviceId === deviceId);
  const isSerialStep = steps.some(({ id, isSerial }) => id === stepId && isSerial);
  if (hasIncident('not_installed') || (isSerialStep && hasIncident('replacement'))) {
    return hasReturnFlag(flags, deviceId);
  }
  const reopeningIds = [stepId, ...getControllingStepIds(steps, stepId)];
  return listReturnFlags(flags, deviceId).some((flag) => reopeningIds.includes(flag.stepId));
}
