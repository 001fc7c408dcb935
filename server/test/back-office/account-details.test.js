import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findAccount } from '../../src/features/accounts/list-queries.js';
import { createTestAccount } from '../support/factories.js';
import { createOfficeClient, signInToOffice, startOfficeServer } from '../support/office-client.js';
import { readHiddenValue } from '../support/rollout.js';
import { PASSWORD } from '../support/sign-in.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

async function postDetails({ id, displayName, email }, changes) {
  return office.postForm(`/accounts/${id}/edit`, { displayName, email, ...changes });
}

test('signs in with a corrected email', async () => {
  const account = await createTestAccount(context, { role: 'reviewer', password: PASSWORD });
  await postDetails(account, { email: 'Corrected@Example.com' });

  const client = createOfficeClient(server.url);
  await client.signIn('corrected@example.com');

  assert.ok(await client.isSignedIn());
});

test('cancels an unused link when the email is corrected', async () => {
  const account = await createTestAccount(context);
  await office.postForm(`/accounts/${account.id}/link`);

  await postDetails(account, { email: 'other@example.com' });

  assert.equal((await findAccount(context.pool, account.id)).linkExpiresAt, null);
});

test('rejects an email that another account has', async () => {
  const response = await postDetails(await createTestAccount(context), {
    email: office.account.email,
  });

  assert.match(response.text, /id="email-error">An account with the email/);
});

test('spells a firm as its other accounts do', async () => {
  await createTestAccount(context, { firm: 'Sound Mechanical' });
  const account = await createTestAccount(context);

  await postDetails(account, { firm: 'sound  mechanical' });

  assert.equal((await findAccount(context.pool, account.id)).firm, 'Sound Mechanical');
});

test('reports no change when only the spelling of a shared firm is typed anew', async () => {
  await createTestAccount(context, { firm: 'Bay Cooling' });
  const account = await createTestAccount(context, { firm: 'Bay Cooling' });

  await postDetails(account, { firm: 'BAY COOLING' });

  assert.match(await office.readPage(`/accounts/${account.id}`), /Nothing changed/);
});

for (const [action, fields, expectedText] of [
  ['role', { role: 'reviewer' }, /You are now a reviewer/],
  ['role', { role: 'technician' }, /You are now a technician/],
  ['deactivate', {}, /You deactivated your own account/],
]) {
  test(`tells an admin why they were signed out: ${expectedText.source}`, async () => {
    const admin = await signInToOffice(server, { role: 'admin' });

    const { headers } = await admin.postForm(`/accounts/${admin.account.id}/${action}`, fields);

    assert.match((await admin.agent.get(headers.location)).text, expectedText);
  });
}

test('returns to the page of an action that was sent while signed out, and says it was not saved', async () => {
  const { id } = await createTestAccount(context);
  const client = createOfficeClient(server.url);
  const { text } = await client.postForm(`/accounts/${id}/deactivate`, {
    _pageUrl: `/office/accounts/${id}`,
  });

  const { headers } = await client.postForm(/action="\/office([^"]+)"/.exec(text)[1], {
    email: office.account.email,
    password: PASSWORD,
    unsentForm: readHiddenValue(text, 'unsentForm'),
  });

  assert.match(
    (await client.agent.get(headers.location)).text,
    /wasn’t saved[^]*Deactivate account/,
  );
});

test('says that a signed-out action was not saved when its values cannot be kept', async () => {
  const { agent } = createOfficeClient(server.url);

  const response = await agent.post('/office/imports/installs').redirects(1);

  assert.match(response.text, /signed out, so that wasn’t saved/);
});
