import { createSelector } from '@reduxjs/toolkit';

import { isReplyUnread } from '@domain/conversation.js';
import { getAttachments } from '@repositories/readModels/attachments.js';
import { isInstallOwned, listConversations } from '@repositories/readModels/conversations.js';
import { getGuideIndex } from '@repositories/readModels/guideIndex.js';
import { listInstallRows } from '@repositories/storage/tables.js';

import { selectDraftValues } from './drafts.js';

const getLastActivity = ({ messages, createdAt }) => messages.at(-1)?.createdAt ?? createdAt;

const isUnsent = ({ status }) => status === 'pending_send' || status === 'not_sent';

const selectConversations = createSelector(
  [({ tables }) => tables.records, ({ tables }) => tables.questions, ({ tables }) => tables.asks],
  (records, questions, asks) => listConversations({ records, questions, asks }),
);

/**
 * Lists the questions for the install team, the most recently active first: one install's, or all
 * without `installId`.
 */
export const selectQuestions = createSelector(
  [selectConversations, ({ tables }) => tables.installs, (_state, installId) => installId],
  (conversations, installs, installId) =>
    conversations
      .filter((question) => isUnsent(question) || isInstallOwned(installs, question))
      .filter((question) => question.escalated && (!installId || question.installId === installId))
      .sort((first, second) => getLastActivity(second).localeCompare(getLastActivity(first))),
);

/** Returns one conversation, even a withdrawn one, or undefined. */
export function selectConversation(state, questionId) {
  return selectConversations(state).find(({ id }) => id === questionId);
}

/** Ignores a draft that was sent, which a termination just after the save can leave. */
export function selectMessageDraft(state, draftId) {
  const values = selectDraftValues(state, draftId);
  if (!values) return undefined;
  const hasDraftId = ({ id }) => id === values.id;
  const isSent =
    values.id in state.tables.asks ||
    selectConversations(state).some(({ messages }) => messages.some(hasDraftId));
  return isSent ? undefined : values;
}

/** Counts the questions that wait for the technician to send them. */
export function selectKeptQuestionCount(state) {
  return selectConversations(state).filter(({ status }) => status === 'not_sent').length;
}

export function selectUnreadReplyCount({ tables }, installId) {
  return Object.values(tables.questions).filter(
    (question) =>
      isReplyUnread(question) &&
      isInstallOwned(tables.installs, question) &&
      (!installId || question.installId === installId),
  ).length;
}

export const selectGuideIndex = ({ tables }) => getGuideIndex(tables);

/** Lists what was asked on one step, oldest first. */
export const selectStepAsks = createSelector(
  [({ tables }) => tables.asks, (_state, deviceId) => deviceId, (_state, _id, stepId) => stepId],
  (asks, deviceId, stepId) =>
    Object.values(asks)
      .filter((ask) => ask.deviceId === deviceId && ask.stepId === stepId)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt)),
);

/** Returns the local file of an attachment or an uploaded photo, or null. */
export function selectMediaPath({ tables }, installId, mediaId) {
  const hasId = ({ id }) => id === mediaId;
  return (
    getAttachments(tables, installId).find(hasId)?.localUri ??
    listInstallRows(tables.uploads, installId).find(hasId)?.path ??
    null
  );
}
