import { act, screen } from '@testing-library/react-native';

import { INCIDENT_DEFAULTS } from '@domain/incidents';
import { NEW_SERIAL_PULL_INTERVAL_MS } from '@hooks/useNewSerialPull';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../../dev/seed/serials';
import { advanceTime, changeInOffice, press } from '../../support/renderApp';
import { queryButton, renderOverview, renderStep, scanBarcode } from '../../support/survey';

const [FIRST_SERIAL, SECOND_SERIAL] = UNUSED_SERIALS.thermostat;

/** Returns the change to a bundle that an answer from another phone makes. */
const createAnswerChange = (label, stepId, value) => (bundle) => {
  const deviceId = bundle.devices.find((device) => device.label === label).id;
  bundle.answers.push({ deviceId, stepId, value, updatedAt: new Date().toISOString() });
};

function cancelInstall({ install }) {
  install.cancellation = { reason: 'The store is closed.', at: new Date().toISOString() };
}

describe('a cancellation', () => {
  test('closes the sheet of wire colours', async () => {
    const answers = { 'thermostat-system': 'Conventional' };
    const app = await renderStep('Kitchen', 'thermostat-wiring', { answers });
    await press(/^R, /);

    await changeInOffice(app, app.installId, cancelInstall);

    expect(screen.queryByRole('radio', { name: 'Blue' })).toBeNull();
  });

  test('closes the form that replaces a unit', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
    const app = await renderStep('Sales floor', 'commission', { bundle });
    await press('Replace this unit');
    await press("Won't power up", 'radio');

    await changeInOffice(app, app.installId, cancelInstall);

    expect(queryButton('Scan the new unit')).toBeNull();
  });

  describe('on the signature pad', () => {
    async function cancelOnPad({ hasStrokes }) {
      const bundle = buildBundle(SAMPLE_INSTALLS.small);
      const installId = bundle.install.id;
      const app = await renderOverview(bundle);
      await press('Checkout');
      await press('Tap to sign');
      if (hasStrokes) act(() => app.adapters.signaturePad.drawStrokes());
      await changeInOffice(app, installId, cancelInstall);
      return { ...app, installId };
    }

    test('closes an empty pad', async () => {
      await cancelOnPad({ hasStrokes: false });

      expect(screen.queryByTestId('signature-pad')).toBeNull();
    });

    test('says that a drawing is not saved, and why', async () => {
      await cancelOnPad({ hasStrokes: true });

      expect(
        screen.getByText('This signature is not saved. The install team cancelled this install.'),
      ).toBeOnTheScreen();
    });

    test('lets the drawing be saved once it is undone', async () => {
      const app = await cancelOnPad({ hasStrokes: true });

      await changeInOffice(app, app.installId, ({ install }) => (install.cancellation = null));
      await press('Done');

      expect(queryButton('Sign again')).toBeOnTheScreen();
    });
  });

  test.each([
    ['Add device', 'Add device'],
    ["a device's menu", /^Options for Sales floor/],
  ])('closes the sheet of %s', async (_title, buttonName) => {
    const bundle = buildBundle(SAMPLE_INSTALLS.small);
    const app = await renderOverview(bundle);
    await press(buttonName);

    await changeInOffice(app, bundle.install.id, cancelInstall);

    expect(queryButton('Close')).toBeNull();
  });
});

describe("the new serial that follows another phone's replacement", () => {
  const buildFinishedBundle = () => buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });

  /** Replaces the thermostat. As on the server, only the incident has a socket event. */
  async function replaceOnOtherPhone(app, { install, answers }) {
    const isSerialAnswer = ({ stepId }) => stepId === 'thermostat-id';
    const { deviceId, value: previousSerial } = answers.find(isSerialAnswer);
    await changeInOffice(app, install.id, ({ incidents }) =>
      incidents.push({
        ...INCIDENT_DEFAULTS,
        id: crypto.randomUUID(),
        kind: 'replacement',
        deviceId,
        reason: 'dead',
        previousSerial,
        serial: FIRST_SERIAL,
        updatedAt: new Date().toISOString(),
        version: { otherPhone: 1 },
      }),
    );
    app.api.updateBundle(install.id, (bundle) => {
      bundle.answers.find(isSerialAnswer).value = FIRST_SERIAL;
    });
    await advanceTime(app, NEW_SERIAL_PULL_INTERVAL_MS);
  }

  test('shows on Commission', async () => {
    const bundle = buildFinishedBundle();
    const app = await renderStep('Sales floor', 'commission', { bundle });

    await replaceOnOtherPhone(app, bundle);

    expect(await screen.findByText(FIRST_SERIAL)).toBeOnTheScreen();
  });

  test('shows on Checkout', async () => {
    const bundle = buildFinishedBundle();
    const app = await renderOverview(bundle);
    await press('Checkout');

    await replaceOnOtherPhone(app, bundle);

    expect(await screen.findByText(FIRST_SERIAL)).toBeOnTheScreen();
  });

  test('is pulled while the overview is open', async () => {
    const bundle = buildFinishedBundle();
    const app = await renderOverview(bundle);

    await replaceOnOtherPhone(app, bundle);

    await press(/^Sales floor,/);
    expect(await screen.findByDisplayValue(FIRST_SERIAL)).toBeOnTheScreen();
  });
});

describe('in the middle of a batch scan', () => {
  async function changeDuringBatch(changeBundle) {
    const app = await renderStep('Kitchen', 'thermostat-id');
    await press('Scan a batch of 3');
    await changeInOffice(app, app.installId, changeBundle);
    return app;
  }

  test('a device that was removed is skipped', async () => {
    const app = await changeDuringBatch((bundle) => {
      const removedDevice = bundle.devices.find(({ label }) => label === 'Dining room');
      bundle.devices = bundle.devices.filter((device) => device !== removedDevice);
      bundle.deletedDeviceIds = [removedDevice.id];
    });

    await scanBarcode(app, FIRST_SERIAL);

    expect(screen.getByText('Now scan: Bar')).toBeOnTheScreen();
  });

  test('a serial from another phone is not overwritten', async () => {
    const app = await changeDuringBatch(
      createAnswerChange('Kitchen', 'thermostat-id', FIRST_SERIAL),
    );

    await scanBarcode(app, SECOND_SERIAL);

    expect(app.getValue()).toBe(FIRST_SERIAL);
  });

  test('a cancellation closes the camera', async () => {
    await changeDuringBatch(cancelInstall);

    expect(screen.getByText('The install team cancelled this install.')).toBeOnTheScreen();
  });
});

describe('Same as', () => {
  const SETPOINT = { text: '25', unit: '°C' };

  test('keeps an answer that arrives while its sheet is open', async () => {
    const bundle = buildBundle(SAMPLE_INSTALLS.reference, { completedCount: 3 });
    const app = await renderStep('Dining room', 'thermostat-system', { bundle });
    await press('Same as Kitchen');
    const change = createAnswerChange('Dining room', 'thermostat-cool-setpoint', SETPOINT);
    await changeInOffice(app, app.installId, change);

    await press(/^Copy all/);

    expect(app.getValue('thermostat-cool-setpoint')).toEqual(SETPOINT);
  });

  test('offers only the flagged steps of a returned install', async () => {
    const stepId = 'thermostat-heat-setpoint';
    const review = { flags: [{ deviceLabel: 'Bar', stepId, comment: 'Too low' }] };
    const bundle = buildBundle({ ...SAMPLE_INSTALLS.reference, status: 'returned', review });
    const [{ deviceId }] = bundle.flags;
    bundle.answers = bundle.answers.filter(
      (answer) => answer.deviceId !== deviceId || !answer.stepId.endsWith('setpoint'),
    );
    await renderStep('Bar', stepId, { bundle });

    await press(/^Same as/);

    expect(screen.getByRole('button', { name: 'Copy this answer' })).toBeOnTheScreen();
  });
});
