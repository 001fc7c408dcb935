import { createAuthApi } from './auth.js';
import { addHeaders, createAuthorizedClient } from './client.js';
import { createDevicesApi } from './devices.js';
import { createGuideApi } from './guide.js';
import { createFlagsApi } from './flags.js';
import { createIncidentsApi } from './incidents.js';
import { createInstallsApi } from './installs.js';
import { createMediaApi } from './media.js';
import { createQuestionsApi } from './questions.js';
import { createTokenStore } from './tokens.js';
import { createTransport } from './transport.js';

function createCalls(dependencies) {
  return {
    ...createAuthApi(dependencies),
    ...createInstallsApi(dependencies),
    ...createDevicesApi(dependencies),
    ...createFlagsApi(dependencies),
    ...createIncidentsApi(dependencies),
    ...createMediaApi(dependencies),
    ...createGuideApi(dependencies),
    ...createQuestionsApi(dependencies),
  };
}

/**
 * Creates the client of the Lineset server. Its calls reject with an `ApiError`.
 * @param {object} options
 * @param {string} options.baseUrl without a trailing slash
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] defaults to the platform's own
 */
export function createApi({ baseUrl, secureStorage, transfer, clock, httpAdapter }) {
  const transport = createTransport({ baseUrl, transfer, clock, httpAdapter });
  const tokenStore = createTokenStore({ secureStorage, transport, clock });
  const client = createAuthorizedClient({ transport, tokenStore });
  const dependencies = { baseUrl, transport, tokenStore, client };

  return {
    checkHealth: transport.checkHealth,
    getAccessToken: tokenStore.getAccessToken,
    subscribeToSessionExpiry: tokenStore.subscribeToSessionExpiry,
    ...createCalls(dependencies),
    /** Returns the calls for writes that were made on `version` of their install's template. */
    withTemplateVersion: (version) =>
      createCalls({
        ...dependencies,
        client: addHeaders(client, { 'Template-Version': String(version) }),
      }),
  };
}
