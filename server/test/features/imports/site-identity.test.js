import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runImport } from '../../../src/features/imports/service.js';
import { findSite } from '../../../src/features/sites/queries.js';
import { createSite } from '../../../src/features/sites/service.js';
import { createTestContext } from '../../support/environment.js';
import { insertFileTemplate } from '../../support/file-fixtures.js';
import { createScheduleRow, formatCsv } from '../../support/spreadsheets.js';

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);

const importRows = (...rows) =>
  runImport(context, { kind: 'installs', fileName: 'a.csv', content: formatCsv(rows) });

async function importSite(row) {
  return findSite(context.pool, (await importRows(row)).rows[0].site.id);
}

for (const [description, firstCells, secondCells] of [
  ['another apostrophe', { Site: "Rio's Pizza" }, { Site: 'Rio’s Pizza' }],
  ['other case, accents and spacing', { Site: 'Café Del Mar' }, { Site: 'CAFE  DELMAR' }],
  ['its store number formatted as a number', { 'Store #': '4410' }, { 'Store #': '4,410.00' }],
  ['full stops in its state', { State: 'NY' }, { State: 'N.Y.' }],
  ['its state spelled out', { State: 'OR' }, { State: 'Oregon' }],
  ['a state that it lacked', {}, { State: 'OR' }],
  [
    'its store number and a new name',
    { 'Store #': '0042' },
    { 'Store #': '42', Site: 'Rebranded' },
  ],
]) {
  test(`recognizes a site with ${description}`, async () => {
    const row = createScheduleRow(firstCells);
    const site = await importSite(row);

    assert.equal((await importSite({ ...row, ...secondCells })).id, site.id);
  });
}

for (const [description, firstCells, secondCells] of [
  ['states', { State: 'OR' }, { State: 'ME' }],
  ['postal codes', { ZIP: '97204' }, { ZIP: '04101' }],
  ['store numbers', { 'Store #': '7' }, { 'Store #': '8' }],
  ['customers that share a store number', { 'Store #': '12' }, createScheduleRow()],
]) {
  test(`creates two sites for two ${description}`, async () => {
    const row = createScheduleRow(firstCells);

    const { rows } = await importRows(row, { ...row, ...secondCells });

    assert.equal(new Set(rows.map(({ site }) => site.id)).size, 2);
  });
}

test('gives a site that has no state to only one of two states', async () => {
  const row = createScheduleRow();
  await importRows(row);

  const { rows } = await importRows({ ...row, State: 'OR' }, { ...row, State: 'ME' });

  assert.deepEqual(
    rows.map(({ isNewSite }) => isNewSite),
    [false, true],
  );
});

test('rejects a row that fits two sites', async () => {
  const row = createScheduleRow();
  await importRows({ ...row, State: 'OR' }, { ...row, State: 'ME' });

  assert.match((await importRows(row)).errors[0].message, /Several sites fit/);
});

test('rejects one store number at two addresses of a file', async () => {
  const row = createScheduleRow({ 'Store #': '9' });

  const { errors } = await importRows(row, { ...row, Address: '2 Elm St', Date: '2027-03-16' });

  assert.match(errors[0].message, /same store number at another address/);
});

test('applies a changed contact', async () => {
  const row = createScheduleRow();
  await importRows(row);

  assert.equal((await importSite({ ...row, 'Contact name': 'Lee Park' })).contactName, 'Lee Park');
});

test('keeps a contact that the office corrected', async () => {
  const row = createScheduleRow();
  const { id } = await importSite(row);
  await context.pool.query("UPDATE sites SET contact_name = 'Lee Park' WHERE id = $1", [id]);

  assert.equal((await importSite(row)).contactName, 'Lee Park');
});

test('erases nothing for an empty cell', async () => {
  const row = createScheduleRow({ 'Access notes': 'Use the dock.' });
  await importRows(row);

  assert.equal((await importSite({ ...row, 'Access notes': '' })).accessNotes, 'Use the dock.');
});

test('reads the phone number n/a as empty', async () => {
  assert.equal((await importSite(createScheduleRow({ Phone: 'n/a' }))).contactPhone, null);
});

test('the site form rejects another spelling of an existing site', async () => {
  const { id: _id, ...site } = await importSite(createScheduleRow({ Site: "Léo's" }));

  await assert.rejects(createSite(context, { ...site, name: 'leo’s' }), { code: 'site_exists' });
});

test('the site form accepts the same address in another state', async () => {
  const { id: _id, ...site } = await importSite(createScheduleRow({ State: 'OR' }));

  assert.equal((await createSite(context, { ...site, state: 'ME' })).state, 'ME');
});

test('restores the leading zero of a ZIP code', async () => {
  const site = await importSite(createScheduleRow({ State: 'Maine', ZIP: '4101' }));

  assert.equal(site.postalCode, '04101');
});

test('keeps a four-digit postal code of another country', async () => {
  const site = await importSite(createScheduleRow({ State: 'NSW', Postcode: '2000' }));

  assert.equal(site.postalCode, '2000');
});
