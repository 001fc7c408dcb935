import { applyBundleDifference, listPartDigests } from './bundleParts.js';
import { getIdempotencyHeader } from './client.js';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createInstallsApi({ client }) {
  return {
    /** @returns {Promise<{ installs: Schemas['Install'][], guideVersion: number | null }>} */
    getInstalls: () =>
      client.revalidate({
        path: '/installs?includeCancelled=true',
        expectedField: 'installs',
        timeField: 'serverTime',
      }),

    /**
     * Resolves to the server's whole bundle, and transfers only what `storedBundle` lacks.
     * @param {import('./bundleParts.js').IndexedBundle | null} [storedBundle] an earlier result
     * @returns {Promise<import('./bundleParts.js').IndexedBundle>}
     */
    async getBundle(installId, storedBundle) {
      const difference = await client.request({
        method: 'POST',
        path: `/installs/${installId}/bundle-difference`,
        body: { digests: listPartDigests(storedBundle) },
        expectedField: 'newParts',
      });
      return applyBundleDifference(storedBundle, difference);
    },

    /** @returns {Promise<Schemas['InstallState']>} */
    getInstallStatus: (installId) =>
      client.revalidate({ path: `/installs/${installId}/status`, expectedField: 'revision' }),

    /** @returns {Promise<Schemas['InstallCheckIns']>} */
    getCheckIns: (installId) =>
      client.revalidate({
        path: `/installs/${installId}/check-ins`,
        expectedField: 'checkIns',
        timeField: 'checkedAt',
      }),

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
