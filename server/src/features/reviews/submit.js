import { evaluateInstall } from '../../../domain/evaluation.js';
import { INSTALL_STATUS, isInstallOpen } from '../../../domain/install-status.js';
import { findSubmitBlockers } from '../../../domain/submit.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { assertNotCancelled } from '../installs/access.js';
import { getBundle } from '../installs/bundle.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { markInstallSubmitted } from '../installs/queries.js';
import { withInstallWrite } from '../installs/write.js';
import { verifyMediaForSubmit } from '../media/integrity.js';
import { listMissingMediaIds } from '../media/queries.js';
import { closeFlags } from './queries.js';

async function assertSubmittable(client, installId, { photoIds, signatureId }) {
  const bundle = await getBundle(client, installId);
  const { signature } = bundle;

  const missingPhotoIds = await listMissingMediaIds(client, installId, photoIds);
  const isSignatureMissing = signature?.id !== signatureId;
  if (missingPhotoIds.length > 0 || isSignatureMissing) {
    throw new AppError('uploads_missing', { missingPhotoIds, isSignatureMissing });
  }

  const blockers = findSubmitBlockers({ evaluation: evaluateInstall(bundle), signature });
  if (blockers.length > 0) {
    throw new AppError('submit_conditions_unmet', { blockers });
  }
}

/** Starts the review. Submitting an install that is already in review or approved does nothing. */
export async function submitInstall(context, requestContext, uploads) {
  await verifyMediaForSubmit(context, requestContext);
  const { accountId, installId } = requestContext;
  const state = await withInstallWrite(context, requestContext, async (write) => {
    const { client, install } = write;
    if (write.isReplay || !isInstallOpen(install.status)) {
      return { status: install.status, reviewComment: install.reviewComment };
    }
    assertNotCancelled(install);
    await assertSubmittable(client, installId, uploads);
    await write.markEdited();
    await markInstallSubmitted(client, installId);
    await closeFlags(client, installId);
    await recordAuditEvent(client, { type: 'submitted', actorId: accountId, installId });
    return { status: INSTALL_STATUS.SUBMITTED, reviewComment: null };
  });
  await publishInstallStatus(context, installId);
  return { id: installId, ...state };
}
