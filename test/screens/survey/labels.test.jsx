import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushPromises, press, typeText } from '../../support/renderApp';
import { renderStep } from '../../support/survey';

const SERIAL = 'A4C1380F72B9';
const OTHER_SERIAL = 'A4C1380F72C0';
const FRAME = { x: 40, y: 200, width: 300, height: 200 };

async function scanAt(center) {
  const app = await renderStep('Kitchen', 'thermostat-id');
  await press('Scan barcode');
  fireEvent(await screen.findByTestId('scan-frame'), 'layout', { nativeEvent: { layout: FRAME } });
  await act(async () => app.adapters.camera.scanBarcode({ data: SERIAL, center }));
  await flushPromises();
  return app.getValue();
}

test('saves a barcode that is centred in the frame', async () => {
  expect(await scanAt({ x: 190, y: 300 })).toBe(SERIAL);
});

test('ignores a barcode that is centred outside the frame', async () => {
  expect(await scanAt({ x: 190, y: 450 })).toBeNull();
});

describe('a barcode whose position is unknown', () => {
  async function scanWithoutPosition(app, data) {
    await act(async () => app.adapters.camera.scanBarcode({ data, center: null }));
  }

  async function showBarcode() {
    const app = await renderStep('Kitchen', 'thermostat-id');
    await press('Scan barcode');
    await scanWithoutPosition(app, SERIAL);
    return app;
  }

  test('is not saved by itself', async () => {
    expect(await scanAt(null)).toBeNull();
  });

  test('is saved when the technician confirms it', async () => {
    const app = await showBarcode();

    await press('Use this ID');

    expect(app.getValue()).toBe(SERIAL);
  });

  test('is not replaced by another while it is in view', async () => {
    await scanWithoutPosition(await showBarcode(), OTHER_SERIAL);

    expect(screen.getByText(`Does the label say ${SERIAL}?`)).toBeOnTheScreen();
  });

  test('is replaced by another once it has left the view', async () => {
    const app = await showBarcode();
    await advanceTime(app, 2000);

    await scanWithoutPosition(app, OTHER_SERIAL);

    expect(screen.getByText(`Does the label say ${OTHER_SERIAL}?`)).toBeOnTheScreen();
  });
});

test('stores only the identifier of a pasted label', async () => {
  const app = await renderStep('Kitchen', 'thermostat-id');

  await typeText('ID', `sn=${SERIAL};key=0123456789ABCDEF`);

  expect(app.getValue()).toBe(SERIAL);
});

describe('a pasted label with no valid identifier', () => {
  test('is stored without its other fields', async () => {
    const app = await renderStep('Kitchen', 'thermostat-id');

    await typeText('ID', 'sn=A4C1380F72;key=0123456789ABCDEF');

    expect(app.getValue()).toBe('A4C1380F72');
  });

  test('shows an error when nothing of it is stored', async () => {
    const app = await renderStep('Kitchen', 'thermostat-id');

    await typeText('ID', 'key=0123456789ABCDEF');

    expect(app.getValue()).toBeNull();
    expect(screen.getByText(/doesn't match the format/)).toBeOnTheScreen();
  });
});
