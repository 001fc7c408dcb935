import Papa from 'papaparse';
import { BATCH_ROW_COUNT } from './batches.js';
import { UnreadableFileError } from './file-error.js';
import { findHeaderRecord, MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER } from './header.js';

const DELIMITERS = [',', ';', '\t', '|'];
/** More than fit in the size limit as real rows. It bounds the time that nearly empty rows take. */
const MAX_ROW_COUNT = 1_100_000;
/** One row is parsed in one turn of the event loop, so its length is bounded too. */
const OVERLONG_LINE = /^.{100001}/m;

function decodeText(content) {
  const message =
    'This file is neither an Excel workbook (.xlsx) nor UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook”, with no password.';
  // UTF-16 without a byte order mark can be valid UTF-8, but PostgreSQL stores no NUL.
  if (content.includes(0)) throw new UnreadableFileError(message);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new UnreadableFileError(message);
  }
}

/** Takes the delimiter from the header, because a title line misleads papaparse's own guess. */
function findDelimiter(text, columnIndex) {
  const lines = text.split('\n', MAX_HEADER_ROW_NUMBER);
  const scores = DELIMITERS.map((delimiter) => {
    const records = lines.map((line) => line.split(delimiter, MAX_COLUMN_COUNT));
    return findHeaderRecord(records, columnIndex).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Yields the records in batches, so that a large file is never held as cells. */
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
    yield data;
    remainingText = meta.truncated ? remainingText.slice(meta.cursor) : '';
  }
}

/**
 * @returns {import('./table.js').Sheet}
 * @throws {UnreadableFileError}
 */
export function readCsv(content, columnIndex) {
  const text = decodeText(content).replace(/\r\n?/g, '\n').normalize('NFC');
  if (text.trim() === '') throw new UnreadableFileError('This file is empty.');
  if (OVERLONG_LINE.test(text)) {
    throw new UnreadableFileError(
      'This file has a line of more than 100,000 characters. Check that it is a CSV file.',
    );
  }
  const delimiter = findDelimiter(text, columnIndex);
  return { getRecordBatches: () => parseRecordBatches(text, delimiter), warnings: [] };
}
