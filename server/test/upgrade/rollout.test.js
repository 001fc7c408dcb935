import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listDecisions } from '../../src/features/overview/decision-queries.js';
import { listSites } from '../../src/features/sites/search-queries.js';
import { RELEASE_1_RESPONSES, startUpgradedServer } from '../support/release-1.js';

const { context, close } = await startUpgradedServer();
after(close);

const bundles = Object.values(RELEASE_1_RESPONSES.bundles);

test('finds a release 1 site by its name', async () => {
  const { site } = bundles[0].install;

  const { rows } = await listSites(context.pool, { search: site.name.toUpperCase() });

  assert.ok(rows.some(({ id }) => id === site.id));
});

test('credits release 1’s reviews to the technician who submitted', async () => {
  const { rows } = await listDecisions(context.pool, { weekCount: 100 * 52 });

  assert.deepEqual(
    new Set(rows.map(({ technicianName }) => technicianName)),
    new Set([RELEASE_1_RESPONSES.me.displayName]),
  );
});
