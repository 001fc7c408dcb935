import { resolveProjectPath } from '../dev/support/paths.js';
import { sharp } from '../dev/support/sharp.js';

const CANVAS_PIXELS = 1024;
const TRANSPARENT = '#00000000';

// Android masks an adaptive icon and the splash icon to a circle of about two thirds of the canvas.
const ICONS = [
  { fileName: 'icon.png', markPixels: 600, background: '#0B3560', channels: 3 },
  { fileName: 'adaptive-icon.png', markPixels: 420, background: TRANSPARENT, channels: 4 },
  { fileName: 'splash-icon.png', markPixels: 640, background: TRANSPARENT, channels: 4 },
];

const getAssetPath = (fileName) => resolveProjectPath('assets', fileName);

for (const { fileName, markPixels, background, channels } of ICONS) {
  const mark = await sharp(getAssetPath('mark.svg')).resize({ height: markPixels }).toBuffer();
  const canvas = { width: CANVAS_PIXELS, height: CANVAS_PIXELS, background, channels };
  const icon = sharp({ create: canvas }).composite([{ input: mark }]);
  // The App Store rejects an icon with an alpha channel.
  await (channels === 3 ? icon.removeAlpha() : icon).toFile(getAssetPath(fileName));
}
