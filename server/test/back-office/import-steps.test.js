import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { runMaintenance } from '../../src/features/maintenance/service.js';
import { createTestAccount } from '../support/factories.js';
import { insertFileTemplate } from '../support/file-fixtures.js';
import { previewUpload } from '../support/import-preview.js';
import { createOfficeClient, signInToOffice, startOfficeServer } from '../support/office-client.js';
import { createScheduleRow, formatCsv } from '../support/spreadsheets.js';

const server = await startOfficeServer();
after(server.close);
const { office, context } = server;
await insertFileTemplate(context);

const uploadRows = (kind, rows) => previewUpload(office, kind, formatCsv(rows));

async function importRows(kind, rows) {
  const { confirmImport } = await uploadRows(kind, rows);
  assert.equal((await confirmImport()).status, 303);
}

function createRowWithHeader(header) {
  const { Site, ...cells } = createScheduleRow();
  return { [header]: Site, ...cells };
}

const createPerson = (cells) => ({
  Name: 'Jo Park',
  Email: `${randomUUID()}@example.com`,
  ...cells,
});

async function downloadLinks() {
  const { text } = await office.getPage('/imports/accounts/links.csv').expect(200);
  return Papa.parse(text.trim(), { header: true }).data;
}

test('previews a file once its unknown header is matched', async () => {
  const { text, matchColumns } = await uploadRows('installs', [createRowWithHeader('Restaurant')]);
  assert.match(text, /no column named “Site”[^]*Match columns/);

  const response = await matchColumns({ column0: 'name' });

  assert.match(response.text, /1 install to add/);
});

test('remembers a matched header for the next file', async () => {
  const { matchColumns } = await uploadRows('installs', [createRowWithHeader('Outlet')]);
  await matchColumns({ column0: 'name' });

  const { text } = await uploadRows('installs', [createRowWithHeader('OUTLET')]);

  assert.match(text, /1 install to add/);
});

test('still reads a required column alone after another file left it out', async () => {
  const { matchColumns } = await uploadRows('installs', [
    createScheduleRow({ 'Install date': '2027-04-01' }),
  ]);
  assert.match((await matchColumns({ column4: '' })).text, /1 install to add/);

  const { text } = await uploadRows('installs', [createScheduleRow()]);

  assert.match(text, /1 install to add/);
});

test('imports dates in the order that the planner chose', async () => {
  const row = createScheduleRow({ Date: '03/04/2027' });
  const { text, chooseOptions } = await uploadRows('installs', [row]);
  assert.match(text, /Which day is 03\/04\/2027\?/);

  const { confirmImport } = await chooseOptions({ dateOrder: 'dmy' });
  await confirmImport();

  const { rows } = await context.pool.query(
    'SELECT scheduled_date FROM installs JOIN sites ON sites.id = site_id WHERE name = $1',
    [row.Site],
  );
  assert.deepEqual(rows, [{ scheduled_date: '2027-04-03' }]);
});

test('sorts the preview into refused, changed, new and unchanged rows', async () => {
  const [moved, unchanged] = [createScheduleRow(), createScheduleRow()];
  await importRows('installs', [moved, unchanged]);
  const invalid = createScheduleRow({ Date: 'soon' });
  const rows = [unchanged, createScheduleRow(), { ...moved, Date: '2027-03-22' }, invalid];
  const { chooseOptions } = await uploadRows('installs', rows);

  const { text } = await chooseOptions({ skipInvalid: 'true' });

  assert.match(text, /Refused[^]*“soon”[^]*Changed[^]*15[^<]*→[^]*New site[^]*Unchanged/);
});

test('shows a new preview when Lineset changed before the confirmation', async () => {
  const row = createScheduleRow();
  const { confirmImport } = await uploadRows('installs', [row]);
  await importRows('installs', [{ ...row, Date: '2027-03-22' }]);

  const response = await confirmImport();

  assert.equal(response.status, 409);
  assert.match(response.text, /something changed in Lineset[^]*1 install to update/);
});

test('lets each imported person choose a password through the downloaded link', async () => {
  const people = [createPerson({ Role: 'Reviewer' }), createPerson({ Role: 'Admin' })];
  await importRows('accounts', people);

  for (const { Email, 'Invitation link': link } of await downloadLinks()) {
    const password = 'a brand new password';
    const client = createOfficeClient(server.url);
    await client.postForm(link.split('/office')[1], { password, confirmation: password });
    await client.signIn(Email, password);
    assert.equal(await client.isSignedIn(), true);
  }
  assert.equal((await downloadLinks()).length, 2);
});

test('keeps a working invitation when the file is imported again', async () => {
  const person = createPerson();
  await importRows('accounts', [person]);

  assert.match((await uploadRows('accounts', [person])).text, /Nothing changes/);
});

test('renews an expired invitation', async () => {
  const person = createPerson();
  await importRows('accounts', [person]);
  const [firstLink] = await downloadLinks();
  await context.pool.query('UPDATE account_links SET expires_at = now()');

  await importRows('accounts', [person]);

  assert.notEqual((await downloadLinks())[0]['Invitation link'], firstLink['Invitation link']);
});

test('corrects the firm of an existing account', async () => {
  const { id, email } = await createTestAccount(context, { password: 'a password of a test' });

  await importRows('accounts', [createPerson({ Email: email, Firm: 'Cascade Mechanical' })]);

  assert.match(await office.readPage(`/accounts/${id}`), /Cascade Mechanical/);
});

test('does not offer earlier links again after an import that creates none', async () => {
  const person = createPerson();
  await importRows('accounts', [person]);
  const { confirmImport } = await uploadRows('accounts', [{ ...person, Name: 'Jo Parker' }]);

  assert.equal((await confirmImport()).headers.location, '/office/accounts');
});

test('previews a firm as other accounts spell it', async () => {
  await createTestAccount(context, { firm: 'Climatización Peña' });

  const { text } = await uploadRows('accounts', [createPerson({ Firm: 'CLIMATIZACION PENA' })]);

  assert.match(text, /<td>Climatización Peña<\/td>/);
});

test('previews a new firm with the spelling of its first row', async () => {
  const people = [createPerson({ Firm: 'Polar Air' }), createPerson({ Firm: 'polar air' })];

  const { text } = await uploadRows('accounts', people);

  assert.deepEqual(text.match(/(?<=<td>)polar air/gi), ['Polar Air', 'Polar Air']);
});

test('refuses to change a role', async () => {
  const { email } = await createTestAccount(context);

  const { text } = await uploadRows('accounts', [createPerson({ Email: email, Role: 'Admin' })]);

  assert.match(text, /1 row refused[^]*role is technician/);
});

test('keeps a reviewer out of the account import', async () => {
  const reviewer = await signInToOffice(server);

  assert.equal((await reviewer.getPage('/imports/accounts')).status, 403);
});

test('keeps links that were not downloaded when another file is imported', async () => {
  const people = [createPerson(), createPerson()];

  for (const person of people) await importRows('accounts', [person]);

  const emails = (await downloadLinks()).map(({ Email }) => Email);
  assert.deepEqual(
    emails.slice(-2),
    people.map(({ Email }) => Email),
  );
});

test('stores no readable invitation link in the database', async () => {
  await importRows('accounts', [createPerson()]);
  const token = new URL((await downloadLinks()).at(-1)['Invitation link']).searchParams.get(
    'token',
  );

  const { rows } = await context.pool.query('SELECT sess FROM office_sessions');

  assert.equal(JSON.stringify(rows).includes(token), false);
});

test('keeps the chosen columns of a form from an earlier session', async () => {
  const { path } = await uploadRows('installs', [createScheduleRow()]);
  const form = { _csrf: 'earlier', _pageUrl: `/office${path}`, column3: 'accessNotes' };

  await office.postForm(`${path}/columns`, form);

  assert.match(await office.readPage(path), /open>[^]*value="accessNotes" selected/);
});

test('maintenance deletes an uploaded file after a day', async () => {
  const { path } = await uploadRows('accounts', [createPerson()]);
  await context.pool.query("UPDATE import_uploads SET created_at = now() - interval '25 hours'");

  await runMaintenance(context);

  assert.equal((await office.getPage(path)).status, 410);
});

test('leads from the preview of imported accounts to their links', async () => {
  const { path, confirmImport } = await uploadRows('accounts', [createPerson()]);
  await confirmImport();

  assert.match(await office.readPage(path), /links">Get the invitation links/);
});

test('rejects a confirmation whose preview was reloaded in another tab since', async () => {
  const row = createScheduleRow();
  const { path, confirmImport } = await uploadRows('installs', [row]);
  await importRows('installs', [{ ...row, Date: '2027-03-22' }]);
  await office.readPage(path);

  assert.equal((await confirmImport()).status, 409);
});
