/** Keeps a previewed file until it is confirmed, and returns its id. */
export async function insertUpload(client, { accountId, kind, fileName, content }) {
  const { rows } = await client.query(
    `INSERT INTO import_uploads (account_id, kind, file_name, content)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [accountId, kind, fileName, content],
  );
  return rows[0].id;
}

/** @returns {Promise<{ fileName: string, content: Buffer } | null>} */
export async function findUpload(client, { uploadId, accountId, kind }) {
  const { rows } = await client.query(
    `SELECT file_name AS "fileName", content FROM import_uploads
     WHERE id = $1 AND account_id = $2 AND kind = $3`,
    [uploadId, accountId, kind],
  );
  return rows[0] ?? null;
}

export async function deleteExpiredUploads(client) {
  await client.query("DELETE FROM import_uploads WHERE created_at < now() - interval '1 day'");
}
