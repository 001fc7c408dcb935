import { findQuestionError } from './question.js';

/**
 * @typedef {{ mediaId: string, x: number, y: number }} Ring Points at a spot of a photo. `x` and `y`
 *   are fractions of the upright image's width and height, from its top left corner.
 * @typedef {{ sectionId: string, title: string, text: string }} Quote A passage of the guide, as it
 *   read when it was quoted.
 *
 * @typedef {object} Message
 * @property {string} id
 * @property {boolean} isFromTeam
 * @property {string} text
 * @property {string[]} photoIds Its own attachments, or other photos of the install.
 * @property {Ring[]} rings
 * @property {Quote | null} quote
 * @property {boolean} isClosing Closes the conversation, until the next message.
 * @property {string} createdAt
 */

export const MAX_MESSAGE_PHOTO_COUNT = 6;

export const EMPTY_MESSAGE = { text: '', photoIds: [], rings: [], quote: null, isClosing: false };

export function hasMessageContent({ text, photoIds, quote }) {
  return text.trim() !== '' || photoIds.length > 0 || Boolean(quote);
}

/** A technician's message needs no text when it has a photo or closes the conversation. */
export function findMessageError({ text, photoIds, isClosing }) {
  const isTextOptional = isClosing || photoIds.length > 0;
  return isTextOptional && text.trim() === '' ? null : findQuestionError(text);
}

/** A question that its technician closed before any reply. */
export function isWithdrawn({ closedAt, repliedAt }) {
  return Boolean(closedAt) && !repliedAt;
}

/**
 * Returns a question's state after `message`. `status` says whose turn it is, and `reply` is the
 * team's latest text.
 * @param {{ reply: string | null, repliedAt: string | null }} question
 * @param {Message} message
 */
export function getStateAfterMessage(question, message) {
  const isReply = message.isFromTeam && hasMessageContent(message);
  const reply = isReply ? message.text || message.quote.text : question.reply;
  const repliedAt = isReply ? message.createdAt : question.repliedAt;
  const closedAt = message.isClosing ? message.createdAt : null;
  const isOpen = !message.isFromTeam && !message.isClosing;
  const idleStatus = repliedAt ? 'replied' : 'answered';
  const status = isOpen ? 'open' : idleStatus;
  return { status, escalated: status !== 'answered', reply, repliedAt, closedAt };
}

/** A reply that a restore has lost can leave a `repliedAt` with no `reply`. */
export function isReplyUnread({ reply, repliedAt, readRepliedAt }) {
  return Boolean(reply) && repliedAt > (readRepliedAt ?? '');
}
