import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { splitPassages } from '../../domain/guide-search/index.js';
import { lockPublishing } from '../../src/features/drafts/queries.js';
import { getDraft } from '../../src/features/drafts/service.js';
import { withTransaction } from '../../src/infrastructure/database/transaction.js';
import { waitUntil } from '../support/assertions.js';
import { createConversation } from '../support/conversations.js';
import { PNG } from '../support/images.js';
import { readFieldValue, startOfficeServer } from '../support/office-client.js';

const server = await startOfficeServer();
after(server.close);
const { office, context } = server;

const SECTION = {
  id: 'network',
  title: 'Network',
  chapter: 'Gateway',
  body: 'Plug the gateway into the router.\n\nAsk the site which port to use.',
  imageKeys: [],
  version: 1,
};
await context.pool.query(
  `INSERT INTO guide_versions (version, sections, images) VALUES (1, $1, '[]')`,
  [JSON.stringify([SECTION])],
);

const readDraftSection = async () => (await getDraft(context.pool, 'guide')).content.sections[0];

async function postReplyWithFile({ path, questionId }, content, fields = {}) {
  const page = await office.readPage(path);
  return office.agent
    .post(`/office${path}`)
    .field({
      _csrf: readFieldValue(page, '_csrf'),
      [`reply:${questionId}`]: 'Like this',
      ...fields,
    })
    .attach('photos', content, 'photo.png');
}

test('shows what the assistant answered offline', async () => {
  const { path } = await createConversation(server, 'Which port?', { answer: 'Use any port.' });

  assert.match(await office.readPage(path), /The assistant had answered[^]*Use any port/);
});

test('shows the photos of the question’s step', async () => {
  const { phone, path } = await createConversation(server, 'Sharp enough?', { stepId: 'photos' });
  const mediaId = randomUUID();

  await phone.uploadPhoto({ mediaId }).expect(200);

  assert.match(await office.readPage(path), RegExp(`The step’s photos[^]*${mediaId}/thumbnail`));
});

test('sends a ring on one of the technician’s photos', async () => {
  const { postReply, readQuestion } = await createConversation(server);
  const mediaId = randomUUID();

  await postReply('This one', { [`ring:${mediaId}`]: '0.2,0.4' });

  assert.deepEqual((await readQuestion()).messages[0].rings, [{ mediaId, x: 0.2, y: 0.4 }]);
});

test('sends an uploaded photo, with its ring, that the phone can download', async () => {
  const conversation = await createConversation(server);

  await postReplyWithFile(conversation, PNG, { 'ring:upload-0': '0.5,0.5' });

  const [{ mediaId }] = (await conversation.readQuestion()).messages[0].rings;
  const response = await conversation.phone.send(
    'get',
    `/media/${conversation.installId}_${mediaId}`,
  );
  assert.equal(response.type, 'image/jpeg');
});

test('rejects a technician’s deletion of a reply’s photo', async () => {
  const conversation = await createConversation(server);
  await postReplyWithFile(conversation, PNG);
  const [mediaId] = (await conversation.readQuestion()).messages[0].photoIds;

  const response = await conversation.phone.deleteMedia(mediaId);

  assert.equal(response.body.code, 'team_photo_read_only');
});

test('keeps the typed reply when its file is not a photo', async () => {
  const response = await postReplyWithFile(await createConversation(server), Buffer.from('text'));

  assert.match(response.text, /role="alert"[^]*Like this<\/textarea>/);
});

test('rejects a reply whose author has not seen the technician’s latest message', async () => {
  const { postReply, sendMessage } = await createConversation(server);
  await sendMessage({ text: 'Port 7 is taken' });

  const response = await postReply('Use port 7', { seenMessageCount: 0 });

  assert.match(response.text, /wrote while you were typing[^]*Use port 7<\/textarea>/);
});

test('says that a rejected reply’s photos must be added again', async () => {
  const conversation = await createConversation(server, 'Which port?');
  await postReplyWithFile(conversation, PNG);

  const { text } = await postReplyWithFile(conversation, PNG, { 'ring:upload-0': '' });

  assert.match(text, /already replied.*photos that you added weren’t kept/s);
});

test('does not close a question that has no reply', async () => {
  const { postReply, readQuestion } = await createConversation(server);

  await postReply('', { intent: 'close' });

  assert.equal((await readQuestion()).status, 'open');
});

test('closes a replied question and keeps its reply', async () => {
  const { postReply, readQuestion } = await createConversation(server);
  await postReply('Port 7');

  await postReply('', { intent: 'close', seenMessageCount: 1 });

  const { closedAt, reply } = await readQuestion();
  assert.deepEqual([closedAt !== null, reply], [true, 'Port 7']);
});

const PASSAGE_LESSON = {
  lesson: 'passage',
  passage: 'network Ask the site which',
  example: 'Which jack?',
};

test('pointing to a passage adds the question to it in the draft', async () => {
  const { postReply } = await createConversation(server);

  await postReply('', PASSAGE_LESSON);

  assert.deepEqual((await readDraftSection()).examples[0], {
    passage: 'Ask the site which',
    questions: ['Which jack?'],
  });
});

test('pointing to a passage sends its text to the phone', async () => {
  const { postReply, readQuestion } = await createConversation(server);

  await postReply('', PASSAGE_LESSON);

  assert.equal((await readQuestion()).reply, 'Ask the site which port to use.');
});

test('sends no reply when its passage is no longer in the draft', async () => {
  const { postReply, readQuestion } = await createConversation(server);

  await postReply('See this', { ...PASSAGE_LESSON, passage: 'network A deleted passage' });

  assert.equal((await readQuestion()).status, 'open');
});

test('adds a reply to the draft as one passage, with its markup as text', async () => {
  const { postReply } = await createConversation(server);

  await postReply('1. Use *any* <b>port</b>\n\n[now](#x)', {
    lesson: 'reply',
    section: 'network',
    example: 'Which port?',
  });

  const { text } = splitPassages((await readDraftSection()).body).at(-1);
  assert.equal(text, '1. Use *any* <b>port</b> [now](#x)');
});

test('the assistant does not use a lesson before the guide is published', async () => {
  const { phone, postReply } = await createConversation(server);

  await postReply('Behind the store.', {
    lesson: 'reply',
    section: 'network',
    example: 'Where do I park?',
  });

  assert.equal((await phone.ask('Where do I park?')).body.answer, null);
});

test('a lesson waits for a publication without locking the install that it may move', async () => {
  const { installId, postReply } = await createConversation(server);
  let reply;

  const lock = withTransaction(context.pool, async (client) => {
    await lockPublishing(client);
    reply = postReply('Port 1.', { lesson: 'reply', section: 'network', example: 'Which port?' });
    await waitUntil(async () => {
      const { rowCount } = await client.query(
        `SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))`,
      );
      return rowCount > 0;
    });
    await client.query('SELECT FROM installs WHERE id = $1 FOR NO KEY UPDATE NOWAIT', [installId]);
  });

  await assert.doesNotReject(lock);
  assert.equal((await reply).status, 303);
});

test('counts the escalated and the unhelpful questions of a step', async () => {
  await createConversation(server, 'Too warm?', { stepId: 'setpoint' });
  await createConversation(server, 'Too cold?', { stepId: 'setpoint', answer: 'Use 21 °C.' });

  const page = await office.readPage('/questions/gaps');

  assert.match(page, /· setpoint<\/h2>[^]*?1 escalated[^]*?1 unhelpful[^]*?Too cold\?/);
});

test('the menu’s counts follow a new question', async () => {
  const readCount = async () => (await office.getPage('/counts')).body.badges.questions;
  const countBefore = await readCount();

  await createConversation(server);

  assert.equal(await readCount(), countBefore + 1);
});
