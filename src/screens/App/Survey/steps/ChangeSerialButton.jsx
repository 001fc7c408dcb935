import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import Notice from '@components/molecules/Notice';

/** Explains why a commissioned or queued device's serial is read-only, and confirms unlocking it. */
const ChangeSerialButton = ({ device, onUnlock }) => {
  const { t } = useTranslation('survey');
  const [isConfirming, setIsConfirming] = useState(false);
  const getText = (name) =>
    t(`serialLock.${device.commissionState}.${name}`, { device: device.label });

  return (
    <>
      <Notice tone="neutral" icon={faLock} message={getText('notice')} />
      <Button
        variant="outlined"
        icon={faPen}
        label={t('serialLock.change')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('serialLock.title')}
        message={getText('effect')}
        confirmLabel={t('serialLock.confirm')}
        onConfirm={onUnlock}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default ChangeSerialButton;
