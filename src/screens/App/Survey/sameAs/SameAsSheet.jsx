import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import BottomSheet from '@components/organisms/BottomSheet';
import { formatAnswer } from '@domain/read-back';
import { useStyles } from '@hooks/useStyles';
import { formatWiring } from '@utils/wiringText';

import { createStyles } from './SameAsSheet.styles';

/** Shows the values of one of `plans` for the technician to confirm before they are copied. */
const SameAsSheet = ({ plans, onCopyStep, onCopyAll, onClose }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const [sourceId, setSourceId] = useState(plans[0].device.id);
  const selectedPlan = plans.find((plan) => plan.device.id === sourceId) ?? plans[0];
  const { device, copies } = selectedPlan;

  const formatValue = ({ step, value }) =>
    step.kind === 'wiring' ? formatWiring(t, value) : formatAnswer(step, value);

  const footer = (
    <>
      {onCopyStep && copies.length > 1 && (
        <Button variant="text" label={t('sameAs.copyStep')} onPress={() => onCopyStep(copies)} />
      )}
      <Button
        isLarge
        icon={faCheck}
        label={t('sameAs.copyAll', { count: copies.length })}
        onPress={() => onCopyAll(copies)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t('sameAs.device', { device: device.label })}
      footer={footer}
      onClose={onClose}
    >
      {plans.length > 1 && (
        <View role="radiogroup" aria-label={t('sameAs.source')} style={styles.sources}>
          {plans.map((plan) => (
            <Button
              key={plan.device.id}
              role="radio"
              aria-checked={plan === selectedPlan}
              variant={plan === selectedPlan ? 'tonal' : 'outlined'}
              icon={plan === selectedPlan ? faCheck : undefined}
              label={plan.device.label}
              onPress={() => setSourceId(plan.device.id)}
              style={styles.source}
            />
          ))}
        </View>
      )}
      <AppText color="textMuted">{t('sameAs.explanation')}</AppText>
      <Card isDivided>
        {copies.map((copy) => (
          <View key={copy.step.id} style={styles.row}>
            <AppText color="textMuted" style={styles.label}>
              {copy.step.label}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {formatValue(copy)}
            </AppText>
          </View>
        ))}
      </Card>
    </BottomSheet>
  );
};

export default SameAsSheet;
