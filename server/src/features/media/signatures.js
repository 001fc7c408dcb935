import {
  getVersion,
  includesVersion,
  mergeEdit,
  mergeVersions,
  removeRevivedEdits,
} from '../../../domain/versions.js';
import { findInstallWriteError, findSignatureNameError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { getEditFields } from '../installs/edits.js';
import { updateSignatureVersion } from '../installs/queries.js';
import { hasTombstone, insertTombstone } from '../installs/write-queries.js';
import { deleteMediaRow, findMedia, insertMedia } from './queries.js';
import { listSignatures, setCurrentSignature, updateSignatureEdit } from './signature-queries.js';

async function insertSignature({ client, install }, signature) {
  await setCurrentSignature(client, install.id, undefined);
  await insertMedia(client, signature);
  await recordAuditEvent(client, {
    type: 'signed',
    actorId: signature.authorId,
    installId: install.id,
    detail: {
      text: signature.managerName.trim() || undefined,
      actorName: signature.authorId ? undefined : 'A technician',
    },
  });
}

async function deleteSignatures({ client, install }, signatures) {
  for (const { id } of signatures) {
    await deleteMediaRow(client, install.id, id);
    await insertTombstone(client, install.id, id);
  }
}

/**
 * Deletes the signatures that a restore has brought back, when the assignee repeats its own
 * `signature` that had replaced them. Returns their file names.
 */
async function deleteRevivedSignatures(write, storedSignatures, signature) {
  const { client, install } = write;
  if (signature.authorId !== install.technicianId) return [];
  const signatures = removeRevivedEdits(storedSignatures, [signature]);
  if (signatures === storedSignatures) return [];
  assertNoError(findInstallWriteError(install));

  const revivedSignatures = storedSignatures.filter((stored) => !signatures.includes(stored));
  await deleteSignatures(write, revivedSignatures);
  await setCurrentSignature(client, install.id, signatures[0].id);
  await write.markEdited();
  return revivedSignatures.map(({ fileName }) => fileName);
}

/** Writes `signature`, and deletes those that it replaces. Returns the current and the deleted. */
async function mergeSignature(write, storedSignatures, signature) {
  const { client, install } = write;
  const others = storedSignatures.filter(({ id }) => id !== signature.id);
  const signatures = mergeEdit(others, signature, install.technicianId);
  const replacedSignatures = others.filter((other) => !signatures.includes(other));
  await deleteSignatures(write, replacedSignatures);
  if (others.length === storedSignatures.length) await insertSignature(write, signature);
  await updateSignatureEdit(client, install.id, signature);
  await setCurrentSignature(client, install.id, signatures[0].id);
  return { current: signatures[0], replacedSignatures };
}

/**
 * Stores a signature, which replaces those that its author had seen. A concurrent one that loses is
 * kept. The same id is sent again when the manager's name is entered after signing, with or without
 * a `fileName`; the drawing and its time then stay as they are.
 */
export async function applySignature(write, upload) {
  const { client, install } = write;
  const unusedFileNames = upload.fileName ? [upload.fileName] : [];
  const stored = await findMedia(client, install.id, upload.id);
  if (stored && stored.kind !== 'signature')
    throw new AppError('id_conflict', { field: 'mediaId' });
  if (!stored && (await hasTombstone(client, install.id, upload.id))) {
    return { outcome: 'deleted', unusedFileNames };
  }
  if (!stored && !upload.fileName) throw new AppError('media_not_found');

  const storedSignatures = await listSignatures(client, install.id);
  const signature = { ...upload, ...getEditFields(write, storedSignatures, upload) };
  const seenVersion = mergeVersions([
    install.signatureVersion ?? {},
    ...storedSignatures.map(getVersion),
  ]);
  const previous = storedSignatures.find(({ id }) => id === upload.id);
  if (previous && includesVersion(getVersion(previous), signature.version)) {
    const revivedFileNames = await deleteRevivedSignatures(write, storedSignatures, signature);
    return { outcome: 'applied', unusedFileNames: [...unusedFileNames, ...revivedFileNames] };
  }
  if (!previous && includesVersion(seenVersion, signature.version)) {
    await insertTombstone(client, install.id, upload.id);
    return { outcome: 'superseded', unusedFileNames };
  }
  assertNoError(findInstallWriteError(install));
  assertNoError(findSignatureNameError(stored, signature.managerName));

  const { current, replacedSignatures } = await mergeSignature(write, storedSignatures, signature);
  await updateSignatureVersion(client, install.id, mergeVersions([seenVersion, signature.version]));
  await write.markEdited();
  return {
    outcome: current === signature || !write.isAssignee ? 'applied' : 'superseded',
    unusedFileNames: [
      ...(stored ? unusedFileNames : []),
      ...replacedSignatures.map(({ fileName }) => fileName),
    ],
  };
}

/** Call after deleting a signature. One that had lost to it becomes the current one. */
export async function promoteSignature(client, installId) {
  const [signature] = await listSignatures(client, installId);
  await setCurrentSignature(client, installId, signature?.id);
}
