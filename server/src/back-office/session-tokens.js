import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

// Sessions are stored in the database, and so in its backups. A password link's token is therefore
// encrypted while a session holds it, with a key that is derived from SESSION_SECRET.

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;

function deriveKey({ sessionSecret }) {
  return Buffer.from(hkdfSync('sha256', sessionSecret, '', 'session tokens', KEY_BYTES));
}

export function encryptToken(config, token) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(config), iv);
  const ciphertext = Buffer.concat([cipher.update(token), cipher.final()]);
  return [iv, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64url')).join('.');
}

export function decryptToken(config, encryptedToken) {
  const [iv, ciphertext, tag] = encryptedToken
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(ALGORITHM, deriveKey(config), iv).setAuthTag(tag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
