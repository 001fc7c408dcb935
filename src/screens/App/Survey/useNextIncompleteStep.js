import { useSelector } from 'react-redux';

import { selectEvaluation, selectQuestions } from '@store/selectors';

import { isRemovalRequested } from './removalRequests';
import { findIncompleteStepId, getDevicesAfter } from './surveyOrder';

/**
 * Returns an install's next incomplete step, skipping the devices that cannot be installed.
 * @param {string} installId
 * @param {string} [afterDeviceId] a device to start after and leave out
 * @returns {{ device: object, stepId: string } | null}
 */
export function useNextIncompleteStep(installId, afterDeviceId) {
  const installEvaluation = useSelector((state) => selectEvaluation(state, installId));
  const questions = useSelector((state) => selectQuestions(state, installId));
  const evaluation = getDevicesAfter(installEvaluation, afterDeviceId).find(
    (candidate) =>
      findIncompleteStepId(candidate) && !isRemovalRequested(questions, candidate.device.id),
  );
  return evaluation
    ? { device: evaluation.device, stepId: findIncompleteStepId(evaluation) }
    : null;
}
