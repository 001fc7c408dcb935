import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import { Readable } from 'node:stream';
import { imageDimensionsFromStream } from 'image-dimensions';
import pMap from 'p-map';
import { AppError } from '../../infrastructure/errors.js';
import { renderGuideImage } from '../guide-conversion/render-image.js';
import { SourceError } from '../guide-conversion/source-error.js';

export const IMAGE_KEY = /^[0-9a-f]{64}\.(png|jpg)$/;
// Leaves two of libuv's four threads to phones' uploads.
const WRITE_CONCURRENCY = 2;

/** @typedef {{ key: string, bytes: number, width: number, height: number }} GuideImage */

/**
 * Writes rendered images to the media store.
 * @returns {Promise<GuideImage[]>}
 */
export function saveGuideImages({ mediaStore }, images) {
  async function saveImage({ key, bytes, width, height, content }) {
    await mediaStore.saveGuideImage(key, content);
    return { key, bytes, width, height };
  }
  return pMap(images, saveImage, { concurrency: WRITE_CONCURRENCY });
}

/**
 * Converts an uploaded picture to the image that phones download, and stores it under its key.
 * @param {Buffer} content
 * @returns {Promise<GuideImage>}
 * @throws {AppError} picture_unusable
 */
export async function storeGuideImage(context, content) {
  const image = await renderGuideImage(content).catch((error) => {
    throw error instanceof SourceError
      ? new AppError('picture_unusable', { reason: error.message })
      : error;
  });
  const [storedImage] = await saveGuideImages(context, [image]);
  return storedImage;
}

/** @returns {Promise<GuideImage | null>} null unless `key` is that of a stored image */
export async function findGuideImage({ mediaStore }, key) {
  const filePath = IMAGE_KEY.test(key) && mediaStore.getGuideImagePath(key);
  const stats = filePath && (await fs.stat(filePath).catch(() => null));
  if (!stats) return null;
  const { width, height } = await imageDimensionsFromStream(
    Readable.toWeb(createReadStream(filePath)),
  );
  return { key, bytes: stats.size, width, height };
}
