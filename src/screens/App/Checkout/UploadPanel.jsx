import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import ProgressBar from '@components/atoms/ProgressBar';
import ListRow from '@components/molecules/ListRow';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useFormatters } from '@hooks/useFormatters';
import { useRetry } from '@hooks/useRetry';
import { useStyles } from '@hooks/useStyles';
import {
  CONDITION_APPEARANCE,
  needsAttention,
  useSyncConditionText,
} from '@hooks/useSyncConditionText';
import { selectInstallUnsentCount, selectSyncStatus, selectUploadSummary } from '@store/selectors';

import { createStyles } from './UploadPanel.styles';

// The numbers change several times a second during an upload, so each part selects only its own.

/** The bar advances in this many steps. */
const PROGRESS_STEP_COUNT = 10;

function selectProgress(state, installId) {
  const unsentCount = selectInstallUnsentCount(state, installId);
  if (unsentCount === 0) return 1;
  const { uploadedMediaCount } = selectUploadSummary(state, installId);
  const progress = uploadedMediaCount / (uploadedMediaCount + unsentCount);
  return Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}

const UploadBar = ({ installId, color }) => {
  const { t } = useTranslation('checkout');
  const progress = useSelector((state) => selectProgress(state, installId));
  return <ProgressBar label={t('uploads.title')} progress={progress} color={color} />;
};

const MediaProgress = ({ installId }) => {
  const { t } = useTranslation('checkout');
  const { formatBytes } = useFormatters();
  const { done, total, size } = useDeepSelector((state) => {
    const { uploadedMediaCount, totalMediaCount, remainingBytes } = selectUploadSummary(
      state,
      installId,
    );
    return {
      done: uploadedMediaCount,
      total: totalMediaCount,
      size: remainingBytes > 0 && formatBytes(remainingBytes),
    };
  });
  if (total === 0) return null;
  const progressText = t('uploads.progress', { done, total });
  return (
    <AppText variant="caption" color="textMuted">
      {size ? `${progressText} · ${t('uploads.remaining', { size })}` : progressText}
    </AppText>
  );
};

/** @param {{ itemState: 'queued' | 'uploading' | 'failed' }} props */
const UploadCount = ({ installId, itemState, color }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const count = useSelector((state) => selectUploadSummary(state, installId)[`${itemState}Count`]);
  const label = t(`itemState.${itemState}`);
  return (
    <View accessible aria-label={`${label}: ${count}`} style={styles.count}>
      <AppText variant="headline" color={count > 0 ? color : 'textMuted'}>
        {count}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
};

/** Without a condition `type`, it says that everything has reached the server. */
const ConditionRow = ({ installId, type, onPress }) => {
  const { t } = useTranslation('checkout');
  const { unsentCount, conditions } = useDeepSelector((state) =>
    selectSyncStatus(state, installId),
  );
  const condition = conditions.find((other) => other.type === type);
  const { tone, icon, title, message } = useSyncConditionText()(condition);
  // Only some of the unsent items may be rejected, so the row gives both counts.
  const isRejected = type === 'rejected';
  const hasIcon = !condition || needsAttention(condition);
  return (
    <ListRow
      title={isRejected ? t('syncStatus:condition.sending.title', { count: unsentCount }) : title}
      titleColor={tone}
      subtitle={isRejected ? `${title} ${message}` : message}
      leading={hasIcon && <Icon icon={icon} color={tone} size={20} />}
      onPress={onPress}
    />
  );
};

/** Upload progress, and whether everything has reached the server. */
const UploadPanel = ({ installId }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const retryProps = useRetry({ installId });
  const hasUnsentItems = useSelector((state) => selectInstallUnsentCount(state, installId) > 0);
  const conditionTypes = useDeepSelector((state) =>
    selectSyncStatus(state, installId)
      .conditions.filter(({ rejectedSubmit }) => !rejectedSubmit)
      .map(({ type }) => type),
  );
  const tone = CONDITION_APPEARANCE[conditionTypes[0]]?.tone ?? 'success';
  const handleOpenOutbox = () => navigation.navigate('Outbox', { installId });

  return (
    <Card isDivided testID="upload-panel">
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subtitle">
            {t('uploads.title')}
          </AppText>
          <MediaProgress installId={installId} />
        </View>
        <UploadBar installId={installId} color={tone} />
        <View style={styles.counts}>
          <UploadCount installId={installId} itemState="queued" color="text" />
          <UploadCount installId={installId} itemState="uploading" color="primary" />
          <UploadCount installId={installId} itemState="failed" color="error" />
          {hasUnsentItems && <Button variant="tonal" label={t('common:retry')} {...retryProps} />}
        </View>
      </View>
      {conditionTypes.length === 0 && <ConditionRow installId={installId} />}
      {conditionTypes.map((type) => (
        <ConditionRow key={type} installId={installId} type={type} onPress={handleOpenOutbox} />
      ))}
    </Card>
  );
};

export default UploadPanel;
