/**
 * Returns the server's address without a trailing slash.
 * @param {string | undefined} apiUrl the value of EXPO_PUBLIC_API_URL
 * @param {{ isRelease: boolean }} build a release accepts only HTTPS
 */
export function parseApiUrl(apiUrl, { isRelease }) {
  const pattern = isRelease ? /^https:\/\/[^/\s]+/ : /^https?:\/\/[^/\s]+/;
  if (!pattern.test(apiUrl ?? '')) {
    const expected = isRelease ? 'an HTTPS URL in a release build' : 'an HTTP or HTTPS URL';
    throw new Error(`EXPO_PUBLIC_API_URL must be ${expected}, received ${apiUrl}`);
  }
  return apiUrl.replace(/\/+$/, '');
}
