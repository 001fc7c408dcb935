import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import {
  createSectionText,
  createStep,
  writeDirectory,
  writeTemplateFile,
} from '../support/content-files.js';
import { createTestEnvironment } from '../support/environment.js';

const { env, remove } = await createTestEnvironment();
after(remove);

test('import-guide prints the version that it published', async () => {
  const directory = await writeDirectory({ 'safety.md': createSectionText('safety') });

  const { stdout } = runCli(env, ['import-guide', directory]);

  assert.equal(stdout, 'Published guide version 1 (sections: 1, images: 0).\n');
});

test('import-templates prints the version that it published', async () => {
  const { stdout } = runCli(env, ['import-templates', await writeTemplateFile()]);

  assert.equal(stdout, 'Published template version 1 (steps: 5).\n');
});

test('import-templates exits with status 1 and lists the problems', async () => {
  const filePath = await writeTemplateFile([createStep({ min: 1 })]);

  const { status, stderr } = runCli(env, ['import-templates', filePath]);

  assert.equal(status, 1);
  assert.equal(
    stderr,
    'Found 1 problem. Nothing was published.\n' +
      `${filePath}: steps[0].min: Applies to setpoint steps, not to note\n`,
  );
});

test('import-guide --dry-run prints the sections as JSON Lines, with no settings', async () => {
  const directory = await writeDirectory({ 'a.md': '# Gateway\n## Mounting\n[Text](b.md)' });

  const { stdout, stderr } = runCli({}, ['import-guide', '--dry-run', `${directory}/a.md`]);

  const fields = { id: 'gateway-mounting', title: 'Mounting', chapter: 'Gateway', body: 'Text' };
  assert.deepEqual(JSON.parse(stdout), { ...fields, imageKeys: [] });
  assert.match(stderr, /^Warning: a\.md: line 3: /);
});
