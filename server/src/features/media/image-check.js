import { imageDimensionsFromData } from 'image-dimensions';
import { LIMITS } from '../../../domain/limits.js';
import { AppError } from '../../infrastructure/errors.js';

const CONTENT_TYPES = { jpeg: 'image/jpeg', png: 'image/png' };
// A JPEG's dimensions follow its metadata, which is rarely over 64 KB.
const MAX_HEADER_BYTES = 1024 * 1024;

/** @typedef {{ type: string, width: number, height: number }} ImageHeader */

/**
 * Parses an image's header as `stream` flows to its consumer, which must be attached in the same
 * tick. No decoder reads the image.
 * @returns {() => ImageHeader | undefined} call after the stream ends
 */
export function watchImageHeader(stream) {
  let prefix = Buffer.alloc(0);
  let header;
  stream.on('data', (chunk) => {
    if (!header && prefix.length < MAX_HEADER_BYTES) {
      prefix = Buffer.concat([prefix, chunk]);
      header = imageDimensionsFromData(prefix);
    }
  });
  return () => header;
}

/**
 * Checks an image's format and size in pixels, and returns its content type.
 * @param {ImageHeader | undefined} header
 * @throws {AppError} unsupported_image or image_too_large
 */
export function checkImage(header) {
  const contentType = CONTENT_TYPES[header?.type];
  if (!contentType || header.width === 0 || header.height === 0) {
    throw new AppError('unsupported_image', { field: 'file' });
  }
  if (header.width * header.height > LIMITS.mediaPixels) {
    const limit = `${LIMITS.mediaPixels / 1e6} megapixels`;
    throw new AppError('image_too_large', { field: 'file', limit });
  }
  return contentType;
}
