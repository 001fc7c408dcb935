import { existsSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from './paths.js';

// The headless shell is preferred, because the full browser also renders its own UI for each context.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Something that the developer must install or start. The message says what, and what to do. */
export class PrerequisiteError extends Error {
  constructor(problem, remedy) {
    super(`${problem}\n${remedy}`);
    // The message alone tells the developer what to do, so the stack trace is omitted.
    this.stack = this.message;
  }
}

export function assertServerPackages() {
  if (!existsSync(resolveProjectPath('server/node_modules'))) {
    throw new PrerequisiteError(
      "The server's packages are not installed.",
      'Run `npm ci --prefix server`.',
    );
  }
}

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH or in /Applications. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const commandPaths = CHROMIUM_COMMANDS.flatMap((command) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, command)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...commandPaths, ...MACOS_CHROMIUM_PATHS];
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new PrerequisiteError(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}.`,
      'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
