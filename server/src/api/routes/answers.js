import { Router } from 'express';
import { saveAnswers } from '../../features/answers/service.js';
import { getRequestContext } from '../authentication.js';

export function createAnswersRouter(context) {
  const router = Router();

  router.post('/outbox/answers', async (request, response) => {
    const { installId, items } = request.body;
    response.json(await saveAnswers(context, getRequestContext(request, installId), items));
  });

  return router;
}
