import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { EXPORT_TABLES } from '../../src/features/exports/tables.js';
import { startOfficeServer } from '../support/office-client.js';
import { createCompleteInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

const { installId, deviceId, technician } = await createCompleteInstall(server);
await context.pool.query(`UPDATE sites SET store_number = '0214'`);
await context.pool.query(
  `INSERT INTO incidents (install_id, id, kind, device_id, note, updated_at, author_id, recorded_at)
   VALUES ($1, gen_random_uuid(), 'finding', $2, 'Cracked duct', now(), $3, now())`,
  [installId, deviceId, technician.id],
);
await createCompleteInstall(server);

async function exportRows(tableName) {
  const csv = await office.readPage(`/exports/${tableName}.csv?technicianId=${technician.id}`);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

for (const tableName of Object.keys(EXPORT_TABLES)) {
  test(`exports the ${tableName} that match the filter, with their store number as text`, async () => {
    const storeNumbers = (await exportRows(tableName)).map((row) => row['Store number']);

    assert.deepEqual(new Set(storeNumbers), new Set(["'0214"]));
  });
}

test('exports an answer as the review page shows it', async () => {
  const rows = await exportRows('answers');

  assert.equal(rows.find((row) => row['Step ID'] === 'wiring').Answer, 'R red');
});

test('exports a problem with its device and note', async () => {
  const [{ Device, Kind, Note }] = await exportRows('problems');

  assert.deepEqual([Device, Kind, Note], ['Dining room', 'Problem', 'Cracked duct']);
});
