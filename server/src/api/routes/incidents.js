import { Router } from 'express';
import { saveIncident } from '../../features/incidents/service.js';
import { getRequestContext } from '../authentication.js';

export function createIncidentsRouter(context) {
  return Router().put('/installs/:id/incidents/:incidentId', async (request, response) => {
    const { id, incidentId } = request.params;
    const incident = { ...request.body, id: incidentId };
    response.json(await saveIncident(context, getRequestContext(request, id), incident));
  });
}
