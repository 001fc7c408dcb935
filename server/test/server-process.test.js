import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createSecret } from '../src/features/accounts/secrets.js';
import { assertErrorResponse, waitUntil } from './support/assertions.js';
import { createTestContext } from './support/environment.js';
import { createTestAccount } from './support/factories.js';
import { JPEG } from './support/images.js';
import { startPartialUpload } from './support/partial-upload.js';
import { createPhone } from './support/phone.js';
import { createAssignedInstall } from './support/scenarios.js';
import { spawnServer, startServerProcess } from './support/server-process.js';
import {
  CODE_VERIFIER,
  exchangeCode,
  PASSWORD,
  requestAuthorizationCode,
  submitSignInForm,
} from './support/sign-in.js';
import { connectSocket } from './support/socket.js';

const { context, env, close } = await createTestContext();
after(close);

const startServer = async (t) => ({ ...(await startServerProcess(t, env)), context });

test('refuses to start without a required variable, naming it', async (t) => {
  const server = spawnServer(t, { ...env, TOKEN_SECRET: '' });

  assert.equal(await server.exited, 1);
  assert.equal(server.getOutput(), 'Missing environment variable: TOKEN_SECRET\n');
});

test('stores only complete uploads across a kill -9', async (t) => {
  const killed = await startServer(t);
  const scenario = await createAssignedInstall(killed);
  const partial = await startPartialUpload(killed, scenario);
  const mediaId = randomUUID();
  await scenario.phone.uploadPhoto({ mediaId }).expect(200);

  killed.child.kill('SIGKILL');
  await killed.exited;

  const phone = createPhone({ ...scenario, url: (await startServer(t)).url });
  assert.deepEqual((await phone.downloadMedia(mediaId)).body, JPEG);
  assertErrorResponse(await phone.downloadMedia(partial.mediaId), 404, 'media_not_found');
  await phone.uploadPhoto({ mediaId: partial.mediaId, file: partial.photo }).expect(200);
  assert.deepEqual((await phone.downloadMedia(partial.mediaId)).body, partial.photo);
});

test('drains connections on SIGTERM', async (t) => {
  const server = await startServer(t);
  const scenario = await createAssignedInstall(server);
  await connectSocket(t, server.url, scenario.accessToken);
  const upload = await startPartialUpload(server, scenario);

  server.child.kill('SIGTERM');
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      ({ cause }) => cause.code === 'ECONNREFUSED',
    ),
  );

  assert.equal(await upload.finish(), 200);
  assert.equal(await server.exited, 0);
});

test('keeps secrets out of the request log', async (t) => {
  const server = await startServer(t);
  const { url } = server;
  const barcode = ']C1010952123454321321A1B2C3D4E5F6';
  const linkToken = createSecret();
  const { email } = await createTestAccount(context, { password: PASSWORD });
  const { phone, accessToken } = await createAssignedInstall(server);

  await submitSignInForm(url, email, `${PASSWORD}!`).expect(401);
  const code = await requestAuthorizationCode(url, email);
  const { refreshToken } = (await exchangeCode(url, code)).body;
  await supertest(url).post('/auth/refresh').send({ refreshToken }).expect(200);
  await supertest(url).get(`/office/set-password?token=${linkToken}`);
  await connectSocket(t, url, accessToken);
  await phone.saveAnswer('serial', barcode).expect(200);
  await phone.send('post', '/outbox/answers').type('json').send(`{${barcode}`).expect(400);
  // PostgreSQL's error for a violated constraint quotes the whole row.
  await context.pool.query(`ALTER TABLE answers ADD CONSTRAINT fault CHECK (false) NOT VALID`);
  t.after(() => context.pool.query('ALTER TABLE answers DROP CONSTRAINT fault'));
  const failure = await phone.saveAnswer('serial', barcode).expect(500);

  await waitUntil(() => server.getOutput().includes(failure.headers['x-request-id']));
  for (const secret of [
    PASSWORD,
    code,
    CODE_VERIFIER,
    refreshToken,
    accessToken,
    linkToken,
    barcode,
  ]) {
    assert.ok(!server.getOutput().includes(secret), `The log contains ${secret}`);
  }
});
