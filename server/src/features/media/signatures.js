import { findInstallWriteError } from '../../../domain/write-guards.js';
import { AppError, assertNoError } from '../../infrastructure/errors.js';
import { recordAuditEvent } from '../audit/queries.js';
import { updateSignatureTime } from '../installs/queries.js';
import { hasTombstone } from '../installs/write-queries.js';
import { findMedia, replaceSignature } from './queries.js';

/**
 * Stores a signature if its `updatedAt` is the greatest that the install has seen. The same id is
 * sent again when the manager's name is corrected.
 */
export async function applySignature({ client, install, markEdited }, signature) {
  const unusedFileNames = [signature.fileName];
  const stored = await findMedia(client, install.id, signature.id);
  if (stored && stored.kind !== 'signature') {
    throw new AppError('id_conflict', { field: 'mediaId' });
  }
  if (!stored && (await hasTombstone(client, install.id, signature.id))) {
    return { outcome: 'deleted', unusedFileNames };
  }
  const { signatureUpdatedAt } = install;
  if (signatureUpdatedAt && new Date(signature.updatedAt) <= signatureUpdatedAt) {
    return { outcome: stored ? 'applied' : 'superseded', unusedFileNames };
  }
  assertNoError(findInstallWriteError(install));

  const replacedFileNames = await replaceSignature(client, signature);
  await updateSignatureTime(client, install.id, signature.updatedAt);
  await markEdited();
  if (!stored) {
    await recordAuditEvent(client, {
      type: 'signed',
      actorId: install.technicianId,
      installId: install.id,
      detail: { text: signature.managerName.trim() || undefined },
    });
  }
  return { outcome: 'applied', unusedFileNames: replacedFileNames };
}
