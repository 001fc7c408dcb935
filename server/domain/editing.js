import { getControllingStepIds } from './steps.js';

/** Devices can be added, renamed and deleted until the first submission. */
export function canChangeDevices(status) {
  return status === 'assigned' || status === 'in_progress';
}

/** An open install can be commissioned, signed and submitted. */
export function isInstallOpen(status) {
  return canChangeDevices(status) || status === 'returned';
}

/**
 * In a returned install, only the flagged steps and the steps that depend on them are editable.
 * @param {{ status: string, flags: object[], steps: object[] }} install
 * @param {string} deviceId
 * @param {string} stepId
 */
export function isStepEditable({ status, flags, steps }, deviceId, stepId) {
  if (status !== 'returned') return canChangeDevices(status);
  const reopeningIds = [stepId, ...getControllingStepIds(steps, stepId)];
  return flags.some(
    (flag) =>
      flag.kind === 'return' && flag.deviceId === deviceId && reopeningIds.includes(flag.stepId),
  );
}
