import { Router } from 'express';
import { parseMediaKey } from '../../domain/media-key.js';
import { sendImage } from '../http/send-image.js';
import { getSender } from '../outbox/install-write.js';
import { deleteMedia, getAssignedMediaFile, saveMedia } from './service.js';

export function createMediaRouter(context) {
  const router = Router();

  router.post('/media', async (request, response) => {
    const sender = getSender(request, request.body.installId);
    response.json(await saveMedia(context, sender, request.body, request.file));
  });

  router
    .route('/media/:key')
    .get(async (request, response) => {
      const { installId, mediaId } = parseMediaKey(request.params.key);
      const sender = getSender(request, installId);
      const { filePath, contentType } = await getAssignedMediaFile(context, sender, mediaId);
      await sendImage(response, filePath, contentType);
    })
    .delete(async (request, response) => {
      const { installId, mediaId } = parseMediaKey(request.params.key);
      response.json(await deleteMedia(context, getSender(request, installId), mediaId));
    });

  return router;
}
