import { Router } from 'express';
import { getSender } from '../outbox/install-write.js';
import { deleteDevice, saveDevice } from './service.js';

export function createDevicesRouter(context) {
  const router = Router();

  router
    .route('/installs/:id/devices/:deviceId')
    .put(async (request, response) => {
      const { id, deviceId } = request.params;
      const device = { ...request.body, id: deviceId };
      response.json(await saveDevice(context, getSender(request, id), device));
    })
    .delete(async (request, response) => {
      const { id, deviceId } = request.params;
      response.json(await deleteDevice(context, getSender(request, id), deviceId));
    });

  return router;
}
