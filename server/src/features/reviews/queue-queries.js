import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { IS_AWAITING_REVIEW } from '../installs/filters.js';
import { selectInstallPage, SUMMARY_COLUMNS } from '../installs/list-queries.js';
import { IS_PHONE_ONLINE, PRESENT_REVIEWERS } from '../presence/queries.js';

/** A technician whose phone is online may still be on site, so their install goes first. */
const QUEUE_ORDER = [`(NOT ${IS_PHONE_ONLINE})`, 'installs.submitted_at', 'installs.id'];

const QUEUE_COLUMNS = `${SUMMARY_COLUMNS}, ${IS_PHONE_ONLINE} AS "isPhoneOnline",
  ${PRESENT_REVIEWERS} AS reviewers,
  (SELECT count(*)::int FROM device_clearances WHERE install_id = installs.id) AS "clearedCount"`;

/** Lists the installs that await review, in the order in which to review them. */
export function listReviewQueue(client, query) {
  const filters = { ...query, view: 'awaitingReview' };
  return selectInstallPage(client, filters, { columns: QUEUE_COLUMNS, sortKeys: QUEUE_ORDER });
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

/** Lists the installs in progress that have a commissioned device which nobody has cleared. */
export async function listUnclearedInstalls(client, limit) {
  const { rows } = await client.query(
    `SELECT ${QUEUE_COLUMNS} FROM installs JOIN sites ON sites.id = installs.site_id
     WHERE installs.id IN (
       SELECT id FROM installs
       WHERE status = $1 AND cancelled_at IS NULL AND EXISTS (
         SELECT FROM devices
         WHERE install_id = installs.id AND removed_at IS NULL AND commission_state = 'commissioned'
           AND id NOT IN (SELECT device_id FROM device_clearances WHERE install_id = installs.id))
       ORDER BY ${IS_PHONE_ONLINE} DESC, last_contact_at DESC NULLS LAST LIMIT $2)
     ORDER BY "isPhoneOnline" DESC, sites.name, installs.id`,
    [INSTALL_STATUS.IN_PROGRESS, limit],
  );
  return rows;
}
