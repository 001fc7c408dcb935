/** A problem that makes the whole file unreadable. The message is for the person who imports it. */
export class UnreadableFileError extends Error {
  /** @param {import('./header.js').Header[]} [headers] given when matching them solves the problem */
  constructor(message, headers = []) {
    super(message);
    this.headers = headers;
  }
}
