import { act, screen } from '@testing-library/react-native';

import { NOT_COMMISSIONED } from '@domain/commissioning';

import { buildBundle } from '../../../dev/fakes/bundles';
import { waitForever } from '../../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { advanceTime, press, setOnline } from '../../support/renderApp';
import { findHeading, queryButton, renderStep } from '../../support/survey';

const PAST_NEXT_DEVICE_DELAY_MS = 2500;

/** Renders the Commission page of the small site's last answered device. */
function renderReadyDevice({ completedCount = 1, isRejected = false, ...options } = {}) {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount });
  const device = bundle.devices[completedCount - 1];
  const rejectedSerials = isRejected ? [device.serial] : [];
  Object.assign(device, NOT_COMMISSIONED);
  return renderStep(device.label, 'commission', { bundle, rejectedSerials, ...options });
}

test('a blocked device links to the step that it needs', async () => {
  await renderStep('Network closet', 'commission');
  expect(queryButton('Commission')).toBeDisabled();

  await press(/^ID/);

  expect(await findHeading('Scan the gateway ID')).toBeOnTheScreen();
});

test('does not call a device registered once the office has released its serial', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 1 });
  const [device] = bundle.devices;
  device.serialReleasedAt = device.commissionAttemptedAt;

  await renderStep(device.label, 'commission', { bundle });

  expect(screen.getByText(/released its serial/)).toBeOnTheScreen();
  expect(screen.queryByText(/Registered to/)).toBeNull();
});

test('shows Queued while offline', async () => {
  await setOnline(await renderReadyDevice({ completedCount: 2 }), false);

  await press('Commission');

  expect(await findHeading('Queued')).toBeOnTheScreen();
});

test('shows no success while the request is in flight', async () => {
  await renderReadyDevice({ apiOverrides: { commissionDevice: waitForever } });

  await press('Commission');

  expect(await findHeading('Commissioning…')).toBeOnTheScreen();
});

test('shows Commissioned once the server confirms', async () => {
  await renderReadyDevice({ completedCount: 2 });

  await press('Commission');

  expect(await findHeading('Commissioned')).toBeOnTheScreen();
});

test('gives a haptic once the server confirms', async () => {
  const { adapters } = await renderReadyDevice({ completedCount: 2 });

  await press('Commission');
  await findHeading('Commissioned');

  expect(adapters.haptics.events).toEqual(['success']);
});

test('a rejection stays on the page with its error and Retry', async () => {
  const app = await renderReadyDevice({ isRejected: true });

  await press('Commission');
  await advanceTime(app, PAST_NEXT_DEVICE_DELAY_MS);

  expect(await findHeading('Commissioning failed')).toBeOnTheScreen();
  expect(screen.getByText(/registry/)).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeEnabled();
});

test.each([
  ['online', true],
  ['offline', false],
])('the next device opens by itself after Commission, %s', async (_name, isOnline) => {
  const app = await renderReadyDevice();
  await setOnline(app, isOnline);

  await press('Commission');
  await advanceTime(app, PAST_NEXT_DEVICE_DELAY_MS);

  expect(await findHeading('Scan the thermostat ID')).toBeOnTheScreen();
});

test('the page stays while the assistant is open', async () => {
  const app = await renderReadyDevice();
  const { api } = app;
  const { commissionDevice } = api;
  let respond;
  api.commissionDevice = (request) =>
    new Promise((resolve) => (respond = () => resolve(commissionDevice(request))));
  await press('Commission');
  await press('Ask');

  await act(async () => respond());
  await advanceTime(app, PAST_NEXT_DEVICE_DELAY_MS);

  expect(screen.getByText('Ask about this step')).toBeOnTheScreen();
});

test('the last device leads to Checkout', async () => {
  await renderReadyDevice({ completedCount: 2 });
  await press('Commission');

  await press('Checkout');

  expect(await findHeading('Checkout')).toBeOnTheScreen();
});
