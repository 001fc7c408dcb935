import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './SyncLine.styles';

function useSyncLineContent({ offlineReady, lastSyncedAt, download }) {
  const { t } = useTranslation('sites');
  const { formatRecentTime } = useFormatters();
  const getErrorMessage = useErrorMessage();

  if (offlineReady) {
    const text = lastSyncedAt
      ? t('syncLine.synced', { time: formatRecentTime(lastSyncedAt) })
      : t('syncLine.ready');
    return { icon: faCircleCheck, iconColor: 'success', color: 'text', text };
  }
  if (download.state === 'downloading') {
    const text = t('syncLine.downloading', { percent: Math.round(download.progress * 100) });
    return { icon: faCloudArrowDown, iconColor: 'primary', color: 'primary', text };
  }
  if (download.state === 'failed') {
    const text = t('syncLine.failed', { reason: getErrorMessage(download.error) });
    return { icon: faCircleExclamation, iconColor: 'error', color: 'error', text };
  }
  const text = t('syncLine.notDownloaded');
  return { icon: faCloud, iconColor: 'textMuted', color: 'textMuted', text };
}

/**
 * Says whether an install is ready offline and when it last synced. `isOnHeader` always uses the
 * success colour, so pass it only for an install that is ready.
 */
const SyncLine = ({ install, isOnHeader = false, style }) => {
  const styles = useStyles(createStyles);
  const { icon, iconColor, color, text } = useSyncLineContent(install);

  return (
    <View style={[styles.line, style]}>
      <Icon icon={icon} size={14} color={isOnHeader ? 'onHeaderSuccess' : iconColor} />
      <AppText variant="caption" color={isOnHeader ? 'onHeader' : color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

export default SyncLine;
