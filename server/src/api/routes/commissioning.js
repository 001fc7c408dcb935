import { Router } from 'express';
import { commissionDevice } from '../../features/commissioning/service.js';
import { getRequestContext } from '../authentication.js';

export function createCommissioningRouter(context) {
  const router = Router();

  router.post('/devices/:id/commission', async (request, response) => {
    const { installId, serial } = request.body;
    const requestContext = getRequestContext(request, installId);
    response.json(
      await commissionDevice(context, requestContext, { deviceId: request.params.id, serial }),
    );
  });

  return router;
}
