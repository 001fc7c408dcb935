import { createHash } from 'node:crypto';
import { getDatabaseIdentity } from '../../infrastructure/database/identity.js';
import { AppError } from '../../infrastructure/errors.js';
import { formatEvent } from './event-format.js';
import { assignPositions, findEventToken, listEventsAfter } from './queries.js';

const FEED_START = { position: 0, token: null };

/**
 * A cursor is a position and a digest. The database's identity in the digest reveals a restored dump,
 * and the event's token a restored disk image, which keeps the identity but reuses positions.
 */
function createCursor(identity, { position, token }) {
  const digest = createHash('sha256').update(`${identity}/${token}`).digest('hex');
  return `${position}-${digest.slice(0, 24)}`;
}

/** @throws {AppError} cursor_expired, unless this copy of the feed issued `cursor` */
async function resolveCursor(pool, identity, cursor) {
  const position = Number.parseInt(cursor, 10);
  const event = { position, token: await findEventToken(pool, position) };
  if (createCursor(identity, event) !== cursor) throw new AppError('cursor_expired');
  return event;
}

/**
 * Returns the API's ChangePage: the changes after `cursor`, or from the start without one.
 * @param {{ cursor?: string, limit: number }} query
 */
export async function listChanges(context, { cursor, limit }) {
  const { pool } = context;
  const identity = await getDatabaseIdentity(pool);
  const start = cursor ? await resolveCursor(pool, identity, cursor) : FEED_START;
  await assignPositions(pool, limit + 1);
  const events = await listEventsAfter(pool, start.position, limit + 1);
  const page = events.slice(0, limit);

  const changes = [];
  for (const event of page) changes.push(await formatEvent(context, event));
  return {
    changes,
    cursor: createCursor(identity, page.at(-1) ?? start),
    hasMore: events.length > limit,
  };
}
