import { createParameters } from '../../infrastructure/database/parameters.js';
import { CREDITED_TECHNICIANS_JSON } from '../installs/credit-queries.js';
import { resolveFilters } from '../installs/filters.js';

const BEFORE_EVERY_INSTALL = {
  scheduledDate: '-infinity',
  installId: '00000000-0000-0000-0000-000000000000',
};

/** Lists the next installs that match the filters, in date order. `after` ends the previous page. */
export async function listInstallPage(client, filters, { after = BEFORE_EVERY_INSTALL, pageSize }) {
  const parameters = createParameters();
  const { add } = parameters;
  const { getCondition } = await resolveFilters(client, filters, parameters);
  const { rows } = await client.query(
    `SELECT installs.id AS "installId", scheduled_date AS "scheduledDate", status,
       cancellation_reason AS "cancellationReason", format_instant(submitted_at) AS "submittedAt",
       format_instant(reviewed_at) AS "reviewedAt", review_comment AS "reviewComment",
       sites.name AS "siteName", store_number AS "storeNumber", address_line AS "addressLine", city,
       state, postal_code AS "postalCode", display_name AS "assigneeName",
       ${CREDITED_TECHNICIANS_JSON} AS technicians
     FROM (
       SELECT * FROM installs
       WHERE ${getCondition()} AND (scheduled_date, id) > (${add(after.scheduledDate)}, ${add(after.installId)})
       ORDER BY scheduled_date, id LIMIT ${add(pageSize)}
     ) AS installs
     JOIN sites ON sites.id = site_id
     LEFT JOIN accounts ON accounts.id = technician_id
     ORDER BY scheduled_date, installs.id`,
    parameters.values,
  );
  return rows;
}

/** The ordered lateral subquery keeps the planner on the index instead of scanning every device. */
export async function listCommissionedDevices(client, installIds) {
  const { rows } = await client.query(
    `SELECT install_id AS "installId", label, equipment_type AS "equipmentType",
       recorded_serial AS serial, format_instant(serial_released_at) AS "serialReleasedAt",
       (SELECT model FROM registry_serials WHERE serial = recorded_serial) AS model,
       platform_device_id AS "platformDeviceId",
       format_instant(commission_attempted_at) AS "commissionedAt"
     FROM unnest($1::uuid[]) WITH ORDINALITY AS install (id, ordinal)
     CROSS JOIN LATERAL (
       SELECT *, coalesce(serial, released_serial) AS recorded_serial FROM devices
       WHERE install_id = install.id AND commission_state = 'commissioned' AND removed_at IS NULL
       ORDER BY created_at, id
     ) AS device
     ORDER BY ordinal, device.created_at, device.id`,
    [installIds],
  );
  return rows;
}
