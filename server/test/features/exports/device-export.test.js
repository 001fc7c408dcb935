import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { insertAccount } from '../../../src/features/accounts/queries.js';
import { generateCsv } from '../../../src/features/exports/service.js';
import { previewImport } from '../../../src/features/imports/service.js';
import { createTestContext } from '../../support/environment.js';
import {
  commissionThermostat,
  importThermostatInstall,
  insertFileTemplate,
} from '../../support/file-fixtures.js';

const EMAIL = 'technician@example.com';

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);
await insertAccount(context.pool, { email: EMAIL, displayName: 'Zoë Reyes', role: 'technician' });

/** A page size of one makes every test cross page boundaries. */
function exportText() {
  return text(generateCsv(context, 'devices', { pageSize: 1 }));
}

async function exportRowsOfInstall(installId) {
  const { data } = Papa.parse(await exportText(), { header: true, skipEmptyLines: true });
  return data.filter((row) => row['Install ID'] === installId);
}

test('lists only the commissioned devices', async () => {
  await importThermostatInstall(context, EMAIL, { date: '2027-01-01' });
  const { installId, deviceIds } = await importThermostatInstall(context, EMAIL, {
    deviceCount: 2,
  });
  const serial = await commissionThermostat(context, deviceIds[1]);

  const rows = await exportRowsOfInstall(installId);

  assert.deepEqual(
    rows.map((row) => [row.Device, row.Serial, row.Model, row.Technician, row['Install date']]),
    [['Thermostat 2', serial, 'TS-310', 'Zoë Reyes', '2027-03-15']],
  );
});

test('a site name does not become a formula', async () => {
  const { installId, deviceIds } = await importThermostatInstall(context, EMAIL, { name: '=1+1' });
  await commissionThermostat(context, deviceIds[0]);

  const [row] = await exportRowsOfInstall(installId);

  assert.equal(row.Site, "'=1+1");
});

test('a numeric serial survives an export and an import', async () => {
  const { deviceIds } = await importThermostatInstall(context, EMAIL);
  const serial = await commissionThermostat(context, deviceIds[0], '001234567890');

  const plan = await previewImport(context, {
    kind: 'serials',
    content: Buffer.from(await exportText()),
  });

  assert.equal(plan.rows.find((row) => row.values.serial === serial).action, 'skip');
});

test('starts with a byte order mark', async () => {
  const { value: firstChunk } = await generateCsv(context, 'devices').next();

  assert.ok(firstChunk.startsWith('\uFEFF"Site",'));
});

for (const model of ['4000', '-40 series', "'90 classic"]) {
  test(`the model ${model} survives an export and an import`, async () => {
    const { deviceIds } = await importThermostatInstall(context, EMAIL);
    const serial = await commissionThermostat(context, deviceIds[0]);
    await context.pool.query('UPDATE registry_serials SET model = $2 WHERE serial = $1', [
      serial,
      model,
    ]);

    const content = Buffer.from(await exportText());
    const { rows } = await previewImport(context, { kind: 'serials', content });

    assert.equal(rows.find((row) => row.values.serial === serial).action, 'skip');
  });
}
