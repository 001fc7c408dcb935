export async function upsertIncident(client, installId, incident) {
  const { id, kind, deviceId, stepId, reason, note, previousSerial, serial } = incident;
  const { recordedAt, isWithdrawn, updatedAt, version, authorId, conflicts = [] } = incident;
  await client.query(
    `INSERT INTO incidents (install_id, id, kind, device_id, step_id, reason, note, previous_serial,
       serial, recorded_at, updated_at, version, author_id, conflicts, withdrawn_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14,
       CASE WHEN $15 THEN now() END)
     ON CONFLICT (install_id, id) DO UPDATE SET reason = excluded.reason, note = excluded.note,
       updated_at = excluded.updated_at, version = excluded.version, author_id = excluded.author_id,
       conflicts = excluded.conflicts,
       withdrawn_at = coalesce(incidents.withdrawn_at, excluded.withdrawn_at)`,
    [
      ...[installId, id, kind, deviceId, stepId, reason, note, previousSerial, serial, recordedAt],
      ...[updatedAt, version, authorId, JSON.stringify(conflicts), isWithdrawn],
    ],
  );
}

/** Marks every incident of `ids` as a conflict, except the one with `currentId`. */
export async function setCurrentIncident(client, installId, { ids, currentId }) {
  await client.query(
    'UPDATE incidents SET is_conflict = (id <> $3) WHERE install_id = $1 AND id = ANY ($2)',
    [installId, ids, currentId],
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
