import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createPasswordLink, setPasswordByLink } from '../../src/features/accounts/links.js';
import { createSignInLimits } from '../../src/features/accounts/sign-in-limits.js';
import { createTestAccount } from '../support/factories.js';
import { PASSWORD, submitSignInForm } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';

const { url, context, close } = await startTestServer({ TRUST_PROXY: '1' });
after(close);

const createLogin = () => createTestAccount(context, { password: PASSWORD });

function attemptFrom(ipAddress, email, password = PASSWORD) {
  return submitSignInForm(url, email, password).set('X-Forwarded-For', ipAddress);
}

async function getStatuses(attemptCount, attempt) {
  const responses = await Promise.all(Array.from({ length: attemptCount }, attempt));
  return responses.map(({ status }) => status);
}

/** Counts failures without the cost of hashing a password for each. */
async function recordFailures(ipAddress, { emailCount, failureCount }) {
  const allLimits = Array.from({ length: emailCount }, () =>
    createSignInLimits(context.pool, { email: randomUUID(), ipAddress }),
  );
  for (let round = 0; round < failureCount; round += 1) {
    await Promise.all(allLimits.map((limits) => limits.recordFailure()));
  }
  return allLimits;
}

test('lets someone in after 50 colleagues at their address mistyped twice each', async () => {
  await recordFailures('192.0.2.1', { emailCount: 50, failureCount: 2 });

  await attemptFrom('192.0.2.1', (await createLogin()).email).expect(303);
});

test('stops an address that guesses at 200 emails', async () => {
  await recordFailures('192.0.2.2', { emailCount: 200, failureCount: 1 });

  await attemptFrom('192.0.2.2', (await createLogin()).email).expect(429);
});

test('does not hold a typo against the address once its author has signed in', async () => {
  const allLimits = await recordFailures('192.0.2.3', { emailCount: 200, failureCount: 1 });

  await allLimits[0].recordSuccess();

  await attemptFrom('192.0.2.3', (await createLogin()).email).expect(303);
});

test('accepts more simultaneous correct passwords than the failure limit', async () => {
  const { email } = await createLogin();

  const statuses = await getStatuses(12, () => attemptFrom('192.0.2.4', email));

  assert.deepEqual(statuses, Array(12).fill(303));
});

test('evaluates only ten of many simultaneous guesses', async () => {
  const { email } = await createLogin();

  const statuses = await getStatuses(15, () => attemptFrom('192.0.2.5', email, 'wrong'));

  assert.equal(statuses.filter((status) => status === 401).length, 10);
});

test('ends a lockout when the password is reset', async () => {
  const { id, email } = await createLogin();
  await getStatuses(10, () => attemptFrom('192.0.2.6', email, 'wrong'));
  await attemptFrom('192.0.2.6', email).expect(429);

  const { token } = await createPasswordLink(context, { accountId: id, actorId: null });
  await setPasswordByLink(context, { token, password: PASSWORD });

  await attemptFrom('192.0.2.6', email).expect(303);
});

test('lets an account past the lockout of its address when its password is reset', async () => {
  const { id, email } = await createLogin();
  await recordFailures('192.0.2.7', { emailCount: 200, failureCount: 1 });

  const { token } = await createPasswordLink(context, { accountId: id, actorId: null });
  await setPasswordByLink(context, { token, password: PASSWORD });

  await attemptFrom('192.0.2.7', email, 'wrong').expect(401);
  await attemptFrom('192.0.2.7', email).expect(303);
  await attemptFrom('192.0.2.7', (await createLogin()).email).expect(429);
});
