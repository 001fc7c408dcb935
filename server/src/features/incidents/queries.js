export async function upsertIncident(client, { installId, authorId }, incident) {
  const { id, kind, deviceId, stepId, reason, note, previousSerial, serial } = incident;
  const { version, recordedAt, isWithdrawn } = incident;
  await client.query(
    `INSERT INTO incidents (install_id, author_id, id, kind, device_id, step_id, reason, note,
       previous_serial, serial, version, recorded_at, withdrawn_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, CASE WHEN $13 THEN now() END)
     ON CONFLICT (install_id, id) DO UPDATE SET reason = excluded.reason, note = excluded.note,
       version = excluded.version, withdrawn_at = excluded.withdrawn_at`,
    [
      ...[installId, authorId, id, kind, deviceId, stepId, reason, note, previousSerial, serial],
      ...[version, recordedAt, isWithdrawn],
    ],
  );
}

/** Withdraws the incidents of one kind, of a device or, with `deviceId: null`, of the site. */
export async function withdrawIncidents(client, { installId, deviceId, kind }) {
  await client.query(
    `UPDATE incidents SET withdrawn_at = now()
     WHERE install_id = $1 AND device_id IS NOT DISTINCT FROM $2 AND kind = $3
       AND withdrawn_at IS NULL`,
    [installId, deviceId, kind],
  );
}

export async function listDeviceIncidentIds(client, installId, deviceId) {
  const { rows } = await client.query(
    'SELECT id FROM incidents WHERE install_id = $1 AND device_id = $2',
    [installId, deviceId],
  );
  return rows.map(({ id }) => id);
}
