import path from 'node:path';
import { Router } from 'express';
import { ApiError } from '../errors.js';
import { hasClientVersion, setVersionTag } from '../http/entity-tag.js';
import { sendImage } from '../http/send-image.js';
import { findGuide, findLatestGuideVersion } from './queries.js';

export function createGuideRouter({ pool, mediaStore }) {
  const router = Router();

  router.get('/guide', async (request, response) => {
    const version = await findLatestGuideVersion(pool);
    if (version === null) {
      throw new ApiError('guide_not_found');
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
