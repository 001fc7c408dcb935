import { jwtDecode } from 'jwt-decode';

import { ApiError } from './errors.js';

/** @typedef {import('./schema').components['schemas']['Technician']} Technician */

export function createAuthApi({ baseUrl, transport, tokenStore, client }) {
  return {
    getAuthorizationUrl: () => `${baseUrl}/auth/authorize`,

    /**
     * Exchanges the authorization code for tokens, and stores them.
     * @returns {Promise<Technician>}
     */
    async createSession({ code, codeVerifier, redirectUri }) {
      const session = await transport.request({
        method: 'POST',
        path: '/auth/session',
        body: { code, codeVerifier, redirectUri },
        expectedField: 'accessToken',
      });
      const { role } = jwtDecode(session.accessToken);
      if (role !== 'technician') {
        throw new ApiError('no_installer_access', `role must be technician, received ${role}`);
      }
      await tokenStore.saveTokens(session);
      return session.technician;
    },

    /** Removes the tokens from the phone, and revokes them if the server can be reached. */
    async endSession() {
      const tokens = await tokenStore.readTokens();
      await tokenStore.clearTokens();
      if (!tokens) return;
      const body = { refreshToken: tokens.refreshToken };
      // Sign-out must work offline. If revocation fails, the only copy of the token is still deleted.
      transport.request({ method: 'POST', path: '/auth/sign-out', body }).catch(() => {});
    },

    /** @returns {Promise<Technician>} */
    getTechnician: () => client.request({ path: '/me', expectedField: 'id' }),
  };
}
