import { randomUUID } from 'node:crypto';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import { runImport } from '../../src/features/imports/service.js';
import { createSerial } from './factories.js';

const STEP_DEFAULTS = {
  equipmentType: 'thermostat',
  required: false,
  showWhen: null,
  isSerial: false,
  terminals: [],
  wiringRules: [],
};

const STEPS = [
  ...EQUIPMENT_TYPES.map((equipmentType) => ({
    id: `${equipmentType}-serial`,
    equipmentType,
    kind: 'identifier',
    label: 'Serial',
    required: true,
    isSerial: true,
    pattern: equipmentType === 'temp_sensor' ? '[0-9A-F]{16}' : '[0-9A-F]{12}',
  })),
  { id: 'system', kind: 'choice', label: 'System', options: ['Furnace', 'Heat pump'] },
  {
    id: 'lockout',
    kind: 'setpoint',
    label: 'Lockout',
    min: -30,
    max: 10,
    unit: '°C',
    showWhen: { stepId: 'system', options: ['Heat pump'] },
  },
  {
    id: 'outdoor-photo',
    kind: 'photo',
    label: 'Outdoor unit',
    showWhen: { stepId: 'system', options: ['Heat pump'] },
  },
  {
    id: 'wiring',
    kind: 'wiring',
    label: 'Wiring',
    terminals: [
      { id: 'Rc', description: 'Power' },
      { id: 'Y1', description: 'Cooling' },
    ],
  },
  { id: 'photo', kind: 'photo', label: 'Wiring photo' },
  { id: 'note', kind: 'note', label: 'Note' },
].map((step, order) => ({ ...STEP_DEFAULTS, order, ...step }));

export const INSTALLS_HEADER =
  'Site,Address,City,Contact name,Date,Technician email,Gateways,Thermostats';

/** Publishes a template that has a serial step for every type, and each step kind for thermostats. */
export async function insertFileTemplate({ pool }) {
  await pool.query('INSERT INTO template_versions (version, steps) VALUES (1, $1)', [
    JSON.stringify(STEPS),
  ]);
}

/** Returns an installs CSV line for a site that no other test uses. */
export function createInstallLine(
  email,
  { name = `Site ${randomUUID()}`, date = '2027-03-15', counts = '1,2' } = {},
) {
  return `${name},1 Pier Ave,Tacoma,Dana Ortiz,${date},${email},${counts}`;
}

export function createCsvFile(kind, lines) {
  return { kind, fileName: `${kind}.csv`, content: Buffer.from(lines.join('\n')) };
}

export function importInstallLines(context, lines) {
  return runImport(context, createCsvFile('installs', [INSTALLS_HEADER, ...lines]));
}

export function importSerialLines(context, lines) {
  return runImport(context, createCsvFile('serials', ['Serial,Type,Model', ...lines]));
}

/** Imports an install of thermostats, and returns its `installId` and `deviceIds`. */
export async function importThermostatInstall(context, email, { deviceCount = 1, ...line } = {}) {
  await importInstallLines(context, [
    createInstallLine(email, { ...line, counts: `0,${deviceCount}` }),
  ]);
  const { rows } = await context.pool.query(
    `SELECT id AS "installId",
       ARRAY(SELECT id FROM devices WHERE install_id = installs.id ORDER BY created_at) AS "deviceIds"
     FROM installs ORDER BY created_at DESC LIMIT 1`,
  );
  return rows[0];
}

export async function commissionThermostat(context, deviceId, serial = createSerial()) {
  await importSerialLines(context, [`${serial},Thermostat,TS-310`]);
  await context.pool.query(
    `UPDATE devices SET serial = $2, commission_state = 'commissioned', platform_device_id = 'dev-1',
       commission_attempted_at = now()
     WHERE id = $1`,
    [deviceId, serial],
  );
  return serial;
}
