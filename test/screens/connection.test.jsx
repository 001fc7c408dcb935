import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveAnswer } from '@store/thunks';

import { createFakeBrowserSignIn } from '../../dev/fakes/adapters';
import { buildBundle } from '../../dev/fakes/bundles';
import { createManualClock } from '../../dev/fakes/clock';
import { failWithServerError } from '../../dev/fakes/faults';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import {
  advanceTime,
  flushPromises,
  press,
  pressInDrawer,
  renderApp,
  setOnline,
} from '../support/renderApp';

const createRoute = (name, { install }, params) => ({
  name,
  params: { installId: install.id, ...params },
});

test('a site that was opened offline and left downloads on reconnection', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const app = await renderApp({
    bundles: [bundle],
    isDownloaded: false,
    routes: [createRoute('Install', bundle)],
    prepare: ({ adapters }) => adapters.connectivity.setOnline(false),
  });
  await press('Go back');

  await setOnline(app, true);

  expect(await screen.findByText(/Ready offline · synced/)).toBeOnTheScreen();
});

test('Check again shows a server error instead of an empty list', async () => {
  const { api } = await renderApp();
  api.getInstalls = failWithServerError;

  await press('Check again');

  expect(screen.getByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.queryByText('No sites assigned')).toBeNull();
});

test('a list that could not be refreshed says so', async () => {
  const { api, socket } = await renderApp({ bundles: [buildBundle(SAMPLE_INSTALLS.small)] });
  api.getInstalls = failWithServerError;

  await act(() => socket.emitChange());

  expect(screen.getByText(/Couldn't check for changes\. The server had/)).toBeOnTheScreen();
});

test("today's site is overdue after midnight, with the app still open", async () => {
  const nowMs = new Date(2027, 0, 8, 23, 59).getTime();
  const bundle = buildBundle({ ...SAMPLE_INSTALLS.small, dayOffset: 0 }, { nowMs });
  const app = await renderApp({ bundles: [bundle], adapters: { clock: createManualClock(nowMs) } });
  expect(screen.queryByText('Overdue')).toBeNull();

  await advanceTime(app, 60_000);

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a cancelled sign-in keeps the notice of unsent items', async () => {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const browserSignIn = createFakeBrowserSignIn({ type: 'cancelled' });
  const app = await renderApp({ bundles: [bundle], adapters: { browserSignIn } });
  const answer = { deviceId: bundle.devices[0].id, stepId: 'gateway-uplink', value: 'Cellular' };
  await act(() => app.store.dispatch(saveAnswer({ installId: bundle.install.id, ...answer })));
  await act(async () => app.api.expireSession());

  await press('Sign in with your organisation');

  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
  expect(screen.getByText(/1 item is safe on this phone/)).toBeOnTheScreen();
});

describe('a signature that is not on the phone', () => {
  const MISSING = 'Not on this phone. Loads with signal.';
  const IMAGE_LABEL = "Manager's signature";
  const getImage = () => screen.UNSAFE_getAllByProps({ alt: IMAGE_LABEL }).pop();

  function renderApprovedCheckout(isOnline) {
    const bundle = buildBundle(SAMPLE_INSTALLS.approved);
    return renderApp({
      bundles: [bundle],
      routes: [createRoute('Checkout', bundle)],
      prepare: ({ adapters }) => adapters.connectivity.setOnline(isOnline),
    });
  }

  test('says so offline', async () => {
    await renderApprovedCheckout(false);

    expect(screen.getByText(MISSING)).toBeOnTheScreen();
  });

  test('has no white paper around its placeholder', async () => {
    await renderApprovedCheckout(false);

    expect(screen.getByRole('button', { name: IMAGE_LABEL })).not.toHaveStyle({
      backgroundColor: '#FFFFFF',
    });
  });

  test('loads on reconnection', async () => {
    const app = await renderApprovedCheckout(false);

    await setOnline(app, true);

    expect(screen.queryByText(MISSING)).toBeNull();
    expect(getImage().props.source).toBeTruthy();
  });

  test('says so when the server cannot send it', async () => {
    await renderApprovedCheckout(true);

    fireEvent(getImage(), 'error', { nativeEvent: { error: 'Status 500' } });
    await flushPromises();

    expect(screen.getByText("This image couldn't be loaded.")).toBeOnTheScreen();
  });
});

test('Settings shares the diagnostic log', async () => {
  const { adapters } = await renderApp();
  await pressInDrawer('Settings');

  await press(/Share diagnostic log/);

  expect(adapters.system.sharedTexts).toEqual([expect.stringContaining('session started')]);
});
