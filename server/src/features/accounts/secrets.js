import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text, for codes, tokens and one-time links. */
export function createSecret() {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest in base64url: the stored form of a secret, and PKCE's S256. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('base64url');
}
