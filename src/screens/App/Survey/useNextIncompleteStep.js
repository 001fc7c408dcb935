import { useDeepSelector } from '@hooks/useDeepSelector';
import { selectEvaluation } from '@store/selectors';

import { findIncompleteStepId, getDevicesAfter } from './surveyOrder';

/**
 * Returns an install's next incomplete step. Devices that are not installed have none.
 * @param {string} installId
 * @param {string} [afterDeviceId] a device to start after and leave out
 * @returns {{ device: object, stepId: string } | null}
 */
export function useNextIncompleteStep(installId, afterDeviceId) {
  return useDeepSelector((state) => {
    const devices = getDevicesAfter(selectEvaluation(state, installId), afterDeviceId);
    const evaluation = devices.find(findIncompleteStepId);
    return evaluation
      ? { device: evaluation.device, stepId: findIncompleteStepId(evaluation) }
      : null;
  });
}
