import { createRequire } from 'node:module';

import { resolveProjectPath } from './paths.js';

// sharp is a dependency of the server's package, not of the app's.
export const sharp = createRequire(resolveProjectPath('server/package.json'))('sharp');
