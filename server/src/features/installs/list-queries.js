import {
  ACTIVE_STATUSES,
  INSTALL_STATUS,
  isInstallActive,
} from '../../../domain/install-status.js';
import { selectPage, toSearchPattern } from '../../infrastructure/database/pagination.js';
import { SITE_MATCHES_SEARCH } from '../sites/queries.js';

const IS_ACTIVE = `installs.status = ANY ('{${ACTIVE_STATUSES}}')`;
const IS_AWAITING_REVIEW = `installs.status = '${INSTALL_STATUS.SUBMITTED}'`;
const DEVICES_OF_INSTALL = 'devices WHERE install_id = installs.id AND removed_at IS NULL';

const SUMMARY_COLUMNS = `installs.id, installs.status, installs.revision,
  installs.scheduled_date AS "scheduledDate", installs.submitted_at AS "submittedAt",
  installs.last_contact_at AS "lastContactAt", sites.name AS "siteName", sites.city,
  installs.reviewed_at IS NOT NULL AS "wasReviewed",
  (SELECT display_name FROM accounts WHERE id = installs.technician_id) AS "technicianName",
  ${IS_ACTIVE} AND NOT EXISTS (
    SELECT FROM accounts WHERE id = installs.technician_id AND role = 'technician' AND is_active
  ) AS "needsReassignment",
  (SELECT count(*)::int FROM ${DEVICES_OF_INSTALL}) AS "deviceCount",
  (SELECT count(*)::int FROM ${DEVICES_OF_INSTALL} AND commission_state = 'commissioned')
    AS "commissionedCount"`;

const INSTALLS_WITH_SITES = 'installs JOIN sites ON sites.id = installs.site_id';

/** Lists unfinished statuses earliest date first, and approved or all installs latest first. */
export function listInstalls(client, { search, status, technicianId, siteId, ...position }) {
  return selectPage(
    client,
    {
      columns: SUMMARY_COLUMNS,
      from: INSTALLS_WITH_SITES,
      where: `${SITE_MATCHES_SEARCH}
        AND ($2::text IS NULL OR installs.status = $2)
        AND ($3::uuid IS NULL OR installs.technician_id = $3)
        AND ($4::uuid IS NULL OR installs.site_id = $4)`,
      values: [toSearchPattern(search), status, technicianId, siteId],
      sortKeys: ['installs.scheduled_date', 'installs.id'],
      isDescending: !isInstallActive(status),
    },
    position,
  );
}

/** Lists the installs that await review, longest wait first. */
export function listReviewQueue(client, { search, ...position }) {
  return selectPage(
    client,
    {
      columns: SUMMARY_COLUMNS,
      from: INSTALLS_WITH_SITES,
      where: `${IS_AWAITING_REVIEW} AND ${SITE_MATCHES_SEARCH}`,
      values: [toSearchPattern(search)],
      sortKeys: ['installs.submitted_at', 'installs.id'],
    },
    position,
  );
}

export async function findInstallSummary(client, installId) {
  const { rows } = await client.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${INSTALLS_WITH_SITES} WHERE installs.id = $1`,
    [installId],
  );
  return rows[0] ?? null;
}

/** Counts waiting reviews and open questions up to `limit`, which bounds the query's cost. */
export async function getQueueCounts(client, limit) {
  const { rows } = await client.query(
    `SELECT
       (SELECT count(*)::int FROM (
          SELECT FROM installs WHERE ${IS_AWAITING_REVIEW} ORDER BY submitted_at LIMIT $1
        ) AS queue) AS "reviewCount",
       (SELECT count(*)::int FROM (
          SELECT FROM questions WHERE escalated AND status = 'open' ORDER BY created_at LIMIT $1
        ) AS queue) AS "questionCount"`,
    [limit],
  );
  return rows[0];
}
