import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

// UPC and EAN are omitted, because they encode a product number and not a serial.
const SCANNER_SETTINGS = {
  barcodeTypes: ['code128', 'code39', 'code93', 'datamatrix', 'qr', 'pdf417', 'aztec'],
};

// Zooming in lets a label fill the frame from beyond the lens's minimum focus distance. The factor
// is maxZoom ** zoom on iOS and maxZoom * zoom on Android, so both values give about 1.5.
const SCANNER_ZOOM = Platform.select({ ios: 0.1, default: 0.18 });

/** iOS reports no bounds for Code 39 and PDF417, and either platform can report an empty box. */
function getCenter(bounds) {
  if (!bounds?.size.width && !bounds?.size.height) return null;
  const { origin, size } = bounds;
  return { x: origin.x + size.width / 2, y: origin.y + size.height / 2 };
}

/** Maps a permission response to a state. Android reports `denied` even when it can prompt again. */
function getPermissionState({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/**
 * The rear camera. While `onBarcode` is given, it repeatedly reports `{ data, type, center }` for a
 * code anywhere in the sensor's image. `center` is in the preview's coordinates, or null.
 */
const CameraPreview = ({ ref, style, isTorchOn = false, onReady, onError, onBarcode }) => {
  const cameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri, width, height } = await cameraRef.current.takePictureAsync();
      return { uri, width, height };
    },
  }));

  // On Android `data` is ML Kit's display value, which can omit part of a structured code.
  const handleBarcodeScanned = ({ raw, data, type, bounds }) =>
    onBarcode({ data: raw ?? data, type, center: getCenter(bounds) });

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      zoom={onBarcode ? SCANNER_ZOOM : 0}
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
