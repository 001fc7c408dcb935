import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { escalateQuestion, saveManagerName } from '../../dev/thunks.js';
import { dropRequest } from '../fakes/faultyNetwork.js';
import { startBackend } from '../support/backend.js';
import {
  DAY_MS,
  MINUTE_MS,
  startOfflineVisit,
  startSecondPhone,
  startVisit,
} from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Returns the new assignee. */
async function reassignAway({ installId }) {
  const technician = await backend.createAccount();
  await backend.reassignInstall({ installId, technicianId: technician.id });
  return technician;
}

test('the former assignee is told, and can no longer edit', async () => {
  const visit = await startVisit(backend);
  await reassignAway(visit);

  await visit.phone.socket.emitChange();

  expect(visit.getNoticeTypes()).toEqual(['install_unlisted']);
  expect(visit.getInstall()).toMatchObject({ isReassigned: true, isOpen: false });
});

test("the former assignee's unsent work is stored under their name", async () => {
  const visit = await startOfflineVisit(backend);
  await visit.addDevice();
  await visit.saveAnswer('note', 'Unsent');
  await visit.addPhoto();
  await visit.sign();
  await visit.run(escalateQuestion, { text: 'Which breaker?' });
  await reassignAway(visit);

  await visit.phone.setOnline(true);

  const credited = { authorId: visit.technician.id };
  expect(visit.getOutboxItems()).toEqual([]);
  expect(await visit.getServerBundle()).toMatchObject({
    devices: [{ origin: 'office' }, credited],
    answers: [credited],
    photos: [credited],
    signature: credited,
  });
});

test("the former assignee's later answer does not replace the new assignee's", async () => {
  const visit = await startOfflineVisit(backend);
  const newVisit = await startSecondPhone(backend, {
    ...visit,
    technician: await reassignAway(visit),
  });
  await newVisit.saveAnswer('note', 'New assignee');
  await newVisit.waitForSync();
  await visit.phone.advanceTime(MINUTE_MS);
  await visit.saveAnswer('note', 'Former assignee');

  await visit.phone.setOnline(true);

  expect((await visit.getServerBundle()).answers).toMatchObject([
    { value: 'New assignee', conflicts: [{ value: 'Former assignee' }] },
  ]);
});

test("the former assignee's name for a signature is stored without the file", async () => {
  const visit = await startVisit(backend);
  await visit.signWithoutName();
  await visit.waitForSync();
  await visit.phone.setOnline(false);
  const { imageUri } = visit.phone.select(selectors.selectSignature, visit.installId);
  visit.phone.disk.contents.delete(imageUri);
  await visit.run(saveManagerName, { managerName: 'Dana Ortiz' });
  await reassignAway(visit);

  await visit.phone.setOnline(true);

  expect(visit.getOutboxItems()).toEqual([]);
  expect((await visit.getServerBundle()).signature.managerName).toBe('Dana Ortiz');
});

test('work that a submitted install rejected is sent without Retry once it is returned', async () => {
  const visit = await startOfflineVisit(backend);
  const { installId, deviceId } = visit;
  await visit.saveAnswer('note', 'Unsent');
  const technician = await reassignAway(visit);
  const newVisit = await startSecondPhone(backend, { ...visit, technician });
  await newVisit.completeInstall();
  await newVisit.run(thunks.submitInstall);
  await newVisit.waitForSync();
  await visit.phone.setOnline(true);

  await backend.returnInstall({
    installId,
    flags: [{ deviceId, stepId: 'note', comment: 'Why?' }],
  });
  await visit.refreshAll();
  await visit.waitForSync();

  expect(await visit.getServerValue('note')).toBe('Unsent');
});

describe('a queued submit', () => {
  async function reassignWithQueuedSubmit() {
    const visit = await startVisit(backend);
    await visit.completeInstall();
    await visit.phone.setOnline(false);
    await visit.run(thunks.submitInstall);
    await reassignAway(visit);
    await visit.phone.setOnline(true);
    return visit;
  }

  test('fails with that reason', async () => {
    const visit = await reassignWithQueuedSubmit();

    expect(visit.getOutboxItems()).toMatchObject([
      { state: 'failed', lastError: { code: 'install_reassigned' } },
    ]);
  });

  test.each([3, 4, 5])(
    'resumes when it is assigned back, after a termination at write %i',
    async (writeCount) => {
      const visit = await reassignWithQueuedSubmit();
      const { phone, installId, technician } = visit;
      await backend.reassignInstall({ installId, technicianId: technician.id });
      phone.disk.writesUntilTermination = writeCount;
      await visit.refreshAll();
      phone.disk.writesUntilTermination = Infinity;

      await phone.launch();

      expect((await visit.getServerBundle()).install.status).toBe('submitted');
    },
  );

  test('keeps the install on the phone past 7 days', async () => {
    const visit = await reassignWithQueuedSubmit();
    visit.phone.skipTime(8 * DAY_MS);

    await visit.refreshAll();

    expect(visit.getInstall()).toMatchObject({ isReassigned: true });
    expect(visit.getOutboxItems()).toHaveLength(1);
  });

  test('is sent without Retry once the install is assigned back', async () => {
    const visit = await reassignWithQueuedSubmit();
    await backend.reassignInstall({
      installId: visit.installId,
      technicianId: visit.technician.id,
    });

    await visit.phone.socket.emitChange();
    await visit.waitForSync();

    expect(visit.getInstall()).toMatchObject({ isReassigned: false, status: 'submitted' });
  });

  test('is reported as discarded when the technician removes the install', async () => {
    const visit = await reassignWithQueuedSubmit();

    await visit.run(thunks.removeUnlistedInstall);

    const { conditions } = visit.phone.select(selectors.selectSyncStatus);
    expect(conditions).toMatchObject([{ type: 'discarded', count: 1 }]);
  });
});

test('with nothing unsent, its rows and files are removed after 7 days', async () => {
  const visit = await startVisit(backend);
  await visit.completeInstall();
  await reassignAway(visit);
  await visit.refreshAll();
  visit.phone.skipTime(7 * DAY_MS);

  await visit.refreshAll();

  const { entries, contents } = visit.phone.disk;
  expect([...entries.keys()].join()).not.toContain(visit.installId);
  expect([...contents.keys()].filter((path) => !path.includes('/guide/'))).toEqual([]);
});

test("the copy stays when the phone's clock jumps past the 7 days", async () => {
  const visit = await startVisit(backend);
  await reassignAway(visit);
  await visit.refreshAll();
  visit.phone.clock.shiftWallClock(365 * DAY_MS);

  await visit.refreshAll();

  expect(visit.getInstall()).toMatchObject({ isReassigned: true });
});

test('a rejected answer that a later one in its request replaced stays out of the outbox', async () => {
  const visit = await startVisit(backend);
  await visit.saveAnswer('note', 'Sent');
  await visit.waitForSync();
  await visit.phone.setOnline(false);
  await visit.saveAnswer('note', null);
  await visit.saveAnswer('serial', 'A');
  await visit.saveAnswer('note', 'Replacement');
  await reassignAway(visit);
  await visit.phone.setOnline(true);

  await visit.phone.launch();

  expect(visit.getOutboxItems()).toEqual([]);
});

test("an older answer does not win when another phone resends the assignee's newer one", async () => {
  const visit = await startVisit(backend);
  const { installId, technician } = visit;
  const otherTechnician = await reassignAway(visit);
  const assignTo = ({ id }) => backend.reassignInstall({ installId, technicianId: id });
  const otherVisit = await startSecondPhone(backend, { ...visit, technician: otherTechnician });
  await assignTo(technician);
  await visit.saveAnswer('note', 'Older');
  await visit.waitForSync();
  const backupId = await backend.backUpInstalls([installId]);
  await visit.saveAnswer('note', 'Newer');
  await visit.waitForSync();
  await assignTo(otherTechnician);
  await otherVisit.refreshAll();
  await backend.restoreInstalls({ backupId, installIds: [installId], isRevisionRaised: true });

  for (const each of [otherVisit, visit]) {
    await each.refreshAll();
    await each.waitForSync();
  }

  expect((await visit.getServerBundle()).answers).toMatchObject([
    { value: 'Newer', conflicts: [] },
  ]);
});

test.each([
  ['has pulled', false],
  ['has not pulled', true],
])(
  'an older signature does not win when another phone resends the newer one that its author %s',
  async (_description, isPullDropped) => {
    const visit = await startVisit(backend);
    const { installId, technician, phone } = visit;
    const otherTechnician = await reassignAway(visit);
    const assignTo = ({ id }) => backend.reassignInstall({ installId, technicianId: id });
    const otherVisit = await startSecondPhone(backend, { ...visit, technician: otherTechnician });
    await assignTo(technician);
    await visit.sign();
    await visit.waitForSync();
    const backupId = await backend.backUpInstalls([installId]);
    const removeFault = isPullDropped ? phone.network.addRule(/bundle/, dropRequest) : null;
    await visit.sign();
    await visit.waitForSync();
    const { signature: newerSignature } = await visit.getServerBundle();
    await assignTo(otherTechnician);
    await otherVisit.refreshAll();
    await otherVisit.waitForSync();
    await backend.restoreInstalls({ backupId, installIds: [installId], isRevisionRaised: true });
    removeFault?.();

    for (const each of [otherVisit, visit]) {
      await each.refreshAll();
      await each.waitForSync();
    }

    expect(await visit.getServerBundle()).toMatchObject({
      signature: { id: newerSignature.id },
      conflictingSignatures: [],
    });
  },
);

test("naming another account's signature that a restore has lost does not credit the namer", async () => {
  const visit = await startVisit(backend);
  const { installId } = visit;
  await visit.phone.setOnline(false);
  await visit.signWithoutName();
  const technician = await reassignAway(visit);
  const backupId = await backend.backUpInstalls([installId]);
  await visit.phone.setOnline(true);
  const newVisit = await startSecondPhone(backend, { ...visit, technician });
  await backend.restoreInstalls({ backupId, installIds: [installId] });

  await newVisit.run(saveManagerName, { managerName: 'Dana Ortiz' });
  await newVisit.waitForSync();

  const { signature } = await visit.getServerBundle();
  expect(signature).toMatchObject({ managerName: 'Dana Ortiz', authorId: null });
});
