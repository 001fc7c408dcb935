import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import ConfirmButton from '@components/molecules/ConfirmButton';
import Notice from '@components/molecules/Notice';

/** Explains why a commissioned or queued device's serial is read-only, and confirms unlocking it. */
const ChangeSerialButton = ({ device, onUnlock }) => {
  const { t } = useTranslation('survey');
  const getText = (name) =>
    t(`serialLock.${device.commissionState}.${name}`, { device: device.label });

  return (
    <>
      <Notice tone="neutral" icon={faLock} message={getText('notice')} />
      <ConfirmButton
        variant="outlined"
        icon={faPen}
        label={t('serialLock.change')}
        title={t('serialLock.title')}
        message={getText('effect')}
        confirmLabel={t('serialLock.confirm')}
        onConfirm={onUnlock}
      />
    </>
  );
};

export default ChangeSerialButton;
