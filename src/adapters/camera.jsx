import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

// UPC and EAN are omitted, because they encode a product number and not a serial.
const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'code93', 'datamatrix', 'qr', 'pdf417', 'aztec'],
};

/** Maps a permission response to a state. Android reports `denied` even when it can prompt again. */
function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The rear camera. It scans only while `onBarcode` is given, and reports a code repeatedly. */
const CameraPreview = ({ ref, style, isTorchOn = false, onReady, onError, onBarcode }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  // On Android `data` is ML Kit's display value, which can omit part of a structured code.
  const handleBarcodeScanned = ({ raw, data, type }) => onBarcode({ data: raw ?? data, type });

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={onBarcode ? handleBarcodeScanned : undefined}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
};

export const camera = {
  CameraPreview,
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
};
