import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';

// An SVG is rendered wide enough for a phone's screen at 3x. A bitmap is only ever scaled down.
const SVG_SIZE = { width: 1200, height: 4096, fit: 'inside' };
const BITMAP_SIZE = { width: 2048, height: 4096, fit: 'inside', withoutEnlargement: true };

const OUTPUTS_BY_FORMAT = {
  svg: { size: SVG_SIZE, extension: 'png' },
  png: { size: BITMAP_SIZE, extension: 'png' },
  jpeg: { size: BITMAP_SIZE, extension: 'jpg' },
};

// The renderer would leave such an image out without an error.
const LINKED_SVG_IMAGE = /<image\b[^>]*\bhref\s*=\s*["'](?!data:)/;

/**
 * Converts an SVG, PNG or JPEG file to the image that phones download. Transparency becomes white,
 * so that a drawing stays legible in the dark theme.
 * @returns {Promise<{ key: string, bytes: number, width: number, height: number, content: Buffer }>}
 */
export async function renderGuideImage(filePath) {
  const source = await fs.readFile(filePath);
  if (source.length > LIMITS.mediaBytes) {
    throw new Error(`Expected at most ${LIMITS.mediaBytes} bytes, received ${source.length}`);
  }
  const image = sharp(source, { limitInputPixels: LIMITS.mediaPixels, autoOrient: true });
  const { format } = await image.metadata();
  const output = OUTPUTS_BY_FORMAT[format];
  if (!output) throw new Error(`Expected SVG, PNG or JPEG, received ${format}`);
  if (format === 'svg' && LINKED_SVG_IMAGE.test(source.toString())) {
    throw new Error('The SVG links to another image. Embed that image in it.');
  }

  const { data: content, info } = await image
    .resize(output.size)
    .flatten({ background: 'white' })
    .toFormat(output.extension)
    .toBuffer({ resolveWithObject: true });
  const key = `${createHash('sha256').update(content).digest('hex')}.${output.extension}`;
  return { key, bytes: content.length, width: info.width, height: info.height, content };
}
