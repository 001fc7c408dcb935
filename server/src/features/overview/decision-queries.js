import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { selectPage } from '../../infrastructure/database/pagination.js';
import { createParameters, joinConditions } from '../../infrastructure/database/parameters.js';

/**
 * @typedef {object} DecisionFilters
 * @property {number} weekCount the decisions of this many weeks up to now
 * @property {boolean} [isFirst] only each install's first decision
 * @property {string} [technicianId]
 * @property {string} [firm]
 * @property {boolean} [hasNoFirm]
 * @property {string} [stepId] only the returns that flagged this step
 */

// A decision is credited to the technician who submitted the work, whoever has the install now.
const DECISIONS = `reviews
  LEFT JOIN LATERAL (
    SELECT actor_id, created_at FROM audit_events
    WHERE install_id = reviews.install_id AND type = 'submitted' AND created_at <= reviews.created_at
    ORDER BY created_at DESC LIMIT 1
  ) AS submission ON true
  LEFT JOIN accounts AS technician ON technician.id = submission.actor_id`;

const IS_IN_PERIOD = `reviews.created_at >= now() - $1 * interval '168 hours'`;
const IS_FIRST = `reviews.created_at = (
  SELECT min(created_at) FROM reviews AS others WHERE others.install_id = reviews.install_id)`;
const WAIT_MS = 'extract(epoch FROM reviews.created_at - submission.created_at)::float * 1000';

/** Lists review decisions, newest first. @param {DecisionFilters} query with a cursor */
export function listDecisions(client, query) {
  const { weekCount, isFirst, technicianId, firm, hasNoFirm, stepId } = query;
  const { add, values } = createParameters();
  add(weekCount);
  const where = joinConditions([
    IS_IN_PERIOD,
    isFirst && IS_FIRST,
    technicianId && `technician.id = ${add(technicianId)}`,
    firm && `technician.firm = ${add(firm)}`,
    hasNoFirm && 'technician.firm IS NULL',
    stepId &&
      `EXISTS (SELECT FROM flags WHERE review_id = reviews.id AND step_id = ${add(stepId)})`,
  ]);
  const columns = `reviews.install_id AS "installId", decision, reviews.comment,
    reviews.created_at AS "createdAt", ${WAIT_MS} AS "waitMs", ${IS_FIRST} AS "isFirst",
    technician.display_name AS "technicianName", technician.firm,
    (SELECT display_name FROM accounts WHERE id = reviewer_id) AS "reviewerName",
    (SELECT name FROM sites WHERE id = (SELECT site_id FROM installs WHERE id = reviews.install_id))
      AS "siteName"`;
  const sortKeys = ['reviews.created_at', 'reviews.id'];
  return selectPage(
    client,
    { columns, from: DECISIONS, where, values, sortKeys, isDescending: true },
    query,
  );
}

/** Returns the median time from a submission to its decision, or null without decisions. */
export async function getMedianWaitMs(client, weekCount) {
  const { rows } = await client.query(
    `SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY ${WAIT_MS}) AS median
     FROM ${DECISIONS} WHERE ${IS_IN_PERIOD}`,
    [weekCount],
  );
  return rows[0].median;
}

/** Counts each technician's first decisions, and the approvals among them. */
export async function countFirstDecisions(client, weekCount) {
  const { rows } = await client.query(
    `SELECT technician.id AS "technicianId", technician.display_name AS "technicianName",
       technician.firm, count(*) AS "decisionCount",
       count(*) FILTER (WHERE decision = $2) AS "approvedCount"
     FROM ${DECISIONS} WHERE ${IS_IN_PERIOD} AND ${IS_FIRST} GROUP BY technician.id`,
    [weekCount, INSTALL_STATUS.APPROVED],
  );
  return rows;
}

/** Lists the steps that the most returns flagged. A return counts once for a step of several devices. */
export async function countReturnsByStep(client, weekCount, limit) {
  const { rows } = await client.query(
    `SELECT step_id AS "stepId", count(*) AS "returnCount",
       max((SELECT template_version FROM installs WHERE id = reviews.install_id)) AS "templateVersion"
     FROM reviews
     CROSS JOIN LATERAL (SELECT DISTINCT step_id FROM flags WHERE review_id = reviews.id) AS flagged
     WHERE ${IS_IN_PERIOD} AND decision = $2
     GROUP BY step_id ORDER BY count(*) DESC, step_id LIMIT $3`,
    [weekCount, INSTALL_STATUS.RETURNED, limit],
  );
  return rows;
}
