import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findInstall } from '../../src/features/installs/queries.js';
import { getToday } from '../../src/infrastructure/calendar.js';
import { startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall } from '../support/rollout.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

async function postSecondInstall(installId, fields) {
  const { siteId } = await findInstall(context.pool, installId);
  return office.postForm(`/installs/new/${siteId}`, {
    technicianId: 'none',
    scheduledDate: getToday(),
    ...fields,
  });
}

test('asks before it creates a second open install at a site', async () => {
  const response = await postSecondInstall(await createPlannedInstall(context));

  assert.equal(response.status, 409);
  assert.match(response.text, /name="isDuplicateConfirmed"/);
});

test('creates a second open install once that is confirmed', async () => {
  const response = await postSecondInstall(await createPlannedInstall(context), {
    isDuplicateConfirmed: 'on',
  });

  assert.equal(response.status, 303);
});

for (const fields of [{ status: 'approved' }, { cancellationReason: 'Closed' }]) {
  test(`does not ask when the site’s other install has ${JSON.stringify(fields)}`, async () => {
    const response = await postSecondInstall(await createPlannedInstall(context, fields));

    assert.equal(response.status, 303);
  });
}

for (const path of ['', '/review', '/reassign', '/reschedule', '/cancel']) {
  test(`shows "${path}" of an unassigned install without a missing name`, async () => {
    const html = await office.readPage(`/installs/${await createPlannedInstall(context)}${path}`);

    assert.doesNotMatch(html.replace(/<[^>]*>/g, ''), /null|undefined/);
  });
}

test('takes an install off its technician’s phone when it is unassigned', async () => {
  const { installId, phone } = await createAssignedInstall(server);

  await office.postForm(`/installs/${installId}/reassign`, { technicianId: 'none' });

  assert.deepEqual((await phone.send('get', '/installs')).body.installs, []);
});

test('assigns an unassigned install', async () => {
  const { technician, phone } = await createAssignedInstall(server);
  const installId = await createPlannedInstall(context);

  await office.postForm(`/installs/${installId}/reassign`, { technicianId: technician.id });

  assert.equal((await phone.send('get', '/installs')).body.installs.length, 2);
});

test('rejects a date whose year is mistyped', async () => {
  const installId = await createPlannedInstall(context);

  const response = await office.postForm(`/installs/${installId}/reschedule`, {
    scheduledDate: '2007-03-04',
  });

  assert.match(response.text, /id="scheduledDate-error">Check the year/);
});

test('says so when the new date is the present one', async () => {
  const installId = await createPlannedInstall(context, { dayOffset: 0 });

  await office.postForm(`/installs/${installId}/reschedule`, { scheduledDate: getToday() });

  assert.match(await office.readPage(`/installs/${installId}`), /Nothing changed/);
});

async function createEarlyDeparture(siteName) {
  const installId = await createPlannedInstall(context, { siteName });
  await context.pool.query(
    `INSERT INTO incidents (install_id, id, kind, reason, note, updated_at, author_id, recorded_at)
     VALUES ($1, gen_random_uuid(), 'early_departure', 'no_access', 'Roof locked', now(), $2, now())`,
    [installId, office.account.id],
  );
  return installId;
}

test('lists a visit that ended early with its reason and note', async () => {
  await createEarlyDeparture('Locked Deli');

  assert.match(
    await office.readPage('/installs?view=endedEarly'),
    /No access\.<\/span> Roof locked/,
  );
});

test('stops listing a visit that ended early once it is rescheduled', async () => {
  const installId = await createEarlyDeparture('Rebooked Deli');

  await office.postForm(`/installs/${installId}/reschedule`, { scheduledDate: getToday() });

  assert.doesNotMatch(await office.readPage('/installs?view=endedEarly'), /Rebooked Deli/);
});

test('does not list an early departure that arrives after the visit was rescheduled', async () => {
  const installId = await createEarlyDeparture('Offline Deli');
  await office.postForm(`/installs/${installId}/reschedule`, { scheduledDate: getToday() });

  await context.pool.query('UPDATE incidents SET received_at = now() WHERE install_id = $1', [
    installId,
  ]);

  assert.doesNotMatch(await office.readPage('/installs?view=endedEarly'), /Offline Deli/);
});
