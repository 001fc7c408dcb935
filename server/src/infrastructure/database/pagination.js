import { normalizeText } from '../../../domain/text.js';
import { joinConditions } from './parameters.js';

export const PAGE_SIZE = 25;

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
 * @property {unknown[]} [values] the parameters of the conditions
 * @property {string[]} sortKeys non-null columns that are unique together
 * @property {boolean} [isDescending]
 */

/** Selects the page's rows and one more, in the order of travel from the cursor. */
async function selectRows(client, query, { cursor, isBackward }) {
  const { columns, from, where = 'true', values = [], sortKeys, isDescending = false } = query;
  const {
    keysFrom = from,
    searchConditions = ['true'],
    partitions = ['true'],
    isBroadSearch,
  } = query;
  const conditions = searchConditions.flatMap((condition) =>
    partitions.map((partition) => joinConditions([condition, partition])),
  );
  const [direction, afterOperator, beforeOperator] =
    isDescending === isBackward ? ['ASC', '>', '<'] : ['DESC', '<', '>'];
  const cursorParameters = sortKeys.map((_key, index) => `$${values.length + index + 1}`);
  const [firstKey] = sortKeys;
  // The second comparison is implied, but only it can use an index when the keys span two tables.
  const cursorCondition = cursor
    ? `(${sortKeys}) ${afterOperator} (${cursorParameters})
       AND ${firstKey} ${afterOperator}= ${cursorParameters[0]}`
    : 'true';
  const orderBy = (keys) => `ORDER BY ${keys.map((key) => `${key} ${direction}`)}`;
  const limit = `LIMIT ${PAGE_SIZE + 1}`;
  const source = `FROM ${keysFrom} WHERE (${where}) AND ${cursorCondition}`;
  const keysQuery = `SELECT ${sortKeys} ${source}`;

  async function selectWith(getKeysQuery) {
    const { rows } = await client.query(
      `SELECT ${columns}, ARRAY[${sortKeys.map((key) => `${key}::text`)}] AS cursor
       FROM ${from}
       WHERE (${sortKeys}) IN (${conditions.map(getKeysQuery).join(' UNION ')})
       ${orderBy(sortKeys)} ${limit}`,
      cursor ? [...values, ...sortKeys.map((_key, index) => cursor[index])] : values,
    );
    return rows;
  }
  const scanInOrder = (condition) =>
    `(${keysQuery} AND (${condition}) ${orderBy(sortKeys)} ${limit})`;
  if (!isBroadSearch) return selectWith(scanInOrder);

  // For many matches, PostgreSQL scans in list order until the page is full, which reads the whole
  // list when they are all at its far end. So that scan is bounded, and then the matches are sorted.
  const isWithinBound = `${firstKey} ${beforeOperator}= (
    SELECT ${firstKey} ${source} ${orderBy([firstKey])} OFFSET ${MAX_SCANNED_ROW_COUNT} LIMIT 1)`;
  const rows = await selectWith((condition) => scanInOrder(`(${condition}) AND ${isWithinBound}`));
  if (rows.length > PAGE_SIZE) return rows;

  // OFFSET 0 hides the limit from the subquery's plan.
  const keyPositions = sortKeys.map((_key, index) => index + 1);
  return selectWith(
    (condition) => `(SELECT * FROM (${keysQuery} AND (${condition}) OFFSET 0) AS matches
      ${orderBy(keyPositions)} ${limit})`,
  );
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
