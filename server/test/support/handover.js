import Papa from 'papaparse';
import { readFieldValue } from './office-client.js';
import { readPdfText } from './pdf-text.js';

/** Posts the review form of a submitted install. */
export async function postDecision(office, installId, fields) {
  const path = `/installs/${installId}/review`;
  const submittedAt = readFieldValue(await office.readPage(path), 'submittedAt');
  const response = await office.postForm(path, { submittedAt, ...fields });
  if (!response.redirect) throw new Error(`The decision failed with status ${response.status}`);
}

export async function downloadReport(office, installId, query = {}) {
  const request = office.getPage(`/installs/${installId}/report.pdf`).query(query);
  return (await request.responseType('blob').expect(200)).body;
}

export async function readReportText(office, installId) {
  return readPdfText(await downloadReport(office, installId));
}

/** Returns the install's first row in an export, by header. */
export async function readExportRow(office, tableName, installId) {
  const csv = await office.readPage(`/exports/${tableName}.csv`);
  const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  return data.find((row) => row['Install ID'] === installId);
}
