/** Releases the devices' serials and resets their commissioning. Hold the install's lock. */
export async function resetCommissioning(client, installId, deviceIds) {
  await client.query(
    `UPDATE devices
     SET serial = NULL, platform_device_id = NULL, commission_state = 'not_started',
       commission_error = NULL, commission_error_code = NULL, commission_attempted_at = NULL,
       serial_holder = NULL,
       commission_reset_at = now()
     WHERE install_id = $1 AND id = ANY ($2) AND commission_state <> 'not_started'`,
    [installId, deviceIds],
  );
}

/** Releases a device's serial, and keeps the record of its commissioning. Hold the install's lock. */
export async function markSerialReleased(client, installId, deviceId) {
  await client.query(
    `UPDATE devices SET serial = NULL, released_serial = serial, serial_released_at = now()
     WHERE install_id = $1 AND id = $2`,
    [installId, deviceId],
  );
}

/** @returns {Promise<{ deviceLabel: string, siteName: string, technicianId: string | null } | null>} */
export async function findSerialHolder(client, serial) {
  const { rows } = await client.query(
    `SELECT d.label AS "deviceLabel", s.name AS "siteName", i.technician_id AS "technicianId"
     FROM devices d JOIN installs i ON i.id = d.install_id JOIN sites s ON s.id = i.site_id
     WHERE d.serial = $1`,
    [serial],
  );
  return rows[0] ?? null;
}

export async function bindSerial(client, { installId, deviceId, serial, platformDeviceId }) {
  await client.query(
    `UPDATE devices
     SET serial = $3, platform_device_id = $4, commission_state = 'commissioned',
       commission_error = NULL, commission_error_code = NULL, commission_attempted_at = now(),
       serial_holder = NULL
     WHERE install_id = $1 AND id = $2`,
    [installId, deviceId, serial, platformDeviceId],
  );
}

export async function markCommissionFailed(client, { installId, deviceId, error }) {
  await client.query(
    `UPDATE devices
     SET commission_state = 'failed', commission_error = $3, commission_error_code = $4,
       commission_attempted_at = now(), serial_holder = $5
     WHERE install_id = $1 AND id = $2`,
    [installId, deviceId, error.message, error.code, error.details.serialHolder ?? null],
  );
}
