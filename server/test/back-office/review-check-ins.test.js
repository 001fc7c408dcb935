import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startOfficeServer } from '../support/office-client.js';
import { connectPlatform } from '../support/platform.js';
import { createSubmittedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const platform = await connectPlatform(server);

const readReview = ({ installId }) => server.office.readPage(`/installs/${installId}/review`);

async function createHeardInstall(ageMinutes) {
  const scenario = await createSubmittedInstall(server);
  const heardAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  await platform.saveCheckIns([{ serial: scenario.serial, heardAt }]).expect(200);
  return scenario;
}

test('lists a device that was never heard only once the platform sends check-ins', async () => {
  const scenario = await createSubmittedInstall(server);
  assert.doesNotMatch(await readReview(scenario), /Not heard from/);

  await createHeardInstall(0);

  assert.match(await readReview(scenario), /Dining room · Not heard from yet/);
});

test('lists a device that has gone silent, with how long ago it was heard', async () => {
  assert.match(await readReview(await createHeardInstall(130)), /Dining room · Last heard 2 h ago/);
});

test('does not list a device that is online', async () => {
  assert.doesNotMatch(await readReview(await createHeardInstall(1)), /Not heard|Last heard/);
});
