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
}
