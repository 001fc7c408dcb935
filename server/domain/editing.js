import { canChangeDevices, isInstallReturned } from './install-status.js';
import { getControllingStepIds } from './steps.js';

/**
 * In a returned install, only the flagged steps and the steps that depend on them are editable.
 * @param {{ status: string, flags: object[], steps: object[] }} install
 * @param {string} deviceId
 * @param {string} stepId
 */
export function isStepEditable({ status, flags, steps }, deviceId, stepId) {
  if (!isInstallReturned(status)) return canChangeDevices(status);
  const reopeningIds = [stepId, ...getControllingStepIds(steps, stepId)];
  return flags.some(
    (flag) =>
      flag.kind === 'return' && flag.deviceId === deviceId && reopeningIds.includes(flag.stepId),
  );
}
