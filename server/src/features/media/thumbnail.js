import sharp from 'sharp';

// Twice the width of a review column, for high-density screens.
const THUMBNAIL_PIXELS = 800;

/** Returns an upright, downscaled JPEG. A damaged file yields the part that can be decoded. */
export function createThumbnail(filePath) {
  return sharp(filePath, { failOn: 'none' })
    .autoOrient()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}
