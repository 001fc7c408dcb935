import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import { countUnstartedInstalls } from '../../src/features/installs/template-queries.js';
import { startUpgradedServer } from '../support/release-1.js';

const { context, close } = await startUpgradedServer();
after(close);

test('pins the template of an unstarted install that a release 1 phone has downloaded', async () => {
  const counts = await countUnstartedInstalls(context.pool, EQUIPMENT_TYPES);

  assert.deepEqual(counts, {
    movableCount: 0,
    cancelledCount: 0,
    pinnedCount: 1,
    unsurveyedCount: 0,
  });
});
