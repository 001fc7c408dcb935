import { isReplyUnread } from '@domain/conversation.js';

import { getMessageRequeues, isStoredQuestionNewer, putQuestion } from '../edits/questions.js';
import { isInstallOwned } from '../readModels/conversations.js';
import { removeRow } from '../storage/tables.js';
import { getResendChanges, listLostMessageEdits } from './lostQuestions.js';

/** A question stays as long as its install does, so that it can be sent again after a restore. */
function listRemovals(tables, pulledIds) {
  const listOrphans = (table) =>
    Object.values(table).filter(({ installId }) => !tables.installs[installId]);
  return [
    ...listOrphans(tables.questions)
      .filter(({ id }) => !pulledIds.has(id))
      .map((row) => removeRow('questions', row)),
    ...listOrphans(tables.asks).map((row) => removeRow('asks', row)),
  ];
}

/**
 * Stores the pulled questions, and queues the messages that they have lost. A row that changed
 * during the request may be newer than the response; for any other, the response is authoritative.
 * @returns {Promise<object[]>} the known questions that have a new reply
 */
export function storeQuestionList(account, questions, tablesAtRequest) {
  return account.database.runExclusive(async (tables, commit) => {
    const getStored = ({ id }) => tables.questions[id];
    const isUnchanged = (question) =>
      getStored(question) === tablesAtRequest.questions[question.id];
    const lostMessageEdits = questions.flatMap((question) => {
      const known = tablesAtRequest.questions[question.id];
      return known ? listLostMessageEdits(account, known, question.messages) : [];
    });
    const puts = questions
      .filter((question) => isUnchanged(question) || !isStoredQuestionNewer(tables, question))
      .map((question) => putQuestion(tables, question))
      .filter(({ row }) => JSON.stringify(row) !== JSON.stringify(getStored(row)));
    await commit([
      ...getResendChanges(account, tables, lostMessageEdits),
      ...puts,
      ...questions.flatMap((question) => getMessageRequeues(tables, question)),
      ...listRemovals(tables, new Set(questions.map(({ id }) => id))),
    ]);

    return puts
      .map(({ row }) => row)
      .filter((row) => getStored(row) && isInstallOwned(tables.installs, row))
      .filter((row) => row.repliedAt !== getStored(row).repliedAt && isReplyUnread(row));
  });
}
