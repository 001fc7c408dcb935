import { Router } from 'express';
import { isAwaitingReview } from '../../../domain/install-status.js';
import { getInstallCheckIns } from '../../features/check-ins/service.js';
import { findLatestGuideVersion } from '../../features/guide/queries.js';
import { getAssignedInstall } from '../../features/installs/access.js';
import { getBundle } from '../../features/installs/bundle.js';
import { getBundleDifference } from '../../features/installs/bundle-difference.js';
import { beginPull, getPinnedBundle } from '../../features/installs/pulls.js';
import { listAssignedInstalls } from '../../features/installs/queries.js';
import { getRestoreTime } from '../../features/installs/restore.js';
import { replyToFlag } from '../../features/reviews/flags.js';
import { findQueuePosition } from '../../features/reviews/queue-queries.js';
import { submitInstall } from '../../features/reviews/submit.js';
import { getRequestContext } from '../authentication.js';
import { hasClientVersion, sendIfModified, setVersionTag } from '../entity-tag.js';

export function createInstallsRouter(context) {
  const { pool } = context;
  const router = Router();

  router.get('/installs', async (request, response) => {
    const list = {
      installs: await listAssignedInstalls(
        pool,
        request.account.id,
        request.query.includeCancelled,
      ),
      guideVersion: await findLatestGuideVersion(pool),
      restoredAt: await getRestoreTime(pool),
      serverTime: new Date().toISOString(),
    };
    sendIfModified(request, response, list, 'serverTime');
  });

  router.get('/installs/:id/bundle', async (request, response) => {
    const install = await beginPull(pool, getRequestContext(request, request.params.id));
    if (hasClientVersion(request, install.revision)) {
      setVersionTag(response, install.revision).status(304).end();
      return;
    }
    const bundle = await getPinnedBundle(pool, install);
    setVersionTag(response, bundle.install.revision).json(bundle);
  });

  router.post('/installs/:id/bundle-difference', async (request, response) => {
    const install = await beginPull(pool, getRequestContext(request, request.params.id));
    const bundle = await getBundle(pool, install.id);
    response.json(getBundleDifference(bundle, request.body.digests));
  });

  router.get('/installs/:id/status', async (request, response) => {
    const requestContext = getRequestContext(request, request.params.id);
    const install = await getAssignedInstall(pool, requestContext);
    const { id, status, reviewComment, revision, revisionToken, cancelledAt } = install;
    sendIfModified(request, response, {
      id,
      status,
      reviewComment,
      revision,
      revisionToken,
      isCancelled: cancelledAt !== null,
      queuePosition: isAwaitingReview(status) ? await findQueuePosition(pool, id) : null,
    });
  });

  router.get('/installs/:id/check-ins', async (request, response) => {
    const install = await getAssignedInstall(pool, getRequestContext(request, request.params.id));
    sendIfModified(request, response, await getInstallCheckIns(pool, install.id), 'checkedAt');
  });

  router.post('/installs/:id/submit', async (request, response) => {
    const requestContext = getRequestContext(request, request.params.id);
    response.json(await submitInstall(context, requestContext, request.body));
  });

  router.post('/installs/:id/flags/:flagId/messages', async (request, response) => {
    const requestContext = getRequestContext(request, request.params.id);
    response.json(await replyToFlag(context, requestContext, request.params.flagId, request.body));
  });

  return router;
}
