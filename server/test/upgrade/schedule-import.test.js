import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { previewImport } from '../../src/features/imports/service.js';
import { getRelease1Path, startUpgradedServer } from '../support/release-1.js';

const { context, close } = await startUpgradedServer();
after(close);

const schedule = await fs.readFile(getRelease1Path('imported-installs.csv'), 'utf8');
const previewText = (text) =>
  previewImport(context, { kind: 'installs', content: Buffer.from(text) });

test('keeps every office edit made since release 1 imported the schedule', async () => {
  await context.pool.query("UPDATE sites SET name = 'Renamed' WHERE name = 'Riverside Pharmacy'");

  assert.deepEqual((await previewText(schedule)).counts, { add: 0, update: 0, skip: 5, refuse: 0 });
});

test('moves an install that release 1 imported', async () => {
  const { rows } = await previewText(schedule.replace('2027-01-11', '2027-02-08'));

  assert.deepEqual(rows[0].installChanges, { scheduledDate: '2027-02-08', devices: [] });
});
