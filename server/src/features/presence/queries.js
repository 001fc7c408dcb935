/** Three missed heartbeats of `scripts/review-presence.js`. */
const REVIEW_PRESENCE_SECONDS = 30;
export const PHONE_PRESENCE_SECONDS = 60;

const ONLINE_ACCOUNT_IDS =
  'SELECT unnest(account_ids) AS id FROM phone_presences WHERE expires_at > now()';

/** SQL, given a row of `installs`: whether its technician's phone is connected to any instance. */
export const IS_PHONE_ONLINE = `coalesce(installs.technician_id IN (${ONLINE_ACCOUNT_IDS}), false)`;

/** SQL, given a row of `installs`: the `{ id, displayName }` of each reviewer who has it open. */
export const PRESENT_REVIEWERS = `(
  SELECT coalesce(json_agg(json_build_object('id', id, 'displayName', display_name)
    ORDER BY display_name), '[]')
  FROM accounts WHERE id IN (
    SELECT reviewer_id FROM review_presences WHERE install_id = installs.id AND expires_at > now()))`;

export async function upsertReviewPresence(client, { pageId, installId, reviewerId }) {
  await client.query(
    `INSERT INTO review_presences (page_id, install_id, reviewer_id, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(secs => $4))
     ON CONFLICT (page_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [pageId, installId, reviewerId, REVIEW_PRESENCE_SECONDS],
  );
}

export async function deleteReviewPresence(client, { pageId, reviewerId }) {
  await client.query('DELETE FROM review_presences WHERE page_id = $1 AND reviewer_id = $2', [
    pageId,
    reviewerId,
  ]);
}

export async function upsertPhonePresence(client, instanceId, accountIds) {
  await client.query(
    `INSERT INTO phone_presences (instance_id, account_ids, expires_at)
     VALUES ($1, $2, now() + make_interval(secs => $3))
     ON CONFLICT (instance_id)
       DO UPDATE SET account_ids = excluded.account_ids, expires_at = excluded.expires_at`,
    [instanceId, accountIds, PHONE_PRESENCE_SECONDS],
  );
}

export async function listOnlineAccountIds(client) {
  const { rows } = await client.query(ONLINE_ACCOUNT_IDS);
  return rows.map(({ id }) => id);
}

/** @returns {Promise<{ isAssigned: boolean, isPhoneOnline: boolean, reviewers: object[] } | null>} */
export async function findPresence(client, installId) {
  const { rows } = await client.query(
    `SELECT technician_id IS NOT NULL AS "isAssigned", ${IS_PHONE_ONLINE} AS "isPhoneOnline",
       ${PRESENT_REVIEWERS} AS reviewers
     FROM installs WHERE id = $1`,
    [installId],
  );
  return rows[0] ?? null;
}

export async function deleteExpiredPresences(client) {
  await client.query('DELETE FROM review_presences WHERE expires_at < now()');
  await client.query('DELETE FROM phone_presences WHERE expires_at < now()');
}
