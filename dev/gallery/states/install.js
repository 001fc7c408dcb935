import {
  addDevices,
  commissionDevice,
  flushOutbox,
  removeUnlistedInstall,
  submitInstall,
} from '@store/thunks';

import { failWithServerError } from '../../fakes/faults';
import { REJECTED_SERIAL } from '../../seed/serials';
import { stallGuideDownload } from './faults';
import { addFlag, completeDevice, signInstall } from './preparations';
import { reassignInstall } from './records';

const NOT_DOWNLOADED = { downloadedNames: [] };

/** Returns the state in which the overview opens after `prepare`. */
const createOverviewState = (launchOptions, prepare) => async (app) => {
  await app.launch(launchOptions);
  await prepare?.(app);
  await app.showScreen('Install');
};

const showOverview = createOverviewState();

async function openDeviceMenu(app) {
  await showOverview(app);
  await app.tap('install:device.menu', { device: app.getDevice('Dining room').label });
}

export const INSTALL_STATES = {
  'install-downloading': createOverviewState(NOT_DOWNLOADED, stallGuideDownload),
  'install-download-failed': createOverviewState(NOT_DOWNLOADED, ({ api }) => {
    api.getBundle = failWithServerError;
  }),
  'install-not-downloaded': createOverviewState(NOT_DOWNLOADED, (app) => app.setOnline(false)),
  'install-no-devices': createOverviewState({ installName: 'small' }, (app) =>
    app.changeInOffice((bundle) => {
      bundle.removed.devices = bundle.devices.splice(0);
    }),
  ),
  'install-in-progress': createOverviewState({}, (app) =>
    app.saveAnswers('Dining room', {
      'thermostat-id': 'A4C1380F72B9',
      'thermostat-system': 'Conventional',
    }),
  ),
  async 'install-device-states'(app) {
    await app.launch({ completedCount: 5 });
    await completeDevice(app, 'Walk-in cooler', REJECTED_SERIAL);
    await completeDevice(app, 'Walk-in freezer');
    await app.dispatch(commissionDevice(app.getTarget('Walk-in cooler')));
    await app.dispatch(flushOutbox());
    app.setOnline(false);
    await app.dispatch(commissionDevice(app.getTarget('Walk-in freezer')));
    await app.showScreen('Install');
    await app.scrollToControl(app.getDevice('Walk-in cooler').label);
  },
  'install-commission-all': createOverviewState({ completedCount: 0 }, async (app) => {
    await completeDevice(app, 'Network closet');
    await completeDevice(app, 'Electrical room');
  }),
  'install-advice-flag': createOverviewState({}, (app) =>
    addFlag(app, {
      label: 'Kitchen',
      stepId: 'thermostat-photos',
      kind: 'advice',
      comment: 'The C terminal is hidden. Take one more before the cover goes on.',
    }),
  ),
  async 'install-site-details'(app) {
    await showOverview(app);
    await app.tap('install:details.title');
  },
  async 'install-add-device'(app) {
    await showOverview(app);
    await app.tap('install:addDevice.title');
  },
  'install-device-menu': openDeviceMenu,
  async 'install-rename'(app) {
    await openDeviceMenu(app);
    await app.tap('install:rename.title');
  },
  async 'install-rename-draft'(app) {
    await INSTALL_STATES['install-rename'](app);
    await app.typeText('install:rename.label', 'Main dining ro');
    await app.tap('common:close');
    await app.tap('install:device.menu', { device: app.getDevice('Dining room').label });
    await app.tap('install:rename.title');
  },
  async 'install-delete-device'(app) {
    await app.launch();
    const { installId } = app;
    await app.dispatch(addDevices({ installId, equipmentType: 'gateway', labels: ['Patio'] }));
    await app.showScreen('Install');
    await app.tap('install:device.menu', { device: 'Patio' });
    await app.tap('install:deleteDevice.action');
  },
  'install-submit-queued': createOverviewState({ completedCount: 13 }, async (app) => {
    app.setOnline(false);
    await signInstall(app);
    await app.dispatch(submitInstall({ installId: app.installId }));
  }),
  'install-awaiting-review': createOverviewState({ installName: 'submitted' }),
  'install-approved': createOverviewState({ installName: 'approved' }),
  'install-returned': createOverviewState({ installName: 'returned' }),
  'install-reassigned': createOverviewState({}, async (app) => {
    app.api.uploadPhoto = failWithServerError;
    await app.addPhoto('Dining room', 'thermostat-photos', 'thermostat-wiring');
    await reassignInstall(app);
  }),
  async 'install-gone'(app) {
    await showOverview(app);
    await reassignInstall(app);
    await app.dispatch(removeUnlistedInstall({ installId: app.installId }));
  },
};
