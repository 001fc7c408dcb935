import express from 'express';
import { z } from 'zod';

import { groupByDeviceId } from '../../../domain/evaluation.js';
import { buildReadBack, diffReadBacks, formatAnswer } from '../../../domain/read-back.js';
import { getWireColorHex } from '../../../domain/wiring.js';
import { listInstalls, listReviewQueue } from '../../assignments/list-queries.js';
import { OfficeError } from '../../office-errors.js';
import { listReviews } from '../../reviews/queries.js';
import { canAdviseOnDevice, findChangesSinceReturn } from '../../reviews/rules.js';
import { approveInstall, flagStep, returnInstall } from '../../reviews/service.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { getInstallTarget, loadInstallView } from '../install-view.js';
import { readListQuery } from '../lists.js';
import {
  getFlagFieldName,
  getTypedComments,
  parseAdviceForm,
  parseDecisionForm,
} from '../review-form.js';

const QUEUE_FILTER_SCHEMAS = { status: z.literal('in_progress').nullable().catch(null) };

const VIEW_FUNCTIONS = {
  canAdviseOnDevice,
  formatAnswer,
  getFlagFieldName,
  getTypedComments,
  getWireColorHex,
};

export function createReviewRoutes(context) {
  const { pool } = context;

  async function showQueue(request, response) {
    const query = readListQuery(request, response, QUEUE_FILTER_SCHEMAS);
    const page = await (query.status ? listInstalls(pool, query) : listReviewQueue(pool, query));
    response.render('reviews/queue', { page });
  }

  async function showReview({ params: { installId } }, response) {
    const view = await loadInstallView(pool, installId);
    const { bundle, evaluation } = view;
    const lastReview = (await listReviews(pool, installId)).at(-1);
    const lastReturn = lastReview?.decision === 'returned' ? lastReview : null;
    response.render('reviews/review', {
      ...view,
      ...VIEW_FUNCTIONS,
      lastReview,
      lastReturn,
      photosByDeviceId: groupByDeviceId(bundle.photos),
      flagsByDeviceId: groupByDeviceId(bundle.flags),
      changesSinceReturn: lastReturn ? findChangesSinceReturn(bundle, lastReturn) : [],
      changesSinceSigning: bundle.signature
        ? diffReadBacks(bundle.signature.readBack, buildReadBack(evaluation))
        : [],
    });
  }

  async function submitDecision(request, response) {
    const { decision, ...fields } = parseDecisionForm(request.body);
    const review = { ...getInstallTarget(request, response), ...fields };
    if (decision === 'return') {
      await returnInstall(context, review);
    } else if (fields.flags.length > 0) {
      throw new OfficeError('flags_on_approval');
    } else {
      await approveInstall(context, review);
    }
    const message = decision === 'return' ? 'Returned to the technician.' : 'Install approved.';
    redirectWithMessage(response, `/office/installs/${review.installId}/review`, message);
  }

  async function submitAdvice(request, response) {
    const advice = { ...getInstallTarget(request, response), ...parseAdviceForm(request.body) };
    await flagStep(context, advice);
    response.redirect(303, `/office/installs/${advice.installId}/review#device-${advice.deviceId}`);
  }

  return express
    .Router()
    .get('/reviews', showQueue)
    .get('/installs/:installId/review', showReview)
    .post('/installs/:installId/review', handleForm(submitDecision, showReview))
    .post('/installs/:installId/flags', handleForm(submitAdvice, showReview));
}
