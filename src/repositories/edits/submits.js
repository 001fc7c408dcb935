import { isSelfResolving } from '@domain/submit.js';

import { createCodedError, serializeError } from '../errors.js';
import { assertInstallEditable } from './guards.js';
import { getSubmitBlockers } from '../readModels/localEvaluation.js';
import { getDeviceViews, getSignature } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import {
  findSubmitRecord,
  getEditChanges,
  getRecordRemovals,
  RECORD_IDS,
} from '../storage/records.js';
import { getBundle, putRow } from '../storage/tables.js';
import { getSyncedChanges } from './outbox.js';
import { applyManagerNameDraft } from './signatures.js';

/**
 * Queues the submit, with the media that the server must have and the review that it follows. With
 * `isAfterCommissioning`, devices may still be queued: the outbox sends their requests first.
 */
export async function submitInstall(account, { installId, isAfterCommissioning = false }) {
  await applyManagerNameDraft(account, { installId });
  return account.database.update((tables) => {
    if (findSubmitRecord(tables, installId)) return [];
    assertInstallEditable(tables, installId);
    const blockers = getSubmitBlockers(tables, installId).filter(
      (blocker) => !(isAfterCommissioning && isSelfResolving(blocker)),
    );
    if (blockers.length > 0) {
      const message = `Unmet submit conditions: ${blockers.map(({ code }) => code).join(', ')}`;
      throw createCodedError('submit_conditions_unmet', message, { blockers });
    }

    const photos = getDeviceViews(tables, installId).flatMap((view) => view.photos);
    const edit = {
      id: RECORD_IDS.submit(),
      installId,
      deviceId: null,
      kind: 'submit',
      payload: {
        photoIds: photos.map(({ id }) => id),
        signatureId: getSignature(tables, installId).id,
        reviewedAt: getBundle(tables, installId).install.reviewedAt,
      },
      createdAt: getEvidenceTime(tables, account.clock),
      isStarted: false,
    };
    // The error is cleared last, so that a termination cannot leave neither it nor the submit.
    return [
      ...getEditChanges(account, tables, [edit]),
      putRow('installs', { ...tables.installs[installId], submitError: null }),
    ];
  });
}

/** Rejects once the first attempt has started, because the server may have accepted it. */
export function cancelSubmit(account, { installId }) {
  return account.database.update((tables) => {
    const record = findSubmitRecord(tables, installId);
    if (!record) return [];
    if (record.isStarted) {
      throw createCodedError('submit_started', `The submit of install ${installId} has started`);
    }
    return getRecordRemovals(tables, installId, [record]);
  });
}

/** @returns {Promise<boolean>} false when the submit was cancelled first, and must not be sent */
export function markSubmitStarted(account, item) {
  return account.database.runExclusive(async (tables, commit) => {
    const record = findSubmitRecord(tables, item.installId);
    if (record?.itemId !== item.id) return false;
    if (!record.isStarted) await commit([putRow('records', { ...record, isStarted: true })]);
    return true;
  });
}

/** Queues a rejected submit again under a new id, because the server's rejection of an id is final. */
export function renewSubmit(account, item) {
  return account.database.update((tables) => {
    const record = findSubmitRecord(tables, item.installId);
    if (record?.itemId !== item.id) return [];
    return getEditChanges(account, tables, [{ ...record, isStarted: false }]);
  });
}

/**
 * Adds what `selectInstall` needs to tell when the error no longer applies: the review that it
 * follows, and the bundle in which the phone could not see the cause.
 */
function createSubmitError(tables, install, error) {
  const isCauseVisible = getSubmitBlockers(tables, install.id)?.length > 0;
  return {
    ...serializeError(error),
    reviewedAt: error.details?.reviewedAt ?? install.summary.reviewedAt,
    staleBundlePath: isCauseVisible ? null : install.bundlePath,
  };
}

function getRejectionChanges(tables, record, error) {
  const install = tables.installs[record.installId];
  return [
    putRow('installs', { ...install, submitError: createSubmitError(tables, install, error) }),
    ...getRecordRemovals(tables, install.id, [record]),
  ];
}

/** Returns the changes that reject, as incomplete, a submit whose first attempt has not started. */
export function getUnstartedSubmitRejection(tables, installId) {
  const record = findSubmitRecord(tables, installId);
  if (!record || record.isStarted) return [];
  const message = `Install ${installId} has a device that is not commissioned`;
  return getRejectionChanges(tables, record, createCodedError('submit_conditions_unmet', message));
}

export function handleSubmitResponse(context, { error, status, reviewComment, revision }) {
  const { tables, item, record } = context;
  if (error) {
    const changes = getRejectionChanges(tables, record, error);
    return { changes, notice: { type: 'submit_rejected' } };
  }
  const install = tables.installs[item.installId];
  const isNewer = revision >= install.summary.revision;
  const summary = { ...install.summary, ...(isNewer && { status, reviewComment, revision }) };
  return {
    changes: [
      putRow('installs', { ...install, summary }),
      ...getSyncedChanges(context, { revision }),
    ],
  };
}
