import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import ListRow from '@components/molecules/ListRow';
import { formatAnswer } from '@domain/read-back';
import { useProblemMessage } from '@hooks/useProblemMessage';
import { OUTCOME_APPEARANCE } from '@screens/App/Incidents/appearance';
import { TONES } from '@themes/colors';

function getStatusIcon({ status, outcome }, hasError) {
  if (hasError) return { icon: faCircleExclamation, color: 'error' };
  const appearance = OUTCOME_APPEARANCE[outcome];
  if (appearance) return { icon: appearance.icon, color: TONES[appearance.tone].color };
  if (status === 'valid') return { icon: faCircleCheck, color: 'success' };
  return { icon: faCircleDot, color: 'outline' };
}

/** A step's label, state and a summary of its answer. Other props go to the ListRow. */
const StepRow = ({ stepEvaluation, hasError, ...rowProps }) => {
  const { t } = useTranslation('survey');
  const getProblemMessage = useProblemMessage();
  const { step, value, status, problem } = stepEvaluation;

  const getSummary = () => {
    if (status === 'empty') return step.required ? t('summary.blank') : t('summary.optional');
    if (problem) return getProblemMessage(problem, 'short');
    if (step.kind === 'wiring') return t('summary.terminals', { count: value.length });
    if (step.kind === 'photo') return t('summary.photos', { count: value });
    return formatAnswer(step, value);
  };

  return (
    <ListRow
      title={step.label}
      leading={<Icon {...getStatusIcon(stepEvaluation, hasError)} size={20} />}
      {...rowProps}
    >
      <AppText
        variant={step.kind === 'identifier' && status === 'valid' ? 'code' : 'caption'}
        color={hasError && status !== 'valid' ? 'error' : 'textMuted'}
        numberOfLines={2}
      >
        {getSummary()}
      </AppText>
    </ListRow>
  );
};

export default StepRow;
