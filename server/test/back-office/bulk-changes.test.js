import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findInstall } from '../../src/features/installs/queries.js';
import { addCalendarDays, getToday } from '../../src/infrastructure/calendar.js';
import { PAGE_SIZE } from '../../src/infrastructure/database/pagination.js';
import { createTestAccount } from '../support/factories.js';
import { postFormTwice, startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall, readHiddenValue } from '../support/rollout.js';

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

/** Previews a change, and returns the fields that confirm it. */
async function previewChange(path, fields) {
  const { text } = await office.postForm(path, fields);
  return { ...fields, previewedInstalls: readHiddenValue(text, 'previewedInstalls') };
}

async function applyChange(path, fields) {
  return office.postForm(path, await previewChange(path, fields));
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

  await postFormTwice(office, getPath('move'), await previewChange(getPath('move'), WEEK_LATER));

  assert.deepEqual(await readField(ids, 'scheduledDate'), [getDate(8)]);
});

test('changes none when one install changed after the preview', async () => {
  const { ids, getPath } = await createInstalls({ dayOffset: 1 }, { dayOffset: 1 });
  ids.sort();
  const confirmation = await previewChange(getPath('move'), WEEK_LATER);
  await office.postForm(`/installs/${ids[1]}/reschedule`, { scheduledDate: getDate(3) });

  const response = await office.postForm(getPath('move'), confirmation);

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
