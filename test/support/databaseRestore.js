import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createTestEnvironment } from '../../server/test/support/environment.js';
import { startTestServerIn } from '../../server/test/support/test-server.js';

// The backup and restore procedure of docs/deployment.md, with the real tools.

const runCommand = promisify(execFile);

/** @returns {Promise<string>} the backup's directory, which the caller removes */
export async function backUpServer({ env }) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'lineset-backup-'));
  const dumpPath = path.join(directory, 'lineset.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, env.DATABASE_URL]);
  await fs.cp(env.MEDIA_DIRECTORY, path.join(directory, 'media'), { recursive: true });
  return directory;
}

/** Stops `server`, and starts one at the same address on a new database and media directory. */
export async function restoreServer(server, directory) {
  const environment = await createTestEnvironment({ PORT: new URL(server.url).port });
  const { DATABASE_URL, MEDIA_DIRECTORY } = environment.env;
  const dumpPath = path.join(directory, 'lineset.dump');
  await runCommand('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${DATABASE_URL}`,
    dumpPath,
  ]);
  await fs.cp(path.join(directory, 'media'), MEDIA_DIRECTORY, { recursive: true });
  await server.close();
  return startTestServerIn(environment);
}
