import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath, ROOT_DIRECTORY } from './paths.js';

const PUBLIC_DIRECTORY = 'dev/public';
const FONT_WEIGHTS = [400, 500, 600, 700];

/** Starts the Expo CLI with no account, telemetry or request to Expo's servers. */
export function spawnExpo(commandArguments, { env, stdio = ['ignore', 'inherit', 'inherit'] }) {
  return spawn(
    process.execPath,
    [resolveProjectPath('node_modules/expo/bin/cli'), ...commandArguments],
    {
      cwd: ROOT_DIRECTORY,
      stdio,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
        ...env,
      },
    },
  );
}

/** Runs an Expo command to its end, and throws if it fails. */
export async function runExpo(commandArguments, env) {
  const [exitCode] = await once(spawnExpo(commandArguments, { env }), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${commandArguments[0]} exited with code ${exitCode}`);
}

/** Copies Roboto, Android's system font, next to the preview's pages. */
export async function copyPreviewFonts() {
  for (const weight of FONT_WEIGHTS) {
    const fileName = `roboto-latin-${weight}-normal.woff2`;
    await cp(
      resolveProjectPath('node_modules/@fontsource/roboto/files', fileName),
      resolveProjectPath(PUBLIC_DIRECTORY, 'fonts', fileName),
    );
  }
}

/**
 * Writes a production-mode web bundle to `outputDirectory`, at the path where Metro serves it:
 * `dev/index.js` becomes `dev/index.bundle`.
 * @returns {Promise<string>} the bundle's path
 */
export async function exportWebBundle({ entryFile, outputDirectory, apiUrl, isMinified = false }) {
  const bundlePath = path.join(outputDirectory, entryFile.replace(/\.jsx?$/, '.bundle'));
  await mkdir(path.dirname(bundlePath), { recursive: true });
  await runExpo(
    [
      'export:embed',
      '--platform=web',
      '--dev=false',
      `--minify=${isMinified}`,
      `--entry-file=${entryFile}`,
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  return bundlePath;
}

/** Writes the preview's pages and its bundle. `options` are those of `exportWebBundle`. */
export async function exportStaticPreview(options) {
  await copyPreviewFonts();
  await cp(resolveProjectPath(PUBLIC_DIRECTORY), options.outputDirectory, { recursive: true });
  await exportWebBundle(options);
}
