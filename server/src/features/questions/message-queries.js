import { getThreadJson } from '../installs/thread-queries.js';

/** The SQL expression of the messages of a row of `questions`, as the API lists them. */
export const MESSAGES_OF_QUESTION = getThreadJson('questions');

/**
 * @param {import('../../../domain/conversation.js').Message} message
 * @returns {Promise<boolean>} false when a message with its id is already stored
 */
export async function insertMessage(client, { installId, threadId, authorId }, message) {
  const { rowCount } = await client.query(
    `INSERT INTO messages (install_id, id, thread_id, author_id, is_from_team, text, photo_ids,
       rings, quote, is_closing, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING`,
    [
      installId,
      message.id,
      threadId,
      authorId,
      message.isFromTeam,
      message.text,
      message.photoIds,
      JSON.stringify(message.rings),
      message.quote,
      message.isClosing,
      message.createdAt,
    ],
  );
  return rowCount > 0;
}

/** Records that the account has seen the reply of `repliedAt`. It never moves back. */
export async function upsertQuestionRead(client, { installId, questionId, accountId, repliedAt }) {
  await client.query(
    `INSERT INTO question_reads AS stored (install_id, question_id, account_id, replied_at)
     SELECT install_id, id, $3, $4 FROM questions WHERE install_id = $1 AND id = $2
     ON CONFLICT (install_id, question_id, account_id)
       DO UPDATE SET replied_at = greatest(stored.replied_at, excluded.replied_at)`,
    [installId, questionId, accountId, repliedAt],
  );
}
