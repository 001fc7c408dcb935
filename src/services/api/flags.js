import { getIdempotencyHeader } from './client.js';

export function createFlagsApi({ client }) {
  return {
    /** @returns {Promise<{ revision: number }>} */
    replyToFlag: ({ itemId, installId, flagId, id, text, createdAt, authorId }) =>
      client.request({
        method: 'POST',
        path: `/installs/${installId}/flags/${flagId}/messages`,
        headers: getIdempotencyHeader(itemId),
        body: { id, text, createdAt, authorId },
        expectedField: 'revision',
      }),
  };
}
