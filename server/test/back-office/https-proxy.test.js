import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createTestAccount } from '../support/factories.js';
import { createOfficeClient } from '../support/office-client.js';
import { getAuthorizePath, PASSWORD } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { startTlsProxy } from '../support/tls-proxy.js';

const proxy = await startTlsProxy();
const server = await startTestServer({ PUBLIC_URL: proxy.url });
proxy.forwardTo(server.url);
after(async () => {
  proxy.close();
  await server.close();
});

const createReviewer = () =>
  createTestAccount(server.context, { role: 'reviewer', password: PASSWORD });

function attemptSignIn(url, forwardedFor, form) {
  const request = supertest(url).post(getAuthorizePath()).ca(proxy.certificate);
  return request.set('X-Forwarded-For', forwardedFor).type('form').send(form);
}

test('signs in with a secure cookie through a TLS proxy, with the default settings', async () => {
  const { email } = await createReviewer();
  const client = createOfficeClient(proxy.url);
  client.agent.ca(proxy.certificate);

  const response = await client.signIn(email);

  assert.match(response.headers['set-cookie'][0], /HttpOnly; Secure; SameSite=Lax/);
  assert.equal(await client.isSignedIn(), true);
});

test('limits sign-ins by the address that the proxy reports', async () => {
  const { email } = await createReviewer();
  for (let index = 0; index < 10; index += 1) {
    await attemptSignIn(proxy.url, `198.51.100.${index}`, { email, password: 'wrong' }).expect(401);
  }

  await attemptSignIn(proxy.url, '198.51.100.99', { email, password: PASSWORD }).expect(429);
  await attemptSignIn(server.url, '192.0.2.1', { email, password: PASSWORD }).expect(303);
});

test('sets no cookie on a request that the proxy received over HTTP', async () => {
  const response = await supertest(server.url)
    .get('/office/sign-in')
    .set('X-Forwarded-Proto', 'http');

  assert.equal(response.headers['set-cookie'], undefined);
});
