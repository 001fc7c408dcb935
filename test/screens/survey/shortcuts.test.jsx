import { act, screen } from '@testing-library/react-native';

import { NOT_COMMISSIONED } from '@domain/commissioning';
import { closeAccount, flushOutbox } from '@store/thunks';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { createWiring } from '../../../dev/seed/surveys';
import { press, renderApp } from '../../support/renderApp';
import { findHeading, queryButton, renderOverview, renderStep } from '../../support/survey';

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });

test('Usual wiring fills the customary colours around those already chosen', async () => {
  const { getValue } = await renderStep('Kitchen', 'thermostat-wiring', {
    answers: {
      'thermostat-system': 'Conventional',
      'thermostat-wiring': createWiring({ C: 'black' }),
    },
  });

  await press('Usual wiring');

  expect(getValue()).toEqual(
    createWiring({ R: 'red', C: 'black', Y1: 'yellow', G: 'green', W1: 'white' }),
  );
});

describe('overview', () => {
  test('Continue opens the next incomplete step', async () => {
    await renderOverview(buildBundle(SAMPLE_INSTALLS.inProgress));

    await press('Continue');

    expect(await findHeading('Shop front')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 photos')).toBeOnTheScreen();
  });

  test('offers no Continue once every device is finished', async () => {
    await renderOverview(buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 }));

    expect(queryButton('Continue')).toBeNull();
  });

  test('commissions every ready device, gateway first', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
    const [gateway, thermostat] = bundle.devices;
    bundle.devices.forEach((device) => Object.assign(device, NOT_COMMISSIONED));
    thermostat.createdAt = new Date(0).toISOString();
    bundle.devices.reverse();
    const { api, store } = await renderOverview(bundle);
    const commissionDevice = jest.spyOn(api, 'commissionDevice');

    await press('Commission 2 ready devices');
    await act(() => store.dispatch(flushOutbox()));

    const deviceIds = commissionDevice.mock.calls.map(([request]) => request.deviceId);
    expect(deviceIds).toEqual([gateway.id, thermostat.id]);
  });

  test('Add device takes a quantity', async () => {
    await renderOverview(buildBundle(SAMPLE_INSTALLS.small));
    await press('Add device');

    await press('One more');
    await press('One more');
    await press('Temperature sensor');

    expect(await screen.findByText('Temperature sensors · 3')).toBeOnTheScreen();
  });
});

describe('relaunch', () => {
  async function relaunchApp({ store, adapters }, bundle) {
    await act(() => store.dispatch(closeAccount()));
    screen.unmount();
    const { keyValueStorage, files } = adapters;
    await renderApp({ bundles: [bundle], adapters: { keyValueStorage, files } });
  }

  test('returns to the step that was open', async () => {
    const bundle = buildReference(0);
    const app = await renderStep('Kitchen', 'thermostat-fan-check', { bundle });
    await press('Next');

    await relaunchApp(app, bundle);

    expect(await findHeading('Does it cool?')).toBeOnTheScreen();
  });

  test('opens Sites when the survey had been left', async () => {
    const bundle = buildReference(0);
    const app = await renderStep('Kitchen', 'thermostat-fan-check', { bundle });
    await press('Next');
    await press('Go back');

    await relaunchApp(app, bundle);

    expect(await findHeading('Sites')).toBeOnTheScreen();
  });

  test('opens Sites when the open device has been removed', async () => {
    const bundle = buildReference(0);
    const app = await renderStep('Kitchen', 'thermostat-fan-check', { bundle });
    await press('Next');
    const devices = bundle.devices.filter(({ id }) => id !== app.deviceId);

    const install = { ...bundle.install, revision: 2 };
    await relaunchApp(app, { ...bundle, install, devices, deletedDeviceIds: [app.deviceId] });

    expect(await findHeading('Sites')).toBeOnTheScreen();
  });
});
