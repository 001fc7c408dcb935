import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { insertAccount } from '../../../src/features/accounts/queries.js';
import { previewImport, runImport } from '../../../src/features/imports/service.js';
import { getBundle } from '../../../src/features/installs/bundle.js';
import { createInstall } from '../../../src/features/scheduling/service.js';
import { insertSite } from '../../../src/features/sites/queries.js';
import { createTestContext } from '../../support/environment.js';
import {
  createCsvFile,
  createInstallLine,
  importInstallLines,
  importThermostatInstall,
  insertFileTemplate,
  INSTALLS_HEADER,
} from '../../support/file-fixtures.js';

const EMAIL = 'technician@example.com';

function createTechnician(email) {
  return insertAccount(context.pool, { email, displayName: 'Sam Reyes', role: 'technician' });
}

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);
const technician = await createTechnician(EMAIL);

async function countRows() {
  const { rows } = await context.pool.query(
    `SELECT (SELECT count(*) FROM sites) AS sites, (SELECT count(*) FROM installs) AS installs,
       (SELECT count(*) FROM devices) AS devices, (SELECT count(*) FROM audit_events) AS events`,
  );
  return rows[0];
}

test('imports the sample file', async () => {
  const content = await readFile(
    new URL('../../../src/features/imports/samples/installs.csv', import.meta.url),
  );

  const plan = await runImport(context, { kind: 'installs', fileName: 'installs.csv', content });

  assert.deepEqual([plan.errors, plan.warnings, plan.counts.add], [[], [], 3]);
});

test('creates an assigned install with its site, devices and history', async () => {
  const { installId } = await importThermostatInstall(context, 'Technician@Example.com', {
    name: 'Café Nord',
    date: '15 Mar 2027',
    deviceCount: 2,
  });

  const { install, devices, history } = await getBundle(context.pool, installId);
  assert.deepEqual(
    [install.site.name, install.scheduledDate, install.technicianId, install.status],
    ['Café Nord', '2027-03-15', technician.id, 'assigned'],
  );
  assert.deepEqual(
    devices.map(({ label }) => label),
    ['Thermostat 1', 'Thermostat 2'],
  );
  assert.deepEqual(
    history.map(({ type, detail }) => [type, detail]),
    [['assigned', 'Sam Reyes']],
  );
});

test('a preview changes nothing', async () => {
  const countsBefore = await countRows();
  const file = createCsvFile('installs', [INSTALLS_HEADER, createInstallLine(EMAIL)]);

  const plan = await previewImport(context, file);

  assert.equal(plan.counts.add, 1);
  assert.deepEqual(await countRows(), countsBefore);
});

test('one bad row stops the whole import', async () => {
  const countsBefore = await countRows();

  const { errors } = await importInstallLines(context, [
    createInstallLine(EMAIL),
    createInstallLine('nobody@example.com'),
  ]);

  assert.deepEqual(
    errors.map(({ rowNumber, column }) => [rowNumber, column]),
    [[3, 'Technician email']],
  );
  assert.deepEqual(await countRows(), countsBefore);
});

test('the same file again changes nothing', async () => {
  const lines = [createInstallLine(EMAIL)];
  await importInstallLines(context, lines);
  const countsBefore = await countRows();

  const plan = await importInstallLines(context, lines);

  assert.equal(plan.counts.skip, 1);
  assert.deepEqual(await countRows(), countsBefore);
});

const OFFICE_EDITS = {
  rescheduled: "UPDATE installs SET scheduled_date = '2027-06-01' WHERE id = $1",
  'given another site name':
    "UPDATE sites SET name = 'Renamed' WHERE id = (SELECT site_id FROM installs WHERE id = $1)",
};

for (const [description, statement] of Object.entries(OFFICE_EDITS)) {
  test(`skips an imported install that was ${description}`, async () => {
    const name = randomUUID();
    const { installId } = await importThermostatInstall(context, EMAIL, { name });
    await context.pool.query(statement, [installId]);

    const line = createInstallLine(EMAIL, { name, counts: '0,1' });
    const plan = await importInstallLines(context, [line]);

    assert.deepEqual(plan.counts, { add: 0, update: 0, skip: 1, refuse: 0 });
  });
}

test('skips an imported install that was reassigned because its technician left', async () => {
  const name = randomUUID();
  const former = await createTechnician('former@example.com');
  const { installId } = await importThermostatInstall(context, former.email, { name });
  await context.pool.query('UPDATE installs SET technician_id = $2 WHERE id = $1', [
    installId,
    technician.id,
  ]);
  await context.pool.query('UPDATE accounts SET is_active = false WHERE id = $1', [former.id]);

  const plan = await importInstallLines(context, [
    createInstallLine(former.email, { name, counts: '0,1' }),
  ]);

  assert.deepEqual([plan.errors, plan.counts.skip], [[], 1]);
});

test('skips an install that was created in the office, also after it is rescheduled', async () => {
  const name = randomUUID();
  const site = await insertSite(context.pool, {
    name,
    addressLine: '1 pier ave',
    city: 'TACOMA',
    contactName: 'Dana Ortiz',
  });
  const { id: installId } = await createInstall(context.pool, {
    devices: [
      { equipmentType: 'gateway', label: 'Back office' },
      { equipmentType: 'thermostat', label: 'Bar' },
      { equipmentType: 'thermostat', label: 'Patio' },
    ],
    siteId: site.id,
    technicianId: technician.id,
    scheduledDate: '2027-03-15',
  });
  const lines = [createInstallLine(EMAIL, { name })];

  const firstPlan = await importInstallLines(context, lines);
  await context.pool.query(OFFICE_EDITS.rescheduled, [installId]);
  const secondPlan = await importInstallLines(context, lines);

  assert.deepEqual([firstPlan.counts.skip, secondPlan.counts.skip], [1, 1]);
});

test('concurrent imports of one file create its install once', async () => {
  const lines = [createInstallLine(EMAIL)];

  const plans = await Promise.all([1, 2, 3].map(() => importInstallLines(context, lines)));

  assert.deepEqual(plans.map(({ counts }) => counts.add).sort(), [0, 0, 1]);
});

test('two dates at one site share the site', async () => {
  const name = randomUUID();
  const countsBefore = await countRows();

  await importInstallLines(context, [
    createInstallLine(EMAIL, { name }),
    createInstallLine(EMAIL, { name, date: '2027-04-20' }),
  ]);

  const { sites, installs } = await countRows();
  assert.deepEqual([sites, installs], [countsBefore.sites + 1, countsBefore.installs + 2]);
});

test('rejects two different rows for one site and date', async () => {
  const { errors } = await importInstallLines(context, [
    createInstallLine(EMAIL, { name: 'Twin' }),
    createInstallLine(EMAIL, { name: 'Twin', counts: '1,9' }),
  ]);

  assert.match(errors[0].message, /Row 2 has the same site and date/);
});

test('rejects more devices than an install can have', async () => {
  const { errors } = await importInstallLines(context, [
    createInstallLine(EMAIL, { counts: '1,500' }),
  ]);

  assert.match(errors[0].message, /501 devices. The limit is 500/);
});

test('rejects a file past the size limit', async () => {
  const content = Buffer.alloc(LIMITS.csvBytes + 1, 'a');

  const { errors } = await previewImport(context, { kind: 'installs', content });

  assert.match(errors[0].message, /20 MB/);
});

test('records who imported which file', async () => {
  const file = createCsvFile('installs', [INSTALLS_HEADER, createInstallLine(EMAIL)]);

  await runImport(context, { ...file, fileName: 'march.csv', actorId: technician.id });

  const { rows } = await context.pool.query(
    "SELECT type, actor_id FROM audit_events WHERE detail ->> 'fileName' = 'march.csv'",
  );
  assert.deepEqual(rows, [{ type: 'installs_imported', actor_id: technician.id }]);
});

test('notifies the technician’s phone', async () => {
  const notification = once(context.events, 'notification');

  await importInstallLines(context, [createInstallLine(EMAIL)]);

  const [{ accountId, name }] = await notification;
  assert.deepEqual([accountId, name], [technician.id, 'install:status']);
});
