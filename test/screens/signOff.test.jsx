import { act, screen, within } from '@testing-library/react-native';

import { selectDeviceEvaluation, selectSignature } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { createFakeSystem } from '../../dev/fakes/adapters';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, renderApp } from '../support/renderApp';
import { queryButton } from '../support/survey';

const HEAT_STEP_ID = 'thermostat-heat-setpoint';

/** Renders Checkout, on a phone in °F, for a site whose answers are in °C. */
async function renderCheckout() {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const installId = bundle.install.id;
  const app = await renderApp({
    bundles: [bundle],
    routes: [{ name: 'Checkout', params: { installId } }],
    adapters: { system: createFakeSystem({ temperatureUnit: '°F' }) },
  });
  return { ...app, installId, deviceId: bundle.devices[1].id };
}

async function drawSignature() {
  const app = await renderCheckout();
  await press('Tap to sign');
  act(() => app.adapters.signaturePad.drawStrokes());
  return app;
}

async function signReadBack() {
  const app = await drawSignature();
  await press('Done');
  return app;
}

test('the signature stores the time zone of the phone', async () => {
  const { store, installId } = await signReadBack();

  expect(selectSignature(store.getState(), installId).timeZone).toBe('America/Los_Angeles');
});

describe('with °F chosen', () => {
  test('the read-back is in °F', async () => {
    await renderCheckout();

    expect(
      within(screen.getByTestId('read-back-Sales floor')).getByText('68 °F'),
    ).toBeOnTheScreen();
  });

  test('the signature stores the read-back in °F', async () => {
    const { store, installId } = await signReadBack();

    const { items } = selectSignature(store.getState(), installId).readBack[1];
    expect(items).toContainEqual({ stepId: HEAT_STEP_ID, label: 'Heat', text: '68 °F' });
  });

  test('the answer stays as typed', async () => {
    const { store, installId, deviceId } = await signReadBack();

    const { steps } = selectDeviceEvaluation(store.getState(), installId, deviceId);
    expect(steps.find(({ step }) => step.id === HEAT_STEP_ID).value).toEqual({
      text: '20',
      unit: '°C',
    });
  });

  test('the unit alone is not a change since signing', async () => {
    await signReadBack();

    expect(screen.queryByText(/^Changed since signing/)).toBeNull();
  });

  test('a later change is listed in the signed unit', async () => {
    const { store, installId, deviceId } = await signReadBack();
    const value = { text: '15', unit: '°C' };

    await act(() =>
      store.dispatch(saveAnswer({ installId, deviceId, stepId: HEAT_STEP_ID, value })),
    );

    expect(screen.getByText('Sales floor · Heat: 68 °F → 59 °F')).toBeOnTheScreen();
  });
});

describe('Back on the signature pad', () => {
  test('keeps the drawing on Stay', async () => {
    await drawSignature();

    await press('Go back');
    await press('Stay');
    await press('Done');

    expect(queryButton('Sign again')).toBeOnTheScreen();
  });

  test('drops the drawing on Leave', async () => {
    await drawSignature();

    await press('Go back');
    await press('Leave');

    expect(queryButton('Tap to sign')).toBeOnTheScreen();
  });

  test('does not ask when the pad is empty', async () => {
    await drawSignature();
    await press('Clear');

    await press('Go back');

    expect(queryButton('Tap to sign')).toBeOnTheScreen();
  });
});
