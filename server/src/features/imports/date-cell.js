import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { CellError, quoteCell } from './cell.js';

const NUMERIC_FORMATS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'yyyyMMdd'];
const NAMED_MONTH_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d'];
const SHORT_YEAR_FORMATS = ['d M yy', 'M d yy', 'yy M d', 'd MMMM yy', 'MMMM d yy'];
const YEAR_RANGE = { min: 2000, max: 2099 };
const MAX_SHORT_YEAR_DISTANCE = 2;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
// A time with a UTC offset can belong to another local day, so only midnight may carry one.
const TIME =
  /(T|,?\s+)(\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s*[ap]m)?|00:00[:.0]*\s?(Z|UTC|[+-][\d:]+))$/i;

/** Leaves the day, the month and the year, separated by single spaces. */
function normalizeDateText(text) {
  return text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .trim();
}

function parseFormats(text, formats, today) {
  return formats.map((dateFormat) => parse(text, dateFormat, today)).filter(isValid);
}

/** Returns every date that `text` can mean, as `YYYY-MM-DD`. */
function findPossibleDates(text, today) {
  const fullYearDates = parseFormats(text, [...NUMERIC_FORMATS, ...NAMED_MONTH_FORMATS], today);
  const shortYearDates = parseFormats(text, SHORT_YEAR_FORMATS, today).filter(
    (date) => Math.abs(date.getFullYear() - today.getFullYear()) <= MAX_SHORT_YEAR_DISTANCE,
  );
  const dates = [...fullYearDates, ...shortYearDates].filter(
    (date) => date.getFullYear() >= YEAR_RANGE.min && date.getFullYear() <= YEAR_RANGE.max,
  );
  return [...new Set(dates.map((date) => format(date, 'yyyy-MM-dd')))];
}

/**
 * Parses a calendar date in any spelling that has one meaning.
 * @param {string} text
 * @param {Date} today Resolves a two-digit year.
 * @returns {string} `YYYY-MM-DD`
 * @throws {CellError}
 */
export function parseDateCell(text, today) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new CellError(
      `${quoteCell(text)} is a spreadsheet’s day number. Format the column as a date (YYYY-MM-DD) and save again.`,
    );
  }
  const dates = findPossibleDates(normalizeDateText(text), today);
  if (dates.length === 0) {
    throw new CellError(`${quoteCell(text)} is not a date. Write it as YYYY-MM-DD.`);
  }
  if (dates.length > 1) {
    const meanings = dates.map((date) => format(parse(date, 'yyyy-MM-dd', today), 'd MMMM yyyy'));
    throw new CellError(
      `${quoteCell(text)} could be ${meanings.join(' or ')}. Write it as ${dates.join(' or ')}.`,
    );
  }
  return dates[0];
}
