import { LIMITS } from '@domain/limits.js';
import { buildReadBack } from '@domain/read-back.js';
import { isManagerNameValid, isSignatureNamed } from '@domain/submit.js';
import { findSignatureNameError } from '@domain/write-guards.js';

import { createCodedError } from '../errors.js';
import { assertInstallEditable } from './guards.js';
import { getSyncedChanges } from './outbox.js';
import { handleUploadResponse } from './photos.js';
import { canEditInstall, getEvaluation } from '../readModels/localEvaluation.js';
import { getManagerName, getSignature } from '../readModels/localView.js';
import { putDroppedItems } from '../storage/droppedItems.js';
import { createFile, getUploadRemovals, removeUnusedFiles } from '../storage/mediaFiles.js';
import {
  addMilliseconds,
  getEditChanges,
  getNextTimestamp,
  getRecordRemovals,
  isUnsent,
  RECORD_IDS,
} from '../storage/records.js';
import { getBundle, getOwnerRows, INSTALL_OWNER_ID, putRow } from '../storage/tables.js';

/** Base64 encodes 3 bytes in 4 characters. */
const countDecodedBytes = (base64) => Math.floor((base64.length * 3) / 4);

function getSignatureChanges(account, tables, installId, payload) {
  const id = RECORD_IDS.media(payload.mediaId);
  return getEditChanges(account, tables, [
    { id, installId, deviceId: null, kind: 'signature', payload, createdAt: payload.updatedAt },
  ]);
}

function putManagerNameDraft(tables, installId, managerNameDraft) {
  return putRow('installs', { ...tables.installs[installId], managerNameDraft });
}

/** Saves the signature with the read-back that the manager saw. It replaces any earlier one. */
export function saveSignature(account, { installId, base64Png }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertInstallEditable(tables, installId);
    const mediaId = account.createId();
    const path = account.paths.getSignaturePath(mediaId);
    await createFile(account, path, () => account.files.writeBase64(path, base64Png));

    const replacedAt = getSignature(tables, installId)?.updatedAt;
    const signedAt = getNextTimestamp(tables, account.clock, replacedAt);
    await commit(
      getSignatureChanges(account, tables, installId, {
        mediaId,
        managerName: getManagerName(tables, installId),
        signedAt,
        updatedAt: signedAt,
        readBack: buildReadBack(getEvaluation(tables, installId)),
        path,
        bytes: countDecodedBytes(base64Png),
      }),
    );
  });
}

/** Saves the name as it is typed. Rejects another name for a signature that has one. */
export function saveManagerNameDraft(account, { installId, managerName }) {
  return account.database.update((tables) => {
    assertInstallEditable(tables, installId);
    const limit = LIMITS.managerNameMaxLength;
    const { length } = [...managerName];
    if (length > limit) {
      const message = `managerName must have at most ${limit} characters, received ${length}`;
      throw createCodedError('text_too_long', message, { limit });
    }
    if (managerName === getManagerName(tables, installId)) return [];

    const error = findSignatureNameError(getSignature(tables, installId), managerName);
    if (error) throw createCodedError(error.code, `The signature of install ${installId} is named`);
    return [putManagerNameDraft(tables, installId, managerName)];
  });
}

/** Gives a valid draft name to a signature that has none, and sends the signature again. */
export function applyManagerNameDraft(account, { installId }) {
  return account.database.update((tables) => {
    if (!canEditInstall(tables, installId)) return [];
    const signature = getSignature(tables, installId);
    const managerName = getManagerName(tables, installId);
    if (!signature || isSignatureNamed(signature) || !isManagerNameValid(managerName)) return [];
    return getSignatureChanges(account, tables, installId, {
      mediaId: signature.id,
      managerName,
      signedAt: signature.signedAt,
      updatedAt: getNextTimestamp(tables, account.clock, signature.updatedAt),
      readBack: signature.readBack,
      path: account.paths.getSignaturePath(signature.id),
      bytes: 0,
    });
  });
}

/** Saves a complete name. */
export async function saveManagerName(account, edit) {
  await saveManagerNameDraft(account, edit);
  await applyManagerNameDraft(account, edit);
}

/** Lists every signature that the server has or is about to get, oldest first. */
function listSignatures(tables, installId) {
  const { signature } = getBundle(tables, installId);
  const payloads = Object.values(getOwnerRows(tables.records, installId, INSTALL_OWNER_ID))
    .filter(({ kind }) => kind === 'signature')
    .map(({ payload }) => payload);
  const signatures = [...(signature ? [{ ...signature, mediaId: signature.id }] : []), ...payloads]
    .map(({ mediaId, updatedAt }) => ({ mediaId, updatedAt }))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? -1 : 1));
  return [...new Map(signatures.map((entry) => [entry.mediaId, entry])).values()];
}

/**
 * Deletes the earlier signatures too: the server still counts one of them as current if the newest
 * never uploaded. The manager's name stays as a draft.
 */
export function deleteSignature(account, { installId }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertInstallEditable(tables, installId);
    if (!getSignature(tables, installId)) return;

    const signatures = listSignatures(tables, installId);
    const newestAt = getSignature(tables, installId).updatedAt;
    const firstCreatedAt = getNextTimestamp(tables, account.clock, newestAt);
    const deletions = signatures.map((payload, index) => ({
      id: RECORD_IDS.media(payload.mediaId),
      installId,
      deviceId: null,
      kind: 'deletion',
      payload,
      createdAt: addMilliseconds(firstCreatedAt, index),
    }));
    await commit([
      putManagerNameDraft(tables, installId, getManagerName(tables, installId)),
      ...getEditChanges(account, tables, deletions),
      ...signatures.flatMap(({ mediaId }) => getUploadRemovals(tables, { installId, mediaId })),
    ]);
    const paths = signatures.map(({ mediaId }) => account.paths.getSignaturePath(mediaId));
    await removeUnusedFiles(account, paths);
  });
}

/** The server's signature has another name. At revision 0, the record yields to the bundle. */
function handleRejectedName(context) {
  const dropped = putDroppedItems(context.tables, [context.item], 'name_rejected');
  return { changes: [dropped, ...getSyncedChanges(context, { revision: 0 })] };
}

/** Also removes earlier unsent signatures, which are obsolete and would block a submit. */
export function handleSignatureResponse(context, response) {
  if (response.error) return handleRejectedName(context);
  const { tables, item } = context;
  const otherRecords = Object.values(
    getOwnerRows(tables.records, item.installId, INSTALL_OWNER_ID),
  ).filter(({ payload, itemId }) => payload.mediaId && itemId !== item.id);
  const isEarlier = ({ createdAt }) => createdAt < item.createdAt;
  const replacedRecords = otherRecords.filter(
    (record) => record.kind === 'signature' && isUnsent(record) && isEarlier(record),
  );

  // A signature superseded by a later one from this phone needs no notice.
  const isOverwritten = response.outcome === 'superseded' && otherRecords.every(isEarlier);
  return {
    changes: [
      ...handleUploadResponse(context, response).changes,
      ...getRecordRemovals(tables, item.installId, replacedRecords),
    ],
    notice: isOverwritten && { type: 'answer_superseded' },
  };
}
