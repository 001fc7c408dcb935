import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { escalateQuestion } from '../../dev/thunks.js';
import { startBackend } from '../support/backend.js';
import { startSecondPhone, startVisit } from '../support/visit.js';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

async function askOffline() {
  const visit = await startVisit(backend);
  const askId = crypto.randomUUID();
  await visit.phone.setOnline(false);
  await visit.run(thunks.saveAsk, { id: askId, stepId: 'wiring', text: 'Where do I park?' });
  await visit.phone.launch();
  return { ...visit, askId };
}

test('a question that is asked offline is kept across a restart, and not sent', async () => {
  const { phone } = await askOffline();

  await phone.setOnline(true);

  expect(phone.select(selectors.selectQuestions)).toMatchObject([{ status: 'not_sent' }]);
});

test('a kept question can be sent after the restart', async () => {
  const { phone, installId, askId } = await askOffline();
  await phone.dispatch(thunks.escalateAsk({ askId }));

  await phone.setOnline(true);

  expect(await backend.listQuestions(installId)).toMatchObject([{ id: askId, status: 'open' }]);
});

test('a reply that was read offline is not unread on the next phone', async () => {
  const visit = await startVisit(backend);
  const { phone, installId } = visit;
  const questionId = await visit.run(escalateQuestion, { text: 'Which breaker?' });
  await phone.waitUntilIdle();
  await backend.replyToQuestion({ installId, questionId, reply: 'No. 4' });
  await phone.dispatch(thunks.refreshAll());
  await phone.setOnline(false);
  const [{ repliedAt }] = phone.select(selectors.selectQuestions);
  await phone.dispatch(thunks.markReplyRead({ questionId, repliedAt }));
  await phone.setOnline(true);

  const { phone: nextPhone } = await startSecondPhone(backend, visit);

  expect(nextPhone.select(selectors.selectQuestions)).toMatchObject([
    { reply: 'No. 4', isUnread: false },
  ]);
});

test("a reassigned install's question is no longer shown to its former technician", async () => {
  const visit = await startVisit(backend);
  const { phone, installId } = visit;
  await visit.run(escalateQuestion, { text: 'Which breaker?' });
  await phone.waitUntilIdle();
  await backend.reassignInstall({ installId, technicianId: (await backend.createAccount()).id });

  await phone.dispatch(thunks.refreshAll());

  expect(phone.select(selectors.selectQuestions)).toEqual([]);
});

test('a lost message is sent again when a later message reaches the restored server first', async () => {
  const visit = await startVisit(backend);
  const installIds = [visit.installId];
  const questionId = await visit.run(escalateQuestion, { text: 'Which breaker?' });
  await visit.waitForSync();
  const backupId = await backend.backUpInstalls(installIds);
  await visit.run(thunks.sendMessage, { questionId, text: 'Lost' });
  await visit.waitForSync();
  await backend.restoreInstalls({ backupId, installIds });
  await visit.run(thunks.sendMessage, { questionId, text: 'Later' });
  await visit.waitForSync();

  await visit.refreshAll();
  await visit.waitForSync();

  expect(await backend.listTechnicianTexts(visit.installId)).toContain('Lost');
});

describe.each([
  ['the reply', true],
  ['the question and its reply', false],
])('after a restore has lost %s', (_description, isQuestionInBackup) => {
  async function restoreAfterReply({ isClosed = false } = {}) {
    const visit = await startVisit(backend);
    const { installId, phone } = visit;
    const installIds = [installId];
    const emptyBackupId = await backend.backUpInstalls(installIds);
    const questionId = await visit.run(escalateQuestion, { text: 'Which breaker?' });
    await visit.waitForSync();
    const backupId = isQuestionInBackup ? await backend.backUpInstalls(installIds) : emptyBackupId;
    await backend.replyToQuestion({ installId, questionId, reply: 'No. 4' });
    await visit.refreshAll();
    if (isClosed) await visit.run(thunks.sendMessage, { questionId, isClosing: true });
    await visit.waitForSync();
    await backend.restoreInstalls({ backupId, installIds });
    await visit.refreshAll();
    await visit.waitForSync();
    return { visit, questionId, listQuestions: () => phone.select(selectors.selectQuestions) };
  }

  test('the phone keeps the reply, marked as lost', async () => {
    const { listQuestions } = await restoreAfterReply();

    expect(listQuestions()).toMatchObject([{ messages: [{ text: 'No. 4', isLost: true }] }]);
  });

  test("the team's next reply follows the lost one", async () => {
    const { visit, questionId, listQuestions } = await restoreAfterReply();
    await backend.replyToQuestion({ installId: visit.installId, questionId, reply: 'No. 5' });

    await visit.refreshAll();

    expect(listQuestions()).toMatchObject([
      { reply: 'No. 5', messages: [{ text: 'No. 4' }, { text: 'No. 5' }] },
    ]);
  });

  test('a closed conversation stays closed on the phone', async () => {
    const { listQuestions } = await restoreAfterReply({ isClosed: true });

    expect(listQuestions()).toMatchObject([{ reply: 'No. 4', closedAt: expect.any(String) }]);
  });

  test('a closed conversation is not stored as withdrawn', async () => {
    const { visit } = await restoreAfterReply({ isClosed: true });

    expect(await backend.listQuestions(visit.installId)).toMatchObject([{ status: 'replied' }]);
  });
});
