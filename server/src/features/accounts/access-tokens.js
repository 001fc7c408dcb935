import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { AppError } from '../../infrastructure/errors.js';
import { findActiveAccount } from './queries.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

const createKey = ({ tokenSecret }) => createSecretKey(Buffer.from(tokenSecret));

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
  return jwt.sign({ role, sessionVersion, sid: chainId }, createKey(config), {
    algorithm: ALGORITHM,
    subject: id,
    expiresIn: lifetime,
  });
}

function readPayload(key, token) {
  try {
    return jwt.verify(token, key, { algorithms: [ALGORITHM] });
  } catch {
    throw new AppError('unauthenticated');
  }
}

/**
 * Returns a function that resolves an access token to `{ technician, chainId }`, or rejects with
 * `unauthenticated`. It reads the account each time, so that a sign-out, a deactivation or a
 * password reset applies at once.
 */
export function createTokenVerifier({ config, pool }) {
  const key = createKey(config);
  return async (token) => {
    const payload = readPayload(key, token);
    const account = await findActiveAccount(pool, payload.sub, payload.sid);
    const technician = toTechnician(account);
    if (!technician || account.sessionVersion !== payload.sessionVersion) {
      throw new AppError('unauthenticated');
    }
    return { technician, chainId: payload.sid };
  };
}
