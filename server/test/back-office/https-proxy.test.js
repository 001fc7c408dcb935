import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import supertest from 'supertest';

import { createTestAccount } from '../support/factories.js';
import { readFieldValue } from '../support/office-client.js';
import { PASSWORD } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ PUBLIC_URL: 'https://lineset.example', TRUST_PROXY: '1' });
after(() => server.close());

/** A cookie jar would withhold a secure cookie from this plain connection, so it is set by hand. */
function sendThroughProxy(method, path, previousResponse) {
  const cookie = previousResponse?.headers['set-cookie'][0].split(';')[0] ?? '';
  const request = supertest(server.url)[method](`/office${path}`);
  return request.set({ 'X-Forwarded-Proto': 'https', Cookie: cookie });
}

test('signs in with a secure cookie behind an HTTPS proxy', async () => {
  const { email } = await createTestAccount(server.context, {
    role: 'reviewer',
    password: PASSWORD,
  });
  const form = await sendThroughProxy('get', '/sign-in');

  const signIn = await sendThroughProxy('post', '/sign-in', form)
    .type('form')
    .send({ _csrf: readFieldValue(form.text, '_csrf'), email, password: PASSWORD });

  assert.match(signIn.headers['set-cookie'][0], /HttpOnly; Secure; SameSite=Lax/);
  assert.equal((await sendThroughProxy('get', '/reviews', signIn)).status, 200);
});

test('sets no cookie on a request that the proxy received over HTTP', async () => {
  const response = await sendThroughProxy('get', '/sign-in').set('X-Forwarded-Proto', 'http');

  assert.equal(response.headers['set-cookie'], undefined);
});
