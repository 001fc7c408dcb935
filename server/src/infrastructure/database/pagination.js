import { normalizeText } from '../../../domain/text.js';

export const PAGE_SIZE = 25;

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
 * Selects one page by keyset, so that its cost depends on neither the table size nor the page number.
 * @param {import('pg').ClientBase} client
 * @param {object} query SQL fragments, which never hold user input
 * @param {string} query.columns
 * @param {string} query.from
 * @param {string | string[]} [query.where] a list holds alternatives, each planned with its own
 *   index, which an OR across tables prevents
 * @param {unknown[]} [query.values] the parameters of `where`
 * @param {string[]} query.sortKeys non-null columns that are unique together
 * @param {boolean} [query.isDescending]
 * @param {{ after?: string[], before?: string[] }} position a cursor from an adjacent page
 * @returns {Promise<{ rows: object[], previousCursor: string[] | null, nextCursor: string[] | null }>}
 */
export async function selectPage(client, query, { after, before }) {
  const { columns, from, where = 'true', values = [], sortKeys, isDescending = false } = query;
  const cursor = before ?? after;
  const [operator, direction] = isDescending === Boolean(before) ? ['>', 'ASC'] : ['<', 'DESC'];
  const cursorParameters = sortKeys.map((_key, index) => `$${values.length + index + 1}`);
  const cursorCondition = cursor ? `(${sortKeys}) ${operator} (${cursorParameters})` : 'true';
  const ordering = `ORDER BY ${sortKeys.map((key) => `${key} ${direction}`)} LIMIT ${PAGE_SIZE + 1}`;
  const selectKeys = (condition) =>
    `(SELECT ${sortKeys} FROM ${from} WHERE (${condition}) AND ${cursorCondition} ${ordering})`;

  const result = await client.query(
    `SELECT ${columns}, ARRAY[${sortKeys.map((key) => `${key}::text`)}] AS cursor
     FROM ${from}
     WHERE (${sortKeys}) IN (${[where].flat().map(selectKeys).join(' UNION ')})
     ${ordering}`,
    cursor ? [...values, ...sortKeys.map((_key, index) => cursor[index])] : values,
  );
  const hasMoreRows = result.rows.length > PAGE_SIZE;
  // The rows around a cursor can leave the list, as a queue's do; the first page replaces them.
  if (cursor && (result.rows.length === 0 || (before && !hasMoreRows))) {
    return selectPage(client, query, {});
  }

  const rows = result.rows.slice(0, PAGE_SIZE);
  if (before) rows.reverse();
  return {
    rows,
    previousCursor: cursor ? rows[0].cursor : null,
    nextCursor: hasMoreRows || before ? rows.at(-1).cursor : null,
  };
}
