import fs from 'node:fs/promises';
import { imageDimensionsFromData } from 'image-dimensions';
import { LIMITS } from '../../../domain/limits.js';
import { AppError } from '../../infrastructure/errors.js';
import { hasEndMarker, isImageComplete } from './image-completeness.js';

const CONTENT_TYPES = { jpeg: 'image/jpeg', png: 'image/png' };
// A JPEG's dimensions follow its metadata, which is rarely over 64 KB.
const MAX_HEADER_BYTES = 1024 * 1024;

/** @typedef {{ type: string, width: number, height: number, hasEndMarker: boolean }} ImageHeader */

/**
 * Parses an image's header as `stream` flows to its consumer, which must be attached in the same
 * tick. No decoder reads the image.
 * @returns {() => ImageHeader | undefined} call after the stream ends
 */
export function watchImageHeader(stream) {
  let prefix = Buffer.alloc(0);
  let header;
  let lastChunk;
  stream.on('data', (chunk) => {
    lastChunk = chunk;
    if (!header && prefix.length < MAX_HEADER_BYTES) {
      prefix = Buffer.concat([prefix, chunk]);
      header = imageDimensionsFromData(prefix);
    }
  });
  return () => header && { ...header, hasEndMarker: hasEndMarker(lastChunk) };
}

/**
 * Checks an image's format, size in pixels and completeness, and returns its content type.
 * @param {ImageHeader | undefined} header
 * @throws {AppError} unsupported_image, image_too_large or image_incomplete
 */
export async function checkImage(header, filePath) {
  const contentType = CONTENT_TYPES[header?.type];
  if (!contentType || header.width === 0 || header.height === 0) {
    throw new AppError('unsupported_image', { field: 'file' });
  }
  if (header.width * header.height > LIMITS.mediaPixels) {
    const limit = `${LIMITS.mediaPixels / 1e6} megapixels`;
    throw new AppError('image_too_large', { field: 'file', limit });
  }
  if (!header.hasEndMarker && !(await isImageComplete(await fs.readFile(filePath), contentType))) {
    throw new AppError('image_incomplete', { field: 'file' });
  }
  return contentType;
}
