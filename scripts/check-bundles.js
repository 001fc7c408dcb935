import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { exportWebBundle, runExpo } from '../dev/support/expo.js';
import { resolveProjectPath } from '../dev/support/paths.js';

// Exports the iOS and Android bundles. Fails if either contains development code, or if Metro's
// cache can give a bundle the server address of an earlier export.

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = resolveProjectPath('dist/phone');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|server(?!\/domain\/))\//;

function exportBundles() {
  return runExpo(
    [
      'export',
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      '--source-maps',
      `--output-dir=${OUTPUT_DIRECTORY}`,
      // The Hermes compiler that React Native ships for Linux runs only on x64.
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ],
    { EXPO_PUBLIC_API_URL: 'https://lineset.example', EXPO_PUBLIC_FOLDER: 'public' },
  );
}

async function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((fileName) => fileName.endsWith('.map'));
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8'));

  // Without this, a change in the form of the paths would make the next check pass on any bundle.
  if (!sources.includes('/App.jsx')) throw new Error(`${mapPath} does not list /App.jsx`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  const { size } = await stat(mapPath.replace(/\.map$/, ''));
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB, none from dev/`,
  );
}

async function checkCacheKeyIncludesApiUrl() {
  for (const apiUrl of ['https://staging.example', 'https://production.example']) {
    const bundlePath = await exportWebBundle({
      entryFile: 'test/fixtures/print-api-url.js',
      outputDirectory: resolveProjectPath('dist/cache-check'),
      apiUrl,
    });
    if (!(await readFile(bundlePath, 'utf8')).includes(apiUrl)) {
      throw new Error(`${bundlePath} was exported with ${apiUrl}, but does not contain it`);
    }
  }
  console.log('Each export contains its own server address');
}

await checkCacheKeyIncludesApiUrl();
await exportBundles();
for (const platform of PLATFORMS) await checkBundle(platform);
