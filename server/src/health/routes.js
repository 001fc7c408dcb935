import { Router } from 'express';
import { ApiError } from '../errors.js';
import { disableCaching } from '../http/cache-control.js';

export function createHealthRouter({ pool, mediaStore }) {
  const router = Router();

  router.get('/health', disableCaching, (_request, response) => {
    response.status(204).end();
  });

  router.get('/ready', disableCaching, async (request, response) => {
    try {
      await Promise.all([pool.query('SELECT 1'), mediaStore.checkWritable()]);
    } catch (error) {
      request.log.warn({ err: error }, 'readiness check failed');
      throw new ApiError('not_ready');
    }
    response.status(204).end();
  });

  return router;
}
