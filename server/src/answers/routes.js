import { Router } from 'express';
import { getSender } from '../outbox/install-write.js';
import { saveAnswers } from './service.js';

export function createAnswersRouter(context) {
  const router = Router();

  router.post('/outbox/answers', async (request, response) => {
    const { installId, items } = request.body;
    response.json(await saveAnswers(context, getSender(request, installId), items));
  });

  return router;
}
