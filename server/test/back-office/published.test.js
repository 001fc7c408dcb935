import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { publishGuide, publishTemplates } from '../../src/features/publishing/index.js';
import {
  createSectionText,
  createStep,
  writeDirectory,
  writeTemplateFile,
} from '../support/content-files.js';
import { startOfficeServer } from '../support/office-client.js';

const { context, office, close } = await startOfficeServer();
after(close);

const EDITIONS = [
  {
    'a.md': createSectionText('safety', 'First edition.'),
    'b.md': createSectionText('timer', 'Set the timer.'),
  },
  { 'a.md': createSectionText('safety', 'Second edition.') },
];
for (const files of EDITIONS) await publishGuide(context, await writeDirectory(files));
await publishTemplates(context, await writeTemplateFile([createStep({ prompt: 'Any damage?' })]));

test('shows the newest guide version as the current one', async () => {
  assert.match(await office.readPage('/published/guide/current/safety'), /Second edition/);
});

test('shows an earlier guide version', async () => {
  assert.match(await office.readPage('/published/guide/1'), /First edition/);
});

test('opens a dropped section in the last version that had it', async () => {
  const html = await office.readPage('/published/guide/current/timer');

  assert.match(html, /This is an earlier version.*Set the timer/s);
});

test('shows the steps of a template version', async () => {
  assert.match(await office.readPage('/published/templates/1'), /Any damage\?/);
});

test('lists a template version with its step count', async () => {
  assert.match(await office.readPage('/published'), /6 steps/);
});
