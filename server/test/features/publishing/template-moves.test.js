import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findInstall } from '../../../src/features/installs/queries.js';
import { publishTemplates } from '../../../src/features/publishing/index.js';
import { writeTemplateText } from '../../support/content-files.js';
import { createOfficeDevice } from '../../support/factories.js';
import {
  createAnsweredInstall,
  createAssignedInstall,
  VALID_WIRING,
} from '../../support/scenarios.js';
import { TEMPLATE_STEPS } from '../../support/template.js';
import { startTestServer } from '../../support/test-server.js';

const server = await startTestServer();
const { context } = server;
after(server.close);

/** Publishes a thermostat survey that has only the serial step, and returns its version. */
async function publishShortSurvey(options = { shouldMoveInstalls: true }) {
  const steps = TEMPLATE_STEPS.filter(({ id }) => id === 'serial');
  const filePath = await writeTemplateText(JSON.stringify({ steps }));
  return (await publishTemplates(context, filePath, options)).version;
}

async function readVersion({ installId }) {
  return (await findInstall(context.pool, installId)).templateVersion;
}

async function readOutcome(request) {
  return (await request.expect(200)).body.results[0].outcome;
}

test('moves an install that has not started', async () => {
  const install = await createAssignedInstall(server);

  const version = await publishShortSurvey();

  assert.equal((await install.phone.readBundle()).install.templateVersion, version);
});

test('moves no install unless asked to', async () => {
  const install = await createAssignedInstall(server);

  await publishShortSurvey({});

  assert.equal(await readVersion(install), 1);
});

test('leaves an install that has started', async () => {
  const install = await createAnsweredInstall(server);

  await publishShortSurvey();

  assert.equal(await readVersion(install), 1);
});

test('leaves an install with a device that the new version has no survey for', async () => {
  const install = await createAssignedInstall(server);
  await createOfficeDevice(context, install.installId, 'gateway');

  await publishShortSurvey();

  assert.equal(await readVersion(install), 1);
});

test('accepts an answer to a dropped step from a phone that names the former version', async () => {
  const { phone } = await createAssignedInstall(server);
  await publishShortSurvey();

  const request = phone.saveAnswer('wiring', VALID_WIRING).set('Template-Version', '1');

  assert.equal(await readOutcome(request), 'applied');
});

test('accepts a 1.0.0 phone’s answer to a dropped step when its pull arrives first', async () => {
  const { phone } = await createAssignedInstall(server);
  await phone.readBundle();
  await publishShortSurvey();
  await phone.readBundle();

  assert.equal(await readOutcome(phone.saveAnswer('wiring', VALID_WIRING)), 'applied');
});

test('moves an install that a later release of the app has downloaded', async () => {
  const install = await createAssignedInstall(server);
  await install.phone
    .send('post', `/installs/${install.installId}/bundle-difference`)
    .send({ digests: [] })
    .expect(200);

  const version = await publishShortSurvey();

  assert.equal(await readVersion(install), version);
});

test('stays on the new version for a 1.0.0 phone that first downloads it after the move', async () => {
  const install = await createAssignedInstall(server);
  const version = await publishShortSurvey();
  await install.phone.readBundle();

  await install.phone.saveAnswer('serial', 'A4C1380F72B9').expect(200);

  assert.equal(await readVersion(install), version);
});

test('ignores a version that the install never had', async () => {
  const install = await createAssignedInstall(server);
  const version = await publishShortSurvey({});

  await install.phone.saveAnswer('wiring', VALID_WIRING).set('Template-Version', String(version));

  assert.equal(await readVersion(install), 1);
});
