import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { insertAccount } from '../../../src/features/accounts/queries.js';
import { runImport } from '../../../src/features/imports/service.js';
import { createTestContext } from '../../support/environment.js';
import { createSerial } from '../../support/factories.js';
import {
  commissionThermostat,
  importSerialLines,
  importThermostatInstall,
  insertFileTemplate,
} from '../../support/file-fixtures.js';

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);

async function findRegistryRow(serial) {
  const { rows } = await context.pool.query(
    'SELECT equipment_type AS "equipmentType", model FROM registry_serials WHERE serial = $1',
    [serial],
  );
  return rows[0];
}

test('imports the sample file', async () => {
  const content = await readFile(
    new URL('../../../src/features/imports/samples/serials.csv', import.meta.url),
  );

  const plan = await runImport(context, { kind: 'serials', fileName: 'serials.csv', content });

  assert.deepEqual([plan.errors, plan.warnings, plan.counts.add], [[], [], 6]);
});

test('stores a serial as the phone normalizes it', async () => {
  await importSerialLines(context, ['a4:c1:38:0f:72:b9,refrigeration_unit,WC-90']);

  assert.deepEqual(await findRegistryRow('A4C1380F72B9'), {
    equipmentType: 'refrigeration_unit',
    model: 'WC-90',
  });
});

test('one damaged serial stops the whole import', async () => {
  const serial = createSerial();

  const { errors } = await importSerialLines(context, [`${serial},Gateway,`, '1.23E+11,Gateway,']);

  assert.deepEqual(
    errors.map(({ rowNumber, column }) => [rowNumber, column]),
    [[3, 'Serial']],
  );
  assert.equal(await findRegistryRow(serial), undefined);
});

test('checks a serial against the pattern of its own equipment type', async () => {
  const { errors } = await importSerialLines(context, [`${createSerial()},Temperature sensor,`]);

  assert.match(errors[0].message, /is not a serial of this equipment type/);
});

test('concurrent imports of one file add its serial once', async () => {
  const lines = [`${createSerial()},Gateway,GW-200`];

  const plans = await Promise.all([1, 2].map(() => importSerialLines(context, lines)));

  assert.deepEqual(plans.map(({ counts }) => [counts.add, counts.skip]).sort(), [
    [0, 1],
    [1, 0],
  ]);
});

test('imports a repeated row once', async () => {
  const line = `${createSerial()},Gateway,`;

  const { counts, warnings } = await importSerialLines(context, [line, line]);

  assert.equal(counts.add, 1);
  assert.match(warnings[0].message, /also in row 2/);
});

test('rejects one serial with two types', async () => {
  const serial = createSerial();

  const { errors } = await importSerialLines(context, [
    `${serial},Gateway,`,
    `${serial},Controller,`,
  ]);

  assert.match(errors[0].message, /also in row 2, with another type/);
});

test('corrects the type of an unused serial and keeps its model', async () => {
  const serial = createSerial();
  await importSerialLines(context, [`${serial},Gateway,GW-200`]);

  await importSerialLines(context, [`${serial},Controller,`]);

  assert.deepEqual(await findRegistryRow(serial), { equipmentType: 'controller', model: 'GW-200' });
});

test('refuses to change the type of a commissioned serial', async () => {
  const email = 'technician@example.com';
  await insertAccount(context.pool, { email, displayName: 'Sam Reyes', role: 'technician' });
  const { deviceIds } = await importThermostatInstall(context, email);
  const serial = await commissionThermostat(context, deviceIds[0]);

  const { errors } = await importSerialLines(context, [`${serial},Gateway,`]);

  assert.match(errors[0].message, /is commissioned/);
});

test('asks for templates when none is published', async (testContext) => {
  const empty = await createTestContext();
  testContext.after(() => empty.close());

  const { errors } = await importSerialLines(empty.context, [`${createSerial()},Gateway,`]);

  assert.match(errors[0].message, /No survey templates are published/);
});
