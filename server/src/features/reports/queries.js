export async function findAccountName(client, accountId) {
  const { rows } = await client.query('SELECT display_name FROM accounts WHERE id = $1', [
    accountId,
  ]);
  return rows[0]?.display_name ?? null;
}

export async function listRemovedDevices(client, installId) {
  const { rows } = await client.query(
    `SELECT label, equipment_type AS "equipmentType", removal_reason AS reason FROM devices
     WHERE install_id = $1 AND removed_at IS NOT NULL ORDER BY removed_at, id`,
    [installId],
  );
  return rows;
}

/** @returns {Promise<Map<string, string>>} the media store's file name, by media id */
export async function getMediaFileNames(client, installId) {
  const { rows } = await client.query('SELECT id, file_name FROM media WHERE install_id = $1', [
    installId,
  ]);
  return new Map(rows.map((row) => [row.id, row.file_name]));
}
