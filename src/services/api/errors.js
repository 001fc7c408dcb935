/**
 * A failed call to the server. `code` is the API's own for a 4xx response, and otherwise
 * `offline`, `timeout`, `server_error`, `token_unavailable` or `session_expired`.
 */
export class ApiError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ status?: number, details?: object, isClientError?: boolean, cause?: unknown }} [options]
   *   `isClientError` is true for a 4xx that our API itself sent
   */
  constructor(code, message, { status = null, details = null, isClientError = false, cause } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, details, isClientError, cause });
  }
}

export function createOfflineError() {
  return new ApiError('offline', 'The server is unreachable');
}
