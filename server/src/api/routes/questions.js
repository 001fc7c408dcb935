import { Router } from 'express';
import { markReplyRead, sendMessage } from '../../features/questions/messages.js';
import { getQuestionList } from '../../features/questions/queries.js';
import { askAssistant, escalateQuestion } from '../../features/questions/service.js';
import { getRequestContext } from '../authentication.js';
import { sendIfModified } from '../entity-tag.js';

export function createQuestionsRouter(context) {
  const router = Router();

  router.post('/assistant/ask', async (request, response) => {
    const requestContext = getRequestContext(request, request.body.installId);
    response.json(await askAssistant(context, requestContext, request.body));
  });

  router
    .route('/questions')
    .get(async (request, response) => {
      sendIfModified(request, response, await getQuestionList(context.pool, request.account.id));
    })
    .post(async (request, response) => {
      const requestContext = getRequestContext(request, request.body.installId);
      response.json(await escalateQuestion(context, requestContext, request.body));
    });

  router.post('/questions/:questionId/messages', async (request, response) => {
    const requestContext = getRequestContext(request, request.body.installId);
    response.json(
      await sendMessage(context, requestContext, request.params.questionId, request.body),
    );
  });

  router.put('/questions/:questionId/read', async (request, response) => {
    const { installId, repliedAt } = request.body;
    const { questionId } = request.params;
    await markReplyRead(context, getRequestContext(request, installId), { questionId, repliedAt });
    response.json({ installId, repliedAt });
  });

  return router;
}
