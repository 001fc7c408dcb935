import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import RetakeView from '@screens/App/Flags/RetakeView';
import { selectDeviceEvaluation } from '@store/selectors';

import CameraGate from './camera/CameraGate';
import CaptureView from './camera/CaptureView';
import ScanView from './camera/ScanView';
import { useCloseCamera } from './camera/useCloseCamera';
import MissingDeviceView from './MissingDeviceView';

/**
 * Takes the photos of a photo step, or scans the barcode of an identifier step. With the param
 * `nextDeviceIds`, it goes on to scan the same step of those devices. With `replacedPhotoId`, it
 * retakes that photo.
 */
const CameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('survey');
  const { installId, deviceId, stepId, nextDeviceIds, replacedPhotoId } = route.params;
  const closeCamera = useCloseCamera();
  const evaluation = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
  const stepEvaluation = evaluation?.steps.find(({ step }) => step.id === stepId);

  const openField = () =>
    navigation.popTo('Survey', { installId, deviceId, stepId, shouldFocusField: true });

  if (!stepEvaluation) return <MissingDeviceView />;

  const isScanning = stepEvaluation.step.kind === 'identifier';
  const PhotoView = replacedPhotoId ? RetakeView : CaptureView;
  const CameraView = isScanning ? ScanView : PhotoView;
  return (
    <CameraGate
      title={evaluation.device.label}
      closeLabel={isScanning ? t('camera.typeInstead') : t('back')}
      onClose={isScanning ? openField : closeCamera}
    >
      <CameraView
        target={{ installId, deviceId, stepId }}
        device={evaluation.device}
        stepEvaluation={stepEvaluation}
        nextDeviceIds={nextDeviceIds}
        replacedPhotoId={replacedPhotoId}
        onTypeInstead={openField}
        onClose={closeCamera}
      />
    </CameraGate>
  );
};

export default CameraScreen;
