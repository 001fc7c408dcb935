import fs from 'node:fs/promises';

import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startVisit } from '../support/visit.js';

let backend;
const backupDirectories = [];
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(async () => {
  await backend.stop();
  for (const directory of backupDirectories) await fs.rm(directory, { recursive: true });
});

async function backUpServer() {
  backupDirectories.push(await backend.backUpServer());
  return backupDirectories.at(-1);
}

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
  const backupDirectory = await backUpServer();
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

// The 1.0.0 app ignores a revision that is lower than one it has seen.
test('revisions only rise, also when one dump is restored twice', async () => {
  const visit = await startVisit(backend);
  const getRevision = async () => (await visit.getServerBundle()).install.revision;
  const directory = await backUpServer();

  for (const note of ['Before the first restore', 'Before the second restore']) {
    await visit.saveAnswer('note', note);
    await visit.waitForSync();
    const seenRevision = await getRevision();
    await backend.restoreServer(directory);

    expect(await getRevision()).toBeGreaterThan(seenRevision);
  }
});
