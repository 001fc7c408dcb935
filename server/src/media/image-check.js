import fs from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '../../domain/limits.js';
import { ApiError } from '../errors.js';

const MAGIC_NUMBERS = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e470d0a1a0a' };
const MAGIC_NUMBER_BYTES = 8;

// Each upload is read once, so libvips' cache would only hold memory and file descriptors.
sharp.cache(false);

async function detectContentType(filePath) {
  const file = await fs.open(filePath);
  try {
    const { buffer } = await file.read(Buffer.alloc(MAGIC_NUMBER_BYTES));
    const prefix = buffer.toString('hex');
    return Object.keys(MAGIC_NUMBERS).find((type) => prefix.startsWith(MAGIC_NUMBERS[type]));
  } finally {
    await file.close();
  }
}

/**
 * Checks the file's format and size in pixels, from its header alone, and returns its content type.
 * The magic number is checked first so that no decoder of another format reads an upload.
 * @throws {ApiError} unsupported_image or image_too_large
 */
export async function checkImage(filePath) {
  const contentType = await detectContentType(filePath);
  const metadata =
    contentType &&
    (await sharp(filePath, { limitInputPixels: false })
      .metadata()
      .catch(() => null));
  if (!metadata) {
    throw new ApiError('unsupported_image', { field: 'file' });
  }
  if (metadata.width * metadata.height > LIMITS.mediaPixels) {
    const limit = `${LIMITS.mediaPixels / 1e6} megapixels`;
    throw new ApiError('image_too_large', { field: 'file', limit });
  }
  return contentType;
}
