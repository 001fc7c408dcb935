import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { createTestContext } from '../support/environment.js';
import { insertFileTemplate } from '../support/file-fixtures.js';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src', import.meta.url));
let context;
let env;
let close;

before(async () => {
  ({ context, env, close } = await createTestContext());
  await insertFileTemplate(context);
});
after(() => close());

function runCli(...commandArguments) {
  const options = { cwd: SOURCE_DIRECTORY, env, encoding: 'utf8' };
  return spawnSync(process.execPath, ['cli/index.js', ...commandArguments], options);
}

test('--dry-run prints the parsed rows and leaves them for the real import', () => {
  const dryRun = runCli('import-serials', 'imports/samples/serials.csv', '--dry-run');
  const realRun = runCli('import-serials', 'imports/samples/serials.csv');

  assert.deepEqual(JSON.parse(dryRun.stdout.split('\n')[0]), {
    serial: 'B81F04A27C10',
    equipmentType: 'gateway',
    model: 'GW-200',
  });
  assert.equal(realRun.stdout, '6 serials added.\n');
});

test('an error names its row and column, and exits with status 1', () => {
  const { status, stderr } = runCli('import-installs', 'imports/samples/installs.csv');

  assert.equal(status, 1);
  assert.match(stderr, /Row 2, column “Technician email”: No active technician/);
});
