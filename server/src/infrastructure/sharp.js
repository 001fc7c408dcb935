import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

const SYSTEM_FONT_PATHS = ['/etc/fonts', '/usr/share/fonts'];
const FONT_CONFIG_PATH = fileURLToPath(new URL('../../fonts.conf', import.meta.url));

/**
 * With no font, as in a slim container image, sharp draws an SVG's text as boxes and reports no
 * error. fontconfig reads the process's environment, which only the main thread can change.
 */
function configureFallbackFonts() {
  if (process.env.FONTCONFIG_PATH || SYSTEM_FONT_PATHS.some((path) => fs.existsSync(path))) return;
  process.env.FONTCONFIG_FILE ??= FONT_CONFIG_PATH;
}

/**
 * Loads sharp on first use. It takes 20 MiB, which a process that serves only phones rarely needs.
 * @returns {Promise<import('sharp')>}
 */
export async function loadSharp() {
  configureFallbackFonts();
  const { default: sharp } = await import('sharp');
  // libvips would otherwise keep up to 50 MB of images that are not read again.
  sharp.cache(false);
  return sharp;
}
