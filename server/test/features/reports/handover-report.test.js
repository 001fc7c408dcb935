import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { evaluateInstall } from '../../../domain/evaluation.js';
import { buildReadBack } from '../../../domain/read-back.js';
import { insertAccount } from '../../../src/features/accounts/queries.js';
import { markDevicesRemoved } from '../../../src/features/devices/planning-queries.js';
import { getBundle } from '../../../src/features/installs/bundle.js';
import { markInstallReviewed } from '../../../src/features/installs/queries.js';
import { insertMedia } from '../../../src/features/media/queries.js';
import { renderReport } from '../../../src/features/reports/pdf/render.js';
import { readReportRecords } from '../../../src/features/reports/service.js';
import { insertReview } from '../../../src/features/reviews/queries.js';
import { createTestContext } from '../../support/environment.js';
import { importThermostatInstall, insertFileTemplate } from '../../support/file-fixtures.js';

const EMAIL = 'technician@example.com';
const LOCKOUT = { system: 'Heat pump', lockout: { text: '-18', unit: '°C' } };

const { context, close } = await createTestContext();
after(close);
await insertFileTemplate(context);
const account = await insertAccount(context.pool, {
  email: EMAIL,
  displayName: 'Łukasz Nguyễn',
  role: 'technician',
});

async function saveAnswers({ installId, deviceIds }, valuesByStepId) {
  await context.pool.query(
    `INSERT INTO answers (install_id, device_id, step_id, value, updated_at)
     SELECT $1, $2, key, value, now() FROM json_each($3)
     ON CONFLICT (install_id, device_id, step_id) DO UPDATE SET value = excluded.value`,
    [installId, deviceIds[0], JSON.stringify(valuesByStepId)],
  );
}

async function createInstall(valuesByStepId = {}, options = {}) {
  const install = await importThermostatInstall(context, EMAIL, options);
  await saveAnswers(install, valuesByStepId);
  return install;
}

/** Stores a 2048 × 1536 JPEG whose EXIF orientation makes it a portrait. */
async function addMedia({ installId }, { missingByteCount = 0, ...fields }) {
  const content = await sharp({
    create: { width: 2048, height: 1536, channels: 3, background: 'gray' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const upload = await context.mediaStore.saveUpload([
    content.subarray(0, content.length - missingByteCount),
  ]);
  const media = { installId, id: randomUUID(), contentType: 'image/jpeg', capturedAt: new Date() };
  await insertMedia(context.pool, { ...media, ...upload, ...fields });
  return upload;
}

function addPhoto(install, stepId, fields) {
  return addMedia(install, { kind: 'photo', deviceId: install.deviceIds[0], stepId, ...fields });
}

async function signInstall(install, managerName = 'Renée Muñoz') {
  const readBack = buildReadBack(evaluateInstall(await getBundle(context.pool, install.installId)));
  await addMedia(install, { kind: 'signature', managerName, readBack });
}

function createIncident(fields) {
  const defaults = { deviceId: null, stepId: null, reason: null, withdrawnAt: null };
  return {
    id: randomUUID(),
    kind: 'finding',
    recordedAt: new Date().toISOString(),
    ...defaults,
    ...fields,
  };
}

/** Returns the report's text with single spaces, and its bytes as `source`. */
async function readReport({ installId }, incidents = []) {
  const records = await readReportRecords(context, installId);
  records.bundle.incidents = incidents;
  const output = new PassThrough();
  const [content] = await Promise.all([
    buffer(output),
    renderReport(records, { paper: 'letter', output }),
  ]);
  const { text: pages } = await extractText(new Uint8Array(content));
  return { pages, text: pages.join(' ').replace(/\s+/g, ' '), source: content.toString('latin1') };
}

test('prints a negative setpoint with its minus sign', async () => {
  const { text } = await readReport(await createInstall(LOCKOUT));

  assert.match(text, /Lockout: −18 °C/);
});

test('prints accented names', async () => {
  const { text } = await readReport(await createInstall({}, { name: 'Café Ångström' }));

  assert.match(text, /Café Ångström .* Łukasz Nguyễn/);
});

test('prints every code point of a long site name in a script that has no font', async () => {
  const { text } = await readReport(await createInstall({}, { name: `${'ꕙ'.repeat(60)}ꔤ` }));

  assert.match(text, /\[U\+A524\]/);
});

test('names the colour of each wire, in terminal order', async () => {
  const wiring = [
    { terminal: 'Y1', color: 'tan' },
    { terminal: 'Rc', color: 'red' },
  ];

  const { text } = await readReport(await createInstall({ wiring }));

  assert.match(text, /Rc Red Power Y1 Tan Cooling/);
});

test('leaves out the answers and photos of hidden steps', async () => {
  const install = await createInstall({ ...LOCKOUT, system: 'Furnace' });
  await addPhoto(install, 'outdoor-photo');

  const { text, source } = await readReport(install);

  assert.doesNotMatch(text, /Lockout|Outdoor unit/);
  assert.doesNotMatch(source, /DCTDecode/);
});

test('embeds a photo upright and downscaled', async () => {
  const install = await createInstall();
  await addPhoto(install, 'photo');

  const { source } = await readReport(install);

  assert.match(source, /\/Width 600\s+\/Height 800/);
});

test('embeds a JPEG that lacks its last two bytes', async () => {
  const install = await createInstall();
  await addPhoto(install, 'photo', { missingByteCount: 2 });

  assert.match((await readReport(install)).source, /DCTDecode/);
});

test('prints a manager’s name in Chinese characters', async () => {
  const install = await createInstall();
  await signInstall(install, '王小明');

  assert.match((await readReport(install)).text, /Signed for the site by 王小明/);
});

test('embeds no fallback font that the text does not use', async () => {
  assert.doesNotMatch((await readReport(await createInstall())).source, /Noto/);
});

test('has the equipment, problems, devices not installed and signature on page 1', async () => {
  const install = await createInstall({}, { deviceCount: 2 });
  await signInstall(install);
  const incidents = [
    createIncident({ note: 'The roof leaks.' }),
    createIncident({ kind: 'not_installed', deviceId: install.deviceIds[1], reason: 'missing' }),
  ];

  const { pages } = await readReport(install, incidents);

  assert.match(pages[0], /Thermostat 1.*The roof leaks.*Thermostat 2 Not delivered.*Renée Muñoz/s);
});

test('counts on page 1, above the signature, the problems that do not fit', async () => {
  const install = await createInstall({}, { deviceCount: 60 });
  await signInstall(install);
  const incidents = Array.from({ length: 40 }, () => createIncident({ note: 'The roof leaks.' }));

  const { pages } = await readReport(install, incidents);

  const [, omittedCount] = /(\d+) more listed on the following pages.*Renée Muñoz/s.exec(pages[0]);
  assert.equal(pages[0].match(/The roof leaks/g).length + Number(omittedCount), 40);
});

test('marks a photo whose file is missing', async () => {
  const install = await createInstall();
  await context.mediaStore.removeUpload((await addPhoto(install, 'photo')).fileName);

  assert.match((await readReport(install)).text, /Photo unavailable/);
});

test('lists what changed after the manager signed', async () => {
  const install = await createInstall(LOCKOUT);
  await signInstall(install);
  await saveAnswers(install, { lockout: { text: '-20', unit: '°C' } });

  const { text } = await readReport(install);

  assert.match(text, /Renée Muñoz .* Thermostat 1 · Lockout: was −18 °C, now −20 °C/);
});

test('gives the reason for a removed device', async () => {
  const { installId, deviceIds } = await createInstall({}, { deviceCount: 2 });
  await markDevicesRemoved(context.pool, [
    { installId, deviceId: deviceIds[1], reason: 'No power' },
  ]);

  const { text } = await readReport({ installId });

  assert.match(text, /Removed from this install Thermostat 2 Thermostat No power/);
});

test('is a draft before approval', async () => {
  assert.match((await readReport(await createInstall())).text, /Draft: not yet approved/);
});

test('shows the approval without its comment', async () => {
  const { installId } = await createInstall();
  const review = { decision: 'approved', comment: 'Tidy work.', snapshot: {} };
  await markInstallReviewed(context.pool, { installId, ...review });
  await insertReview(context.pool, { installId, reviewerId: account.id, ...review });

  const { text } = await readReport({ installId });

  assert.match(text, /Approved Łukasz Nguyễn reviewed/);
  assert.doesNotMatch(text, /draft|Tidy work/i);
});

test('leaves out the site’s access notes', async () => {
  const install = await createInstall();
  await context.pool.query("UPDATE sites SET access_notes = 'Alarm code'");

  assert.doesNotMatch((await readReport(install)).text, /Alarm code/);
});

test('continues a long note on the next pages without losing a line', async () => {
  const note = Array.from({ length: 150 }, (_, index) => `Remark ${index}`).join('\n');

  const { text } = await readReport(await createInstall({ note }));

  assert.equal(text.match(/Remark \d+/g).join('\n'), note);
});

test('lists each of 200 devices in the read-back and in the details, on numbered pages', async () => {
  const { pages } = await readReport(await createInstall({}, { deviceCount: 200 }));

  assert.equal(
    pages
      .slice(1)
      .join(' ')
      .match(/Thermostat \d+/g).length,
    400,
  );
  pages.forEach((page, index) => assert.ok(page.endsWith(`Page ${index + 1} of ${pages.length}`)));
});

test('returns null for an unknown install', async () => {
  assert.equal(await readReportRecords(context, randomUUID()), null);
});
