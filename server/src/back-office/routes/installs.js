import { Router } from 'express';
import { listActiveTechnicians, listTechnicians } from '../../features/accounts/list-queries.js';
import { listAuditEventsOfInstall } from '../../features/audit/list-queries.js';
import {
  countInstallsByView,
  getSortOrder,
  listInstalls,
} from '../../features/installs/list-queries.js';
import { listOpenQuestionsOfInstall } from '../../features/questions/list-queries.js';
import {
  canAddDevice,
  canAssign,
  canCancel,
  canRemoveDevice,
} from '../../features/scheduling/rules.js';
import { assignInstall } from '../../features/scheduling/service.js';
import { findSite } from '../../features/sites/queries.js';
import { listSites } from '../../features/sites/search-queries.js';
import { listPlannableTypes } from '../../features/templates/service.js';
import { findPatternWarning } from '../../features/templates/unsafe-patterns.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { getIdempotencyKey, handleForm, redirectWithMessage } from '../forms.js';
import { hasFilters, readInstallQuery, VIEW_PAGES } from '../install-filters.js';
import { installSchema } from '../install-schemas.js';
import { loadInstallView } from '../install-view.js';
import { readListQuery } from '../lists.js';

export function createInstallRouter(context) {
  const { pool } = context;

  /** Without a view in the URL, the list opens on what is due, and a search or filter covers all. */
  async function showList(request, response) {
    const urlQuery = readInstallQuery(request, response);
    const query = { ...urlQuery, view: urlQuery.view ?? (hasFilters(urlQuery) ? 'all' : 'due') };
    const tabViews = Object.keys(VIEW_PAGES).filter(
      (view) => VIEW_PAGES[view].isTab || view === query.view,
    );
    const [page, counts, technicians] = await Promise.all([
      listInstalls(pool, query),
      countInstallsByView(pool, query, tabViews),
      listTechnicians(pool),
    ]);
    response.render('installs/list', {
      page,
      technicians,
      view: query.view,
      tabViews,
      counts,
      sortOrder: getSortOrder(query),
      isFiltered: hasFilters(query),
      VIEW_PAGES,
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
      equipmentTypes: await listPlannableTypes(pool),
      patternWarning: await findPatternWarning(pool),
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
      canAddDevice,
      canAssign,
      canCancel,
      canRemoveDevice,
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
