import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { removeUnstorableCharacters } from '../../../domain/text.js';

const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
const WORKBOOK_PART = /\.(xml|rels)$/;
const WORKSHEET_PART = /worksheets\/[^/]+\.xml$/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c [^>]*\bt=)"e"/g;
/** Captures the start and end tags of a row that is hidden, by hand or by a filter. */
const HIDDEN_ROW = /(<(?:\w+:)?row [^>]*\bhidden="(?:1|true)"[^>/]*>).*?(<\/(?:\w+:)?row>)/gs;
/** A spreadsheet keeps 15 digits, so a larger number is no longer what was typed. */
const MAX_EXACT_NUMBER = 1e15;

function unzipParts(content) {
  let totalBytes = 0;
  return unzipSync(content, {
    filter({ name, originalSize }) {
      if (!WORKBOOK_PART.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_UNZIPPED_BYTES) {
        throw new RangeError(`The workbook unzips to more than ${MAX_UNZIPPED_BYTES} bytes`);
      }
      return true;
    },
  });
}

/** Returns a copy of `parts` in which each match of `pattern` in a worksheet is replaced. */
function replaceInWorksheets(parts, pattern, replacement) {
  const entries = Object.entries(parts).map(([name, part]) => [
    name,
    WORKSHEET_PART.test(name) ? strToU8(strFromU8(part).replace(pattern, replacement)) : part,
  ]);
  return Object.fromEntries(entries);
}

/**
 * Retypes error cells such as #N/A as text. The library reads them as empty, which would turn a
 * failed lookup into "no technician" or "no devices".
 */
function keepErrorCells(parts) {
  return replaceInWorksheets(parts, ERROR_CELL_TYPE, '$1"str"');
}

function hasHiddenRows(parts) {
  return Object.entries(parts).some(
    ([name, part]) => WORKSHEET_PART.test(name) && strFromU8(part).search(HIDDEN_ROW) !== -1,
  );
}

function readSheets(parts) {
  return readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
}

function listRemovedRowNumbers(rows, remainingRows) {
  const hasValue = (row = []) => row.some((value) => value !== null);
  return rows.flatMap((row, index) =>
    hasValue(row) && !hasValue(remainingRows[index]) ? index + 1 : [],
  );
}

/** Returns a cell's value as a CSV file would hold it. */
function formatCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  if (typeof value === 'number' && value >= MAX_EXACT_NUMBER) return value.toExponential();
  return removeUnstorableCharacters(String(value ?? ''))
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
}

/**
 * @returns {Promise<{ name: string, records: string[][], hiddenRowNumbers: number[] }[]>} the sheets
 *   that have a cell
 */
export async function parseWorkbook(content) {
  const parts = keepErrorCells(unzipParts(content));
  const sheets = await readSheets(parts);
  // The library does not report hidden rows, so they are found by reading a copy without their cells.
  const visibleSheets = hasHiddenRows(parts)
    ? await readSheets(replaceInWorksheets(parts, HIDDEN_ROW, '$1$2'))
    : sheets;
  return sheets
    .map(({ sheet, data }, index) => ({
      name: sheet,
      records: data.map((row) => row.map(formatCell)),
      hiddenRowNumbers: listRemovedRowNumbers(data, visibleSheets[index].data),
    }))
    .filter(({ records }) => records.length > 0);
}
