/** @returns {Promise<string | null>} the name of the reviewer who approved the install */
export async function findApproverName(client, installId) {
  const { rows } = await client.query(
    `SELECT display_name FROM reviews JOIN accounts ON accounts.id = reviewer_id
     WHERE install_id = $1 AND decision = 'approved'`,
    [installId],
  );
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

/** @returns {Promise<{ id: string, fileName: string }[]>} */
export async function listIntactMediaFiles(client, installId) {
  const { rows } = await client.query(
    'SELECT id, file_name AS "fileName" FROM media WHERE install_id = $1 AND NOT is_damaged',
    [installId],
  );
  return rows;
}
