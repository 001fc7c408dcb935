import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A calendar date is `YYYY-MM-DD` text, which does not shift with the time zone.

const formatCalendarDate = (date) => formatISO(date, { representation: 'date' });

/** @param {string} [timeZone] an IANA name; defaults to the server's zone */
export function getToday(timeZone) {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts();
  const { year, month, day } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name) {
  try {
    return Boolean(getToday(name));
  } catch {
    return false;
  }
}

export function addCalendarDays(date, dayCount) {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the Monday of the date's week. */
export function getWeekStart(date) {
  return formatCalendarDate(startOfISOWeek(parseISO(date)));
}
