import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import { useAction } from '@hooks/useAction';
import { selectDeviceAnswers, selectEvaluation } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { findCopySources, planDistinctCopies } from './copyPlan';
import SameAsSheet from './SameAsSheet';

/** Offers a finished device's answers for an unanswered step. Renders nothing without one. */
const SameAsButton = ({ target, form, onCopiedAll }) => {
  const { t } = useTranslation('survey');
  const runAction = useAction();
  const [plans, setPlans] = useState(null);
  const { installId, deviceId, stepId } = target;
  const installEvaluation = useSelector((state) => selectEvaluation(state, installId));
  const answers = useSelector((state) => selectDeviceAnswers(state, installId, deviceId));
  const offeredPlans =
    form.status === 'valid' || form.saveError
      ? []
      : planDistinctCopies(findCopySources(installEvaluation, deviceId, stepId), answers);
  const isStepEmpty = form.status === 'empty';

  const saveCopy = ({ step, value }) =>
    step.id === stepId
      ? form.changeValue(value)
      : runAction(saveAnswer({ ...target, stepId: step.id, value }));

  const handleCopyStep = (copies) => {
    setPlans(null);
    saveCopy(copies.find(({ step }) => step.id === stepId));
  };

  const handleCopyAll = async (copies) => {
    setPlans(null);
    for (const copy of copies) {
      if (!(await saveCopy(copy))) return;
    }
    if (isStepEmpty) onCopiedAll();
  };

  return (
    <>
      {offeredPlans.length > 0 && (
        <Button
          variant="outlined"
          icon={faClone}
          label={t('sameAs.device', { device: offeredPlans[0].device.label })}
          onPress={() => setPlans(offeredPlans)}
        />
      )}
      {plans && (
        <SameAsSheet
          plans={plans}
          onCopyStep={isStepEmpty ? handleCopyStep : undefined}
          onCopyAll={handleCopyAll}
          onClose={() => setPlans(null)}
        />
      )}
    </>
  );
};

export default SameAsButton;
