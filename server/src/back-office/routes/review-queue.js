import { Router } from 'express';
import { z } from 'zod';
import { INSTALL_STATUS } from '../../../domain/install-status.js';
import { listInstalls } from '../../features/installs/list-queries.js';
import { listReviewQueue } from '../../features/reviews/queue-queries.js';
import { createReadyInstallLister } from '../../features/reviews/ready-devices.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { createFilterSchema, readListQuery } from '../lists.js';

const FILTER_SCHEMAS = { status: createFilterSchema(z.literal(INSTALL_STATUS.IN_PROGRESS)) };

export function createReviewQueueRouter(context) {
  const { pool } = context;
  const listReadyInstalls = createReadyInstallLister(context);

  async function showQueue(request, response) {
    const query = readListQuery(request, response, FILTER_SCHEMAS);
    const isWholeQueue = !query.status && !query.search && !query.after;
    const [page, { readyInstalls, hasMore }] = await Promise.all([
      query.status ? listInstalls(pool, query) : listReviewQueue(pool, query),
      isWholeQueue ? listReadyInstalls() : { readyInstalls: [], hasMore: false },
    ]);
    response.render('reviews/queue', {
      page,
      readyInstalls,
      hasMoreInProgress: hasMore,
      getFingerprint,
    });
  }

  return Router().get('/reviews', showQueue);
}
