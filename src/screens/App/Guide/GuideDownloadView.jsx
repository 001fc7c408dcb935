import { faArrowRotateRight } from '@fortawesome/free-solid-svg-icons/faArrowRotateRight';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ProgressBar from '@components/atoms/ProgressBar';
import EmptyState from '@components/molecules/EmptyState';
import ScreenScrollView from '@components/organisms/ScreenScrollView';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { selectGuideDownload, selectIsOnline } from '@store/selectors';
import { downloadGuide } from '@store/thunks';

/** Replaces a guide screen's content until the guide is downloaded. */
const GuideDownloadView = () => {
  const { t } = useTranslation('guide');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const { state, progress, error } = useSelector(selectGuideDownload);
  const hasFailed = state === 'failed';
  const idleMessage = isOnline ? t('download.message') : t('download.offlineMessage');

  // A failure is kept in the download's state, which this view shows.
  const handleDownload = () => dispatch(downloadGuide()).catch(() => {});

  return (
    <ScreenScrollView>
      <EmptyState
        icon={faBookOpen}
        tone={hasFailed ? 'error' : 'primary'}
        title={t(`download.title.${state}`)}
        message={hasFailed ? getErrorMessage(error) : idleMessage}
      >
        {state === 'downloading' ? (
          <ProgressBar
            progress={progress}
            label={t('download.title.downloading')}
            trackColor="border"
          />
        ) : (
          <Button
            isLarge
            variant="tonal"
            icon={hasFailed ? faArrowRotateRight : faDownload}
            label={hasFailed ? t('common:retry') : t('download.action')}
            isDisabled={!isOnline}
            onPress={handleDownload}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
};

export default GuideDownloadView;
