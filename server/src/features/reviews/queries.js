/** Stores a decision, with a snapshot of the answers and photos that it applies to. */
export async function insertReview(client, { installId, reviewerId, decision, comment, snapshot }) {
  const { rows } = await client.query(
    `INSERT INTO reviews (install_id, reviewer_id, decision, comment, snapshot)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [installId, reviewerId, decision, comment, JSON.stringify(snapshot)],
  );
  return rows[0].id;
}

export async function insertFlags(client, { installId, actorId, kind, reviewId = null, flags }) {
  await client.query(
    `INSERT INTO flags (install_id, created_by, kind, review_id, device_id, step_id, comment,
       flagged_state)
     SELECT $1, $2, $3, $4, "deviceId", "stepId", comment, json_build_object(
       'value', (SELECT value FROM answers
                 WHERE install_id = $1 AND device_id = "deviceId" AND step_id = "stepId"),
       'photoIds', (SELECT coalesce(json_agg(id), '[]') FROM media
                    WHERE install_id = $1 AND device_id = "deviceId" AND step_id = "stepId"))
     FROM json_to_recordset($5) AS flag ("deviceId" uuid, "stepId" text, comment text)`,
    [installId, actorId, kind, reviewId, JSON.stringify(flags)],
  );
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
    `SELECT decision, comment, snapshot, reviews.created_at AS "createdAt",
       accounts.display_name AS "reviewerName",
       (SELECT coalesce(json_agg(
          json_build_object('deviceId', device_id, 'stepId', step_id, 'comment', flags.comment)
          ORDER BY flags.created_at), '[]')
        FROM flags WHERE flags.install_id = $1 AND flags.review_id = reviews.id) AS flags
     FROM reviews JOIN accounts ON accounts.id = reviews.reviewer_id
     WHERE install_id = $1 ORDER BY reviews.created_at`,
    [installId],
  );
  return rows;
}
