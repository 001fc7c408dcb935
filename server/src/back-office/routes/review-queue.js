import { Router } from 'express';
import { z } from 'zod';
import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { listInstalls } from '../../features/installs/list-queries.js';
import { listReviewQueue } from '../../features/reviews/queue-queries.js';
import { createReadyInstallLister } from '../../features/reviews/ready-devices.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { createFilterSchema, readListQuery } from '../lists.js';

const MAX_READY_PAGE_NUMBER = 10_000;
const EMPTY_READY_PAGE = { installs: [], pageNumber: 1, hasNextPage: false };

const FILTER_SCHEMAS = {
  status: createFilterSchema(z.literal(INSTALL_STATUS.IN_PROGRESS)),
  readyPage: createFilterSchema(z.coerce.number().int().positive().max(MAX_READY_PAGE_NUMBER)),
};

export function createReviewQueueRouter(context) {
  const { pool } = context;
  const listReadyInstalls = createReadyInstallLister(context);

  async function showQueue(request, response) {
    const query = readListQuery(request, response, FILTER_SCHEMAS);
    const isWholeQueue = !query.status && !query.search && !query.after;
    const [page, readyPage] = await Promise.all([
      query.status ? listInstalls(pool, query) : listReviewQueue(pool, query),
      isWholeQueue ? listReadyInstalls(query.readyPage ?? 1) : EMPTY_READY_PAGE,
    ]);
    response.render('reviews/queue', { page, readyPage, getFingerprint });
  }

  return Router().get('/reviews', showQueue);
}
