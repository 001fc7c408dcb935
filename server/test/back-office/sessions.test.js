import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { createTestAccount } from '../support/factories.js';
import {
  createOfficeClient,
  readFieldValue,
  signInToOffice,
  startOfficeServer,
} from '../support/office-client.js';
import { createCompleteInstall } from '../support/scenarios.js';
import { PASSWORD } from '../support/sign-in.js';

const server = await startOfficeServer();
after(server.close);

const createReviewer = () =>
  createTestAccount(server.context, { role: 'reviewer', password: PASSWORD });
const getSessionCookie = (response) => response.headers['set-cookie'][0].split(';')[0];

test('redirects a visitor without a session to sign-in', async () => {
  const response = await createOfficeClient(server.url).getPage('/installs');

  assert.equal(response.headers.location, '/office/sign-in?returnTo=%2Foffice%2Finstalls');
});

test('serves no photo without a session', async () => {
  const { installId, photoId } = await createCompleteInstall(server);

  const response = await createOfficeClient(server.url).getPage(
    `/installs/${installId}/media/${photoId}`,
  );

  assert.equal(response.status, 303);
});

for (const [returnTo, expectedLocation] of [
  ['/office/sites', '/office/sites'],
  ['/elsewhere', '/office'],
]) {
  test(`goes to ${expectedLocation} after a sign-in with returnTo=${returnTo}`, async () => {
    const { email } = await createReviewer();

    const response = await createOfficeClient(server.url).postForm(
      `/sign-in?returnTo=${returnTo}`,
      { email, password: PASSWORD },
    );

    assert.equal(response.headers.location, expectedLocation);
  });
}

test('issues a new session id at sign-in', async () => {
  const { email } = await createReviewer();
  const client = createOfficeClient(server.url);
  const anonymousCookie = getSessionCookie(await client.getPage('/sign-in'));

  const response = await client.signIn(email);

  assert.notEqual(getSessionCookie(response), anonymousCookie);
});

test('keeps the email, and not the password, after a wrong password', async () => {
  const { email } = await createReviewer();

  const response = await createOfficeClient(server.url).signIn(email, 'wrong-password');

  assert.equal(response.status, 401);
  assert.match(response.text, new RegExp(`value="${email}"`));
  assert.doesNotMatch(response.text, /wrong-password/);
});

test('rejects a technician', async () => {
  const technician = await signInToOffice(server, { role: 'technician' });

  assert.equal(await technician.isSignedIn(), false);
});

test('extends the session on each request', async () => {
  const reviewer = await signInToOffice(server);
  const { pool } = server.context;
  const condition = `sess ->> 'accountId' = '${reviewer.account.id}'`;
  await pool.query(
    `UPDATE office_sessions SET expire = now() + interval '1 minute' WHERE ${condition}`,
  );

  await reviewer.readPage('/sites');

  const { rowCount } = await pool.query(
    `SELECT FROM office_sessions WHERE ${condition} AND expire > now() + interval '11 hours'`,
  );
  assert.equal(rowCount, 1);
});

test('does not extend the session when a page polls', async () => {
  const { installId } = await createCompleteInstall(server);
  const reviewer = await signInToOffice(server);
  const { pool } = server.context;
  const condition = `sess ->> 'accountId' = '${reviewer.account.id}'`;
  await pool.query(
    `UPDATE office_sessions SET expire = now() + interval '1 minute' WHERE ${condition}`,
  );

  const response = await reviewer.getPage(`/installs/${installId}/revision`).expect(200);

  const { rowCount } = await pool.query(
    `SELECT FROM office_sessions WHERE ${condition} AND expire > now() + interval '1 hour'`,
  );
  assert.deepEqual([rowCount, response.headers['set-cookie']], [0, undefined]);
});

for (const [fetchSite, isSignedIn] of [
  ['same-origin', false],
  ['same-site', true],
]) {
  test(`${isSignedIn ? 'ignores' : 'accepts'} a ${fetchSite} sign-out with an old token`, async () => {
    const reviewer = await signInToOffice(server);

    await reviewer.agent
      .post('/office/sign-out')
      .set('Sec-Fetch-Site', fetchSite)
      .type('form')
      .send({ _csrf: 'token-of-an-earlier-session' });

    assert.equal(await reviewer.isSignedIn(), isSignedIn);
  });
}

test('ignores a technician’s access token', async () => {
  const { installId, phone } = await createCompleteInstall(server);

  assert.equal((await phone.send('get', `/office/installs/${installId}`)).status, 303);
});

test('ends the session at sign-out', async () => {
  const reviewer = await signInToOffice(server);

  await reviewer.postForm('/sign-out');

  assert.equal(await reviewer.isSignedIn(), false);
});

for (const path of ['/sign-in', '/sign-out', '/set-password', '/sites/new', '/accounts/new']) {
  test(`rejects a post to ${path} without the CSRF token`, async () => {
    const response = await server.office.agent.post(`/office${path}`).type('form').send({});

    assert.equal(response.status, 403);
  });
}

for (const path of ['/accounts', '/audit']) {
  test(`keeps a reviewer out of ${path}`, async () => {
    const reviewer = await signInToOffice(server);

    assert.equal((await reviewer.getPage(path)).status, 403);
  });
}

test('allows no inline script or style', async () => {
  const { headers } = await server.office.getPage('/reviews');

  assert.match(headers['content-security-policy'], /script-src 'self';.*style-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /unsafe/);
});

for (const path of [
  '/unknown',
  '/installs/not-an-id',
  `/installs/${randomUUID()}/review`,
  '/installs?after=garbage',
  '/registry/%00',
  '/published/guide/99999999999',
  `/published/images/${'0'.repeat(64)}.png`,
]) {
  test(`answers 404 for ${path.replace(/[0-9a-f-]{36,}/, 'ID')}`, async () => {
    const response = await server.office.getPage(path);

    assert.equal(response.status, 404);
    assert.match(response.text, /We can’t find that page/);
  });
}

test('shows a form’s errors for a post that has no body', async () => {
  const token = readFieldValue(await server.office.readPage('/sites/new'), '_csrf');

  const response = await server.office.agent.post('/office/sites/new').set('X-CSRF-Token', token);

  assert.equal(response.status, 422);
});
