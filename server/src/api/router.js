import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express, { Router } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import { LIMITS } from '../../domain/limits.js';
import { disableCaching } from '../infrastructure/http/cache-control.js';
import { createAuthenticator } from './authentication.js';
import { createUploadDiscarder, createUploadReceiver } from './multipart.js';
import { createAnswersRouter } from './routes/answers.js';
import { createCommissioningRouter } from './routes/commissioning.js';
import { createDevicesRouter } from './routes/devices.js';
import { createGuideRouter } from './routes/guide.js';
import { createIncidentsRouter } from './routes/incidents.js';
import { createInstallsRouter } from './routes/installs.js';
import { createMediaRouter } from './routes/media.js';
import { createPlatformRouter } from './routes/platform.js';
import { createQuestionsRouter } from './routes/questions.js';
import { createSessionRouter } from './routes/sessions.js';

const API_SPEC_PATH = fileURLToPath(new URL('../../openapi.yaml', import.meta.url));
const COMPRESSED_PATHS = ['/installs', '/installs/:id/bundle', '/guide', '/questions'];

const validatorsByMode = new Map();

/** A validator holds only compiled schemas, which are slow to build, so a process builds it once. */
function getValidator({ validateResponses = false }) {
  if (!validatorsByMode.has(validateResponses)) {
    const validator = createValidator({
      apiSpec: API_SPEC_PATH,
      ajvFormats: { mode: 'full' },
      fileUploader: false,
      validateSecurity: false,
      validateRequests: { allowUnknownQueryParameters: true },
      validateResponses,
    });
    validatorsByMode.set(validateResponses, validator);
  }
  return validatorsByMode.get(validateResponses);
}

/** The JSON API of openapi.yaml. A request is authenticated before its body is read. */
export function createApiRouter(context) {
  const validateRequest = [
    express.json({ limit: LIMITS.jsonBodyBytes }),
    getValidator(context.config),
  ];
  const router = Router();

  router.use(disableCaching);
  router.use(createSessionRouter(context, validateRequest));
  router.use('/platform', createPlatformRouter(context, validateRequest));

  router.use(createAuthenticator(context));
  router.post('/media', createUploadReceiver(context));
  router.get(COMPRESSED_PATHS, compression());
  router.post('/installs/:id/bundle-difference', compression());
  router.use(validateRequest);
  router.get('/me', (request, response) => response.json(request.account));
  router.use(
    createAnswersRouter(context),
    createMediaRouter(context),
    createInstallsRouter(context),
    createDevicesRouter(context),
    createCommissioningRouter(context),
    createIncidentsRouter(context),
    createGuideRouter(context),
    createQuestionsRouter(context),
  );
  router.use(createUploadDiscarder(context));

  return router;
}
