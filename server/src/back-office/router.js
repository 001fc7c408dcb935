import { fileURLToPath } from 'node:url';
import ejs from 'ejs';
import express from 'express';
import * as installStatus from '../../domain/install-status.js';
import { formatAddress, formatLocality } from '../../domain/site.js';
import { MAX_COUNT } from '../features/installs/list-queries.js';
import { AppError } from '../infrastructure/errors.js';
import { disableCaching } from '../infrastructure/http/cache-control.js';
import { describeReadBackChange, EQUIPMENT_LABELS } from '../infrastructure/labels.js';
import { capitalizeText, formatCount } from '../infrastructure/text-format.js';
import { ASSETS_PATH } from './assets.js';
import { showErrorPage } from './error-page.js';
import { EMPTY_FORM } from './forms.js';
import * as labels from './labels.js';
import { MAX_SEARCH_LENGTH } from './lists.js';
import { createCountsHandler, createNavigationLoader } from './navigation.js';
import { parseReplyUpload } from './reply-form.js';
import { getReviewUrl } from './review-pages.js';
import { createAccountRouter } from './routes/accounts.js';
import { createApiKeyRouter } from './routes/api-keys.js';
import { createAuditRouter } from './routes/audit.js';
import { createBulkChangeRouter } from './routes/bulk-changes.js';
import { createDownloadRouter } from './routes/downloads.js';
import { createDraftRouter } from './routes/drafts.js';
import { createFlagReasonRouter } from './routes/flag-reasons.js';
import { createImportRouter, parseImportUpload } from './routes/imports.js';
import { createInstallChangeRouter } from './routes/install-changes.js';
import { createInstallRouter } from './routes/installs.js';
import { createOverviewRouter } from './routes/overview.js';
import { createPresenceRouter } from './routes/presence.js';
import { createPublishedRouter } from './routes/published.js';
import { createQuestionRouter } from './routes/questions.js';
import { createRegistryRouter } from './routes/registry.js';
import { createResourceRouter } from './routes/resources.js';
import { createReviewQueueRouter } from './routes/review-queue.js';
import { createReviewRouter } from './routes/reviews.js';
import { createSetPasswordRouter } from './routes/set-password.js';
import { createSignInRouter } from './routes/sign-in.js';
import { createSiteRouter } from './routes/sites.js';
import {
  createAccountLoader,
  createSessionMiddleware,
  requireAccount,
  requireAdmin,
  verifyCsrfToken,
} from './session.js';
import { preserveFormValues, preserveStaleFormValues, restoreFormValues } from './unsent-form.js';
import * as viewHelpers from './view-helpers.js';

const VIEWS_DIRECTORY = fileURLToPath(new URL('views', import.meta.url));

// A review can post a flag for every step of every device.
const FORM_LIMITS = { limit: '2mb', parameterLimit: 25_000 };

function renderView(filePath, data, callback) {
  ejs.renderFile(filePath, data, { root: VIEWS_DIRECTORY, cache: true }, callback);
}

/** Express leaves `request.body` undefined when the request has no form. */
function setDefaultBody(request, _response, next) {
  request.body ??= {};
  next();
}

/** Returns the install team's pages, as a sub-application with its own views. Mount at `/office`. */
export function createBackOfficeRouter(context) {
  const office = express().disable('x-powered-by').enable('view cache');
  office.engine('ejs', renderView).set('view engine', 'ejs').set('views', VIEWS_DIRECTORY);
  Object.assign(office.locals, viewHelpers, labels, installStatus, {
    ASSETS_PATH,
    capitalizeText,
    describeReadBackChange,
    EQUIPMENT_LABELS,
    form: EMPTY_FORM,
    formatAddress,
    formatCount,
    formatLocality,
    getReviewUrl,
    MAX_COUNT,
    MAX_SEARCH_LENGTH,
  });

  office.use(disableCaching, express.urlencoded(FORM_LIMITS), setDefaultBody);
  office.use(createSessionMiddleware(context), createAccountLoader(context));
  office.use(createSignInRouter(context), createSetPasswordRouter(context));

  office.post('/questions/:installId/:questionId', parseReplyUpload);
  office.use(preserveFormValues, requireAccount);
  office.use(createResourceRouter(context), createPresenceRouter(context));
  office.get('/counts', createCountsHandler(context));
  office.use(createNavigationLoader(context), restoreFormValues);
  office.post('/imports/:kind', parseImportUpload);
  office.use(preserveStaleFormValues, verifyCsrfToken);

  office.use(createOverviewRouter(context));
  office.use(createReviewQueueRouter(context), createReviewRouter(context));
  office.use(createDownloadRouter(context));
  office.use('/imports', createImportRouter(context));
  office.use('/installs/bulk', createBulkChangeRouter(context));
  office.use('/installs', createInstallRouter(context), createInstallChangeRouter(context));
  office.use('/questions', createQuestionRouter(context));
  office.use('/sites', createSiteRouter(context));
  office.use('/registry', createRegistryRouter(context));
  office.use('/published', createPublishedRouter(context));
  office.use('/drafts', requireAdmin, createDraftRouter(context));
  office.use('/flag-reasons', requireAdmin, createFlagReasonRouter(context));
  office.use('/accounts', requireAdmin, createAccountRouter(context));
  office.use('/api-keys', requireAdmin, createApiKeyRouter(context));
  office.use('/audit', requireAdmin, createAuditRouter(context));

  office.use((_request, _response, next) => next(new AppError('record_not_found')));
  office.use(showErrorPage);
  return office;
}
