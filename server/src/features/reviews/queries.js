import { FLAG_JSON } from '../installs/bundle.js';

/** Stores a decision, with a snapshot of the answers and photos that it applies to. */
export async function insertReview(client, { installId, reviewerId, decision, comment, snapshot }) {
  const { rows } = await client.query(
    `INSERT INTO reviews (install_id, reviewer_id, decision, comment, snapshot)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [installId, reviewerId, decision, comment, JSON.stringify(snapshot)],
  );
  return rows[0].id;
}

export async function updateReviewComment(client, reviewId, comment) {
  await client.query('UPDATE reviews SET comment = $2 WHERE id = $1', [reviewId, comment]);
}

/** A flag takes its saved reason's Spanish text, unless the reviewer has edited the comment. */
export async function insertFlags(client, { installId, actorId, kind, reviewId = null, flags }) {
  await client.query(
    `INSERT INTO flags (install_id, created_by, kind, review_id, device_id, step_id, comment, rings,
       reason_id, spanish_comment, flagged_state)
     SELECT $1, $2, $3, $4, "deviceId", "stepId", flag.comment, coalesce(rings, '[]'), reason.id,
       CASE WHEN flag.comment = reason.comment THEN reason.spanish_comment END,
       json_build_object(
         'value', (SELECT value FROM answers
                   WHERE install_id = $1 AND device_id = "deviceId" AND step_id = "stepId"),
         'photoIds', (SELECT coalesce(json_agg(id), '[]') FROM media
                      WHERE install_id = $1 AND device_id = "deviceId" AND step_id = "stepId"),
         'notInstalledIds', (SELECT coalesce(json_agg(id), '[]') FROM incidents
                             WHERE install_id = $1 AND device_id = "deviceId"
                               AND kind = 'not_installed' AND withdrawn_at IS NULL))
     FROM json_to_recordset($5)
       AS flag ("deviceId" uuid, "stepId" text, comment text, rings jsonb, "reasonId" uuid)
     LEFT JOIN flag_reasons AS reason ON reason.id = "reasonId"`,
    [installId, actorId, kind, reviewId, JSON.stringify(flags)],
  );
}

export async function hasFlag(client, installId, flagId) {
  const { rowCount } = await client.query('SELECT FROM flags WHERE install_id = $1 AND id = $2', [
    installId,
    flagId,
  ]);
  return rowCount > 0;
}

/** Lists the advice that the technician has replied to, open or closed. */
export async function listAnsweredAdvice(client, installId) {
  const { rows } = await client.query(
    `SELECT ${FLAG_JSON} AS flag FROM flags f
     WHERE install_id = $1 AND kind = 'advice'
       AND id IN (SELECT thread_id FROM messages WHERE install_id = $1)
     ORDER BY created_at`,
    [installId],
  );
  return rows.map(({ flag }) => flag);
}

/** Closes the open flags of an install, or of one of its devices. */
export async function closeFlags(client, installId, deviceId = null) {
  await client.query(
    `UPDATE flags SET closed_at = now()
     WHERE install_id = $1 AND ($2::uuid IS NULL OR device_id = $2) AND closed_at IS NULL`,
    [installId, deviceId],
  );
}

/** @returns {Promise<{ comment: string, deviceLabel: string } | null>} `null` unless it was open advice */
export async function closeAdviceFlag(client, installId, flagId) {
  const { rows } = await client.query(
    `UPDATE flags SET closed_at = now()
     WHERE install_id = $1 AND id = $2 AND kind = 'advice' AND closed_at IS NULL
     RETURNING comment,
       (SELECT label FROM devices WHERE install_id = $1 AND id = flags.device_id) AS "deviceLabel"`,
    [installId, flagId],
  );
  return rows[0] ?? null;
}

/** Lists an install's decisions, oldest first, each with its flags. */
export async function listReviews(client, installId) {
  const { rows } = await client.query(
    `SELECT reviews.id, decision, comment, snapshot, reviews.created_at AS "createdAt",
       accounts.display_name AS "reviewerName",
       (SELECT coalesce(json_agg(${FLAG_JSON} ORDER BY f.created_at), '[]')
        FROM flags f WHERE f.install_id = $1 AND f.review_id = reviews.id) AS flags
     FROM reviews JOIN accounts ON accounts.id = reviews.reviewer_id
     WHERE install_id = $1 ORDER BY reviews.created_at`,
    [installId],
  );
  return rows;
}

/** @returns {Promise<boolean>} false when the device was already cleared */
export async function insertClearance(client, { installId, deviceId, reviewerId }) {
  const { rowCount } = await client.query(
    `INSERT INTO device_clearances (install_id, device_id, reviewer_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [installId, deviceId, reviewerId],
  );
  return rowCount > 0;
}

/** @returns {Promise<{ deviceLabel: string } | null>} null when the device was not cleared */
export async function deleteClearance(client, installId, deviceId) {
  const { rows } = await client.query(
    `DELETE FROM device_clearances WHERE install_id = $1 AND device_id = $2
     RETURNING (SELECT label FROM devices WHERE install_id = $1 AND id = $2) AS "deviceLabel"`,
    [installId, deviceId],
  );
  return rows[0] ?? null;
}
