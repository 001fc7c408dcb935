import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { removeUnstorableCharacters } from '../../../domain/text.js';

const MAX_UNZIPPED_BYTES = 100 * 1024 * 1024;
const WORKBOOK_PART = /\.(xml|rels)$/;
const WORKSHEET_PART = /worksheets\/[^/]+\.xml$/;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c [^>]*\bt=)"e"/g;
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

/**
 * Retypes error cells such as #N/A as text. The library reads them as empty, which would turn a
 * failed lookup into "no technician" or "no devices".
 */
function keepErrorCells(content) {
  const parts = unzipParts(content);
  for (const name of Object.keys(parts).filter((each) => WORKSHEET_PART.test(each))) {
    parts[name] = strToU8(strFromU8(parts[name]).replace(ERROR_CELL_TYPE, '$1"str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

/** Returns a cell's value as a CSV file would hold it. */
function formatCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#NUM!';
  if (typeof value === 'number' && value >= MAX_EXACT_NUMBER) return value.toExponential();
  return removeUnstorableCharacters(String(value ?? ''))
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
}

/** @returns {Promise<{ name: string, records: string[][] }[]>} the sheets that have a cell */
export async function parseWorkbook(content) {
  const sheets = await readExcelFile(keepErrorCells(content));
  return sheets
    .filter(({ data }) => data.length > 0)
    .map(({ sheet, data }) => ({ name: sheet, records: data.map((row) => row.map(formatCell)) }));
}
