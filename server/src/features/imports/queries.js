/** Keeps a previewed file until it is confirmed, and returns its id. */
export async function insertUpload(client, { accountId, kind, fileName, content }) {
  const { rows } = await client.query(
    `INSERT INTO import_uploads (account_id, kind, file_name, content)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [accountId, kind, fileName, content],
  );
  return rows[0].id;
}

export async function findUpload(client, { uploadId, accountId, kind }) {
  const { rows } = await client.query(
    `SELECT id, kind, file_name AS "fileName", content, applied_at AS "appliedAt", summary
     FROM import_uploads
     WHERE id = $1 AND account_id = $2 AND kind = $3`,
    [uploadId, accountId, kind],
  );
  return rows[0] ?? null;
}

export async function isUploadApplied(client, uploadId) {
  const { rowCount } = await client.query(
    'SELECT FROM import_uploads WHERE id = $1 AND applied_at IS NOT NULL',
    [uploadId],
  );
  return rowCount > 0;
}

export async function markUploadApplied(client, uploadId, summary) {
  await client.query(
    "UPDATE import_uploads SET applied_at = now(), summary = $2, content = '' WHERE id = $1",
    [uploadId, summary],
  );
}

export async function deleteExpiredUploads(client) {
  await client.query("DELETE FROM import_uploads WHERE created_at < now() - interval '1 day'");
}

/** @returns {Promise<import('./header.js').ColumnMatches>} */
export async function getColumnMatches(client, kind) {
  const { rows } = await client.query(
    'SELECT header, column_key FROM import_column_matches WHERE kind = $1',
    [kind],
  );
  return new Map(rows.map((row) => [row.header, row.column_key]));
}

/** @param {{ header: string, key: string | null }[]} matches a `null` key forgets the header */
export async function replaceColumnMatches(client, kind, matches) {
  await client.query('DELETE FROM import_column_matches WHERE kind = $1 AND header = ANY ($2)', [
    kind,
    matches.map(({ header }) => header),
  ]);
  await client.query(
    `INSERT INTO import_column_matches (kind, header, column_key)
     SELECT $1, header, key FROM json_to_recordset($2) AS match (header text, key text)
     WHERE key IS NOT NULL
     ON CONFLICT DO NOTHING`,
    [kind, JSON.stringify(matches)],
  );
}

/** `needsInvitation` is true for an account that has neither a password nor a working link. */
export async function listAccountsByEmail(client, emails) {
  const { rows } = await client.query(
    `SELECT id, email, display_name AS "displayName", role, firm, is_active AS "isActive",
       password_hash IS NULL AND NOT EXISTS (
         SELECT FROM account_links WHERE account_id = accounts.id AND expires_at > now()
       ) AS "needsInvitation"
     FROM accounts WHERE email = ANY ($1)`,
    [emails],
  );
  return rows;
}
