import { LIMITS } from '@domain/limits.js';

import { createMessageEdit, createQuestionEdit } from '../edits/questions.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { putResendCounts } from '../storage/installs.js';
import { findRecord, getEditChanges } from '../storage/records.js';

const acceptsWrites = (install) => install?.isListed || install?.unlisting?.reason === 'reassigned';

/** Lists the edits that send the account's own messages of `question` that the server lacks. */
export function listLostMessageEdits({ accountId }, question, serverMessages) {
  return question.messages
    .filter(
      ({ id, authorId }) =>
        authorId === accountId && !serverMessages.some((other) => other.id === id),
    )
    .map((message) => createMessageEdit(question, message));
}

/** Returns the changes that queue those of `lostEdits` that are not queued yet. */
export function getResendChanges(account, tables, lostEdits) {
  const createdAt = getEvidenceTime(tables, account.clock);
  const edits = lostEdits
    .filter((edit) => edit.installId in tables.installs && !findRecord(tables, edit, edit.id))
    .map((edit) => ({ ...edit, createdAt }));
  if (edits.length === 0) return [];

  const countEdits = (id) => edits.filter(({ installId }) => installId === id).length;
  return [
    ...getEditChanges(account, tables, edits),
    ...[...new Set(edits.map(({ installId }) => installId))].map((id) =>
      putResendCounts(tables.installs[id], { itemCount: countEdits(id) }),
    ),
  ];
}

/**
 * Queues the account's questions that the server had before the request and no longer lists,
 * with their messages. A withdrawn question is not sent again.
 * @param {import('@services/api/schema').components['schemas']['QuestionList']} list
 */
export function resendLostQuestions(account, { questions, withdrawnQuestions }, tablesAtRequest) {
  const listedIds = new Set([...questions, ...withdrawnQuestions].map(({ id }) => id));
  const oldestListedAt = questions[LIMITS.listedQuestions - 1]?.createdAt ?? '';
  const missingQuestions = Object.values(tablesAtRequest.questions).filter(
    ({ id, escalated, createdAt }) => escalated && !listedIds.has(id) && createdAt > oldestListedAt,
  );
  return account.database.update((tables) => {
    // Another account's question would be stored under this one, so its author's phone resends it.
    const edits = missingQuestions
      .filter(({ installId }) => acceptsWrites(tables.installs[installId]))
      .filter(({ authorId }) => (authorId ?? account.accountId) === account.accountId)
      .flatMap((question) => [
        createQuestionEdit(question),
        ...listLostMessageEdits(account, question, []),
      ]);
    return getResendChanges(account, tables, edits);
  });
}
