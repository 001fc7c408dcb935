import { Router } from 'express';
import { getSender } from '../outbox/install-write.js';
import { listEscalatedQuestionsOfAccount } from './queries.js';
import { askAssistant, escalateQuestion } from './service.js';

export function createQuestionsRouter(context) {
  const router = Router();

  router.post('/assistant/ask', async (request, response) => {
    const sender = getSender(request, request.body.installId);
    response.json(await askAssistant(context, sender, request.body));
  });

  router
    .route('/questions')
    .get(async (request, response) => {
      response.json({
        questions: await listEscalatedQuestionsOfAccount(context.pool, request.account.id),
      });
    })
    .post(async (request, response) => {
      const sender = getSender(request, request.body.installId);
      response.json(await escalateQuestion(context, sender, request.body));
    });

  return router;
}
