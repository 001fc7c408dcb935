import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIMITS } from '@domain/limits';
import { selectOutboxItems } from '@store/selectors';
import { addPhoto } from '@store/thunks';

import { SAMPLE_PICTURE } from '../../../dev/fakes/images';
import { createFakeCamera } from '../../../dev/fakes/views';
import { press, setOnline, flushPromises, typeText } from '../../support/renderApp';
import {
  fillStorage,
  findHeading,
  queryButton,
  renderStep,
  scanBarcode,
} from '../../support/survey';

const SERIAL = 'A4C1380F72B9';

const withPermission = (permission, promptResult) => ({
  adapters: { camera: createFakeCamera({ permission, promptResult }) },
});

function createSlowResizer() {
  const pendingResizes = [];
  return {
    resizePhoto: ({ uri }) => new Promise((resolve) => pendingResizes.push(() => resolve({ uri }))),
    async finishResizes() {
      await act(async () => pendingResizes.forEach((finish) => finish()));
      await flushPromises();
    },
  };
}

describe('scanning', () => {
  async function openScanner() {
    const app = await renderStep('Kitchen', 'thermostat-id');
    await press('Scan barcode');
    return app;
  }

  test('saves the serial from a barcode that is reported five times, once', async () => {
    const { adapters, getValue } = await openScanner();
    const barcode = { data: ']C1010952123454321321A1B2C3D4E5F6' };

    await act(async () => {
      for (let count = 0; count < 5; count++) adapters.camera.scanBarcode(barcode);
    });
    await flushPromises();

    expect(getValue()).toBe('A1B2C3D4E5F6');
    expect(adapters.haptics.events).toEqual(['success']);
  });

  test('ignores a retail barcode that fits the pattern', async () => {
    const app = await openScanner();

    await scanBarcode(app, '012345678905', 'upc_a');

    expect(app.getValue()).toBeNull();
    expect(app.adapters.haptics.events).toEqual([]);
  });

  test('reports a barcode that does not match', async () => {
    const app = await openScanner();

    await scanBarcode(app, 'MODEL-T200');

    expect(screen.getByText(/isn't this device's ID/)).toBeOnTheScreen();
  });

  test('keeps scanning after a mismatch', async () => {
    const app = await openScanner();
    await scanBarcode(app, 'MODEL-T200');

    await scanBarcode(app, SERIAL);

    expect(app.getValue()).toBe(SERIAL);
  });

  test('reports a scan that could not be saved', async () => {
    const app = await openScanner();
    fillStorage(app);

    await scanBarcode(app, SERIAL);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    const { adapters } = await openScanner();

    await press('Torch', 'switch');

    expect(adapters.camera.getPreviewProps().isTorchOn).toBe(true);
  });
});

describe('permission', () => {
  test('explains the camera before asking for it', async () => {
    await renderStep('Kitchen', 'thermostat-photos', withPermission('undetermined'));
    await press('Take photo');
    expect(await findHeading('Use the camera')).toBeOnTheScreen();

    await press('Continue');

    expect(queryButton('Shutter')).toBeOnTheScreen();
  });

  test('says "Camera access needed" when the prompt is refused', async () => {
    await renderStep('Kitchen', 'thermostat-photos', withPermission('undetermined', 'denied'));
    await press('Take photo');

    await press('Continue');

    expect(await findHeading('Camera access needed')).toBeOnTheScreen();
  });

  test('a photo step without access opens the settings', async () => {
    const { adapters } = await renderStep('Kitchen', 'thermostat-photos', withPermission('denied'));

    await press('Open settings');

    expect(adapters.system.openedTargets).toEqual(['settings']);
  });

  test('an identifier step without access falls back to typing', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-id', withPermission('denied'));

    await typeText('ID', SERIAL);

    expect(queryButton('Scan barcode')).toBeNull();
    expect(getValue()).toBe(SERIAL);
  });

  test('notices access granted while the app was in the background', async () => {
    const { adapters } = await renderStep('Kitchen', 'thermostat-photos', withPermission('denied'));
    adapters.camera.setPermission('granted');

    await act(async () => adapters.appLifecycle.setActive(true));

    expect(await screen.findByText('Take photo')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  async function takePhoto() {
    await press('Take photo');
    await press('Shutter');
  }

  test('a double press of the shutter takes one photo', async () => {
    const imageResizer = createSlowResizer();
    const app = await renderStep('Kitchen', 'thermostat-photos', { adapters: { imageResizer } });
    await press('Take photo');
    const shutter = screen.getByRole('button', { name: 'Shutter' });

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });
    await imageResizer.finishResizes();

    expect(app.getValue()).toBe(1);
  });

  test('a photo stays on its step when another device opens during the resize', async () => {
    const imageResizer = createSlowResizer();
    const stepId = 'thermostat-old-wiring-photo';
    const { getValue } = await renderStep('Kitchen', stepId, {
      adapters: { imageResizer },
      hasOverview: true,
    });
    await takePhoto();
    await press('Close camera');
    await press('Go back');
    await press(/^Dining room, /);

    await imageResizer.finishResizes();

    expect([getValue(), getValue(stepId, 'Dining room')]).toEqual([1, 0]);
    expect(await findHeading('Dining room')).toBeOnTheScreen();
  });

  test('a photo that cannot be saved is reported, and the camera stays open', async () => {
    const app = await renderStep('Kitchen', 'thermostat-old-wiring-photo');
    fillStorage(app);

    await takePhoto();

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(queryButton('Shutter')).toBeEnabled();
  });

  test('a photo taken offline is on this phone until it uploads', async () => {
    const app = await renderStep('Kitchen', 'thermostat-old-wiring-photo');
    await setOnline(app, false);
    await takePhoto();
    expect(queryButton('Photo 1, On this phone')).toBeOnTheScreen();

    await setOnline(app, true);

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
    expect(selectOutboxItems(app.store.getState())).toEqual([]);
  });

  test('deletes a photo only after confirmation', async () => {
    const { getValue } = await renderStep('Kitchen', 'thermostat-old-wiring-photo');
    await takePhoto();
    await press(/^Photo 1, /);
    await press('Delete photo');
    expect(getValue()).toBe(1);

    await press('Delete');

    expect(getValue()).toBe(0);
  });

  test('offers no camera at the photo limit', async () => {
    const stepId = 'thermostat-photos';
    const { store, installId, deviceId } = await renderStep('Kitchen', stepId);

    await act(async () => {
      for (let count = 0; count < LIMITS.photosPerStep; count++) {
        await store.dispatch(addPhoto({ installId, deviceId, stepId, picture: SAMPLE_PICTURE }));
      }
    });
    await flushPromises();

    expect(screen.getByText(/already has 20 photos/)).toBeOnTheScreen();
    expect(screen.queryByText('Take photo')).toBeNull();
  });
});

test('reports a camera that fails to start', async () => {
  const { adapters } = await renderStep('Kitchen', 'thermostat-id');
  await press('Scan barcode');

  await act(async () => adapters.camera.getPreviewProps().onError());

  expect(screen.getByText(/^The camera didn't start/)).toBeOnTheScreen();
});
