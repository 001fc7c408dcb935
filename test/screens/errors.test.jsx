import { screen } from '@testing-library/react-native';

import { selectUnsentCount } from '@store/selectors';
import { saveAnswer } from '@store/thunks';

import { createFakeSystem } from '../../dev/fakes/adapters';
import { storeFakeSession } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { createFakeKeyValueStorage } from '../../dev/fakes/storage';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, pressInDrawer, renderApp } from '../support/renderApp';

describe('a render error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  /** Opens Settings, which throws, while one answer is unsent. */
  async function renderCrashedApp() {
    const bundle = buildBundle(SAMPLE_INSTALLS.small);
    const system = Object.defineProperty(createFakeSystem(), 'appVersion', {
      get() {
        throw new Error('appVersion is unavailable');
      },
    });
    const target = { installId: bundle.install.id, deviceId: bundle.devices[0].id };
    const app = await renderApp({
      bundles: [bundle],
      adapters: { system },
      prepare: ({ store, adapters }) => {
        adapters.connectivity.setOnline(false);
        return store.dispatch(
          saveAnswer({ ...target, stepId: 'gateway-uplink', value: 'Ethernet' }),
        );
      },
    });
    await pressInDrawer('Settings');
    return app;
  }

  test('replaces the screen with an explanation', async () => {
    await renderCrashedApp();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('restarts on Sites with the unsent answer kept', async () => {
    const { store } = await renderCrashedApp();

    await press('Restart');

    expect(screen.getByText(SAMPLE_INSTALLS.small.site.name)).toBeOnTheScreen();
    expect(selectUnsentCount(store.getState())).toBe(1);
  });
});

describe('an unreadable store', () => {
  async function renderUnreadableStore() {
    const keyValueStorage = createFakeKeyValueStorage();
    await storeFakeSession({ keyValueStorage });
    jest.spyOn(keyValueStorage, 'getItems').mockRejectedValueOnce(new Error('Storage is locked'));
    await renderApp({ isSignedIn: false, adapters: { keyValueStorage } });
  }

  test('shows an explanation instead of the sign-in screen', async () => {
    await renderUnreadableStore();

    expect(screen.getByRole('heading', { name: "Can't open your saved work" })).toBeOnTheScreen();
  });

  test('opens the stored session on Try again', async () => {
    await renderUnreadableStore();

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
  });
});
