import { normalizeText } from '../../../domain/text.js';
import { UnreadableFileError } from './file-error.js';

export const MAX_HEADER_ROW_NUMBER = 50;
export const MAX_COLUMN_COUNT = 500;

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {string[]} names Accepted header names; messages use the first.
 * @property {string[]} [fallbackNames] Accepted when the file has none of `names`.
 * @property {boolean} [isRequired] The header must have this column.
 * @property {boolean} [canBeEmpty] A cell of this required column may be empty.
 * @property {(text: string) => unknown} parse Throws a `CellError` for a value that it rejects.
 *
 * @typedef {object} Header One column of a file.
 * @property {number} index
 * @property {string} name
 * @property {string} example Its first value.
 * @property {string} key The `Column.key` that it is read as; empty when it is left out.
 * @property {string} defaultKey The same, without the remembered matches.
 *
 * @typedef {Map<string, string>} ColumnMatches A `Header.key` by normalized header name.
 */

/** Reduces a name to its letters and digits, so that case, accents and punctuation do not count. */
export function normalizeName(text) {
  return normalizeText(text)
    .replaceAll('#', 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Returns `{ column, priority }` by normalized name. When several headers of a file mean one column,
 * the highest priority wins.
 * @param {ColumnMatches} [matches]
 */
export function indexColumns(columns, matches = new Map()) {
  const entries = new Map();
  for (const column of columns) {
    for (const name of column.fallbackNames ?? []) {
      entries.set(normalizeName(name), { column, priority: 1 });
    }
    for (const name of column.names) entries.set(normalizeName(name), { column, priority: 2 });
  }
  for (const [name, key] of matches) {
    const column = columns.find((each) => each.key === key);
    const knownColumn = entries.get(name)?.column;
    if (column) entries.set(name, { column, priority: 3 });
    // A header that one file left out may be the only source of a required column in another.
    else if (knownColumn?.isRequired) entries.set(name, { column: knownColumn, priority: 0 });
    else entries.delete(name);
  }
  return entries;
}

/**
 * Finds the record that names the most columns, which skips a title above the header. Of records
 * that name equally many, the first with the most cells wins.
 * @returns {{ index: number, score: number }}
 */
export function findHeaderRecord(records, columnIndex) {
  const scores = records.slice(0, MAX_HEADER_ROW_NUMBER).map((cells) => {
    const names = cells.slice(0, MAX_COLUMN_COUNT).map(normalizeName).filter(Boolean);
    const keys = new Set(names.flatMap((name) => columnIndex.get(name)?.column.key ?? []));
    return keys.size * (MAX_COLUMN_COUNT + 1) + names.length;
  });
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

function assignKeys(names, columnIndex) {
  const entries = names.map((name) => columnIndex.get(normalizeName(name)));
  const isOutranked = (entry) =>
    entries.some((other) => other?.column === entry.column && other.priority > entry.priority);
  return entries.map((entry) => (entry && !isOutranked(entry) ? entry.column.key : ''));
}

function findHeaderProblem(headers, columns) {
  for (const { key } of columns) {
    const [first, second] = headers.filter((header) => header.key === key);
    if (second) return `The columns “${first.name}” and “${second.name}” mean the same.`;
  }
  const missingNames = columns
    .filter((column) => column.isRequired && !headers.some((header) => header.key === column.key))
    .map((column) => `“${column.names[0]}”`);
  return missingNames.length > 0
    ? `The header row has no column named ${missingNames.join(', ')}.`
    : null;
}

/**
 * @param {string[][]} records the header record, and some of those that follow it
 * @returns {Header[]}
 * @throws {UnreadableFileError} when a required column is missing, or one comes twice
 */
export function readHeaders([cells, ...records], columns, matches) {
  const names = cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
  const keys = assignKeys(names, indexColumns(columns, matches));
  const defaultKeys = assignKeys(names, indexColumns(columns));
  const headers = names
    .map((name, index) => ({
      index,
      name,
      example: records.find((record) => record[index]?.trim())?.[index].trim() ?? '',
      key: keys[index],
      defaultKey: defaultKeys[index],
    }))
    .filter(({ name }) => name);
  const problem = findHeaderProblem(headers, columns);
  if (problem) throw new UnreadableFileError(problem, headers);
  return headers;
}
