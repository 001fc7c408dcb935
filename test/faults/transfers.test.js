import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';
import { getBundle, getValue } from '@repositories/storage/tables.js';

import { startBackend } from '../support/backend.js';
import { startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Resolves to the total size of the response bodies that the phone receives during `act`. */
async function countBodyBytes({ phone }, act) {
  let byteCount = 0;
  const removeRule = phone.network.addRule(/./, async (request, forward) => {
    const reply = await forward(request);
    byteCount += reply.bytes.length;
    return reply;
  });
  await act();
  await phone.network.waitUntilIdle();
  removeRule();
  return byteCount;
}

async function expectServerBundle(visit) {
  const bundle = visit.phone.select(({ tables }) => getBundle(tables, visit.installId));
  expect(bundle).toEqual({ ...(await visit.getServerBundle()), partIndex: expect.any(Array) });
}

describe('a refresh with nothing new', () => {
  test('transfers no body', async () => {
    const visit = await startVisit(backend);
    await visit.refreshAll();

    expect(await countBodyBytes(visit, () => visit.refreshAll())).toBe(0);
  });

  test('transfers no body while an install waits for review', async () => {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    await visit.run(thunks.submitInstall);
    await visit.waitForSync();
    await visit.refreshAll();

    expect(await countBodyBytes(visit, () => visit.refreshAll())).toBe(0);
  });

  test("still reads the server's time", async () => {
    const visit = await startVisit(backend);
    await visit.refreshAll();
    const requestedAtMs = Date.now();

    await visit.refreshAll();

    const clock = visit.phone.select(({ tables }) => getValue(tables, 'serverClock'));
    expect(clock.serverTimeMs).toBeGreaterThanOrEqual(requestedAtMs);
  });
});

test('a refresh lists an install that was assigned since the last one', async () => {
  const visit = await startVisit(backend);
  await visit.refreshAll();
  const { installId } = await backend.createInstall({ technicianId: visit.technician.id });

  await visit.refreshAll();

  expect(visit.phone.select(selectors.selectInstall, installId)).toMatchObject({ id: installId });
});

describe('the pull of a changed bundle', () => {
  async function countSaveBytes(deviceCount) {
    const visit = await startVisit(backend, { deviceCount });
    await visit.syncNote('First');
    return countBodyBytes(visit, () => visit.syncNote('Second'));
  }

  test('transfers about as much for 45 devices as for one', async () => {
    expect(await countSaveBytes(45)).toBeLessThan(1.05 * (await countSaveBytes(1)));
  });

  test('transfers no more after a relaunch', async () => {
    const visit = await startVisit(backend);
    await visit.syncNote('First');
    const byteCount = await countBodyBytes(visit, () => visit.syncNote('Again'));
    await visit.phone.launch();

    expect(await countBodyBytes(visit, () => visit.syncNote('Third'))).toBe(byteCount);
  });

  test("rebuilds the server's bundle from the edits of two phones", async () => {
    const visit = await startVisit(backend, { deviceCount: 3 });
    const secondVisit = await startSecondPhone(backend, visit);
    await secondVisit.completeInstall();

    await visit.syncNote('From the first phone');

    await expectServerBundle(visit);
  });

  test("rebuilds the server's bundle after a restore", async () => {
    const visit = await startVisit(backend);
    const installIds = [visit.installId];
    const backupId = await backend.backUpInstalls(installIds);
    const { installId, deviceId } = visit;
    await backend.removeDevice({ installId, deviceId, reason: 'Not on site' });
    await visit.refreshAll();
    await backend.restoreInstalls({ backupId, installIds });

    await visit.refreshAll();

    await expectServerBundle(visit);
  });
});
