import { createHash } from 'node:crypto';
import { LIMITS } from '../../../domain/limits.js';
import { loadSharp } from '../../infrastructure/sharp.js';
import { SourceError } from './source-error.js';

// An SVG is rendered wide enough for a phone's screen at 3x. A bitmap is only ever scaled down.
const SVG_SIZE = { width: 1200, height: 4096, fit: 'inside' };
const BITMAP_SIZE = { width: 2048, height: 4096, fit: 'inside', withoutEnlargement: true };
const RENDER_TIMEOUT_SECONDS = 60;

const EXTENSIONS_BY_FORMAT = {
  svg: 'png',
  png: 'png',
  gif: 'png',
  tiff: 'png',
  jpeg: 'jpg',
  webp: 'jpg',
  heif: 'jpg',
};

// The renderer would leave such an image out without an error.
const LINKED_SVG_IMAGE = /<image\b[^<>]*\bhref\s*=\s*["'](?!data:)/;
const UNREADABLE_MESSAGE = 'It is damaged, or is not a PNG, JPEG, GIF, WebP or SVG picture.';

function createImageKey(content, extension) {
  return `${createHash('sha256').update(content).digest('hex')}.${extension}`;
}

function wrapSharpError(cause) {
  const isTooLarge = /pixel limit/.test(cause.message);
  const sizeMessage = `It has more than ${LIMITS.mediaPixels / 1_000_000} megapixels.`;
  throw new SourceError(isTooLarge ? sizeMessage : UNREADABLE_MESSAGE, { cause });
}

/**
 * Converts an image to the one that phones download. Transparency becomes white, so that a drawing
 * stays legible in the dark theme, and an animation becomes its first frame.
 * @param {Buffer} source
 * @param {string} [fileName] an image that is named by its own key is kept byte for byte, so that a
 *   downloaded guide uploads unchanged
 * @returns {Promise<{ key: string, bytes: number, width: number, height: number, content: Buffer,
 *   isAnimated: boolean }>}
 * @throws {SourceError}
 */
export async function renderGuideImage(source, fileName) {
  if (source.length === 0) throw new SourceError(UNREADABLE_MESSAGE);
  const sharp = await loadSharp();
  const image = sharp(source, { limitInputPixels: LIMITS.mediaPixels, autoOrient: true });
  const { format, pages = 1 } = await image.metadata().catch(wrapSharpError);
  const extension = EXTENSIONS_BY_FORMAT[format];
  if (!extension) throw new SourceError(UNREADABLE_MESSAGE);
  if (format === 'svg' && LINKED_SVG_IMAGE.test(source.toString())) {
    throw new SourceError('The SVG links to another image. Embed that image in it.');
  }

  const { data, info } = await image
    .timeout({ seconds: RENDER_TIMEOUT_SECONDS })
    .resize(format === 'svg' ? SVG_SIZE : BITMAP_SIZE)
    .flatten({ background: 'white' })
    .toFormat(extension)
    .toBuffer({ resolveWithObject: true })
    .catch(wrapSharpError);
  const isPublished =
    ['png', 'jpeg'].includes(format) && fileName === createImageKey(source, extension);
  const content = isPublished ? source : data;
  const { width, height } = info;
  const key = createImageKey(content, extension);
  return { key, bytes: content.length, width, height, content, isAnimated: pages > 1 };
}
