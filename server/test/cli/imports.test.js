import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import { createTestContext } from '../support/environment.js';
import { insertFileTemplate } from '../support/file-fixtures.js';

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
