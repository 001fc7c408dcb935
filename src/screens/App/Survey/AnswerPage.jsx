import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { selectIsStepEditable } from '@store/selectors';

import CannotInstallButton from './CannotInstallButton';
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

/** The page of one template step. */
const AnswerPage = ({ installId, evaluation, stepEvaluation }) => {
  const { t } = useTranslation('survey');
  const { step } = stepEvaluation;
  const deviceId = evaluation.device.id;
  const target = { installId, deviceId, stepId: step.id };
  const isEditable = useSelector((state) =>
    selectIsStepEditable(state, installId, step.id, deviceId),
  );
  const form = useAnswerForm(target, stepEvaluation);
  const { leaveStep, dialogProps } = useUnsavedGuard(form);
  const { openPreviousStep, openNextStep } = useSurveyNavigation(target);
  const StepComponent = STEP_COMPONENTS[step.kind];
  const handleNext = () => leaveStep(openNextStep);

  return (
    <SurveyLayout
      target={target}
      evaluation={evaluation}
      saveState={form.saveState}
      onBack={() => leaveStep(openPreviousStep)}
      primary={{ label: t('next'), trailingIcon: faArrowRight, onPress: handleNext }}
    >
      <StepHeading target={target} step={step} />
      <StepNotices target={target} form={form} isEditable={isEditable} />
      <StepComponent
        target={target}
        step={step}
        form={form}
        isEditable={isEditable}
        onNext={handleNext}
      />
      {stepEvaluation === evaluation.steps[0] && (
        <CannotInstallButton installId={installId} device={evaluation.device} stepId={step.id} />
      )}
      <ConfirmDialog {...dialogProps} />
    </SurveyLayout>
  );
};

export default AnswerPage;
