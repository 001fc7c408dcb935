// Chromium logs these itself for a rejected request or a lost connection, which the app handles.
const EXPECTED_ERROR_PATTERNS = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_/,
  /^WebSocket connection to .* failed/,
];

/** Appends to `errors` each console error and uncaught exception in `browserContext`. */
export function collectConsoleErrors(browserContext, errors = []) {
  browserContext.on('console', (message) => {
    const text = message.text();
    const isExpected = EXPECTED_ERROR_PATTERNS.some((pattern) => pattern.test(text));
    if (message.type() === 'error' && !isExpected) {
      errors.push(`${text} (${message.location().url})`);
    }
  });
  browserContext.on('weberror', (webError) => errors.push(webError.error().stack));
  return errors;
}
