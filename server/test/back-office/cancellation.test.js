import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getToday } from '../../src/infrastructure/calendar.js';
import { assertErrorResponse } from '../support/assertions.js';
import { collectNotifications, startOfficeServer } from '../support/office-client.js';
import { previewBulkChange } from '../support/rollout.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
  createSubmittedInstall,
} from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { office } = server;

const postCancellation = ({ installId }, reason = 'Store closed') =>
  office.postForm(`/installs/${installId}/cancel`, { reason });
const postUndo = ({ installId }, fields) =>
  office.postForm(`/installs/${installId}/undo-cancellation`, fields);

/** Cancels an install, and schedules another at its site. */
async function createSupersededInstall() {
  const scenario = await createAssignedInstall(server);
  await postCancellation(scenario);
  await server.context.pool.query(
    `INSERT INTO installs (site_id, scheduled_date, template_version)
     SELECT site_id, scheduled_date, template_version FROM installs WHERE id = $1`,
    [scenario.installId],
  );
  return scenario;
}

async function listInstalls({ phone }, query = '') {
  return (await phone.send('get', `/installs${query}`).expect(200)).body.installs;
}

test('gives the phone the reason, and keeps the status', async () => {
  const scenario = await createAnsweredInstall(server);

  await postCancellation(scenario);

  const [install] = await listInstalls(scenario, '?includeCancelled=true');
  assert.deepEqual([install.status, install.cancellation.reason], ['in_progress', 'Store closed']);
});

test('does not list a cancelled install to a client that does not ask for it', async () => {
  const scenario = await createAssignedInstall(server);

  await postCancellation(scenario);

  assert.deepEqual(await listInstalls(scenario), []);
});

test('notifies the technician', async () => {
  const scenario = await createAssignedInstall(server);
  const notifications = collectNotifications(server, scenario.technician.id);

  await postCancellation(scenario);

  assert.equal(notifications[0].id, scenario.installId);
});

test('requires a reason', async () => {
  const response = await postCancellation(await createAssignedInstall(server), ' ');

  assert.match(response.text, /id="reason-error"/);
});

test('accepts an answer that arrives after the cancellation', async () => {
  const scenario = await createAssignedInstall(server);
  await postCancellation(scenario);

  const { body } = await scenario.phone.saveAnswer('note', 'Late');

  assert.equal(body.results[0].outcome, 'applied');
});

test('rejects commissioning', async () => {
  const scenario = await createAnsweredInstall(server);
  await postCancellation(scenario);

  assertErrorResponse(await scenario.phone.commission(scenario.serial), 409, 'install_cancelled');
});

test('rejects a submit', async () => {
  const scenario = await createCompleteInstall(server);
  await postCancellation(scenario);

  assertErrorResponse(await scenario.phone.submit(scenario.uploads), 409, 'install_cancelled');
});

test('accepts a submit once the cancellation is undone', async () => {
  const scenario = await createCompleteInstall(server);
  await postCancellation(scenario);

  await postUndo(scenario);

  assert.equal((await scenario.phone.submit(scenario.uploads)).status, 200);
});

test('does not cancel an install that awaits review', async () => {
  const response = await postCancellation(await createSubmittedInstall(server));

  assert.match(response.text, /is awaiting review, so you can’t cancel it/);
});

test('does not reschedule a cancelled install', async () => {
  const scenario = await createAssignedInstall(server);
  await postCancellation(scenario);

  const response = await office.postForm(`/installs/${scenario.installId}/reschedule`, {
    scheduledDate: getToday(),
  });

  assert.match(response.text, /is cancelled, so you can’t reschedule it/);
});

test('does not remove a device from a cancelled install', async () => {
  const scenario = await createAssignedInstall(server);
  await postCancellation(scenario);

  const response = await office.postForm(
    `/installs/${scenario.installId}/devices/${scenario.deviceId}/remove`,
    { reason: 'Not needed' },
  );

  assert.match(response.text, /is cancelled, so you can’t remove a device/);
});

test('offers no removal of a device on a cancelled install', async () => {
  const scenario = await createAssignedInstall(server);
  await postCancellation(scenario);

  assert.doesNotMatch(await office.readPage(`/installs/${scenario.installId}`), /\/remove"/);
});

test('asks before it restores an install at a site with another open one', async () => {
  const scenario = await createSupersededInstall();

  const response = await postUndo(scenario);

  assert.match(response.text, /This site already has an open install[^]*isDuplicateConfirmed/);
  assert.deepEqual(await listInstalls(scenario), []);
});

test('restores an install beside another open one once that is confirmed', async () => {
  const scenario = await createSupersededInstall();

  await postUndo(scenario, { isDuplicateConfirmed: 'true' });

  assert.equal((await listInstalls(scenario)).length, 1);
});

test('marks an install whose site has another open one in a bulk restore’s preview', async () => {
  const { installId } = await createSupersededInstall();

  const { html } = await previewBulkChange(
    office,
    `/installs/bulk?action=restore&installId=${installId}`,
  );

  assert.match(html, /Its site has another open install/);
});

test('offers no flag on a cancelled install', async () => {
  const scenario = await createCompleteInstall(server);
  await postCancellation(scenario);

  const html = await office.readPage(`/installs/${scenario.installId}/review`);

  assert.doesNotMatch(html, /Flag this step|Review while they’re on site/);
});

test('offers to discard advice that was typed before a cancellation', async () => {
  const scenario = await createCompleteInstall(server);
  await postCancellation(scenario);

  const html = await office.readPage(`/installs/${scenario.installId}/review`);

  assert.match(html, /The install is cancelled, so this can’t be sent.*data-discard-draft/s);
});

test('says beside a question that its install is cancelled', async () => {
  const scenario = await createCompleteInstall(server);
  await scenario.phone.escalate('Which port?').expect(200);

  await postCancellation(scenario);

  assert.match(await office.readPage('/questions'), /install cancelled/);
});
