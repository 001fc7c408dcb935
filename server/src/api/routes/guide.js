import path from 'node:path';
import { Router } from 'express';
import { findGuide, findLatestGuideVersion } from '../../features/guide/queries.js';
import { AppError } from '../../infrastructure/errors.js';
import { hasClientVersion, setVersionTag } from '../entity-tag.js';
import { sendImage } from '../send-image.js';

export function createGuideRouter({ pool, mediaStore }) {
  const router = Router();

  router.get('/guide', async (request, response) => {
    const version = await findLatestGuideVersion(pool);
    if (version === null) {
      throw new AppError('guide_not_found');
    }
    if (hasClientVersion(request, version)) {
      setVersionTag(response, version).status(304).end();
      return;
    }
    const guide = await findGuide(pool, version);
    setVersionTag(response, version).json(guide);
  });

  router.get('/guide/images/:key', async (request, response) => {
    const { key } = request.params;
    await sendImage(response, mediaStore.getGuideImagePath(key), path.extname(key));
  });

  return router;
}
