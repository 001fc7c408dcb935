import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Notice from '@components/molecules/Notice';
import RadioOption from '@components/molecules/RadioOption';
import { INCIDENT_REASONS } from '@domain/incidents';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './Incidents.styles';

/** Picks why a device is not installed, or why a unit is replaced. */
const ReasonField = ({ kind, value, error, isEditable, onChange }) => {
  const { t } = useTranslation('incidents');
  const styles = useStyles(createStyles);
  const question = t(`${kind}.question`);

  return (
    <>
      <AppText role="heading" variant="title">
        {question}
      </AppText>
      {error ? <Notice tone="error" message={error} /> : null}
      <View role="radiogroup" aria-label={question} style={styles.reasons}>
        {INCIDENT_REASONS[kind].map((reason) => (
          <RadioOption
            key={reason}
            label={t(`${kind}.reason.${reason}`)}
            isSelected={reason === value}
            isDisabled={!isEditable}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </>
  );
};

export default ReasonField;
