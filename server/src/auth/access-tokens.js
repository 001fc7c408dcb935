import { SignJWT, errors, jwtVerify } from 'jose';
import { findActiveAccount } from '../accounts/queries.js';
import { ApiError } from '../errors.js';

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
 * Returns a function that resolves an access token to its technician, or rejects with
 * `unauthenticated`. It reads the account each time, so that a deactivation or a password reset
 * applies at once.
 */
export function createTokenVerifier({ config, pool }) {
  // Given the secret's bytes, jose would import them for every request.
  const keyPromise = crypto.subtle.importKey(
    'raw',
    Buffer.from(config.tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );

  return async (token) => {
    const key = await keyPromise;
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] }).catch((error) => {
      throw error instanceof errors.JOSEError ? new ApiError('unauthenticated') : error;
    });
    const account = await findActiveAccount(pool, payload.sub);
    const technician = toTechnician(account);
    if (!technician || account.sessionVersion !== payload.sessionVersion) {
      throw new ApiError('unauthenticated');
    }
    return technician;
  };
}

/** Returns middleware that sets `request.account` from the Bearer token. */
export function createAuthenticator(context) {
  const verifyToken = createTokenVerifier(context);

  return async (request, response, next) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    request.account = await verifyToken(token);
    next();
  };
}
