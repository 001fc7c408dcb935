import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, test } from 'node:test';
import { runCli } from '../support/cli.js';
import { createOfficeClient } from '../support/office-client.js';
import { createPhone } from '../support/phone.js';
import {
  assertRelease1Fields,
  getRelease1Path,
  RELEASE_1_RESPONSES,
  startUpgradedServer,
} from '../support/release-1.js';
import { exchangeCode, requestAuthorizationCode } from '../support/sign-in.js';

const { me, guide, questions, bundles, media } = RELEASE_1_RESPONSES;

const server = await startUpgradedServer();
after(server.close);
const { url } = server;

const code = await requestAuthorizationCode(url, 'technician@example.com');
const { accessToken } = (await exchangeCode(url, code).expect(200)).body;
const office = createOfficeClient(url);
await office.signIn('admin@example.com');

function createInstallPhone({ install, devices }) {
  const deviceId = devices.find(({ commissionState }) => commissionState === 'commissioned')?.id;
  return createPhone({ url, accessToken, installId: install.id, deviceId });
}

async function readResource(path) {
  return (await createPhone({ url, accessToken }).send('get', path).expect(200)).body;
}

test('keeps the account', async () => {
  assertRelease1Fields(await readResource('/me'), me);
});

test('keeps the guide', async () => {
  assertRelease1Fields(await readResource('/guide'), guide);
});

test('keeps the guide images', async () => {
  for (const { key } of guide.images) {
    const expectedContent = await fs.readFile(getRelease1Path('media', 'guide', key));
    assert.deepEqual(await readResource(`/guide/images/${key}`), expectedContent);
  }
});

test('keeps the escalated questions', async () => {
  assertRelease1Fields((await readResource('/questions')).questions, questions);
});

test('keeps every photo and signature', async () => {
  for (const [key, filePath] of Object.entries(media)) {
    const expectedContent = await fs.readFile(getRelease1Path('media', filePath));
    assert.deepEqual(await readResource(`/media/${key}`), expectedContent);
  }
});

test('lists the installs that are not yet approved', async () => {
  const { installs } = await readResource('/installs');

  const statuses = installs.map(({ status }) => status).filter((status) => status !== 'approved');
  assert.deepEqual(statuses.sort(), ['assigned', 'in_progress', 'returned', 'submitted']);
});

for (const [status, bundle] of Object.entries(bundles)) {
  test(`keeps the bundle of the ${status} install`, async () => {
    // The upgrade turns this install's open request into a device that is not installed.
    const deviceCount = bundle.install.deviceCount - (status === 'in_progress' ? 1 : 0);

    const upgradedBundle = await createInstallPhone(bundle).readBundle();

    assert.ok(upgradedBundle.install.revision > bundle.install.revision);
    assertRelease1Fields(upgradedBundle, {
      ...bundle,
      install: { ...bundle.install, deviceCount, revision: upgradedBundle.install.revision },
    });
  });

  test(`shows the ${status} install in the back office`, async () => {
    const html = await office.readPage(`/installs/${bundle.install.id}`);

    assert.ok(html.includes(bundle.install.site.name));
  });
}

test('credits the assignee with the work of an install that never changed hands', async () => {
  const { install, answers, photos } = await createInstallPhone(bundles.submitted).readBundle();

  const authorIds = new Set([...answers, ...photos].map(({ authorId }) => authorId));
  assert.deepEqual([...authorIds], [install.technicianId]);
});

test('keeps the reason of a removed device', async () => {
  assert.match(
    await office.readPage(`/installs/${bundles.approved.install.id}`),
    /Arrived cracked/,
  );
});

test('makes the handover report of the approved install', async () => {
  const response = await office.getPage(`/installs/${bundles.approved.install.id}/report.pdf`);

  assert.equal(response.type, 'application/pdf');
});

test('recognizes the installs of a schedule that release 1 imported', async () => {
  const { status } = runCli(server.env, [
    'import-installs',
    getRelease1Path('imported-installs.csv'),
  ]);

  const { rowCount } = await server.context.pool.query('SELECT FROM installs');
  assert.deepEqual({ status, rowCount }, { status: 0, rowCount: 5 });
});

test('accepts the fix to the returned install', async () => {
  const phone = createInstallPhone(bundles.returned);
  const wiring = [{ terminal: 'R', color: 'white' }];

  await phone.saveAnswer('wiring', wiring).expect(200);

  const { answers } = await phone.readBundle();
  assert.deepEqual(answers.find(({ stepId }) => stepId === 'wiring').value, wiring);
});
