import { act, screen } from '@testing-library/react-native';

import { flushOutbox } from '@store/thunks';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { changeInOffice, press, setOnline, typeText } from '../support/renderApp';
import { renderOverview } from '../support/survey';

test('downloads a site that is opened while online', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small), { isDownloaded: false });

  expect(await screen.findByText('Thermostats · 1')).toBeOnTheScreen();
});

test('downloads an open site when the connection returns', async () => {
  const app = await renderOverview(buildBundle(SAMPLE_INSTALLS.small), {
    isDownloaded: false,
    prepare: ({ adapters }) => adapters.connectivity.setOnline(false),
  });
  expect(screen.getByText(/downloads by itself/)).toBeOnTheScreen();

  await setOnline(app, true);

  expect(await screen.findByText('Thermostats · 1')).toBeOnTheScreen();
});

test("shows each device's progress", async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small, { completedCount: 1 }));

  expect(
    screen.getByRole('button', { name: 'Back office, 5 / 5 · Commissioned' }),
  ).toBeOnTheScreen();
});

test('renames a device', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small));

  await press('Options for Sales floor');
  await press('Rename');
  await typeText('Device name', ' Pharmacy counter ');
  await press('Save');

  expect(await screen.findByText('Pharmacy counter')).toBeOnTheScreen();
});

test('rejects an empty device name', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small));

  await press('Options for Sales floor');
  await press('Rename');
  await typeText('Device name', ' ');
  await press('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('deletes a device that the technician added, on the server too', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  bundle.devices[1].origin = 'technician';
  const { api, store } = await renderOverview(bundle);

  await press('Options for Sales floor');
  await press('Delete device');
  await press('Delete');
  await act(() => store.dispatch(flushOutbox()));

  expect(screen.queryByText('Sales floor')).toBeNull();
  expect(api.server.bundles[0].devices.map(({ label }) => label)).toEqual(['Back office']);
});

test('offers no Delete for a device that the office planned', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small));

  await press('Options for Sales floor');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete device' })).toBeNull();
});

test('calls the site contact while offline', async () => {
  const app = await renderOverview(buildBundle(SAMPLE_INSTALLS.small));
  await setOnline(app, false);

  await press('Site details');
  await press(/^Call Mei Tanaka/);

  expect(app.adapters.system.openedTargets).toEqual(['tel:(206) 555-0118']);
});

test('shows a flag that the reviewer raises during the visit', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.inProgress);
  const app = await renderOverview(bundle);
  const flag = {
    id: 'flag',
    kind: 'advice',
    deviceId: bundle.devices[1].id,
    stepId: 'thermostat-wiring',
    comment: 'C looks loose.',
    createdAt: new Date().toISOString(),
  };

  await changeInOffice(app, bundle.install.id, ({ flags }) => void flags.push(flag));

  expect(await screen.findByText('C looks loose.')).toBeOnTheScreen();
});

test('"Fix next step" opens the first flagged step of a returned install', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.returned));

  await press('Fix next step');

  expect(await screen.findByRole('heading', { name: 'Deli case' })).toBeOnTheScreen();
});

test('offers no Add device once the install is submitted', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.submitted));

  expect(screen.getByText('Awaiting review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add device' })).toBeNull();
});

test('asks before dropping the note on a device that cannot be installed', async () => {
  await renderOverview(buildBundle(SAMPLE_INSTALLS.small));
  await press('Options for Sales floor');
  await press("Can't install this device");
  await typeText('Note (optional)', 'The wall is not built yet');

  await press('Go back');
  await press('Keep editing');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('The wall is not built yet');
});
