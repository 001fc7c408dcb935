import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTestAccount } from '../support/factories.js';
import { readFieldValue } from '../support/office-client.js';
import { PASSWORD } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';

const { url, context, close } = await startTestServer();
after(close);

await context.pool.query(`
  CREATE FUNCTION delay_write() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_sleep(0.3); RETURN NEW; END';
  CREATE TRIGGER delay_write BEFORE INSERT ON office_sessions
    FOR EACH ROW EXECUTE FUNCTION delay_write()`);

/** Like a browser, and unlike supertest, `fetch` continues as soon as it has the headers. */
function fetchAfter(previousResponse, path, options) {
  const [cookie] = previousResponse.headers.get('Set-Cookie').split(';');
  return fetch(url + path, { redirect: 'manual', headers: { cookie }, ...options });
}

test('the page that a sign-in redirects to finds the new session', async () => {
  const { email } = await createTestAccount(context, { role: 'reviewer', password: PASSWORD });
  const signInPage = await fetch(`${url}/office/sign-in`);
  const _csrf = readFieldValue(await signInPage.text(), '_csrf');
  const body = new URLSearchParams({ _csrf, email, password: PASSWORD });

  const redirect = await fetchAfter(signInPage, '/office/sign-in', { method: 'POST', body });
  const nextPage = await fetchAfter(redirect, '/office/reviews');

  assert.equal(nextPage.status, 200);
});
