import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectInstallDownload } from '@store/selectors';
import { downloadInstall } from '@store/thunks';

import { createStyles } from './SitesScreen.styles';

/** Counts the `installs` that are due soon and not downloaded, and downloads them all. */
const DownloadReminder = ({ installs, isOnline }) => {
  const { t } = useTranslation('sites');
  const isDownloading = useSelector((state) =>
    installs.every(({ id }) => selectInstallDownload(state, id).state === 'downloading'),
  );
  const styles = useStyles(createStyles);
  const runAction = useAction();

  const handleDownloadAll = () => {
    for (const { id } of installs) runAction(downloadInstall({ installId: id }));
  };

  return (
    <Notice
      icon={faCloudArrowDown}
      style={styles.reminder}
      title={t('reminder.title', { count: installs.length })}
    >
      <AppText color="primary">
        {isOnline ? t('reminder.message') : t('reminder.offlineMessage')}
      </AppText>
      {isOnline && (
        <Button
          icon={faDownload}
          label={t('reminder.action', { count: installs.length })}
          isBusy={isDownloading}
          onPress={handleDownloadAll}
          style={styles.reminderButton}
        />
      )}
    </Notice>
  );
};

export default DownloadReminder;
