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
