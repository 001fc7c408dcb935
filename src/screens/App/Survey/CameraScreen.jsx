import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Screen from '@components/organisms/Screen';
import { selectDeviceEvaluation } from '@store/selectors';

import CameraPermissionView from './camera/CameraPermissionView';
import CaptureView from './camera/CaptureView';
import ScanView from './camera/ScanView';
import { useCameraPermission } from './camera/useCameraPermission';
import MissingDeviceView from './MissingDeviceView';

/**
 * Takes the photos of a photo step, or scans the barcode of an identifier step. With the param
 * `nextDeviceIds`, it goes on to scan the same step of those devices.
 */
const CameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('survey');
  const { installId, deviceId, stepId, nextDeviceIds } = route.params;
  const { permission, requestPermission } = useCameraPermission();
  const evaluation = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
  const stepEvaluation = evaluation?.steps.find(({ step }) => step.id === stepId);

  // Checks focus because a save can resolve after the technician has navigated away.
  const closeCamera = () => navigation.isFocused() && navigation.goBack();

  const openField = () =>
    navigation.popTo('Survey', { installId, deviceId, stepId, shouldFocusField: true });

  if (!stepEvaluation) return <MissingDeviceView />;
  if (permission === null) return <Screen background="viewfinder" />;

  const isScanning = stepEvaluation.step.kind === 'identifier';
  if (permission !== 'granted') {
    return (
      <CameraPermissionView
        permission={permission}
        title={evaluation.device.label}
        closeLabel={isScanning ? t('camera.typeInstead') : t('back')}
        onRequest={requestPermission}
        onClose={isScanning ? openField : closeCamera}
      />
    );
  }

  const CameraView = isScanning ? ScanView : CaptureView;
  return (
    <CameraView
      target={{ installId, deviceId, stepId }}
      device={evaluation.device}
      stepEvaluation={stepEvaluation}
      nextDeviceIds={nextDeviceIds}
      onTypeInstead={openField}
      onClose={closeCamera}
    />
  );
};

export default CameraScreen;
