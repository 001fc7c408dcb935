import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { useTranslation } from 'react-i18next';

import Notice from '@components/molecules/Notice';
import { hasSameDetails } from '@store/selectors';
import { quoteIncidentDetails } from '@utils/incidentText';

/** Says what another phone has done to the incident `stored` since the form's edit began. */
const RemoteEditNotice = ({ stored, values, isEditable, onUseStored }) => {
  const { t } = useTranslation('incidents');

  if (stored.isWithdrawn) {
    return (
      <Notice
        isAnnounced
        tone="warning"
        title={t('remoteEdit.removed')}
        message={isEditable && t('remoteEdit.saveAgain')}
      />
    );
  }
  if (hasSameDetails(stored, values.original) || hasSameDetails(stored, values)) return null;
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon={faCodeMerge}
      title={t('remoteEdit.changed')}
      message={t('remoteEdit.current', { text: quoteIncidentDetails(t, stored) })}
      action={{ label: t('remoteEdit.useCurrent'), onPress: onUseStored }}
    />
  );
};

export default RemoteEditNotice;
