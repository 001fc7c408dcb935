import { act, screen } from '@testing-library/react-native';

import { buildBundle, signBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { advanceTime, press, renderApp } from '../support/renderApp';
import { renderOverview, renderStep } from '../support/survey';

const TAP_GUARD_MS = 500;

const queryGuard = () => screen.queryByTestId('tap-guard');

/** Starts a touch, as React Native does before it calls `onPress`. */
function startTouch(pageX, pageY) {
  const { onStartShouldSetResponderCapture } = screen.getByTestId('tap-guard-area').props;
  act(() => void onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }));
}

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

describe('after a touch at a known position', () => {
  const AROUND_TOUCH = { left: 160, top: 260, width: 80, height: 80 };

  async function pressOnWiringStep(name) {
    const answers = { 'thermostat-system': 'Conventional' };
    await advanceTime(await renderStep('Kitchen', 'thermostat-wiring', { answers }), TAP_GUARD_MS);
    startTouch(200, 300);
    await press(name);
  }

  test('leaves Next free after a button on the page', async () => {
    await pressOnWiringStep('Usual wiring');

    expect(queryGuard()).toHaveStyle(AROUND_TOUCH);
  });

  test('leaves the other colours free after a terminal', async () => {
    await pressOnWiringStep(/^R, /);

    expect(queryGuard()).toHaveStyle(AROUND_TOUCH);
  });

  test('covers the whole of a new page', async () => {
    await pressOnWiringStep('Next');

    expect(queryGuard()).toHaveStyle({ left: 0, top: 0, right: 0, bottom: 0 });
  });
});

test('leaves a stepper free when its first tap changes the overview behind it', async () => {
  const flags = [
    { deviceLabel: 'Sales floor', stepId: 'thermostat-heat-setpoint', comment: 'Low' },
  ];
  const bundle = buildBundle({ ...SAMPLE_INSTALLS.returned, review: { flags } });
  const app = await renderStep('Sales floor', flags[0].stepId, { bundle, hasOverview: true });
  await advanceTime(app, TAP_GUARD_MS);

  await press('Increase');

  expect(queryGuard()).toBeNull();
});
