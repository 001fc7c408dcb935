import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { MAX_COUNT } from '../installs/list-queries.js';

/** Counts the installs that are scheduled in each week that has any, cancelled ones aside. */
export async function countInstallsByWeek(client, { from, to }) {
  const { rows } = await client.query(
    `SELECT date_trunc('week', scheduled_date::timestamp)::date AS "from", count(*) AS "installCount",
       count(*) FILTER (WHERE status = $3) AS "approvedCount"
     FROM installs WHERE scheduled_date BETWEEN $1 AND $2 AND cancelled_at IS NULL GROUP BY 1`,
    [from, to, INSTALL_STATUS.APPROVED],
  );
  return rows;
}

/** Counts the open questions up to `MAX_COUNT + 1`, and returns when the oldest was asked. */
export async function getOpenQuestions(client) {
  const { rows } = await client.query(
    `SELECT count(*) AS "questionCount", min(created_at) AS "oldestAskedAt" FROM (
       SELECT created_at FROM questions WHERE escalated AND status = 'open'
       ORDER BY created_at LIMIT ${MAX_COUNT + 1}) AS queue`,
  );
  return rows[0];
}
