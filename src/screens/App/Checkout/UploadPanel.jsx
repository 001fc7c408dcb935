import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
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
import { useAction } from '@hooks/useAction';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { selectUploadSummary } from '@store/selectors';
import { retryOutboxItems } from '@store/thunks';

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

/** Upload progress, and whether everything has reached the server. */
const UploadPanel = ({ installId }) => {
  const { t } = useTranslation('checkout');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const runAction = useAction();
  const { formatBytes } = useFormatters();
  const {
    queuedCount,
    uploadingCount,
    failedCount,
    uploadedMediaCount,
    totalMediaCount,
    remainingBytes,
  } = useSelector((state) => selectUploadSummary(state, installId));
  const unsentCount = queuedCount + uploadingCount + failedCount;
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
          color={unsentCount === 0 ? 'success' : 'primary'}
        />
        <View style={styles.counts}>
          <UploadCount count={queuedCount} label={t('itemState.queued')} color="text" />
          <UploadCount count={uploadingCount} label={t('itemState.uploading')} color="primary" />
          <UploadCount count={failedCount} label={t('itemState.failed')} color="error" />
          {unsentCount > 0 && (
            <Button
              variant="tonal"
              label={t('common:retry')}
              onPress={() => runAction(retryOutboxItems({ installId }))}
            />
          )}
        </View>
      </View>
      {unsentCount > 0 ? (
        <ListRow
          title={t('uploads.unsent', { count: unsentCount })}
          titleColor="primary"
          subtitle={failedCount > 0 ? t('uploads.unsentWithFailures') : t('uploads.unsentHint')}
          onPress={() => navigation.navigate('Outbox', { installId })}
        />
      ) : (
        <ListRow
          title={t('common:allSent')}
          titleColor="success"
          leading={<Icon icon={faCircleCheck} color="success" size={20} />}
        />
      )}
    </Card>
  );
};

export default UploadPanel;
