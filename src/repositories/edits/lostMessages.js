import { findRecord, RECORD_IDS } from '../storage/records.js';

/** A reply that the team has written again, or that store version 1 had, differs only in its id. */
function isSameMessage(first, second) {
  const isSameReply = first.isFromTeam && second.isFromTeam && first.text === second.text;
  return first.id === second.id || (isSameReply && first.text !== '');
}

/**
 * Adds to the server's copy of a question the stored messages that it lacks, as after a restore,
 * with `isLost`. One that is queued again is left out, because its record holds it.
 */
export function addLostMessages(tables, question) {
  const stored = tables.questions[question.id];
  const isQueued = ({ id }) =>
    findRecord(tables, { installId: question.installId }, RECORD_IDS.message(id));
  const lostMessages = (stored?.messages ?? [])
    .filter((message) => !question.messages.some((other) => isSameMessage(message, other)))
    .filter((message) => !isQueued(message))
    .map((message) => ({ ...message, isLost: true }));
  if (lostMessages.length === 0) return question;

  const { reply, repliedAt } =
    (question.repliedAt ?? '') > (stored.repliedAt ?? '') ? question : stored;
  const messages = [...lostMessages, ...question.messages].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  return { ...question, reply, repliedAt, messages };
}
