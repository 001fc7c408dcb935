import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { startBackend } from '../support/backend.js';
import { startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function pullAll(visit) {
  await visit.phone.dispatch(thunks.refreshAll());
  await visit.waitForSync();
}

async function submitAndReturn(visit) {
  const { installId, deviceId } = visit;
  await visit.run(thunks.submitInstall);
  await visit.waitForSync();
  await backend.returnInstall({
    installId,
    flags: [{ deviceId, stepId: 'wiring', comment: 'Check R' }],
  });
  await pullAll(visit);
}

async function startReturnedVisit() {
  const visit = await startVisit(backend);
  await visit.completeInstall();
  await submitAndReturn(visit);
  return visit;
}

async function replyToFlag(visit, text) {
  const [flag] = (await visit.getServerBundle()).flags;
  await visit.run(thunks.replyToFlag, { flag, text });
}

test('a reply to a flag is sent again after a restore', async () => {
  const visit = await startReturnedVisit();
  const installIds = [visit.installId];
  const backupId = await backend.backUpInstalls(installIds);
  await replyToFlag(visit, 'It is tight');
  await pullAll(visit);
  await backend.restoreInstalls({ backupId, installIds });

  await pullAll(visit);

  expect((await visit.getServerBundle()).flags[0].messages).toMatchObject([
    { text: 'It is tight' },
  ]);
});

test('a reply is sent again after a restore, also when the phone has pulled its closed flag', async () => {
  const visit = await startReturnedVisit();
  const installIds = [visit.installId];
  const backupId = await backend.backUpInstalls(installIds);
  await replyToFlag(visit, 'It is tight');
  await visit.run(thunks.submitInstall);
  await pullAll(visit);
  await backend.restoreInstalls({ backupId, installIds });

  await pullAll(visit);

  expect(await backend.listTechnicianTexts(visit.installId)).toEqual(['It is tight']);
});

test("a former assignee's reply is sent again after a restore", async () => {
  const visit = await startReturnedVisit();
  const { installId, phone } = visit;
  const installIds = [installId];
  await phone.setOnline(false);
  await replyToFlag(visit, 'It is tight');
  await backend.reassignInstall({ installId, technicianId: (await backend.createAccount()).id });
  const backupId = await backend.backUpInstalls(installIds);
  await phone.setOnline(true);
  await backend.restoreInstalls({ backupId, installIds, isRevisionRaised: true });

  await pullAll(visit);

  expect(await backend.listTechnicianTexts(installId)).toEqual(['It is tight']);
});

test('a reply is not taken for lost when the submit closes its flag', async () => {
  const visit = await startReturnedVisit();
  await replyToFlag(visit, 'It is tight');

  await visit.run(thunks.submitInstall);
  await pullAll(visit);

  expect(visit.getInstall().status).toBe('submitted');
  expect(visit.getNoticeTypes()).not.toContain('work_lost');
});

test('a reply to a flag that a restore lost goes to the install team, and the submit follows', async () => {
  const visit = await startVisit(backend);
  const { installId, deviceId } = visit;
  const installIds = [installId];
  await visit.completeInstall();
  const backupId = await backend.backUpInstalls(installIds);
  await submitAndReturn(visit);
  await visit.phone.setOnline(false);
  await replyToFlag(visit, 'It is tight');
  await backend.restoreInstalls({ backupId, installIds });

  await visit.phone.setOnline(true);
  await pullAll(visit);
  await visit.run(thunks.submitInstall);
  await visit.waitForSync();

  expect(visit.phone.select(selectors.selectQuestions, installId)).toMatchObject([
    { text: 'It is tight', status: 'open', deviceId, stepId: 'wiring' },
  ]);
  expect(visit.getInstall().status).toBe('submitted');
});

describe('a delivered reply to a flag that a restore lost', () => {
  async function replyAfterBackup() {
    const visit = await startVisit(backend);
    const installIds = [visit.installId];
    await visit.completeInstall();
    const backupId = await backend.backUpInstalls(installIds);
    await submitAndReturn(visit);
    await replyToFlag(visit, 'It is tight');
    await pullAll(visit);
    return { visit, restore: () => backend.restoreInstalls({ backupId, installIds }) };
  }

  test('goes to the install team, once', async () => {
    const { visit, restore } = await replyAfterBackup();
    await restore();

    await pullAll(visit);
    await pullAll(visit);

    expect(await backend.listQuestions(visit.installId)).toMatchObject([{ text: 'It is tight' }]);
    expect(visit.getInstall().resend.itemCount).toBe(1);
  });

  test('goes to the install team also when a submit had closed the flag', async () => {
    const { visit, restore } = await replyAfterBackup();
    await visit.run(thunks.submitInstall);
    await pullAll(visit);
    await restore();

    await pullAll(visit);

    expect(await backend.listQuestions(visit.installId)).toMatchObject([{ text: 'It is tight' }]);
  });

  test("is not sent as another account's question", async () => {
    const { visit, restore } = await replyAfterBackup();
    const technician = await backend.createAccount();
    const assignment = { installId: visit.installId, technicianId: technician.id };
    await backend.reassignInstall(assignment);
    const newVisit = await startSecondPhone(backend, { ...visit, technician });
    await restore();
    await backend.reassignInstall(assignment);

    await pullAll(newVisit);

    expect(await backend.listQuestions(visit.installId)).toEqual([]);
  });
});
