import { getIdempotencyHeader } from './client.js';

export function createIncidentsApi({ client }) {
  return {
    /** @returns {Promise<{ revision: number }>} */
    saveIncident: ({ itemId, installId, incident: { id, ...body } }) =>
      client.request({
        method: 'PUT',
        path: `/installs/${installId}/incidents/${id}`,
        body,
        headers: getIdempotencyHeader(itemId),
        expectedField: 'revision',
      }),
  };
}
