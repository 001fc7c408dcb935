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

export async function withdrawEarlyDepartures(client, installId) {
  await client.query(
    `UPDATE incidents SET withdrawn_at = now()
     WHERE install_id = $1 AND kind = 'early_departure' AND withdrawn_at IS NULL`,
    [installId],
  );
}

/**
 * Withdraws a device's incidents that came from a "Can't install" question, and so have its id.
 */
export async function withdrawRequestedIncidents(client, installId, deviceId) {
  await client.query(
    `UPDATE incidents SET withdrawn_at = now()
     WHERE install_id = $1 AND device_id = $2 AND withdrawn_at IS NULL
       AND id IN (SELECT id FROM questions WHERE install_id = $1)`,
    [installId, deviceId],
  );
}

export async function hasAnswerByAuthor(client, { installId, deviceId, authorId }) {
  const { rowCount } = await client.query(
    'SELECT FROM answers WHERE install_id = $1 AND device_id = $2 AND author_id = $3 LIMIT 1',
    [installId, deviceId, authorId],
  );
  return rowCount > 0;
}

export async function listDeviceIncidentIds(client, installId, deviceId) {
  const { rows } = await client.query(
    'SELECT id FROM incidents WHERE install_id = $1 AND device_id = $2',
    [installId, deviceId],
  );
  return rows.map(({ id }) => id);
}
