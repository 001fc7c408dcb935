import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import {
  ADDED_DEVICE_ID,
  createRelease1Storage,
  createRemovalRequestEntry,
  OPEN_INSTALL_ID,
  PLANNED_DEVICE_ID,
  SUBMITTED_INSTALL_ID,
  TECHNICIAN,
} from '../support/release1Store.js';
import { TestPhone } from '../support/TestPhone.js';
import { createVisit, signInAs, startSecondPhone } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Upgrades the server and an offline phone, both of which hold release 1's data. */
async function upgradeServerAndPhone(addedEntries) {
  await backend.upgradeRelease1Server();
  const phone = new TestPhone(backend);
  await phone.launch();
  // Only the tokens of this sign-in stay.
  await signInAs(phone, TECHNICIAN);
  await phone.setOnline(false);
  const { entries, contents } = createRelease1Storage(addedEntries);
  phone.disk.entries.clear();
  phone.disk.contents.clear();
  entries.forEach((text, key) => phone.disk.entries.set(key, text));
  contents.forEach((bytes, path) => phone.disk.contents.set(path, bytes));
  await phone.launch();

  const options = { backend, phone, technician: TECHNICIAN };
  const deviceIds = [PLANNED_DEVICE_ID, ADDED_DEVICE_ID];
  return {
    visit: createVisit({ ...options, installId: OPEN_INSTALL_ID, deviceIds }),
    submittedVisit: createVisit({ ...options, installId: SUBMITTED_INSTALL_ID, deviceIds: [] }),
  };
}

async function reconnectPhone(visit) {
  await visit.phone.setOnline(true);
  await visit.waitForSync();
}

describe('a release 1 phone with unsent work', () => {
  let visit;
  let submittedVisit;
  beforeAll(async () => {
    ({ visit, submittedVisit } = await upgradeServerAndPhone());
    await reconnectPhone(visit);
  });

  test('sends its answers, devices, photos and commissioning', async () => {
    const { devices, photos } = await visit.getServerBundle();

    expect(visit.phone.select(selectors.selectUnsentCount)).toBe(0);
    expect(await visit.getServerValue('note')).toBe('Door seal worn');
    expect(devices.map(({ commissionState }) => commissionState)).toEqual([
      'commissioned',
      'commissioned',
    ]);
    expect(photos.map(({ deviceId }) => deviceId)).toEqual([PLANNED_DEVICE_ID, ADDED_DEVICE_ID]);
  });

  test('sends its question', async () => {
    expect(await backend.listQuestions(OPEN_INSTALL_ID)).toMatchObject([
      { text: 'Is a C wire needed?', status: 'open' },
      { text: 'Which breaker feeds the unit?', status: 'replied' },
    ]);
  });

  test('sends its submit', async () => {
    expect((await submittedVisit.getServerBundle()).install.status).toBe('submitted');
  });

  test('reports no lost work and no conflict', () => {
    expect([visit, submittedVisit].map((each) => each.getInstall().resend)).toEqual([null, null]);
    expect(visit.phone.select(selectors.selectConflicts, OPEN_INSTALL_ID)).toEqual([]);
  });

  test('says that a signature cannot take another name', () => {
    const { conditions } = visit.phone.select(selectors.selectSyncStatus);

    expect(conditions).toMatchObject([{ type: 'name_rejected' }]);
  });

  test('finishes the install', async () => {
    await visit.saveAnswer('setpoint', { text: '20', unit: '°C' }, ADDED_DEVICE_ID);
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    await backend.approveInstall({ installId: OPEN_INSTALL_ID });

    await visit.phone.dispatch(thunks.refreshAll());

    expect(visit.getInstall().status).toBe('approved');
  });
});

test('an edit after the upgrade replaces an unsent edit from before it', async () => {
  const { visit } = await upgradeServerAndPhone();
  await visit.saveAnswer('note', 'Door seal replaced');

  await reconnectPhone(visit);

  expect(await visit.getServerValue('note')).toBe('Door seal replaced');
  expect(visit.phone.select(selectors.selectConflicts, OPEN_INSTALL_ID)).toEqual([]);
});

test('a submit from before the upgrade does not undo a later return', async () => {
  const { submittedVisit } = await upgradeServerAndPhone();
  const otherVisit = await startSecondPhone(backend, submittedVisit);
  await otherVisit.run(thunks.submitInstall);
  await otherVisit.waitForSync();
  const [device] = (await otherVisit.getServerBundle()).devices;
  const flags = [{ deviceId: device.id, stepId: 'wiring', comment: 'R is loose' }];
  await backend.returnInstall({ installId: SUBMITTED_INSTALL_ID, comment: 'See wiring', flags });

  await reconnectPhone(submittedVisit);

  expect((await submittedVisit.getServerBundle()).install.status).toBe('returned');
});

test('a queued "Can’t install" request leaves its commissioned device out', async () => {
  const request = createRemovalRequestEntry(PLANNED_DEVICE_ID, 'Cracked');
  const { visit } = await upgradeServerAndPhone(request);

  await reconnectPhone(visit);

  expect(visit.getEvaluation()).toMatchObject({
    notInstalled: { note: 'Cracked' },
    device: { commissionState: 'not_started' },
  });
});
