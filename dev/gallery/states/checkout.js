import { flushOutbox, submitInstall } from '@store/thunks';

import { createClientError } from '../../fakes/api';
import { waitForever } from '../../fakes/faults';
import { signInstall } from './preparations';

const COMPLETE = { completedCount: 13 };

const createTopState = (launchOptions, prepare) => async (app) => {
  await app.launch(launchOptions);
  await prepare?.(app);
  await app.showScreen('Checkout');
};

/** Returns the state of the uploads and the sign-off, which follow the read-back. */
const createEndState = (prepare) => async (app) => {
  await createTopState(COMPLETE, prepare)(app);
  await app.scrollToEnd();
};

const addPhoto = (app, photoId) => app.addPhoto('Kitchen', 'thermostat-photos', photoId);

async function failPhotoUpload(app) {
  const error = createClientError(415, 'unsupported_image', 'This file isn’t a JPEG or PNG image.');
  app.api.uploadPhoto = () => Promise.reject(error);
  await addPhoto(app, 'thermostat-wiring');
  await app.dispatch(flushOutbox());
}

async function stallUploads(app) {
  app.api.uploadPhoto = waitForever;
  app.api.uploadSignature = waitForever;
  for (const photoId of ['control-board', 'old-wiring', 'thermostat-wiring']) {
    await addPhoto(app, photoId);
  }
  await signInstall(app);
}

async function signAndSend(app) {
  await signInstall(app);
  await app.dispatch(flushOutbox());
}

async function showPad(app) {
  await app.launch(COMPLETE);
  await app.showScreen('Signature');
}

export const CHECKOUT_STATES = {
  'checkout-blanks': createTopState({ installName: 'inProgress' }, (app) =>
    app.saveAnswers('Shop front', { 'thermostat-heat-setpoint': { text: '68', unit: '°C' } }),
  ),
  'checkout-not-started': createTopState({ installName: 'small' }),
  'checkout-complete': createTopState(COMPLETE),
  async 'checkout-everything-uploaded'(app) {
    await createTopState(COMPLETE)(app);
    await app.tap('checkout:signOff.open');
  },
  'checkout-uploading': createEndState(stallUploads),
  'checkout-failed-uploads': createEndState(failPhotoUpload),
  async 'checkout-outbox'(app) {
    await app.launch(COMPLETE);
    await failPhotoUpload(app);
    await stallUploads(app);
    await app.showScreen('Outbox');
  },
  async 'checkout-outbox-empty'(app) {
    await app.launch();
    await app.showScreen('Outbox');
  },
  'checkout-signature-pad': showPad,
  async 'checkout-signature-invalid'(app) {
    await showPad(app);
    await app.tap('common:done');
  },
  'checkout-signed': createEndState(signAndSend),
  'checkout-changed-since-signing': createEndState(async (app) => {
    await signAndSend(app);
    await app.saveAnswers('Kitchen', { 'thermostat-heat-setpoint': { text: '21', unit: '°C' } });
  }),
  'checkout-submit-queued': createTopState(COMPLETE, async (app) => {
    app.setOnline(false);
    await signInstall(app);
    await app.dispatch(submitInstall({ installId: app.installId }));
  }),
  'checkout-awaiting-review': createTopState({ installName: 'submitted' }),
  'checkout-approved': createTopState({ installName: 'approved' }),
  'checkout-returned': createTopState({ installName: 'returned' }),
};
