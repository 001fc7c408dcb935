import { fileURLToPath } from 'node:url';

import ejs from 'ejs';
import express from 'express';

import { EQUIPMENT_LABELS } from '../equipment-labels.js';
import { disableCaching } from '../http/cache-control.js';
import { OfficeError } from '../office-errors.js';
import { capitalizeText, formatCount } from '../text-format.js';
import { showErrorPage } from './error-page.js';
import { EMPTY_FORM } from './forms.js';
import * as labels from './labels.js';
import { MAX_SEARCH_LENGTH } from './lists.js';
import { loadNavigation } from './navigation.js';
import { getReviewUrl } from './review-pages.js';
import { createAccountRoutes } from './routes/accounts.js';
import { createAuditRoutes } from './routes/audit.js';
import { createDownloadRoutes } from './routes/downloads.js';
import { createImportRoutes, parseImportUpload } from './routes/imports.js';
import { createInstallChangeRoutes } from './routes/install-changes.js';
import { createInstallRoutes } from './routes/installs.js';
import { createPublishedRoutes } from './routes/published.js';
import { createQuestionRoutes } from './routes/questions.js';
import { createRegistryRoutes } from './routes/registry.js';
import { createResourceRoutes } from './routes/resources.js';
import { createReviewRoutes } from './routes/reviews.js';
import { createSetPasswordRoutes } from './routes/set-password.js';
import { createSignInRoutes } from './routes/sign-in.js';
import { createSiteRoutes } from './routes/sites.js';
import {
  createSessionMiddleware,
  loadAccount,
  requireAccount,
  requireAdmin,
  verifyCsrfToken,
} from './session.js';
import { holdUnsentForm, keepStaleForm, restoreUnsentForm } from './unsent-form.js';
import * as viewHelpers from './view-helpers.js';

const VIEWS_DIRECTORY = fileURLToPath(new URL('views', import.meta.url));

// A review can post a flag for every step of every device.
const FORM_LIMITS = { limit: '2mb', parameterLimit: 25_000 };

function renderView(filePath, data, callback) {
  ejs.renderFile(filePath, data, { root: VIEWS_DIRECTORY, cache: true }, callback);
}

/** Returns the install team's pages, as a sub-application with its own views. Mount at `/office`. */
export function createBackOfficeRouter(context) {
  const office = express().disable('x-powered-by').enable('view cache');
  office.engine('ejs', renderView).set('view engine', 'ejs').set('views', VIEWS_DIRECTORY);
  Object.assign(office.locals, viewHelpers, labels, {
    capitalizeText,
    EQUIPMENT_LABELS,
    form: EMPTY_FORM,
    formatCount,
    getReviewUrl,
    MAX_SEARCH_LENGTH,
  });

  office.use(disableCaching, express.urlencoded(FORM_LIMITS));
  office.use(createSessionMiddleware(context), loadAccount(context));
  office.use(createSignInRoutes(context), createSetPasswordRoutes(context));

  office.use(holdUnsentForm, requireAccount);
  office.use(createResourceRoutes(context));
  office.use(loadNavigation(context), restoreUnsentForm);
  office.post('/imports/:kind', parseImportUpload);
  office.use(keepStaleForm, verifyCsrfToken);

  office.get('/', (_request, response) => response.redirect('/office/reviews'));
  office.use(createReviewRoutes(context), createDownloadRoutes(context));
  office.use('/imports', createImportRoutes(context));
  office.use('/installs', createInstallRoutes(context), createInstallChangeRoutes(context));
  office.use('/questions', createQuestionRoutes(context));
  office.use('/sites', createSiteRoutes(context));
  office.use('/registry', createRegistryRoutes(context));
  office.use('/published', createPublishedRoutes(context));
  office.use('/accounts', requireAdmin, createAccountRoutes(context));
  office.use('/audit', requireAdmin, createAuditRoutes(context));

  office.use((_request, _response, next) => next(new OfficeError('record_not_found')));
  office.use(showErrorPage);
  return office;
}
