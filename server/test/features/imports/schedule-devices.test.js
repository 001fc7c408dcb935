import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runImport } from '../../../src/features/imports/service.js';
import { getBundle } from '../../../src/features/installs/bundle.js';
import { createInstall } from '../../../src/features/scheduling/service.js';
import { insertTemplate } from '../../../src/features/templates/queries.js';
import { createTestContext } from '../../support/environment.js';
import { createScheduleRow, formatCsv } from '../../support/spreadsheets.js';
import { TEMPLATE_STEPS } from '../../support/template.js';

const { context, close } = await createTestContext();
after(close);
await insertTemplate(context.pool, { version: 1, steps: TEMPLATE_STEPS });

const importRows = (...rows) =>
  runImport(context, { kind: 'installs', fileName: 'a.csv', content: formatCsv(rows) });

test('rejects a row whose equipment type has no survey', async () => {
  const { errors } = await importRows(createScheduleRow({ Controllers: 1 }));

  assert.deepEqual(
    errors.map(({ column }) => column),
    ['Controllers'],
  );
});

test('rejects a row with one name in two columns', async () => {
  const row = createScheduleRow({ 'Thermostat names': 'Bar', 'Gateway names': 'bar' });

  const { errors } = await importRows(row);

  assert.match(errors[0].message, /Two devices would have the name/);
});

test('rejects a name that another device of the install has', async () => {
  const row = createScheduleRow();
  await importRows({ ...row, 'Gateway names': 'Bar' });

  const { errors } = await importRows({ ...row, 'Thermostat names': 'Bar' });

  assert.match(errors[0].message, /Two devices would have the name/);
});

test('rejects a phone number in the count of an existing install', async () => {
  const row = createScheduleRow();
  await importRows(row);

  const { errors } = await importRows({ ...row, Thermostats: 5035550142 });

  assert.match(errors[0].message, /The limit is/);
});

test('keeps the devices of a follow-up when its site’s row takes its date', async () => {
  const row = createScheduleRow({ Thermostats: 5 });
  const { install } = (await importRows(row)).rows[0];
  await context.pool.query(`UPDATE installs SET status = 'approved' WHERE id = $1`, [install.id]);
  const followUp = await createInstall(context.pool, {
    siteId: install.siteId,
    technicianId: null,
    scheduledDate: '2027-03-22',
    followUpOfId: install.id,
    devices: [{ equipmentType: 'thermostat', label: 'Thermostat 4' }],
  });

  await importRows({ ...row, Date: '2027-03-22' });

  assert.equal((await getBundle(context.pool, followUp.id)).devices.length, 1);
});
