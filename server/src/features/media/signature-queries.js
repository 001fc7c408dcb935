/** Lists the install's signatures: the current one, and then the concurrent ones that lost to it. */
export async function listSignatures(client, installId) {
  const { rows } = await client.query(
    `SELECT id, file_name AS "fileName", manager_name AS "managerName", version,
       author_id AS "authorId", format_instant(coalesce(updated_at, captured_at)) AS "updatedAt"
     FROM media WHERE install_id = $1 AND kind = 'signature'
     ORDER BY is_conflict, updated_at DESC`,
    [installId],
  );
  return rows;
}

export async function updateSignatureEdit(client, installId, signature) {
  const { id, managerName, updatedAt, version } = signature;
  await client.query(
    `UPDATE media SET manager_name = $3, updated_at = $4, version = $5
     WHERE install_id = $1 AND id = $2`,
    [installId, id, managerName, updatedAt, version],
  );
}

/** Marks every signature as a conflict, except the one with `currentId`, which may be undefined. */
export async function setCurrentSignature(client, installId, currentId) {
  // The unique index is checked for each row, so the previous one must be cleared first.
  await client.query(
    "UPDATE media SET is_conflict = true WHERE install_id = $1 AND kind = 'signature'",
    [installId],
  );
  await client.query('UPDATE media SET is_conflict = false WHERE install_id = $1 AND id = $2', [
    installId,
    currentId,
  ]);
}
