import { createRateLimiter } from '../../infrastructure/database/rate-limiter.js';
import { AppError } from '../../infrastructure/errors.js';
import { hashSecret } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
// Higher, because a low limit would let anyone lock an account.
const MAX_FAILURES_PER_EMAIL = 100;
// An office shares one IP address, so an address counts emails that still fail, not attempts.
const MAX_FAILING_EMAILS_PER_ADDRESS = 200;

function createCounter(pool, maxCount, name) {
  const limiter = createRateLimiter(pool, {
    keyPrefix: 'sign-in',
    maxCount,
    windowSeconds: WINDOW_SECONDS,
  });
  const key = hashSecret(name);

  function assertAtMost(state, count) {
    if (state?.consumedPoints > count) {
      const retryAfterSeconds = Math.ceil(state.msBeforeNext / 1000);
      throw new AppError('too_many_attempts', { retryAfterSeconds });
    }
  }

  return {
    isEmpty: async () => (await limiter.get(key)) === null,
    assertNotFull: async () => assertAtMost(await limiter.get(key), maxCount - 1),
    async increment() {
      const state = await limiter.penalty(key);
      assertAtMost(state, maxCount);
      return state.consumedPoints;
    },
    decrement: () => limiter.reward(key),
    reset: () => limiter.delete(key),
  };
}

const createResetCounter = (pool, email) =>
  createCounter(pool, Number.MAX_SAFE_INTEGER, `reset ${email}`);

/** Exempts an email from the limit of any address, for as long as a lockout can last. */
export async function recordPasswordReset(pool, email) {
  const counter = createResetCounter(pool, email);
  await counter.reset();
  await counter.increment();
}

/**
 * Returns the limits on failed sign-ins for one attempt. The password hash is part of the counters'
 * names, so a password reset ends a lockout.
 * @param {{ email: string, passwordHash?: string, ipAddress: string }} attempt
 */
export function createSignInLimits(pool, { email, passwordHash = '', ipAddress }) {
  const login = `${email} ${passwordHash}`;
  const pair = createCounter(
    pool,
    MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
    `pair ${ipAddress} ${login}`,
  );
  const account = createCounter(pool, MAX_FAILURES_PER_EMAIL, `email ${login}`);
  const address = createCounter(pool, MAX_FAILING_EMAILS_PER_ADDRESS, `address ${ipAddress}`);
  const resets = createResetCounter(pool, email);

  async function ignoreAfterReset(error) {
    if (error.code !== 'too_many_attempts' || (await resets.isEmpty())) throw error;
  }

  return {
    /** @throws {AppError} too_many_attempts */
    async assertAllowed() {
      await Promise.all([
        pair.assertNotFull(),
        account.assertNotFull(),
        address.assertNotFull().catch(ignoreAfterReset),
      ]);
    },
    /** @throws {AppError} too_many_attempts, when parallel attempts have filled a counter */
    async recordFailure() {
      if ((await pair.increment()) === 1) await address.increment().catch(ignoreAfterReset);
      await account.increment();
    },
    async recordSuccess() {
      if (await pair.reset()) await address.decrement();
    },
  };
}
