import { isChangedSinceFlag } from '@domain/flags.js';
import { isInstallReturned } from '@domain/install-status.js';

/** A device that was left out is flagged on its serial step, and putting it back addresses that. */
function isFlagAddressed(flag, { notInstalled }, visibleStep) {
  const hasReply = flag.messages.length > 0;
  const notInstalledIds = flag.flaggedState?.notInstalledIds ?? [];
  if (notInstalled) return hasReply || !notInstalledIds.includes(notInstalled.id);
  if (!visibleStep) return true;
  const isPutBack = visibleStep.step.isSerial && notInstalledIds.length > 0;
  return (isPutBack || hasReply || isChangedSinceFlag(flag, visibleStep)) && !visibleStep.isBlank;
}

/**
 * Pairs each flag with its device and step. Flags on a removed device are left out. A step counts as
 * updated when it is not blank and has a reply or differs from what was flagged, or when a changed
 * choice now hides it.
 * @param {object[]} flags
 * @param {object[]} steps the install's template steps
 * @param {import('@domain/evaluation.js').InstallEvaluation} evaluation
 * @returns {{ flag: object, device: object, step: object, updatedAt: string | null,
 *   isUpdated: boolean }[]}
 */
export function listFlaggedSteps(flags, steps, evaluation) {
  return flags.flatMap((flag) => {
    const deviceEvaluation = evaluation.allDevices.find(
      ({ device }) => device.id === flag.deviceId,
    );
    if (!deviceEvaluation) return [];
    const visibleStep = deviceEvaluation.steps.find(({ step }) => step.id === flag.stepId);
    // A deleted photo leaves no time of its own.
    const updatedAt = visibleStep?.updatedAt > flag.createdAt ? visibleStep.updatedAt : null;
    return {
      flag,
      device: deviceEvaluation.device,
      step: steps.find(({ id }) => id === flag.stepId),
      updatedAt,
      isUpdated: isFlagAddressed(flag, deviceEvaluation, visibleStep),
    };
  });
}

/** Whether an install is returned and none of its flagged steps is updated, so Submit asks first. */
export function isReturnUnchanged({ status }, flaggedSteps) {
  return (
    isInstallReturned(status) &&
    flaggedSteps.length > 0 &&
    !flaggedSteps.some(({ isUpdated }) => isUpdated)
  );
}
