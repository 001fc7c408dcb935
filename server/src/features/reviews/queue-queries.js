import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { selectPage } from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { IS_AWAITING_REVIEW, resolveFilters } from '../installs/filters.js';
import { SUMMARY_TABLES, SUMMARY_COLUMNS } from '../installs/list-queries.js';
import { IS_PHONE_ONLINE, listOnlineAccountIds, PRESENT_REVIEWERS } from '../presence/queries.js';

/** A technician whose phone is online may still be on site, so their install goes first. */
const QUEUE_ORDER = [`(NOT ${IS_PHONE_ONLINE})`, 'installs.submitted_at', 'installs.id'];

const QUEUE_COLUMNS = `${SUMMARY_COLUMNS}, ${IS_PHONE_ONLINE} AS "isPhoneOnline",
  ${PRESENT_REVIEWERS} AS reviewers,
  (SELECT count(*)::int FROM device_clearances WHERE install_id = installs.id) AS "clearedCount"`;

/**
 * Lists the installs that await review, in `QUEUE_ORDER`. Those with an online phone all head the
 * first page, so that the rest is paged along an index and never sorted.
 */
export async function listReviewQueue(client, query) {
  const parameters = createParameters();
  const filters = { ...query, view: 'awaitingReview' };
  const { getCondition, getPageConditions } = await resolveFilters(client, filters, parameters);
  const conditions = getPageConditions();
  const onlineIds = await listOnlineAccountIds(client);
  const isOnline = `technician_id = ANY (${parameters.add(onlineIds)})`;
  const { values } = parameters;
  const sortKeys = QUEUE_ORDER.slice(1);
  const where = `${conditions.where} AND (${isOnline}) IS NOT TRUE`;
  const page = await selectPage(
    client,
    { columns: QUEUE_COLUMNS, from: SUMMARY_TABLES, ...conditions, where, values, sortKeys },
    query,
  );
  if (page.previousCursor || onlineIds.length === 0) return page;

  const { rows: onlineRows } = await client.query(
    `SELECT ${QUEUE_COLUMNS} FROM ${SUMMARY_TABLES}
     WHERE ${getCondition()} AND ${isOnline} ORDER BY ${sortKeys}`,
    values,
  );
  return { ...page, rows: [...onlineRows, ...page.rows] };
}

/** Returns the id of the first install in the queue that no other reviewer has open, or null. */
export async function findNextReviewId(client, reviewerId) {
  const { rows } = await client.query(
    `SELECT id FROM installs
     WHERE ${IS_AWAITING_REVIEW} AND id NOT IN (
       SELECT install_id FROM review_presences WHERE expires_at > now() AND reviewer_id <> $1)
     ORDER BY ${QUEUE_ORDER} LIMIT 1`,
    [reviewerId],
  );
  return rows[0]?.id ?? null;
}

/** Returns the API's QueuePosition, or null unless the install awaits review. */
export async function findQueuePosition(client, installId) {
  const { rows } = await client.query(
    `WITH own (is_offline, submitted_at, id, reviewers) AS (
       SELECT ${QUEUE_ORDER}, ${PRESENT_REVIEWERS} FROM installs
       WHERE id = $1 AND ${IS_AWAITING_REVIEW})
     SELECT reviewers -> 0 ->> 'displayName' AS "reviewerName",
       (SELECT count(*)::int FROM installs
        WHERE ${IS_AWAITING_REVIEW} AND (${QUEUE_ORDER}) < (own.is_offline, own.submitted_at, own.id))
         AS "aheadCount"
     FROM own`,
    [installId],
  );
  return rows[0] ?? null;
}

/**
 * Lists the installs in progress, heard from this week, with a commissioned device that is not cleared.
 * Those whose phone is online come first. No sort key changes with a contact, so pages do not shuffle.
 */
export async function listUnclearedInstalls(client, { offset, limit }) {
  const { rows } = await client.query(
    `SELECT ${QUEUE_COLUMNS} FROM ${SUMMARY_TABLES}
     WHERE installs.id IN (
       SELECT id FROM installs
       WHERE status = $1 AND cancelled_at IS NULL AND last_contact_at > now() - interval '7 days'
         AND EXISTS (
         SELECT FROM devices
         WHERE install_id = installs.id AND removed_at IS NULL AND commission_state = 'commissioned'
           AND id NOT IN (SELECT device_id FROM device_clearances WHERE install_id = installs.id))
       ORDER BY ${IS_PHONE_ONLINE} DESC, scheduled_date DESC, id LIMIT $2 OFFSET $3)
     ORDER BY "isPhoneOnline" DESC, scheduled_date DESC, installs.id`,
    [INSTALL_STATUS.IN_PROGRESS, limit, offset],
  );
  return rows;
}
