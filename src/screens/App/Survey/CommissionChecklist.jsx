import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import SectionTitle from '@components/atoms/SectionTitle';
import { COMMISSIONING_KINDS } from '@domain/evaluation';
import { selectIsStepEditable } from '@store/selectors';

import StepRow from './StepRow';

const ChecklistRow = ({ installId, deviceId, stepEvaluation, isRejected, onOpenStep }) => {
  const { t } = useTranslation('survey');
  const stepId = stepEvaluation.step.id;
  const isEditable = useSelector((state) =>
    selectIsStepEditable(state, installId, deviceId, stepId),
  );
  return (
    <StepRow
      stepEvaluation={stepEvaluation}
      hasError={isRejected || stepEvaluation.isBlank}
      onPress={() => onOpenStep(stepId)}
      trailing={
        <AppText variant="bodyStrong" color="primary">
          {isEditable ? t('edit') : t('view')}
        </AppText>
      }
    />
  );
};

/** The steps that commissioning needs, then the other blank steps, each with a link. */
const CommissionChecklist = ({
  installId,
  evaluation,
  isInstallOpen,
  isSerialRejected,
  onOpenStep,
}) => {
  const { t } = useTranslation('survey');
  const { device, steps, commissionBlockers } = evaluation;
  const neededSteps = steps.filter(
    (candidate) =>
      COMMISSIONING_KINDS.includes(candidate.step.kind) || commissionBlockers.includes(candidate),
  );
  const otherBlanks = steps.filter(
    (candidate) => candidate.isBlank && !neededSteps.includes(candidate),
  );

  const renderRows = (stepEvaluations) => (
    <Card isDivided>
      {stepEvaluations.map((stepEvaluation) => (
        <ChecklistRow
          key={stepEvaluation.step.id}
          installId={installId}
          deviceId={device.id}
          stepEvaluation={stepEvaluation}
          isRejected={isSerialRejected && stepEvaluation.step.isSerial}
          onOpenStep={onOpenStep}
        />
      ))}
    </Card>
  );

  return (
    <>
      {renderRows(neededSteps)}
      {otherBlanks.length > 0 && (
        <>
          <SectionTitle>
            {isInstallOpen ? t('commission.otherBlanks') : t('commission.leftBlank')}
          </SectionTitle>
          {renderRows(otherBlanks)}
        </>
      )}
    </>
  );
};

export default CommissionChecklist;
