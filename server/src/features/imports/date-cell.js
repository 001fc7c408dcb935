import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { CellError, quoteCell } from './cell.js';

/** The orders in which a date of three numbers can be read. */
export const DATE_ORDERS = { dmy: 'day/month/year', mdy: 'month/day/year', ymd: 'year/month/day' };

/** A format with no `order` has one meaning, and says nothing about the other dates of a file. */
const FORMATS = [
  ...['yyyy M d', 'yyyyMMdd', 'd MMMM yyyy', 'MMMM d yyyy', 'yyyy MMMM d'].map((pattern) => ({
    pattern,
  })),
  { pattern: 'd M yyyy', order: 'dmy' },
  { pattern: 'M d yyyy', order: 'mdy' },
  { pattern: 'd M yy', order: 'dmy', hasShortYear: true },
  { pattern: 'M d yy', order: 'mdy', hasShortYear: true },
  { pattern: 'yy M d', order: 'ymd', hasShortYear: true },
  { pattern: 'd MMMM yy', hasShortYear: true },
  { pattern: 'MMMM d yy', hasShortYear: true },
];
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

function isPlausibleYear(year, hasShortYear, today) {
  return hasShortYear
    ? Math.abs(year - today.getFullYear()) <= MAX_SHORT_YEAR_DISTANCE
    : year >= YEAR_RANGE.min && year <= YEAR_RANGE.max;
}

/** @returns {{ date: string, order?: string }[]} every `YYYY-MM-DD` that `text` can mean */
export function findDateReadings(text, today) {
  const normalizedText = normalizeDateText(text);
  return FORMATS.flatMap(({ pattern, order, hasShortYear }) => {
    const date = parse(normalizedText, pattern, today);
    return isValid(date) && isPlausibleYear(date.getFullYear(), hasShortYear, today)
      ? [{ date: format(date, 'yyyy-MM-dd'), order }]
      : [];
  });
}

/**
 * Parses a calendar date in any spelling that has one meaning.
 * @param {string} text
 * @param {Date} today Resolves a two-digit year.
 * @param {{ orders?: string[], readings?: object[] }} [options] `orders` limits the readings, and
 *   `readings` is the result of `findDateReadings`, if the caller has it
 * @returns {string} `YYYY-MM-DD`
 * @throws {CellError}
 */
export function parseDateCell(
  text,
  today,
  { orders = Object.keys(DATE_ORDERS), readings = findDateReadings(text, today) } = {},
) {
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    throw new CellError(
      `${quoteCell(text)} is a spreadsheet’s day number. Format the column as a date (YYYY-MM-DD) and save again.`,
    );
  }
  const allowedReadings = readings.filter(({ order }) => !order || orders.includes(order));
  const dates = [...new Set(allowedReadings.map(({ date }) => date))];
  if (dates.length === 0) {
    const expectation = readings.length > 0 ? `a ${DATE_ORDERS[orders[0]]} date` : 'a date';
    throw new CellError(`${quoteCell(text)} is not ${expectation}. Write it as YYYY-MM-DD.`);
  }
  if (dates.length > 1) {
    const meanings = dates.map((date) => format(parse(date, 'yyyy-MM-dd', today), 'd MMMM yyyy'));
    throw new CellError(
      `${quoteCell(text)} could be ${meanings.join(' or ')}. Write it as ${dates.join(' or ')}.`,
    );
  }
  return dates[0];
}
