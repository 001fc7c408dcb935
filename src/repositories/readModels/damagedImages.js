import { getBundle } from '../storage/tables.js';
import { getSteps } from './localEvaluation.js';
import { getDeviceViews, getSignature } from './localView.js';

/**
 * Lists the photos and the signature that are damaged on the server and have no file on this phone,
 * so that only taking them again repairs the install. Both labels are null for the signature.
 * @returns {{ deviceLabel: string | null, stepLabel: string | null }[]}
 */
export function listUnrepairableImages(tables, installId, language) {
  const bundle = getBundle(tables, installId);
  if (!bundle) return [];
  const damagedIds = [...bundle.photos, bundle.signature]
    .filter((image) => image?.isDamaged)
    .map(({ id }) => id);
  const steps = getSteps(tables, installId, language);

  const photos = getDeviceViews(tables, installId).flatMap(({ device, photos: devicePhotos }) =>
    devicePhotos
      .filter(({ id, localUri }) => damagedIds.includes(id) && !localUri)
      .map(({ stepId }) => ({
        deviceLabel: device.label,
        stepLabel: steps.find(({ id }) => id === stepId).label,
      })),
  );
  const signature = getSignature(tables, installId);
  const isSignatureDamaged = damagedIds.includes(signature?.id) && !signature.imageUri;
  return isSignatureDamaged ? [...photos, { deviceLabel: null, stepLabel: null }] : photos;
}
