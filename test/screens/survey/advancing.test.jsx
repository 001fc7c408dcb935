import { screen } from '@testing-library/react-native';

import { buildBundle } from '../../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../../dev/seed/installs';
import { UNUSED_SERIALS } from '../../../dev/seed/serials';
import { advanceTime, press, typeText } from '../../support/renderApp';
import { findHeading, renderStep, scanBarcode } from '../../support/survey';

const PAST_ADVANCE_DELAY_MS = 1200;
const [FIRST_SERIAL] = UNUSED_SERIALS.thermostat;

const buildReference = (completedCount) =>
  buildBundle(SAMPLE_INSTALLS.reference, { completedCount });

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
