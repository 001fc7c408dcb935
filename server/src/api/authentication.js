import { createTokenVerifier } from '../features/accounts/access-tokens.js';
import { createApiKeyVerifier } from '../features/api-keys/service.js';
import { AppError } from '../infrastructure/errors.js';

const READ_METHODS = ['GET', 'HEAD'];

function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

/** Returns the `requestContext` of `withInstallWrite` for an authenticated request. */
export function getRequestContext(request, installId) {
  return {
    accountId: request.account.id,
    chainId: request.chainId,
    installId,
    itemId: request.get('Idempotency-Key'),
    templateVersion: Number(request.get('Template-Version')) || undefined,
  };
}

/** Returns middleware that sets `request.account` and `request.chainId` from the Bearer token. */
export function createAuthenticator(context) {
  const verifyToken = createTokenVerifier(context);

  return async (request, _response, next) => {
    const { technician, chainId } = await verifyToken(getBearerToken(request));
    request.account = technician;
    request.chainId = chainId;
    next();
  };
}

/** Returns middleware that sets `request.apiKey` from the Bearer token, if the key allows the method. */
export function createKeyAuthenticator(context) {
  const verifyKey = createApiKeyVerifier(context);

  return async (request, _response, next) => {
    request.apiKey = await verifyKey(getBearerToken(request));
    if (request.apiKey.access !== 'write' && !READ_METHODS.includes(request.method)) {
      throw new AppError('api_key_read_only');
    }
    next();
  };
}
