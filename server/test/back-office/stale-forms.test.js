import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { findSite, insertSite } from '../../src/features/sites/queries.js';
import { addCalendarDays, getToday } from '../../src/infrastructure/calendar.js';
import { createTestAccount } from '../support/factories.js';
import { startOfficeServer } from '../support/office-client.js';
import { createPlannedInstall, readHiddenValue } from '../support/rollout.js';

const server = await startOfficeServer();
after(server.close);
const { context, office } = server;

/** Opens a form, and returns a function that later posts it with some fields changed. */
async function openForm(path) {
  const shownValues = readHiddenValue(await office.readPage(path), 'shownValues');
  const values = Object.fromEntries(
    Object.entries(JSON.parse(shownValues)).map(([name, value]) => [name, value ?? '']),
  );
  return (changes) => office.postForm(path, { ...values, ...changes, shownValues });
}

async function openSiteForm() {
  const site = await insertSite(context.pool, {
    name: randomUUID(),
    addressLine: '9 Pine St',
    city: 'Kent',
    contactName: 'Lee',
  });
  return { siteId: site.id, postForm: await openForm(`/sites/${site.id}/edit`) };
}

test('keeps the first save of a site when a stale form is saved', async () => {
  const { siteId, postForm } = await openSiteForm();
  await postForm({ accessNotes: 'Ring twice' });

  const response = await postForm({ contactName: 'Kim' });

  assert.equal(response.status, 409);
  assert.equal((await findSite(context.pool, siteId)).accessNotes, 'Ring twice');
});

test('shows a stale form again with both people’s changes', async () => {
  const { postForm } = await openSiteForm();
  await postForm({ accessNotes: 'Ring twice' });

  const { text } = await postForm({ contactName: 'Kim' });

  assert.match(text, /value="Kim"[^]*>Ring twice<\/textarea>/);
});

test('shows the other value of a field that both people changed', async () => {
  const { postForm } = await openSiteForm();
  await postForm({ accessNotes: 'Ring twice' });

  const { text } = await postForm({ accessNotes: 'Knock' });

  assert.match(text, />Knock<\/textarea>\s*<p[^>]*>Someone else saved “Ring twice”/);
});

test('does not treat one save that is posted twice as a conflict', async () => {
  const { postForm } = await openSiteForm();
  await postForm({ accessNotes: 'Ring twice' });

  assert.equal((await postForm({ accessNotes: 'Ring twice' })).status, 303);
});

const getDate = (dayOffset) => addCalendarDays(getToday(), dayOffset);
const createAccountId = async () => (await createTestAccount(context)).id;

for (const [description, createPath, firstChanges, secondChanges] of [
  [
    'account',
    async () => `/accounts/${await createAccountId()}/edit`,
    { firm: 'Sound' },
    { displayName: 'Sam R' },
  ],
  [
    'role',
    async () => `/accounts/${await createAccountId()}/role`,
    { role: 'reviewer' },
    { role: 'admin' },
  ],
  [
    'date',
    async () => `/installs/${await createPlannedInstall(context)}/reschedule`,
    { scheduledDate: getDate(5) },
    { scheduledDate: getDate(6) },
  ],
  [
    'technician',
    async () => `/installs/${await createPlannedInstall(context)}/reassign`,
    { technicianId: await createAccountId() },
    { technicianId: await createAccountId() },
  ],
]) {
  test(`rejects a stale ${description} form`, async () => {
    const postForm = await openForm(await createPath());
    await postForm(firstChanges);

    assert.match((await postForm(secondChanges)).text, /Someone else changed this/);
  });
}

test('does not let Back restore old values beside the current shown ones', async () => {
  const { id: technicianId } = await createTestAccount(context);
  const installPath = `/installs/${await createPlannedInstall(context, { technicianId })}`;
  const accountPath = `/accounts/${technicianId}`;

  for (const path of [
    `${installPath}/reschedule`,
    `${installPath}/reassign`,
    accountPath,
    `${accountPath}/edit`,
  ]) {
    const forms = (await office.readPage(path)).match(/<form.*?<\/form>/gs);
    const editForm = forms.find((form) => form.includes('name="shownValues"'));
    assert.match(editForm, /^<form [^>]*autocomplete="off"/, path);
  }
});
