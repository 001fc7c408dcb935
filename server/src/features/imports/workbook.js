import { formatCount } from '../../infrastructure/text-format.js';
import { getBatches } from './batches.js';
import { UnreadableFileError } from './file-error.js';
import { findHeaderRecord } from './header.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const PARSE_TASK = {
  moduleUrl: new URL('workbook-worker.js', import.meta.url),
  exportName: 'parseWorkbook',
};

export function isWorkbook(content) {
  return ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
}

async function parseSheets(content, workerPool) {
  try {
    return await workerPool.run(PARSE_TASK, content);
  } catch (error) {
    const isTooLarge = error.name === 'RangeError' || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw new UnreadableFileError(
      isTooLarge
        ? 'This workbook has too many cells. Save the sheet as “CSV UTF-8”, or split it.'
        : 'This file is damaged, or is not an Excel workbook. In your spreadsheet, save it again as .xlsx or “CSV UTF-8”.',
    );
  }
}

function describeOtherSheets(sheet, sheets) {
  const otherNames = sheets.filter((other) => other !== sheet).map(({ name }) => `“${name}”`);
  if (otherNames.length === 0) return null;
  return `Only the sheet “${sheet.name}” is imported, not ${otherNames.join(', ')}.`;
}

/** A filter is often left on by accident, so its hidden rows are read, as in a CSV file saved from it. */
function describeHiddenRows({ records, hiddenRowNumbers }, columnIndex) {
  const headerRowNumber = findHeaderRecord(records, columnIndex).index + 1;
  const rowNumbers = hiddenRowNumbers.filter((rowNumber) => rowNumber > headerRowNumber);
  if (rowNumbers.length === 0) return null;
  const rowsText = formatCount(rowNumbers.length, 'row that is', 'rows that are');
  return `This import includes ${rowsText} hidden or filtered out in the sheet. The first is row ${rowNumbers[0]}. To import only what you see, copy the visible rows to a new workbook.`;
}

/**
 * Reads the sheet of an .xlsx file whose header names the most columns.
 * @returns {Promise<import('./table.js').Sheet>}
 * @throws {UnreadableFileError}
 */
export async function readWorkbook(content, columnIndex, workerPool) {
  const sheets = await parseSheets(content, workerPool);
  if (sheets.length === 0) throw new UnreadableFileError('This file is empty.');

  const scores = sheets.map(({ records }) => findHeaderRecord(records, columnIndex).score);
  const sheet = sheets[scores.indexOf(Math.max(...scores))];
  return {
    getRecordBatches: () => getBatches(sheet.records),
    warnings: [describeOtherSheets(sheet, sheets), describeHiddenRows(sheet, columnIndex)].filter(
      Boolean,
    ),
  };
}
