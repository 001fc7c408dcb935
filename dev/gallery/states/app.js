import { saveDraft } from '@store/thunks';

import { failWithFullDisk } from '../../fakes/faults';
import { createFakeKeyValueStorage } from '../../fakes/storage';
import { launchWithQuestions } from './assistant';
import { addFlag } from './preparations';

export const SIMULATED_ERROR_MESSAGE = 'Simulated render error';

async function openSettings(app) {
  await app.show();
  await app.tap('common:openMenu');
  await app.tap('common:destination.Settings');
}

export const SETTINGS_STATES = {
  async settings(app) {
    await app.launch();
    await app.addPhoto('Dining room', 'thermostat-photos', 'thermostat-wiring');
    await openSettings(app);
  },
  async 'settings-sign-out'(app) {
    await app.launch();
    await openSettings(app);
    await app.scrollToEnd();
    await app.tap('auth:signOut');
  },
  async 'settings-sign-out-draft'(app) {
    await app.launch();
    await app.dispatch(saveDraft({ draftId: 'sample', values: { text: 'Which port' } }));
    await openSettings(app);
    await app.tap('auth:signOut');
  },
  async 'settings-sign-out-blocked'(app) {
    await app.launch();
    app.setOnline(false);
    await app.addPhoto('Dining room', 'thermostat-photos', 'thermostat-wiring');
    await app.addPhoto('Dining room', 'thermostat-photos', 'control-board');
    await openSettings(app);
    await app.tap('auth:signOut');
  },
};

export const APP_STATES = {
  // The splash shows until an app is rendered.
  async 'app-splash'() {},
  async 'app-drawer'(app) {
    await launchWithQuestions(app);
    await app.show();
    await app.tap('common:openMenu');
  },
  async 'app-toast-flag'(app) {
    await app.launch();
    await app.showStep('Dining room', 'thermostat-system');
    const comment = 'The C terminal is hidden.';
    await addFlag(app, { label: 'Kitchen', stepId: 'thermostat-photos', kind: 'advice', comment });
  },
  async 'app-toast-approved'(app) {
    await app.launch({ installName: 'submitted' });
    await app.show();
    await app.changeInOffice(({ install }) => {
      install.status = 'approved';
    });
  },
  async 'app-toast-storage-full'(app) {
    await app.launch();
    await openSettings(app);
    app.adapters.keyValueStorage.setItems = failWithFullDisk;
    await app.tap('settings:theme.dark');
  },
  async 'app-unreadable-store'(app) {
    const keyValueStorage = { ...createFakeKeyValueStorage(), getItems: failWithFullDisk };
    await app.launch({ isSignedIn: false, downloadedNames: [], adapters: { keyValueStorage } });
    await app.show();
  },
  async 'app-unexpected-error'(app) {
    await app.launch();
    Object.defineProperty(app.adapters.system, 'appVersion', {
      get() {
        throw new Error(SIMULATED_ERROR_MESSAGE);
      },
    });
    await openSettings(app);
  },
};
