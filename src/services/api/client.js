import { ApiError } from './errors.js';

export function getAuthorizationHeader(accessToken) {
  return { Authorization: `Bearer ${accessToken}` };
}

/** The server applies each idempotency key once. */
export function getIdempotencyHeader(itemId) {
  return { 'Idempotency-Key': itemId };
}

/** Returns a client whose requests and uploads also carry `headers`. */
export function addHeaders(client, headers) {
  const wrapCall = (send) => (options) =>
    send({ ...options, headers: { ...options.headers, ...headers } });
  return { ...client, request: wrapCall(client.request), upload: wrapCall(client.upload) };
}

/** Adds the Bearer token to the transport's calls, and repeats a call once after a 401. */
export function createAuthorizedClient({ transport, tokenStore }) {
  const authorizeCall = (send) => async (options) => {
    const sendWith = (accessToken) =>
      send({ ...options, headers: { ...options.headers, ...getAuthorizationHeader(accessToken) } });

    const accessToken = await tokenStore.getAccessToken();
    try {
      return await sendWith(accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
    }

    try {
      return await sendWith(await tokenStore.renewAccessToken(accessToken));
    } catch (error) {
      if (error.status !== 401) throw error;
      // Only a rejected refresh ends the session, so a second 401 is retryable.
      throw new ApiError('server_error', error.message, { cause: error });
    }
  };

  return {
    request: authorizeCall(transport.request),
    revalidate: authorizeCall(transport.revalidate),
    upload: authorizeCall(transport.upload),
    download: authorizeCall(transport.download),
  };
}
