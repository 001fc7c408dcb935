import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './SitesScreen.styles';

/** Says that the list may be out of date, and why. */
const RefreshFailureNotice = ({ error }) => {
  const { t } = useTranslation('syncStatus');
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="warning"
      title={t('refreshFailed')}
      message={getErrorMessage(error)}
      style={styles.reminder}
    />
  );
};

export default RefreshFailureNotice;
