import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDeepSelector } from '@hooks/useDeepSelector';
import RetakeView from '@screens/App/Flags/RetakeView';
import { selectDeviceEvaluation, selectEvaluation, selectIsStepEditable } from '@store/selectors';

import CameraGate from './camera/CameraGate';
import CaptureView from './camera/CaptureView';
import ScanView from './camera/ScanView';
import { useCloseCamera } from './camera/useCloseCamera';
import MissingDeviceView from './MissingDeviceView';
import { listUnscannedIds } from './scanBatch';

/** Returns the route's devices. A batch omits those that the office or another phone has dealt with. */
function selectCameraDevices(state, { installId, deviceId, nextDeviceIds }) {
  if (!nextDeviceIds) return { deviceId };
  const batchIds = [deviceId, ...nextDeviceIds];
  const [firstId, ...otherIds] = listUnscannedIds(selectEvaluation(state, installId), batchIds);
  return { deviceId: firstId ?? deviceId, nextDeviceIds: otherIds, isBatchDone: !firstId };
}

/**
 * Takes the photos of a photo step, or scans the barcode of an identifier step. With the param
 * `nextDeviceIds`, it goes on to scan the same step of those devices. With `replacedPhotoId`, it
 * retakes that photo. It closes when the step becomes read-only, and the screen below says why.
 */
const CameraScreen = ({ navigation, route }) => {
  const { t } = useTranslation('survey');
  const { installId, stepId, replacedPhotoId } = route.params;
  const { deviceId, nextDeviceIds, isBatchDone } = useDeepSelector((state) =>
    selectCameraDevices(state, route.params),
  );
  const closeCamera = useCloseCamera();
  const evaluation = useSelector((state) => selectDeviceEvaluation(state, installId, deviceId));
  const stepEvaluation = evaluation?.steps.find(({ step }) => step.id === stepId);
  const isEditable = useSelector((state) =>
    selectIsStepEditable(state, installId, deviceId, stepId),
  );
  const shouldClose = isBatchDone || !isEditable;

  useEffect(() => {
    if (shouldClose) closeCamera();
  }, [shouldClose, closeCamera]);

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
