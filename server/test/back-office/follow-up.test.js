import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { findFollowUpId } from '../../src/features/installs/schedule-queries.js';
import { approveWithFollowUp } from '../../src/features/scheduling/follow-up.js';
import { insertTemplate } from '../../src/features/templates/queries.js';
import { createOfficeDevice } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, createCompleteInstall } from '../support/scenarios.js';
import { TEMPLATE_STEPS } from '../support/template.js';

const server = await startOfficeServer();
const { office, context } = server;
after(server.close);

test('a follow-up keeps its install’s surveys when the latest have none for its device', async () => {
  const { phone, installId, uploads } = await createCompleteInstall(server);
  const deviceId = await createOfficeDevice(context, installId, 'gateway');
  await phone.saveIncident({ kind: 'not_installed', reason: 'missing', deviceId }).expect(200);
  await phone.submit(uploads).expect(200);
  const steps = TEMPLATE_STEPS.filter(({ equipmentType }) => equipmentType !== 'gateway');
  await insertTemplate(context.pool, { version: 2, steps });

  await approveWithFollowUp(context, { installId, actorId: office.account.id });

  const { install } = await getBundle(context.pool, await findFollowUpId(context.pool, installId));
  assert.equal(install.templateVersion, 1);
});

test('the review opens with a device that has no survey and was not installed', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const deviceId = randomUUID();
  await phone.saveDevice(deviceId, { equipmentType: 'controller', label: 'Roof' }).expect(200);
  await phone.saveIncident({ deviceId, kind: 'not_installed', reason: 'missing' }).expect(200);

  const page = await server.office.readPage(`/installs/${installId}/review`);

  assert.match(page, /Roof: Not installed/);
});
