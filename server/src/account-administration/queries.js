import { selectPage, toSearchPattern } from '../database/pagination.js';

const ACCOUNT_COLUMNS = `id, email, display_name AS "displayName", role, is_active AS "isActive",
  password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt",
  (SELECT expires_at FROM account_links WHERE account_id = accounts.id AND expires_at > now())
    AS "linkExpiresAt"`;

export function listAccounts(client, { search, ...position }) {
  return selectPage(
    client,
    {
      columns: ACCOUNT_COLUMNS,
      from: 'accounts',
      where: '$1::text IS NULL OR display_name ILIKE $1 OR email ILIKE $1',
      values: [toSearchPattern(search)],
      sortKeys: ['display_name', 'id'],
    },
    position,
  );
}

export async function findAccount(client, accountId) {
  const { rows } = await client.query(
    `SELECT ${ACCOUNT_COLUMNS},
       (SELECT count(*) FROM installs WHERE technician_id = $1 AND status <> 'approved')
         AS "unfinishedInstallCount"
     FROM accounts WHERE id = $1`,
    [accountId],
  );
  return rows[0] ?? null;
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

export async function deleteLink(client, accountId) {
  await client.query('DELETE FROM account_links WHERE account_id = $1', [accountId]);
}

export async function upsertLink(client, { tokenHash, accountId, kind, actorId, lifetimeHours }) {
  await client.query(
    `INSERT INTO account_links (token_hash, account_id, kind, created_by, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(hours => $5))
     ON CONFLICT (account_id) DO UPDATE
       SET token_hash = excluded.token_hash, kind = excluded.kind, created_by = excluded.created_by,
         created_at = excluded.created_at, expires_at = excluded.expires_at`,
    [tokenHash, accountId, kind, actorId, lifetimeHours],
  );
}

/** Returns an unexpired link of an active account, and locks it until the transaction ends. */
export async function lockUsableLink(client, tokenHash) {
  const { rows } = await client.query(
    `SELECT kind, accounts.id AS "accountId", email, role
     FROM account_links JOIN accounts ON accounts.id = account_id
     WHERE token_hash = $1 AND expires_at > now() AND is_active
     FOR UPDATE OF account_links`,
    [tokenHash],
  );
  return rows[0] ?? null;
}
