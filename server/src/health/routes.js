import { Router } from 'express';
import { ApiError } from '../errors.js';

export function createHealthRouter({ pool, mediaStore }) {
  const router = Router();

  router.get('/health', (request, response) => {
    response.set('Cache-Control', 'no-store').status(204).end();
  });

  router.get('/ready', async (request, response) => {
    try {
      await Promise.all([pool.query('SELECT 1'), mediaStore.checkWritable()]);
    } catch (error) {
      request.log.warn({ err: error }, 'readiness check failed');
      throw new ApiError('not_ready');
    }
    response.set('Cache-Control', 'no-store').status(204).end();
  });

  return router;
}
