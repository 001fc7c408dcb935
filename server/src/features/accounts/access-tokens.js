import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { AppError } from '../../infrastructure/errors.js';
import { findActiveAccount } from './queries.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';
const VERIFIED_TOKEN_CACHE_SIZE = 5000;

/** Returns the API's Technician, or null if the account is missing or has another role. */
export function toTechnician(account) {
  if (account?.role !== 'technician') {
    return null;
  }
  const { id, displayName, email, role, orgId } = account;
  return { id, displayName, email, role, orgId };
}

export function createAccessToken({ config }, account, lifetime = ACCESS_TOKEN_LIFETIME) {
  const { id, role, sessionVersion } = account;
  return new SignJWT({ role, sessionVersion })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(id)
    .setIssuedAt()
    .setExpirationTime(lifetime)
    .sign(Buffer.from(config.tokenSecret));
}

/**
 * Returns a function that resolves an unexpired token to its payload. Verified tokens are cached,
 * because Web Crypto runs on the thread pool, where it waits behind the uploads' fsync calls.
 */
function createPayloadReader({ tokenSecret }) {
  const key = Buffer.from(tokenSecret);
  const payloadsByToken = new LRUCache({ max: VERIFIED_TOKEN_CACHE_SIZE });

  return async (token) => {
    const cachedPayload = payloadsByToken.get(token);
    if (cachedPayload && Date.now() < cachedPayload.exp * 1000) {
      return cachedPayload;
    }
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] }).catch((error) => {
      throw error instanceof errors.JOSEError ? new AppError('unauthenticated') : error;
    });
    payloadsByToken.set(token, payload);
    return payload;
  };
}

/**
 * Returns a function that resolves an access token to its technician, or rejects with
 * `unauthenticated`. It reads the account each time, so that a deactivation or a password reset
 * applies at once.
 */
export function createTokenVerifier({ config, pool }) {
  const readPayload = createPayloadReader(config);

  return async (token) => {
    const payload = await readPayload(token);
    const account = await findActiveAccount(pool, payload.sub);
    const technician = toTechnician(account);
    if (!technician || account.sessionVersion !== payload.sessionVersion) {
      throw new AppError('unauthenticated');
    }
    return technician;
  };
}
