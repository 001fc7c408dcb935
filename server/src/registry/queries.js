import { removeSeparators } from '../../domain/identifier.js';
import { escapeLikePattern, selectPage } from '../database/pagination.js';

const ENTRY_COLUMNS = `registry_serials.serial, registry_serials.equipment_type AS "equipmentType",
  model, registry_serials.created_at AS "createdAt",
  (SELECT json_build_object(
     'installId', installs.id, 'status', installs.status, 'siteName', sites.name, 'city', sites.city,
     'deviceId', devices.id, 'deviceLabel', devices.label,
     'platformDeviceId', devices.platform_device_id,
     'commissionedAt', devices.commission_attempted_at)
   FROM devices
   JOIN installs ON installs.id = devices.install_id
   JOIN sites ON sites.id = installs.site_id
   WHERE devices.serial = registry_serials.serial) AS binding`;

/** Finds the serials that start with the search, typed in any case and with or without separators. */
export function listRegistryEntries(client, { search, ...position }) {
  const typedPrefix = search.toUpperCase();
  const prefixes = [typedPrefix, removeSeparators(typedPrefix) || typedPrefix];
  return selectPage(
    client,
    {
      columns: ENTRY_COLUMNS,
      from: 'registry_serials',
      where: 'serial LIKE $1 OR serial LIKE $2',
      values: prefixes.map((prefix) => `${escapeLikePattern(prefix)}%`),
      sortKeys: ['serial'],
    },
    position,
  );
}

export async function findRegistryEntry(client, serial) {
  const { rows } = await client.query(
    `SELECT ${ENTRY_COLUMNS} FROM registry_serials WHERE serial = $1`,
    [serial],
  );
  return rows[0] ?? null;
}
