import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { revokeAccountSessions } from '../../src/features/accounts/queries.js';
import { createSecret } from '../../src/features/accounts/secrets.js';
import { createPasswordLink, setPasswordByLink } from '../../src/features/accounts/service.js';
import { assertErrorResponse } from '../support/assertions.js';
import { REDIRECT_URI } from '../support/environment.js';
import { createTestAccount } from '../support/factories.js';
import { deactivateAccount } from '../support/scenarios.js';
import {
  exchangeCode,
  getAuthorizePath,
  PASSWORD,
  requestAuthorizationCode,
  submitSignInForm,
} from '../support/sign-in.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { startTestServer } from '../support/test-server.js';

const PREVIEW_ORIGIN = 'http://127.0.0.1:8081';
const server = await startTestServer({
  REDIRECT_URIS: `${REDIRECT_URI},${PREVIEW_ORIGIN}/callback.html`,
  CORS_ORIGINS: PREVIEW_ORIGIN,
  TRUST_PROXY: '1',
});
after(server.close);
const { url, context } = server;

const createLogin = (fields) => createTestAccount(context, { password: PASSWORD, ...fields });
const refresh = (refreshToken) => supertest(url).post('/auth/refresh').send({ refreshToken });
const createCode = async (fields) =>
  requestAuthorizationCode(url, (await createLogin(fields)).email);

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

function attemptFrom(forwardedFor, email, password) {
  return submitSignInForm(url, email, password).set('X-Forwarded-For', forwardedFor);
}

async function failTenTimes(getForwardedFor, email) {
  for (let index = 0; index < 10; index += 1) {
    await attemptFrom(getForwardedFor(index), email, 'wrong').expect(401);
  }
}

test('redirects to the app with the state', async () => {
  const { email } = await createLogin();

  const { headers } = await submitSignInForm(url, ` ${email.toUpperCase()} `).expect(303);

  assert.match(headers.location, /^lineset:\/\/auth\?code=[\w-]{43}&state=state-1$/);
});

test('sets no cookie at sign-in', async () => {
  const { email } = await createLogin();

  const { headers } = await submitSignInForm(url, email).expect(303);

  assert.equal(headers['set-cookie'], undefined);
});

test('issues an access token that identifies the technician', async () => {
  const { accessToken, technician } = await signIn();

  const response = await supertest(url).get('/me').auth(accessToken, { type: 'bearer' });

  assert.deepEqual(response.body, technician);
});

test('rejects a session to an account without the technician role', async () => {
  const code = await createCode({ role: 'reviewer' });

  assertErrorResponse(await exchangeCode(url, code), 403, 'no_installer_access');
});

test('shows the form again, with the email as text, after a wrong password', async () => {
  const response = await submitSignInForm(url, '"><b>\0@example.com', 'wrong').expect(401);

  assert.match(response.text, /don’t match/);
  assert.match(response.text, /value="&#34;&gt;&lt;b&gt;/);
});

test('rejects the password of a deactivated account', async () => {
  const { id, email } = await createLogin();
  await deactivateAccount(context, id);

  await submitSignInForm(url, email).expect(401);
});

for (const [name, value] of Object.entries({
  redirect_uri: 'lineset://elsewhere',
  client_id: 'other-app',
  code_challenge: '',
  code_challenge_method: 'plain',
})) {
  test(`rejects an invalid ${name} without redirecting`, async () => {
    const { email } = await createLogin();

    const response = await supertest(url)
      .post(getAuthorizePath({ [name]: value }))
      .type('form')
      .send({ email, password: PASSWORD });

    assert.equal(response.status, 400);
    assert.ok(response.text.includes(`<code>${name}</code>`));
  });
}

test('lets the form redirect to the app', async () => {
  const { headers } = await supertest(url).get(getAuthorizePath()).expect(200);

  assert.ok(
    headers['content-security-policy'].includes(`form-action 'self' lineset: ${PREVIEW_ORIGIN};`),
  );
});

test('lets a sign-in popup reach its opener', async () => {
  const { headers } = await supertest(url).get(getAuthorizePath()).expect(200);

  assert.equal(headers['cross-origin-opener-policy'], 'unsafe-none');
});

test('allows cross-origin calls from CORS_ORIGINS only', async () => {
  const getAllowedOrigin = async (origin) =>
    (await supertest(url).options('/installs').set('Origin', origin)).headers[
      'access-control-allow-origin'
    ];

  assert.equal(await getAllowedOrigin(PREVIEW_ORIGIN), PREVIEW_ORIGIN);
  assert.equal(await getAllowedOrigin('http://127.0.0.1:8082'), undefined);
});

test('accepts a code once', async () => {
  const code = await createCode();
  await exchangeCode(url, code).expect(200);

  assertErrorResponse(await exchangeCode(url, code), 400, 'invalid_grant');
});

for (const overrides of [{ codeVerifier: createSecret() }, { redirectUri: 'lineset://other' }]) {
  test(`rejects a code with another ${Object.keys(overrides)}`, async () => {
    assertErrorResponse(
      await exchangeCode(url, await createCode(), overrides),
      400,
      'invalid_grant',
    );
  });
}

test('rejects an expired code', async () => {
  const code = await createCode();
  await context.pool.query('UPDATE authorization_codes SET expires_at = now()');

  assertErrorResponse(await exchangeCode(url, code), 400, 'invalid_grant');
});

test('yields the same successor to repeated and concurrent refreshes', async () => {
  const { refreshToken } = await signIn();

  const responses = await Promise.all([1, 2, 3].map(() => refresh(refreshToken).expect(200)));

  const successors = new Set(responses.map(({ body }) => body.refreshToken));
  assert.equal(successors.size, 1);
  assert.ok(!successors.has(refreshToken));
});

test('rejects a refresh token once its successor is used', async () => {
  const { refreshToken } = await signIn();
  const { body } = await refresh(refreshToken);
  await refresh(body.refreshToken).expect(200);

  assertErrorResponse(await refresh(refreshToken), 401, 'invalid_refresh_token');
});

test('signs out one phone and leaves the other signed in', async () => {
  const account = await createLogin();
  const [first, second] = [await signIn(account), await signIn(account)];

  await supertest(url)
    .post('/auth/sign-out')
    .send({ refreshToken: first.refreshToken })
    .expect(204);

  await refresh(first.refreshToken).expect(401);
  await refresh(second.refreshToken).expect(200);
});

test('ends only the access tokens of the phone that signs out', async () => {
  const account = await createLogin();
  const [first, second] = [await signIn(account), await signIn(account)];
  const { accessToken, refreshToken } = (await refresh(first.refreshToken)).body;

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

  assertErrorResponse(await refresh(refreshToken), 401, 'invalid_refresh_token');
});

test('rejects a refresh token after the account’s sessions are revoked', async () => {
  const { technician, refreshToken } = await signIn();
  await revokeAccountSessions(context.pool, technician.id);

  assertErrorResponse(await refresh(refreshToken), 401, 'invalid_refresh_token');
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
  await getTechnician((await refresh(refreshToken)).body.accessToken).expect(200);
});

test('rejects even the right password after ten failures from one address', async () => {
  const { email } = await createLogin();
  await failTenTimes(() => '192.0.2.1', email);

  const response = await attemptFrom('192.0.2.1', email, PASSWORD).expect(429);

  assert.match(response.text, /Try again in 15 min/);
  await attemptFrom('192.0.2.2', email, PASSWORD).expect(303);
});

test('takes the address that the trusted proxy added, not one that the client sent', async () => {
  const { email } = await createLogin();
  await failTenTimes((index) => `198.51.100.${index}, 192.0.2.3`, email);

  await attemptFrom('198.51.100.99, 192.0.2.3', email, PASSWORD).expect(429);
});

test('does not count successful sign-ins against the limit', async () => {
  const { email } = await createLogin();

  for (let count = 0; count < 11; count += 1) {
    await submitSignInForm(url, email).expect(303);
  }
});
