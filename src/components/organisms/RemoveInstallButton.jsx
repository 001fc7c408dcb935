import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConfirmButton from '@components/molecules/ConfirmButton';
import { useAction } from '@hooks/useAction';
import { selectInstallUnsentCount } from '@store/selectors';
import { removeUnlistedInstall } from '@store/thunks';

/** Removes a reassigned or missing install from the phone, after saying what that loses. */
const RemoveInstallButton = ({ install: { id: installId, site, isMissing } }) => {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const runAction = useAction();
  const unsentCount = useSelector((state) => selectInstallUnsentCount(state, installId));
  const reassignedMessage =
    unsentCount > 0 ? t('remove.unsent', { count: unsentCount }) : t('remove.sent');

  const handleConfirm = () => {
    navigation.popToTop();
    runAction(removeUnlistedInstall({ installId }));
  };

  return (
    <ConfirmButton
      variant="outlined"
      label={t('remove.action')}
      title={t('remove.title', { site: site.name })}
      message={isMissing ? t('remove.onlyCopy') : reassignedMessage}
      confirmLabel={t('remove.confirm')}
      onConfirm={handleConfirm}
    />
  );
};

export default RemoveInstallButton;
