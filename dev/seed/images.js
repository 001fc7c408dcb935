import { sharp } from '../support/sharp.js';
import { SAMPLE_PHOTOS } from './photos.js';

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="360" viewBox="0 0 300 120">
  <rect width="300" height="120" fill="#FFFFFF"/>
  <path fill="none" stroke="#0B3560" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"
    d="M34 90C44 50 54 20 62 24C72 30 50 78 58 84C68 88 78 52 86 56C92 60 82 82 90 82C98 82 102 62 108 64
    C114 66 106 82 114 81C122 80 126 70 134 68M164 92C166 60 172 26 188 26C208 28 190 58 172 60
    C186 62 186 86 200 82C210 78 212 62 218 64C224 68 216 82 226 80C238 76 246 60 270 62M60 102C120 92 200 94 256 90"/>
</svg>`;

/** Returns the sample photos as JPEG buffers by id, and a signature as a PNG buffer. */
export async function renderSampleImages() {
  const photoEntries = await Promise.all(
    SAMPLE_PHOTOS.map(async ({ id, svg }) => [id, await sharp(Buffer.from(svg)).jpeg().toBuffer()]),
  );
  return {
    photosById: Object.fromEntries(photoEntries),
    signature: await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer(),
  };
}
