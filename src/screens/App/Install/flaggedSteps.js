import { isChangedSinceFlag } from '@domain/flags';

/** A device that was left out is flagged on its serial step, and putting it back addresses that. */
function isFlagAddressed(flag, { notInstalled, incidents }, visibleStep) {
  const hasReply = flag.messages.length > 0;
  if (notInstalled) return hasReply || notInstalled.recordedAt > flag.createdAt;
  if (!visibleStep) return true;
  const isPutBack =
    visibleStep.step.isSerial && incidents.some(({ kind }) => kind === 'not_installed');
  return (isPutBack || hasReply || isChangedSinceFlag(flag, visibleStep)) && !visibleStep.isBlank;
}

/**
 * Pairs each flag with its device and step. Flags on a removed device are left out. A step counts as
 * updated when it is not blank and has a reply or differs from what was flagged, or when a changed
 * choice now hides it.
 * @param {object[]} flags
 * @param {object[]} steps the install's template steps
 * @param {import('@domain/evaluation').InstallEvaluation} evaluation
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
