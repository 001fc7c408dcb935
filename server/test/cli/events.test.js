import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createAccessToken } from '../../src/features/accounts/access-tokens.js';
import { runCli } from '../support/cli.js';
import { createTestAccount } from '../support/factories.js';
import {
  createInstallLine,
  insertFileTemplate,
  INSTALLS_HEADER,
} from '../support/file-fixtures.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { startTestServer } from '../support/test-server.js';

const TEST_TIMEOUT_MS = 60_000;

const { url, context, env, close } = await startTestServer();
after(close);
await insertFileTemplate(context);

async function importInstallsThroughCli(lines) {
  const filePath = path.join(env.MEDIA_DIRECTORY, 'installs.csv');
  await fs.writeFile(filePath, [INSTALLS_HEADER, ...lines].join('\n'));
  const { status, stderr } = runCli(env, ['import-installs', filePath]);
  assert.equal(status, 0, stderr);
}

test('notifies every technician of a CLI import', { timeout: TEST_TIMEOUT_MS }, async (t) => {
  const technicians = await Promise.all(
    Array.from({ length: 40 }, () => createTestAccount(context)),
  );
  const events = [];
  for (const technician of technicians) {
    const socket = await connectSocket(t, url, createAccessToken(context, technician));
    events.push(waitForEvent(socket, 'install:status'));
  }

  await importInstallsThroughCli(technicians.map(({ email }) => createInstallLine(email)));

  const statuses = (await Promise.all(events)).map(({ status }) => status);
  assert.deepEqual(statuses, Array(technicians.length).fill('assigned'));
});
