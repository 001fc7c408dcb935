import { Router } from 'express';
import { listEscalatedQuestionsOfAccount } from '../../features/questions/queries.js';
import { askAssistant, escalateQuestion } from '../../features/questions/service.js';
import { getRequestContext } from '../authentication.js';

export function createQuestionsRouter(context) {
  const router = Router();

  router.post('/assistant/ask', async (request, response) => {
    const requestContext = getRequestContext(request, request.body.installId);
    response.json(await askAssistant(context, requestContext, request.body));
  });

  router
    .route('/questions')
    .get(async (request, response) => {
      response.json({
        questions: await listEscalatedQuestionsOfAccount(context.pool, request.account.id),
      });
    })
    .post(async (request, response) => {
      const requestContext = getRequestContext(request, request.body.installId);
      response.json(await escalateQuestion(context, requestContext, request.body));
    });

  return router;
}
