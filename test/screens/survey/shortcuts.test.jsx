import { act, screen } from '@testing-library/react-native';

import { NOT_COMMISSIONED } from '@domain/commissioning';
import { selectEvaluation } from '@store/selectors';
import { closeAccount, flushOutbox } from '@store/thunks';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../../dev/seed/serials';
import { createWiring, SURVEYS } from '../../../dev/seed/surveys';
import { advanceTime, press, renderApp, typeText } from '../../support/renderApp';
import {
  findHeading,
  queryButton,
  renderOverview,
  renderStep,
  scanBarcode,
} from '../../support/survey';

const PAST_ADVANCE_DELAY_MS = 1200;
const [FIRST_SERIAL, SECOND_SERIAL, THIRD_SERIAL] = UNUSED_SERIALS.thermostat;

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });

describe('Same as', () => {
  const renderAfterKitchen = (stepId, answers) =>
    renderStep('Dining room', stepId, { bundle: buildReference(3), answers });

  test('shows the values before anything is copied', async () => {
    const { getValue } = await renderAfterKitchen('thermostat-system');

    await press('Same as Kitchen');

    expect(screen.getByText('23 °C')).toBeOnTheScreen();
    expect(getValue()).toBeNull();
  });

  test('copies choices, wiring and setpoints, and nothing that belongs to one device', async () => {
    const { store, installId } = await renderAfterKitchen('thermostat-system');

    await press('Same as Kitchen');
    await press('Copy all 4 answers');

    const { steps } = selectEvaluation(store.getState(), installId).devices[3];
    const copies = steps.filter(({ status }) => status !== 'empty');
    expect(SURVEYS.conventionalThermostat.answers).toMatchObject(
      Object.fromEntries(copies.map(({ step, value }) => [step.id, value])),
    );
    expect(copies.map(({ step }) => step.label)).toEqual(['System', 'Wiring', 'Heat', 'Cool']);
  });

  test('copies one step', async () => {
    const { getValue } = await renderAfterKitchen('thermostat-heat-setpoint');

    await press('Same as Kitchen');
    await press('Copy only this step');

    expect(screen.getByDisplayValue('20')).toBeOnTheScreen();
    expect(getValue('thermostat-cool-setpoint')).toBeNull();
  });

  test('keeps the answers already given, and leaves out the steps that they hide', async () => {
    const coolSetpoint = { text: '25', unit: '°C' };
    const { getValue } = await renderAfterKitchen('thermostat-heat-setpoint', {
      'thermostat-system': 'Heat pump',
      'thermostat-cool-setpoint': coolSetpoint,
    });

    await press('Same as Kitchen');
    await press('Copy this answer');

    expect(getValue('thermostat-cool-setpoint')).toEqual(coolSetpoint);
  });

  test('offers each finished device whose values differ', async () => {
    const bundle = buildReference(12);
    const { getValue } = await renderStep('Dessert freezer', 'sensor-location', { bundle });

    await press('Same as Freezer shelf');
    await press('Bottle cooler', 'radio');
    await press('Copy all 2 answers');

    expect(getValue()).toBe('Cooler');
  });

  test('is not offered on a functional check', async () => {
    await renderAfterKitchen('thermostat-fan-check');

    expect(queryButton(/^Same as/)).toBeNull();
  });

  test('is not offered from an unfinished device', async () => {
    const bundle = buildReference(3);
    bundle.photos = [];

    await renderStep('Dining room', 'thermostat-system', { bundle });

    expect(queryButton(/^Same as/)).toBeNull();
  });
});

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

describe('Scan a batch', () => {
  const BATCH_PAUSE_MS = 1200;

  async function openBatch() {
    const app = await renderStep('Kitchen', 'thermostat-id');
    await press('Scan a batch of 3');
    const getSerials = () =>
      ['Kitchen', 'Dining room', 'Bar'].map((label) => app.getValue('thermostat-id', label));
    return { ...app, getSerials };
  }

  test('identifies the devices in turn', async () => {
    const app = await openBatch();

    for (const serial of [FIRST_SERIAL, SECOND_SERIAL, THIRD_SERIAL]) {
      await scanBarcode(app, serial);
      await advanceTime(app, BATCH_PAUSE_MS);
    }

    expect(app.getSerials()).toEqual([FIRST_SERIAL, SECOND_SERIAL, THIRD_SERIAL]);
  });

  test('names the next device', async () => {
    const app = await openBatch();

    await scanBarcode(app, FIRST_SERIAL);

    expect(screen.getByText('Now scan: Dining room')).toBeOnTheScreen();
  });

  test('ignores the label that is still in view', async () => {
    const app = await openBatch();
    await scanBarcode(app, FIRST_SERIAL);

    await scanBarcode(app, FIRST_SERIAL);

    expect(app.adapters.haptics.events).toEqual(['success']);
  });

  test('rejects a serial that the batch already saved', async () => {
    const app = await openBatch();
    await scanBarcode(app, FIRST_SERIAL);
    await advanceTime(app, 5000);

    await scanBarcode(app, FIRST_SERIAL);

    expect(screen.getByText('Kitchen already has this serial.')).toBeOnTheScreen();
    expect(app.getSerials()).toEqual([FIRST_SERIAL, null, null]);
  });

  test('ignores a neighbouring label just after a save', async () => {
    const app = await openBatch();

    await scanBarcode(app, FIRST_SERIAL);
    await scanBarcode(app, SECOND_SERIAL);

    expect(app.getSerials()).toEqual([FIRST_SERIAL, null, null]);
  });

  test('saves a label that came into view during the pause, once it ends', async () => {
    const app = await openBatch();
    await scanBarcode(app, FIRST_SERIAL);
    await scanBarcode(app, SECOND_SERIAL);
    await advanceTime(app, BATCH_PAUSE_MS);

    await scanBarcode(app, SECOND_SERIAL);

    expect(app.getSerials()).toEqual([FIRST_SERIAL, SECOND_SERIAL, null]);
  });

  test('skips a device', async () => {
    const app = await openBatch();

    await press('Skip this device');
    await scanBarcode(app, FIRST_SERIAL);

    expect(app.getSerials()).toEqual([null, FIRST_SERIAL, null]);
  });

  test("starts from the overview at a group's first device without a serial", async () => {
    await renderOverview(buildReference(3));

    await press('Scan a batch, Thermostats · 3');

    expect(await screen.findByText('Now scan: Dining room')).toBeOnTheScreen();
  });
});

describe('advancing', () => {
  test('a choice auto-advances', async () => {
    const app = await renderStep('Kitchen', 'thermostat-fan-check');

    await press('Air at the vents', 'radio');
    await advanceTime(app, PAST_ADVANCE_DELAY_MS);

    expect(await findHeading('Does it cool?')).toBeOnTheScreen();
  });

  test('a valid scan auto-advances', async () => {
    const app = await renderStep('Network closet', 'gateway-id');
    await press('Scan barcode');

    await scanBarcode(app, UNUSED_SERIALS.gateway[0]);
    await advanceTime(app, PAST_ADVANCE_DELAY_MS);

    expect(await findHeading('How does it reach the internet?')).toBeOnTheScreen();
  });

  test('an identifier typed after leaving the scanner does not auto-advance', async () => {
    const app = await renderStep('Network closet', 'gateway-id');
    await press('Scan barcode');
    await press('Type it instead');

    await typeText('ID', UNUSED_SERIALS.gateway[0]);
    await advanceTime(app, PAST_ADVANCE_DELAY_MS);

    expect(await findHeading('Scan the gateway ID')).toBeOnTheScreen();
  });

  test('answering a blank step skips the answered steps', async () => {
    await renderStep('Kitchen', 'thermostat-heat-setpoint', {
      answers: { 'thermostat-cool-setpoint': { text: '23', unit: '°C' } },
    });
    await typeText('Heat', '20');

    await press('Next');

    expect(await findHeading('Does the fan run?')).toBeOnTheScreen();
  });

  test('reviewing a finished device goes page by page', async () => {
    await renderStep('Kitchen', 'thermostat-heat-setpoint', { bundle: buildReference(3) });

    await press('Next');

    expect(await findHeading('What is the cooling setpoint?')).toBeOnTheScreen();
  });

  test('the camera opens on reaching a photo step', async () => {
    await renderStep('Kitchen', 'thermostat-id');
    await typeText('ID', FIRST_SERIAL);

    await press('Next');

    expect(await findHeading('Old wiring photo')).toBeOnTheScreen();
  });

  test('the camera stays open until the step has its photos', async () => {
    await renderStep('Kitchen', 'thermostat-photos');
    await press('Take photo');

    await press('Shutter');
    expect(screen.getByText('Kitchen · Photo 2 of 2')).toBeOnTheScreen();
    await press('Shutter');

    expect(await findHeading('Photograph the wiring')).toBeOnTheScreen();
  });

  test('the step list jumps to any step', async () => {
    await renderStep('Kitchen', 'thermostat-id');

    await press(/^All steps/);
    await press(/^Heat check/);

    expect(await findHeading('Does it heat?')).toBeOnTheScreen();
  });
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
