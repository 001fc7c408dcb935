import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { cancelInstall } from '../../src/features/scheduling/service.js';
import { insertTemplate, listTemplatesInUse } from '../../src/features/templates/queries.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAnsweredInstall, createAssignedInstall } from '../support/scenarios.js';
import { TEMPLATE_STEPS } from '../support/template.js';

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

const cancelWithReason = (installId) =>
  cancelInstall(context, { installId, reason: 'Store closed' });

test('the registry says that a serial’s install is cancelled', async () => {
  const { installId, phone, serial } = await createAnsweredInstall(server);
  await phone.commission(serial).expect(200);

  await cancelWithReason(installId);

  assert.match(await office.readPage(`/registry/${serial}`), /Cancelled/);
});

test('a cancelled install does not keep its template version in use', async () => {
  await cancelWithReason((await createAssignedInstall(server)).installId);
  await insertTemplate(context.pool, { version: 2, steps: TEMPLATE_STEPS });

  const templates = await listTemplatesInUse(context.pool);

  assert.deepEqual(
    templates.map(({ version }) => version),
    [2],
  );
});

test('publishing surveys does not count a cancelled install as one that has not started', async () => {
  await cancelWithReason((await createAssignedInstall(server)).installId);
  await office.postForm('/drafts/surveys/controller');

  const page = await office.readPage('/drafts/surveys/review');

  assert.match(page, /Move \d+ cancelled installs? to this version/);
});
