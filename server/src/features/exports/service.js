import Papa from 'papaparse';
import { formatCsvLines } from './csv.js';
import { listInstallPage } from './queries.js';
import { EXPORT_TABLES } from './tables.js';

const INSTALLS_PER_PAGE = 200;

/**
 * Yields the CSV of the installs that match the filters, a page of installs at a time. It holds no
 * database connection between pages, so a slow download does not reduce the pool.
 * @param {keyof typeof EXPORT_TABLES} tableName
 * @param {{ filters?: import('../installs/filters.js').InstallFilters, pageSize?: number }} [options]
 */
export async function* generateCsv(
  { pool },
  tableName,
  { filters = {}, pageSize = INSTALLS_PER_PAGE } = {},
) {
  const { columns, listRows } = EXPORT_TABLES[tableName];
  let installs = await listInstallPage(pool, filters, { pageSize });
  // Excel reads a file without the byte order mark in the system's legacy encoding.
  yield Papa.BYTE_ORDER_MARK + formatCsvLines([Object.keys(columns)]);

  const cellGetters = Object.values(columns);
  while (installs.length > 0) {
    const rows = await listRows(pool, installs);
    yield formatCsvLines(rows.map((row) => cellGetters.map((getCell) => getCell(row))));
    installs = await listInstallPage(pool, filters, { after: installs.at(-1), pageSize });
  }
}
