import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../../infrastructure/errors.js';
import { normalizeEmail } from './email.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { findAccountWithPassword } from './queries.js';
import { hashSecret } from './secrets.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
// These are higher: a crew shares one IP address, and a low limit would let anyone lock an account.
const MAX_FAILURES_PER_EMAIL = 100;
const MAX_FAILURES_PER_ADDRESS = 100;

function createLimit(pool, points, key) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: 'sign-in',
    duration: WINDOW_SECONDS,
    points,
  });
  return { limiter, key: hashSecret(key) };
}

async function consumeAttempt({ limiter, key }) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new AppError('too_many_attempts', { retryAfterSeconds });
    }
    throw rejection;
  }
}

async function findMatchingAccount(pool, email, password) {
  const row = email.includes('\0') ? null : await findAccountWithPassword(pool, email);
  if (!row) {
    // Takes as long as a verification, so that the response time does not reveal who has an account.
    await hashPassword(password);
    return null;
  }
  const { passwordHash, ...account } = row;
  return (await verifyPassword(passwordHash, password)) ? account : null;
}

/**
 * Returns the active account with this email and password, whatever its role. An attempt is
 * counted before the verification, so that parallel requests can't exceed a limit, and is refunded
 * on success.
 * @param {{ email: string, password: string, ipAddress: string }} attempt
 * @throws {AppError} invalid_credentials or too_many_attempts
 */
export async function verifyCredentials({ pool }, { email, password, ipAddress }) {
  const normalizedEmail = normalizeEmail(email);
  const limits = [
    createLimit(pool, MAX_FAILURES_PER_EMAIL_AND_ADDRESS, `pair ${ipAddress} ${normalizedEmail}`),
    createLimit(pool, MAX_FAILURES_PER_ADDRESS, `address ${ipAddress}`),
    createLimit(pool, MAX_FAILURES_PER_EMAIL, `email ${normalizedEmail}`),
  ];
  for (const limit of limits) {
    await consumeAttempt(limit);
  }

  const account = await findMatchingAccount(pool, normalizedEmail, password);
  if (!account) {
    throw new AppError('invalid_credentials');
  }
  await Promise.all(limits.map(({ limiter, key }) => limiter.reward(key)));
  return account;
}
