import { Router } from 'express';
import { normalizeText } from '../../../domain/text.js';
import { listAuditEvents, listEventTypes } from '../../features/audit-log/queries.js';
import { describeEvent } from '../labels.js';
import { readListQuery } from '../lists.js';

const COMMAND_LINE_LABEL = 'Command line';

export function createAuditRouter({ pool }) {
  return Router().get('/', async (request, response) => {
    const query = readListQuery(request, response);
    const isMatch = (label) => normalizeText(label).includes(normalizeText(query.search));
    const types = query.search ? await listEventTypes(pool) : [];
    const page = await listAuditEvents(pool, {
      ...query,
      types: types.filter((type) => isMatch(describeEvent(type).label)),
      includesCommandLine: isMatch(COMMAND_LINE_LABEL),
    });
    response.render('audit', { page, COMMAND_LINE_LABEL });
  });
}
