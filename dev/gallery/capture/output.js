import path from 'node:path';

import { resolveProjectPath } from '../../support/paths.js';

export const OUTPUT_DIRECTORY = resolveProjectPath('screenshots');

/** `name` is a path without an extension, such as `dark/sites-list`. */
export const getScreenshotPath = (name) => path.join(OUTPUT_DIRECTORY, `${name}.png`);
