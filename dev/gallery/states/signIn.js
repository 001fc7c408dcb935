import { createClientError } from '../../fakes/api';
import { failWithServerError, waitForever } from '../../fakes/faults';

const SIGNED_OUT = { isSignedIn: false, downloadedNames: [] };

/** Returns the state that follows a tap on Sign in, once `breakFakes` has changed the fakes. */
const createAttemptState = (breakFakes) => async (app) => {
  await app.launch(SIGNED_OUT);
  breakFakes(app);
  await app.show();
  await app.tap('auth:signIn');
};

export const SIGN_IN_STATES = {
  async 'sign-in-idle'(app) {
    await app.launch(SIGNED_OUT);
    await app.show();
  },
  'sign-in-waiting': createAttemptState(({ adapters }) => {
    adapters.browserSignIn.authorize = waitForever;
  }),
  'sign-in-cancelled': createAttemptState(({ adapters }) => {
    adapters.browserSignIn.authorize = async () => ({ type: 'cancelled' });
  }),
  'sign-in-offline': createAttemptState((app) => app.setOnline(false)),
  'sign-in-server-error': createAttemptState(({ api }) => {
    api.createSession = failWithServerError;
  }),
  'sign-in-no-access': createAttemptState(({ api }) => {
    api.createSession = () =>
      Promise.reject(createClientError(403, 'no_installer_access', 'Refused'));
  }),
  async 'sign-in-expired'(app) {
    await app.launch();
    app.setOnline(false);
    await app.addPhoto('Dining room', 'thermostat-photos', 'thermostat-wiring');
    await app.addPhoto('Dining room', 'thermostat-photos', 'control-board');
    await app.show();
    app.api.expireSession();
  },
};
