import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createAccessToken } from '../../../src/features/accounts/access-tokens.js';
import { createTestAccount } from '../../support/factories.js';
import { postDecision, readExportRow, readReportText } from '../../support/handover.js';
import { startOfficeServer } from '../../support/office-client.js';
import { createPhone } from '../../support/phone.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  createCompleteInstall,
  createSubmittedInstall,
  reassignInstall,
} from '../../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

async function reassignToNewTechnician({ installId, deviceId }) {
  const technician = await createTestAccount(context, { displayName: 'Noor Newcomer' });
  await reassignInstall(context, installId, technician.id);
  const accessToken = createAccessToken(context, technician);
  return createPhone({ url: server.url, accessToken, installId, deviceId });
}

async function createReassignedInstall() {
  const scenario = await createSubmittedInstall(server);
  await reassignToNewTechnician(scenario);
  await postDecision(office, scenario.installId, { decision: 'approve' });
  return scenario;
}

async function createReleasedInstall() {
  const scenario = await createSubmittedInstall(server);
  const { installId, serial } = scenario;
  await postDecision(office, installId, { decision: 'approve' });
  await office.postForm(`/registry/${serial}`, { installId });
  return scenario;
}

test('the report credits the technician who did the work before a reassignment', async () => {
  const { installId, technician } = await createReassignedInstall();

  const text = await readReportText(office, installId);

  assert.ok(text.includes(`Technician ${technician.displayName} Site contact`), text);
});

test('the report has nothing of a return before the approval', async () => {
  const { installId, deviceId, phone, uploads } = await createSubmittedInstall(server);
  const flag = { [`flag:${deviceId}:setpoint`]: 'Careless' };
  await postDecision(office, installId, { decision: 'return', comment: 'Sloppy work', ...flag });
  await phone.submit(uploads).expect(200);
  await postDecision(office, installId, { decision: 'approve' });

  assert.doesNotMatch(await readReportText(office, installId), /Sloppy|Careless|Returned/);
});

test('the report shows a device as approved, and notes the later release of its serial', async () => {
  const { installId } = await createReleasedInstall();

  const text = await readReportText(office, installId);

  assert.match(
    text,
    /Commissioned Platform ID \S+ Serial released on \d+ \w+ \d{4}, after approval/,
  );
});

test('the export credits the technician who did the work before a reassignment', async () => {
  const { installId, technician } = await createReassignedInstall();

  const row = await readExportRow(office, 'devices', installId);

  assert.deepEqual([row['Technician email'], row['Other technicians']], [technician.email, '']);
});

test('the export lists the technician with the smaller share of the work apart', async () => {
  const scenario = await createCompleteInstall(server);
  const phone = await reassignToNewTechnician(scenario);
  await phone.uploadPhoto({ mediaId: randomUUID() }).expect(200);

  const row = await readExportRow(office, 'installs', scenario.installId);

  assert.deepEqual(
    [row['Technician email'], row['Other technicians']],
    [scenario.technician.email, 'Noor Newcomer'],
  );
});

test('the export names the assignee of an install that nobody has worked on', async () => {
  const scenario = await createAssignedInstall(server);
  await reassignToNewTechnician(scenario);

  const row = await readExportRow(office, 'installs', scenario.installId);

  assert.equal(row.Technician, 'Noor Newcomer');
});

test('the export takes the technician from the audit trail when the work has no author', async () => {
  const { installId, technician } = await createReassignedInstall();
  await context.pool.query('UPDATE answers SET author_id = NULL WHERE install_id = $1', [
    installId,
  ]);
  await context.pool.query('UPDATE media SET author_id = NULL WHERE install_id = $1', [installId]);

  const row = await readExportRow(office, 'devices', installId);

  assert.equal(row['Technician email'], technician.email);
});

test('a device of an approved install stays commissioned when its serial is released', async () => {
  const { phone, serial } = await createReleasedInstall();

  const [device] = (await phone.readBundle()).devices;

  assert.deepEqual([device.commissionState, device.serial], ['commissioned', serial]);
});

test('a serial that is released after approval can be commissioned elsewhere', async () => {
  const { serial } = await createReleasedInstall();

  const { phone } = await createAnsweredInstall(server, serial);

  assert.equal((await phone.commission(serial)).status, 200);
});

test('the export keeps a device whose serial was released after approval, with the time', async () => {
  const { installId, serial } = await createReleasedInstall();

  const row = await readExportRow(office, 'devices', installId);

  assert.ok(row.Serial.endsWith(serial));
  assert.match(row['Serial released at (UTC)'], /^\d{4}-\d\d-\d\d /);
});
