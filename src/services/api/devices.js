import { getIdempotencyHeader } from './client.js';

/**
 * `device` is null when the device has been deleted.
 * @typedef {{ revision: number, device: import('./schema').components['schemas']['Device'] | null }} DeviceResult
 */

export function createDevicesApi({ client }) {
  const sendWrite = (itemId, request) =>
    client.request({
      ...request,
      headers: getIdempotencyHeader(itemId),
      expectedField: 'revision',
    });

  return {
    /** @returns {Promise<DeviceResult>} */
    saveDevice: ({ itemId, installId, deviceId, origin: _origin, ...body }) =>
      sendWrite(itemId, {
        method: 'PUT',
        path: `/installs/${installId}/devices/${deviceId}`,
        body,
      }),

    deleteDevice: ({ itemId, installId, deviceId }) =>
      sendWrite(itemId, { method: 'DELETE', path: `/installs/${installId}/devices/${deviceId}` }),

    /** @returns {Promise<DeviceResult>} rejects with status 422 when the platform rejects the serial */
    commissionDevice: ({ itemId, installId, deviceId, serial }) =>
      sendWrite(itemId, {
        method: 'POST',
        path: `/devices/${deviceId}/commission`,
        body: { installId, serial },
      }),
  };
}
