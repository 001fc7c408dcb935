import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';
import { selectEvaluation } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { findSerialOwner } from '../scanBatch';
import { createStyles } from './ScanView.styles';
import ScanViewfinder from './ScanViewfinder';

/** Scans one identifier or, with `nextDeviceIds`, the serials of a batch of devices in turn. */
const ScanView = ({ target, device, stepEvaluation, nextDeviceIds, onTypeInstead, onClose }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const store = useStore();
  const getErrorMessage = useErrorMessage();
  const [lastScan, setLastScan] = useState(null);
  const { step } = stepEvaluation;
  const isBatch = nextDeviceIds !== undefined;
  const batchPrompt = isBatch && t('batch.prompt', { device: device.label });
  useAnnouncement(batchPrompt);

  const openNextDeviceOrClose = () => {
    const [deviceId, ...remainingIds] = nextDeviceIds ?? [];
    if (deviceId) navigation.setParams({ deviceId, nextDeviceIds: remainingIds });
    else onClose();
  };

  // A single scan saves a duplicate, as typing does, so that two devices can swap serials.
  const saveIdentifier = async (identifier) => {
    const installEvaluation = selectEvaluation(store.getState(), target.installId);
    const owner = isBatch && findSerialOwner(installEvaluation, identifier, device.id);
    if (owner) return t('common:problem.serial_duplicate.long', { otherDeviceLabel: owner.label });
    try {
      await store.dispatch(saveAnswer({ ...target, value: identifier }));
    } catch (error) {
      return getErrorMessage(error);
    }
    setLastScan({ title: device.label, message: identifier });
    openNextDeviceOrClose();
    return null;
  };

  return (
    <ScanViewfinder
      step={step}
      saveIdentifier={saveIdentifier}
      successNotice={lastScan}
      title={isBatch ? t('batch.title') : device.label}
      subtitle={isBatch ? t('batch.remaining', { count: nextDeviceIds.length + 1 }) : step.prompt}
      onClose={onClose}
    >
      <AppText variant={isBatch ? 'title' : 'body'} color="onHeader" style={styles.hint}>
        {batchPrompt || step.hint || t('camera.aim')}
      </AppText>
      {isBatch && (
        <Button
          isLarge
          variant="onHeader"
          icon={faForward}
          label={t('batch.skip')}
          onPress={openNextDeviceOrClose}
        />
      )}
      <Button
        isLarge
        variant="onHeader"
        icon={faKeyboard}
        label={t('camera.typeInstead')}
        onPress={onTypeInstead}
      />
    </ScanViewfinder>
  );
};

export default ScanView;
