import Papa from 'papaparse';
import { EQUIPMENT_LABELS, STATUS_LABELS } from '../../infrastructure/labels.js';
import { escapeNumber, formatCsvLines } from './csv.js';
import { listCommissionedDevices, listInstallPage } from './queries.js';

const INSTALLS_PER_PAGE = 200;

const COLUMNS = {
  Site: (device) => device.siteName,
  Address: (device) => device.addressLine,
  City: (device) => device.city,
  'Install date': (device) => device.scheduledDate,
  'Install status': (device) => STATUS_LABELS[device.status],
  Technician: (device) => device.technicianName,
  'Technician email': (device) => device.technicianEmail,
  Device: (device) => device.label,
  'Equipment type': (device) => EQUIPMENT_LABELS[device.equipmentType],
  Serial: (device) => escapeNumber(device.serial),
  Model: (device) => escapeNumber(device.model ?? ''),
  'Platform device ID': (device) => escapeNumber(device.platformDeviceId ?? ''),
  'Commissioned at (UTC)': (device) => device.commissionedAt?.slice(0, 19).replace('T', ' '),
  'Install ID': (device) => device.installId,
};

/**
 * Yields the CSV of every commissioned device, a page of installs at a time. It holds no database
 * connection between pages, so a slow download does not reduce the pool.
 */
export async function* generateDeviceCsv({ pool }, { pageSize = INSTALLS_PER_PAGE } = {}) {
  let installs = await listInstallPage(pool, { pageSize });
  // Excel reads a file without the byte order mark in the system's legacy encoding.
  yield Papa.BYTE_ORDER_MARK + formatCsvLines([Object.keys(COLUMNS)]);

  const cellGetters = Object.values(COLUMNS);
  while (installs.length > 0) {
    const devices = await listCommissionedDevices(
      pool,
      installs.map(({ id }) => id),
    );
    yield formatCsvLines(devices.map((device) => cellGetters.map((getCell) => getCell(device))));
    installs = await listInstallPage(pool, { after: installs.at(-1), pageSize });
  }
}
