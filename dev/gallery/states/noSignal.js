import { commissionDevice, flushOutbox, submitInstall } from '@store/thunks';

import { completeDevice, signInstall } from './preparations';

const LAST_DEVICE = 'Dessert freezer';
const REJECTED_SENSOR_SERIAL = '00124B00DEAD0001';

/** Finishes and signs the reference site, with its last device queued offline. */
async function finishOffline(app, serial) {
  await app.launch({ completedCount: 12, rejectedSerials: [REJECTED_SENSOR_SERIAL] });
  await completeDevice(app, LAST_DEVICE, serial);
  app.setOnline(false);
  await app.dispatch(commissionDevice(app.getTarget(LAST_DEVICE)));
  await signInstall(app);
}

const createReconnectedState = (serial) => async (app) => {
  await finishOffline(app, serial);
  app.setOnline(true);
  await app.dispatch(flushOutbox());
  await app.show();
};

export const NO_SIGNAL_STATES = {
  async 'no-signal-checkout'(app) {
    await finishOffline(app);
    await app.showScreen('Checkout');
  },
  async 'no-signal-submit-queued'(app) {
    await finishOffline(app);
    await app.dispatch(submitInstall({ installId: app.installId, isAfterCommissioning: true }));
    await app.showScreen('Checkout');
  },
  'no-signal-rejected': createReconnectedState(REJECTED_SENSOR_SERIAL),
  'no-signal-not-submitted': createReconnectedState(),
};
