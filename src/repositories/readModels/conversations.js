import { getStateAfterMessage, isReplyUnread } from '@domain/conversation.js';

import { getOwnerRows, INSTALL_OWNER_ID } from '../storage/tables.js';

// A conversation is the API's Question with this phone's unsent messages, and two more statuses:
// `pending_send` is in the outbox, and `not_sent` waits for the technician to send it.

const UNSENT_QUESTION = {
  kind: 'question',
  answer: null,
  photoIds: [],
  rings: [],
  escalated: true,
  reply: null,
  repliedAt: null,
  closedAt: null,
  messages: [],
};

function addUnsentMessage(question, { payload }) {
  if (question.messages.some(({ id }) => id === payload.id)) return question;
  const message = { ...payload, isFromTeam: false, quote: null, isUnsent: true };
  const state = getStateAfterMessage(question, message);
  return {
    ...question,
    ...state,
    status: state.status === 'open' ? 'pending_send' : state.status,
    messages: [...question.messages, message],
  };
}

/** Whether a question's install is on the phone and not reassigned. Only then is it shown. */
export function isInstallOwned(installs, { installId }) {
  return installId in installs && installs[installId].unlisting?.reason !== 'reassigned';
}

/** Lists every conversation on the phone, withdrawn ones included, in no order. */
export function listConversations({ records, questions, asks }) {
  const installRecords = Object.keys(records)
    .flatMap((installId) => Object.values(getOwnerRows(records, installId, INSTALL_OWNER_ID)))
    .sort((first, second) => first.sequence - second.sequence);
  const keptQuestions = Object.values(asks)
    .filter(({ result, source }) => result.answer === null && source === 'phone')
    .map((ask) => ({ ...UNSENT_QUESTION, ...ask, status: 'not_sent' }));
  const queuedQuestions = installRecords
    .filter(({ kind }) => kind === 'question')
    .map(({ installId, payload }) => ({
      ...UNSENT_QUESTION,
      ...payload,
      installId,
      status: 'pending_send',
    }));

  // Of two entries with one id, the later one is further on its way.
  const conversationsById = new Map(
    [...keptQuestions, ...queuedQuestions, ...Object.values(questions)].map((question) => [
      question.id,
      { ...question, isUnread: isReplyUnread(question) },
    ]),
  );
  for (const record of installRecords.filter(({ kind }) => kind === 'message')) {
    const question = conversationsById.get(record.payload.questionId);
    if (question) conversationsById.set(question.id, addUnsentMessage(question, record));
  }
  return [...conversationsById.values()];
}
