import { createTokenVerifier } from '../features/accounts/access-tokens.js';

/** Returns the `requestContext` of `withInstallWrite` for an authenticated request. */
export function getRequestContext(request, installId) {
  return {
    accountId: request.account.id,
    installId,
    itemId: request.get('Idempotency-Key'),
    templateVersion: Number(request.get('Template-Version')) || undefined,
  };
}

/** Returns middleware that sets `request.account` from the Bearer token. */
export function createAuthenticator(context) {
  const verifyToken = createTokenVerifier(context);

  return async (request, _response, next) => {
    const [, token = ''] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    request.account = (await verifyToken(token)).technician;
    next();
  };
}
