// A device's latest event holds what readers were last told about it. It is compared with the device.
const INSERT_DEVICE_EVENTS = `
  WITH published AS (
    SELECT * FROM (
      SELECT DISTINCT ON (device_id) type, device_id, platform_device_id, state FROM feed_events
      WHERE install_id = $1 AND device_id IS NOT NULL AND ($2::uuid[] IS NULL OR device_id = ANY ($2))
      ORDER BY device_id, id DESC) latest
    WHERE type <> 'device.released'
  ), commissioned AS (
    SELECT device_id, platform_device_id, state FROM feed_devices
    WHERE install_id = $1 AND ($2::uuid[] IS NULL OR device_id = ANY ($2))
  )
  INSERT INTO feed_events (type, install_id, device_id, platform_device_id, state)
  SELECT
    CASE
      WHEN c.state IS NULL THEN 'device.released'
      WHEN p.state IS NOT NULL THEN 'device.changed'
      WHEN c.state ->> 'replacedSerial' IS NOT NULL THEN 'device.replaced'
      ELSE 'device.commissioned'
    END,
    $1, device_id, platform_device_id, coalesce(c.state, p.state)
  FROM published p FULL JOIN commissioned c USING (device_id, platform_device_id)
  WHERE p.state::text IS DISTINCT FROM c.state::text
  ORDER BY c.state IS NOT NULL`;

/**
 * Appends an event for each device that was commissioned, changed or released since its last one.
 * Call it after the write, in the transaction that holds the install's lock.
 * @param {string[] | null} [deviceIds] the devices that the write could affect; by default, all
 */
export async function recordDeviceChanges(client, installId, deviceIds = null) {
  await client.query({
    name: 'insert-device-events',
    text: INSERT_DEVICE_EVENTS,
    values: [installId, deviceIds],
  });
}

/** Like `recordDeviceChanges` for every device, and also appends the install's approval, once. */
async function recordInstallChanges(client, installId) {
  await recordDeviceChanges(client, installId);
  await client.query({
    name: 'insert-approval-event',
    text: `INSERT INTO feed_events (type, install_id, state)
           SELECT 'install.approved', install_id, state FROM feed_approvals
           WHERE install_id = $1
             AND NOT EXISTS (SELECT FROM feed_events WHERE install_id = $1 AND device_id IS NULL)`,
    values: [installId],
  });
}

/** Runs `recordInstallChanges` for those of `installIds` that have, or had, anything to publish. */
export async function recordChangesOfInstalls(client, installIds) {
  const { rows } = await client.query(
    `SELECT install_id AS id FROM feed_events WHERE install_id = ANY ($1)
     UNION SELECT install_id FROM feed_devices WHERE install_id = ANY ($1)
     UNION SELECT install_id FROM feed_approvals WHERE install_id = ANY ($1)`,
    [installIds],
  );
  for (const { id } of rows) await recordInstallChanges(client, id);
}
