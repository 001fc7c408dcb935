import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { changeRole } from '../../src/features/accounts/service.js';
import { createTestContext } from '../support/environment.js';
import { createTestAccount } from '../support/factories.js';
import { createOfficeClient, signInToOffice, startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { PASSWORD } from '../support/sign-in.js';

const NEW_PASSWORD = 'a brand new password';

const server = await startOfficeServer();
after(server.close);

const postAccountForm = (accountId, action, fields) =>
  server.office.postForm(`/accounts/${accountId}/${action}`, fields);

/** Follows a post's redirect to the account's page, and reads the link that it shows. */
async function readLink({ headers }) {
  const accountId = headers.location.split('/').at(-1);
  const html = await server.office.readPage(`/accounts/${accountId}`);
  return { accountId, linkPath: /\/set-password\?token=[\w-]+/.exec(html)[0] };
}

async function inviteAccount(role = 'reviewer') {
  const email = `${randomUUID()}@example.com`;
  const fields = { email, role, displayName: 'Jo Park' };
  return { email, ...(await readLink(await server.office.postForm('/accounts/new', fields))) };
}

function postPassword({ linkPath }, password = NEW_PASSWORD, confirmation = password) {
  return createOfficeClient(server.url).postForm(linkPath, { password, confirmation });
}

async function canSignIn(email, password) {
  return (await createOfficeClient(server.url).signIn(email, password)).status === 303;
}

test('lets an invited reviewer choose a password and sign in', async () => {
  const invitation = await inviteAccount();

  await postPassword(invitation);

  assert.equal(await canSignIn(invitation.email, NEW_PASSWORD), true);
});

test('shows a link only once', async () => {
  const { accountId } = await inviteAccount();

  assert.doesNotMatch(await server.office.readPage(`/accounts/${accountId}`), /token=/);
});

test('accepts one of two simultaneous uses of a link', async () => {
  const invitation = await inviteAccount();

  const responses = await Promise.all([postPassword(invitation), postPassword(invitation)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 410]);
});

test('rejects an expired link', async () => {
  const invitation = await inviteAccount();
  await server.context.pool.query(
    'UPDATE account_links SET expires_at = now() WHERE account_id = $1',
    [invitation.accountId],
  );

  assert.equal((await postPassword(invitation)).status, 410);
});

for (const action of ['link', 'deactivate']) {
  test(`invalidates an earlier link on "${action}"`, async () => {
    const invitation = await inviteAccount();

    await postAccountForm(invitation.accountId, action);

    assert.equal((await postPassword(invitation)).status, 410);
  });
}

test('shows the error beside a short password', async () => {
  assert.match((await postPassword(await inviteAccount(), 'short')).text, /id="password-error"/);
});

test('shows the error beside a confirmation that differs', async () => {
  const response = await postPassword(await inviteAccount(), NEW_PASSWORD, 'another password');

  assert.match(response.text, /id="confirmation-error"/);
});

test('shows the error beside an email that is taken', async () => {
  const email = server.office.account.email.toUpperCase();

  const response = await server.office.postForm('/accounts/new', {
    email,
    displayName: 'Jo Park',
    role: 'reviewer',
  });

  assert.match(response.text, /id="email-error">An account with the email/);
});

test('ends sessions when a reset link is used', async () => {
  const reviewer = await signInToOffice(server);

  await postPassword(await readLink(await postAccountForm(reviewer.account.id, 'link')));

  assert.equal(await reviewer.isSignedIn(), false);
});

test('rejects the old password once a reset link is used', async () => {
  const reviewer = await signInToOffice(server);

  await postPassword(await readLink(await postAccountForm(reviewer.account.id, 'link')));

  assert.equal(await canSignIn(reviewer.account.email, PASSWORD), false);
});

test('ends sessions at a role change', async () => {
  const reviewer = await signInToOffice(server);

  await postAccountForm(reviewer.account.id, 'role', { role: 'technician' });

  assert.equal(await reviewer.isSignedIn(), false);
});

test('does not restore a session at reactivation', async () => {
  const reviewer = await signInToOffice(server);
  await postAccountForm(reviewer.account.id, 'deactivate');

  await postAccountForm(reviewer.account.id, 'reactivate');

  assert.equal(await reviewer.isSignedIn(), false);
  assert.equal(await canSignIn(reviewer.account.email, PASSWORD), true);
});

test('ends a technician’s API access at deactivation', async () => {
  const { technician, phone } = await createAssignedInstall(server);

  await postAccountForm(technician.id, 'deactivate');

  assert.equal((await phone.send('get', '/installs')).status, 401);
});

test('records who deactivated an account', async () => {
  const { id, email } = await createTestAccount(server.context);

  await postAccountForm(id, 'deactivate');

  const html = await server.office.readPage(`/audit?search=${email}`);
  assert.match(html, /Account deactivated[^]*Ada Admin/);
});

for (const [action, fields] of [['deactivate'], ['role', { role: 'reviewer' }]]) {
  test(`rejects "${action}" for the last admin, although another is invited`, async () => {
    await inviteAccount('admin');

    const response = await postAccountForm(server.office.account.id.toUpperCase(), action, fields);

    assert.match(response.text, /the only admin who can sign in/);
  });
}

test('keeps one admin when two demote each other at once', async (testContext) => {
  const { context, close } = await createTestContext();
  testContext.after(close);
  const createAdmin = () => createTestAccount(context, { role: 'admin', password: PASSWORD });
  const [first, second] = [await createAdmin(), await createAdmin()];

  const results = await Promise.allSettled([
    changeRole(context, { accountId: first.id, actorId: second.id, role: 'reviewer' }),
    changeRole(context, { accountId: second.id, actorId: first.id, role: 'reviewer' }),
  ]);

  assert.deepEqual(results.map(({ reason }) => reason?.code).sort(), ['last_admin', undefined]);
});

test('ends an unused invitation when the account becomes an admin', async () => {
  const invitation = await inviteAccount('technician');

  await postAccountForm(invitation.accountId, 'role', { role: 'admin' });

  await postPassword(invitation);
  assert.equal(await canSignIn(invitation.email, NEW_PASSWORD), false);
});

test('warns that a new role cancels an invitation', async () => {
  const { accountId } = await inviteAccount();

  assert.match(await server.office.readPage(`/accounts/${accountId}`), /cancels their invitation/);
});

test('does not call a cancelled invitation expired', async () => {
  const { accountId } = await inviteAccount();

  await postAccountForm(accountId, 'role', { role: 'technician' });

  assert.match(await server.office.readPage(`/accounts/${accountId}`), /Needs a new link/);
});
