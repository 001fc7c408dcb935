import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { isReplyUnread } from '@repositories/edits/questions.js';
import {
  compareByCreatedAt,
  getOwnerRows,
  INSTALL_OWNER_ID,
} from '@repositories/storage/tables.js';

const toSentQuestion = weakMapMemoize((row) => ({ ...row, isUnread: isReplyUnread(row) }));

const toPendingQuestion = weakMapMemoize(({ installId, payload }) => ({
  ...payload,
  installId,
  answer: null,
  citations: [],
  escalated: true,
  status: 'pending_send',
  reply: null,
  repliedAt: null,
  isUnread: false,
}));

function listQuestions(tables) {
  const pendingQuestions = Object.keys(tables.records)
    .flatMap((id) => Object.values(getOwnerRows(tables.records, id, INSTALL_OWNER_ID)))
    .filter(({ kind, payload }) => kind === 'question' && !tables.questions[payload.id])
    .map((record) => toPendingQuestion(record));
  return [
    ...pendingQuestions,
    ...Object.values(tables.questions).map((row) => toSentQuestion(row)),
  ];
}

/** Lists the escalated questions, newest first: one install's, or all without `installId`. */
export const selectQuestions = createSelector(
  [({ tables }) => tables.records, ({ tables }) => tables.questions, (_state, id) => id],
  (records, questions, installId) =>
    listQuestions({ records, questions })
      .filter((question) => !installId || question.installId === installId)
      .sort((first, second) => compareByCreatedAt(second, first)),
);

export function selectUnreadReplyCount({ tables }, installId) {
  return Object.values(tables.questions).filter(
    (question) => isReplyUnread(question) && (!installId || question.installId === installId),
  ).length;
}
