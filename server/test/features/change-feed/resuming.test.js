import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { recordDeviceChanges } from '../../../src/features/change-feed/recording-queries.js';
import { withTransaction } from '../../../src/infrastructure/database/transaction.js';
import { assertErrorResponse } from '../../support/assertions.js';
import { createTestEnvironment } from '../../support/environment.js';
import { connectPlatform, createPlatformClient } from '../../support/platform.js';
import { createAnsweredInstall, createCompleteInstall } from '../../support/scenarios.js';
import { startTestServer, startTestServerIn } from '../../support/test-server.js';

const runCommand = promisify(execFile);

const server = await startTestServer();
after(server.close);
const { pool } = server.context;
const platform = await connectPlatform(server);

const getSerials = (changes) => changes.map(({ device }) => device.serial);
const readLatestCursor = async (client) => (await client.listChanges().expect(200)).body.cursor;

test('gives a change that commits after a later one was read', async () => {
  const slow = await createCompleteInstall(server);
  await platform.readNewChanges();

  await withTransaction(pool, async (client) => {
    await client.query(`UPDATE devices SET label = 'Patio' WHERE id = $1`, [slow.deviceId]);
    await recordDeviceChanges(client, slow.installId);
    const fast = await createCompleteInstall(server);
    assert.deepEqual(getSerials(await platform.readNewChanges()), [fast.serial]);
  });

  assert.deepEqual(getSerials(await platform.readNewChanges()), [slow.serial]);
});

test('gives concurrent readers on two instances every change once, in one order', async (t) => {
  const otherServer = await startTestServerIn({ env: server.env, remove: () => {} });
  t.after(otherServer.close);
  const readers = [platform, createPlatformClient(otherServer.url, platform.secret)];
  await Promise.all(readers.map((reader) => reader.readNewChanges()));
  const scenarios = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      createAnsweredInstall(index % 2 ? server : otherServer),
    ),
  );
  let isWriting = true;
  async function followFeed(reader) {
    const changes = [];
    while (isWriting) changes.push(...(await reader.readNewChanges(2)));
    return getSerials([...changes, ...(await reader.readNewChanges(2))]);
  }

  const reading = Promise.all(readers.map(followFeed));
  await Promise.all(scenarios.map(({ phone, serial }) => phone.commission(serial)));
  isWriting = false;

  const [first, second] = await reading;
  assert.deepEqual(first, second);
  assert.deepEqual(first.toSorted(), scenarios.map(({ serial }) => serial).sort());
});

test('expires a cursor at every restore of one dump', async (t) => {
  const dumpPath = path.join(server.env.MEDIA_DIRECTORY, 'lineset.dump');
  const cursorAtBackup = await readLatestCursor(platform);
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.env.DATABASE_URL]);
  async function restoreDump() {
    const environment = await createTestEnvironment();
    const target = `--dbname=${environment.env.DATABASE_URL}`;
    await runCommand('pg_restore', ['--no-owner', '--single-transaction', target, dumpPath]);
    const restored = await startTestServerIn(environment);
    t.after(restored.close);
    return createPlatformClient(restored.url, platform.secret);
  }

  const [first, second] = [await restoreDump(), await restoreDump()];

  assertErrorResponse(await first.listChanges({ cursor: cursorAtBackup }), 410, 'cursor_expired');
  const cursor = await readLatestCursor(first);
  assertErrorResponse(await second.listChanges({ cursor }), 410, 'cursor_expired');
});

test('expires a cursor whose position another event has, as after a restored disk image', async () => {
  const cursor = await readLatestCursor(platform);

  await pool.query('DELETE FROM feed_events WHERE position = $1', [Number.parseInt(cursor, 10)]);
  await createCompleteInstall(server);
  await readLatestCursor(platform);

  assertErrorResponse(await platform.listChanges({ cursor }), 410, 'cursor_expired');
});
