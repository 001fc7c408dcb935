import { useTranslation } from 'react-i18next';

import AppText from '@components/atoms/AppText';
import SegmentedControl from '@components/molecules/SegmentedControl';
import { INCIDENT_REASONS } from '@domain/incidents';

/** Asks whether a problem was there on arrival. Without `onChange` it shows only the answer. */
const ArrivalQuestion = ({ value, onChange }) => {
  const { t } = useTranslation('incidents');
  if (!onChange) return value && <AppText>{t(`finding.summary.${value}`)}</AppText>;

  return (
    <>
      <AppText variant="subtitle">{t('finding.question')}</AppText>
      <SegmentedControl
        label={t('finding.question')}
        options={INCIDENT_REASONS.finding.map((reason) => ({
          value: reason,
          label: t(`finding.reason.${reason}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default ArrivalQuestion;
