import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { readConfig } from '../src/config.js';
import { publishInstallStatus } from '../src/features/installs/notifications.js';
import { lockInstall } from '../src/features/installs/queries.js';
import { withTransaction } from '../src/infrastructure/database/transaction.js';
import { startServer } from '../src/server.js';
import { assertErrorResponse, waitUntil } from './support/assertions.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { signInToOffice } from './support/office-client.js';
import { createAssignedInstall } from './support/scenarios.js';
import { connectSocket } from './support/socket.js';
import { startTestServer } from './support/test-server.js';

// `stable` connects directly. `server` shares its database through a proxy that the tests stop.
const stable = await startTestServer();
const proxy = await startDatabaseProxy(stable.env.DATABASE_URL);
const server = await startServer(
  readConfig({ ...stable.env, DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' }),
);
after(async () => {
  await server.close();
  proxy.stop();
  await stable.close();
});

async function runWithDatabaseDown(callback) {
  proxy.stop();
  try {
    return await callback();
  } finally {
    await proxy.start();
  }
}

function waitForBlockedBackend() {
  return waitUntil(async () => {
    const { rows } = await stable.context.pool.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows[0]?.pid;
  });
}

test('stays healthy while the database is down', async () => {
  await runWithDatabaseDown(() => supertest(server.url).get('/health').expect(204));
});

test('is ready only while the database is up', async () => {
  assertErrorResponse(
    await runWithDatabaseDown(() => supertest(server.url).get('/ready')),
    503,
    'not_ready',
  );

  await supertest(server.url).get('/ready').expect(204);
});

test('responds with 500, not 401, while the database is down', async () => {
  const { phone } = await createAssignedInstall(server);

  assertErrorResponse(
    await runWithDatabaseDown(() => phone.saveAnswer('note', 'text')),
    500,
    'internal_error',
  );
});

test('offers to send an office form again that failed while the database was down', async () => {
  const { agent } = await signInToOffice(server);

  const response = await runWithDatabaseDown(() => agent.post('/office/sites/new').expect(500));

  assert.match(response.text, /data-reload>Try again/);
});

test('accepts the retry of a write that failed while the database was down', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.saveAnswer('system', 'Furnace').expect(200);
  const item = phone.createAnswerItem('note', 'text');
  await runWithDatabaseDown(() => phone.saveAnswers([item]).expect(500));

  await phone.saveAnswers([item]).expect(200);

  assert.equal((await phone.readBundle()).answers.length, 2);
});

test('applies a retried upload once after its backend was terminated mid-transaction', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const fields = { itemId: randomUUID(), mediaId: randomUUID() };

  const failure = await withTransaction(stable.context.pool, async (client) => {
    await lockInstall(client, installId);
    const [response] = await Promise.all([
      phone.uploadPhoto(fields),
      waitForBlockedBackend().then((pid) => client.query('SELECT pg_terminate_backend($1)', [pid])),
    ]);
    return response;
  });

  assertErrorResponse(failure, 500, 'internal_error');
  await phone.uploadPhoto(fields).expect(200);
  assert.equal((await phone.readBundle()).photos.length, 1);
});

test('receives the other instance’s events again after an outage', async (t) => {
  const { accessToken, installId } = await createAssignedInstall(stable);
  const socket = await connectSocket(t, server.url, accessToken);
  const events = [];
  socket.on('install:status', (event) => events.push(event));

  await runWithDatabaseDown(() => supertest(server.url).get('/ready').expect(503));

  const event = await waitUntil(async () => {
    await publishInstallStatus(stable.context, installId);
    return events[0];
  });
  assert.equal(event.id, installId);
});
