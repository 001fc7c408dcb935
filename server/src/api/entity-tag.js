import { getFingerprint } from '../infrastructure/fingerprint.js';

export function setVersionTag(response, version) {
  return response.set('ETag', `"${version}"`);
}

/**
 * Whether the client already holds `version`. `request.fresh` can't tell, because `fetch` adds
 * `Cache-Control: no-cache` to a conditional request. A tag that a proxy weakened also matches.
 */
export function hasClientVersion(request, version) {
  return request.get('If-None-Match')?.includes(`"${version}"`) ?? false;
}

/**
 * Responds with `body`, or with 304 if the client has the same content. The ETag is a hash of the
 * content, so it is the same on every server process, and holds after a restore.
 * @param {string} [timeField] the field of `body` that has the current time. It is left out of the
 *   hash, and is repeated in the Server-Time header, which a 304 also has.
 */
export function sendIfModified(request, response, body, timeField) {
  const content = timeField ? { ...body, [timeField]: null } : body;
  const version = getFingerprint(content);
  setVersionTag(response, version);
  if (timeField) response.set('Server-Time', body[timeField]);

  if (hasClientVersion(request, version)) response.status(304).end();
  else response.json(body);
}
