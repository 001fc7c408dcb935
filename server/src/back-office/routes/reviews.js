import { Router } from 'express';
import { z } from 'zod';
import { findAuthorName } from '../../../domain/conflicts.js';
import { formatAnswer } from '../../../domain/read-back.js';
import { getWireColorHex } from '../../../domain/wiring.js';
import { findInstallSummary } from '../../features/installs/list-queries.js';
import { verifyMediaFiles } from '../../features/media/integrity.js';
import { clearDevice, withdrawClearance } from '../../features/reviews/clearances.js';
import { addToReturn, sendAdvice, withdrawAdvice } from '../../features/reviews/flags.js';
import { findNextReviewId } from '../../features/reviews/queue-queries.js';
import {
  canAdviseOnDevice,
  getDeviceFingerprint,
  isDeviceComplete,
} from '../../features/reviews/rules.js';
import { approveInstall, returnInstall } from '../../features/reviews/service.js';
import { approveWithFollowUp } from '../../features/scheduling/follow-up.js';
import { hasActiveTechnician } from '../../features/scheduling/rules.js';
import { capitalizeText } from '../../infrastructure/text-format.js';
import { listConflictViews } from '../conflict-view.js';
import { handleForm, redirectWithMessage } from '../forms.js';
import { getInstallTarget } from '../install-view.js';
import {
  getDraftKey,
  getFlagKey,
  getFlagLabel,
  getFlagScope,
  isFollowUpDeclined,
  listTypedFlags,
  parseComment,
  parseDecisionForm,
  parseFlags,
} from '../review-form.js';
import { getReviewUrl } from '../review-pages.js';
import { loadReviewView } from '../review-view.js';

const VIEW_FUNCTIONS = {
  canAdviseOnDevice,
  findAuthorName,
  formatAnswer,
  getDeviceFingerprint,
  getDraftKey,
  getFlagKey,
  getFlagLabel,
  getFlagScope,
  getWireColorHex,
  hasActiveTechnician,
  isDeviceComplete,
  listConflictViews,
  listTypedFlags,
};

const submittedAtSchema = z.iso.datetime().optional().catch(undefined);
const clearanceSchema = z.object({ deviceId: z.guid(), fingerprint: z.string().optional() });

/** Returns the query of a link within one review, which stays tied to the submission that it began on. */
function getPageQuery(deviceId, submittedAt) {
  return new URLSearchParams({ device: deviceId, ...(submittedAt && { submittedAt }) });
}

/** Redirects to a device, or to the top of the review when `deviceId` is empty. */
function redirectToDevice({ params, query }, response, deviceId) {
  const pageQuery = getPageQuery(deviceId, submittedAtSchema.parse(query.submittedAt));
  const fragment = deviceId ? `#device-${deviceId}` : '';
  response.redirect(303, `/office/installs/${params.installId}/review?${pageQuery}${fragment}`);
}

/** Returns the query that makes the next page discard the browser's copy of the posted form. */
function getSentQuery({ installId, actorId }) {
  return new URLSearchParams({ sent: getDraftKey(actorId, installId) });
}

function describeReturn(install) {
  return hasActiveTechnician(install)
    ? 'returned to the technician'
    : 'returned, and needs a technician';
}

export function createReviewRouter(context) {
  const { pool } = context;

  async function showReview({ params: { installId }, query }, response) {
    await verifyMediaFiles(context, installId);
    const view = await loadReviewView(pool, installId, query.device);
    const { form } = response.locals;
    // Once a conflict has been reported, the page is tied to the current submission.
    const begunOn =
      form?.status === 409 ? undefined : (form?.values.submittedAt ?? query.submittedAt);
    const submittedAt = submittedAtSchema.parse(begunOn) ?? view.install.submittedAt?.toISOString();
    response.render('reviews/review', {
      ...view,
      ...VIEW_FUNCTIONS,
      submittedAt,
      reviewUrl: query.device ? getReviewUrl(installId, query.device) : `${view.installUrl}/review`,
      getPageQuery: (deviceId) => getPageQuery(deviceId, submittedAt),
    });
  }

  function applyDecision(body, { isReturn, ...review }) {
    if (isReturn) return returnInstall(context, review);
    return (isFollowUpDeclined(body) ? approveInstall : approveWithFollowUp)(context, review);
  }

  async function redirectToNextReview(response, target, message) {
    const nextId = await findNextReviewId(pool, target.actorId);
    const path = nextId ? `/office/installs/${nextId}/review` : '/office/reviews';
    await redirectWithMessage(response, `${path}?${getSentQuery(target)}`, message);
  }

  function redirectToReview(response, target, message) {
    const url = `/office/installs/${target.installId}/review?${getSentQuery(target)}`;
    return redirectWithMessage(response, url, message);
  }

  async function submitDecision(request, response) {
    const target = getInstallTarget(request, response);
    const { opensNext, ...decision } = parseDecisionForm(request.body);
    await applyDecision(request.body, { ...target, ...decision });
    const install = await findInstallSummary(pool, target.installId);
    const outcome = decision.isReturn ? describeReturn(install) : 'approved';
    if (opensNext)
      return redirectToNextReview(response, target, `${install.siteName} is ${outcome}.`);
    const message = decision.isReturn ? `${capitalizeText(outcome)}.` : 'Install approved.';
    return redirectToReview(response, target, message);
  }

  async function submitAdvice(request, response) {
    const target = getInstallTarget(request, response);
    const flags = parseFlags(request.body);
    await sendAdvice(context, { ...target, flags });
    const { deviceId } = flags.at(-1);
    const url = `${getReviewUrl(target.installId, deviceId)}&${getSentQuery(target)}`;
    response.redirect(303, `${url}#device-${deviceId}`);
  }

  async function submitAddition(request, response) {
    const target = getInstallTarget(request, response);
    const addition = { flags: parseFlags(request.body), comment: parseComment(request.body) };
    await addToReturn(context, { ...target, ...addition });
    await redirectToReview(response, target, 'Added to the return.');
  }

  async function submitWithdrawal(request, response) {
    const { flagId } = request.params;
    await withdrawAdvice(context, { ...getInstallTarget(request, response), flagId });
    redirectToDevice(request, response, request.query.device);
  }

  async function submitClearance(request, response) {
    const clearance = clearanceSchema.parse(request.body);
    await clearDevice(context, { ...getInstallTarget(request, response), ...clearance });
    redirectToDevice(request, response, z.guid().catch('').parse(request.body.nextDeviceId));
  }

  async function submitClearanceWithdrawal(request, response) {
    const { deviceId } = clearanceSchema.parse(request.body);
    await withdrawClearance(context, { ...getInstallTarget(request, response), deviceId });
    redirectToDevice(request, response, deviceId);
  }

  const submitFunctionsByPath = {
    review: submitDecision,
    flags: submitAdvice,
    'flags/:flagId/withdraw': submitWithdrawal,
    'return-flags': submitAddition,
    clearances: submitClearance,
    'clearances/withdraw': submitClearanceWithdrawal,
  };
  const router = Router();
  // A rejected post shows the review at the post's URL, so that URL can be opened again.
  for (const [path, submitForm] of Object.entries(submitFunctionsByPath)) {
    router
      .route(`/installs/:installId/${path}`)
      .get(showReview)
      .post(handleForm(submitForm, showReview));
  }
  return router;
}
