import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import StatusChip from '@components/atoms/StatusChip';
import Touchable from '@components/atoms/Touchable';
import { COMMISSION_STATE_APPEARANCE } from '@constants/appearance';
import { getMinPhotos } from '@domain/answer';
import { formatAnswer, isReadBackStep } from '@domain/read-back';
import { COMMISSION_STEP_ID } from '@domain/steps';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useProblemMessage } from '@hooks/useProblemMessage';
import { useStyles } from '@hooks/useStyles';
import { useTemperatureUnit } from '@hooks/useTemperatureUnit';
import { selectDeviceEvaluation } from '@store/selectors';

import { createStyles } from './ReadBackCard.styles';

const ValueRow = memo(function ValueRow({ label, value, variant = 'body' }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.valueRow}>
      <AppText color="textMuted">{label}</AppText>
      <AppText variant={variant} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
});

const AttentionRow = ({ tone, label, detail, deviceLabel, onPress }) => {
  const styles = useStyles(createStyles);
  const isError = tone === 'error';
  return (
    <Touchable
      aria-label={[deviceLabel, label, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.attentionRow, isError ? styles.blankRow : styles.warningRow]}
    >
      <Icon icon={isError ? faCircleExclamation : faTriangleExclamation} color={tone} />
      <AppText variant="bodyStrong" color={tone} style={styles.attentionLabel}>
        {label}
      </AppText>
      <AppText variant="caption" color={tone} style={styles.attentionDetail}>
        {detail}
      </AppText>
      <Icon icon={faChevronRight} color={tone} size={14} />
    </Touchable>
  );
};

/** One device's identifiers, setpoints and photo count, with its blanks as links to their steps. */
const ReadBackCard = ({ installId, deviceId, onOpenStep }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const getProblemMessage = useProblemMessage();
  const temperatureUnit = useTemperatureUnit();
  const { device, steps } = useDeepSelector((state) =>
    selectDeviceEvaluation(state, installId, deviceId),
  );
  const photoCount = steps
    .filter(({ step }) => step.kind === 'photo')
    .reduce((sum, { value }) => sum + value, 0);

  const describeBlank = ({ step, problem }) => {
    if (problem) return getProblemMessage(problem, 'short');
    if (step.kind !== 'photo') return t('readBack.blank');
    return getProblemMessage(
      { code: 'photos_missing', photoCount: 0, minPhotos: getMinPhotos(step) },
      'short',
    );
  };

  return (
    <Card testID={`read-back-${device.label}`}>
      <Touchable onPress={() => onOpenStep(device.id, COMMISSION_STEP_ID)} style={styles.titleRow}>
        <AppText variant="subtitle" style={styles.title}>
          {device.label}
        </AppText>
        <StatusChip
          {...COMMISSION_STATE_APPEARANCE[device.commissionState]}
          label={t(`common:commissionState.${device.commissionState}`)}
        />
      </Touchable>
      <View style={styles.values}>
        {steps
          .filter(({ step, status }) => isReadBackStep(step) && status === 'valid')
          .map(({ step, value }) => (
            <ValueRow
              key={step.id}
              label={step.label}
              value={formatAnswer(step, value, temperatureUnit)}
              variant={step.kind === 'identifier' ? 'code' : 'body'}
            />
          ))}
        <ValueRow label={t('readBack.photos')} value={photoCount} />
      </View>
      {steps.flatMap(({ step, warnings }) =>
        warnings.map(({ message }) => (
          <AttentionRow
            key={`${step.id}:${message}`}
            tone="warning"
            label={message}
            deviceLabel={device.label}
            onPress={() => onOpenStep(device.id, step.id)}
          />
        )),
      )}
      {steps
        .filter(({ isBlank }) => isBlank)
        .map((blank) => (
          <AttentionRow
            key={blank.step.id}
            tone="error"
            label={blank.step.label}
            detail={describeBlank(blank)}
            deviceLabel={device.label}
            onPress={() => onOpenStep(device.id, blank.step.id)}
          />
        ))}
    </Card>
  );
};

export default memo(ReadBackCard);
