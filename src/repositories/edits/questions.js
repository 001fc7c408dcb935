import { findQuestionError } from '@domain/question.js';

import { createCodedError } from '../errors.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getEditChanges, getRecordRemovals, RECORD_IDS } from '../storage/records.js';
import { putRow, removeRow } from '../storage/tables.js';

export function assertQuestionValid(text) {
  const error = findQuestionError(text);
  if (error) {
    const message = `text is not a valid question, received ${text.length} characters`;
    throw createCodedError(error.code, message, { limit: error.maxLength });
  }
}

/** `readRepliedAt` is the `repliedAt` of the last reply that the technician has seen. */
export function isReplyUnread(question) {
  return question.status === 'replied' && question.readRepliedAt !== question.repliedAt;
}

/** Returns the change that stores the server's copy, unless the stored copy is as new. */
export function getQuestionChanges(tables, question) {
  const stored = tables.questions[question.id];
  if (stored && (stored.repliedAt ?? '') >= (question.repliedAt ?? '')) return [];
  return [putRow('questions', { ...question, readRepliedAt: null })];
}

/**
 * Queues a question for the install team.
 * @param {{ questionId?: string }} question has the id of an earlier ask, when there was one
 * @returns {Promise<string>} the question's id
 */
export async function escalateQuestion(account, question) {
  const { installId, deviceId = null, stepId = null, kind = 'question', text } = question;
  const id = question.questionId ?? account.createId();
  assertQuestionValid(text);
  await account.database.update((tables) => {
    const createdAt = getEvidenceTime(tables, account.clock);
    const payload = { id, deviceId, stepId, kind, text, createdAt };
    // The record has no owning device, so that the question outlives a deletion of its device.
    return getEditChanges(account, tables, [
      {
        id: RECORD_IDS.question(id),
        installId,
        deviceId: null,
        kind: 'question',
        payload,
        createdAt,
      },
    ]);
  });
  return id;
}

export function storeQuestion(account, question) {
  return account.database.update((tables) => getQuestionChanges(tables, question));
}

/**
 * Stores the pulled questions. One that the response lacks stays while its install does, since it
 * may have been acknowledged after the server answered.
 * @returns {Promise<object[]>} the questions that have a new reply
 */
export function storeQuestionList(account, questions) {
  return account.database.runExclusive(async (tables, commit) => {
    const listedIds = new Set(questions.map(({ id }) => id));
    const puts = questions.flatMap((question) => getQuestionChanges(tables, question));
    const removals = Object.values(tables.questions)
      .filter(({ id, installId }) => !listedIds.has(id) && !tables.installs[installId])
      .map((question) => removeRow('questions', question));
    await commit([...puts, ...removals]);
    return puts.map(({ row }) => row).filter((row) => tables.questions[row.id] && row.repliedAt);
  });
}

/** Without `installId`, marks the replies of every install. */
export function markRepliesRead(account, { installId } = {}) {
  return account.database.update((tables) =>
    Object.values(tables.questions)
      .filter((question) => isReplyUnread(question))
      .filter((question) => !installId || question.installId === installId)
      .map((question) => putRow('questions', { ...question, readRepliedAt: question.repliedAt })),
  );
}

export function handleQuestionResponse({ tables, item, record }, { question }) {
  const removals = getRecordRemovals(tables, item.installId, [record]);
  return { changes: [...getQuestionChanges(tables, question), ...removals] };
}
