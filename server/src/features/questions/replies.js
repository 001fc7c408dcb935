import { randomUUID } from 'node:crypto';
import { hasMessageContent } from '../../../domain/conversation.js';
import { LIMITS } from '../../../domain/limits.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { loadSharp } from '../../infrastructure/sharp.js';
import { publishNotification } from '../../infrastructure/events/publish.js';
import { lockPublishing } from '../drafts/queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { findInstall } from '../installs/queries.js';
import { applyInstallChange } from '../installs/write.js';
import { removeUploads } from '../media/cleanup.js';
import { insertMedia } from '../media/queries.js';
import { addLessonToDraft } from './learning.js';
import { findEscalatedQuestion } from './list-queries.js';
import { addTeamMessage } from './messages.js';

const PHOTO_SIZE = { width: 2048, height: 2048, fit: 'inside', withoutEnlargement: true };

const getFileName = ({ fileName }) => fileName;

/** Stores a photo as phones do: an upright JPEG of at most 2048 px. */
async function savePhotoFile({ mediaStore }, content) {
  const sharp = await loadSharp();
  const jpeg = await sharp(content, { limitInputPixels: LIMITS.mediaPixels, autoOrient: true })
    .resize(PHOTO_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => {
      throw new AppError('unsupported_image', { field: 'photos' });
    });
  return mediaStore.saveUpload([jpeg]);
}

/** A reply is rejected when its author has not seen every message before it. */
function assertConversationSeen({ messages }, seenMessageCount) {
  const unseenMessage = messages.slice(seenMessageCount).at(-1);
  if (!unseenMessage) return;
  const { isFromTeam, authorName } = unseenMessage;
  throw isFromTeam && hasMessageContent(unseenMessage)
    ? new AppError('already_replied', { repliedByName: authorName })
    : new AppError('conversation_changed', { authorName });
}

/** Notifies the technician who asked, and the install's assignee if that is someone else. */
export async function publishReply(context, { installId, questionId }) {
  const { technicianId } = await findInstall(context.pool, installId);
  const { id, accountId, status, reply } = await findEscalatedQuestion(context.pool, {
    installId,
    questionId,
  });
  for (const recipientId of new Set([accountId, technicianId].filter(Boolean))) {
    publishNotification(context, recipientId, 'question:reply', { id, status, reply });
  }
}

async function storeReply(
  client,
  key,
  { text, isClosing = false, lesson, rings: photoRings = [] },
  uploads,
) {
  const id = randomUUID();
  for (const { id: mediaId, fileName, bytes, checksum } of uploads) {
    const file = { fileName, bytes, checksum, contentType: 'image/jpeg', capturedAt: new Date() };
    const owner = { installId: key.installId, ownerId: id, authorId: key.actorId };
    await insertMedia(client, { ...file, ...owner, id: mediaId, kind: 'attachment' });
  }
  const uploadRings = uploads.flatMap(({ id: mediaId, ring }) =>
    ring ? { mediaId, ...ring } : [],
  );
  const photoIds = [...photoRings.map(({ mediaId }) => mediaId), ...uploads.map((file) => file.id)];
  const quote = lesson && (await addLessonToDraft(client, key.actorId, lesson));
  await addTeamMessage(client, key, {
    id,
    text,
    isClosing,
    photoIds,
    rings: [...photoRings, ...uploadRings],
    quote: lesson?.excerpt ? quote : null,
  });
}

/** Checks and stores a reply, and returns its audit event. */
async function applyReply(client, key, reply, uploads) {
  const question = requireRecord(await findEscalatedQuestion(client, key));
  assertConversationSeen(question, reply.seenMessageCount);
  const isOnlyClosing = reply.text === '' && !reply.lesson;
  if (isOnlyClosing && !question.repliedAt) throw new AppError('reply_required');
  await storeReply(client, key, reply, uploads);
  const type = isOnlyClosing ? 'question_closed' : 'question_replied';
  return { type, detail: { text: reply.text, questionId: key.questionId } };
}

/**
 * Adds the team's message to a conversation, and what it teaches to the guide's draft.
 * @param {import('../installs/write.js').ChangeTarget & { questionId: string }} target
 * @param {object} reply
 * @param {string} reply.text
 * @param {number} reply.seenMessageCount
 * @param {boolean} [reply.isClosing]
 * @param {import('../../../domain/conversation.js').Ring[]} [reply.rings] on the install's photos
 * @param {{ content: Buffer, ring?: { x: number, y: number } }[]} [reply.photos]
 * @param {import('./learning.js').Lesson | null} [reply.lesson]
 */
export async function replyToQuestion(context, { questionId, ...target }, reply) {
  const key = { installId: target.installId, actorId: target.actorId, questionId };
  const uploads = [];
  let isStored;
  try {
    for (const { content, ring } of reply.photos ?? []) {
      uploads.push({ id: randomUUID(), ring, ...(await savePhotoFile(context, content)) });
    }
    isStored = await withTransaction(context.pool, async (client) => {
      // A publication takes this lock and then those of installs, so the reverse order can deadlock.
      if (reply.lesson) await lockPublishing(client);
      return applyInstallChange(client, target, () => applyReply(client, key, reply, uploads));
    });
  } catch (error) {
    // After any other error the commit may have succeeded, so maintenance decides about the files.
    if (error instanceof AppError) await removeUploads(context, uploads.map(getFileName));
    throw error;
  }
  if (isStored) {
    await publishInstallStatus(context, key.installId);
    await publishReply(context, key);
  } else {
    await removeUploads(context, uploads.map(getFileName));
  }
}
