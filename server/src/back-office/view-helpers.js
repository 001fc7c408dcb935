import { createRequire } from 'node:module';
import ejs from 'ejs';
import { MAX_COUNT } from '../features/installs/list-queries.js';
import { formatCount } from '../infrastructure/text-format.js';

const require = createRequire(import.meta.url);

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric', timeZone: 'UTC' };
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, weekday: 'short' });
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, year: undefined });
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  ...DATE_OPTIONS,
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
});

/** Returns the inline SVG of a FontAwesome solid icon, such as `circle-check`. */
export function renderIcon(name) {
  // Each icon has its own module. The package's index would keep all of them in memory.
  const moduleName = `fa-${name}`.replace(/-(.)/g, (_match, initial) => initial.toUpperCase());
  const { width, height, svgPathData } = require(`@fortawesome/free-solid-svg-icons/${moduleName}`);
  return `<svg class="icon" viewBox="0 0 ${width} ${height}" aria-hidden="true"><path d="${svgPathData}"/></svg>`;
}

/** Returns escaped HTML attributes. `true` gives a boolean attribute, and `false` omits it. */
export function renderAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== false)
    .map(([name, value]) => (value === true ? name : `${name}="${ejs.escapeXML(value)}"`))
    .join(' ');
}

export function renderCurrent(isCurrent) {
  return isCurrent ? 'aria-current="page"' : '';
}

/** Returns a `<time>` element in UTC, which the page's script converts to the local time zone. */
export function renderTime(instant) {
  const date = new Date(instant);
  return `<time class="nowrap" datetime="${date.toISOString()}">${TIME_FORMAT.format(date)}</time>`;
}

/** Formats a `YYYY-MM-DD` calendar date, which never shifts with the time zone. */
export function formatDate(calendarDate) {
  return DATE_FORMAT.format(new Date(calendarDate)).replace(',', '');
}

/** Formats a `YYYY-MM-DD` calendar date as "7 Dec". */
export function formatDayAndMonth(calendarDate) {
  return DAY_FORMAT.format(new Date(calendarDate));
}

/** Formats a duration, such as "35 min", "4 h" or "2 days". */
function formatDuration(durationMs) {
  const minuteCount = Math.max(1, Math.floor(durationMs / 60_000));
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24 ? `${hourCount} h` : formatCount(Math.floor(hourCount / 24), 'day');
}

/** Like `formatDuration`, with the next smaller unit too, such as "1 h 55 min". */
export function formatExactDuration(durationMs) {
  const unitMs = durationMs < DAY_MS ? HOUR_MS : DAY_MS;
  const remainderMs = durationMs % unitMs;
  const hasRemainder = durationMs > unitMs && remainderMs >= (unitMs === DAY_MS ? HOUR_MS : 60_000);
  return hasRemainder
    ? `${formatDuration(durationMs)} ${formatDuration(remainderMs)}`
    : formatDuration(durationMs);
}

export function formatElapsedTime(instant) {
  return formatDuration(Date.now() - new Date(instant));
}

/** Formats a count that stops after `MAX_COUNT`, such as "412" or "1,000+". */
export function formatCappedCount(count) {
  return count > MAX_COUNT ? `${MAX_COUNT.toLocaleString('en')}+` : count.toLocaleString('en');
}

/** Formats a share from 0 to 1. Only exactly 1 is "100%". */
export function formatPercent(share) {
  return `${share === 1 ? 100 : Math.min(Math.round(share * 100), 99)}%`;
}
