import fs from 'node:fs/promises';
import pMap from 'p-map';
import { AppError } from '../../infrastructure/errors.js';
import { findInstall } from '../installs/queries.js';
import { changeInstall } from '../installs/write.js';
import { isFileIntact } from './image-completeness.js';
import {
  listRepairableInstallIds,
  listStoredFiles,
  updateStoredFiles,
} from './integrity-queries.js';

const CONCURRENT_FILE_COUNT = 4;
const PHONE_RETENTION_DAYS = 7;

/** A restored database can refer to a file that the cleanup has quarantined, which then moves back. */
async function isFileDamaged({ mediaStore }, file) {
  const isIntact = () => isFileIntact(mediaStore.getUploadPath(file.fileName), file);
  if (await isIntact()) return false;
  return !((await mediaStore.restoreUpload(file.fileName)) && (await isIntact()));
}

/** Skips reading a whole file, unless only that can show that it is still damaged. */
function omitChecksum(file) {
  return file.isDamaged ? file : { ...file, checksum: null };
}

/** Stores the files' new state under a new revision, so that the technician's phone pulls it. */
function recordFileStates(context, installId, files) {
  return changeInstall(context, { installId, actorId: null }, async (client) => {
    await updateStoredFiles(client, files);
    const type = files.some((file) => file.isDamaged) ? 'image_damaged' : 'image_repaired';
    return { type, detail: { actorName: 'Lineset' } };
  });
}

/**
 * Checks the files of an install, or only that of `mediaId`, and records each change of state.
 * @param {{ mediaId?: string, verifyChecksums?: boolean }} [options]
 * @returns {Promise<import('./integrity-queries.js').StoredFile[]>}
 */
export async function verifyMediaFiles(context, installId, { mediaId, verifyChecksums } = {}) {
  const storedFiles = await listStoredFiles(context.pool, installId, mediaId);
  const files = await pMap(
    storedFiles,
    async (file) => ({
      ...file,
      isDamaged: await isFileDamaged(context, verifyChecksums ? file : omitChecksum(file)),
    }),
    { concurrency: CONCURRENT_FILE_COUNT },
  );
  const changedFiles = files.filter(
    (file, index) => file.isDamaged !== storedFiles[index].isDamaged,
  );
  if (changedFiles.length > 0) await recordFileStates(context, installId, changedFiles);
  return files;
}

/**
 * @returns {Promise<{ filePath: string, contentType: string }>}
 * @throws {AppError} media_not_found, also for a damaged file
 */
export async function getIntactMediaFile(context, installId, mediaId) {
  const [file] = await verifyMediaFiles(context, installId, { mediaId, verifyChecksums: true });
  if (!file || file.isDamaged) throw new AppError('media_not_found');
  const filePath = context.mediaStore.getUploadPath(file.fileName);
  return { filePath, contentType: file.contentType };
}

/** Checks the files before a submit, so that the bundle marks the damaged ones. */
export async function verifyMediaForSubmit(context, { accountId, installId }) {
  const install = await findInstall(context.pool, installId);
  if (install?.technicianId === accountId) await verifyMediaFiles(context, installId);
}

/** Checks every file that a phone may still be able to replace. */
export async function verifyRepairableMedia(context) {
  for (const installId of await listRepairableInstallIds(context.pool, PHONE_RETENTION_DAYS)) {
    await verifyMediaFiles(context, installId, { verifyChecksums: true });
  }
}

/**
 * Keeps another picture from taking a damaged one's place in the record. A copy has the recorded
 * checksum. Of a release 1 file, it has the size or, where the first upload was already incomplete,
 * starts with the stored bytes.
 */
async function isCopyOf({ mediaStore }, file, upload) {
  if (file.checksum !== null) return upload.checksum === file.checksum;
  if (upload.bytes === file.bytes) return true;
  const readContent = ({ fileName }) => fs.readFile(mediaStore.getUploadPath(fileName));
  const storedContent = await readContent(file).catch(() => null);
  return Boolean(storedContent?.equals((await readContent(upload)).subarray(0, file.bytes)));
}

/**
 * Replaces a damaged file with a repeated upload of the same image, whatever the install's status.
 * A phone uploads for as long as the file is marked as damaged, so this clears the mark or rejects.
 * @param {{ installId: string, id: string, fileName: string, bytes: number, checksum: number }} upload
 * @returns {Promise<boolean>} whether the install has a new revision
 */
export async function repairMediaFile(context, upload) {
  const [file] = await listStoredFiles(context.pool, upload.installId, upload.id);
  if (!file) return false;
  if (!(await isFileDamaged(context, file))) {
    const intactFile = { ...file, isDamaged: false };
    return file.isDamaged && recordFileStates(context, upload.installId, [intactFile]);
  }
  if (!(await isCopyOf(context, file, upload))) {
    throw new AppError('id_conflict', { field: 'mediaId' });
  }

  await context.mediaStore.replaceUpload(file.fileName, upload.fileName);
  const repairedFile = {
    ...file,
    bytes: upload.bytes,
    checksum: upload.checksum,
    isDamaged: false,
  };
  return recordFileStates(context, upload.installId, [repairedFile]);
}
