import compression from 'compression';
import { Router } from 'express';
import { listChanges } from '../../features/change-feed/service.js';
import { saveCheckIns } from '../../features/check-ins/service.js';
import { importSerialBatch } from '../../features/imports/serial-batch.js';
import { createKeyAuthenticator } from '../authentication.js';

/** The operations of the maker's platform, which only an API key opens. Mount at `/platform`. */
export function createPlatformRouter(context, validateRequest) {
  const router = Router();
  router.use(createKeyAuthenticator(context), validateRequest);

  router.get('/changes', compression(), async ({ query: { cursor, limit } }, response) => {
    response.json(await listChanges(context, { cursor, limit }));
  });

  router.post('/serials', async ({ apiKey, body }, response) => {
    response.json({ results: await importSerialBatch(context, apiKey, body.items) });
  });

  router.post('/check-ins', async ({ apiKey, body }, response) => {
    response.json({ results: await saveCheckIns(context, apiKey, body.items) });
  });

  return router;
}
