const padNumber = (number) => String(number).padStart(2, '0');

/** Returns the `YYYY-MM-DD` date of an instant in the phone's time zone, `dayOffset` days later. */
export function getLocalDate(instant, dayOffset = 0) {
  const date = new Date(instant);
  date.setDate(date.getDate() + dayOffset);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function getMillisecondsUntilMidnight(nowMs) {
  return new Date(nowMs).setHours(24, 0, 0, 0) - nowMs;
}

/** Formats an instant as `HH:MM` in the phone's time zone. */
export function formatTime(instant) {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

/**
 * Formats a calendar date, which has no time zone, as in "Fri 8 Jan".
 * @param {string} calendarDate `YYYY-MM-DD`
 * @param {{ weekdays: string[], months: string[] }} names weekdays start on Sunday
 */
export function formatCalendarDate(calendarDate, { weekdays, months }) {
  const date = new Date(`${calendarDate}T00:00:00Z`);
  return `${weekdays[date.getUTCDay()]} ${date.getUTCDate()} ${months[date.getUTCMonth()]}`;
}
