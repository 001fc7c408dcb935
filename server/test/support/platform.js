import supertest from 'supertest';
import { createApiKey } from '../../src/features/api-keys/service.js';
import { createTestAccount } from './factories.js';

/** Sends the platform's requests. The first three methods return supertest requests. */
export function createPlatformClient(url, secret) {
  function send(method, path) {
    const request = supertest(url)[method](`/platform${path}`);
    return secret ? request.auth(secret, { type: 'bearer' }) : request;
  }
  const listChanges = (query = {}) => send('get', '/changes').query(query);
  let cursor;

  return {
    listChanges,
    saveSerials: (items) => send('post', '/serials').send({ items }),
    saveCheckIns: (items) => send('post', '/check-ins').send({ items }),

    /** Follows the feed from where the previous call ended. */
    async readNewChanges(limit) {
      const changes = [];
      for (let hasMore = true; hasMore;) {
        const { body } = await listChanges({ cursor, limit }).expect(200);
        changes.push(...body.changes);
        ({ cursor, hasMore } = body);
      }
      return changes;
    },
  };
}

/** Creates an API key, and a client that uses it. */
export async function connectPlatform({ url, context }, access = 'write') {
  const admin = await createTestAccount(context, { role: 'admin' });
  const { id, secret } = await createApiKey(context, { name: 'Cloud', access, actorId: admin.id });
  return { ...createPlatformClient(url, secret), keyId: id, secret, actorId: admin.id };
}
