/** Releases the devices' serials and resets their commissioning. Hold the install's lock. */
export async function resetCommissioning(client, installId, deviceIds) {
  await client.query(
    `UPDATE devices
     SET serial = NULL, platform_device_id = NULL, commission_state = 'not_started',
       commission_error = NULL, commission_error_code = NULL, commission_attempted_at = NULL,
       commission_reset_at = now()
     WHERE install_id = $1 AND id = ANY ($2) AND commission_state <> 'not_started'`,
    [installId, deviceIds],
  );
}

export async function isSerialBound(client, serial) {
  const { rowCount } = await client.query('SELECT FROM devices WHERE serial = $1', [serial]);
  return rowCount > 0;
}

export async function bindSerial(client, { installId, deviceId, serial, platformDeviceId }) {
  await client.query(
    `UPDATE devices
     SET serial = $3, platform_device_id = $4, commission_state = 'commissioned',
       commission_error = NULL, commission_error_code = NULL, commission_attempted_at = now()
     WHERE install_id = $1 AND id = $2`,
    [installId, deviceId, serial, platformDeviceId],
  );
}

export async function markCommissionFailed(client, { installId, deviceId, error }) {
  await client.query(
    `UPDATE devices
     SET commission_state = 'failed', commission_error = $3, commission_error_code = $4,
       commission_attempted_at = now()
     WHERE install_id = $1 AND id = $2`,
    [installId, deviceId, error.message, error.code],
  );
}
