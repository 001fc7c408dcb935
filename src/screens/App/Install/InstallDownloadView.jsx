import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import ProgressBar from '@components/atoms/ProgressBar';
import EmptyState from '@components/molecules/EmptyState';
import ReviewStatus from '@components/organisms/ReviewStatus';
import Screen from '@components/organisms/Screen';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useAction } from '@hooks/useAction';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { downloadInstall } from '@store/thunks';

import InstallHeader from './InstallHeader';

const DownloadState = ({ install: { id, download }, isOnline }) => {
  const { t } = useTranslation('install');
  const runAction = useAction();
  const getErrorMessage = useErrorMessage();

  if (!isOnline) {
    return (
      <EmptyState
        icon={faCloud}
        tone="neutral"
        title={t('sites:syncLine.notDownloaded')}
        message={t('download.offline')}
      />
    );
  }
  if (download.state === 'failed') {
    return (
      <EmptyState
        icon={faTriangleExclamation}
        tone="error"
        title={t('download.failed')}
        message={getErrorMessage(download.error)}
      >
        <Button
          isLarge
          variant="tonal"
          icon={faArrowRotateRight}
          label={t('common:retry')}
          onPress={() => runAction(downloadInstall({ installId: id }))}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={faCloudArrowDown} title={t('download.title')} message={t('download.message')}>
      <ProgressBar label={t('download.title')} progress={download.progress} trackColor="border" />
    </EmptyState>
  );
};

/** An install that is not on the phone yet. */
const InstallDownloadView = ({ install, isOnline }) => (
  <Screen>
    <InstallHeader install={install} />
    <ScreenScrollView>
      {install.cancellation && <ReviewStatus install={install} />}
      <DownloadState install={install} isOnline={isOnline} />
    </ScreenScrollView>
  </Screen>
);

export default InstallDownloadView;
