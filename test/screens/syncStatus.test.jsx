import { act, screen } from '@testing-library/react-native';

import {
  addPhoto,
  discardRejectedItems,
  flushOutbox,
  removeUnlistedInstall,
  saveAnswer,
  submitInstall,
} from '@store/thunks';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle, signBundle } from '../../dev/fakes/bundles';
import { failWithServerError } from '../../dev/fakes/faults';
import { SAMPLE_PICTURE } from '../../dev/fakes/images';
import { createFakeKeyValueStorage } from '../../dev/fakes/storage';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, pressInDrawer, renderApp, setOnline } from '../support/renderApp';

const SCREEN_NAMES = ['Sites', 'Install', 'Checkout', 'Outbox'];
const ALL_SENT = /Everything has reached the server/;

const rejectUpload = () =>
  Promise.reject(createClientError(415, 'unsupported_image', 'Not a JPEG.'));

/**
 * Renders a complete, signed install on `screenName`.
 * @param {(app: object, target: { installId: string, deviceId: string }) => Promise} prepare
 */
async function renderInstall(screenName, prepare, options) {
  const bundle = buildBundle(SAMPLE_INSTALLS.small, { completedCount: 2 });
  signBundle(bundle, new Date().toISOString());
  const target = { installId: bundle.install.id, deviceId: bundle.devices[1].id };
  const app = await renderApp({
    bundles: [bundle],
    routes:
      screenName === 'Sites'
        ? undefined
        : [{ name: screenName, params: { installId: target.installId } }],
    prepare: (launchedApp) => prepare(launchedApp, target),
    ...options,
  });
  return { ...app, target };
}

const createUploadFailure = (uploadPhoto) => async (app, target) => {
  app.api.uploadPhoto = uploadPhoto;
  const photo = { ...target, stepId: 'thermostat-photos', picture: SAMPLE_PICTURE };
  await app.store.dispatch(addPhoto(photo));
  await app.store.dispatch(flushOutbox());
};

describe('while uploads answer 500', () => {
  const FAILING = /The server is failing\. 1 item is waiting\./;
  const failUpload = createUploadFailure(failWithServerError);

  test.each(SCREEN_NAMES)('%s says so', async (screenName) => {
    await renderInstall(screenName, failUpload);

    expect(screen.getAllByText(FAILING)[0]).toBeOnTheScreen();
    expect(screen.queryByText(/· synced|with signal/)).toBeNull();
  });

  test('sign-out does not blame the signal', async () => {
    await renderInstall('Sites', failUpload);

    await pressInDrawer('Sign out');

    expect(screen.getByText(/Lineset keeps trying/)).toBeOnTheScreen();
    expect(screen.queryByText(/when you have signal/)).toBeNull();
  });

  test('Retry adds to the count of attempts', async () => {
    await renderInstall('Outbox', failUpload);
    const attemptCount = Number(screen.getByText(/failed attempt/).props.children.split(' ')[0]);

    await press('Retry all');

    expect(screen.getByText(`${attemptCount + 1} failed attempts`)).toBeOnTheScreen();
  });

  test('Retry says how it went', async () => {
    await renderInstall('Outbox', failUpload);

    await press('Retry all');

    expect(screen.getAllByText(FAILING)).toHaveLength(2);
  });
});

describe('after the server rejects an item', () => {
  const rejectPhoto = createUploadFailure(rejectUpload);

  test('sign-out gives the reason', async () => {
    await renderInstall('Sites', rejectPhoto);

    await pressInDrawer('Sign out');

    expect(screen.getByText(/Not a JPEG\. It waits until you retry/)).toBeOnTheScreen();
    expect(screen.queryByText(/uploads by itself/)).toBeNull();
  });

  test('Discard all allows sign-out, which says what never arrived', async () => {
    await renderInstall('Sites', rejectPhoto);
    await pressInDrawer('Sign out');

    await press('Discard all');
    await press('Discard');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
    expect(screen.getByText(/Northgate Pharmacy.*: Photo \(1\)/)).toBeOnTheScreen();
    expect(screen.queryByText(ALL_SENT)).toBeNull();
  });
});

describe('after an item is discarded', () => {
  async function discardPhoto(app, target) {
    await createUploadFailure(rejectUpload)(app, target);
    await app.store.dispatch(discardRejectedItems());
  }

  test.each(SCREEN_NAMES)('%s says so', async (screenName) => {
    await renderInstall(screenName, discardPhoto);

    expect(screen.getAllByText(/1 discarded item never reached the server/)[0]).toBeOnTheScreen();
    expect(screen.queryByText(ALL_SENT)).toBeNull();
  });

  test('an install that has left the phone still says so', async () => {
    await renderInstall('Install', async (app, target) => {
      await discardPhoto(app, target);
      app.api.server.bundles.length = 0;
      await app.store.dispatch(flushOutbox());
      await app.store.dispatch(removeUnlistedInstall(target));
    });

    expect(screen.getByText(/1 discarded item never reached the server/)).toBeOnTheScreen();
    expect(screen.queryByText(/Everything you saved/)).toBeNull();
  });

  test('Got it clears the notice', async () => {
    await renderInstall('Outbox', discardPhoto);

    await press('Got it');

    expect(screen.getByText(ALL_SENT)).toBeOnTheScreen();
  });
});

test("Checkout mentions another account's unsent work", async () => {
  const entries = new Map([['lineset/accounts/other/outbox/item', '{"id":"item"}']]);
  const keyValueStorage = createFakeKeyValueStorage(entries);

  await renderInstall('Checkout', async () => {}, { adapters: { keyValueStorage } });

  expect(screen.getAllByText("1 item of another account hasn't been sent.")[0]).toBeOnTheScreen();
  expect(screen.queryByText(ALL_SENT)).toBeNull();
});

test("another account's unsent work does not hide that it is safe to leave", async () => {
  const entries = new Map([['lineset/accounts/other/outbox/item', '{"id":"item"}']]);
  const bundle = buildBundle({ ...SAMPLE_INSTALLS.submitted, status: 'approved' });

  await renderApp({
    bundles: [bundle],
    routes: [{ name: 'Checkout', params: { installId: bundle.install.id } }],
    adapters: { keyValueStorage: createFakeKeyValueStorage(entries) },
  });

  expect(screen.getByText(/^Safe to leave/)).toBeOnTheScreen();
});

describe('a submit', () => {
  const SETPOINT_STEP_ID = 'thermostat-heat-setpoint';

  async function queueSubmit({ store, adapters }, { installId }) {
    adapters.connectivity.setOnline(false);
    await store.dispatch(submitInstall({ installId }));
  }

  async function queueIncompleteSubmit(app, target) {
    await queueSubmit(app, target);
    app.api.updateBundle(target.installId, ({ answers }) => {
      answers.find(({ stepId }) => stepId === SETPOINT_STEP_ID).value = null;
    });
  }

  async function rejectSubmit(app, target) {
    await queueIncompleteSubmit(app, target);
    app.adapters.connectivity.setOnline(true);
    await app.store.dispatch(flushOutbox());
  }

  test('that is queued shows on Sites', async () => {
    await renderInstall('Sites', queueSubmit);

    expect(screen.getByText('Submit queued')).toBeOnTheScreen();
  });

  test('that is rejected shows on Sites', async () => {
    await renderInstall('Sites', rejectSubmit);

    expect(screen.getByText('Not submitted')).toBeOnTheScreen();
    expect(screen.getByText('Still to do: 1 blank item.')).toBeOnTheScreen();
  });

  test('that is rejected gives the current reason', async () => {
    await renderInstall('Install', rejectSubmit);

    expect(screen.getByText(/Not submitted\. Still to do: 1 blank item\./)).toBeOnTheScreen();
  });

  test('whose signature another phone has replaced says so', async () => {
    await renderInstall('Install', async (app, target) => {
      await queueSubmit(app, target);
      app.api.updateBundle(target.installId, (bundle) => {
        bundle.deletedMediaIds = [bundle.signature.id];
        bundle.signature = { ...bundle.signature, id: crypto.randomUUID() };
      });
      app.adapters.connectivity.setOnline(true);
      await app.store.dispatch(flushOutbox());
    });

    expect(screen.getByText(/The signature was changed on another phone/)).toBeOnTheScreen();
  });

  test('that is rejected during a Retry is not called sent', async () => {
    const { adapters } = await renderInstall('Checkout', queueIncompleteSubmit);
    adapters.connectivity.setOnline(true, { isSilent: true });

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Not submitted.' })).toBeOnTheScreen();
    expect(screen.queryByText('Sent.')).toBeNull();
  });

  test('that is rejected drops its reason once that is fixed', async () => {
    const app = await renderInstall('Install', rejectSubmit);
    await setOnline(app, false);
    const answer = { ...app.target, stepId: SETPOINT_STEP_ID, value: { text: '20', unit: '°C' } };

    await act(() => app.store.dispatch(saveAnswer(answer)));

    expect(screen.getByText(/Nothing is missing now/)).toBeOnTheScreen();
  });
});
