import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertErrorResponse } from '../support/assertions.js';
import { createConversation } from '../support/conversations.js';
import { collectNotifications, startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, reassignInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

test('a technician’s message makes a replied question open again', async () => {
  const { postReply, sendMessage } = await createConversation(server);
  await postReply('Port 7');

  const { question } = (await sendMessage({ text: 'It is taken' })).body;

  assert.deepEqual([question.status, question.reply], ['open', 'Port 7']);
});

test('lists the messages of both sides in order', async () => {
  const { postReply, sendMessage, readQuestion } = await createConversation(server);
  await postReply('Port 7');
  await sendMessage({ text: 'It is taken' });
  await postReply('Port 8', { seenMessageCount: 2 });

  const { messages } = await readQuestion();

  assert.deepEqual(
    messages.map(({ isFromTeam, text }) => [isFromTeam, text]),
    [
      [true, 'Port 7'],
      [false, 'It is taken'],
      [true, 'Port 8'],
    ],
  );
});

test('a repeated message does not reopen a question that has a newer reply', async () => {
  const { postReply, sendMessage } = await createConversation(server);
  const message = { id: randomUUID(), text: 'Any news?' };
  await sendMessage(message);
  await postReply('Port 7', { seenMessageCount: 1 });

  const { question } = (await sendMessage(message)).body;

  assert.deepEqual([question.status, question.messages.length], ['replied', 2]);
});

test('stores a ring as coordinates beside its photo', async () => {
  const { sendMessage } = await createConversation(server);
  const ring = { mediaId: randomUUID(), x: 0.25, y: 0.5 };

  const { body } = await sendMessage({ text: '', photoIds: [ring.mediaId], rings: [ring] });

  assert.deepEqual(body.question.messages[0].rings, [ring]);
});

test('rejects a ring outside its photo', async () => {
  const { sendMessage } = await createConversation(server);

  const response = await sendMessage({ rings: [{ mediaId: randomUUID(), x: 1.5, y: 0 }] });

  assert.equal(response.status, 400);
});

test('rejects a message with neither text nor a photo', async () => {
  const { sendMessage } = await createConversation(server);

  assertErrorResponse(await sendMessage({ text: ' ' }), 422, 'question_empty');
});

test('rejects a message to a question of another install', async () => {
  const { questionId } = await createConversation(server);
  const { sendMessage } = await createConversation(server);

  assertErrorResponse(await sendMessage({}, questionId), 404, 'question_not_found');
});

test('a withdrawn question leaves the office’s open questions', async () => {
  const { questionId, sendMessage } = await createConversation(server);

  await sendMessage({ text: '', isClosing: true });

  assert.doesNotMatch(await server.office.readPage('/questions'), RegExp(questionId));
});

test('a withdrawn question stays withdrawn when its escalation arrives again', async () => {
  const { phone, questionId, text, sendMessage } = await createConversation(server);
  await sendMessage({ text: '', isClosing: true });

  assert.equal((await phone.escalate(text, { id: questionId })).body.question.escalated, false);
});

test('a message reopens a closed question', async () => {
  const { postReply, sendMessage } = await createConversation(server);
  await postReply('Port 7', { intent: 'close' });

  const { question } = (await sendMessage({ text: 'It is taken' })).body;

  assert.deepEqual([question.status, question.closedAt], ['open', null]);
});

test('keeps the reply that an account has read', async () => {
  const { phone, installId, questionId, postReply, readQuestion } =
    await createConversation(server);
  await postReply('Port 7');
  const { repliedAt } = await readQuestion();

  await phone.send('put', `/questions/${questionId}/read`).send({ installId, repliedAt });

  assert.equal((await readQuestion()).readRepliedAt, repliedAt);
});

test('lists a question for the install’s new assignee', async () => {
  const { installId, questionId } = await createConversation(server);
  const { technician, phone } = await createAssignedInstall(server);

  await reassignInstall(server.context, installId, technician.id);

  assert.equal((await phone.send('get', '/questions')).body.questions[0].id, questionId);
});

test('sends a reply to the install’s new assignee', async () => {
  const { installId, postReply } = await createConversation(server);
  const { technician } = await createAssignedInstall(server);
  await reassignInstall(server.context, installId, technician.id);
  const notifications = collectNotifications(server, technician.id);

  await postReply('Port 7');

  assert.equal(notifications.at(-1).reply, 'Port 7');
});

/** Returns the first assignee's conversation, and a function that posts as the second. */
async function createReassignedConversation() {
  const conversation = await createConversation(server);
  const { installId } = conversation;
  const { technician, phone } = await createAssignedInstall(server);
  await server.context.pool.query(
    `UPDATE installs SET assignment_ends = jsonb_build_object(technician_id, now() - interval '1 minute')
     WHERE id = $1`,
    [installId],
  );
  await reassignInstall(server.context, installId, technician.id);
  const postAsAssignee = (path, fields) =>
    phone
      .send('post', path, randomUUID())
      .send({ id: randomUUID(), installId, createdAt: new Date().toISOString(), ...fields })
      .expect(200);
  return { ...conversation, postAsAssignee };
}

test('lists no message of the new assignee for the former one', async () => {
  const { questionId, postAsAssignee, readQuestion } = await createReassignedConversation();

  await postAsAssignee(`/questions/${questionId}/messages`, { text: 'The door code is 4410' });

  assert.deepEqual((await readQuestion()).messages, []);
});

test('lists a later reply to the former assignee’s own question', async () => {
  const { postReply, readQuestion } = await createReassignedConversation();

  await postReply('Port 7');

  assert.equal((await readQuestion()).messages[0].text, 'Port 7');
});

test('answers a former assignee’s message with no message of the new one', async () => {
  const { questionId, postAsAssignee, sendMessage } = await createReassignedConversation();
  await postAsAssignee(`/questions/${questionId}/messages`, { text: 'The door code is 4410' });

  const { body } = await sendMessage({ text: 'Thanks' }).expect(200);

  assert.deepEqual(
    body.question.messages.map(({ text }) => text),
    ['Thanks'],
  );
});
