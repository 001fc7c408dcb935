import { Router } from 'express';
import { listAuditEvents } from '../../features/audit/list-queries.js';
import { readListQuery } from '../lists.js';

export function createAuditRouter({ pool }) {
  return Router().get('/', async (request, response) => {
    const page = await listAuditEvents(pool, readListQuery(request, response));
    response.render('audit', { page });
  });
}
