import { useTranslation } from 'react-i18next';

import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import ListRow from '@components/molecules/ListRow';
import BottomSheet from '@components/organisms/BottomSheet';
import { COMMISSION_STATE_APPEARANCE } from '@constants/appearance';
import { useTheme } from '@context/ThemeContext';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { TONES } from '@themes/colors';

import StepRow from './StepRow';

/** Lists a device's pages with their answers, and jumps to any of them. */
const StepListSheet = ({ evaluation, openStepId, onOpenStep, onClose }) => {
  const { t } = useTranslation('survey');
  const { colors } = useTheme();
  const { commissionState } = evaluation.device;
  const { icon, tone } = COMMISSION_STATE_APPEARANCE[commissionState];

  const getRowProps = (stepId) => ({
    style: stepId === openStepId && { backgroundColor: colors.primaryContainer },
    onPress: () => {
      onClose();
      if (stepId !== openStepId) onOpenStep(stepId);
    },
  });

  return (
    <BottomSheet isVisible title={t('stepList')} onClose={onClose}>
      <Card isDivided>
        {evaluation.steps.map((stepEvaluation) => (
          <StepRow
            key={stepEvaluation.step.id}
            stepEvaluation={stepEvaluation}
            hasError={stepEvaluation.status === 'invalid'}
            {...getRowProps(stepEvaluation.step.id)}
          />
        ))}
        <ListRow
          title={t('commission.action')}
          subtitle={t(`common:commissionState.${commissionState}`)}
          leading={<Icon icon={icon} color={TONES[tone].color} size={20} />}
          {...getRowProps(COMMISSION_STEP_ID)}
        />
      </Card>
    </BottomSheet>
  );
};

export default StepListSheet;
