import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@adapters/camera';

const { CameraPreview } = camera;

const getCameraProps = () => screen.UNSAFE_getByType(CameraView).props;

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

    expect(await camera.getPermission()).toBe(expected);
  });

  test('reports a declined prompt as denied', async () => {
    jest
      .spyOn(Camera, 'requestCameraPermissionsAsync')
      .mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('preview', () => {
  test('takes a picture with the default processing, which keeps its orientation', async () => {
    const picture = { uri: 'file:///cache/capture.jpg', width: 3024, height: 4032 };
    const takePicture = jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ ...picture, format: 'jpg' });
    const ref = createRef();
    render(<CameraPreview ref={ref} />);

    expect(await ref.current.takePicture()).toEqual(picture);
    expect(takePicture).toHaveBeenCalledWith();
  });

  test('does not scan without onBarcode', () => {
    render(<CameraPreview />);

    expect(getCameraProps().onBarcodeScanned).toBeUndefined();
  });

  test.each([
    ['data', { data: 'A1B2' }, 'A1B2'],
    ["Android's raw value", { data: 'A1B2', raw: ']C121A1B2' }, ']C121A1B2'],
  ])("reports a barcode's %s", (_, result, expected) => {
    const onBarcode = jest.fn();
    render(<CameraPreview onBarcode={onBarcode} />);

    getCameraProps().onBarcodeScanned({ ...result, type: 'code128' });

    expect(onBarcode).toHaveBeenCalledWith({ data: expected, type: 'code128', center: null });
  });

  test.each([
    [
      'the centre of its bounds',
      { origin: { x: 10, y: 20 }, size: { width: 100, height: 40 } },
      { x: 60, y: 40 },
    ],
    [
      'the centre of a linear code with no height',
      { origin: { x: 10, y: 20 }, size: { width: 100, height: 0 } },
      { x: 60, y: 20 },
    ],
    ['no centre for empty bounds', { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } }, null],
  ])('reports %s', (_, bounds, expected) => {
    const onBarcode = jest.fn();
    render(<CameraPreview onBarcode={onBarcode} />);

    getCameraProps().onBarcodeScanned({ data: 'A1B2', type: 'code128', bounds });

    expect(onBarcode.mock.lastCall[0].center).toEqual(expected);
  });

  test('zooms in to scan', () => {
    render(<CameraPreview onBarcode={jest.fn()} />);

    expect(getCameraProps().zoom).toBeGreaterThan(0);
  });

  test('does not zoom in for a photo', () => {
    render(<CameraPreview />);

    expect(getCameraProps().zoom).toBe(0);
  });

  test('does not look for UPC or EAN barcodes', () => {
    render(<CameraPreview onBarcode={jest.fn()} />);

    expect(getCameraProps().barcodeScannerSettings.barcodeTypes.join()).not.toMatch(/upc|ean/);
  });

  test('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<CameraPreview onError={onError} />);

    getCameraProps().onMountError({ message: 'Camera could not be started' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('turns the torch on', () => {
    render(<CameraPreview isTorchOn />);

    expect(getCameraProps().enableTorch).toBe(true);
  });
});
