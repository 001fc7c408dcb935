import { findMessageError } from '@domain/conversation.js';
import { findQuestionError } from '@domain/question.js';

import { createCodedError } from '../errors.js';
import { addLostMessages } from './lostMessages.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getEditChanges, getRecordRemovals, RECORD_IDS } from '../storage/records.js';
import { getOutboxItems, putRow } from '../storage/tables.js';

function assertTextValid(text, error) {
  if (!error) return;
  const message = `text is not a valid question or message, received ${text.length} characters`;
  throw createCodedError(error.code, message, { limit: error.maxLength });
}

export function assertQuestionValid(text) {
  assertTextValid(text, findQuestionError(text));
}

/**
 * Returns the edit that sends a question or a message. Its record has no owning device, so that the
 * conversation outlives a deletion of its device.
 * @param {'question' | 'message'} kind
 */
function createConversationEdit(kind, installId, payload) {
  const { id, createdAt } = payload;
  return { id: RECORD_IDS[kind](id), installId, deviceId: null, kind, payload, createdAt };
}

/** Returns the edit that sends a question, with only the fields that the API accepts. */
export function createQuestionEdit({ id, installId, text, createdAt, ...question }) {
  const { deviceId = null, stepId = null, kind = 'question' } = question;
  const { answer = null, citations = [], photoIds = [], rings = [] } = question;
  const content = { kind, text, answer, citations, photoIds, rings };
  const payload = { id, deviceId, stepId, ...content, createdAt };
  return createConversationEdit('question', installId, payload);
}

/**
 * Returns the edit that sends a message. A closing names the reply that it follows, so that it is no
 * withdrawal on a server that has lost that reply.
 * @param {{ id: string, installId: string, repliedAt?: string | null }} question
 */
export function createMessageEdit({ id: questionId, installId, repliedAt }, message) {
  const payload = { ...message, questionId, ...(message.isClosing && repliedAt && { repliedAt }) };
  return createConversationEdit('message', installId, payload);
}

/** Returns the change that stores the server's copy. The phone's own read state never moves back. */
export function putQuestion(tables, question) {
  const instants = [question.readRepliedAt, tables.questions[question.id]?.readRepliedAt];
  return putRow('questions', {
    ...addLostMessages(tables, question),
    readRepliedAt: instants.filter(Boolean).sort().at(-1) ?? null,
  });
}

export function isStoredQuestionNewer(tables, question) {
  return tables.questions[question.id]?.updatedAt > question.updatedAt;
}

function getQuestionChanges(tables, question) {
  return isStoredQuestionNewer(tables, question) ? [] : [putQuestion(tables, question)];
}

/**
 * Queues a question for the install team.
 * @param {{ questionId: string }} question has an ask's id, `answer`, `citations`, `photoIds` and `rings`
 */
export async function escalateQuestion(account, { questionId: id, ...question }) {
  assertQuestionValid(question.text);
  await account.database.update((tables) => {
    const createdAt = getEvidenceTime(tables, account.clock);
    return getEditChanges(account, tables, [createQuestionEdit({ ...question, id, createdAt })]);
  });
}

/** Queues a message. With `isClosing` it closes the question, or withdraws one with no reply. */
export async function sendMessage(account, { installId, questionId, messageId, ...content }) {
  const { text = '', photoIds = [], rings = [], isClosing = false } = content;
  const message = { id: messageId ?? account.createId(), text, photoIds, rings, isClosing };
  assertTextValid(text, findMessageError(message));
  await account.database.update((tables) => {
    const question = tables.questions[questionId] ?? { id: questionId, installId };
    const createdAt = getEvidenceTime(tables, account.clock);
    return getEditChanges(account, tables, [
      createMessageEdit(question, { ...message, createdAt }),
    ]);
  });
}

export function storeQuestion(account, question) {
  return account.database.update((tables) => getQuestionChanges(tables, question));
}

export function markReplyRead(account, { questionId, repliedAt }) {
  return account.database.update((tables) => {
    const question = tables.questions[questionId];
    return question ? [putQuestion(tables, { ...question, readRepliedAt: repliedAt })] : [];
  });
}

/** Makes the messages that arrived before a lost question was resent eligible to be sent again. */
export function getMessageRequeues(tables, { id, installId }) {
  return getOutboxItems(tables, installId)
    .filter(({ isRefused, lastError }) => isRefused && lastError.code === 'question_not_found')
    .filter(({ payload }) => payload.questionId === id)
    .map((item) => putRow('outbox', { ...item, isRefused: false }));
}

/** Handles the response to a question or a message, which is the whole conversation. */
export function handleQuestionResponse({ tables, item, record }, { question }) {
  const removals = getRecordRemovals(tables, item.installId, [record]);
  return {
    changes: [
      ...getQuestionChanges(tables, question),
      ...getMessageRequeues(tables, question),
      ...removals,
    ],
  };
}
