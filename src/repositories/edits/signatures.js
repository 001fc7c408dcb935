import { LIMITS } from '@domain/limits.js';
import { buildReadBack } from '@domain/read-back.js';
import { isManagerNameValid, isSignatureNamed } from '@domain/submit.js';
import { includesEdit, listEdits } from '@domain/versions.js';
import { findSignatureNameError } from '@domain/write-guards.js';

import { createCodedError } from '../errors.js';
import { assertInstallEditable } from './guards.js';
import { getSyncedChanges } from './outbox.js';
import { handleUploadResponse } from './photos.js';
import { canEditInstall, getEvaluation } from '../readModels/localEvaluation.js';
import { getManagerName, getSignature } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { putDroppedItems } from '../storage/droppedItems.js';
import { createFile, getUploadRemovals, removeUnusedFiles } from '../storage/mediaFiles.js';
import { getEditChanges, getRecordRemovals, isUnsent, RECORD_IDS } from '../storage/records.js';
import { getBundle, getOwnerRows, INSTALL_OWNER_ID, putRow } from '../storage/tables.js';

/** Base64 encodes 3 bytes in 4 characters. */
const countDecodedBytes = (base64) => Math.floor((base64.length * 3) / 4);

function getSignatureChanges(account, tables, installId, { seenEdits, ...payload }) {
  const id = RECORD_IDS.media(payload.mediaId);
  return getEditChanges(account, tables, [
    {
      id,
      installId,
      deviceId: null,
      kind: 'signature',
      payload,
      createdAt: payload.updatedAt,
      seenEdits,
    },
  ]);
}

function listSignatureRecords(tables, installId) {
  const records = Object.values(getOwnerRows(tables.records, installId, INSTALL_OWNER_ID));
  return records.filter(({ kind }) => kind === 'signature');
}

function putManagerNameDraft(tables, installId, managerNameDraft) {
  return putRow('installs', { ...tables.installs[installId], managerNameDraft });
}

/** Saves the signature with the read-back that the manager saw. It replaces any earlier one. */
export function saveSignature(account, { installId, base64Png, temperatureUnit, timeZone }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertInstallEditable(tables, installId);
    const mediaId = account.createId();
    const path = account.paths.getSignaturePath(mediaId);
    await createFile(account, path, () => account.files.writeBase64(path, base64Png));

    const signedAt = getEvidenceTime(tables, account.clock);
    await commit(
      getSignatureChanges(account, tables, installId, {
        mediaId,
        managerName: getManagerName(tables, installId),
        signedAt,
        timeZone,
        updatedAt: signedAt,
        readBack: buildReadBack(getEvaluation(tables, installId), () => temperatureUnit),
        seenEdits: listEdits(getSignature(tables, installId)),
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
      timeZone: signature.timeZone,
      updatedAt: getEvidenceTime(tables, account.clock),
      readBack: signature.readBack,
      path: account.paths.getSignaturePath(signature.id),
      drawingAuthorId: signature.authorId,
      unnamedVersion: signature.version,
      seenEdits: [signature],
      bytes: 0,
    });
  });
}

function listPulledSignatureIds(tables, installId) {
  const { signature, conflictingSignatures } = getBundle(tables, installId);
  return [signature, ...conflictingSignatures].filter(Boolean).map(({ id }) => id);
}

/** Lists the id of every signature that the server has or is about to get, the current one last. */
function listSignatureIds(tables, installId) {
  const currentId = getSignature(tables, installId).id;
  const ids = [
    ...listPulledSignatureIds(tables, installId),
    ...listSignatureRecords(tables, installId).map(({ payload }) => payload.mediaId),
  ];
  return [...new Set(ids.filter((id) => id !== currentId)), currentId];
}

/**
 * Deletes the earlier signatures too: the server still counts one of them as current if the newest
 * never uploaded. The manager's name stays as a draft.
 */
export function deleteSignature(account, { installId }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertInstallEditable(tables, installId);
    if (!getSignature(tables, installId)) return;

    const mediaIds = listSignatureIds(tables, installId);
    const createdAt = getEvidenceTime(tables, account.clock);
    const deletions = mediaIds.map((mediaId) => ({
      id: RECORD_IDS.media(mediaId),
      installId,
      deviceId: null,
      kind: 'deletion',
      payload: { mediaId },
      createdAt,
    }));
    await commit([
      putManagerNameDraft(tables, installId, getManagerName(tables, installId)),
      ...getEditChanges(account, tables, deletions),
      ...mediaIds.flatMap((mediaId) => getUploadRemovals(tables, { installId, mediaId })),
    ]);
    const paths = mediaIds.map((mediaId) => account.paths.getSignaturePath(mediaId));
    await removeUnusedFiles(account, paths);
  });
}

/**
 * The server's signature has another name, so the view falls back to the bundle's. Until a pull
 * brings that one, the record is the phone's only copy, and stays without the name.
 */
function handleRejectedName(context) {
  const { tables, item, record } = context;
  const { mediaId, unnamedVersion: version } = item.payload;
  const dropped = putDroppedItems(tables, [item], 'name_rejected');
  if (!version || listPulledSignatureIds(tables, item.installId).includes(mediaId)) {
    return { changes: [dropped, ...getRecordRemovals(tables, item.installId, [record])] };
  }
  const unnamedRecord = { ...record, payload: { ...record.payload, managerName: '', version } };
  const { changes } = handleUploadResponse({ ...context, record: unnamedRecord }, { revision: 0 });
  return { changes: [dropped, ...changes] };
}

/** The phone has no file of the signature, so no upload row may offer one for a repair. */
function getNameOnlyChanges(context, { revision }) {
  const { installId, payload } = context.item;
  return [
    ...getUploadRemovals(context.tables, { installId, mediaId: payload.mediaId }),
    ...getSyncedChanges(context, { revision }),
  ];
}

/** Also removes earlier unsent signatures, which are obsolete and would block a submit. */
export function handleSignatureResponse(context, response) {
  if (response.error) return handleRejectedName(context);
  const { tables, item } = context;
  const otherRecords = listSignatureRecords(tables, item.installId).filter(
    ({ itemId }) => itemId !== item.id,
  );
  const replacedRecords = otherRecords.filter(
    (record) => isUnsent(record) && includesEdit([item.payload], record.payload),
  );

  // A signature superseded by a later one from this phone needs no notice.
  const isOverwritten =
    response.outcome === 'superseded' &&
    otherRecords.every(({ sequence }) => sequence < item.sequence);
  const syncedChanges = response.isNameOnly
    ? getNameOnlyChanges(context, response)
    : handleUploadResponse(context, response).changes;
  return {
    changes: [...syncedChanges, ...getRecordRemovals(tables, item.installId, replacedRecords)],
    notice: isOverwritten && { type: 'answer_superseded' },
  };
}
