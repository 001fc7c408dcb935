import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath } from '../../support/paths.js';
import { sharp } from '../../support/sharp.js';
import { VARIANTS } from '../variants.js';
import { getScreenshotPath } from './output.js';

const IMAGE_DIRECTORY = resolveProjectPath('docs/images');
const STRIP_SCREENSHOTS = [
  'light/sites-list',
  'light/install-in-progress',
  'light/step-wiring-valid',
  'light/assistant-answer',
  'dark/checkout-blanks',
];
const STRIP_GAP = 24;
const BACK_OFFICE_REGION = { left: 0, top: 0, width: 1280, height: 860 };
const PNG_OPTIONS = { palette: true, dither: 0 };

const { width, height } = VARIANTS.standard.viewport;
const ROUNDED_MASK = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function renderStripItem(name, index) {
  const input = await sharp(getScreenshotPath(name))
    .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: STRIP_GAP + index * (width + STRIP_GAP), top: STRIP_GAP };
}

/** Writes the README's images from the screenshots of a full run. */
export async function writeDocsImages() {
  const canvas = {
    width: STRIP_GAP + STRIP_SCREENSHOTS.length * (width + STRIP_GAP),
    height: height + 2 * STRIP_GAP,
    background: '#DDE3EA',
    channels: 3,
  };
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await sharp({ create: canvas })
    .composite(await Promise.all(STRIP_SCREENSHOTS.map(renderStripItem)))
    .png(PNG_OPTIONS)
    .toFile(path.join(IMAGE_DIRECTORY, 'screens.png'));
  await sharp(getScreenshotPath('back-office/review'))
    .extract(BACK_OFFICE_REGION)
    .png(PNG_OPTIONS)
    .toFile(path.join(IMAGE_DIRECTORY, 'back-office.png'));
}
