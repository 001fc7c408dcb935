import { Router } from 'express';
import { getSender } from '../outbox/install-write.js';
import { commissionDevice } from './service.js';

export function createCommissioningRouter(context) {
  const router = Router();

  router.post('/devices/:id/commission', async (request, response) => {
    const { installId, serial } = request.body;
    const sender = getSender(request, installId);
    response.json(await commissionDevice(context, sender, { deviceId: request.params.id, serial }));
  });

  return router;
}
