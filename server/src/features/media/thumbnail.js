import { loadSharp } from '../../infrastructure/sharp.js';

// Twice the width of a review column, for high-density screens.
const THUMBNAIL_PIXELS = 800;

/** Returns an upright, downscaled JPEG. A damaged file yields the part that can be decoded. */
export async function createThumbnail(filePath) {
  const sharp = await loadSharp();
  return sharp(filePath, { failOn: 'none' })
    .autoOrient()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}
