import { Router } from 'express';
import { z } from 'zod';
import { findAccount } from '../../features/accounts/list-queries.js';
import { findFlagReason } from '../../features/flag-reasons/queries.js';
import { listDecisions } from '../../features/overview/decision-queries.js';
import { listFlagsOfReason } from '../../features/overview/flag-reason-queries.js';
import { getOverview } from '../../features/overview/service.js';
import { getSetupProgress } from '../../features/overview/setup-queries.js';
import { findLatestTemplate } from '../../features/templates/queries.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { findPatternWarning } from '../../features/templates/unsafe-patterns.js';
import { createFilterSchema, readListQuery } from '../lists.js';

const WEEK_COUNTS = [2, 6, 13, 26];
const DEFAULT_WEEK_COUNT = 6;

const weekCountSchema = z.coerce.number().pipe(z.literal(WEEK_COUNTS)).catch(DEFAULT_WEEK_COUNT);
const flagSchema = z.stringbool().catch(false);

const DECISION_FILTER_SCHEMAS = {
  weekCount: weekCountSchema,
  isFirst: flagSchema,
  hasNoFirm: flagSchema,
  technicianId: createFilterSchema(z.guid()),
  firm: createFilterSchema(z.string()),
  stepId: createFilterSchema(z.string()),
};

export function createOverviewRouter(context) {
  const { pool } = context;

  async function showOverview({ query }, response) {
    const weekCount = weekCountSchema.parse(query.weekCount);
    const overview = await getOverview(context, { today: response.locals.today, weekCount });
    const setupProgress = await getSetupProgress(pool);
    const patternWarning = await findPatternWarning(pool);
    response.render('overview/show', {
      ...overview,
      patternWarning,
      setupProgress,
      weekCount,
      WEEK_COUNTS,
    });
  }

  async function showDecisions(request, response) {
    const query = readListQuery(request, response, DECISION_FILTER_SCHEMAS);
    const template = query.stepId && (await findLatestTemplate(pool));
    response.render('overview/decisions', {
      page: await listDecisions(pool, query),
      technician: query.technicianId && (await findAccount(pool, query.technicianId)),
      step: template?.steps?.find(({ id }) => id === query.stepId),
    });
  }

  async function showFlags(request, response) {
    const reason = requireRecord(await findFlagReason(pool, request.params.reasonId));
    const query = readListQuery(request, response, { weekCount: weekCountSchema });
    const page = await listFlagsOfReason(pool, { ...query, reasonId: reason.id });
    response.render('overview/flags', { page, reason });
  }

  return Router()
    .get('/', showOverview)
    .get('/overview/decisions', showDecisions)
    .get('/overview/flags/:reasonId', showFlags);
}
