import { Router } from 'express';
import { createSession, endSession, refreshSession } from '../../features/accounts/sessions.js';

/** The JSON operations that need no access token. */
export function createSessionRouter(context, validateRequest) {
  const router = Router();

  router.post('/auth/session', validateRequest, async (request, response) => {
    response.json(await createSession(context, request.body));
  });

  router.post('/auth/refresh', validateRequest, async (request, response) => {
    response.json(await refreshSession(context, request.body.refreshToken));
  });

  router.post('/auth/sign-out', validateRequest, async (request, response) => {
    await endSession(context, request.body.refreshToken);
    response.status(204).end();
  });

  return router;
}
