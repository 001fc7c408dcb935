import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { addMessage } from '../../dev/fakes/questions.js';
import { escalateQuestion } from '../../dev/thunks.js';
import { launchSampleApp } from '../support/sampleApp.js';

/** Returns an online app with one sent question, and a backup of the server from before it. */
async function launchWithQuestion() {
  const app = await launchSampleApp();
  await app.setOnline(true);
  const questionId = await app.run(escalateQuestion, { text: 'Which breaker?' });
  await app.run(thunks.flushOutbox);

  async function sendMessage(text) {
    await app.run(thunks.sendMessage, { questionId, text });
    await app.run(thunks.flushOutbox);
  }
  async function restoreServer(questions) {
    app.api.server.questions = questions;
    await app.socket.emitChange();
    await app.run(thunks.flushOutbox);
  }
  return { ...app, sendMessage, restoreServer };
}

test('a message that a restore lost is sent again', async () => {
  const app = await launchWithQuestion();
  const backup = structuredClone(app.api.server.questions);
  await app.sendMessage('It is not labelled');

  await app.restoreServer(backup);

  expect(app.api.server.questions[0].messages).toMatchObject([{ text: 'It is not labelled' }]);
});

test('a question that a restore lost is sent again, with its messages', async () => {
  const app = await launchWithQuestion();
  await app.sendMessage('It is not labelled');

  await app.restoreServer([]);

  expect(app.api.server.questions).toMatchObject([
    { text: 'Which breaker?', messages: [{ text: 'It is not labelled' }] },
  ]);
});

test('a question that another phone withdrew stays withdrawn', async () => {
  const app = await launchWithQuestion();
  const [question] = app.api.server.questions;

  await app.restoreServer([addMessage(question, { isFromTeam: false, isClosing: true })]);

  expect(app.select(selectors.selectQuestions)).toEqual([]);
});
