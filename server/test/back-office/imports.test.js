import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import { createTestAccount } from '../support/factories.js';
import { createInstallLine, INSTALLS_HEADER } from '../support/file-fixtures.js';
import { previewUpload } from '../support/import-preview.js';
import {
  createOfficeClient,
  readFieldValue,
  signInToOffice,
  startOfficeServer,
} from '../support/office-client.js';
import { createAssignedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);

async function uploadInstalls(content, token) {
  const csrfToken =
    token ?? readFieldValue(await server.office.readPage('/imports/installs'), '_csrf');
  return server.office.agent
    .post('/office/imports/installs')
    .field('_csrf', csrfToken)
    .attach('file', Buffer.from(content), 'März.csv');
}

const previewInstalls = (content) => previewUpload(server.office, 'installs', content, 'März.csv');

async function previewInstall(name) {
  await createAssignedInstall(server);
  const technician = await createTestAccount(server.context);
  const line = createInstallLine(technician.email, { name, counts: '0,2' });
  const content = `${INSTALLS_HEADER}\n${line}`;
  return { ...(await previewInstalls(content)), content, technician };
}

async function countInstalls({ id }) {
  const { rowCount } = await server.context.pool.query(
    'SELECT FROM installs WHERE technician_id = $1',
    [id],
  );
  return rowCount;
}

test('the preview shows the file’s text as text', async () => {
  const { text: html } = await previewInstall('<b>Café</b>');

  assert.match(html, /Preview of März\.csv/);
  assert.match(html, /&lt;b&gt;Café&lt;\/b&gt;/);
});

test('confirming twice imports once', async () => {
  const { confirmImport, technician } = await previewInstall();

  await Promise.all([confirmImport(), confirmImport()]);

  assert.equal(await countInstalls(technician), 1);
});

test('the preview of an imported file offers nothing to import', async () => {
  const { confirmImport, content } = await previewInstall();
  await confirmImport();

  const { text } = await previewInstalls(content);

  assert.match(text, /Nothing changes/);
  assert.equal(readFieldValue(text, 'planHash'), undefined);
});

test('a confirmed preview says that its file is imported', async () => {
  const { path, confirmImport } = await previewInstall();
  await confirmImport();

  assert.match(
    await server.office.readPage(path),
    /März\.csv is already imported[^]*1 install added/,
  );
});

test('the page says how to save a file that is not UTF-8', async () => {
  const { text } = await previewInstalls(Buffer.from(`${INSTALLS_HEADER}\nCafé`, 'latin1'));

  assert.match(text, /choose Save As, then “CSV UTF-8”/);
});

test('an upload without a file asks for one', async () => {
  const { text } = await server.office.postForm('/imports/installs');

  assert.match(text, /id="file-error">Choose a CSV file/);
});

test('the confirmation checks the file again', async () => {
  const { confirmImport, technician } = await previewInstall();
  await server.context.pool.query('UPDATE accounts SET is_active = false WHERE id = $1', [
    technician.id,
  ]);

  const response = await confirmImport();

  assert.match(response.text, /No active technician/);
  assert.equal(await countInstalls(technician), 0);
});

test('another account cannot confirm a preview', async () => {
  const { confirmImport } = await previewInstall();

  const response = await confirmImport(await signInToOffice(server));

  assert.equal(response.status, 410);
});

test('an upload needs the CSRF token', async () => {
  assert.equal((await uploadInstalls(INSTALLS_HEADER, '')).status, 403);
});

test('an upload past the size limit names the limit', async () => {
  const response = await uploadInstalls(Buffer.alloc(LIMITS.csvBytes + 1024, 'a'));

  assert.equal(response.status, 413);
  assert.match(response.text, /limit of 20 MB/);
});

test('the report of an unknown install is not found', async () => {
  assert.equal((await server.office.getPage(`/installs/${randomUUID()}/report.pdf`)).status, 404);
});

for (const path of [
  '/imports/serials',
  '/exports/devices.csv',
  `/installs/${randomUUID()}/report.pdf`,
]) {
  test(`/${path.split('/')[1]} downloads and pages need a sign-in`, async () => {
    const response = await createOfficeClient(server.url).getPage(path);

    assert.match(response.headers.location, /^\/office\/sign-in/);
  });
}
