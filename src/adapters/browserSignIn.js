import { AuthRequest } from 'expo-auth-session';

const CLIENT_ID = 'lineset-app';

/** Creates the adapter for the authorization code flow with PKCE, in the system browser. */
export function createBrowserSignIn({ redirectUri }) {
  return {
    async authorize(authorizationUrl, { language, theme }) {
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri,
        usePKCE: true,
        extraParams: { ui_locales: language, theme },
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: authorizationUrl },
        // The sign-in page sets no cookie, and an ephemeral session skips iOS's consent dialog.
        { preferEphemeralSession: true },
      );
      if (result.type === 'error') throw result.error;
      if (result.type !== 'success') return { type: 'cancelled' };
      return {
        type: 'success',
        code: result.params.code,
        codeVerifier: request.codeVerifier,
        redirectUri,
      };
    },
  };
}
