import { normalizeText } from '../../../domain/text.js';
import {
  escapeLikePattern,
  selectPage,
  TRIGRAM_LENGTH,
} from '../../infrastructure/database/pagination.js';
import { createParameters } from '../../infrastructure/database/parameters.js';
import { SITE_COLUMNS } from './queries.js';

/** A search with more matches than this is "broad": its matches are not collected or sorted by name. */
export const MAX_SORTED_MATCH_COUNT = 1000;

/** A search too short for the trigram index matches the start of a field, which follows a line break. */
function toSitePattern(search) {
  const text = normalizeText(search);
  return `%${text.length < TRIGRAM_LENGTH ? '\n' : ''}${escapeLikePattern(text)}%`;
}

/**
 * Finds the sites that match a search, at a cost that does not grow with the number of matches.
 * @returns {Promise<{ isBroad: boolean, getCondition: (siteIdColumn: string,
 *   parameters: ReturnType<typeof createParameters>) => string }>} `getCondition` returns the SQL
 *   condition that a column holds the id of a matching site
 */
export async function searchSites(client, search) {
  if (!search) return { isBroad: false, getCondition: () => 'true' };

  const pattern = toSitePattern(search);
  // Ids are random, so a scan in id order meets matches at an even rate, whatever their names.
  const { rows } = await client.query(
    `SELECT count(*) > $2 AS "isBroad", CASE WHEN count(*) <= $2 THEN array_agg(id)::text END AS ids
     FROM (SELECT id FROM sites WHERE search_text LIKE $1 ORDER BY id LIMIT $2 + 1) AS matches`,
    [pattern, MAX_SORTED_MATCH_COUNT],
  );
  const [{ isBroad, ids }] = rows;
  return {
    isBroad,
    // The subquery hides the number of ids from the planner, which then looks each one up. It would
    // otherwise scan in list order, which is slow when all the matches are far down the list.
    getCondition: (siteIdColumn, { add }) =>
      isBroad
        ? `${siteIdColumn} IN (SELECT id FROM sites WHERE search_text LIKE ${add(pattern)})`
        : `${siteIdColumn} = ANY ((SELECT ${add(ids ?? '{}')}::uuid[])::uuid[])`,
  };
}

/** Lists sites in name order, or the matches of a broad search in id order. */
export async function listSites(client, { search, ...position }) {
  const { isBroad, getCondition } = await searchSites(client, search);
  const parameters = createParameters();
  const query = {
    columns: SITE_COLUMNS,
    from: 'sites',
    where: isBroad
      ? `search_text LIKE ${parameters.add(toSitePattern(search))}`
      : getCondition('id', parameters),
    values: parameters.values,
    sortKeys: isBroad ? ['id'] : ['name', 'id'],
  };
  return { ...(await selectPage(client, query, position)), isBroad };
}
