import { listExamplePhotos } from '@domain/steps.js';
import { findMissingImages } from '@repositories/storage/guide.js';

/** Downloads the example photos of a bundle's steps that the phone lacks. */
export async function downloadExamplePhotos({ account, api }, { steps }) {
  const photos = listExamplePhotos(steps);
  if (photos.length === 0) return;
  const { examplePhotoDirectory } = account.paths;
  const missingPhotos = await findMissingImages(account, examplePhotoDirectory, photos);
  for (const photo of missingPhotos) await api.downloadGuideImage(photo);
}
