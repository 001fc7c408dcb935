import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express, { Router } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import { LIMITS } from '../../domain/limits.js';
import { createAnswersRouter } from '../answers/routes.js';
import { createAuthenticator } from '../auth/access-tokens.js';
import { createSessionRouter } from '../auth/routes.js';
import { createCommissioningRouter } from '../commissioning/routes.js';
import { createDevicesRouter } from '../devices/routes.js';
import { createGuideRouter } from '../guide/routes.js';
import { createInstallsRouter } from '../installs/routes.js';
import { createUploadDiscarder, createUploadReceiver } from '../media/multipart.js';
import { createMediaRouter } from '../media/routes.js';
import { createQuestionsRouter } from '../questions/routes.js';
import { disableCaching } from './cache-control.js';

const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const COMPRESSED_PATHS = ['/installs', '/installs/:id/bundle', '/guide', '/questions'];

/** The JSON API of openapi.yaml. A request is authenticated before its body is read. */
export function createApiRouter(context) {
  const validateRequest = [
    express.json({ limit: LIMITS.jsonBodyBytes }),
    createValidator({
      apiSpec: API_SPEC_PATH,
      ajvFormats: { mode: 'full' },
      fileUploader: false,
      validateSecurity: false,
      validateRequests: { allowUnknownQueryParameters: true },
      validateResponses: context.config.validateResponses ?? false,
    }),
  ];
  const router = Router();

  router.use(disableCaching);
  router.use(createSessionRouter(context, validateRequest));

  router.use(createAuthenticator(context));
  router.post('/media', createUploadReceiver(context));
  router.get(COMPRESSED_PATHS, compression());
  router.use(validateRequest);
  router.get('/me', (request, response) => response.json(request.account));
  router.use(
    createAnswersRouter(context),
    createMediaRouter(context),
    createInstallsRouter(context),
    createDevicesRouter(context),
    createCommissioningRouter(context),
    createGuideRouter(context),
    createQuestionsRouter(context),
  );
  router.use(createUploadDiscarder(context));

  return router;
}
