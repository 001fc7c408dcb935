import { evaluateInstall, groupByDeviceId } from '../../../domain/evaluation.js';
import { listExceptions } from '../../../domain/exceptions.js';
import { findChangesSinceSigning } from '../../../domain/read-back.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { getBundle } from '../installs/bundle.js';
import { listReviews } from '../reviews/queries.js';
import { loadLogo, loadPhotoImages, loadSignatureImage } from './images.js';
import { findAccountName, getMediaFileNames, listRemovedDevices } from './queries.js';
import { renderReport } from './render.js';

/**
 * @typedef {object} Report
 * @property {object} install
 * @property {string} technicianName
 * @property {import('../../../domain/evaluation.js').InstallEvaluation} evaluation
 * @property {import('../../../domain/exceptions.js').Exception[]} exceptions
 * @property {{ ownerId: string, image: Buffer | null }[]} attachmentImages of the exceptions
 * @property {Map<string, { stepId: string, image: Buffer | null }[]>} photosByDeviceId
 * @property {{ managerName: string, signedAt: string, image: Buffer | null } | null} signature
 * @property {import('../../../domain/read-back.js').ReadBackChange[]} changesSinceSigning
 * @property {{ label: string, equipmentType: string, reason: string | null }[]} removedDevices
 * @property {object[]} reviews oldest first
 * @property {Buffer} logo
 * @property {Date} createdAt
 */

/** Reads from one snapshot, so that a concurrent review or upload cannot make the parts disagree. */
function readRecords({ pool }, installId) {
  return withTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const bundle = await getBundle(client, installId);
    if (!bundle) return null;
    return {
      bundle,
      technicianName: await findAccountName(client, bundle.install.technicianId),
      removedDevices: await listRemovedDevices(client, installId),
      reviews: await listReviews(client, installId),
      fileNames: await getMediaFileNames(client, installId),
    };
  });
}

function getVisiblePhotos(photos, evaluation) {
  const stepsByDeviceId = new Map(
    evaluation.devices.map(({ device, steps }) => [device.id, steps]),
  );
  return photos.filter(({ deviceId, stepId }) =>
    stepsByDeviceId.get(deviceId)?.some(({ step }) => step.id === stepId),
  );
}

function getFileName({ site, scheduledDate }) {
  const siteName = site.name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
  return `Handover report - ${siteName} - ${scheduledDate}.pdf`;
}

/**
 * Creates the handover report of an install in any status. It is marked as a draft until approval.
 * @returns {Promise<{ fileName: string, content: Buffer } | null>} `null` for an unknown install
 */
export async function createHandoverReport(context, installId) {
  const records = await readRecords(context, installId);
  if (!records) return null;

  const { bundle, fileNames, technicianName, removedDevices, reviews } = records;
  const { install, signature } = bundle;
  const evaluation = evaluateInstall(bundle);
  const exceptions = listExceptions(evaluation);
  const addFileName = (photo) => ({ ...photo, fileName: fileNames.get(photo.id) });
  const photos = getVisiblePhotos(bundle.photos, evaluation).map(addFileName);
  const attachments = bundle.attachments
    .filter(({ ownerId }) => exceptions.some(({ incident }) => incident?.id === ownerId))
    .map(addFileName);
  const content = await renderReport({
    install,
    technicianName,
    evaluation,
    exceptions,
    attachmentImages: await loadPhotoImages(context, attachments),
    photosByDeviceId: groupByDeviceId(await loadPhotoImages(context, photos)),
    signature: signature && {
      ...signature,
      image: await loadSignatureImage(context, fileNames.get(signature.id)),
    },
    changesSinceSigning: signature ? findChangesSinceSigning(signature.readBack, evaluation) : [],
    removedDevices,
    reviews,
    logo: await loadLogo(),
    createdAt: new Date(),
  });
  return { fileName: getFileName(install), content };
}
