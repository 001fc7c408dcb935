import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { reassignInstall } from '../../src/features/scheduling/service.js';
import { assertErrorResponse } from '../support/assertions.js';
import { createTestAccount } from '../support/factories.js';
import {
  createAssignedInstall,
  createSubmittedInstall,
  deactivateAccount,
} from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);
const { context } = server;

async function reassignAway(scenario) {
  const { id: technicianId } = await createTestAccount(context);
  await reassignInstall(context, { installId: scenario.installId, technicianId, actorId: null });
  return scenario;
}

const createReassignedInstall = async () => reassignAway(await createAssignedInstall(server));

test('notifies the former assignee of the reassignment', async () => {
  const scenario = await createAssignedInstall(server);
  const notifiedIds = [];
  context.events.on('notification', ({ accountId }) => notifiedIds.push(accountId));

  await reassignAway(scenario);

  assert.ok(notifiedIds.includes(scenario.technician.id));
});

test('does not return the stored answer that won', async () => {
  const scenario = await createAssignedInstall(server);
  await scenario.phone.saveAnswer('note', 'stored');
  await reassignAway(scenario);

  const item = scenario.phone.createAnswerItem('note', 'old', {
    updatedAt: '2020-01-01T00:00:00Z',
  });
  const { body } = await scenario.phone.saveAnswers([item]);

  assert.deepEqual(body.results, [{ itemId: item.itemId, outcome: 'applied' }]);
});

test('does not return the stored device', async () => {
  const { phone, deviceId } = await createReassignedInstall();

  assert.equal((await phone.saveDevice(deviceId).expect(200)).body.device, null);
});

test('rejects the deletion of an answer', async () => {
  const { phone } = await createReassignedInstall();

  const { body } = await phone.saveAnswer('note', null);

  assert.equal(body.results[0].error.code, 'install_reassigned');
});

const REJECTED_REQUESTS = {
  'a read': ({ phone, installId }) => phone.send('get', `/installs/${installId}/bundle`),
  'the deletion of a photo': ({ phone }) => phone.deleteMedia(randomUUID()),
  'the deletion of a device': ({ phone, deviceId }) => phone.deleteDevice(deviceId),
  commissioning: ({ phone }) => phone.commission('A4C1380F72B9'),
  'a submit': ({ phone }) => phone.submit(),
};

for (const [name, sendRequest] of Object.entries(REJECTED_REQUESTS)) {
  test(`rejects ${name}`, async () => {
    assertErrorResponse(
      await sendRequest(await createReassignedInstall()),
      403,
      'install_reassigned',
    );
  });
}

test('rejects work after 7 days', async () => {
  const { phone, installId, technician } = await createReassignedInstall();
  await context.pool.query(
    `UPDATE installs
     SET assignment_ends = jsonb_build_object($2::text, format_instant(now() - interval '7 days'))
     WHERE id = $1`,
    [installId, technician.id],
  );

  assertErrorResponse(await phone.saveAnswer('note', 'late'), 403, 'install_reassigned');
});

test('rejects work on an install that is no longer open', async () => {
  const { phone } = await reassignAway(await createSubmittedInstall(server));

  assertErrorResponse(await phone.escalate('Which breaker?'), 403, 'install_reassigned');
});

test('rejects work from a deactivated account', async () => {
  const { phone, technician } = await createReassignedInstall();
  await deactivateAccount(context, technician.id);

  assertErrorResponse(await phone.saveAnswer('note', 'late'), 401, 'unauthenticated');
});
