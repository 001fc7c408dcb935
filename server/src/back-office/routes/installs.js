import { Router } from 'express';
import { z } from 'zod';
import { findAccount, listActiveTechnicians } from '../../features/accounts/list-queries.js';
import { listAuditEventsOfInstall } from '../../features/audit/list-queries.js';
import { listInstalls } from '../../features/installs/list-queries.js';
import { listOpenQuestionsOfInstall } from '../../features/questions/list-queries.js';
import { assignInstall } from '../../features/scheduling/service.js';
import { findSite } from '../../features/sites/queries.js';
import { listSites } from '../../features/sites/search.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { getIdempotencyKey, handleForm, redirectWithMessage } from '../forms.js';
import { installSchema } from '../install-schemas.js';
import { loadInstallView } from '../install-view.js';
import { STATUSES } from '../labels.js';
import { readListQuery } from '../lists.js';

const FILTER_SCHEMAS = {
  status: z.enum(Object.keys(STATUSES)).nullable().catch(null),
  technicianId: z.guid().nullable().catch(null),
};

export function createInstallRouter(context) {
  const { pool } = context;

  async function showList(request, response) {
    const query = readListQuery(request, response, FILTER_SCHEMAS);
    response.render('installs/list', {
      page: await listInstalls(pool, query),
      technician: query.technicianId && (await findAccount(pool, query.technicianId)),
    });
  }

  async function showSiteChoice(request, response) {
    const page = await listSites(pool, readListQuery(request, response));
    response.render('installs/choose-site', { page });
  }

  async function showNewInstall(request, response) {
    response.render('installs/new', {
      site: requireRecord(await findSite(pool, request.params.siteId)),
      technicians: await listActiveTechnicians(pool),
      activeInstalls: (await listInstalls(pool, { view: 'active', siteId: request.params.siteId }))
        .rows,
    });
  }

  async function submitInstall(request, response) {
    const plan = installSchema.parse(request.body);
    const { id } = await assignInstall(context, {
      ...plan,
      isDuplicateConfirmed: Boolean(request.body.isDuplicateConfirmed),
      id: getIdempotencyKey(request),
      siteId: request.params.siteId,
      actorId: response.locals.account.id,
    });
    await redirectWithMessage(
      response,
      `/office/installs/${id}`,
      plan.technicianId
        ? 'Install created and assigned.'
        : 'Install created. It has no technician yet.',
    );
  }

  async function showInstall({ params: { installId } }, response) {
    const view = await loadInstallView(pool, installId);
    response.render('installs/overview', {
      ...view,
      events: await listAuditEventsOfInstall(pool, installId),
      openQuestions: await listOpenQuestionsOfInstall(pool, installId),
    });
  }

  return Router()
    .get('/', showList)
    .get('/new', showSiteChoice)
    .get('/new/:siteId', showNewInstall)
    .post('/new/:siteId', handleForm(submitInstall, showNewInstall))
    .get('/:installId', showInstall);
}
