import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useTranslation } from 'react-i18next';

import Button from '@components/atoms/Button';
import { useAndroidBack } from '@hooks/useAndroidBack';
import CameraGate from '@screens/App/Survey/camera/CameraGate';
import ScanViewfinder from '@screens/App/Survey/camera/ScanViewfinder';

/** Scans the new unit's label. `onScan(serial)` returns an error message, or null to accept it. */
const ReplacementScanner = ({ step, deviceLabel, onScan, onClose }) => {
  const { t } = useTranslation('incidents');
  const title = t('replacement.scan');
  const closeLabel = t('survey:camera.typeInstead');
  useAndroidBack(onClose);

  return (
    <CameraGate title={title} closeLabel={closeLabel} onClose={onClose}>
      <ScanViewfinder
        step={step}
        saveIdentifier={onScan}
        title={title}
        subtitle={deviceLabel}
        onClose={onClose}
      >
        <Button isLarge variant="onHeader" icon={faKeyboard} label={closeLabel} onPress={onClose} />
      </ScanViewfinder>
    </CameraGate>
  );
};

export default ReplacementScanner;
