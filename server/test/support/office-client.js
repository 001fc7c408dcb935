import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { createTestAccount } from './factories.js';
import { PASSWORD } from './sign-in.js';
import { startTestServer } from './test-server.js';

export function readFieldValue(html, name) {
  return new RegExp(`name="${name}" value="([^"]*)"`).exec(html)?.[1];
}

/** Returns the path under `/office` to which a response redirects. */
export function getRedirectPath({ headers }) {
  return headers.location.replace(/^\/office/, '');
}

/** A browser's requests to the back office: it keeps cookies, and posts forms with their token. */
export function createOfficeClient(url) {
  const agent = supertest.agent(url).set('Sec-Fetch-Site', 'same-origin');
  const getPage = (path) => agent.get(`/office${path}`);

  async function postForm(path, fields = {}) {
    const { text } = await getPage('/sign-in').redirects(2);
    const form = { _csrf: readFieldValue(text, '_csrf'), _formId: randomUUID(), ...fields };
    return agent.post(`/office${path}`).type('form').send(form);
  }

  return {
    agent,
    getPage,
    postForm,
    readPage: async (path) => (await getPage(path).expect(200)).text,
    signIn: (email, password = PASSWORD) => postForm('/sign-in', { email, password }),
    isSignedIn: async () => (await getPage('/reviews')).status === 200,
  };
}

/** Creates an account, a reviewer unless `overrides` says otherwise, and signs it in. */
export async function signInToOffice({ url, context }, overrides) {
  const fields = { role: 'reviewer', password: PASSWORD, ...overrides };
  const account = await createTestAccount(context, fields);
  const client = createOfficeClient(url);
  await client.signIn(account.email);
  return { ...client, account };
}

/** Posts one rendering of a form twice at once, as a repeated click does. */
export function postFormTwice(office, path, fields) {
  const form = { _formId: randomUUID(), ...fields };
  return Promise.all([office.postForm(path, form), office.postForm(path, form)]);
}

/** Starts a test server. Its `office` is the client of a signed-in admin. */
export async function startOfficeServer() {
  const server = await startTestServer();
  const office = await signInToOffice(server, { role: 'admin', displayName: 'Ada Admin' });
  return { ...server, office };
}

/** Returns a list that collects the socket notifications for one account from now on. */
export function collectNotifications({ context }, accountId) {
  const notifications = [];
  context.events.on('notification', ({ accountId: recipientId, name, payload }) => {
    if (recipientId === accountId) notifications.push({ name, ...payload });
  });
  return notifications;
}
