const KEY_COLUMNS = `id, name, access, secret_suffix AS "secretSuffix", created_at AS "createdAt",
  last_used_at AS "lastUsedAt", revoked_at AS "revokedAt", has_sent_check_ins AS "hasSentCheckIns",
  (SELECT display_name FROM accounts WHERE accounts.id = created_by) AS "createdByName"`;

/** Lists the keys in use, and then the revoked ones. */
export async function listApiKeys(client) {
  const { rows } = await client.query(
    `SELECT ${KEY_COLUMNS} FROM api_keys ORDER BY revoked_at DESC, created_at DESC`,
  );
  return rows;
}

export async function findApiKey(client, keyId) {
  const { rows } = await client.query(`SELECT ${KEY_COLUMNS} FROM api_keys WHERE id = $1`, [keyId]);
  return rows[0] ?? null;
}

export async function findActiveApiKey(client, secretHash) {
  const { rows } = await client.query(
    `SELECT ${KEY_COLUMNS} FROM api_keys WHERE secret_hash = $1 AND revoked_at IS NULL`,
    [secretHash],
  );
  return rows[0] ?? null;
}

/** @returns {Promise<boolean>} false when a key with this id exists */
export async function insertApiKey(client, key) {
  const { rowCount } = await client.query(
    `INSERT INTO api_keys (id, name, access, secret_hash, secret_suffix, created_by)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [key.id, key.name, key.access, key.secretHash, key.secretSuffix, key.actorId],
  );
  return rowCount > 0;
}

export async function updateApiKeyName(client, keyId, name) {
  await client.query('UPDATE api_keys SET name = $2 WHERE id = $1', [keyId, name]);
}

/** @returns {Promise<boolean>} false when the key was already revoked */
export async function markApiKeyRevoked(client, keyId) {
  const { rowCount } = await client.query(
    'UPDATE api_keys SET revoked_at = now() WHERE id = $1 AND revoked_at IS NULL',
    [keyId],
  );
  return rowCount > 0;
}

/** Records a request, to the minute, so that most requests write nothing. */
export async function markApiKeyUsed(client, keyId) {
  await client.query(
    `UPDATE api_keys SET last_used_at = now()
     WHERE id = $1 AND (last_used_at IS NULL OR last_used_at < now() - interval '1 minute')`,
    [keyId],
  );
}

/** @returns {Promise<boolean>} true for the key's first check-ins */
export async function markCheckInsSent(client, keyId) {
  const { rowCount } = await client.query(
    'UPDATE api_keys SET has_sent_check_ins = true WHERE id = $1 AND NOT has_sent_check_ins',
    [keyId],
  );
  return rowCount > 0;
}

/** A platform is connected while a key that has sent check-ins is not revoked. */
export async function isPlatformConnected(client) {
  const { rowCount } = await client.query(
    'SELECT FROM api_keys WHERE has_sent_check_ins AND revoked_at IS NULL LIMIT 1',
  );
  return rowCount > 0;
}
