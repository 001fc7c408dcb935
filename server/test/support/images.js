import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image. Choose the format, then call `toBuffer`. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const JPEG = await createImage().jpeg().toBuffer();
export const PNG = await createImage().png().toBuffer();

/** Returns `JPEG` padded to `bytes`. Decoders ignore what follows the end marker. */
export function createPaddedJpeg(bytes) {
  return Buffer.concat([JPEG], bytes);
}
