import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import {
  selectDeviceAnswers,
  selectEvaluation,
  selectIsStepEditable,
  selectSteps,
} from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { findCopySources, planDistinctCopies } from './copyPlan';
import SameAsSheet from './SameAsSheet';

/** Offers a finished device's answers for an unanswered step. Renders nothing without one. */
const SameAsButton = ({ target, form, onCopiedAll }) => {
  const { t } = useTranslation('survey');
  const runAction = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { installId, deviceId, stepId } = target;
  const installEvaluation = useSelector((state) => selectEvaluation(state, installId));
  const answers = useSelector((state) => selectDeviceAnswers(state, installId, deviceId));
  const editableStepIds = useDeepSelector((state) =>
    selectSteps(state, installId)
      .map(({ id }) => id)
      .filter((id) => selectIsStepEditable(state, installId, deviceId, id)),
  );
  const plans =
    form.status === 'valid' || form.saveError
      ? []
      : planDistinctCopies(
          findCopySources(installEvaluation, deviceId, stepId),
          answers,
          editableStepIds,
        );
  const isStepEmpty = form.status === 'empty';

  const saveCopy = ({ step, value }) =>
    step.id === stepId
      ? form.changeValue(value)
      : runAction(saveAnswer({ ...target, stepId: step.id, value }));

  const handleCopyStep = (copies) => {
    setIsSheetOpen(false);
    saveCopy(copies.find(({ step }) => step.id === stepId));
  };

  const handleCopyAll = async (copies) => {
    setIsSheetOpen(false);
    for (const copy of copies) {
      if (!(await saveCopy(copy))) return;
    }
    if (isStepEmpty) onCopiedAll();
  };

  if (plans.length === 0) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon={faClone}
        label={t('sameAs.device', { device: plans[0].device.label })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SameAsSheet
          plans={plans}
          onCopyStep={isStepEmpty ? handleCopyStep : undefined}
          onCopyAll={handleCopyAll}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default SameAsButton;
