import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createTestEnvironment } from '../support/environment.js';
import {
  createSectionText,
  createStep,
  writeDirectory,
  writeTemplateFile,
} from './content-files.js';

const CLI_PATH = fileURLToPath(new URL('../../src/cli/index.js', import.meta.url));

const { env, remove } = await createTestEnvironment();
after(remove);

function runCommand(...args) {
  return promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
    env: { ...process.env, ...env },
  });
}

test('import-guide prints the version that it published', async () => {
  const directory = await writeDirectory({ 'safety.md': createSectionText('safety') });

  const { stdout } = await runCommand('import-guide', directory);

  assert.equal(stdout, 'Published guide version 1 (sections: 1, images: 0).\n');
});

test('import-templates prints the version that it published', async () => {
  const { stdout } = await runCommand('import-templates', await writeTemplateFile());

  assert.equal(stdout, 'Published template version 1 (steps: 5).\n');
});

test('import-templates exits with status 1 and lists the problems', async () => {
  const filePath = await writeTemplateFile([createStep({ min: 1 })]);

  await assert.rejects(runCommand('import-templates', filePath), {
    code: 1,
    stderr:
      'Found 1 problem. Nothing was published.\n' +
      `${filePath}: steps[0].min: Applies to setpoint steps, not to note\n`,
  });
});
