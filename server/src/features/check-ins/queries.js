/**
 * Returns the registered ones of `serials`, each with its device's binding, which can be null.
 * `LIMIT 1` keeps each lookup on its index.
 */
export async function findBindings(client, serials) {
  const { rows } = await client.query(
    `SELECT registered.serial, bound.*
     FROM json_array_elements_text($1) AS sent (serial)
     CROSS JOIN LATERAL (
       SELECT serial FROM registry_serials WHERE serial = sent.serial LIMIT 1) registered
     LEFT JOIN LATERAL (
       SELECT d.platform_device_id AS "platformDeviceId", i.id AS "installId", i.status,
         i.technician_id AS "technicianId"
       FROM devices d JOIN installs i ON i.id = d.install_id
       WHERE d.serial = registered.serial LIMIT 1) bound ON true`,
    [JSON.stringify(serials)],
  );
  return rows;
}

/**
 * Stores each check-in that is later than its serial's stored one. Rows are locked in the order of
 * their serials, so that concurrent batches cannot deadlock.
 * @param {{ serial: string, platformDeviceId: string, heardAt: Date, readings: object[] }[]} checkIns
 *   at most one for each serial
 * @returns {Promise<Set<string>>} the serials whose check-ins were stored
 */
export async function upsertCheckIns(client, checkIns) {
  const { rows } = await client.query(
    `INSERT INTO check_ins (serial, platform_device_id, heard_at, readings)
     SELECT * FROM json_to_recordset($1)
       AS sent (serial text, "platformDeviceId" text, "heardAt" timestamptz, readings json)
     ORDER BY serial
     ON CONFLICT (serial) DO UPDATE SET platform_device_id = excluded.platform_device_id,
       heard_at = excluded.heard_at, readings = excluded.readings
       WHERE check_ins.heard_at < excluded.heard_at
     RETURNING serial`,
    [JSON.stringify(checkIns)],
  );
  return new Set(rows.map(({ serial }) => serial));
}

/** @returns {Promise<Map<string, Date>>} the time of the stored check-in, by serial */
export async function getHeardTimes(client, serials) {
  const { rows } = await client.query(
    'SELECT serial, heard_at AS "heardAt" FROM check_ins WHERE serial = ANY ($1)',
    [serials],
  );
  return new Map(rows.map(({ serial, heardAt }) => [serial, heardAt]));
}

export async function listCheckInsOfInstall(client, installId) {
  const { rows } = await client.query(
    `SELECT platform_device_id AS "platformDeviceId", format_instant(heard_at) AS "heardAt", readings
     FROM devices JOIN check_ins USING (serial, platform_device_id)
     WHERE install_id = $1`,
    [installId],
  );
  return rows;
}
