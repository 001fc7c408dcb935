import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Icon from '@components/atoms/Icon';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import {
  CONDITION_APPEARANCE,
  isInstallProblem,
  useSyncConditionText,
} from '@hooks/useSyncConditionText';
import { selectInstall, selectMissingImageCount, selectSyncStatus } from '@store/selectors';

import { createStyles } from './SyncLine.styles';

function useReadyContent({ id, lastSyncedAt }, isOnHeader) {
  const { t } = useTranslation('sites');
  const { formatRecentTime } = useFormatters();
  const getConditionText = useSyncConditionText();
  const { problem, hasUnsentItems, firstType } = useDeepSelector((state) => {
    const { unsentCount, conditions } = selectSyncStatus(state, id);
    return {
      problem: conditions.find(isInstallProblem),
      hasUnsentItems: unsentCount > 0,
      firstType: conditions[0]?.type,
    };
  });
  const missingImageCount = useSelector((state) => selectMissingImageCount(state, id));
  const text = lastSyncedAt
    ? t('syncLine.synced', { time: formatRecentTime(lastSyncedAt) })
    : t('syncLine.ready');

  if (problem) {
    const { icon, tone, title, message } = getConditionText(problem);
    // A card's chip already says "Not submitted", and the overview has a notice below its header.
    const detail = problem.rejectedSubmit ? message : title;
    return {
      icon,
      iconColor: tone,
      color: tone,
      text: hasUnsentItems || problem.type === 'missing' ? t('syncStatus:notSynced') : text,
      detail: isOnHeader ? null : detail,
    };
  }
  if (missingImageCount > 0) {
    const detail = t('syncStatus:missingImages', { count: missingImageCount });
    return { icon: faCloudArrowDown, iconColor: 'primary', color: 'text', text, detail };
  }
  const { icon, tone } = hasUnsentItems ? CONDITION_APPEARANCE[firstType] : getConditionText();
  return { icon, iconColor: tone, color: 'text', text };
}

function useDownloadContent({ download }) {
  const { t } = useTranslation('sites');
  const getErrorMessage = useErrorMessage();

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

/** Says whether an install is ready offline, and when it last synced or why it has not. */
const SyncLine = ({ installId, isOnHeader = false, style }) => {
  const styles = useStyles(createStyles);
  const install = useSelector((state) => selectInstall(state, installId));
  const readyContent = useReadyContent(install, isOnHeader);
  const downloadContent = useDownloadContent(install);
  const { icon, iconColor, color, text, detail } = install.offlineReady
    ? readyContent
    : downloadContent;
  const headerIconColor = iconColor === 'success' ? 'onHeaderSuccess' : 'accent';
  const textColor = isOnHeader ? 'onHeader' : color;

  return (
    <View style={[styles.line, style]}>
      <Icon icon={icon} size={14} color={isOnHeader ? headerIconColor : iconColor} />
      <View style={styles.text}>
        <AppText variant="caption" color={textColor}>
          {text}
        </AppText>
        {detail ? (
          <AppText variant="captionStrong" color={textColor}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

export default memo(SyncLine);
