import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_REQUESTS_PER_MINUTE } from '../../src/features/api-keys/service.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createSerial } from '../support/factories.js';
import { readFieldValue, signInToOffice, startOfficeServer } from '../support/office-client.js';
import { connectPlatform, createPlatformClient } from '../support/platform.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { url, context, office } = server;

const findSecret = (html) => /lineset_[\w-]{43}/.exec(html)?.[0];

test('shows a working key once, even when the form is posted again', async () => {
  const form = { name: 'Device cloud', access: 'read', _formId: randomUUID() };

  const secret = findSecret((await office.postForm('/api-keys/new', form)).text);
  const { headers } = await office.postForm('/api-keys/new', form);

  await createPlatformClient(url, secret).listChanges().expect(200);
  assert.equal(
    findSecret(await office.readPage(headers.location.replace('/office', ''))),
    undefined,
  );
});

test('leads a new key’s forms back to that key after a sign-out', async () => {
  const fields = { name: 'Cloud', access: 'read', _pageUrl: '/office/api-keys/new' };

  const { text } = await office.postForm('/api-keys/new', fields);

  assert.match(readFieldValue(text, '_pageUrl'), /api-keys\/[\da-f-]{36}$/);
});

test('stores no secret', async () => {
  const { text } = await office.postForm('/api-keys/new', { name: 'Billing', access: 'read' });

  const { rows } = await context.pool.query(
    `SELECT k::text FROM api_keys k UNION ALL SELECT s::text FROM office_sessions s
     UNION ALL SELECT e::text FROM audit_events e`,
  );

  assert.equal(JSON.stringify(rows).includes(findSecret(text)), false);
});

test('asks for a name', async () => {
  const { status, text } = await office.postForm('/api-keys/new', { name: ' ', access: 'read' });

  assert.equal(status, 422);
  assert.match(text, /Name the system/);
});

test('stops a revoked key at once', async () => {
  const platform = await connectPlatform(server);
  await platform.listChanges().expect(200);

  await office.postForm(`/api-keys/${platform.keyId}/revoke`);

  assertErrorResponse(await platform.listChanges(), 401, 'api_key_invalid');
});

test('audits a key’s creation, renaming, writes and revocation', async () => {
  await createAssignedInstall(server);
  const platform = await connectPlatform(server);
  await office.postForm(`/api-keys/${platform.keyId}`, { name: 'Factory' });
  await platform.saveSerials([{ serial: createSerial(), equipmentType: 'gateway' }]).expect(200);
  await office.postForm(`/api-keys/${platform.keyId}/revoke`);

  assert.match(
    await office.readPage('/audit'),
    /API key revoked.*Factory: 1 serial added.*API key “Factory”.*Cloud to Factory.*API key created/s,
  );
});

test('limits the requests of each key apart', async () => {
  const [busy, idle] = [await connectPlatform(server), await connectPlatform(server)];
  await busy.listChanges().expect(200);
  await context.pool.query('UPDATE rate_limits SET points = $2 WHERE key = $1', [
    `api-key:${busy.keyId}`,
    MAX_REQUESTS_PER_MINUTE,
  ]);

  const response = await busy.listChanges();

  assertErrorResponse(response, 429, 'rate_limited');
  assert.match(response.headers['retry-after'], /^\d+$/);
  await idle.listChanges().expect(200);
});

test('is only for admins', async () => {
  const reviewer = await signInToOffice(server);

  const { status } = await reviewer.postForm('/api-keys/new', { name: 'Mine', access: 'write' });

  assert.equal(status, 403);
});
