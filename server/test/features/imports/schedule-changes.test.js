import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pg from 'pg';
import { hashPlan } from '../../../src/features/imports/plan.js';
import { confirmUpload, previewImport, runImport } from '../../../src/features/imports/service.js';
import { getBundle } from '../../../src/features/installs/bundle.js';
import { changeInstall } from '../../../src/features/installs/write.js';
import { addCancellations, changeDates } from '../../../src/features/scheduling/changes.js';
import { addDevices } from '../../../src/features/scheduling/planned-devices.js';
import { createTestContext } from '../../support/environment.js';
import { createTestAccount } from '../../support/factories.js';
import { insertFileTemplate } from '../../support/file-fixtures.js';
import { createScheduleRow, formatCsv } from '../../support/spreadsheets.js';

const { context, env, close } = await createTestContext();
after(close);
await insertFileTemplate(context);
const [first, second] = [await createTestAccount(context), await createTestAccount(context)];

const createFile = (rows) => ({ kind: 'installs', fileName: 'a.csv', content: formatCsv(rows) });
const importRows = (...rows) => runImport(context, createFile(rows));
const changeInOffice = (installId, applyChanges, fields) =>
  changeInstall(context, { installId }, (client, install) =>
    applyChanges(client, [{ install, ...fields }]),
  );

async function importRow(cells) {
  const row = createScheduleRow({ 'Technician email': first.email, ...cells });
  const { rows } = await importRows(row);
  return { row, installId: rows[0].install.id };
}

async function listDates({ Site }) {
  const { rows } = await context.pool.query(
    `SELECT scheduled_date FROM installs JOIN sites ON sites.id = site_id
     WHERE name = $1 ORDER BY scheduled_date`,
    [Site],
  );
  return rows.map((row) => row.scheduled_date);
}

async function listLabels(installId) {
  return (await getBundle(context.pool, installId)).devices.map(({ label }) => label);
}

function setStatus(installId, status) {
  return context.pool.query('UPDATE installs SET status = $2 WHERE id = $1', [installId, status]);
}

test('moves the install when its row’s date changes', async () => {
  const { row } = await importRow();

  await importRows({ ...row, Date: '2027-03-22' });

  assert.deepEqual(await listDates(row), ['2027-03-22']);
});

test('previews a change from what to what', async () => {
  const { row } = await importRow();

  const plan = await previewImport(context, createFile([{ ...row, Thermostats: 3 }]));

  assert.deepEqual(plan.rows[0].changes, [{ label: 'Thermostats', from: '2', to: '3' }]);
});

for (const status of ['in_progress', 'submitted', 'returned', 'approved']) {
  test(`refuses to move an install that is ${status}`, async () => {
    const { row, installId } = await importRow();
    await setStatus(installId, status);

    const plan = await importRows({ ...row, Date: '2027-03-22' });

    assert.deepEqual([plan.counts.refuse, await listDates(row)], [1, ['2027-03-15']]);
  });
}

test('imports the other rows beside a refused one', async () => {
  const { row, installId } = await importRow();
  await setStatus(installId, 'in_progress');
  const otherRow = createScheduleRow();

  await importRows({ ...row, Date: '2027-03-22' }, otherRow);

  assert.deepEqual(await listDates(otherRow), ['2027-03-15']);
});

test('does not book a cancelled site again when its week moves', async () => {
  const { row, installId } = await importRow();
  await changeInOffice(installId, addCancellations, { reason: 'Store closed' });

  const plan = await importRows({ ...row, Date: '2027-03-22' });

  assert.match(plan.rows[0].reason, /is cancelled/);
});

test('adds a visit months after an approved one', async () => {
  const { row, installId } = await importRow();
  await setStatus(installId, 'approved');

  await importRows({ ...row, Date: '2027-09-01' });

  assert.deepEqual(await listDates(row), ['2027-03-15', '2027-09-01']);
});

test('adds a second visit for a second row', async () => {
  const { row } = await importRow();

  await importRows({ ...row, Date: '2027-03-01' }, row);

  assert.deepEqual(await listDates(row), ['2027-03-01', '2027-03-15']);
});

test('moves both visits of a site', async () => {
  const row = createScheduleRow();
  await importRows(row, { ...row, Date: '2027-03-22' });

  await importRows({ ...row, Date: '2027-03-22' }, { ...row, Date: '2027-03-29' });

  assert.deepEqual(await listDates(row), ['2027-03-22', '2027-03-29']);
});

test('moves the nearer visit when the file has only one of two', async () => {
  const row = createScheduleRow();
  await importRows(row, { ...row, Date: '2027-05-03' });

  await importRows({ ...row, Date: '2027-05-10' });

  assert.deepEqual(await listDates(row), ['2027-03-15', '2027-05-10']);
});

test('keeps the office’s date while another cell of the row changes', async () => {
  const { row, installId } = await importRow();
  await changeInOffice(installId, changeDates, { scheduledDate: '2027-04-01' });

  await importRows({ ...row, Thermostats: 3 });

  assert.deepEqual(await listDates(row), ['2027-04-01']);
});

test('keeps the office’s date for an install that no import has seen', async () => {
  const { row, installId } = await importRow();
  await context.pool.query('DELETE FROM imported_installs WHERE install_id = $1', [installId]);
  await changeInOffice(installId, changeDates, { scheduledDate: '2027-04-01' });

  const plan = await importRows(row);

  assert.deepEqual([plan.counts.skip, await listDates(row)], [1, ['2027-04-01']]);
});

test('keeps the office’s second date when the file has caught up with its first', async () => {
  const { row, installId } = await importRow();
  await changeInOffice(installId, changeDates, { scheduledDate: '2027-04-01' });
  await changeInOffice(installId, changeDates, { scheduledDate: '2027-04-08' });

  await importRows({ ...row, Date: '2027-04-01' });

  assert.deepEqual(await listDates(row), ['2027-04-08']);
});

test('moves an install back when the file returns to its first date', async () => {
  const { row } = await importRow();
  await importRows({ ...row, Date: '2027-03-22' });

  await importRows(row);

  assert.deepEqual(await listDates(row), ['2027-03-15']);
});

test('keeps a device that the office added', async () => {
  const { row, installId } = await importRow();
  await changeInOffice(installId, addDevices, {
    devices: [{ equipmentType: 'thermostat', label: 'Patio' }],
  });

  await importRows({ ...row, Date: '2027-03-22' });

  assert.ok((await listLabels(installId)).includes('Patio'));
});

for (const [description, email, technicianId] of [
  ['reassigns', second.email, second.id],
  ['unassigns', '', null],
]) {
  test(`${description} the install when its technician cell changes`, async () => {
    const { row, installId } = await importRow();

    await importRows({ ...row, 'Technician email': email });

    assert.equal((await getBundle(context.pool, installId)).install.technicianId, technicianId);
  });
}

for (const [description, firstCells, nextCells, expectedLabels] of [
  ['adds devices', {}, { Thermostats: 3 }, ['Thermostat 1', 'Thermostat 2', 'Thermostat 3']],
  ['removes the last device', {}, { Thermostats: 1 }, ['Thermostat 1']],
  ['names a numbered device', {}, { 'Thermostat names': 'Bar' }, ['Bar', 'Thermostat 2']],
  [
    'removes the device whose name is gone',
    { 'Thermostat names': 'Bar; Patio' },
    { Thermostats: 1, 'Thermostat names': 'Patio' },
    ['Patio'],
  ],
]) {
  test(`${description} when the row changes`, async () => {
    const { row, installId } = await importRow(firstCells);

    await importRows({ ...row, ...nextCells });

    assert.deepEqual(await listLabels(installId), expectedLabels);
  });
}

test('keeps the devices of a type that the file has no column for', async () => {
  const { row, installId } = await importRow({ Gateways: 1 });
  const { Gateways: _gateways, ...shorterRow } = row;

  await importRows(shorterRow);

  assert.ok((await listLabels(installId)).includes('Gateway 1'));
});

test('creates devices with their listed names', async () => {
  const { installId } = await importRow({
    Thermostats: 0,
    Sensors: 3,
    'Sensor names': 'Produce shelf, Dairy case',
  });

  assert.deepEqual(await listLabels(installId), [
    'Produce shelf',
    'Dairy case',
    'Temperature sensor 3',
  ]);
});

test('rejects a move to a mistyped year', async () => {
  const { row } = await importRow();

  const { errors } = await importRows({ ...row, Date: '2007-03-15' });

  assert.match(errors[0].message, /Check its year/);
});

test('warns of a new install whose year differs from the rest of the file', async () => {
  const rows = ['2017-03-15', '2027-03-15', '2027-03-16'].map((date) =>
    createScheduleRow({ Date: date }),
  );

  const { warnings } = await previewImport(context, createFile(rows));

  assert.deepEqual(
    warnings.map(({ rowNumber, column }) => [rowNumber, column]),
    [[2, 'Date']],
  );
});

for (const [change, cells] of [
  ['reassigns', { 'Technician email': second.email }],
  ['removes a device from', { Thermostats: 1 }],
]) {
  test(`warns when a row ${change} an install that a phone has downloaded`, async () => {
    const { row, installId } = await importRow();
    await context.pool.query('UPDATE installs SET last_contact_at = now() WHERE id = $1', [
      installId,
    ]);

    const { warnings } = await previewImport(context, createFile([{ ...row, ...cells }]));

    assert.match(warnings[0].message, /work may be under way/);
  });
}

test('applies nothing when the plan is no longer the one that was previewed', async () => {
  const { row, installId } = await importRow();
  const file = createFile([{ ...row, Date: '2027-03-22' }]);
  const planHash = hashPlan(await previewImport(context, file));
  await changeInOffice(installId, changeDates, { scheduledDate: '2027-04-01' });

  const { isOutdated } = await confirmUpload(context, { ...file, id: randomUUID(), planHash });

  assert.deepEqual([isOutdated, await listDates(row)], [true, ['2027-04-01']]);
});

test('with skipInvalid, refuses only the invalid rows', async () => {
  const rows = [{}, { Date: 'soon' }, { 'Technician email': 'nobody@example.com' }];
  const file = createFile(rows.map(createScheduleRow));

  const plan = await runImport(context, { ...file, options: { skipInvalid: true } });

  assert.deepEqual(plan.counts, { add: 1, update: 0, skip: 0, refuse: 2 });
});

test('applies each row’s own changes when several rows change', async () => {
  const [moved, reassigned] = [await importRow(), await importRow()];

  await importRows(
    { ...moved.row, Date: '2027-03-22', Thermostats: 3 },
    { ...reassigned.row, 'Technician email': second.email, Thermostats: 1 },
  );

  const readInstall = async ({ installId }) => {
    const { install, devices } = await getBundle(context.pool, installId);
    const thermostats = devices.filter(({ equipmentType }) => equipmentType === 'thermostat');
    return [install.scheduledDate, install.technicianId, thermostats.length];
  };
  assert.deepEqual(await readInstall(moved), ['2027-03-22', first.id, 3]);
  assert.deepEqual(await readInstall(reassigned), ['2027-03-15', second.id, 1]);
});

test('runs as many statements for five changed rows as for one', async (testContext) => {
  async function countStatements(rowCount) {
    const rows = Array.from({ length: rowCount }, () => createScheduleRow());
    await importRows(...rows);
    const cells = { Date: '2027-03-22', 'Technician email': second.email, Thermostats: 3 };
    const query = testContext.mock.method(pg.Client.prototype, 'query');
    await importRows(...rows.map((row) => ({ ...row, ...cells, 'Contact name': 'Robin Vale' })));
    query.mock.restore();
    return query.mock.calls.filter((call) => env.DATABASE_URL.endsWith(call.this.database)).length;
  }

  assert.equal(await countStatements(5), await countStatements(1));
});
