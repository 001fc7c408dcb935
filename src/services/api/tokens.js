import { jwtDecode } from 'jwt-decode';

import { ApiError } from './errors.js';

const STORAGE_KEY = 'lineset.tokens';
const REJECTED_STATUSES = [401, 403];

/** The keychain throws while the phone is locked. That is temporary, so it never ends a session. */
function throwUnavailable(cause) {
  throw new ApiError('token_unavailable', 'Secure storage is unavailable', { cause });
}

/** Keeps the access and refresh tokens in secure storage, and renews them. */
export function createTokenStore({ secureStorage, transport, clock }) {
  const expiryListeners = new Set();
  let cachedTokens = null;
  let pendingRefresh = null;

  function expireSession(cause) {
    expiryListeners.forEach((listener) => listener());
    throw new ApiError('session_expired', 'The session has ended', { cause });
  }

  async function readTokens() {
    cachedTokens ??= JSON.parse(await secureStorage.getItem(STORAGE_KEY).catch(throwUnavailable));
    return cachedTokens;
  }

  /**
   * The expiry is counted from receipt on the phone's own clock, which may differ from the server's.
   * The tokens are used only once stored, because using a refresh token revokes its predecessor.
   */
  async function saveTokens({ accessToken, refreshToken }) {
    const { exp, iat } = jwtDecode(accessToken);
    const tokens = { accessToken, refreshToken, expiresAtMs: clock.now() + (exp - iat) * 1000 };
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)).catch(throwUnavailable);
    cachedTokens = tokens;
  }

  async function refreshTokens() {
    const staleTokens = cachedTokens;
    const isSameSession = () => cachedTokens === staleTokens;
    try {
      const tokens = await transport.request({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: staleTokens.refreshToken },
        expectedField: 'accessToken',
      });
      if (isSameSession()) await saveTokens(tokens);
    } catch (error) {
      if (!error.isClientError) throw error;
      if (REJECTED_STATUSES.includes(error.status) && isSameSession()) expireSession(error);
      throw new ApiError('server_error', error.message, { cause: error });
    }
  }

  /** Returns a token to use in place of `staleAccessToken`. Concurrent callers share one refresh. */
  async function renewAccessToken(staleAccessToken) {
    if (cachedTokens?.accessToken === staleAccessToken) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return (cachedTokens ?? expireSession()).accessToken;
  }

  return {
    readTokens,
    saveTokens,
    renewAccessToken,

    /** Renews an expired token first, so that a photo is not uploaded only to get a 401. */
    async getAccessToken() {
      const { accessToken, expiresAtMs } = (await readTokens()) ?? expireSession();
      return clock.now() < expiresAtMs ? accessToken : renewAccessToken(accessToken);
    },

    async clearTokens() {
      cachedTokens = null;
      await secureStorage.removeItem(STORAGE_KEY).catch(throwUnavailable);
    },

    subscribeToSessionExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
  };
}
