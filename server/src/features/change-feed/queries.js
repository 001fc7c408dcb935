import { acquireAdvisoryLock, withTransaction } from '../../infrastructure/database/transaction.js';

/**
 * Gives the next positions to at most `maxCount` committed events that have none. Ids are drawn
 * before the commit, so a reader that paged by id would pass an event that commits late. Positions
 * are assigned by one transaction at a time, so they become visible in order.
 */
export function assignPositions(pool, maxCount) {
  return withTransaction(pool, async (client) => {
    await acquireAdvisoryLock(client, 'change-feed');
    await client.query(
      `UPDATE feed_events e
       SET position = (SELECT coalesce(max(position), 0) FROM feed_events) + pending.rank
       FROM (SELECT id, row_number() OVER (ORDER BY id) AS rank
             FROM feed_events WHERE position IS NULL ORDER BY id LIMIT $1) pending
       WHERE e.id = pending.id`,
      [maxCount],
    );
  });
}

export async function listEventsAfter(client, position, limit) {
  const { rows } = await client.query(
    `SELECT position, token, type, install_id AS "installId", device_id AS "deviceId",
       platform_device_id AS "platformDeviceId", state, format_instant(created_at) AS "occurredAt"
     FROM feed_events WHERE position > $1 ORDER BY position LIMIT $2`,
    [position, limit],
  );
  return rows;
}

export async function findEventToken(client, position) {
  const { rows } = await client.query('SELECT token FROM feed_events WHERE position = $1', [
    position,
  ]);
  return rows[0]?.token ?? null;
}
