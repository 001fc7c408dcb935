import { normalizeText } from '../../../domain/text.js';
import { joinConditions } from './parameters.js';

export const PAGE_SIZE = 25;

/** One more row than a page, which shows whether another page follows. */
const ROW_LIMIT = PAGE_SIZE + 1;

const MAX_SCANNED_ROW_COUNT = 1000;

export const TRIGRAM_LENGTH = 3;

/** Escapes the wildcards of `text`, so that LIKE matches it literally. */
export function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/**
 * Returns the LIKE pattern for a search, or `null` for an empty one. A trigram index cannot find
 * fewer than three characters inside a value, so a shorter search matches the start of the value.
 */
export function toSearchPattern(search) {
  if (!search) return null;
  const isShort = normalizeText(search).length < TRIGRAM_LENGTH;
  return `${isShort ? '' : '%'}${escapeLikePattern(search)}%`;
}

/** Returns SQL that matches `column` against the pattern in `$1`, ignoring case and accents. */
export function matchesSearch(column, parameter = '$1') {
  return `normalize_text(${column}) LIKE normalize_text(${parameter})`;
}

/**
 * @typedef {object} PageQuery SQL fragments, which never hold user input
 * @property {string} columns
 * @property {string} from
 * @property {string} [keysFrom] the tables that `sortKeys` and the conditions need, if fewer than `from`
 * @property {string} [where]
 * @property {string[]} [searchConditions] a row must also meet one of these. Each is planned with
 *   its own index, which an OR across tables prevents.
 * @property {string[]} [partitions] every row meets one of these, and each is planned apart too
 * @property {boolean} [isBroadSearch] the search can have thousands of matches
 * @property {string} [gistCondition] the one of `searchConditions` that has a GiST index whose
 *   first column is the first sort key
 * @property {unknown[]} [values] the parameters of the conditions
 * @property {string[]} sortKeys non-null columns that are unique together
 * @property {boolean} [isDescending]
 */

function getOrderBy(keys, direction) {
  return `ORDER BY ${keys.map((key) => `${key} ${direction}`)}`;
}

/** Returns SQL for a set of keys that includes those of the page's rows and of one more. */
function getKeysQuery(query, { cursorParameters, direction }) {
  const { from, keysFrom = from, where = 'true', sortKeys, isBroadSearch, gistCondition } = query;
  const { searchConditions = ['true'], partitions = ['true'] } = query;
  const [firstKey] = sortKeys;
  const [afterOperator, beforeOperator] = direction === 'ASC' ? ['>', '<'] : ['<', '>'];
  // The second comparison is implied, but only it can use an index when the keys span two tables.
  const cursorCondition = cursorParameters
    ? `(${sortKeys}) ${afterOperator} (${cursorParameters})
       AND ${firstKey} ${afterOperator}= ${cursorParameters[0]}`
    : 'true';
  const source = `FROM ${keysFrom} WHERE (${where}) AND ${cursorCondition}`;
  const selectMatches = (condition) => `SELECT ${sortKeys} ${source} AND ${condition}`;
  const keyPositions = sortKeys.map((_key, index) => index + 1);
  const pageOrder = `${getOrderBy(keyPositions, direction)} LIMIT ${ROW_LIMIT}`;
  const firstKeyOrder = getOrderBy([firstKey], direction);

  const scanInOrder = (condition) => `${selectMatches(condition)} ${pageOrder}`;
  // OFFSET 0 hides the limit from the subquery's plan.
  const sortMatches = (condition) =>
    `SELECT * FROM (${selectMatches(condition)} OFFSET 0) AS matches ${pageOrder}`;
  // GiST orders only by distance, here from the start of the list, and only by the first key.
  const scanGistIndex = (condition) => `SELECT * FROM (${selectMatches(condition)}
    ORDER BY ${firstKey} <-> (SELECT ${firstKey} FROM ${keysFrom} ${firstKeyOrder} LIMIT 1)
    FETCH FIRST ${ROW_LIMIT} ROWS WITH TIES) AS matches ${pageOrder}`;

  const getUnion = (getScan) =>
    searchConditions
      .flatMap((condition) =>
        partitions.map((partition) => getScan(condition)(joinConditions([condition, partition]))),
      )
      .map((scan) => `(${scan})`)
      .join(' UNION ');
  const defaultScan = isBroadSearch ? sortMatches : scanInOrder;
  const allKeys = getUnion((condition) =>
    condition === gistCondition ? scanGistIndex : defaultScan,
  );
  if (!isBroadSearch) return allKeys;

  // A scan in list order is fastest for many matches, unless they are all at the list's far end. So
  // it is bounded, and `allKeys` is evaluated only when it does not fill the page.
  const isWithinBound = `${firstKey} ${beforeOperator}= (
    SELECT ${firstKey} ${source} ${firstKeyOrder} OFFSET ${MAX_SCANNED_ROW_COUNT} LIMIT 1)`;
  const scanWithinBound = (condition) => scanInOrder(`${condition} AND ${isWithinBound}`);
  return `WITH first_keys AS (${getUnion(() => scanWithinBound)})
    SELECT * FROM first_keys UNION
    SELECT * FROM (${allKeys}) AS all_keys WHERE (SELECT count(*) FROM first_keys) < ${ROW_LIMIT}`;
}

/** Selects the page's rows and one more, in the order of travel from the cursor. */
async function selectRows(client, query, { cursor, isBackward }) {
  const { columns, from, values = [], sortKeys, isDescending = false } = query;
  const direction = isDescending === isBackward ? 'ASC' : 'DESC';
  const cursorParameters = cursor && sortKeys.map((_key, index) => `$${values.length + index + 1}`);
  const { rows } = await client.query(
    `SELECT ${columns}, ARRAY[${sortKeys.map((key) => `${key}::text`)}] AS cursor
     FROM ${from}
     WHERE (${sortKeys}) IN (${getKeysQuery(query, { cursorParameters, direction })})
     ${getOrderBy(sortKeys, direction)} LIMIT ${ROW_LIMIT}`,
    cursor ? [...values, ...sortKeys.map((_key, index) => cursor[index])] : values,
  );
  return rows;
}

/**
 * Selects one page by keyset, so that its cost depends on neither the table size nor the page number.
 * @param {import('pg').ClientBase} client
 * @param {PageQuery} query
 * @param {{ after?: string[], before?: string[] }} position a cursor from an adjacent page
 * @returns {Promise<{ rows: object[], previousCursor: string[] | null, nextCursor: string[] | null }>}
 */
export async function selectPage(client, query, { after, before }) {
  const cursor = before ?? after;
  const selectedRows = await selectRows(client, query, { cursor, isBackward: Boolean(before) });
  const hasMoreRows = selectedRows.length > PAGE_SIZE;
  // The rows around a cursor can leave the list, as a queue's do; the first page replaces them.
  if (cursor && (selectedRows.length === 0 || (before && !hasMoreRows))) {
    return selectPage(client, query, {});
  }

  const rows = selectedRows.slice(0, PAGE_SIZE);
  if (before) rows.reverse();
  return {
    rows,
    previousCursor: cursor ? rows[0].cursor : null,
    nextCursor: hasMoreRows || before ? rows.at(-1).cursor : null,
  };
}
