import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { verifyCredentials } from '../../src/features/accounts/credentials.js';
import { runCli } from '../support/cli.js';
import { createTestContext } from '../support/environment.js';
import { createTestAccount } from '../support/factories.js';

const { context, env, close } = await createTestContext();
after(close);

function createAdmin(email, { options = [], input } = {}) {
  return runCli(env, ['create-admin', '--email', email, '--name', 'Ada', ...options], input);
}

test('creates an admin who can sign in with the printed password', async () => {
  const email = 'ada@example.com';
  const [, password] = /Password: (\S+)/.exec(createAdmin(email).stdout);

  const account = await verifyCredentials(context, { email, password, ipAddress: '127.0.0.1' });

  assert.equal(account.role, 'admin');
});

test('rejects a short password', () => {
  const result = createAdmin('bo@example.com', { options: ['--password-stdin'], input: 'short\n' });

  assert.equal(result.status, 1);
  assert.match(result.stderr, /12 to 256 characters, received 5/);
});

test('rejects an email that has an account', async () => {
  const { email } = await createTestAccount(context);

  const result = createAdmin(email.toUpperCase());

  assert.equal(result.status, 1);
  assert.match(result.stderr, /already exists/);
});
