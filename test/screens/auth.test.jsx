import { act, screen, within } from '@testing-library/react-native';

import { saveAnswer, setPreference } from '@store/thunks';

import { createFakeBrowserSignIn } from '../../dev/fakes/adapters';
import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, pressInDrawer, renderApp, setOnline, flushPromises } from '../support/renderApp';

const SIGN_IN = 'Sign in with your organisation';

async function renderWithUnsentAnswer() {
  const bundle = buildBundle(SAMPLE_INSTALLS.small);
  const app = await renderApp({ bundles: [bundle] });
  await setOnline(app, false);
  const answer = { deviceId: bundle.devices[0].id, stepId: 'gateway-uplink', value: 'Cellular' };
  await act(() => app.store.dispatch(saveAnswer({ installId: bundle.install.id, ...answer })));
  return app;
}

test('opens Sites after signing in', async () => {
  await renderApp({ isSignedIn: false });

  await press(SIGN_IN);

  expect(await screen.findByText('No sites assigned')).toBeOnTheScreen();
});

test('passes the app’s language and theme to the sign-in page', async () => {
  const authorize = jest.fn(async () => ({ type: 'cancelled' }));
  const app = await renderApp({ isSignedIn: false, adapters: { browserSignIn: { authorize } } });
  await act(() => app.store.dispatch(setPreference({ name: 'theme', value: 'dark' })));

  await press(SIGN_IN);

  expect(authorize).toHaveBeenCalledWith(expect.any(String), { language: 'en', theme: 'dark' });
});

test('reports a cancelled sign-in', async () => {
  const browserSignIn = createFakeBrowserSignIn({ type: 'cancelled' });
  await renderApp({ isSignedIn: false, adapters: { browserSignIn } });

  await press(SIGN_IN);

  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const app = await renderApp({ isSignedIn: false });
  await setOnline(app, false);

  await press(SIGN_IN);

  expect(screen.getByText('No connection.')).toBeOnTheScreen();
});

test('lets another account sign in after "no installer access"', async () => {
  const createSession = () =>
    Promise.reject(createClientError(403, 'no_installer_access', 'Refused'));
  await renderApp({ isSignedIn: false, apiOverrides: { createSession } });
  await press(SIGN_IN);
  expect(screen.getByText('This account has no installer access')).toBeOnTheScreen();

  await press('Sign out');

  expect(screen.getByRole('button', { name: SIGN_IN })).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  await renderApp();
  await pressInDrawer('Sign out');

  await press('Sign out', 'button', within(screen.getByLabelText('Sign out?')));

  expect(await screen.findByRole('button', { name: SIGN_IN })).toBeOnTheScreen();
});

test('blocks sign-out with the count of unsent items', async () => {
  await renderWithUnsentAnswer();

  await pressInDrawer('Sign out');

  expect(screen.getByText(/^1 item hasn't been sent/)).toBeOnTheScreen();
});

test('says that unsent items are kept when the session expires', async () => {
  const { api } = await renderWithUnsentAnswer();

  await act(async () => api.expireSession());
  await flushPromises();

  expect(screen.getByText(/1 item is safe on this phone/)).toBeOnTheScreen();
});
