import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getBundle } from '../../src/features/installs/bundle.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const server = await startUpgradedServer();
after(server.close);

const readIncidents = async (status) =>
  (await getBundle(server.context.pool, RELEASE_1_RESPONSES.bundles[status].install.id)).incidents;

test('carries an open "Can’t install" request over as a device that is not installed', async () => {
  const incidents = await readIncidents('in_progress');

  assert.deepEqual(
    incidents.map(({ kind, note }) => ({ kind, note })),
    [{ kind: 'not_installed', note: 'The site has no network outlet.' }],
  );
});

test('does not carry over a request that the office has answered', async () => {
  assert.deepEqual(await readIncidents('approved'), []);
});
