import { createHash } from 'node:crypto';

/** Returns a hash of a JSON value, by which a later request detects that the value has changed. */
export function getFingerprint(value) {
  return createHash('sha256')
    .update(JSON.stringify(value ?? null))
    .digest('base64url');
}
