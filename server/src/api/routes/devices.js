import { Router } from 'express';
import { deleteDevice } from '../../features/device-removal/service.js';
import { saveDevice } from '../../features/devices/service.js';
import { getRequestContext } from '../authentication.js';

export function createDevicesRouter(context) {
  const router = Router();

  router
    .route('/installs/:id/devices/:deviceId')
    .put(async (request, response) => {
      const { id, deviceId } = request.params;
      const device = { ...request.body, id: deviceId };
      response.json(await saveDevice(context, getRequestContext(request, id), device));
    })
    .delete(async (request, response) => {
      const { id, deviceId } = request.params;
      response.json(await deleteDevice(context, getRequestContext(request, id), deviceId));
    });

  return router;
}
