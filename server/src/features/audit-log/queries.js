import {
  matchesSearch,
  selectPage,
  toSearchPattern,
} from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { EVENT_COLUMNS } from '../audit/list-queries.js';
import { searchSites } from '../sites/search-queries.js';

/** Lists the event types that have occurred, with one index lookup for each. */
export async function listEventTypes(client) {
  const { rows } = await client.query(
    `WITH RECURSIVE types AS (
       SELECT min(type) AS type FROM audit_events
       UNION ALL
       SELECT (SELECT min(type) FROM audit_events WHERE type > types.type) FROM types
       WHERE type IS NOT NULL)
     SELECT type FROM types WHERE type IS NOT NULL`,
  );
  return rows.map(({ type }) => type);
}

/** Returns one condition for each way in which an event can match, so that each uses its own index. */
async function getSearchQuery(client, { search, types, includesCommandLine }, parameters) {
  const { add } = parameters;
  const pattern = toSearchPattern(search);
  const siteSearch = await searchSites(client, search, { isInDateOrder: true });
  const { rows: actors } = await client.query(
    `SELECT id FROM accounts WHERE ${matchesSearch('display_name')}`,
    [pattern],
  );
  const siteCondition = siteSearch.getCondition(parameters);
  const searchConditions = [
    `search_text LIKE normalize_text(${add(pattern)})`,
    siteSearch.isBroad
      ? siteCondition
      : `install_id IN (SELECT id FROM installs WHERE ${siteCondition})`,
    ...types.map((type) => `type = ${add(type)}`),
    actors.length > 0 && `actor_id = ANY (${add(actors.map(({ id }) => id))})`,
    includesCommandLine && `(actor_id IS NULL AND NOT detail ? 'actorName')`,
  ].filter(Boolean);
  return { searchConditions, gistCondition: siteSearch.isBroad ? siteCondition : null };
}

/**
 * Lists audit events, newest first. A search matches an event's text, its site and its actor.
 * @param {{ search: string, types: string[], includesCommandLine: boolean }} query with a cursor;
 *   events of `types`, and with `includesCommandLine` those without an actor, also match the search
 */
export async function listAuditEvents(client, query) {
  const parameters = createParameters();
  return selectPage(
    client,
    {
      columns: EVENT_COLUMNS,
      from: 'audit_events',
      ...(query.search && (await getSearchQuery(client, query, parameters))),
      values: parameters.values,
      sortKeys: ['created_at', 'id'],
      isDescending: true,
    },
    query,
  );
}
