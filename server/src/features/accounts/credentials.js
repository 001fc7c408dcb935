import { AppError } from '../../infrastructure/errors.js';
import { normalizeEmail } from './email.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { findAccountWithPassword } from './queries.js';
import { createSignInLimits } from './sign-in-limits.js';

async function isPasswordCorrect(passwordHash, password) {
  if (passwordHash) return verifyPassword(passwordHash, password);
  // Takes as long as a verification, so that the response time does not reveal who has an account.
  await hashPassword(password);
  return false;
}

/**
 * Returns the active account with this email and password, whatever its role. Only failures count
 * towards the limits.
 * @param {{ email: string, password: string, ipAddress: string }} attempt
 * @throws {AppError} invalid_credentials or too_many_attempts
 */
export async function verifyCredentials({ pool }, { email, password, ipAddress }) {
  const row = email.includes('\0') ? null : await findAccountWithPassword(pool, email);
  const { passwordHash, ...account } = row ?? {};
  const limits = createSignInLimits(pool, {
    email: normalizeEmail(email),
    passwordHash,
    ipAddress,
  });
  await limits.assertAllowed();

  if (!(await isPasswordCorrect(passwordHash, password))) {
    await limits.recordFailure();
    throw new AppError('invalid_credentials');
  }
  // Parallel guesses all pass the first check, so a correct one must pass it again.
  await limits.assertAllowed();
  await limits.recordSuccess();
  return account;
}
