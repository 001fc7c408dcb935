import fs from 'node:fs/promises';

import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startVisit } from '../support/visit.js';

let backend;
let backupDirectory;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(async () => {
  await backend.stop();
  await fs.rm(backupDirectory, { recursive: true });
});

/** Reads what a technician entered, and the images' content. */
async function readServerWork(visit) {
  const { install, devices, answers, photos, signature } = await visit.getServerBundle();
  const images = [...photos, signature].filter(Boolean);
  return {
    status: install.status,
    devices: devices.map(({ label, serial, commissionState }) => ({
      label,
      serial,
      commissionState,
    })),
    answers: answers.map(({ deviceId, stepId, value, authorId }) => ({
      deviceId,
      stepId,
      value,
      authorId,
    })),
    managerName: signature?.managerName,
    images: await Promise.all(images.map(({ id }) => visit.readServerMedia(id))),
  };
}

test('a phone resends a submitted install that pg_restore has taken back to its backup', async () => {
  // The registry is restored too, so the serials are registered before the backup.
  const serials = [await backend.registerSerial(), await backend.registerSerial()];
  const visit = await startVisit({ ...backend, registerSerial: async () => serials.pop() });
  backupDirectory = await backend.backUpServer();
  visit.deviceIds.push(await visit.addDevice());
  await visit.completeInstall();
  await visit.run(thunks.submitInstall);
  await visit.waitForSync();
  const expectedWork = await readServerWork(visit);
  await backend.restoreServer(backupDirectory);
  expect(await readServerWork(visit)).toMatchObject({ status: 'assigned', answers: [] });

  await visit.phone.dispatch(thunks.refreshAll());
  await visit.phone.advanceTime(60_000);

  expect(await readServerWork(visit)).toEqual({ ...expectedWork, status: 'submitted' });
});
