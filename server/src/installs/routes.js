import { Router } from 'express';
import { findLatestGuideVersion } from '../guide/queries.js';
import { hasClientVersion, setVersionTag } from '../http/entity-tag.js';
import { getSender } from '../outbox/install-write.js';
import { getAssignedInstall } from './access.js';
import { getBundle } from './bundle.js';
import { listAssignedInstalls, updateLastContact } from './queries.js';
import { submitInstall } from './submit.js';

export function createInstallsRouter(context) {
  const { pool } = context;
  const router = Router();

  router.get('/installs', async (request, response) => {
    response.json({
      installs: await listAssignedInstalls(pool, request.account.id),
      guideVersion: await findLatestGuideVersion(pool),
    });
  });

  router.get('/installs/:id/bundle', async (request, response) => {
    const install = await getAssignedInstall(pool, getSender(request, request.params.id));
    await updateLastContact(pool, install.id);
    if (hasClientVersion(request, install.revision)) {
      setVersionTag(response, install.revision).status(304).end();
      return;
    }
    const bundle = await getBundle(pool, install.id);
    setVersionTag(response, bundle.install.revision).json(bundle);
  });

  router.get('/installs/:id/status', async (request, response) => {
    const sender = getSender(request, request.params.id);
    const { id, status, reviewComment, revision } = await getAssignedInstall(pool, sender);
    response.json({ id, status, reviewComment, revision });
  });

  router.post('/installs/:id/submit', async (request, response) => {
    const sender = getSender(request, request.params.id);
    response.json(await submitInstall(context, sender, request.body));
  });

  return router;
}
