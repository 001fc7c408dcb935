import { normalizeText } from '../../../domain/text.js';
import {
  escapeLikePattern,
  selectPage,
  TRIGRAM_LENGTH,
} from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { SITE_COLUMNS } from './queries.js';

/** A search with more matching sites is "broad": its matches are not collected and sorted. */
export const MAX_SORTED_MATCH_COUNT = 1000;

/** The same for a query in date order, in which a GiST index returns a broad search's matches. */
export const MAX_DATE_SORTED_MATCH_COUNT = 100;

const SAMPLE_SIZE = 500;
const MIN_COMMON_SHARE = 0.03;

/** A search too short for the trigram index matches the start of a field, which follows a line break. */
function toSitePattern(search) {
  const text = normalizeText(search);
  return `%${text.length < TRIGRAM_LENGTH ? '\n' : ''}${escapeLikePattern(text)}%`;
}

/** Estimates the share of sites that match. Ids are random, so the lowest are a random sample. */
async function estimateMatchShare(client, pattern) {
  const { rows } = await client.query(
    `SELECT coalesce(avg((search_text LIKE $1)::int), 0)::float AS share
     FROM (SELECT search_text FROM sites ORDER BY id LIMIT $2) AS sample`,
    [pattern, SAMPLE_SIZE],
  );
  return rows[0].share;
}

/** Returns the ids of the sites that match `pattern`, or null if they are more than `maxCount`. */
async function findSiteIds(client, pattern, maxCount) {
  // A scan in id order soon reaches the limit for a common pattern, and the trigram index is faster
  // for any other. The planner's estimate is too coarse to choose, so MATERIALIZED hides the limit.
  const isCommon = (await estimateMatchShare(client, pattern)) >= MIN_COMMON_SHARE;
  const { rows } = await client.query(
    `WITH matches AS MATERIALIZED (
       SELECT id FROM sites WHERE search_text LIKE $1 ${isCommon ? 'ORDER BY id LIMIT $2 + 1' : ''})
     SELECT CASE WHEN count(*) <= $2 THEN coalesce(json_agg(id), '[]') END AS ids
     FROM (SELECT id FROM matches LIMIT $2 + 1) AS first_matches`,
    [pattern, maxCount],
  );
  return rows[0].ids;
}

/**
 * The subquery hides the number of ids from the planner, which then looks each one up. It would
 * otherwise scan in list order, which is slow when all the matches are far down the list.
 */
function matchesAnyId(column, ids, { add }) {
  return `${column} = ANY ((SELECT ${add(ids)}::uuid[])::uuid[])`;
}

/**
 * Prepares a search of installs by their site.
 * @param {{ isInDateOrder?: boolean }} [options]
 * @returns {Promise<{ isBroad: boolean,
 *   getCondition: (parameters: ReturnType<typeof createParameters>) => string }>} `getCondition`
 *   returns an SQL condition on `installs`. A broad search's reads only `site_search_text`, so it
 *   also applies to `audit_events`.
 */
export async function searchSites(client, search, { isInDateOrder = false } = {}) {
  if (!search) return { isBroad: false, getCondition: () => 'true' };

  const pattern = toSitePattern(search);
  const maxCount = isInDateOrder ? MAX_DATE_SORTED_MATCH_COUNT : MAX_SORTED_MATCH_COUNT;
  const ids = await findSiteIds(client, pattern, maxCount);
  return {
    isBroad: !ids,
    getCondition: (parameters) =>
      ids
        ? matchesAnyId('site_id', ids, parameters)
        : `site_search_text LIKE ${parameters.add(pattern)}`,
  };
}

/** Lists sites in name order, or in id order when the search has too many matches to sort. */
export async function listSites(client, { search, ...position }) {
  const parameters = createParameters();
  const query = { columns: SITE_COLUMNS, from: 'sites', values: parameters.values };
  if (!search) return selectPage(client, { ...query, sortKeys: ['name', 'id'] }, position);

  const pattern = toSitePattern(search);
  const ids = await findSiteIds(client, pattern, MAX_SORTED_MATCH_COUNT);
  const matchQuery = ids
    ? { where: matchesAnyId('id', ids, parameters), sortKeys: ['name', 'id'] }
    : { where: `search_text LIKE ${parameters.add(pattern)}`, sortKeys: ['id'] };
  return { ...(await selectPage(client, { ...query, ...matchQuery }, position)), isBroad: !ids };
}
