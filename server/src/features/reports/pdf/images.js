import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LIMITS } from '../../../../domain/limits.js';
import { COLORS } from './theme.js';

/** @typedef {{ filePath?: string, pixels: number }} Image `pixels` limits its long edge */

const LOGO_PATH = fileURLToPath(new URL('../../../../assets/logo.svg', import.meta.url));

// A report reads each file once, so libvips' cache would only hold memory and file descriptors.
sharp.cache(false);

/** Decodes as leniently as the review page's thumbnails, so that both show the same photos. */
async function loadImage({ filePath, pixels }, format, options) {
  if (!filePath) return null;
  try {
    return await sharp(filePath, { limitInputPixels: LIMITS.mediaPixels, failOn: 'none' })
      .autoOrient()
      .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#FFFFFF' })
      .toFormat(format, options)
      .toBuffer();
  } catch (error) {
    console.warn(`${filePath} is unreadable, and is omitted: ${error.message}`);
    return null;
  }
}

/** @returns {Promise<Buffer | null>} an upright, downscaled JPEG with no metadata */
export function loadPhoto(image) {
  return loadImage(image, 'jpeg', { quality: 72 });
}

/** @returns {Promise<Buffer | null>} */
export function loadSignature(image) {
  return loadImage(image, 'png');
}

export function loadLogo() {
  return sharp(LOGO_PATH, { density: 216 }).flatten({ background: COLORS.header }).png().toBuffer();
}
