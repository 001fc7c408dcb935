import { listFlaggedSteps } from '@screens/App/Install/flaggedSteps.js';
import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function startCompletedVisit() {
  const visit = await startVisit(backend, { deviceCount: 2 });
  await visit.completeInstall();
  return visit;
}

async function leaveDeviceOut(visit) {
  const id = crypto.randomUUID();
  await visit.run(thunks.saveIncident, { id, kind: 'not_installed', reason: 'missing' });
  return id;
}

async function submitAndReturn(visit) {
  const { installId, deviceId } = visit;
  await visit.run(thunks.submitInstall, { isAfterCommissioning: true });
  await visit.waitForSync();
  const flags = [{ deviceId, stepId: 'serial', comment: 'Check this device' }];
  await backend.returnInstall({ installId, flags });
  await visit.refreshAll();
}

function isFlaggedStepUpdated({ phone, installId }) {
  const [{ isUpdated }] = listFlaggedSteps(
    phone.select(selectors.selectFlags, installId),
    phone.select(selectors.selectSteps, installId),
    phone.select(selectors.selectEvaluation, installId),
  );
  return isUpdated;
}

test('a device that was put back before the review has not been updated', async () => {
  const visit = await startCompletedVisit();
  await visit.run(thunks.withdrawIncident, { incidentId: await leaveDeviceOut(visit) });
  await visit.run(thunks.commissionDevice);

  await submitAndReturn(visit);

  expect(isFlaggedStepUpdated(visit)).toBe(false);
});

test('a device that is still left out has not been updated', async () => {
  const visit = await startCompletedVisit();
  await leaveDeviceOut(visit);

  await submitAndReturn(visit);

  expect(isFlaggedStepUpdated(visit)).toBe(false);
});

test('putting a flagged device back updates it', async () => {
  const visit = await startCompletedVisit();
  const incidentId = await leaveDeviceOut(visit);
  await submitAndReturn(visit);

  await visit.run(thunks.withdrawIncident, { incidentId });

  expect(isFlaggedStepUpdated(visit)).toBe(true);
});

test('leaving a device out updates it, although its time is earlier than the flag', async () => {
  const visit = await startCompletedVisit();
  const secondVisit = await startSecondPhone(backend, visit);
  await secondVisit.phone.setOnline(false);
  await leaveDeviceOut(secondVisit);
  await submitAndReturn(visit);

  await secondVisit.phone.setOnline(true);
  await secondVisit.refreshAll();

  expect(isFlaggedStepUpdated(secondVisit)).toBe(true);
});
