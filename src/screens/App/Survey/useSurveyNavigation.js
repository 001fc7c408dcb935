import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { selectDeviceEvaluation } from '@store/selectors';

import { getAdjacentStepId, getNextUnansweredStepId } from './surveyOrder';

/** Returns the navigation actions between the pages of a survey. */
export function useSurveyNavigation({ installId, deviceId, stepId }) {
  const navigation = useNavigation();
  const store = useStore();
  const { camera } = useAdapters();

  // Reads the store at call time, because the answer just saved can show or hide later steps.
  const getEvaluation = () => selectDeviceEvaluation(store.getState(), installId, deviceId);

  const openStep = (targetStepId) => navigation.setParams({ stepId: targetStepId });

  const openAdjacentStep = (offset) => {
    const evaluation = getEvaluation();
    const targetStepId = evaluation && getAdjacentStepId(evaluation, stepId, offset);
    if (targetStepId) openStep(targetStepId);
    else navigation.goBack();
  };

  /** Skips the answered steps, and opens the camera of a photo step that needs photos. */
  const openNextUnansweredStep = async () => {
    const permission = await camera.getPermission();
    const evaluation = getEvaluation();
    if (!evaluation) return;
    const targetStepId = getNextUnansweredStepId(evaluation, stepId);
    const needsPhotos = evaluation.steps.some(
      ({ step, isBlank }) => step.id === targetStepId && step.kind === 'photo' && isBlank,
    );
    openStep(targetStepId);
    if (needsPhotos && permission === 'granted') {
      navigation.navigate('Camera', { installId, deviceId, stepId: targetStepId });
    }
  };

  return {
    openStep,
    openPreviousStep: () => openAdjacentStep(-1),
    openNextStep: () => openAdjacentStep(1),
    openNextUnansweredStep,
  };
}
