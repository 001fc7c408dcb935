import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { evaluateDevice, evaluateInstall } from '../../server/domain/evaluation.js';
import { parseIdentifier } from '../../server/domain/identifier.js';
import { findSubmitBlockers } from '../../server/domain/submit.js';
import { listChanges } from '../../server/src/features/change-feed/service.js';
import { getBundle } from '../../server/src/features/installs/bundle.js';
import { createTestContext } from '../../server/test/support/environment.js';
import { seedDatabase } from './index.js';
import { SAMPLE_INSTALLS } from './installs.js';
import { REJECTED_SERIAL, UNUSED_SERIALS } from './serials.js';

const { context, close } = await createTestContext();
after(close);
await seedDatabase(context);

async function getSampleBundle({ site }) {
  const { rows } = await context.pool.query(
    'SELECT installs.id FROM installs JOIN sites ON sites.id = site_id WHERE name = $1',
    [site.name],
  );
  return getBundle(context.pool, rows[0].id);
}

async function listAvailableSerials() {
  const { rows } = await context.pool.query(
    'SELECT serial FROM registry_serials EXCEPT SELECT serial FROM devices',
  );
  return rows.map(({ serial }) => serial);
}

function getBlockers(bundle) {
  return findSubmitBlockers({ evaluation: evaluateInstall(bundle), signature: bundle.signature });
}

test('seeds an install in every status', async () => {
  const { rows } = await context.pool.query('SELECT DISTINCT status FROM installs ORDER BY status');

  const statuses = rows.map(({ status }) => status);
  assert.deepEqual(statuses, ['approved', 'assigned', 'in_progress', 'returned', 'submitted']);
});

test('adds nothing to a seeded database', async () => {
  await seedDatabase(context);

  const { rowCount } = await context.pool.query('SELECT FROM installs');
  assert.equal(rowCount, Object.keys(SAMPLE_INSTALLS).length);
});

test('dates no history in the future', async () => {
  const { rows } = await context.pool.query(
    'SELECT type FROM audit_events WHERE created_at > now()',
  );

  assert.deepEqual(rows, []);
});

test('records the author of every answer and image', async () => {
  const { rowCount } = await context.pool.query(
    `SELECT FROM answers WHERE author_id IS NULL UNION ALL SELECT FROM media WHERE author_id IS NULL`,
  );

  assert.equal(rowCount, 0);
});

for (const status of ['submitted', 'returned', 'approved']) {
  test(`the ${status} install meets the submit conditions`, async () => {
    assert.deepEqual(getBlockers(await getSampleBundle(SAMPLE_INSTALLS[status])), []);
  });
}

test('the install in progress lacks only one item and the sign-off', async () => {
  assert.deepEqual(getBlockers(await getSampleBundle(SAMPLE_INSTALLS.inProgress)), [
    { code: 'blanks', count: 1 },
    { code: 'signature_missing' },
    { code: 'manager_name_invalid' },
  ]);
});

test('the returned install flags two steps of its survey', async () => {
  const bundle = await getSampleBundle(SAMPLE_INSTALLS.returned);

  const flaggedSteps = evaluateInstall(bundle).devices.flatMap(({ device, steps }) =>
    steps.filter(({ step }) =>
      bundle.flags.some(({ deviceId, stepId }) => deviceId === device.id && stepId === step.id),
    ),
  );
  assert.equal(flaggedSteps.length, 2);
});

test('the finished reference site has 92 step pages', async () => {
  const { steps } = await getSampleBundle(SAMPLE_INSTALLS.reference);

  const pageCounts = SAMPLE_INSTALLS.reference.devices.map((device) => {
    const answers = Object.entries(device.answers).map(([stepId, value]) => ({ stepId, value }));
    return evaluateDevice({ device, steps, answers, photos: [] }).totalStepCount;
  });
  assert.equal(
    pageCounts.reduce((sum, pageCount) => sum + pageCount),
    92,
  );
});

test('every unused serial matches the pattern of its equipment type', async () => {
  const { steps } = await getSampleBundle(SAMPLE_INSTALLS.reference);

  const mismatches = steps
    .filter(({ isSerial }) => isSerial)
    .flatMap(({ equipmentType, pattern }) =>
      UNUSED_SERIALS[equipmentType].filter((serial) => parseIdentifier(serial, pattern) !== serial),
    );
  assert.deepEqual(mismatches, []);
});

test('every unused serial is registered and unbound', async () => {
  const availableSerials = await listAvailableSerials();

  const unavailableSerials = Object.values(UNUSED_SERIALS)
    .flat()
    .filter((serial) => !availableSerials.includes(serial));
  assert.deepEqual(unavailableSerials, []);
});

test('the rejected serial cannot be bound', async () => {
  assert.equal((await listAvailableSerials()).includes(REJECTED_SERIAL), false);
});

test('every commissioned sample device is in the change feed', async () => {
  const { rows } = await context.pool.query('SELECT serial FROM devices WHERE serial IS NOT NULL');

  const { changes } = await listChanges(context, { limit: 500 });

  assert.deepEqual(
    changes.flatMap(({ device }) => device?.serial ?? []).sort(),
    rows.map(({ serial }) => serial).sort(),
  );
});
