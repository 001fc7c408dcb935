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
