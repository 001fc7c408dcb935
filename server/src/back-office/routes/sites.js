import { Router } from 'express';
import { z } from 'zod';
import { listInstalls } from '../../features/installs/list-queries.js';
import { updateSite } from '../../features/scheduling/site-changes.js';
import { findSite } from '../../features/sites/queries.js';
import { listSites } from '../../features/sites/search-queries.js';
import { createSite, isDialable, SITE_LIMITS } from '../../features/sites/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { createOptionalTextSchema, createRequiredTextSchema } from '../form-schemas.js';
import { getShownValues, handleForm, redirectWithMessage, UNCHANGED_MESSAGE } from '../forms.js';
import { readListQuery } from '../lists.js';

const siteSchema = z.object({
  name: createRequiredTextSchema(SITE_LIMITS.name, 'Enter the site’s name.'),
  addressLine: createRequiredTextSchema(SITE_LIMITS.addressLine, 'Enter the street address.'),
  city: createRequiredTextSchema(SITE_LIMITS.city, 'Enter the city.'),
  state: createOptionalTextSchema(SITE_LIMITS.state),
  postalCode: createOptionalTextSchema(SITE_LIMITS.postalCode),
  storeNumber: createOptionalTextSchema(SITE_LIMITS.storeNumber),
  contactName: createRequiredTextSchema(SITE_LIMITS.contactName, 'Enter a contact’s name.'),
  contactPhone: createOptionalTextSchema(SITE_LIMITS.contactPhone).refine(
    (phone) => phone === null || isDialable(phone),
    'Enter a number that can be dialled, such as +1 253 555 0142.',
  ),
  accessNotes: createOptionalTextSchema(SITE_LIMITS.accessNotes),
});

export function createSiteRouter(context) {
  const { pool } = context;

  async function showList(request, response) {
    const page = await listSites(pool, readListQuery(request, response));
    response.render('sites/list', { page });
  }

  function showNewSite(_request, response) {
    response.render('sites/form', { site: {} });
  }

  async function submitNewSite(request, response) {
    const actorId = response.locals.account.id;
    const { id } = await createSite(context, { ...siteSchema.parse(request.body), actorId });
    const url =
      request.query.next === 'install' ? `/office/installs/new/${id}` : `/office/sites/${id}`;
    await redirectWithMessage(response, url, 'Site created.');
  }

  async function showSite(request, response) {
    const site = requireRecord(await findSite(pool, request.params.siteId));
    const page = await listInstalls(pool, { ...readListQuery(request, response), siteId: site.id });
    response.render('sites/show', { site, page });
  }

  async function showEditSite({ params }, response) {
    response.render('sites/form', { site: requireRecord(await findSite(pool, params.siteId)) });
  }

  async function submitSiteChanges(request, response) {
    const { siteId } = request.params;
    const isChanged = await updateSite(context, {
      ...siteSchema.parse(request.body),
      siteId,
      actorId: response.locals.account.id,
      shownValues: getShownValues(request),
    });
    await redirectWithMessage(
      response,
      `/office/sites/${siteId}`,
      isChanged ? 'Site saved.' : UNCHANGED_MESSAGE,
    );
  }

  return Router()
    .get('/', showList)
    .get('/new', showNewSite)
    .post('/new', handleForm(submitNewSite, showNewSite))
    .get('/:siteId', showSite)
    .get('/:siteId/edit', showEditSite)
    .post('/:siteId/edit', handleForm(submitSiteChanges, showEditSite));
}
