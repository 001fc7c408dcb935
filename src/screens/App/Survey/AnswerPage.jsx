import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { findCheckFinding } from '@domain/exceptions';
import { COMMISSION_STEP_ID } from '@domain/steps';
import CheckFinding from '@screens/App/Incidents/CheckFinding';
import IncidentButton from '@screens/App/Incidents/IncidentButton';
import { useCheckFindingForm } from '@screens/App/Incidents/useCheckFindingForm';
import { selectIsStepEditable } from '@store/selectors';
import { spacing } from '@themes/metrics';

import { isStepCopyable } from './sameAs/copyPlan';
import SameAsButton from './sameAs/SameAsButton';
import StepHeading from './StepHeading';
import StepNotices from './StepNotices';
import ChoiceStep from './steps/ChoiceStep';
import IdentifierStep from './steps/IdentifierStep';
import NoteStep from './steps/NoteStep';
import PhotoStep from './steps/PhotoStep';
import SetpointStep from './steps/SetpointStep';
import WiringStep from './steps/WiringStep';
import SurveyLayout from './SurveyLayout';
import { useAnswerForm } from './useAnswerForm';
import { useSurveyNavigation } from './useSurveyNavigation';
import { useUnsavedGuard } from './useUnsavedGuard';

const STEP_COMPONENTS = {
  identifier: IdentifierStep,
  wiring: WiringStep,
  setpoint: SetpointStep,
  photo: PhotoStep,
  choice: ChoiceStep,
  note: NoteStep,
};

const BOTTOM_ALIGNED_STYLE = { marginTop: 'auto' };
const AUTO_ADVANCE_DELAYS_MS = { choice: 300, identifier: 900 };

/** The page of a template step. */
const AnswerPage = ({ installId, evaluation, stepEvaluation }) => {
  const { t } = useTranslation('survey');
  const { step } = stepEvaluation;
  const deviceId = evaluation.device.id;
  const target = { installId, deviceId, stepId: step.id };
  const isEditable = useSelector((state) =>
    selectIsStepEditable(state, installId, deviceId, step.id),
  );
  const form = useAnswerForm(target, stepEvaluation);
  const findingForm = useCheckFindingForm(target, findCheckFinding(evaluation.incidents, step.id));
  const isFinding = stepEvaluation.outcome === 'problem';
  const forms = isFinding ? [form, findingForm] : [form];
  const { leaveStep, registerUnsentReply, dialogProps } = useUnsavedGuard(forms);
  const { openStep, openPreviousStep, openNextStep, openNextUnansweredStep } =
    useSurveyNavigation(target);
  const [initialCommissionState] = useState(evaluation.device.commissionState);
  const [wasBlank] = useState(stepEvaluation.isBlank);
  const [advanceRequest, setAdvanceRequest] = useState(null);
  const [findingOffset, setFindingOffset] = useState(null);
  const StepComponent = STEP_COMPONENTS[step.kind];
  const isValid = form.status === 'valid';

  const isSerialCorrected =
    step.isSerial &&
    initialCommissionState !== 'not_started' &&
    evaluation.device.commissionState === 'not_started';

  // After a blank step is answered, Next skips the answered steps.
  const getNextAction = () => {
    if (isSerialCorrected && isValid) return () => openStep(COMMISSION_STEP_ID);
    return wasBlank && isValid ? openNextUnansweredStep : openNextStep;
  };
  const handleNext = () => leaveStep(getNextAction());

  /** While enabled, a saved choice or a newly scanned identifier advances to the next page. */
  const setAutoAdvance = (isEnabled) =>
    setAdvanceRequest(isEnabled ? { previousUpdatedAt: stepEvaluation.updatedAt } : null);
  const shouldAdvance =
    advanceRequest !== null &&
    (step.kind === 'choice' || advanceRequest.previousUpdatedAt !== stepEvaluation.updatedAt) &&
    form.saveState === 'saved' &&
    !isFinding &&
    isValid;

  return (
    <SurveyLayout
      target={target}
      evaluation={evaluation}
      saveState={forms.find(({ saveState }) => saveState !== 'saved')?.saveState}
      onBack={() => leaveStep(openPreviousStep)}
      onOpenStep={(stepId) => leaveStep(() => openStep(stepId))}
      scrollOffset={isFinding && advanceRequest !== null ? findingOffset : null}
      autoAdvance={
        shouldAdvance ? { delayMs: AUTO_ADVANCE_DELAYS_MS[step.kind], onAdvance: handleNext } : null
      }
      primary={{ label: t('next'), trailingIcon: faArrowRight, onPress: handleNext }}
    >
      <StepNotices
        target={target}
        form={form}
        isEditable={isEditable}
        registerUnsentReply={registerUnsentReply}
      />
      <StepHeading target={target} step={step} />
      <StepComponent
        target={target}
        evaluation={evaluation}
        step={step}
        form={form}
        isEditable={isEditable}
        onNext={handleNext}
        setAutoAdvance={setAutoAdvance}
      />
      {isFinding && (
        <View onLayout={({ nativeEvent }) => setFindingOffset(nativeEvent.layout.y - spacing.md)}>
          <CheckFinding
            target={target}
            step={step}
            answer={stepEvaluation.value}
            form={findingForm}
            isEditable={isEditable}
          />
        </View>
      )}
      {isEditable && isStepCopyable(step) && (
        <SameAsButton
          target={target}
          form={form}
          onCopiedAll={() => leaveStep(openNextUnansweredStep)}
        />
      )}
      {stepEvaluation === evaluation.steps[0] &&
        evaluation.device.commissionState !== 'commissioned' && (
          <IncidentButton
            installId={installId}
            deviceId={deviceId}
            kind="not_installed"
            leaveStep={leaveStep}
            style={BOTTOM_ALIGNED_STYLE}
          />
        )}
      <ConfirmDialog {...dialogProps} />
    </SurveyLayout>
  );
};

export default AnswerPage;
