import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createSecret } from '../../src/features/accounts/secrets.js';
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
const createCode = async (fields) =>
  requestAuthorizationCode(url, (await createLogin(fields)).email);

async function signIn(account) {
  const { email } = account ?? (await createLogin());
  return (await exchangeCode(url, await requestAuthorizationCode(url, email)).expect(200)).body;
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
