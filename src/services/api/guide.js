export function createGuideApi({ client }) {
  return {
    /** @returns {Promise<import('./schema').components['schemas']['Guide']>} */
    getGuide: () => client.request({ path: '/guide', expectedField: 'sections' }),

    /** Rejects unless the file at `path` has the `bytes` that the guide lists. */
    downloadGuideImage: ({ key, bytes, path }) =>
      client.download({
        path: `/guide/images/${key}`,
        filePath: path,
        isValid: (receivedBytes) => receivedBytes === bytes,
      }),
  };
}
