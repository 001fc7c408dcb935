import { COMMISSION_STEP_ID } from '@domain/steps';

import { sendCheckIns } from '../../fakes/checkIns';

const MINUTE_MS = 60_000;
const DEVICE = 'Walk-in freezer';
const READINGS = [{ name: 'temperature', value: -18.9, unit: '°C' }];

/** Finishes the reference site. Every device is online, except as `entriesByLabel` says. */
async function connectPlatform(app, entriesByLabel) {
  await app.launch({ completedCount: 13 });
  const overrides = new Map(
    Object.entries(entriesByLabel).map(([label, entry]) => [app.getDevice(label), entry]),
  );
  const entries = app.bundle.devices
    .filter((device) => overrides.get(device) !== null)
    .map((device) => ({ device, ageMs: 20_000, readings: READINGS, ...overrides.get(device) }));
  await sendCheckIns(app, app.installId, entries);
}

function goOffline(app) {
  app.setOnline(false);
  app.adapters.clock.suspend(125 * MINUTE_MS);
}

const createPageState = (entry, prepare) => async (app) => {
  await connectPlatform(app, { [DEVICE]: entry });
  prepare?.(app);
  await app.showStep(DEVICE, COMMISSION_STEP_ID);
};

export const CHECK_IN_STATES = {
  'check-in-online': createPageState({}),
  'check-in-no-reading': createPageState({ readings: [] }),
  'check-in-never-heard': createPageState(null),
  'check-in-silent': createPageState({ ageMs: 47 * MINUTE_MS }),
  'check-in-offline': createPageState({}, goOffline),
  async 'check-in-checkout'(app) {
    await connectPlatform(app, { [DEVICE]: null, 'Walk-in cooler': { ageMs: 47 * MINUTE_MS } });
    await app.showScreen('Checkout');
  },
  async 'check-in-checkout-dead-gateway'(app) {
    await app.launch({ completedCount: 13 });
    await sendCheckIns(app, app.installId, []);
    goOffline(app);
    await app.showScreen('Checkout');
  },
};
