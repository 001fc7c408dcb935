import { screen } from '@testing-library/react-native';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../../dev/seed/serials';
import { advanceTime, press } from '../../support/renderApp';
import { renderOverview, renderStep, scanBarcode } from '../../support/survey';

const [FIRST_SERIAL, SECOND_SERIAL, THIRD_SERIAL] = UNUSED_SERIALS.thermostat;

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });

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
