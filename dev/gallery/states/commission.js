import { COMMISSION_STEP_ID } from '@domain/steps';
import { commissionDevice, flushOutbox } from '@store/thunks';

import { waitForever } from '../../fakes/faults';
import { REJECTED_SERIAL } from '../../seed/serials';
import { completeDevice } from './preparations';

const DEVICE = 'Walk-in cooler';

/** Returns the Commission page's state for a fully answered device, after `prepare`. */
const createPageState = (prepare, serial) => async (app) => {
  await app.launch({ completedCount: 5 });
  await completeDevice(app, DEVICE, serial);
  await prepare?.(app);
  await app.showStep(DEVICE, COMMISSION_STEP_ID);
};

const queueRequest = (app) => app.dispatch(commissionDevice(app.getTarget(DEVICE)));

async function sendRequest(app) {
  await queueRequest(app);
  await app.dispatch(flushOutbox());
}

export const COMMISSION_STATES = {
  async 'commission-blocked'(app) {
    await app.launch({ completedCount: 5 });
    await app.saveAnswers(DEVICE, { 'refrigeration-serial': '7C2F80D17120' });
    await app.showStep(DEVICE, COMMISSION_STEP_ID);
  },
  'commission-ready': createPageState(),
  'commission-queued': createPageState((app) => {
    app.setOnline(false);
    return queueRequest(app);
  }),
  'commission-sending': createPageState((app) => {
    app.api.commissionDevice = waitForever;
    return queueRequest(app);
  }),
  'commission-done': createPageState(sendRequest),
  'commission-released': createPageState(async (app) => {
    await sendRequest(app);
    await app.changeInOffice(({ install, devices }) => {
      const device = devices.find(({ label }) => label === DEVICE);
      install.status = 'approved';
      device.serialReleasedAt = device.commissionAttemptedAt;
    });
  }),
  'commission-failed': createPageState(sendRequest, REJECTED_SERIAL),
};
