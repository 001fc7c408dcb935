import Papa from 'papaparse';

// A spreadsheet set to another delimiter also starts a cell after a semicolon, tab or line break.
const FORMULA_START = /(^|[;\t\r\n])([ "]*[=+\-@＝＋－＠])/g;
const NUMBER_LIKE = /^[\d.,]+(E[+-]?\d+)?$/i;

/** Prefixes an apostrophe wherever a spreadsheet could start a formula. */
export function escapeFormulas(text) {
  return text.replace(FORMULA_START, "$1'$2");
}

/** Prefixes an apostrophe to an identifier such as `001234` or `1234E56`, which would be a number. */
export function escapeNumber(identifier) {
  return NUMBER_LIKE.test(identifier) ? `'${identifier}` : identifier;
}

/** Like `escapeNumber`, for a code that a spreadsheet keeps as typed unless it starts with 0. */
export function escapeLeadingZero(code) {
  return code.startsWith('0') ? escapeNumber(code) : code;
}

/**
 * Formats records as CSV lines in which no value is a formula.
 * @param {(string | null)[][]} records
 */
export function formatCsvLines(records) {
  const escapedRecords = records.map((cells) => cells.map((cell) => escapeFormulas(cell ?? '')));
  return records.length === 0 ? '' : `${Papa.unparse(escapedRecords, { quotes: true })}\r\n`;
}
