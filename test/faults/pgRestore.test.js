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

test("a former assignee's phone resends the work that a restore has lost", async () => {
  const visit = await startVisit(backend);
  const { phone, installId } = visit;
  await phone.setOnline(false);
  await visit.saveAnswer('note', 'Sent late');
  const photo = await visit.addPhoto();
  await backend.reassignInstall({ installId, technicianId: (await backend.createAccount()).id });
  const directory = await backUpServer();
  await phone.setOnline(true);
  await visit.waitForSync();
  await backend.restoreServer(directory);

  await phone.dispatch(thunks.refreshAll());
  await phone.advanceTime(60_000);

  expect(await visit.getServerValue('note')).toBe('Sent late');
  expect(await visit.readServerMedia(photo.id)).toBe(photo.base64);
  expect(visit.getOutboxItems()).toEqual([]);
});

// The 1.0.0 app ignores a revision that is lower than one it has seen.
test('revisions only rise, also when one dump is restored twice', async () => {
  const visit = await startVisit(backend);
  const revisions = [];
  const recordRevision = async () =>
    revisions.push((await visit.getServerBundle()).install.revision);
  const directory = await backUpServer();

  for (const restoreIndex of [0, 1]) {
    // More edits than there are seconds between the restores.
    for (let editIndex = 0; editIndex < 10; editIndex += 1) {
      await visit.syncNote(`Edit ${editIndex} before restore ${restoreIndex}`);
    }
    await recordRevision();
    await backend.restoreServer(directory);
    await recordRevision();
  }

  expect(revisions).toEqual([...new Set(revisions)].sort((first, second) => first - second));
});
