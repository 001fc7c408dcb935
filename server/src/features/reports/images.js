import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';
import { splitIntoChunks } from '../../infrastructure/chunks.js';
import { COLORS } from './theme.js';

const LOGO_PATH = fileURLToPath(new URL('../../back-office/public/logo.svg', import.meta.url));
// Half of libuv's thread pool, which uploads and password hashing also use.
const CONCURRENT_PHOTO_COUNT = 2;
// A report with many photos gets smaller ones, so that it still fits in an email.
const MAX_LARGE_PHOTO_COUNT = 80;
const PHOTO_PIXELS = { large: 800, small: 400 };
const SIGNATURE_PIXELS = 900;

// A report reads each file once, so libvips' cache would only hold memory and file descriptors.
sharp.cache(false);

function resizeImage(filePath, pixels) {
  return sharp(filePath, { limitInputPixels: LIMITS.mediaPixels })
    .autoOrient()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' });
}

/** Resolves with `null` for a file that cannot be decoded, which the report marks as missing. */
async function encodeImage({ logger }, pipeline, fileName) {
  try {
    return await pipeline.toBuffer();
  } catch (error) {
    logger.warn({ err: error, fileName }, 'media file is unreadable; omitted from the report');
    return null;
  }
}

export function loadLogo() {
  return sharp(LOGO_PATH, { density: 216 }).flatten({ background: COLORS.header }).png().toBuffer();
}

/** @returns {Promise<Buffer | null>} */
export function loadSignatureImage(context, fileName) {
  const filePath = context.mediaStore.getUploadPath(fileName);
  return encodeImage(context, resizeImage(filePath, SIGNATURE_PIXELS).png(), fileName);
}

/** Adds to each photo its `image`: an upright, downscaled JPEG with no metadata, or `null`. */
export async function loadPhotoImages(context, photos) {
  const pixels = photos.length > MAX_LARGE_PHOTO_COUNT ? PHOTO_PIXELS.small : PHOTO_PIXELS.large;
  const loadPhoto = async (photo) => {
    const pipeline = resizeImage(context.mediaStore.getUploadPath(photo.fileName), pixels);
    return {
      ...photo,
      image: await encodeImage(context, pipeline.jpeg({ quality: 72 }), photo.fileName),
    };
  };
  const loadedPhotos = [];
  for (const batch of splitIntoChunks(photos, CONCURRENT_PHOTO_COUNT)) {
    loadedPhotos.push(...(await Promise.all(batch.map(loadPhoto))));
  }
  return loadedPhotos;
}
