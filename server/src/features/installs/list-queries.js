import { isInstallActive } from '../../../domain/install-status.js';
import { selectPage } from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { IS_AWAITING_REVIEW, NEEDS_REASSIGNMENT, resolveFilters, VIEWS } from './filters.js';
import { EARLY_DEPARTURE_JSON } from './incident-queries.js';
import { IS_DEVICE_COUNTED } from './queries.js';

/** Counts stop after this many rows, which bounds their cost. */
export const MAX_COUNT = 1000;

const DEVICES_OF_INSTALL = `devices WHERE install_id = installs.id AND ${IS_DEVICE_COUNTED}`;

export const SUMMARY_COLUMNS = `installs.id, installs.status, installs.revision,
  installs.scheduled_date AS "scheduledDate", installs.submitted_at AS "submittedAt",
  installs.last_contact_at AS "lastContactAt", installs.cancelled_at AS "cancelledAt",
  installs.follow_up_of_id AS "followUpOfId", installs.reviewed_at IS NOT NULL AS "wasReviewed",
  sites.name AS "siteName", sites.city, sites.state, sites.store_number AS "storeNumber",
  installs.technician_id AS "technicianId", assignees.display_name AS "technicianName", assignees.firm,
  ${NEEDS_REASSIGNMENT} AS "needsReassignment",
  (SELECT ${EARLY_DEPARTURE_JSON} FROM installs i WHERE i.id = installs.id)
    AS "earlyDeparture",
  (SELECT count(*)::int FROM ${DEVICES_OF_INSTALL}) AS "deviceCount",
  (SELECT count(*)::int FROM ${DEVICES_OF_INSTALL} AND commission_state = 'commissioned')
    AS "commissionedCount"`;

const SITE_JOIN = 'JOIN sites ON sites.id = installs.site_id';
const ASSIGNEE_JOIN = 'LEFT JOIN accounts AS assignees ON assignees.id = installs.technician_id';

export const SUMMARY_TABLES = `installs ${SITE_JOIN} ${ASSIGNEE_JOIN}`;

/** The `PageQuery` fields of each sort order. */
export const SORT_ORDERS = {
  date: { sortKeys: ['installs.scheduled_date', 'installs.id'], keysFrom: 'installs' },
  site: { sortKeys: ['sites.name', 'installs.id'], keysFrom: `installs ${SITE_JOIN}` },
  technician: {
    sortKeys: [`coalesce(assignees.display_name, '')`, 'installs.scheduled_date', 'installs.id'],
    keysFrom: `installs ${ASSIGNEE_JOIN}`,
    // Apart from the unassigned ones, installs can be read one technician at a time, in name order.
    partitions: ['technician_id IS NULL', 'assignees.id IS NOT NULL'],
  },
};

/** Returns the sort order. By default, history is listed latest first and all else earliest first. */
export function getSortOrder({ view = 'all', status, sort, direction }) {
  if (sort) return { sort, isDescending: direction === 'descending' };
  return { sort: 'date', isDescending: Boolean(VIEWS[view].isHistory) && !isInstallActive(status) };
}

/** @param {import('./filters.js').InstallFilters} query with a sort order and a cursor */
export async function listInstalls(client, query) {
  const { sort, isDescending } = getSortOrder(query);
  const parameters = createParameters();
  const options = { isInDateOrder: sort === 'date' };
  const { getPageConditions } = await resolveFilters(client, query, parameters, options);
  const pageQuery = {
    columns: SUMMARY_COLUMNS,
    from: SUMMARY_TABLES,
    ...getPageConditions(),
    values: parameters.values,
    ...SORT_ORDERS[sort],
    isDescending,
  };
  return selectPage(client, pageQuery, query);
}

/**
 * Counts the installs that match the filters in each of `views`. A count above `MAX_COUNT` is not
 * exact, and a broad search has no counts, which would read far more rows than its page does.
 * @returns {Promise<Record<string, number>>}
 */
export async function countInstallsByView(client, filters, views) {
  const parameters = createParameters();
  const { isBroadSearch, sharedCondition, getViewCondition } = await resolveFilters(
    client,
    filters,
    parameters,
  );
  if (isBroadSearch) return {};

  // A search's matches are few enough to read once. Otherwise each view has its own index and limit.
  const countMatches = (view) => `count(*) FILTER (WHERE ${getViewCondition(view)}) AS "${view}"`;
  const countUpToLimit = (view) => `(SELECT count(*) FROM (
    SELECT FROM installs WHERE ${sharedCondition} AND ${getViewCondition(view)} LIMIT ${MAX_COUNT + 1}
  ) AS matches) AS "${view}"`;
  const text = filters.search
    ? `SELECT ${views.map(countMatches)} FROM installs WHERE ${sharedCondition}`
    : `SELECT ${views.map(countUpToLimit)}`;
  const { rows } = await client.query(text, parameters.values);
  return rows[0];
}

/** Lists the ids of up to `limit` installs that match the filters. */
export async function listInstallIds(client, filters, limit) {
  const parameters = createParameters();
  const { getCondition } = await resolveFilters(client, filters, parameters);
  const { rows } = await client.query(
    `SELECT id FROM installs WHERE ${getCondition()} LIMIT ${parameters.add(limit)}`,
    parameters.values,
  );
  return rows.map(({ id }) => id);
}

/** Lists the summaries of the installs with these ids, earliest first. */
export async function listInstallSummaries(client, installIds) {
  const { rows } = await client.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES}
     WHERE installs.id = ANY ($1) ORDER BY scheduled_date, sites.name, installs.id`,
    [installIds],
  );
  return rows;
}

export async function findInstallSummary(client, installId) {
  const [summary] = await listInstallSummaries(client, [installId]);
  return summary ?? null;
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
