import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { selectInstall, selectQuestions } from '@store/selectors';

import CannotInstallSheet from './CannotInstallSheet';
import { isRemovalRequested } from './removalRequests';

const BOTTOM_ALIGNED_STYLE = { marginTop: 'auto' };

/** Renders nothing once the device is commissioned or the install is closed. */
const CannotInstallButton = ({ installId, device, stepId }) => {
  const { t } = useTranslation('survey');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isInstallOpen = useSelector((state) => selectInstall(state, installId).isOpen);
  const isRequested = useSelector((state) =>
    isRemovalRequested(selectQuestions(state, installId), device.id),
  );
  if (!isInstallOpen || device.commissionState === 'commissioned') return null;

  return (
    <>
      {isRequested ? (
        <Notice
          tone="neutral"
          message={t('cannotInstall.requested')}
          style={BOTTOM_ALIGNED_STYLE}
        />
      ) : (
        <Button
          variant="text"
          label={t('cannotInstall.title')}
          onPress={() => setIsSheetVisible(true)}
          style={BOTTOM_ALIGNED_STYLE}
        />
      )}
      <CannotInstallSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        installId={installId}
        deviceId={device.id}
        stepId={stepId}
      />
    </>
  );
};

export default CannotInstallButton;
