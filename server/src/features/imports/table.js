import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { BATCH_ROW_COUNT } from './batches.js';
import { CellError } from './cell.js';
import { createProblemList } from './problem-list.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_COLUMN_COUNT = 500;
/** More than fit in the size limit as real rows. It bounds the time that nearly empty rows take. */
const MAX_ROW_COUNT = 1_100_000;
/** One row is parsed in one turn of the event loop, so its length is bounded too. */
const OVERLONG_LINE = /^.{100001}/m;

/**
 * @typedef {object} Column
 * @property {string} key
 * @property {string[]} names Accepted header names; messages use the first.
 * @property {boolean} [isRequired] The header must have this column, and no cell may be empty.
 * @property {(text: string) => unknown} parse Throws a `CellError` for a value that it rejects.
 */

/** A problem that makes the whole file unreadable. */
export class UnreadableFileError extends Error {}

/** Reduces a name to its letters and digits, so that case, spacing and punctuation do not count. */
export function normalizeName(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function decodeText(content) {
  const message =
    'This file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”.';
  // UTF-16 without a byte order mark can be valid UTF-8, but PostgreSQL stores no NUL.
  if (content.includes(0)) throw new UnreadableFileError(message);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new UnreadableFileError(message);
  }
}

function findColumn(cell, columns) {
  const name = normalizeName(cell);
  return columns.find((column) => column.names.some((each) => normalizeName(each) === name));
}

/** Finds the record that names the most columns, which skips a title above the header. */
function findHeader(records, columns) {
  const matchCounts = records.slice(0, MAX_HEADER_ROW_NUMBER).map(
    (cells) =>
      new Set(
        cells
          .slice(0, MAX_COLUMN_COUNT)
          .map((cell) => findColumn(cell, columns))
          .filter(Boolean),
      ).size,
  );
  const matchCount = Math.max(0, ...matchCounts);
  return { index: matchCounts.indexOf(matchCount), matchCount };
}

/** Takes the delimiter from the header, because a title line misleads papaparse's own guess. */
function findDelimiter(text, columns) {
  const lines = text.split('\n', MAX_HEADER_ROW_NUMBER);
  const matchCounts = DELIMITERS.map((delimiter) => {
    const records = lines.map((line) => line.split(delimiter, MAX_COLUMN_COUNT));
    return findHeader(records, columns).matchCount;
  });
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

/** Yields `{ records, firstRowNumber }` in batches, so that a large file is never held as cells. */
function* parseRecordBatches(text, delimiter) {
  // papaparse's fast mode splits the whole text before it applies `preview`.
  const options = { delimiter, newline: '\n', preview: BATCH_ROW_COUNT, fastMode: false };
  let remainingText = text;
  for (let firstRowNumber = 1; remainingText !== ''; firstRowNumber += BATCH_ROW_COUNT) {
    if (firstRowNumber > MAX_ROW_COUNT) {
      throw new UnreadableFileError(
        `This file has more than ${MAX_ROW_COUNT.toLocaleString('en')} rows, counting empty ones. ` +
          'Delete the empty rows, or split the file.',
      );
    }
    const { data, errors, meta } = Papa.parse(remainingText, options);
    if (errors.length > 0) {
      throw new UnreadableFileError(
        `Row ${firstRowNumber + errors[0].row} has a quotation mark (") that is not closed or not doubled. ` +
          'Correct it, or save the file again from a spreadsheet.',
      );
    }
    yield { records: data, firstRowNumber };
    remainingText = meta.truncated ? remainingText.slice(meta.cursor) : '';
  }
}

/** Returns each known column with the header's `name` and `index` for it, and the other names. */
function readHeader(cells, columns) {
  const fields = [];
  const ignoredNames = [];
  cells.slice(0, MAX_COLUMN_COUNT).forEach((cell, index) => {
    const name = cell.trim();
    const column = findColumn(name, columns);
    const duplicateField = fields.find((field) => field.key === column?.key);
    if (duplicateField) {
      throw new UnreadableFileError(
        `The columns “${duplicateField.name}” and “${name}” mean the same. Remove or rename one of them.`,
      );
    }
    if (column) fields.push({ ...column, name, index });
    else if (name) ignoredNames.push(name);
  });

  const missingNames = columns
    .filter((column) => column.isRequired && !fields.some((field) => field.key === column.key))
    .map((column) => `“${column.names[0]}”`);
  if (missingNames.length > 0) {
    throw new UnreadableFileError(
      `The header row has no column named ${missingNames.join(', ')}. Compare it with the sample file.`,
    );
  }
  return { fields, ignoredNames };
}

function isBlank(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/** A row with a cell too many or too few would put its values under the wrong columns. */
function findWidthError(cells, headerWidth, fields) {
  const isTooLong = cells.length > headerWidth && !isBlank(cells.slice(headerWidth));
  const isTooShort = cells.length <= fields.at(-1).index;
  if (!isTooLong && !isTooShort) return null;
  const advice = isTooLong
    ? 'Put text that contains a comma or semicolon in quotation marks.'
    : 'Add the missing cells, even if they are empty, or delete the row.';
  return `The header has ${headerWidth} cells, but this row has ${cells.length}. ${advice}`;
}

/** @returns {object | null} `null` when a cell was rejected, which adds to `errors` */
function parseRow(record, rowNumber, fields, errors) {
  const row = { rowNumber };
  let isValid = true;
  for (const { key, name, index, isRequired, parse } of fields) {
    const text = record[index].trim();
    try {
      if (isRequired && text === '') throw new CellError('This cell is empty. Fill it in.');
      row[key] = parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      errors.add({ rowNumber, column: name, message: error.message });
      isValid = false;
    }
  }
  return isValid ? row : null;
}

/**
 * @typedef {object} Table
 * @property {object[]} rows The valid rows: `rowNumber`, and a value for each column in the file.
 * @property {ReturnType<typeof createProblemList>} errors
 * @property {ReturnType<typeof createProblemList>} warnings
 * @property {Record<string, string>} columnNames The file's own header names, by `Column.key`.
 */

/**
 * Reads a CSV file and parses its cells.
 * @param {Uint8Array} content
 * @param {Column[]} columns
 * @returns {Promise<Table>}
 * @throws {UnreadableFileError}
 */
export async function readTable(content, columns) {
  const text = decodeText(content).replace(/\r\n?/g, '\n').normalize('NFC');
  if (text.trim() === '') throw new UnreadableFileError('This file is empty.');
  if (OVERLONG_LINE.test(text)) {
    throw new UnreadableFileError(
      'This file has a line of more than 100,000 characters. Check that it is a CSV file.',
    );
  }

  const delimiter = findDelimiter(text, columns);
  const [{ records: firstRecords }] = parseRecordBatches(text, delimiter);
  const headerIndex = findHeader(firstRecords, columns).index;
  const header = firstRecords[headerIndex];
  const { fields, ignoredNames } = readHeader(header, columns);

  const rows = [];
  const errors = createProblemList();
  function addRecord(record, rowNumber) {
    const isRepeatedHeader = fields.every((field) => record[field.index]?.trim() === field.name);
    if (rowNumber <= headerIndex + 1 || isBlank(record) || isRepeatedHeader) return;

    const message = findWidthError(record, header.length, fields);
    if (message) errors.add({ rowNumber, column: null, message });
    const row = message ? null : parseRow(record, rowNumber, fields, errors);
    if (row) rows.push(row);
  }

  for (const { records, firstRowNumber } of parseRecordBatches(text, delimiter)) {
    for (let index = 0; index < records.length && !errors.isFull(); index += 1) {
      addRecord(records[index], firstRowNumber + index);
    }
    if (errors.isFull()) break;
    // Yields to the event loop, so that a large file does not block other requests.
    await setImmediate();
  }
  if (rows.length + errors.getAll().length === 0) {
    throw new UnreadableFileError('This file has a header but no rows to import.');
  }

  const warnings = createProblemList();
  for (const name of ignoredNames) {
    const message = `The column “${name}” is not one that Lineset imports, and is left out.`;
    warnings.add({ rowNumber: null, column: null, message });
  }
  const columnNames = Object.fromEntries(fields.map((field) => [field.key, field.name]));
  return { rows, errors, warnings, columnNames };
}
