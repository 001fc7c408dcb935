import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { revokeAccountSessions } from '../../src/features/accounts/queries.js';
import { createPasswordLink, setPasswordByLink } from '../../src/features/accounts/links.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createTestAccount } from '../support/factories.js';
import { deactivateAccount } from '../support/scenarios.js';
import { exchangeCode, PASSWORD, requestAuthorizationCode } from '../support/sign-in.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { url, context } = server;

const createLogin = (fields) => createTestAccount(context, { password: PASSWORD, ...fields });
const postRefresh = (refreshToken) => supertest(url).post('/auth/refresh').send({ refreshToken });

async function signIn(account) {
  const { email } = account ?? (await createLogin());
  return (await exchangeCode(url, await requestAuthorizationCode(url, email)).expect(200)).body;
}

async function resetPassword({ id }) {
  const { token } = await createPasswordLink(context, { accountId: id, actorId: null });
  await setPasswordByLink(context, { token, password: PASSWORD });
}

function getTechnician(accessToken) {
  return supertest(url).get('/me').auth(accessToken, { type: 'bearer' });
}

test('yields the same successor to repeated and concurrent refreshes', async () => {
  const { refreshToken } = await signIn();

  const responses = await Promise.all([1, 2, 3].map(() => postRefresh(refreshToken).expect(200)));

  const successors = new Set(responses.map(({ body }) => body.refreshToken));
  assert.equal(successors.size, 1);
  assert.ok(!successors.has(refreshToken));
});

test('rejects a refresh token once its successor is used', async () => {
  const { refreshToken } = await signIn();
  const { body } = await postRefresh(refreshToken);
  await postRefresh(body.refreshToken).expect(200);

  assertErrorResponse(await postRefresh(refreshToken), 401, 'invalid_refresh_token');
});

test('signs out one phone and leaves the other signed in', async () => {
  const account = await createLogin();
  const [first, second] = [await signIn(account), await signIn(account)];

  await supertest(url)
    .post('/auth/sign-out')
    .send({ refreshToken: first.refreshToken })
    .expect(204);

  await postRefresh(first.refreshToken).expect(401);
  await postRefresh(second.refreshToken).expect(200);
});

test('ends only the access tokens of the phone that signs out', async () => {
  const account = await createLogin();
  const [first, second] = [await signIn(account), await signIn(account)];
  const { accessToken, refreshToken } = (await postRefresh(first.refreshToken)).body;

  await supertest(url).post('/auth/sign-out').send({ refreshToken });

  await getTechnician(first.accessToken).expect(401);
  await getTechnician(accessToken).expect(401);
  await getTechnician(second.accessToken).expect(200);
});

test('disconnects the socket of a phone that signs out', async (t) => {
  const { accessToken, refreshToken } = await signIn();
  const reason = waitForEvent(await connectSocket(t, url, accessToken), 'disconnect');

  await supertest(url).post('/auth/sign-out').send({ refreshToken });

  assert.equal(await reason, 'io server disconnect');
});

test('rejects the refresh token of a deactivated account', async () => {
  const { technician, refreshToken } = await signIn();
  await deactivateAccount(context, technician.id);

  assertErrorResponse(await postRefresh(refreshToken), 401, 'invalid_refresh_token');
});

test('rejects a refresh token after the account’s sessions are revoked', async () => {
  const { technician, refreshToken } = await signIn();
  await revokeAccountSessions(context.pool, technician.id);

  assertErrorResponse(await postRefresh(refreshToken), 401, 'invalid_refresh_token');
});

test('rejects an access token that was issued before a password reset', async () => {
  const account = await createLogin();
  const { accessToken } = await signIn(account);

  await resetPassword(account);

  assertErrorResponse(await getTechnician(accessToken), 401, 'unauthenticated');
});

test('accepts the access tokens of a sign-in after a password reset', async () => {
  const account = await createLogin();
  await resetPassword(account);

  const { accessToken, refreshToken } = await signIn(account);

  await getTechnician(accessToken).expect(200);
  await getTechnician((await postRefresh(refreshToken)).body.accessToken).expect(200);
});
