import cors from 'cors';
import express from 'express';
import { handleError } from './api/error-handler.js';
import { createApiRouter } from './api/router.js';
import { createHealthRouter } from './api/routes/health.js';
import { createSignInPageRouter } from './api/sign-in-page.js';
import { createAssetsRouter } from './back-office/assets.js';
import { createBackOfficeRouter } from './back-office/router.js';
import { AppError } from './infrastructure/errors.js';
import { createRequestLogger } from './infrastructure/http/request-logger.js';
import { createSecurityHeaders } from './infrastructure/http/security-headers.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function rejectUnknownPath() {
  throw new AppError('not_found');
}

export function createApp(context) {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // The routes that a phone polls set their own ETags. Hashing every other response would be wasted.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use('/auth/authorize', createSignInPageRouter(context));
  app.use(createSecurityHeaders(config));

  app.get('/', (_request, response) => response.redirect('/office'));
  app.use('/assets', createAssetsRouter(), rejectUnknownPath);
  app.use('/office', createBackOfficeRouter(context));

  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: ['ETag', 'Server-Time', 'X-Request-Id'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(createHealthRouter(context));
  app.use(createApiRouter(context));
  app.use(rejectUnknownPath);
  app.use(handleError);
  return app;
}
