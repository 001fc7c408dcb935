import { LIMITS } from '../../../domain/limits.js';
import { MESSAGES_OF_QUESTION } from './message-queries.js';

/** The API's Question. `$1` is the account whose read state it has. */
const QUESTION_COLUMNS = `id, install_id AS "installId", device_id AS "deviceId",
  step_id AS "stepId", kind, text, answer, citations, escalated, status, reply,
  format_instant(replied_at) AS "repliedAt", format_instant(created_at) AS "createdAt",
  format_instant(closed_at) AS "closedAt", format_instant(updated_at) AS "updatedAt",
  account_id AS "authorId", photo_ids AS "photoIds", rings,
  (SELECT display_name FROM accounts WHERE id = account_id) AS "authorName",
  (SELECT format_instant(replied_at) FROM question_reads
   WHERE install_id = questions.install_id AND question_id = questions.id AND account_id = $1)
    AS "readRepliedAt",
  ${MESSAGES_OF_QUESTION} AS messages`;

/**
 * Inserts the question, or updates one that only the assistant has answered. An escalated question
 * is never changed. An escalation of the same text that has no answer keeps the stored one.
 */
export async function upsertQuestion(client, question) {
  const keepsAnswer = 'stored.text = excluded.text AND excluded.answer IS NULL';
  await client.query(
    `INSERT INTO questions AS stored (install_id, id, account_id, device_id, step_id, kind, text,
       answer, citations, status, created_at, photo_ids, rings)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, coalesce($11, now()), $12, $13)
     ON CONFLICT (install_id, id) DO UPDATE
       SET status = excluded.status, kind = excluded.kind, text = excluded.text,
         answer = CASE WHEN ${keepsAnswer} THEN stored.answer ELSE excluded.answer END,
         citations = CASE WHEN ${keepsAnswer} THEN stored.citations ELSE excluded.citations END,
         photo_ids = excluded.photo_ids, rings = excluded.rings, updated_at = clock_timestamp()
       WHERE stored.status = 'answered' AND stored.closed_at IS NULL
         AND stored.account_id = excluded.account_id`,
    [
      question.installId,
      question.id,
      question.accountId,
      question.deviceId,
      question.stepId,
      question.kind,
      question.text,
      question.answer ?? null,
      question.citations ?? [],
      question.status,
      question.createdAt,
      question.photoIds ?? [],
      JSON.stringify(question.rings ?? []),
    ],
  );
}

/** @param {{ installId: string, id: string, accountId: string }} key with the reader's account */
export async function findQuestion(client, { installId, id, accountId }) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM questions WHERE install_id = $2 AND id = $3`,
    [accountId, installId, id],
  );
  return rows[0] ?? null;
}

/** Returns the API's QuestionList: the questions of the account's installs, and those that it asked. */
export async function getQuestionList(client, accountId) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM (
       SELECT *, row_number() OVER (PARTITION BY escalated ORDER BY created_at DESC) AS recency
       FROM questions
       WHERE (escalated OR closed_at IS NOT NULL)
         AND (install_id, id) IN (
           SELECT install_id, id FROM questions WHERE account_id = $1 AND escalated
           UNION ALL
           SELECT install_id, questions.id FROM questions JOIN installs ON installs.id = install_id
           WHERE technician_id = $1)
     ) AS questions
     WHERE recency <= $2
     ORDER BY created_at DESC`,
    [accountId, LIMITS.listedQuestions],
  );
  return {
    questions: rows.filter(({ escalated }) => escalated),
    withdrawnQuestions: rows.filter(({ escalated }) => !escalated),
  };
}

export async function updateQuestionState(client, { installId, id }, state) {
  await client.query(
    `UPDATE questions
     SET status = $3, reply = $4, replied_at = $5, closed_at = $6, updated_at = clock_timestamp()
     WHERE install_id = $1 AND id = $2`,
    [installId, id, state.status, state.reply, state.repliedAt, state.closedAt],
  );
}
