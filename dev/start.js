import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { servePlatformControls } from './platform/controlServer.js';
import { startStandInPlatform } from './platform/standIn.js';
import { ACCOUNTS } from './seed/accounts.js';
import {
  checkDatabaseExists,
  CONFIGURED_DATABASE_NAME,
  createDatabase,
  getDatabaseUrl,
} from './support/database.js';
import { copyPreviewFonts, spawnExpo } from './support/expo.js';
import { resolveProjectPath } from './support/paths.js';
import { probePort } from './support/ports.js';
import { assertServerPackages, PrerequisiteError } from './support/prerequisites.js';
import {
  createSecrets,
  createServerEnvironment,
  prepareSampleDatabase,
} from './support/serverEnvironment.js';

const POLL_INTERVAL_MS = 250;

async function readPort(variableName, defaultPort) {
  const port = Number(process.env[variableName] ?? defaultPort);
  return probePort(port).catch((error) => {
    throw new PrerequisiteError(
      `Cannot listen on port ${port}: ${error.code}`,
      `Stop the process that uses it, or set ${variableName} to another port.`,
    );
  });
}

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new PrerequisiteError(
      'This computer has no LAN address.',
      'Join a network, or omit --lan.',
    );
  }
  return lanInterface.address;
}

/** Keeps the secrets between runs, so that a restart signs nobody out. */
async function loadSecrets(dataDirectory) {
  const secretsPath = path.join(dataDirectory, 'secrets.json');
  if (!existsSync(secretsPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(secretsPath, JSON.stringify(createSecrets()), { mode: 0o600 });
  }
  return JSON.parse(await readFile(secretsPath, 'utf8'));
}

/** Stops every child on a signal, and as soon as one of them exits. */
function superviseChildren(children) {
  const stopChildren = () => children.forEach((child) => child.kill());
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopChildren));
  for (const child of children) {
    child.once('exit', (exitCode) => {
      process.exitCode ||= exitCode;
      stopChildren();
    });
  }
}

async function waitUntilReachable(url, child) {
  while (!child.killed && child.exitCode === null) {
    const response = await fetch(url, { method: 'HEAD' }).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

/** Runs the stand-in for the maker's platform until `server` exits. Resolves with its controls' URL. */
async function startPlatform(server, { serverUrl, apiKey, previewOrigins }) {
  const platform = startStandInPlatform({ serverUrl, apiKey });
  server.once('exit', platform.stop);
  const controlServer = await servePlatformControls(platform, previewOrigins);
  return `http://127.0.0.1:${controlServer.unref().address().port}`;
}

function printAddresses({ previewUrl, serverUrl }) {
  const logins = Object.values(ACCOUNTS).map(
    ({ email, description }) => `  ${email.padEnd(34)}${description}`,
  );
  console.log(`
Preview      ${previewUrl}
Back office  ${serverUrl}/office

Test logins, all with the password ${ACCOUNTS.technician.password}
${logins.join('\n')}

Press Ctrl-C to stop.
`);
}

async function startDevelopment() {
  const options = { lan: { type: 'boolean' }, rollout: { type: 'boolean' } };
  const { lan: isLan, rollout: hasRollout } = parseArgs({ options }).values;
  assertServerPackages();
  const serverPort = await readPort('SERVER_PORT', 3000);
  const metroPort = await readPort('METRO_PORT', 8081);
  const serverUrl = `http://${isLan ? findLanAddress() : '127.0.0.1'}:${serverPort}`;
  const previewUrl = `http://localhost:${metroPort}/dev.html`;

  const databaseName = CONFIGURED_DATABASE_NAME || 'lineset_dev';
  if (!(await checkDatabaseExists(databaseName))) await createDatabase(databaseName);
  const dataDirectory = resolveProjectPath('.dev-data', databaseName);
  const previewOrigins = [`http://localhost:${metroPort}`, `http://127.0.0.1:${metroPort}`];
  const environment = createServerEnvironment({
    databaseUrl: getDatabaseUrl(databaseName),
    mediaDirectory: path.join(dataDirectory, 'media'),
    serverUrl,
    previewOrigins,
    secrets: await loadSecrets(dataDirectory),
  });
  const rolloutCsvPath = hasRollout && path.join(dataDirectory, 'rollout.csv');
  if (hasRollout) console.log(`Preparing the sample rollout. Its spreadsheet is ${rolloutCsvPath}`);
  await prepareSampleDatabase(environment, { rolloutCsvPath });
  await copyPreviewFonts();
  // It imports the server, whose packages have been checked by now.
  const { loadStandInKey } = await import('./platform/apiKey.js');
  const apiKey = await loadStandInKey(environment, path.join(dataDirectory, 'platform-key'));

  const server = spawn(process.execPath, ['--watch', '--watch-preserve-output', 'src/main.js'], {
    cwd: resolveProjectPath('server'),
    env: { ...process.env, ...environment, HOST: isLan ? '0.0.0.0' : '127.0.0.1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const platformUrl = await startPlatform(server, { serverUrl, apiKey, previewOrigins });
  const metro = spawnExpo(['start', isLan ? '--lan' : '--localhost', `--port=${metroPort}`], {
    env: { EXPO_PUBLIC_API_URL: serverUrl, EXPO_PUBLIC_STAND_IN_PLATFORM_URL: platformUrl },
  });
  superviseChildren([server, metro]);

  const isReady =
    (await waitUntilReachable(`${serverUrl}/health`, server)) &&
    (await waitUntilReachable(previewUrl, metro));
  if (!isReady) return;
  printAddresses({ previewUrl, serverUrl });
  if (isLan) console.log(`On a phone, load http://${findLanAddress()}:${metroPort}\n`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
}
