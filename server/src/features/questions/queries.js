import { getStateAfterMessage } from '../../../domain/conversation.js';
import { LIMITS } from '../../../domain/limits.js';
import { MESSAGES_OF_QUESTION } from './message-queries.js';

/** The input of `toQuestion`. `$1` is the reader's account. */
const QUESTION_COLUMNS = `id, install_id AS "installId", device_id AS "deviceId",
  step_id AS "stepId", kind, text, answer, citations, escalated, status, reply,
  format_instant(replied_at) AS "repliedAt", format_instant(created_at) AS "createdAt",
  format_instant(closed_at) AS "closedAt", format_instant(updated_at) AS "updatedAt",
  account_id AS "authorId", photo_ids AS "photoIds", rings,
  (SELECT display_name FROM accounts WHERE id = account_id) AS "authorName",
  (SELECT format_instant(replied_at) FROM question_reads
   WHERE install_id = questions.install_id AND question_id = questions.id AND account_id = $1)
    AS "readRepliedAt",
  (SELECT format_instant((assignment_ends ->> $1::text)::timestamptz) FROM installs
   WHERE id = questions.install_id AND technician_id IS DISTINCT FROM $1) AS "assignmentEndedAt",
  ${MESSAGES_OF_QUESTION} AS messages`;

const OPEN_STATE = {
  status: 'open',
  escalated: true,
  reply: null,
  repliedAt: null,
  closedAt: null,
};

/**
 * Returns the API's Question. Of what others have written since the reassignment, a former assignee
 * gets only the team's replies to its own question.
 */
function toQuestion({ assignmentEndedAt, ...question }, accountId) {
  if (!assignmentEndedAt) return question;
  const messages = question.messages.filter(
    ({ authorId, createdAt, isFromTeam }) =>
      createdAt < assignmentEndedAt || accountId === (isFromTeam ? question.authorId : authorId),
  );
  if (messages.length === question.messages.length) return question;
  return { ...question, ...messages.reduce(getStateAfterMessage, OPEN_STATE), messages };
}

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
  return rows[0] ? toQuestion(rows[0], accountId) : null;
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
  const questions = rows.map((row) => toQuestion(row, accountId));
  return {
    questions: questions.filter(({ escalated }) => escalated),
    withdrawnQuestions: questions.filter(({ escalated }) => !escalated),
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
