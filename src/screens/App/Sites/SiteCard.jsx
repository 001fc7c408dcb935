import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faServer } from '@fortawesome/free-solid-svg-icons/faServer';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Card from '@components/atoms/Card';
import IconButton from '@components/atoms/IconButton';
import ProgressBar from '@components/atoms/ProgressBar';
import Spinner from '@components/atoms/Spinner';
import StatusChip from '@components/atoms/StatusChip';
import Touchable from '@components/atoms/Touchable';
import InstallStatusChip from '@components/molecules/InstallStatusChip';
import SyncLine from '@components/molecules/SyncLine';
import { INSTALL_STATUS_APPEARANCE } from '@constants/appearance';
import { isInstallInProgress, isInstallReturned } from '@domain/install-status';
import { formatLocality } from '@domain/site';
import { useAction } from '@hooks/useAction';
import { useDeepSelector } from '@hooks/useDeepSelector';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import DepartureLine from '@screens/App/Incidents/DepartureLine';
import {
  selectInstallDetails,
  selectInstallDownload,
  selectInstallUnsentCount,
  selectStepCounts,
} from '@store/selectors';
import { downloadInstall } from '@store/thunks';

import { createStyles } from './SiteCard.styles';
import SiteReminder from './SiteReminder';

const DownloadAction = ({ install, isOnline }) => {
  const { t } = useTranslation('sites');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const downloadState = useSelector((state) => selectInstallDownload(state, install.id).state);
  const buttonProps = {
    icon: faDownload,
    'aria-label': t('downloadSite', { site: install.site.name }),
    onPress: () => runAction(downloadInstall({ installId: install.id })),
  };

  if (downloadState === 'downloading') {
    return (
      <View style={styles.spinner}>
        <Spinner />
      </View>
    );
  }
  if (install.offlineReady) return <IconButton size={16} {...buttonProps} />;
  return (
    <Button
      variant="text"
      label={downloadState === 'failed' ? t('common:retry') : t('download')}
      isDisabled={!isOnline}
      {...buttonProps}
    />
  );
};

const UnsentChip = ({ installId }) => {
  const { t } = useTranslation('sites');
  const count = useSelector((state) => selectInstallUnsentCount(state, installId));
  if (count === 0) return null;
  return (
    <StatusChip
      accessible
      tone="warning"
      icon={faCloudArrowUp}
      label={String(count)}
      aria-label={t('unsent', { count })}
    />
  );
};

/** Returns the chip that replaces the server's status while that would mislead, or null. */
function getLocalStatusChip({ isMissing, isReassigned, cancellation, submit }, t) {
  if (isMissing) return { tone: 'error', icon: faServer, label: t('records:missing.chip') };
  if (isReassigned) return { tone: 'warning', icon: faUserSlash, label: t('reassigned') };
  if (cancellation) return { tone: 'error', icon: faBan, label: t('cancelled.chip') };
  if (submit.state !== 'none') {
    return { tone: 'warning', icon: faCloudArrowUp, label: t('install:status.queued') };
  }
  if (!submit.error) return null;
  return { tone: 'error', icon: faCircleExclamation, label: t('syncStatus:submit.rejected') };
}

const SiteCard = ({ installId, isOnline }) => {
  const { t } = useTranslation('sites');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const install = useDeepSelector((state) => selectInstallDetails(state, installId));
  const { site, status } = install;
  // Evaluating validates every answer, so only a card that shows progress does it.
  const stepCounts = useDeepSelector((state) =>
    isInstallInProgress(status) ? selectStepCounts(state, installId) : null,
  );
  const isUnavailable = !isOnline && !install.offlineReady;
  const workload = isInstallReturned(status)
    ? t('stepsToFix', { count: install.flagCount })
    : t('devices', { count: install.deviceCount });
  const hasProgress = stepCounts?.totalStepCount > 0;
  const localChip = getLocalStatusChip(install, t);
  const statusTone = (localChip ?? INSTALL_STATUS_APPEARANCE[status]).tone;

  return (
    <Card
      isDivided
      stripeTone={isUnavailable ? 'neutral' : statusTone}
      style={isUnavailable && styles.unavailableCard}
      testID={`site-${site.name}`}
    >
      <Touchable
        onPress={() => navigation.navigate('Install', { installId })}
        accessibilityHint={
          hasProgress
            ? t('install:progress', {
                done: stepCounts.doneStepCount,
                count: stepCounts.totalStepCount,
              })
            : undefined
        }
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <AppText
            variant="subtitle"
            color={isUnavailable ? 'textMuted' : 'text'}
            style={styles.title}
          >
            {site.name}
          </AppText>
          {localChip ? (
            <StatusChip {...localChip} />
          ) : (
            <InstallStatusChip status={status} isMuted={isUnavailable} />
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {[formatLocality(site), formatDate(install.scheduledDate), workload].join(' · ')}
        </AppText>
        <DepartureLine installId={installId} />
        {hasProgress && (
          <ProgressBar
            progress={stepCounts.doneStepCount / stepCounts.totalStepCount}
            style={styles.progress}
          />
        )}
        <SiteReminder installId={installId} />
      </Touchable>
      <View style={styles.footer}>
        <SyncLine installId={installId} style={styles.syncLine} />
        <UnsentChip installId={installId} />
        <DownloadAction install={install} isOnline={isOnline} />
      </View>
    </Card>
  );
};

export default memo(SiteCard);
