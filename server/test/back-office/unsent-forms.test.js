import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  createOfficeClient,
  readFieldValue,
  signInToOffice,
  startOfficeServer,
} from '../support/office-client.js';
import { PASSWORD } from '../support/sign-in.js';

const SITE = {
  name: 'Deli',
  addressLine: '9 Pine St',
  city: 'Kent',
  contactName: 'Lee',
  accessNotes: 'Ring <twice> & wait',
};
const RESTORED_NOTES = />Ring &lt;twice&gt; &amp; wait<\/textarea>/;

const server = await startOfficeServer();
after(server.close);

function postStaleSite({ agent }) {
  return agent
    .post('/office/sites/new')
    .type('form')
    .send({ _csrf: 'of-an-earlier-session', ...SITE });
}

test('restores a form that was posted while signed out, after the sign-in', async () => {
  const client = createOfficeClient(server.url);
  const { text } = await postStaleSite(client).expect(401);

  const { headers } = await client.postForm(/action="\/office([^"]+)"/.exec(text)[1], {
    email: server.office.account.email,
    password: PASSWORD,
    unsentForm: readFieldValue(text, 'unsentForm').replaceAll('&amp;', '&'),
  });

  assert.match((await client.agent.get(headers.location)).text, RESTORED_NOTES);
});

test('restores a form of an earlier session without applying it', async () => {
  const reviewer = await signInToOffice(server);

  const response = await postStaleSite(reviewer).redirects(1);

  assert.match(response.text, RESTORED_NOTES);
  assert.match(await reviewer.readPage('/sites'), /No sites yet/);
});

test('restores a form only once', async () => {
  const reviewer = await signInToOffice(server);

  await postStaleSite(reviewer).redirects(1);

  assert.doesNotMatch(await reviewer.readPage('/sites/new'), RESTORED_NOTES);
});

test('does not restore a form that another site posted', async () => {
  const response = await postStaleSite(server.office).set('Sec-Fetch-Site', 'same-site');

  assert.equal(response.status, 403);
});

test('restores a form after another tab’s poll', async () => {
  const reviewer = await signInToOffice(server);
  await postStaleSite(reviewer);

  await reviewer.getPage('/reviews').set('Sec-Fetch-Dest', 'empty');

  assert.match(await reviewer.readPage('/sites/new'), RESTORED_NOTES);
});
