import { AppError } from '../../infrastructure/errors.js';
import { normalizeEmail } from './email.js';

const DEFAULT_ORG_ID = 'staff';
const ACCOUNT_COLUMNS = `id, org_id AS "orgId", email, display_name AS "displayName", role,
  session_version AS "sessionVersion"`;

const UNIQUE_VIOLATION = '23505';

/** @throws {AppError} email_taken */
export async function insertAccount(
  client,
  { email, displayName, role, firm = null, passwordHash = null, orgId = DEFAULT_ORG_ID },
) {
  const { rows } = await client.query(
    `INSERT INTO accounts (email, display_name, role, password_hash, org_id, firm)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${ACCOUNT_COLUMNS}`,
    [normalizeEmail(email), displayName, role, passwordHash, orgId, firm],
  );
  if (rows.length === 0) {
    throw new AppError('email_taken', { email });
  }
  return rows[0];
}

/** With `chainId`, finds the account only while that refresh token chain exists. */
export async function findActiveAccount(client, accountId, chainId = null) {
  const { rows } = await client.query({
    name: 'find-active-account',
    text: `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 AND is_active
             AND ($2::uuid IS NULL OR EXISTS (SELECT FROM refresh_tokens WHERE chain_id = $2))`,
    values: [accountId, chainId],
  });
  return rows[0] ?? null;
}

export async function findAccountWithPassword(client, email) {
  const { rows } = await client.query(
    `SELECT ${ACCOUNT_COLUMNS}, password_hash AS "passwordHash"
     FROM accounts
     WHERE email = $1 AND is_active AND password_hash IS NOT NULL`,
    [normalizeEmail(email)],
  );
  return rows[0] ?? null;
}

/** Ends every session of the account: back-office sessions, tokens and unused codes. */
export async function revokeAccountSessions(client, accountId) {
  await client.query(
    `WITH deleted_codes AS (DELETE FROM authorization_codes WHERE account_id = $1),
          deleted_tokens AS (DELETE FROM refresh_tokens WHERE account_id = $1)
     UPDATE accounts SET session_version = session_version + 1 WHERE id = $1`,
    [accountId],
  );
}

/** Locks the admins who can sign in, so that two of them cannot demote each other at once. */
export async function lockAdminIds(client) {
  const { rows } = await client.query(
    `SELECT id FROM accounts WHERE role = 'admin' AND is_active AND password_hash IS NOT NULL
     ORDER BY id FOR NO KEY UPDATE`,
  );
  return rows.map(({ id }) => id);
}

export async function updateRole(client, accountId, role) {
  await client.query('UPDATE accounts SET role = $2 WHERE id = $1', [accountId, role]);
}

export async function updateIsActive(client, accountId, isActive) {
  await client.query('UPDATE accounts SET is_active = $2 WHERE id = $1', [accountId, isActive]);
}

export async function updatePasswordHash(client, accountId, passwordHash) {
  await client.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [
    accountId,
    passwordHash,
  ]);
}

export async function lockAccount(client, accountId) {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
}

/** @throws {AppError} email_taken */
export async function updateAccountDetails(client, accountId, { displayName, email, firm }) {
  try {
    await client.query(
      'UPDATE accounts SET display_name = $2, email = $3, firm = $4 WHERE id = $1',
      [accountId, displayName, email, firm],
    );
  } catch (error) {
    throw error.code === UNIQUE_VIOLATION ? new AppError('email_taken', { email }) : error;
  }
}
