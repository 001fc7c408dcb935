import { evaluateInstall, groupByDeviceId } from '../../../../domain/evaluation.js';
import { listExceptions } from '../../../../domain/exceptions.js';
import { findChangesSinceSigning } from '../../../../domain/read-back.js';

/**
 * @typedef {object} Report
 * @property {object} install
 * @property {string[]} technicianNames
 * @property {string | null} approverName
 * @property {{ label: string, equipmentType: string, reason: string | null }[]} removedDevices
 * @property {import('../../../../domain/evaluation.js').InstallEvaluation} evaluation
 * @property {import('../../../../domain/exceptions.js').Exception[]} exceptions
 * @property {import('../../../../domain/incidents.js').Incident[]} incidents
 * @property {({ ownerId: string } & Image)[]} attachments
 * @property {Map<string, ({ stepId: string } & Image)[]>} photosByDeviceId
 * @property {({ managerName: string, signedAt: string } & Image) | null} signature
 * @property {import('../../../../domain/read-back.js').ReadBackChange[]} changesSinceSigning
 * @property {string} timeZone the site's, which is that of the phone that took the signature
 *
 * @typedef {import('./images.js').Image} Image
 */

// A report with many photos gets smaller ones, so that it still fits in an email.
const MAX_LARGE_PHOTO_COUNT = 80;
const PHOTO_PIXELS = { large: 800, small: 400 };
const SIGNATURE_PIXELS = 900;

/**
 * @param {import('../service.js').ReportRecords} records
 * @returns {Report}
 */
export function buildReport({ bundle, mediaPaths, ...names }) {
  const { install, signature } = bundle;
  const evaluation = evaluateInstall(bundle);
  const photoCount = bundle.photos.length + bundle.attachments.length;
  const photoPixels = photoCount > MAX_LARGE_PHOTO_COUNT ? PHOTO_PIXELS.small : PHOTO_PIXELS.large;
  const toImage = (media, pixels) => ({ ...media, filePath: mediaPaths[media.id], pixels });
  const toPhoto = (media) => toImage(media, photoPixels);
  return {
    ...names,
    install,
    evaluation,
    exceptions: listExceptions(evaluation),
    incidents: bundle.incidents,
    attachments: bundle.attachments.map(toPhoto),
    photosByDeviceId: groupByDeviceId(bundle.photos.map(toPhoto)),
    signature: signature && toImage(signature, SIGNATURE_PIXELS),
    changesSinceSigning: signature ? findChangesSinceSigning(signature.readBack, evaluation) : [],
    timeZone: signature?.timeZone ?? 'UTC',
  };
}
