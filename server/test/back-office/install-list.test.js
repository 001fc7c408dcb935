import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listInstalls } from '../../src/features/installs/list-queries.js';
import { addCalendarDays, getToday } from '../../src/infrastructure/calendar.js';
import { PAGE_SIZE } from '../../src/infrastructure/database/pagination.js';
import { createTestAccount } from '../support/factories.js';
import { createOfficeClient, startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall, readRowTitles } from '../support/rollout.js';
import { PASSWORD } from '../support/sign-in.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

const maya = await createTestAccount(context, { displayName: 'Maya', firm: 'Sound' });
const cole = await createTestAccount(context, { displayName: 'Cole', firm: 'Tri-County' });
for (const fields of [
  { siteName: 'Approved', technicianId: maya.id, dayOffset: -9, status: 'approved' },
  { siteName: 'Returned', technicianId: maya.id, dayOffset: -5, status: 'returned' },
  { siteName: 'Submitted', technicianId: cole.id, dayOffset: -4, status: 'submitted' },
  { siteName: 'Cancelled', technicianId: cole.id, dayOffset: -3, cancellationReason: 'Closed' },
  { siteName: 'Late', technicianId: cole.id, dayOffset: -2 },
  { siteName: 'Now', technicianId: maya.id, dayOffset: 0, status: 'in_progress' },
  { siteName: 'Café Soon', dayOffset: 3 },
]) {
  await createPlannedInstall(context, fields);
}

const getDate = (dayOffset) => addCalendarDays(getToday(), dayOffset);

for (const [description, query, expectedTitles] of [
  ['what is due by default', '', ['Returned', 'Late', 'Now', 'Café Soon']],
  ['today', 'view=today', ['Now']],
  ['overdue', 'view=overdue', ['Late']],
  ['unassigned', 'view=unassigned', ['Café Soon']],
  ['cancelled', 'view=cancelled', ['Cancelled']],
  ['a status without cancelled installs', 'status=assigned', ['Late', 'Café Soon']],
  ['a date range', `from=${getDate(-2)}&to=${getDate(0)}`, ['Now', 'Late']],
  ['one technician', `view=due&technicianId=${maya.id}`, ['Returned', 'Now']],
  ['one firm', 'firm=Tri-County', ['Late', 'Cancelled', 'Submitted']],
  ['a search in every status', 'search=approved', ['Approved']],
  ['a search without accents', 'search=cafe', ['Café Soon']],
  ['in site order', 'sort=site', ['Café Soon', 'Late', 'Now', 'Returned']],
  ['latest first', 'sort=date&direction=descending', ['Café Soon', 'Now', 'Late', 'Returned']],
  ['in technician order', 'sort=technician', ['Café Soon', 'Late', 'Returned', 'Now']],
]) {
  test(`lists ${description}`, async () => {
    assert.deepEqual(readRowTitles(await office.readPage(`/installs?${query}`)), expectedTitles);
  });
}

test('counts each tab under the filters', async () => {
  const html = await office.readPage('/installs?firm=Tri-County');

  const counts = [...html.matchAll(/>([\w ]+) <span class="tab-count">(\d+)/g)].map(
    ([, label, count]) => [label, Number(count)],
  );
  const { Due, Today, Cancelled, All } = Object.fromEntries(counts);
  assert.deepEqual({ Due, Today, Cancelled, All }, { Due: 1, Today: 0, Cancelled: 1, All: 3 });
});

test('exports the installs that match the filters', async () => {
  const csv = await office.readPage('/exports/installs.csv?view=due&firm=Sound');

  assert.deepEqual(
    csv
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',')[0]),
    ['"Returned"', '"Now"'],
  );
});

test('takes today from the time zone that the browser gave at sign-in', async () => {
  // One of two zones that are 26 hours apart always has another date than the server.
  const timeZone = ['Pacific/Kiritimati', 'Etc/GMT+12'].find(
    (name) => getToday(name) !== getToday(),
  );
  const client = createOfficeClient(server.url);
  await client.postForm('/sign-in', { email: office.account.email, password: PASSWORD, timeZone });

  assert.deepEqual(readRowTitles(await client.readPage('/installs?view=today')), []);
});

test('pages through unassigned and assigned installs in technician order', async () => {
  const dayOffsets = Array.from({ length: PAGE_SIZE - 5 }, (_, index) => 100 + index);
  const expectedIds = [];
  for (const technicianId of [undefined, cole.id, maya.id]) {
    for (const dayOffset of dayOffsets) {
      expectedIds.push(await createPlannedInstall(context, { technicianId, dayOffset }));
    }
  }
  const ids = [];
  let page = {};
  do {
    const query = { sort: 'technician', from: getDate(100), after: page.nextCursor };
    page = await listInstalls(context.pool, query);
    ids.push(...page.rows.map(({ id }) => id));
  } while (page.nextCursor);

  assert.deepEqual(ids, expectedIds);
});
