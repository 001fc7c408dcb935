import { Router } from 'express';
import { z } from 'zod';
import { findAuthorName, listConflicts } from '../../../domain/conflicts.js';
import { evaluateInstall, groupByDeviceId } from '../../../domain/evaluation.js';
import { INSTALL_STATUS, isInstallReturned } from '../../../domain/install-status.js';
import { findChangesSinceSigning, formatAnswer } from '../../../domain/read-back.js';
import { getWireColorHex } from '../../../domain/wiring.js';
import { listInstalls, listReviewQueue } from '../../features/installs/list-queries.js';
import { verifyMediaFiles } from '../../features/media/integrity.js';
import { listReviews } from '../../features/reviews/queries.js';
import { canAdviseOnDevice, findChangesSinceReturn } from '../../features/reviews/rules.js';
import {
  approveInstall,
  flagStep,
  returnInstall,
  withdrawAdvice,
} from '../../features/reviews/service.js';
import { approveWithFollowUp } from '../../features/scheduling/follow-up.js';
import { AppError } from '../../infrastructure/errors.js';
import { createDraftForm, handleForm, redirectWithMessage } from '../forms.js';
import { getInstallTarget, loadInstallView } from '../install-view.js';
import { readListQuery } from '../lists.js';
import {
  getFlagFieldName,
  getOtherFlagFields,
  getTypedComments,
  isFollowUpDeclined,
  parseAdviceForm,
  parseDecisionForm,
} from '../review-form.js';
import { getDevicePage, getReviewUrl } from '../review-pages.js';

const QUEUE_FILTER_SCHEMAS = {
  status: z.literal(INSTALL_STATUS.IN_PROGRESS).nullable().catch(null),
};

const VIEW_FUNCTIONS = {
  canAdviseOnDevice,
  evaluateInstall,
  findAuthorName,
  formatAnswer,
  getFlagFieldName,
  getOtherFlagFields,
  getTypedComments,
  getWireColorHex,
  listConflicts,
};

function redirectToDevice(response, installId, deviceId) {
  response.redirect(303, `${getReviewUrl(installId, deviceId)}#device-${deviceId}`);
}

export function createReviewRouter(context) {
  const { pool } = context;

  async function showQueue(request, response) {
    const query = readListQuery(request, response, QUEUE_FILTER_SCHEMAS);
    const page = await (query.status ? listInstalls(pool, query) : listReviewQueue(pool, query));
    response.render('reviews/queue', { page });
  }

  async function showReview({ params: { installId }, query }, response) {
    await verifyMediaFiles(context, installId);
    const view = await loadInstallView(pool, installId);
    const { bundle, evaluation } = view;
    const lastReview = (await listReviews(pool, installId)).at(-1);
    const lastReturn = isInstallReturned(lastReview?.decision) ? lastReview : null;
    response.render('reviews/review', {
      ...view,
      ...VIEW_FUNCTIONS,
      reviewUrl: query.device ? getReviewUrl(installId, query.device) : `${view.installUrl}/review`,
      devicePage: getDevicePage(view.devices, query.device),
      lastReview,
      lastReturn,
      photosByDeviceId: groupByDeviceId([...bundle.photos, ...bundle.removed.photos]),
      answersByDeviceId: groupByDeviceId([...bundle.answers, ...bundle.removed.answers]),
      flagsByDeviceId: groupByDeviceId(bundle.flags),
      changesSinceReturn: lastReturn ? findChangesSinceReturn(bundle, lastReturn) : [],
      changesSinceSigning: bundle.signature
        ? findChangesSinceSigning(bundle.signature.readBack, evaluation)
        : [],
    });
  }

  /** Previous and Next post the decision form, so that its flags continue on the other page. */
  function changePage(request, response, next) {
    if (!request.body._isPageChange) return next();
    response.locals.form = createDraftForm(request.body);
    return showReview(request, response);
  }

  async function submitDecision(request, response) {
    const { decision, ...fields } = parseDecisionForm(request.body);
    const review = { ...getInstallTarget(request, response), ...fields };
    if (decision === 'return') {
      await returnInstall(context, review);
    } else if (fields.flags.length > 0) {
      throw new AppError('flags_on_approval');
    } else if (isFollowUpDeclined(request.body)) {
      await approveInstall(context, review);
    } else {
      await approveWithFollowUp(context, review);
    }
    const message = decision === 'return' ? 'Returned to the technician.' : 'Install approved.';
    await redirectWithMessage(response, `/office/installs/${review.installId}/review`, message);
  }

  async function submitAdvice(request, response) {
    const advice = { ...getInstallTarget(request, response), ...parseAdviceForm(request.body) };
    await flagStep(context, advice);
    redirectToDevice(response, advice.installId, advice.deviceId);
  }

  async function submitWithdrawal(request, response) {
    const { installId, flagId } = request.params;
    await withdrawAdvice(context, { ...getInstallTarget(request, response), flagId });
    redirectToDevice(response, installId, request.query.device);
  }

  return Router()
    .get('/reviews', showQueue)
    .get('/installs/:installId/review', showReview)
    .post('/installs/:installId/review', changePage, handleForm(submitDecision, showReview))
    .get('/installs/:installId/flags', showReview)
    .post('/installs/:installId/flags', handleForm(submitAdvice, showReview))
    .post('/installs/:installId/flags/:flagId/withdraw', handleForm(submitWithdrawal, showReview));
}
