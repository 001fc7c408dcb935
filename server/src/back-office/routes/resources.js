import { Router } from 'express';
import { findInstall } from '../../features/installs/queries.js';
import { getIntactMediaFile } from '../../features/media/integrity.js';
import { createThumbnail } from '../../features/media/thumbnail.js';
import { IMAGE_KEY } from '../../features/publishing/guide-images.js';
import { requireRecord } from '../../infrastructure/errors.js';

// Images are immutable, so the response is cacheable.
const IMAGE_HEADERS = { 'Cache-Control': 'private, max-age=3600' };
// The media directory can be under a dot directory.
const IMAGE_OPTIONS = { dotfiles: 'allow', headers: IMAGE_HEADERS };

/** Serves the images that pages load, and the install revision that they poll. */
export function createResourceRouter(context) {
  const { pool, mediaStore } = context;

  async function sendMedia({ params }, response) {
    const file = await getIntactMediaFile(context, params.installId, params.mediaId);
    response.type(file.contentType).sendFile(file.filePath, IMAGE_OPTIONS);
  }

  async function sendThumbnail({ params }, response) {
    const { filePath } = await getIntactMediaFile(context, params.installId, params.mediaId);
    response
      .type('jpeg')
      .set(IMAGE_HEADERS)
      .send(await createThumbnail(filePath));
  }

  function sendGuideImage({ params }, response, next) {
    if (!IMAGE_KEY.test(params.key)) return next();
    return response.sendFile(mediaStore.getGuideImagePath(params.key), IMAGE_OPTIONS);
  }

  async function sendRevision({ params }, response) {
    const { revision } = requireRecord(await findInstall(pool, params.installId));
    response.json({ revision });
  }

  return Router()
    .get('/installs/:installId/media/:mediaId', sendMedia)
    .get('/installs/:installId/media/:mediaId/thumbnail', sendThumbnail)
    .get('/installs/:installId/revision', sendRevision)
    .get('/published/images/:key', sendGuideImage);
}
