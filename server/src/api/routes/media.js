import { Router } from 'express';
import { parseMediaKey } from '../../../domain/media-key.js';
import {
  deleteMedia,
  getAssignedMediaFile,
  nameSignature,
  saveMedia,
} from '../../features/media/service.js';
import { getRequestContext } from '../authentication.js';
import { sendImage } from '../send-image.js';

export function createMediaRouter(context) {
  const router = Router();

  router.post('/media', async (request, response) => {
    const requestContext = getRequestContext(request, request.body.installId);
    response.json(await saveMedia(context, requestContext, request.body, request.file));
  });

  router
    .route('/media/:key')
    .get(async (request, response) => {
      const { installId, mediaId } = parseMediaKey(request.params.key);
      const requestContext = getRequestContext(request, installId);
      const { filePath, contentType } = await getAssignedMediaFile(
        context,
        requestContext,
        mediaId,
      );
      await sendImage(response, filePath, contentType);
    })
    .delete(async (request, response) => {
      const { installId, mediaId } = parseMediaKey(request.params.key);
      response.json(await deleteMedia(context, getRequestContext(request, installId), mediaId));
    });

  router.put('/media/:key/name', async (request, response) => {
    const { installId, mediaId } = parseMediaKey(request.params.key);
    const requestContext = getRequestContext(request, installId);
    response.json(await nameSignature(context, requestContext, { ...request.body, id: mediaId }));
  });

  return router;
}
