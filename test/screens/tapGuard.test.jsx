import { screen } from '@testing-library/react-native';

import { buildBundle, signBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { advanceTime, press, renderApp } from '../support/renderApp';
import { renderOverview, renderStep } from '../support/survey';

const TAP_GUARD_MS = 500;

const queryGuard = () => screen.queryByTestId('tap-guard');

async function renderUnguardedStep() {
  const app = await renderStep('Kitchen', 'thermostat-id');
  await advanceTime(app, TAP_GUARD_MS);
  return app;
}

test('covers a page for 400 ms after it appears', async () => {
  const app = await renderUnguardedStep();

  await press('Next');
  await advanceTime(app, 400);

  expect(queryGuard()).toBeOnTheScreen();
});

test('ends after half a second', async () => {
  await renderUnguardedStep();

  expect(queryGuard()).toBeNull();
});

test('covers a screen that Back reveals', async () => {
  await advanceTime(await renderOverview(buildBundle(SAMPLE_INSTALLS.small)), TAP_GUARD_MS);

  await press('Go back');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers a sheet that opens', async () => {
  await renderUnguardedStep();

  await press('Ask');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers the screen that a closed sheet reveals', async () => {
  const app = await renderUnguardedStep();
  await press('Ask');
  await advanceTime(app, TAP_GUARD_MS);

  await press('Close');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers what takes the position of a pressed button', async () => {
  const answers = { 'thermostat-system': 'Conventional' };
  await advanceTime(await renderStep('Kitchen', 'thermostat-wiring', { answers }), TAP_GUARD_MS);

  await press('Usual wiring');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers the button that replaces Submit', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  signBundle(bundle, new Date().toISOString());
  const routes = [{ name: 'Checkout', params: { installId: bundle.install.id } }];
  await advanceTime(await renderApp({ bundles: [bundle], routes }), TAP_GUARD_MS);

  await press('Submit for review');

  expect(queryGuard()).toBeOnTheScreen();
});
