import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectDeviceEvaluation } from '@store/selectors';

import { getAdjacentStepId } from './surveyOrder';

/** Returns the moves from one page of a survey to another. */
export function useSurveyNavigation({ installId, deviceId, stepId }) {
  const navigation = useNavigation();
  const store = useStore();

  const openStep = (targetStepId) => navigation.setParams({ stepId: targetStepId });

  // Reads the store at call time, because the answer just saved can show or hide later steps.
  const openAdjacentStep = (offset) => {
    const evaluation = selectDeviceEvaluation(store.getState(), installId, deviceId);
    const targetStepId = evaluation && getAdjacentStepId(evaluation, stepId, offset);
    if (targetStepId) openStep(targetStepId);
    else navigation.goBack();
  };

  return {
    openStep,
    openPreviousStep: () => openAdjacentStep(-1),
    openNextStep: () => openAdjacentStep(1),
  };
}
