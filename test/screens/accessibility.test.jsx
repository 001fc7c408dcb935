import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, pressInDrawer, renderApp, setOnline, typeText } from '../support/renderApp';
import { fillStorage, queryButton, renderStep } from '../support/survey';

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

const renderSetpoint = () => renderStep('Kitchen', 'thermostat-heat-setpoint');

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('hides the screen behind an open sheet', async () => {
  await renderSetpoint();

  await press('Ask');

  expect(queryButton('Next')).toBeNull();
});

test('reveals the screen again when the sheet closes', async () => {
  await renderSetpoint();
  await press('Ask');

  await press('Close');

  expect(queryButton('Next')).toBeOnTheScreen();
});

test('hides the photo viewer behind its dialog', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.inProgress);
  await renderStep('Office shelf', 'gateway-photos', { bundle });
  await press(/^Photo 1/);

  await press('Delete photo');

  expect(queryButton('Delete photo')).toBeNull();
  expect(queryButton('Cancel')).toBeOnTheScreen();
});

test('announces a sheet by its title', async () => {
  await renderSetpoint();

  await press('Ask');

  expect(getAnnouncements()).toContain('Ask about this step');
});

test('announces an invalid answer', async () => {
  await renderSetpoint();

  await typeText('Heat', '68');

  expect(getAnnouncements()).toContainEqual(expect.stringMatching(/^Enter 10 to 30 °C/));
});

test('announces an error toast once', async () => {
  const app = await renderApp();
  await pressInDrawer('Settings');
  fillStorage(app);

  await press('Dark', 'radio');

  expect(getAnnouncements()).toEqual([expect.stringMatching(/storage is full/)]);
});

test('announces going offline', async () => {
  const app = await renderApp();

  await setOnline(app, false);

  expect(getAnnouncements()).toEqual(["You're offline. Downloaded sites still work."]);
});

test('announces that the items queued offline have been sent', async () => {
  const app = await renderSetpoint();
  await setOnline(app, false);
  await typeText('Heat', '20');

  await setOnline(app, true);

  expect(getAnnouncements().slice(-2)).toEqual([
    'Back online.',
    'Everything has reached the server.',
  ]);
});

test('announces why sign-in did not start', async () => {
  const app = await renderApp({ isSignedIn: false });
  await setOnline(app, false);

  await press('Sign in with your organisation');

  expect(screen.getByText(/^No connection\. /)).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual([expect.stringMatching(/^No connection\./)]);
});
