import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findInstall } from '../../src/features/installs/queries.js';
import { runMaintenance } from '../../src/features/maintenance/service.js';
import { addCalendarDays, getToday } from '../../src/infrastructure/calendar.js';
import { PAGE_SIZE } from '../../src/infrastructure/database/pagination.js';
import { createTestAccount } from '../support/factories.js';
import { signInToOffice, startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall, previewBulkChange } from '../support/rollout.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

const WEEK_LATER = { moveMode: 'days', dayCount: '7' };
const getDate = (dayOffset) => addCalendarDays(getToday(), dayOffset);

/** Creates installs for a new technician. `getPath` selects all of them for an action. */
async function createInstalls(...fieldSets) {
  const { id: technicianId } = await createTestAccount(context);
  const ids = [];
  for (const fields of fieldSets)
    ids.push(await createPlannedInstall(context, { technicianId, ...fields }));
  return {
    ids,
    getPath: (action) =>
      `/installs/bulk?action=${action}&isAllSelected=on&technicianId=${technicianId}`,
  };
}

const previewChange = (path, fields) => previewBulkChange(office, path, fields);

async function applyChange(path, fields) {
  const { confirmChange } = await previewChange(path, fields);
  return confirmChange();
}

function readField(ids, name) {
  return Promise.all(ids.map(async (id) => (await findInstall(context.pool, id))[name]));
}

test('changes nothing in a preview', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 });

  await previewChange(getPath('move'), WEEK_LATER);

  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(1)]);
});

test('moves all that match, beyond the first page', async () => {
  const { ids, getPath } = await createInstalls(...Array(PAGE_SIZE + 1).fill({ dayOffset: 1 }));

  await applyChange(getPath('move'), WEEK_LATER);

  assert.deepEqual(new Set(await readField(ids, 'scheduledDate')), new Set([getDate(8)]));
});

test('moves only the selected rows', async () => {
  const { ids } = await createInstalls({ dayOffset: 1 }, { dayOffset: 2 });

  await applyChange(`/installs/bulk?action=move&installId=${ids[1]}`, {
    moveMode: 'date',
    scheduledDate: getDate(20),
  });

  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(1), getDate(20)]);
});

test('moves once when the confirmation is posted twice', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 });
  const { confirmChange } = await previewChange(getPath('move'), WEEK_LATER);

  await Promise.all([confirmChange(), confirmChange()]);

  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(8)]);
});

test('changes none when one install changed after the preview', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 }, { dayOffset: 1 });
  ids.sort();
  const { confirmChange } = await previewChange(getPath('move'), WEEK_LATER);
  await office.postForm(`/installs/${ids[1]}/reschedule`, { scheduledDate: getDate(3) });

  const response = await confirmChange();

  assert.match(response.text, /changed after your preview/);
  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(1), getDate(3)]);
});

test('reassigns, and leaves an approved install', async () => {
  const { ids, getPath } = await createInstalls({}, { status: 'approved' });
  const { id: technicianId } = await createTestAccount(context);

  await applyChange(getPath('reassign'), { technicianId });

  assert.deepEqual(
    (await readField(ids, 'technicianId')).map((id) => id === technicianId),
    [true, false],
  );
});

test('cancels, and leaves an install that awaits review', async () => {
  const { ids, getPath } = await createInstalls({}, { status: 'submitted' });

  await applyChange(getPath('cancel'), { reason: 'Contract ended' });

  assert.deepEqual((await readField(ids, 'cancelledAt')).map(Boolean), [true, false]);
});

test('undoes cancellations', async () => {
  const { ids, getPath } = await createInstalls({ cancellationReason: 'Closed' });

  await applyChange(getPath('restore'), {});

  assert.deepEqual(await readField(ids, 'cancelledAt'), [null]);
});

test('rejects a move to a mistyped year', async () => {
  const { getPath } = await createInstalls({});

  const response = await office.postForm(getPath('move'), {
    moveMode: 'date',
    scheduledDate: '2007-03-04',
  });

  assert.match(response.text, /Check the year/);
});

test('a confirmed preview says that its change is made', async () => {
  const { getPath } = await createInstalls({});
  const { path, confirmChange } = await previewChange(getPath('move'), WEEK_LATER);
  await confirmChange();

  assert.match(await office.readPage(path), /already made[^]*1 install moved/);
});

test('Back on a preview opens the form with its values', async () => {
  const { getPath } = await createInstalls({});
  const { path } = await previewChange(getPath('cancel'), { reason: 'Contract ended' });

  assert.match(await office.readPage(`${path}/edit`), />Contract ended<\/textarea>/);
});

test('a preview whose technician was deactivated since shows the form with that error', async () => {
  const { getPath } = await createInstalls({});
  const { id: technicianId } = await createTestAccount(context);
  const { confirmChange } = await previewChange(getPath('reassign'), { technicianId });
  await context.pool.query('UPDATE accounts SET is_active = false WHERE id = $1', [technicianId]);

  assert.match((await confirmChange()).text, /id="technicianId-error"/);
});

test('another account cannot open a preview', async () => {
  const { getPath } = await createInstalls({});
  const { path } = await previewChange(getPath('move'), WEEK_LATER);
  const reviewer = await signInToOffice(server);

  const response = await reviewer.getPage(path).expect(410);

  assert.match(response.text, /only for the person who made it/);
});

test('maintenance deletes a preview after a day', async () => {
  const { getPath } = await createInstalls({});
  const { path } = await previewChange(getPath('move'), WEEK_LATER);
  await context.pool.query("UPDATE bulk_previews SET created_at = now() - interval '25 hours'");

  await runMaintenance(context);

  assert.equal((await office.getPage(path)).status, 410);
});

test('an edited preview shows the edit at its earlier URL', async () => {
  const { getPath } = await createInstalls({});
  const { path } = await previewChange(getPath('cancel'), { reason: 'Contract ended' });

  await previewChange(getPath('cancel'), { reason: 'Store closed' });

  assert.match(await office.readPage(path), /Reason: Store closed/);
});

test('changes nothing when a page from before the edit is confirmed', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 });
  const { confirmChange } = await previewChange(getPath('move'), WEEK_LATER);
  await previewChange(getPath('move'), { ...WEEK_LATER, dayCount: '14' });

  const response = await confirmChange();

  assert.match(response.text, /You edited this change/);
  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(1)]);
});

test('makes the same change again after its preview was confirmed', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 });
  await applyChange(getPath('move'), WEEK_LATER);

  await applyChange(getPath('move'), WEEK_LATER);

  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(15)]);
});
