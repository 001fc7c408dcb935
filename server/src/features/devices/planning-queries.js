/** @returns {Promise<{ label: string }[]>} */
export async function listDeviceLabels(client, installId) {
  const { rows } = await client.query(
    'SELECT label FROM devices WHERE install_id = $1 AND removed_at IS NULL',
    [installId],
  );
  return rows;
}

export async function updatePlannedLabel(client, { installId, deviceId, label }) {
  await client.query(
    'UPDATE devices SET label = $3, updated_at = now() WHERE install_id = $1 AND id = $2',
    [installId, deviceId, label],
  );
}
