/**
 * SQL for the technicians who did the work of `installs`, as a JSON array of `{ name, email, firm }`
 * with the largest share first. It is the assignee until the install has been reassigned, and while
 * nobody has worked on it. The audit trail stands in for work whose author was not recorded.
 */
export const CREDITED_TECHNICIANS_JSON = `(
  WITH work AS (
    SELECT author_id FROM answers WHERE install_id = installs.id
    UNION ALL
    SELECT author_id FROM media WHERE install_id = installs.id
  ), credits AS (
    SELECT author_id AS account_id, 1 AS weight FROM work WHERE author_id IS NOT NULL
    UNION ALL
    SELECT actor_id, (SELECT count(*) FROM work WHERE author_id IS NULL) FROM audit_events
    WHERE install_id = installs.id AND type IN ('started', 'signed')
  ), shares AS (
    SELECT account_id, sum(weight) AS share FROM credits
    WHERE installs.former_technician_ids <> '{}' AND weight > 0 GROUP BY account_id
  )
  SELECT coalesce(json_agg(json_build_object('name', a.display_name, 'email', a.email,
    'firm', a.firm) ORDER BY share DESC, a.display_name), '[]')
  FROM (
    SELECT * FROM shares
    UNION ALL
    SELECT installs.technician_id, 0 WHERE NOT EXISTS (SELECT FROM shares)
  ) AS credited JOIN accounts a ON a.id = credited.account_id)`;

/** @returns {Promise<{ name: string, email: string, firm: string | null }[]>} */
export async function listCreditedTechnicians(client, installId) {
  const { rows } = await client.query(
    `SELECT ${CREDITED_TECHNICIANS_JSON} AS technicians FROM installs WHERE id = $1`,
    [installId],
  );
  return rows[0].technicians;
}
