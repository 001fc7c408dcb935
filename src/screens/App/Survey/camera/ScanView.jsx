import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '@components/atoms/AppText';
import Button from '@components/atoms/Button';
import Notice from '@components/molecules/Notice';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';
import { saveAnswer } from '@store/thunks';

import { createStyles } from './ScanView.styles';
import { useBarcodeScan } from './useBarcodeScan';
import Viewfinder from './Viewfinder';

const ScanView = ({ target, device, stepEvaluation, onClose }) => {
  const { t } = useTranslation('survey');
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const { step } = stepEvaluation;

  const { handleBarcode, refusal } = useBarcodeScan(step, async (identifier) => {
    try {
      await dispatch(saveAnswer({ ...target, value: identifier }));
    } catch (error) {
      return getErrorMessage(error);
    }
    onClose();
    return null;
  });

  return (
    <Viewfinder
      title={device.label}
      subtitle={step.prompt}
      previewProps={{ onBarcode: handleBarcode }}
      overlay={<View style={styles.frame} />}
      onClose={onClose}
    >
      {refusal ? (
        <Notice tone="error" message={refusal} />
      ) : (
        <AppText color="onHeader" style={styles.hint}>
          {step.hint ?? t('camera.aim')}
        </AppText>
      )}
      <Button
        isLarge
        variant="onHeader"
        icon={faKeyboard}
        label={t('camera.typeInstead')}
        onPress={onClose}
      />
    </Viewfinder>
  );
};

export default ScanView;
