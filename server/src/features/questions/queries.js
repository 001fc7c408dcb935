const MAX_LISTED_QUESTIONS = 500;

const QUESTION_COLUMNS = `id, install_id AS "installId", device_id AS "deviceId",
  step_id AS "stepId", kind, text, answer, citations, escalated, status, reply,
  format_instant(replied_at) AS "repliedAt", format_instant(created_at) AS "createdAt"`;

/**
 * Inserts the question, or updates one that only the assistant has answered. An escalated question
 * is never changed. An escalation of the same text keeps the assistant's answer, for the reviewer.
 */
export async function upsertQuestion(client, question) {
  await client.query(
    `INSERT INTO questions AS stored (install_id, id, account_id, device_id, step_id, kind, text,
       answer, citations, status, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, coalesce($11, now()))
     ON CONFLICT (install_id, id) DO UPDATE
       SET status = excluded.status, kind = excluded.kind, text = excluded.text,
         answer = CASE WHEN stored.text = excluded.text THEN stored.answer ELSE excluded.answer END,
         citations =
           CASE WHEN stored.text = excluded.text THEN stored.citations ELSE excluded.citations END
       WHERE stored.status = 'answered' AND stored.account_id = excluded.account_id`,
    [
      question.installId,
      question.id,
      question.accountId,
      question.deviceId,
      question.stepId,
      question.kind,
      question.text,
      question.answer,
      question.citations,
      question.status,
      question.createdAt,
    ],
  );
}

export async function findQuestion(client, { installId, id, accountId }) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE install_id = $1 AND id = $2 AND account_id = $3`,
    [installId, id, accountId],
  );
  return rows[0] ?? null;
}

export async function listEscalatedQuestionsOfAccount(client, accountId) {
  const { rows } = await client.query(
    `SELECT ${QUESTION_COLUMNS} FROM questions
     WHERE account_id = $1 AND escalated
     ORDER BY created_at DESC
     LIMIT $2`,
    [accountId, MAX_LISTED_QUESTIONS],
  );
  return rows;
}

export async function storeReply(client, { installId, questionId, actorId, reply }) {
  await client.query(
    `UPDATE questions SET status = 'replied', reply = $3, replied_by = $4, replied_at = now()
     WHERE install_id = $1 AND id = $2`,
    [installId, questionId, reply, actorId],
  );
}
