const COLUMNS = 'id, label, comment, spanish_comment AS "spanishComment", scope';

/** Lists the reasons that reviewers can pick, oldest first, so that their number keys are stable. */
export async function listFlagReasons(client) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM flag_reasons WHERE deleted_at IS NULL ORDER BY position`,
  );
  return rows;
}

/** Returns the reason, deleted or not, and locks it until the transaction ends. */
export async function findFlagReason(client, reasonId) {
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM flag_reasons WHERE id = $1 FOR NO KEY UPDATE`,
    [reasonId],
  );
  return rows[0] ?? null;
}

export async function insertFlagReason(client, { label, comment, spanishComment, scope }) {
  await client.query(
    'INSERT INTO flag_reasons (label, comment, spanish_comment, scope) VALUES ($1, $2, $3, $4)',
    [label, comment, spanishComment, scope],
  );
}

/** Saving a reason that was deleted meanwhile restores it. */
export async function updateFlagReason(client, { id, label, comment, spanishComment, scope }) {
  await client.query(
    `UPDATE flag_reasons
     SET label = $2, comment = $3, spanish_comment = $4, scope = $5, deleted_at = NULL
     WHERE id = $1`,
    [id, label, comment, spanishComment, scope],
  );
}

/** @returns {Promise<{ label: string } | null>} null when it was already deleted */
export async function markFlagReasonDeleted(client, reasonId) {
  const { rows } = await client.query(
    'UPDATE flag_reasons SET deleted_at = now() WHERE id = $1 AND deleted_at IS NULL RETURNING label',
    [reasonId],
  );
  return rows[0] ?? null;
}
