const BEFORE_EVERY_INSTALL = {
  scheduledDate: '-infinity',
  id: '00000000-0000-0000-0000-000000000000',
};

/** Lists the next installs in date order. `after` is the last install of the previous page. */
export async function listInstallPage(client, { after = BEFORE_EVERY_INSTALL, pageSize }) {
  const { rows } = await client.query(
    `SELECT id, scheduled_date AS "scheduledDate" FROM installs
     WHERE (scheduled_date, id) > ($1, $2) ORDER BY scheduled_date, id LIMIT $3`,
    [after.scheduledDate, after.id, pageSize],
  );
  return rows;
}

/** The ordered lateral subquery keeps the planner on the index instead of scanning every device. */
export async function listCommissionedDevices(client, installIds) {
  const { rows } = await client.query(
    `SELECT sites.name AS "siteName", address_line AS "addressLine", city,
       scheduled_date AS "scheduledDate", status, display_name AS "technicianName",
       email AS "technicianEmail", label, equipment_type AS "equipmentType", device.serial,
       (SELECT model FROM registry_serials WHERE serial = device.serial) AS model,
       platform_device_id AS "platformDeviceId", installs.id AS "installId",
       format_instant(commission_attempted_at) AS "commissionedAt"
     FROM installs
     JOIN sites ON sites.id = installs.site_id
     LEFT JOIN accounts ON accounts.id = installs.technician_id
     CROSS JOIN LATERAL (
       SELECT * FROM devices
       WHERE install_id = installs.id AND commission_state = 'commissioned' AND removed_at IS NULL
       ORDER BY created_at, id
     ) AS device
     WHERE installs.id = ANY ($1)
     ORDER BY scheduled_date, installs.id, device.created_at, device.id`,
    [installIds],
  );
  return rows;
}
