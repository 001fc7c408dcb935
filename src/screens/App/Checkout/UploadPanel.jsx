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
import { useFormatters } from '@hooks/useFormatters';
import { useRetry } from '@hooks/useRetry';
import { useStyles } from '@hooks/useStyles';
import { needsAttention, useSyncConditionText } from '@hooks/useSyncConditionText';
import { selectSyncStatus, selectUploadSummary } from '@store/selectors';

import { createStyles } from './UploadPanel.styles';

const UploadCount = ({ count, label, color }) => {
  const styles = useStyles(createStyles);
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

/** Without a `condition`, it says that everything has reached the server. */
const ConditionRow = ({ condition, unsentCount, onPress }) => {
  const { t } = useTranslation('checkout');
  const { tone, icon, title, message } = useSyncConditionText()(condition);
  // Only some of the unsent items may be rejected, so the row gives both counts.
  const isRejected = condition?.type === 'rejected';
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
  const getConditionText = useSyncConditionText();
  const { formatBytes } = useFormatters();
  const {
    queuedCount,
    uploadingCount,
    failedCount,
    uploadedMediaCount,
    totalMediaCount,
    remainingBytes,
  } = useSelector((state) => selectUploadSummary(state, installId));
  const syncStatus = useSelector((state) => selectSyncStatus(state, installId));
  const { unsentCount } = syncStatus;
  const conditions = syncStatus.conditions.filter(({ rejectedSubmit }) => !rejectedSubmit);
  const handleOpenOutbox = () => navigation.navigate('Outbox', { installId });
  const mediaProgress = t('uploads.progress', { done: uploadedMediaCount, total: totalMediaCount });

  return (
    <Card isDivided testID="upload-panel">
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subtitle">
            {t('uploads.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {remainingBytes > 0
              ? `${mediaProgress} · ${t('uploads.remaining', { size: formatBytes(remainingBytes) })}`
              : mediaProgress}
          </AppText>
        </View>
        <ProgressBar
          label={t('uploads.title')}
          progress={unsentCount === 0 ? 1 : uploadedMediaCount / (uploadedMediaCount + unsentCount)}
          color={getConditionText(conditions[0]).tone}
        />
        <View style={styles.counts}>
          <UploadCount count={queuedCount} label={t('itemState.queued')} color="text" />
          <UploadCount count={uploadingCount} label={t('itemState.uploading')} color="primary" />
          <UploadCount count={failedCount} label={t('itemState.failed')} color="error" />
          {unsentCount > 0 && <Button variant="tonal" label={t('common:retry')} {...retryProps} />}
        </View>
      </View>
      {conditions.length === 0 && <ConditionRow />}
      {conditions.map((condition) => (
        <ConditionRow
          key={condition.type}
          condition={condition}
          unsentCount={unsentCount}
          onPress={handleOpenOutbox}
        />
      ))}
    </Card>
  );
};

export default UploadPanel;
