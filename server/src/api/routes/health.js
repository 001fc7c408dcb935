import { Router } from 'express';
import { pingDatabase } from '../../infrastructure/database/pool.js';
import { AppError } from '../../infrastructure/errors.js';
import { disableCaching } from '../../infrastructure/http/cache-control.js';

export function createHealthRouter({ pool, mediaStore }) {
  const router = Router();

  router.get('/health', disableCaching, (_request, response) => {
    response.status(204).end();
  });

  router.get('/ready', disableCaching, async (request, response) => {
    try {
      await Promise.all([pingDatabase(pool), mediaStore.checkWritable()]);
    } catch (error) {
      request.log.warn({ err: error }, 'readiness check failed');
      throw new AppError('not_ready');
    }
    response.status(204).end();
  });

  return router;
}
