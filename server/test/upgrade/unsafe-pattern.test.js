import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { evaluateInstall } from '../../domain/evaluation.js';
import { previewImport } from '../../src/features/imports/service.js';
import { insertTemplate } from '../../src/features/templates/queries.js';
import { importSerialLines } from '../support/file-fixtures.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { createScheduleRow, formatCsv } from '../support/spreadsheets.js';
import { TEMPLATE_STEPS } from '../support/template.js';

// Release 1 published patterns that backtrack exponentially.

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

const MISTYPED_SERIAL = `${'A'.repeat(44)}!`;
const WARNING = /can freeze a phone/;

await insertTemplate(context.pool, {
  version: 1,
  steps: TEMPLATE_STEPS.with(0, { ...TEMPLATE_STEPS[0], pattern: '([A-Z0-9]+-?)+' }),
});
const { phone } = await createAssignedInstall(server);

test('saves an answer that matches', async () => {
  await phone.saveAnswer('serial', 'TS-1234');

  assert.equal((await phone.readBundle()).answers[0].value, 'TS-1234');
});

test('saves a mistyped answer, which counts as blank', async () => {
  await phone.saveAnswer('serial', MISTYPED_SERIAL);

  const { devices } = evaluateInstall(await phone.readBundle());
  assert.equal(devices[0].steps[0].problem.code, 'identifier_mismatch');
});

test('rejects an imported serial that would freeze the server', async () => {
  const { errors } = await importSerialLines(context, [`${MISTYPED_SERIAL},Thermostat,TS-310`]);

  assert.match(errors[0].message, /is not a serial/);
});

test('answers a registry search that would freeze the server', async () => {
  assert.equal((await office.getPage(`/registry?search=${MISTYPED_SERIAL}`)).status, 200);
});

test('warns on the pages that lead to a new install', async () => {
  const { install } = await phone.readBundle();

  for (const path of ['/', '/published', `/installs/new/${install.siteId}`]) {
    assert.match(await office.readPage(path), WARNING, path);
  }
});

test('warns in the preview of a schedule', async () => {
  const content = formatCsv([createScheduleRow()]);

  const { warnings } = await previewImport(context, {
    kind: 'installs',
    fileName: 'a.csv',
    content,
  });

  assert.match(warnings[0].message, WARNING);
});
