import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { AppError } from '../../infrastructure/errors.js';
import { findActiveAccount } from './queries.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

/** Returns the API's Technician, or null if the account is missing or has another role. */
export function toTechnician(account) {
  if (account?.role !== 'technician') {
    return null;
  }
  const { id, displayName, email, role, orgId } = account;
  return { id, displayName, email, role, orgId };
}

/** `account.chainId` names the sign-in's refresh token chain, whose end also ends this token. */
export function createAccessToken({ config }, account, lifetime = ACCESS_TOKEN_LIFETIME) {
  const { id, role, sessionVersion, chainId } = account;
  return new SignJWT({ role, sessionVersion, sid: chainId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(id)
    .setIssuedAt()
    .setExpirationTime(lifetime)
    .sign(Buffer.from(config.tokenSecret));
}

function importVerificationKey({ tokenSecret }) {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', Buffer.from(tokenSecret), algorithm, false, ['verify']);
}

async function readPayload(key, token) {
  try {
    return (await jwtVerify(token, key, { algorithms: [ALGORITHM] })).payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? new AppError('unauthenticated') : error;
  }
}

/**
 * Returns a function that resolves an access token to `{ technician, chainId }`, or rejects with
 * `unauthenticated`. It reads the account each time, so that a sign-out, a deactivation or a
 * password reset applies at once.
 */
export function createTokenVerifier({ config, pool }) {
  const keyPromise = importVerificationKey(config);
  return async (token) => {
    const payload = await readPayload(await keyPromise, token);
    const account = await findActiveAccount(pool, payload.sub, payload.sid);
    const technician = toTechnician(account);
    if (!technician || account.sessionVersion !== payload.sessionVersion) {
      throw new AppError('unauthenticated');
    }
    return { technician, chainId: payload.sid };
  };
}
