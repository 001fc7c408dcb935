import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connectPlatform } from '../support/platform.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const server = await startUpgradedServer();
after(server.close);
const changes = await (await connectPlatform(server)).readNewChanges();
const listChanges = (expectedType) => changes.filter(({ type }) => type === expectedType);

test('starts the feed with every device that release 1 commissioned', () => {
  const expectedIds = Object.values(RELEASE_1_RESPONSES.bundles)
    .flatMap(({ devices }) => devices)
    .flatMap(({ platformDeviceId }) => platformDeviceId ?? []);

  const ids = listChanges('device.commissioned').map(({ device }) => device.platformDeviceId);

  assert.notEqual(ids.length, 0);
  assert.deepEqual(ids.toSorted(), expectedIds.toSorted());
});

test('gives the setpoints that release 1 stored', () => {
  assert.ok(listChanges('device.commissioned').some(({ device }) => device.setpoints.length > 0));
});

test('starts the feed with the installs that release 1 approved', () => {
  assert.deepEqual(
    listChanges('install.approved').map(({ install }) => install.id),
    [RELEASE_1_RESPONSES.bundles.approved.install.id],
  );
});
