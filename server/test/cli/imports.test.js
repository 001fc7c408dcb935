import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import { createTestContext } from '../support/environment.js';
import { insertFileTemplate } from '../support/file-fixtures.js';
import { createScheduleRow, formatCsv } from '../support/spreadsheets.js';

const { context, env, close } = await createTestContext();
after(close);
await insertFileTemplate(context);

test('--dry-run prints the parsed rows and leaves them for the real import', () => {
  const dryRun = runCli(env, [
    'import-serials',
    'src/features/imports/samples/serials.csv',
    '--dry-run',
  ]);
  const realRun = runCli(env, ['import-serials', 'src/features/imports/samples/serials.csv']);

  assert.deepEqual(JSON.parse(dryRun.stdout.split('\n')[0]), {
    serial: 'B81F04A27C10',
    equipmentType: 'gateway',
    model: 'GW-200',
  });
  assert.equal(realRun.stdout, '6 serials added.\n');
});

test('fails with the row and column of an error', () => {
  const { status, stderr } = runCli(env, [
    'import-installs',
    'src/features/imports/samples/installs.csv',
  ]);

  assert.equal(status, 1);
  assert.match(stderr, /Row 2, column “Technician email”: No active technician/);
});

async function writeSchedule(rows) {
  const filePath = path.join(env.MEDIA_DIRECTORY, 'schedule.csv');
  await fs.writeFile(filePath, formatCsv(rows));
  return filePath;
}

test('names the flag that settles ambiguous dates', async () => {
  const filePath = await writeSchedule([createScheduleRow({ Date: '03/04/2027' })]);

  assert.match(
    runCli(env, ['import-installs', filePath]).stderr,
    /--date-order dmy or --date-order mdy/,
  );
});

test('prints each change that it applies', async () => {
  const row = createScheduleRow();
  runCli(env, ['import-installs', await writeSchedule([row])]);
  const filePath = await writeSchedule([{ ...row, Date: '03/04/2027' }]);

  const { stderr } = runCli(env, ['import-installs', filePath, '--date-order', 'dmy']);

  assert.match(stderr, /Row 2: Date changes from 2027-03-15 to 2027-04-03/);
});

test('import-accounts writes one link for each new account', async () => {
  const linksPath = path.join(env.MEDIA_DIRECTORY, 'links.csv');

  runCli(env, [
    'import-accounts',
    'src/features/imports/samples/accounts.csv',
    '--links',
    linksPath,
  ]);

  assert.equal((await fs.readFile(linksPath, 'utf8')).match(/set-password\?token=/g).length, 3);
});
