import { randomUUID } from 'node:crypto';
import {
  EMPTY_MESSAGE,
  findMessageError,
  getStateAfterMessage,
} from '../../../domain/conversation.js';
import { clampToReceipt } from '../../../domain/versions.js';
import { AppError } from '../../infrastructure/errors.js';
import { getAssignedInstall } from '../installs/access.js';
import { withInstallWrite } from '../installs/write.js';
import { insertMessage, upsertQuestionRead } from './message-queries.js';
import { findQuestion, updateQuestionState } from './queries.js';

/** Throws the result of `findQuestionError` or `findMessageError`. */
export function assertTextValid(error) {
  if (!error) return;
  const { code, ...details } = error;
  throw new AppError(code, { field: 'text', ...details });
}

/** Stores a message and its question's new state, under the install's lock. A repeat does nothing. */
async function appendMessage(client, question, authorId, message) {
  const thread = { installId: question.installId, threadId: question.id, authorId };
  if (!(await insertMessage(client, thread, message))) return;
  await updateQuestionState(client, question, getStateAfterMessage(question, message));
}

/**
 * Adds a message of the install team, under the install's lock.
 * @param {Partial<import('../../../domain/conversation.js').Message>} fields
 */
export async function addTeamMessage(client, { installId, questionId, actorId }, fields) {
  const question = await findQuestion(client, { installId, id: questionId, accountId: actorId });
  const createdAt = new Date().toISOString();
  const message = { ...EMPTY_MESSAGE, id: randomUUID(), ...fields, isFromTeam: true, createdAt };
  await appendMessage(client, question, actorId, message);
}

/** Adds a technician's message. One that arrives after the conversation was closed reopens it. */
export function sendMessage(context, requestContext, questionId, fields) {
  const { installId, accountId } = requestContext;
  const key = { installId, id: questionId, accountId };

  async function applyWrite({ client, receivedAt }) {
    const createdAt = clampToReceipt(fields.createdAt, receivedAt);
    const message = { ...EMPTY_MESSAGE, ...fields, quote: null, isFromTeam: false, createdAt };
    assertTextValid(findMessageError(message));
    const question = await findQuestion(client, key);
    if (!question) throw new AppError('question_not_found');
    // A restore can lose the reply that a closing follows, which must not make it a withdrawal.
    const seenRepliedAt =
      message.isClosing && fields.repliedAt ? clampToReceipt(fields.repliedAt, receivedAt) : null;
    const repliedAt = question.repliedAt ?? seenRepliedAt;
    await appendMessage(client, { ...question, repliedAt }, accountId, message);
    return { question: await findQuestion(client, key) };
  }

  return withInstallWrite(context, requestContext, applyWrite, { allowFormerAssignee: true });
}

export async function markReplyRead({ pool }, requestContext, { questionId, repliedAt }) {
  await getAssignedInstall(pool, requestContext);
  await upsertQuestionRead(pool, { ...requestContext, questionId, repliedAt });
}
