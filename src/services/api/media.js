import { getMediaKey } from '@domain/media-key.js';

import { getAuthorizationHeader, getIdempotencyHeader } from './client.js';

/** @typedef {{ revision: number, remoteKey: string, outcome: 'applied' | 'superseded' | 'deleted' }} UploadResult */

export function createMediaApi({ baseUrl, client, transport, tokenStore }) {
  const getMediaPath = (installId, mediaId) => `/media/${getMediaKey(installId, mediaId)}`;

  const uploadMedia = (
    { itemId, installId, mediaId, path, authorId, onProgress, signal },
    mimeType,
    fields,
  ) =>
    client.upload({
      path: '/media',
      file: { path, mimeType },
      fields: {
        installId,
        mediaId,
        ...fields,
        ...(authorId !== undefined && { authorId: authorId ?? '' }),
      },
      headers: getIdempotencyHeader(itemId),
      expectedField: 'revision',
      onProgress,
      signal,
    });

  return {
    /** @returns {Promise<UploadResult>} */
    uploadPhoto: ({ deviceId, stepId, ownerId, takenAt, ...upload }) =>
      uploadMedia(upload, 'image/jpeg', {
        ...(ownerId ? { kind: 'attachment', ownerId } : { kind: 'photo', deviceId, stepId }),
        takenAt,
      }),

    /** @returns {Promise<UploadResult>} */
    uploadSignature: ({
      managerName,
      signedAt,
      timeZone,
      updatedAt,
      version,
      readBack,
      ...upload
    }) =>
      uploadMedia(upload, 'image/png', {
        kind: 'signature',
        managerName,
        signedAt,
        updatedAt,
        readBack: JSON.stringify(readBack),
        ...(timeZone && { timeZone }),
        ...(version && { version: JSON.stringify(version) }),
      }),

    /** @returns {Promise<UploadResult>} */
    nameSignature: ({ itemId, installId, mediaId, managerName, updatedAt, version }) =>
      client.request({
        method: 'PUT',
        path: `${getMediaPath(installId, mediaId)}/name`,
        headers: getIdempotencyHeader(itemId),
        body: { managerName, updatedAt, version },
        expectedField: 'revision',
      }),

    /** Without the file's `bytes`, a health check rules out a captive portal's page. */
    downloadMedia: ({ installId, mediaId, path, bytes }) =>
      client.download({
        path: getMediaPath(installId, mediaId),
        filePath: path,
        isValid: bytes ? (receivedBytes) => receivedBytes === bytes : transport.checkHealth,
      }),

    deleteMedia: ({ itemId, installId, mediaId }) =>
      client.request({
        method: 'DELETE',
        path: getMediaPath(installId, mediaId),
        headers: getIdempotencyHeader(itemId),
        expectedField: 'revision',
      }),

    /** Returns an image source for expo-image that loads the server's copy. */
    getMediaSource: async (remoteKey) => ({
      uri: `${baseUrl}/media/${remoteKey}`,
      headers: getAuthorizationHeader(await tokenStore.getAccessToken()),
    }),
  };
}
