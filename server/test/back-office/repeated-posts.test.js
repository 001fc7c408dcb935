import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getToday } from '../../src/infrastructure/calendar.js';
import { createTestAccount } from '../support/factories.js';
import { postFormTwice, readFieldValue, startOfficeServer } from '../support/office-client.js';
import { createAssignedInstall, createSubmittedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

const getStatuses = (responses) => responses.map(({ status }) => status).sort();

test('creates one install from a form that is posted twice', async () => {
  const { phone, technician } = await createAssignedInstall(server);
  const { siteId } = (await phone.readBundle()).install;

  await postFormTwice(server.office, `/installs/new/${siteId}`, {
    technicianId: technician.id,
    scheduledDate: getToday(),
    isDuplicateConfirmed: 'on',
  });

  const { installs } = (await phone.send('get', '/installs').expect(200)).body;
  assert.deepEqual(
    installs.map(({ scheduledDate }) => scheduledDate),
    ['2027-01-11', getToday()].sort(),
  );
});

test('adds one device from a form that is posted twice', async () => {
  const { phone, installId } = await createAssignedInstall(server);

  await postFormTwice(server.office, `/installs/${installId}/devices/new`, {
    equipmentType: 'gateway',
    label: 'Closet',
  });

  assert.equal((await phone.readBundle()).devices.length, 2);
});

test('applies a form that is posted again with other values', async () => {
  const { phone, installId } = await createAssignedInstall(server);
  const path = `/installs/${installId}/reschedule`;
  const _formId = readFieldValue(await server.office.readPage(path), '_formId');
  await server.office.postForm(path, { _formId, scheduledDate: '2027-03-04' });

  await server.office.postForm(path, { _formId, scheduledDate: '2027-03-05' });

  assert.equal((await phone.readBundle()).install.scheduledDate, '2027-03-05');
});

test('does not report a reviewer’s own repeated approval as a conflict', async () => {
  const path = `/installs/${(await createSubmittedInstall(server)).installId}/review`;
  const submittedAt = readFieldValue(await server.office.readPage(path), 'submittedAt');

  const responses = await postFormTwice(server.office, path, { submittedAt, decision: 'approve' });

  assert.deepEqual(getStatuses(responses), [303, 303]);
});

test('creates one site from a form that is posted twice', async () => {
  const fields = { name: randomUUID(), addressLine: '1 Main St', city: 'Kent', contactName: 'Lee' };

  const responses = await postFormTwice(server.office, '/sites/new', fields);

  assert.deepEqual(getStatuses(responses), [303, 409]);
});

test('keeps one link when two are created at once', async () => {
  const { id } = await createTestAccount(server.context);

  const responses = await postFormTwice(server.office, `/accounts/${id}/link`);

  const { rowCount } = await server.context.pool.query(
    'SELECT FROM account_links WHERE account_id = $1',
    [id],
  );
  assert.deepEqual([getStatuses(responses), rowCount], [[303, 303], 1]);
});
