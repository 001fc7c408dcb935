import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

/** Returns the cells of a schedule row, by header, for a site that no other test uses. */
export function createScheduleRow(cells) {
  return {
    Site: `Site ${randomUUID()}`,
    Address: `${randomUUID().slice(0, 8)} Pier Ave`,
    City: `Town ${randomUUID().slice(0, 8)}`,
    'Contact name': 'Dana Ortiz',
    Date: '2027-03-15',
    'Technician email': '',
    Thermostats: 2,
    ...cells,
  };
}

/** @param {Record<string, unknown>[]} rows */
export function formatCsv(rows) {
  return Buffer.from(Papa.unparse(rows));
}

/** @param {Record<string, unknown[][]>} recordsBySheetName */
export function createWorkbook(recordsBySheetName) {
  const sheets = Object.entries(recordsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'mm/dd/yy',
  }));
  return writeExcelFile(sheets).toBuffer();
}
