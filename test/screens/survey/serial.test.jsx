import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { NOT_COMMISSIONED } from '@domain/commissioning';

import { buildBundle } from '../../../dev/fakes/bundles';
import { createFakeCamera } from '../../../dev/fakes/views';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { press, typeText } from '../../support/renderApp';
import { findHeading, queryButton, renderOverview, renderStep } from '../../support/survey';

const NEW_SERIAL = 'A4C1380F72B9';

const buildFinishedBundle = () => buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });

function buildRejectedBundle(deviceFields) {
  const bundle = buildFinishedBundle();
  Object.assign(bundle.devices[1], NOT_COMMISSIONED, {
    commissionState: 'failed',
    commissionErrorCode: 'serial_unknown',
    commissionError: 'Not in the registry.',
    ...deviceFields,
  });
  return bundle;
}

const renderSerialStep = (bundle) => renderStep('Sales floor', 'thermostat-id', { bundle });

describe('a commissioned device', () => {
  async function changeSerial() {
    const app = await renderSerialStep(buildFinishedBundle());
    await press('Change serial');
    await press('Change it');
    await typeText('ID', NEW_SERIAL);
    return app;
  }

  test('has a read-only serial', async () => {
    await renderSerialStep(buildFinishedBundle());

    expect(screen.getByLabelText('ID')).toHaveProp('readOnly', true);
    expect(queryButton('Scan barcode')).toBeNull();
  });

  test('explains the effect before the serial is unlocked', async () => {
    await renderSerialStep(buildFinishedBundle());

    await press('Change serial');

    expect(screen.getByText(/^Changing it releases this serial/)).toBeOnTheScreen();
  });

  test('needs commissioning again once its serial has changed', async () => {
    await changeSerial();

    expect(screen.getByText(/needs commissioning again/)).toBeOnTheScreen();
  });

  test('says that deleting it releases its serial', async () => {
    const bundle = buildFinishedBundle();
    bundle.devices[1].origin = 'technician';
    await renderOverview(bundle);
    await press('Options for Sales floor');

    await press('Delete device');

    expect(screen.getByText(/Deleting it releases its serial/)).toBeOnTheScreen();
  });

  test('does not show its platform id', async () => {
    const bundle = buildFinishedBundle();

    await renderStep('Sales floor', 'commission', { bundle });

    expect(screen.queryByText(bundle.devices[1].platformDeviceId, { exact: false })).toBeNull();
  });
});

describe('a rejected serial', () => {
  test("the device's row opens the reason, although a step is blank", async () => {
    await renderOverview({ ...buildRejectedBundle(), photos: [] });

    await press(/^Sales floor, .* Failed$/);

    expect(screen.getByText('Not in the registry.')).toBeOnTheScreen();
  });

  test('the ID step shows the reason', async () => {
    await renderSerialStep(buildRejectedBundle());

    expect(screen.getByText(/Not in the registry/)).toBeOnTheScreen();
  });

  test('Next returns to Commission once it is corrected', async () => {
    await renderSerialStep(buildRejectedBundle());
    await typeText('ID', NEW_SERIAL);

    await press('Next');

    expect(await findHeading('Ready to commission')).toBeOnTheScreen();
  });

  test("names the technician's own device that has it", async () => {
    const serialHolder = { deviceLabel: 'Kitchen', siteName: 'Maple Market' };
    const bundle = buildRejectedBundle({
      commissionErrorCode: 'serial_already_bound',
      serialHolder,
    });

    await renderStep('Sales floor', 'commission', { bundle });

    expect(screen.getByText(/commissioned on Kitchen at Maple Market/)).toBeOnTheScreen();
  });
});

describe.each(['granted', 'denied'])(
  '"Type it instead" in a batch scan, camera %s',
  (permission) => {
    async function typeInstead() {
      const adapters = { camera: createFakeCamera({ permission }) };
      await renderOverview(buildBundle(SAMPLE_INSTALLS.reference), { adapters });
      await press('Scan a batch, Thermostats · 3');
      TextInput.prototype.focus.mockClear();
      await press('Type it instead');
    }

    test("focuses the device's field", async () => {
      await typeInstead();

      expect(await findHeading('Kitchen')).toBeOnTheScreen();
      expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    });
  },
);
