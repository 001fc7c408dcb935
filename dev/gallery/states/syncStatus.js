import { COMMISSION_STEP_ID } from '@domain/steps';
import {
  closeAccount,
  discardRejectedItems,
  downloadInstall,
  flushOutbox,
  refreshAll,
  removeUnlistedInstall,
  submitInstall,
} from '@store/thunks';

import { createClientError } from '../../fakes/api';
import { failWithServerError } from '../../fakes/faults';
import { completeDevice, signInstall } from './preparations';

const COMPLETE = { completedCount: 13 };

/** Adds two photos, whose uploads `uploadPhoto` answers. */
async function failUploads(app, uploadPhoto) {
  app.api.uploadPhoto = uploadPhoto;
  await app.addPhoto('Kitchen', 'thermostat-photos', 'thermostat-wiring');
  await app.addPhoto('Kitchen', 'thermostat-photos', 'control-board');
  await app.dispatch(flushOutbox());
}

const failServer = (app) => failUploads(app, failWithServerError);

const rejectUploads = (app) =>
  failUploads(app, async () => {
    throw createClientError(415, 'unsupported_image', 'The file isn’t a JPEG or PNG image.');
  });

async function discardUploads(app) {
  await rejectUploads(app);
  await app.dispatch(discardRejectedItems());
}

async function queueSubmit(app) {
  await signInstall(app);
  await app.dispatch(flushOutbox());
  app.setOnline(false);
  await app.dispatch(submitInstall({ installId: app.installId }));
}

/** Another phone clears a setpoint while the submit is queued. */
async function rejectSubmit(app) {
  await queueSubmit(app);
  app.api.updateBundle(app.installId, ({ answers }) => {
    answers.find(({ stepId }) => stepId === 'thermostat-heat-setpoint').value = null;
  });
  app.setOnline(true);
  await app.dispatch(flushOutbox());
}

async function queueSubmitBehindRejection(app) {
  await rejectUploads(app);
  await queueSubmit(app);
}

/** A photo that another phone took is damaged on the server, which rejects the submit. */
async function damagePhoto(app) {
  await app.launch({ ...COMPLETE, downloadedNames: [] });
  const { installId } = app;
  app.api.downloadMedia = failWithServerError;
  app.api.submitInstall = async () => {
    throw createClientError(422, 'uploads_missing', 'Some photos haven’t reached the server yet.');
  };
  app.api.updateBundle(installId, ({ photos }) => Object.assign(photos[0], { isDamaged: true }));
  await app.dispatch(downloadInstall({ installId }));
  await signInstall(app);
  await app.dispatch(submitInstall({ installId }));
  await app.dispatch(flushOutbox());
}

/** Another phone replaces the signature while the submit is queued. */
async function replaceSignature(app) {
  await queueSubmit(app);
  app.api.updateBundle(app.installId, (bundle) => {
    bundle.deletedMediaIds = [bundle.signature.id];
    bundle.signature = { ...bundle.signature, id: crypto.randomUUID() };
  });
  app.setOnline(true);
  await app.dispatch(flushOutbox());
}

async function rejectName(app) {
  app.api.uploadSignature = async () => {
    throw createClientError(409, 'signature_name_locked', 'This signature already has a name.');
  };
  await signInstall(app);
  await app.dispatch(flushOutbox());
}

async function removeInstall(app) {
  await discardUploads(app);
  app.api.server.bundles.length = 0;
  await app.dispatch(flushOutbox());
  await app.dispatch(removeUnlistedInstall({ installId: app.installId }));
}

/** Relaunches the app on the same storage, after `changeEntries` has changed it. */
async function relaunch(app, changeEntries) {
  const { keyValueStorage, files } = app.adapters;
  await app.dispatch(closeAccount());
  changeEntries(keyValueStorage.entries);
  const { bundles } = app.api.server;
  await app.launch({ bundles, downloadedNames: [], adapters: { keyValueStorage, files } });
}

const storeOtherAccountWork = (app) =>
  relaunch(app, (entries) => {
    for (const id of ['a', 'b', 'c']) {
      entries.set(`lineset/accounts/other/outbox/${id}`, JSON.stringify({ id }));
    }
  });

const damageRecord = (app) =>
  relaunch(app, (entries) => {
    const versionKey = [...entries.keys()].find((key) => key.endsWith('/values/formatVersion'));
    entries.set(versionKey.replace('values/formatVersion', 'records/lost/submit'), '{"id":');
  });

const SCREENS = {
  async sites(app) {
    await app.show();
    await app.scrollToControl(app.bundle.install.site.name);
  },
  overview: (app) => app.showScreen('Install'),
  outbox: (app) => app.showScreen('Outbox'),
  async checkout(app) {
    await app.showScreen('Checkout');
    await app.scrollToEnd();
  },
  async settings(app) {
    await app.show();
    await app.tap('common:openMenu');
    await app.tap('common:destination.Settings');
    await app.scrollToEnd();
  },
  async 'sign-out'(app) {
    await SCREENS.settings(app);
    await app.tap('auth:signOut');
  },
};

/** Returns a state named `sync-NAME-SCREEN` for each of `screenNames`. */
function createStates(name, prepare, screenNames) {
  const createState = (screenName) => async (app) => {
    await app.launch(COMPLETE);
    await prepare(app);
    await SCREENS[screenName](app);
  };
  return Object.fromEntries(screenNames.map((each) => [`sync-${name}-${each}`, createState(each)]));
}

/** Downloads the returned install, but none of its images, and goes offline. */
async function launchWithoutImages(app) {
  await app.launch({ installName: 'returned', downloadedNames: [] });
  app.api.downloadMedia = failWithServerError;
  await app.dispatch(downloadInstall({ installId: app.installId }));
  app.setOnline(false);
}

const createRefreshFailureState = (launchOptions) => async (app) => {
  await app.launch(launchOptions);
  app.api.getInstalls = failWithServerError;
  await app.dispatch(refreshAll());
  await app.show();
};

export const SYNC_STATUS_STATES = {
  ...createStates('server-failing', failServer, ['sites', 'overview', 'checkout', 'outbox']),
  ...createStates('rejected', rejectUploads, ['overview', 'outbox', 'sign-out']),
  ...createStates('discarded', discardUploads, ['checkout', 'outbox', 'sign-out']),
  ...createStates('other-account', storeOtherAccountWork, ['sign-out']),
  ...createStates('unreadable', damageRecord, ['settings', 'sign-out']),
  ...createStates('name-rejected', rejectName, ['overview']),
  ...createStates('signature-replaced', replaceSignature, ['overview']),
  ...createStates('gone', removeInstall, ['overview']),
  ...createStates('submit-queued', queueSubmit, ['sites']),
  ...createStates('submit-blocked', queueSubmitBehindRejection, ['overview']),
  ...createStates('submit-rejected', rejectSubmit, ['sites', 'overview']),
  async 'sync-server-failing-commission'(app) {
    await app.launch({ completedCount: 0 });
    await completeDevice(app, 'Network closet');
    app.api.commissionDevice = failWithServerError;
    await app.showStep('Network closet', COMMISSION_STEP_ID);
    await app.tap('survey:commission.action');
  },
  async 'sync-damaged-photo'(app) {
    await damagePhoto(app);
    await SCREENS.overview(app);
  },
  async 'sync-submit-queued-step'(app) {
    await app.launch(COMPLETE);
    await queueSubmit(app);
    await app.showStep('Kitchen', 'thermostat-wiring');
  },
  async 'sync-missing-photos'(app) {
    await launchWithoutImages(app);
    const [{ deviceId, stepId }] = app.bundle.photos;
    await app.showScreen('Survey', { deviceId, stepId });
    await app.scrollToEnd();
  },
  async 'sync-missing-signature'(app) {
    await launchWithoutImages(app);
    await SCREENS.checkout(app);
  },
  async 'sync-missing-images-sites'(app) {
    await launchWithoutImages(app);
    await app.show();
  },
  'sync-refresh-failed': createRefreshFailureState(),
  'sync-refresh-failed-no-sites': createRefreshFailureState({ bundles: [], downloadedNames: [] }),
  async 'sync-submit-unchanged'(app) {
    await app.launch({ installName: 'returned' });
    await app.showScreen('Checkout');
    await app.tap('checkout:submit');
  },
  async 'sync-sign-in-cancelled-with-items'(app) {
    await app.launch();
    app.api.uploadPhoto = failWithServerError;
    await app.addPhoto('Kitchen', 'thermostat-photos', 'control-board');
    app.adapters.browserSignIn.authorize = async () => ({ type: 'cancelled' });
    await app.show();
    app.api.expireSession();
    await app.tap('auth:signIn');
  },
};
