import { setImmediate } from 'node:timers/promises';
import { CellError } from './cell.js';
import { readCsv } from './csv.js';
import { UnreadableFileError } from './file-error.js';
import { findHeaderRecord, indexColumns, readHeaders } from './header.js';
import { createProblemList } from './problem-list.js';
import { isWorkbook, readWorkbook } from './workbook.js';

const TOTAL_LABEL = /\b(sub)?totals?\b/i;
const NUMBER = /^[\d.,]+$/;
/** A total row has its label and at most a count under the required columns. */
const MAX_TOTAL_ROW_REQUIRED_CELL_COUNT = 2;

/**
 * @typedef {object} Sheet The cells of a file, as text.
 * @property {() => Iterable<string[][]>} getRecordBatches
 * @property {string[]} warnings
 *
 * @typedef {object} Table
 * @property {object[]} rows The valid rows: `rowNumber`, and a value for each column in the file.
 * @property {ReturnType<typeof createProblemList>} errors
 * @property {ReturnType<typeof createProblemList>} warnings
 * @property {import('./header.js').Header[]} headers
 * @property {Record<string, string>} columnNames The file's own header names, by `Column.key`.
 */

function isBlank(cells) {
  return cells.every((cell) => cell.trim() === '');
}

const needsValue = ({ isRequired, canBeEmpty }) => isRequired && !canBeEmpty;

/** Call only for a record that does not parse, so that a site named "Total" is still imported. */
function isTotalRow(record, fields) {
  const cells = record.map((cell) => cell.trim()).filter(Boolean);
  const filledCount = fields.filter((field) => needsValue(field) && record[field.index]).length;
  return TOTAL_LABEL.test(cells[0])
    ? filledCount <= MAX_TOTAL_ROW_REQUIRED_CELL_COUNT
    : filledCount === 0 && cells.every((cell) => NUMBER.test(cell));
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

/** @returns {{ row?: object, problems: import('./problem-list.js').Problem[] }} */
function parseRecord(record, rowNumber, headerWidth, fields) {
  const widthError = findWidthError(record, headerWidth, fields);
  if (widthError) return { problems: [{ rowNumber, column: null, message: widthError }] };

  const row = { rowNumber };
  const problems = [];
  for (const field of fields) {
    const text = record[field.index].trim();
    try {
      if (text === '' && needsValue(field)) throw new CellError('This cell is empty. Fill it in.');
      row[field.key] = field.parse(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      problems.push({ rowNumber, column: field.name, message: error.message });
    }
  }
  return { row, problems };
}

function createFileWarnings(sheet, headers) {
  const warnings = createProblemList();
  const messages = headers
    .filter(({ key }) => !key)
    .map(({ name }) => `The column “${name}” is not one that Lineset imports, and is left out.`);
  for (const message of [...sheet.warnings, ...messages]) {
    warnings.add({ rowNumber: null, column: null, message });
  }
  return warnings;
}

/**
 * Reads a CSV or .xlsx file and parses its cells.
 * @param {Buffer} content
 * @param {import('./header.js').Column[]} columns
 * @param {{ columnMatches?: import('./header.js').ColumnMatches, workerPool?: object }} [options]
 * @returns {Promise<Table>}
 * @throws {UnreadableFileError}
 */
export async function readTable(content, columns, { columnMatches, workerPool } = {}) {
  const columnIndex = indexColumns(columns, columnMatches);
  const sheet = isWorkbook(content)
    ? await readWorkbook(content, columnIndex, workerPool)
    : readCsv(content, columnIndex);
  const [firstRecords] = sheet.getRecordBatches();
  const headerIndex = findHeaderRecord(firstRecords, columnIndex).index;
  const headerWidth = firstRecords[headerIndex].length;
  const headers = readHeaders(firstRecords.slice(headerIndex), columns, columnMatches);
  const fields = headers
    .filter(({ key }) => key)
    .map((header) => ({ ...columns.find(({ key }) => key === header.key), ...header }));

  const rows = [];
  const errors = createProblemList();
  const warnings = createFileWarnings(sheet, headers);
  function addRecord(record, rowNumber) {
    const isRepeatedHeader = fields.every((field) => record[field.index]?.trim() === field.name);
    if (rowNumber <= headerIndex + 1 || isBlank(record) || isRepeatedHeader) return;

    const { row, problems } = parseRecord(record, rowNumber, headerWidth, fields);
    if (problems.length === 0) rows.push(row);
    else if (!isTotalRow(record, fields)) problems.forEach(errors.add);
    else warnings.add({ rowNumber, column: null, message: 'This is a total, and is skipped.' });
  }

  let rowNumber = 0;
  for (const records of sheet.getRecordBatches()) {
    for (const record of records) {
      rowNumber += 1;
      if (!errors.isFull()) addRecord(record, rowNumber);
    }
    if (errors.isFull()) break;
    // Yields to the event loop, so that other requests are served during a large import.
    await setImmediate();
  }
  if (rows.length + errors.getAll().length === 0) {
    throw new UnreadableFileError('This file has a header but no rows to import.');
  }
  const columnNames = Object.fromEntries(fields.map((field) => [field.key, field.name]));
  return { rows, errors, warnings, headers, columnNames };
}
