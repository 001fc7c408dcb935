import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { launchFakeApp } from '../../dev/fakes/app.js';
import { SAMPLE_PICTURE, SAMPLE_SIGNATURE } from '../../dev/fakes/images.js';
import { saveManagerName } from '../../dev/thunks.js';
import { createSampleBundle, SAMPLE_GUIDE } from './sampleData.js';

export const SERIAL = 'A4C1380F72B9';

/**
 * Launches the store on the fake API, with downloaded installs, offline. The returned actions
 * default to the first install and its first device.
 */
export async function launchSampleApp({
  installCount = 1,
  deviceCount = 2,
  guide = SAMPLE_GUIDE,
} = {}) {
  const bundles = Array.from({ length: installCount }, () => createSampleBundle({ deviceCount }));
  const { store, ...fakes } = await launchFakeApp({ bundles, guide });
  const { clock, connectivity } = fakes.adapters;
  const installId = bundles[0].install.id;
  const deviceIds = bundles[0].devices.map(({ id }) => id);
  const [deviceId] = deviceIds;
  connectivity.setOnline(false);

  const run = (createThunk, input) =>
    store.dispatch(createThunk({ installId, deviceId, ...input }));
  const select = (selector, ...ids) => selector(store.getState(), installId, ...ids);
  const saveAnswer = (stepId, value, input) => run(thunks.saveAnswer, { stepId, value, ...input });
  const addPhoto = (input) =>
    run(thunks.addPhoto, { stepId: 'photo', picture: SAMPLE_PICTURE, ...input });

  async function setOnline(isOnline) {
    connectivity.setOnline(isOnline);
    await clock.advanceTime(0);
  }

  /** Meets every submit condition, syncs, and goes offline again. */
  async function completeInstall() {
    for (const [index, id] of deviceIds.entries()) {
      await saveAnswer('serial', `A4C1380F720${index}`, { deviceId: id });
      await saveAnswer('setpoint', { text: '3', unit: '°C' }, { deviceId: id });
      await addPhoto({ deviceId: id });
      await run(thunks.commissionDevice, { deviceId: id });
    }
    await run(saveManagerName, { managerName: 'Dana Ortiz' });
    await run(thunks.saveSignature, SAMPLE_SIGNATURE);
    await setOnline(true);
    await setOnline(false);
  }

  return {
    ...fakes,
    store,
    clock,
    bundles,
    installId,
    deviceId,
    deviceIds,
    run,
    select,
    saveAnswer,
    addPhoto,
    setOnline,
    completeInstall,
    addDevice: async () =>
      (await run(thunks.addDevices, { equipmentType: 'thermostat', labels: ['Patio'] }))[0],
    getOutboxItems: () => selectors.selectOutboxItems(store.getState()),
    getEvaluation: (id = deviceId) => select(selectors.selectDeviceEvaluation, id),
  };
}
