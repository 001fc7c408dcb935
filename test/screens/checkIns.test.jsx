import { act, screen, within } from '@testing-library/react-native';

import { setPreference } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { sendCheckIns } from '../../dev/fakes/checkIns';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { advanceTime, press, setOnline } from '../support/renderApp';
import { findHeading, renderStep } from '../support/survey';

const MINUTE_MS = 60_000;
const READINGS = [{ name: 'temperature', value: 20, unit: '°C' }];

/** Renders the Commission page of the small site's thermostat, with both devices commissioned. */
async function renderCommissionedDevice() {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const [gateway, device] = bundle.devices;
  const app = await renderStep(device.label, 'commission', { bundle });
  const checkIn = (entries) => act(() => sendCheckIns(app, bundle.install.id, entries));
  return { ...app, site: bundle.install.site, gateway, device, checkIn };
}

test('with no platform, a device is only registered to its site', async () => {
  const { site } = await renderCommissionedDevice();

  expect(await screen.findByText(`Registered to ${site.name}.`)).toBeOnTheScreen();
  expect(screen.queryByTestId('connection-card')).toBeNull();
});

test('a check-in shows at once, with its reading in the technician’s unit', async () => {
  const { store, device, checkIn } = await renderCommissionedDevice();
  await act(() => store.dispatch(setPreference({ name: 'temperatureUnit', value: '°F' })));

  await checkIn([{ device, ageMs: 20_000, readings: [{ ...READINGS[0], value: 25 }] }]);

  expect(screen.getByTestId('connection-card')).toHaveTextContent(
    /^OnlineHeard 20 s ago77 °FReading now/,
  );
});

test('a check-in downloads no bundle', async () => {
  const { api, device, checkIn } = await renderCommissionedDevice();
  const requests = [jest.spyOn(api, 'getBundle'), jest.spyOn(api, 'getInstalls')];

  await checkIn([{ device }]);

  expect(requests.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a device that is not heard from links to its troubleshooting section', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  const section = { id: 'gateway-lights', title: 'Gateway lights', body: 'Green.', imageKeys: [] };
  const guide = { version: 1, sections: [{ ...section, chapter: 'Gateway' }], images: [] };
  const app = await renderStep(bundle.devices[0].label, 'commission', { bundle, guide });

  await act(() => sendCheckIns(app, bundle.install.id, []));

  const card = within(screen.getByTestId('connection-card'));
  expect(card.getByText('Not heard from yet')).toBeOnTheScreen();
  expect(card.getByRole('link', { name: 'Gateway lights' })).toBeOnTheScreen();
});

test('a device that stops checking in is no longer Online', async () => {
  const app = await renderCommissionedDevice();
  await app.checkIn([{ device: app.device, ageMs: 15 * MINUTE_MS, readings: READINGS }]);

  await advanceTime(app, MINUTE_MS);

  expect(screen.getByTestId('connection-card')).toHaveTextContent(
    /^Not heard from latelyHeard 16 min ago20 °CLast reading/,
  );
});

test('offline, the value says how old it is', async () => {
  const app = await renderCommissionedDevice();
  await app.checkIn([{ device: app.device, readings: READINGS }]);

  await setOnline(app, false);
  app.adapters.clock.suspend(120 * MINUTE_MS);
  await advanceTime(app, 5000);

  expect(screen.getByTestId('connection-card')).toHaveTextContent(
    /^Was onlineHeard 2 h ago.*You're offline. Last checked 2 h ago.$/,
  );
});

test('check-ins that the first request did not bring show within a minute', async () => {
  const app = await renderCommissionedDevice();

  app.api.server.checkIns = [];
  await advanceTime(app, MINUTE_MS);

  expect(screen.getByText('Not heard from yet')).toBeOnTheScreen();
});

test('the card goes when the platform is disconnected', async () => {
  const app = await renderCommissionedDevice();
  await app.checkIn([{ device: app.device }]);

  app.api.server.checkIns = null;
  await advanceTime(app, MINUTE_MS);

  expect(screen.queryByTestId('connection-card')).toBeNull();
});

test('Checkout lists only the devices that are not heard from', async () => {
  const { gateway, device, checkIn } = await renderCommissionedDevice();
  await checkIn([{ device: gateway }]);

  await press('Checkout');
  await findHeading('Checkout');

  expect(screen.getByTestId('unheard-devices')).toHaveTextContent(
    `${device.label}Not heard from yet`,
  );
});
