import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import { useAction } from '@hooks/useAction';
import { selectInstallUnsentCount } from '@store/selectors';
import { removeUnlistedInstall } from '@store/thunks';

/** Removes a reassigned or missing install from the phone, after saying what that loses. */
const RemoveInstallButton = ({ install: { id: installId, site, isMissing } }) => {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const runAction = useAction();
  const unsentCount = useSelector((state) => selectInstallUnsentCount(state, installId));
  const [isConfirming, setIsConfirming] = useState(false);
  const reassignedMessage =
    unsentCount > 0 ? t('remove.unsent', { count: unsentCount }) : t('remove.sent');

  const handleConfirm = () => {
    setIsConfirming(false);
    navigation.popToTop();
    runAction(removeUnlistedInstall({ installId }));
  };

  return (
    <>
      <Button variant="outlined" label={t('remove.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('remove.title', { site: site.name })}
        message={isMissing ? t('remove.onlyCopy') : reassignedMessage}
        confirmLabel={t('remove.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RemoveInstallButton;
