import { isInstallOpen } from '../../domain/editing.js';
import { evaluateInstall } from '../../domain/evaluation.js';
import { findSubmitBlockers } from '../../domain/submit.js';
import { recordAuditEvent } from '../audit/queries.js';
import { ApiError } from '../errors.js';
import { publishInstallStatus } from '../events/publish.js';
import { listMissingMediaIds } from '../media/queries.js';
import { withInstallWrite } from '../outbox/install-write.js';
import { getBundle } from './bundle.js';
import { markInstallSubmitted } from './queries.js';

async function assertSubmittable(client, installId, { photoIds, signatureId }) {
  const bundle = await getBundle(client, installId);
  const { signature } = bundle;

  const missingPhotoIds = await listMissingMediaIds(client, installId, photoIds);
  const isSignatureMissing = signature?.id !== signatureId;
  if (missingPhotoIds.length > 0 || isSignatureMissing) {
    throw new ApiError('uploads_missing', { missingPhotoIds, isSignatureMissing });
  }

  const blockers = findSubmitBlockers({ evaluation: evaluateInstall(bundle), signature });
  if (blockers.length > 0) {
    throw new ApiError('submit_conditions_unmet', { blockers });
  }
}

/** Starts the review. Submitting an install that is already in review or approved does nothing. */
export async function submitInstall(context, sender, uploads) {
  const { accountId, installId } = sender;
  const state = await withInstallWrite(context, sender, async (write) => {
    const { client, install } = write;
    if (write.isReplay || !isInstallOpen(install.status)) {
      return { status: install.status, reviewComment: install.reviewComment };
    }
    await assertSubmittable(client, installId, uploads);
    await write.markEdited();
    await markInstallSubmitted(client, installId);
    await recordAuditEvent(client, { type: 'submitted', actorId: accountId, installId });
    return { status: 'submitted', reviewComment: null };
  });
  await publishInstallStatus(context, installId);
  return { id: installId, ...state };
}
