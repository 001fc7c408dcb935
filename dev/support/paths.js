import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const resolveProjectPath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);
