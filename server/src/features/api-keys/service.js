import { randomUUID } from 'node:crypto';
import { createRateLimiter } from '../../infrastructure/database/rate-limiter.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { createSecret, hashSecret } from '../accounts/secrets.js';
import { recordAuditEvent } from '../audit/queries.js';
import {
  findActiveApiKey,
  findApiKey,
  insertApiKey,
  markApiKeyRevoked,
  markApiKeyUsed,
  updateApiKeyName,
} from './queries.js';

export const MAX_KEY_NAME_LENGTH = 80;
export const MAX_REQUESTS_PER_MINUTE = 600;

/** Lets a person or a secret scanner recognize a key. */
const SECRET_PREFIX = 'lineset_';
const SECRET_SUFFIX_LENGTH = 4;

/**
 * @param {{ id?: string, name: string, access: 'read' | 'write', actorId: string }} key
 * @returns {Promise<{ id: string, secret: string | null }>} only the secret's hash is stored.
 *   `secret` is null when `id` exists, which makes a repeated request create nothing.
 */
export function createApiKey({ pool }, { id = randomUUID(), name, access, actorId }) {
  const secret = SECRET_PREFIX + createSecret();
  const key = {
    id,
    name,
    access,
    actorId,
    secretHash: hashSecret(secret),
    secretSuffix: secret.slice(-SECRET_SUFFIX_LENGTH),
  };
  return withTransaction(pool, async (client) => {
    if (!(await insertApiKey(client, key))) return { id, secret: null };
    const text = `${name} (${access === 'write' ? 'read and write' : 'read only'})`;
    const detail = { text, keyId: id };
    await recordAuditEvent(client, { type: 'api_key_created', actorId, detail });
    return { id, secret };
  });
}

/** @returns {Promise<boolean>} whether the name changed */
export function renameApiKey({ pool }, { keyId, name, actorId }) {
  return withTransaction(pool, async (client) => {
    const key = requireRecord(await findApiKey(client, keyId));
    if (key.name === name) return false;
    await updateApiKeyName(client, keyId, name);
    const detail = { text: `${key.name} to ${name}`, keyId };
    await recordAuditEvent(client, { type: 'api_key_renamed', actorId, detail });
    return true;
  });
}

export function revokeApiKey({ pool }, { keyId, actorId }) {
  return withTransaction(pool, async (client) => {
    const key = requireRecord(await findApiKey(client, keyId));
    if (!(await markApiKeyRevoked(client, keyId))) return;
    const detail = { text: key.name, keyId };
    await recordAuditEvent(client, { type: 'api_key_revoked', actorId, detail });
  });
}

/** Records a write by a key, in the caller's transaction. The key stands as the event's actor. */
export function recordKeyAuditEvent(client, key, { type, text }) {
  const detail = {
    text: `${key.name}: ${text}`,
    keyId: key.id,
    actorName: `API key “${key.name}”`,
  };
  return recordAuditEvent(client, { type, detail });
}

/**
 * Returns a function that resolves with a secret's key, and counts the request against the key's
 * limit, which all instances share. It throws `api_key_invalid` or `rate_limited`.
 */
export function createApiKeyVerifier({ pool }) {
  const limiter = createRateLimiter(pool, {
    keyPrefix: 'api-key',
    maxCount: MAX_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });

  return async (secret) => {
    const key = await findActiveApiKey(pool, hashSecret(secret));
    if (!key) throw new AppError('api_key_invalid');
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key.id);
    if (consumedPoints > MAX_REQUESTS_PER_MINUTE) {
      const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
      throw new AppError('rate_limited', { limit: MAX_REQUESTS_PER_MINUTE, retryAfterSeconds });
    }
    await markApiKeyUsed(pool, key.id);
    return key;
  };
}
