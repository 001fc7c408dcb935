import { createHmac, randomUUID } from 'node:crypto';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { publishSessionEnded } from '../../infrastructure/events/publish.js';
import { createAccessToken, toTechnician } from './access-tokens.js';
import { findActiveAccount } from './queries.js';
import { createSecret, hashSecret } from './secrets.js';
import {
  consumeAuthorizationCode,
  deleteEarlierRefreshTokens,
  deleteRefreshTokenChain,
  insertAuthorizationCode,
  insertRefreshToken,
  lockRefreshToken,
} from './session-queries.js';

/** @param {{ accountId: string, codeChallenge: string, redirectUri: string }} grant */
export async function issueAuthorizationCode({ pool }, grant) {
  const code = createSecret();
  await insertAuthorizationCode(pool, { ...grant, codeHash: hashSecret(code) });
  return code;
}

/** Exchanges an authorization code for tokens, and starts a refresh token chain. */
export async function createSession(context, { code, codeVerifier, redirectUri }) {
  const { pool } = context;
  const grant = await consumeAuthorizationCode(pool, hashSecret(code));
  if (grant?.codeChallenge !== hashSecret(codeVerifier) || grant.redirectUri !== redirectUri) {
    throw new AppError('invalid_grant');
  }
  const account = await findActiveAccount(pool, grant.accountId);
  const technician = toTechnician(account);
  if (!technician) {
    throw new AppError('no_installer_access');
  }

  const refreshToken = createSecret();
  const chainId = randomUUID();
  await insertRefreshToken(pool, {
    tokenHash: hashSecret(refreshToken),
    accountId: technician.id,
    chainId,
    generation: 0,
  });
  const accessToken = createAccessToken(context, { ...account, chainId });
  return { accessToken, refreshToken, technician };
}

/** The successor is derived, so that a repeated refresh yields it again with only hashes stored. */
function getSuccessorToken({ tokenSecret }, refreshToken) {
  return createHmac('sha256', `refresh:${tokenSecret}`).update(refreshToken).digest('base64url');
}

/** Rotates a refresh token. It stays valid until its successor is used. */
export function refreshSession(context, refreshToken) {
  return withTransaction(context.pool, async (client) => {
    const stored = await lockRefreshToken(client, hashSecret(refreshToken));
    const account = stored && (await findActiveAccount(client, stored.accountId));
    if (!toTechnician(account)) {
      throw new AppError('invalid_refresh_token');
    }

    const successor = getSuccessorToken(context.config, refreshToken);
    await deleteEarlierRefreshTokens(client, stored);
    await insertRefreshToken(client, {
      ...stored,
      tokenHash: hashSecret(successor),
      generation: stored.generation + 1,
    });
    const accessToken = createAccessToken(context, { ...account, chainId: stored.chainId });
    return { accessToken, refreshToken: successor };
  });
}

/** Ends one phone's sign-in: its refresh tokens, its access tokens and its socket. */
export async function endSession(context, refreshToken) {
  const chainId = await deleteRefreshTokenChain(context.pool, hashSecret(refreshToken));
  if (chainId) publishSessionEnded(context, chainId);
}
