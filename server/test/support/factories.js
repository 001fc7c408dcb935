import { randomBytes, randomUUID } from 'node:crypto';
import { hashPassword } from '../../src/features/accounts/passwords.js';
import { insertAccount } from '../../src/features/accounts/queries.js';
import { TEMPLATE_STEPS } from './template.js';

/** Creates a technician, unless `role` says otherwise. Only an account with a password can sign in. */
export async function createTestAccount({ pool }, { password, ...overrides } = {}) {
  return insertAccount(pool, {
    email: `${randomUUID()}@example.com`,
    displayName: 'Sam Rivera',
    role: 'technician',
    passwordHash: password && (await hashPassword(password)),
    ...overrides,
  });
}

/** Creates an assigned install with no devices, at a new site, on `TEMPLATE_STEPS`. */
export async function createInstall({ pool }, technicianId, scheduledDate = '2027-01-11') {
  await pool.query(
    'INSERT INTO template_versions (version, steps) VALUES (1, $1) ON CONFLICT DO NOTHING',
    [JSON.stringify(TEMPLATE_STEPS)],
  );
  const { rows } = await pool.query(
    `WITH site AS (
       INSERT INTO sites (name, address_line, city, contact_name)
       VALUES ('Harbor Grill', '418 Pier Ave', 'Tacoma', 'Dana Ortiz') RETURNING id)
     INSERT INTO installs (site_id, technician_id, scheduled_date, template_version)
     SELECT id, $1, $2, 1 FROM site
     RETURNING id`,
    [technicianId, scheduledDate],
  );
  return rows[0].id;
}

export async function createOfficeDevice({ pool }, installId, equipmentType = 'thermostat') {
  const { rows } = await pool.query(
    `INSERT INTO devices (install_id, equipment_type, label, origin)
     VALUES ($1, $2, 'Dining room', 'office') RETURNING id`,
    [installId, equipmentType],
  );
  return rows[0].id;
}

export function createSerial() {
  // The letters keep it from looking like a number, which an export would escape.
  return `AB${randomBytes(5).toString('hex').toUpperCase()}`;
}

export async function registerSerial({ pool }, equipmentType = 'thermostat') {
  const serial = createSerial();
  await pool.query('INSERT INTO registry_serials (serial, equipment_type) VALUES ($1, $2)', [
    serial,
    equipmentType,
  ]);
  return serial;
}
