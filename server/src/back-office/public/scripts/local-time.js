const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

/** The server renders instants in UTC, because only the browser has the user's time zone. */
export function localizeTimes() {
  for (const element of document.querySelectorAll('time')) {
    element.textContent = TIME_FORMAT.format(new Date(element.dateTime));
  }
  // The session keeps the zone, so that "today" in lists is the user's day.
  for (const input of document.querySelectorAll('[data-time-zone]')) {
    input.value = TIME_FORMAT.resolvedOptions().timeZone;
  }
}
