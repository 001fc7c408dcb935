import { hash, verify } from '@node-rs/argon2';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 256;

// Keyboards differ in how they encode accented letters, so both functions normalize first.

/** Hashes with Argon2id at the library's defaults, which are OWASP's recommended parameters. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash, password) {
  return verify(passwordHash, password.normalize('NFKC'));
}
