/** Stores a bulk change in place of an unconfirmed one of that selection, and returns its id. */
export async function saveBulkPreview(client, { accountId, selection, formValues }) {
  const { rows } = await client.query(
    `INSERT INTO bulk_previews (account_id, selection, form_values)
     VALUES ($1, $2, $3)
     ON CONFLICT (account_id, md5(selection::text)) WHERE applied_at IS NULL
       DO UPDATE SET form_values = excluded.form_values, created_at = now()
     RETURNING id`,
    [accountId, JSON.stringify(selection), JSON.stringify(formValues)],
  );
  return rows[0].id;
}

export async function findBulkPreview(client, { previewId, accountId }) {
  const { rows } = await client.query(
    `SELECT id, selection, form_values AS "formValues", applied_at AS "appliedAt",
       applied_count AS "appliedCount"
     FROM bulk_previews WHERE id = $1 AND account_id = $2`,
    [previewId, accountId],
  );
  return rows[0] ?? null;
}

/** @returns {Promise<boolean>} false if it was applied before. A concurrent call waits for the first. */
export async function markBulkPreviewApplied(client, previewId, appliedCount) {
  const { rowCount } = await client.query(
    `UPDATE bulk_previews SET applied_at = now(), applied_count = $2
     WHERE id = $1 AND applied_at IS NULL`,
    [previewId, appliedCount],
  );
  return rowCount > 0;
}

export async function deleteExpiredBulkPreviews(client) {
  await client.query("DELETE FROM bulk_previews WHERE created_at < now() - interval '1 day'");
}
