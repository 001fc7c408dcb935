import { getIdempotencyHeader } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createInstallsApi({ client }) {
  return {
    /** @returns {Promise<{ installs: Schemas['Install'][], guideVersion: number | null }>} */
    getInstalls: () =>
      client.request({ path: '/installs?includeCancelled=true', expectedField: 'installs' }),

    /** @returns {Promise<Schemas['Bundle']>} */
    getBundle: (installId) =>
      client.request({ path: `/installs/${installId}/bundle`, expectedField: 'install' }),

    /** @returns {Promise<Schemas['InstallState']>} */
    getInstallStatus: (installId) =>
      client.request({ path: `/installs/${installId}/status`, expectedField: 'revision' }),

    /** @returns {Promise<Schemas['InstallCheckIns']>} */
    getCheckIns: (installId) =>
      client.request({ path: `/installs/${installId}/check-ins`, expectedField: 'checkIns' }),

    /** Each item carries its own `itemId`, and gets its own entry in `results`. */
    sendAnswers: ({ installId, items }) =>
      client.request({
        method: 'POST',
        path: '/outbox/answers',
        body: { installId, items },
        expectedField: 'results',
      }),

    /** @returns {Promise<Schemas['InstallState']>} */
    submitInstall: ({ itemId, installId, photoIds, signatureId, reviewedAt }) =>
      client.request({
        method: 'POST',
        path: `/installs/${installId}/submit`,
        headers: getIdempotencyHeader(itemId),
        body: { photoIds, signatureId, reviewedAt },
        expectedField: 'revision',
      }),
  };
}
