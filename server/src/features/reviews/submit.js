import { evaluateInstall } from '../../../domain/evaluation.js';
import {
  INSTALL_STATUS,
  isInstallInProgress,
  isInstallOpen,
} from '../../../domain/install-status.js';
import { findSubmitBlockers, isSubmitOutdated } from '../../../domain/submit.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { withdrawEarlyDepartures } from '../incidents/queries.js';
import { assertNotCancelled } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { markInstallSubmitted } from '../installs/queries.js';
import { withInstallWrite } from '../installs/write.js';
import { verifyMediaForSubmit } from '../media/integrity.js';
import { listMissingMediaIds } from '../media/queries.js';
import { closeFlags } from './queries.js';

/** A damaged image stops only a first submit, when the technician can still take it again. */
function findDamageError({ install, photos, signature }) {
  if (!isInstallInProgress(install.status)) return null;
  const missingPhotoIds = photos.filter((photo) => photo.isDamaged).map(({ id }) => id);
  const isSignatureMissing = Boolean(signature?.isDamaged);
  return missingPhotoIds.length > 0 || isSignatureMissing
    ? new AppError('uploads_missing', { missingPhotoIds, isSignatureMissing })
    : null;
}

async function findSubmitError(client, bundle, { photoIds, signatureId, reviewedAt }) {
  const { install, signature } = bundle;
  if (isSubmitOutdated(install, reviewedAt)) {
    return new AppError('submit_outdated', { reviewedAt: install.reviewedAt });
  }

  const missingPhotoIds = await listMissingMediaIds(client, install.id, photoIds);
  const isSignatureMissing =
    (await listMissingMediaIds(client, install.id, [signatureId])).length > 0;
  if (missingPhotoIds.length > 0 || isSignatureMissing) {
    return new AppError('uploads_missing', { missingPhotoIds, isSignatureMissing });
  }
  if (signature && signature.id !== signatureId) return new AppError('signature_replaced');

  const blockers = findSubmitBlockers({ evaluation: evaluateInstall(bundle), signature });
  return blockers.length > 0 ? new AppError('submit_conditions_unmet', { blockers }) : null;
}

async function applySubmit({ client, install, isReplay, markEdited }, accountId, request) {
  const unchanged = { status: install.status, reviewComment: install.reviewComment };
  if (!isInstallOpen(install.status)) return unchanged;

  const installId = install.id;
  const isRejectionFinal = request.reviewedAt !== undefined;
  const bundle = await getBundle(client, installId);
  // The first attempt either started a review that has since ended, or was rejected.
  if (isReplay && (!isRejectionFinal || isSubmitOutdated(bundle.install, request.reviewedAt))) {
    return unchanged;
  }
  assertNotCancelled(install);
  const error =
    findDamageError(bundle) ??
    (await findSubmitError(client, bundle, request)) ??
    (isReplay ? new AppError('submit_already_rejected') : null);
  if (error && !isRejectionFinal) throw error;
  // Returning the error commits the item's id, so that a delayed copy cannot start a review.
  if (error) return { error };

  await markEdited();
  await markInstallSubmitted(client, installId);
  await closeFlags(client, installId);
  await withdrawEarlyDepartures(client, installId);
  await recordAuditEvent(client, { type: 'submitted', actorId: accountId, installId });
  return { status: INSTALL_STATUS.SUBMITTED, reviewComment: null };
}

/**
 * Starts the review. Submitting an install that is already in review or approved does nothing.
 * @param {object} request the API's SubmitRequest
 */
export async function submitInstall(context, requestContext, request) {
  await verifyMediaForSubmit(context, requestContext);
  const { accountId, installId } = requestContext;
  const { error, ...state } = await withInstallWrite(context, requestContext, (write) =>
    applySubmit(write, accountId, request),
  );
  if (error) throw error;
  await publishInstallStatus(context, installId);
  return { id: installId, ...state };
}
