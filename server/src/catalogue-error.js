/** An error with a stable code, an HTTP status, and a message that is fit to show to users. */
export class CatalogueError extends Error {
  /**
   * @param {Record<string, [number, string | ((details: object) => string)]>} catalogue the status
   *   and the message of each code
   * @param {string} code
   * @param {object} [details] the message's parameters
   */
  constructor(catalogue, code, details) {
    const [status, message] = catalogue[code];
    super(typeof message === 'function' ? message(details) : message);
    this.name = new.target.name;
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
