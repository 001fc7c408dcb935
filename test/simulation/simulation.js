import assert from 'node:assert/strict';

import fc from 'fast-check';

import * as thunks from '@store/thunks/index.js';

import { MINUTE_MS } from '../support/visit.js';
import { deliverLateRequests, ENVIRONMENT_STEPS, recoverEnvironment } from './environmentSteps.js';
import { assertConverged, assertOnlyRefusalsRemain, assertPhoneShowsModel } from './invariants.js';
import { OFFICE_STEPS, toggleAssignment } from './officeSteps.js';
import { TECHNICIAN_STEPS } from './technicianSteps.js';
import { World } from './World.js';

const BASIC_STEPS = { ...TECHNICIAN_STEPS, ...OFFICE_STEPS, ...ENVIRONMENT_STEPS };

/** A verdict needs these in a row, which random steps seldom are. */
const REVIEW_STEP_NAMES = [
  'recoverEnvironment',
  'finishInstall',
  'duplicateWrites',
  'reviewInstall',
];

const runReviewRound = (world, choice) =>
  runSteps(
    world,
    REVIEW_STEP_NAMES.map((name) => [name, choice]),
  );

const STEPS = { ...BASIC_STEPS, reviewRound: [2, runReviewRound] };

/** The longest backoff is 10 minutes, and a device's items wait for its creation first. */
const MAX_RECOVERY_MINUTES = 25;

const stepNameArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

const scenarioArbitrary = fc.record(
  {
    deviceCount: fc.integer({ min: 1, max: 2 }),
    steps: fc.array(fc.tuple(stepNameArbitrary, fc.nat(9999)), { maxLength: 120, size: 'max' }),
  },
  { noNullPrototype: true },
);

/** Lets time pass on a working network, with no Retry, until only refused items remain. */
async function waitForDrain(world) {
  for (let minutes = 0; minutes < MAX_RECOVERY_MINUTES; minutes += 1) {
    await world.deliverAll();
    await world.reopenInstall();
    const isRefused = ({ lastError }) => lastError?.code === 'install_reassigned';
    if (world.isSignedIn() && world.visit.getOutboxItems().every(isRefused)) return;
    for (let index = 0; index < 12; index += 1) {
      await world.advanceTime(MINUTE_MS / 12);
      await world.deliverAll();
    }
  }
}

async function stopFaultsAndCheck(world) {
  world.phone.disk.writesUntilTermination = Infinity;
  await recoverEnvironment(world, 0);
  await waitForDrain(world);
  assertOnlyRefusalsRemain(world);

  // A revoked session shows only at the next refresh, so this forces one.
  world.isTokenExpired = true;
  await world.runOnline(thunks.refreshAll());
  await world.reopenInstall();

  if (!world.model.isAssigned) await toggleAssignment(world);
  if (world.model.wasReassigned) {
    await world.runOnline(thunks.refreshAll());
    await world.reopenInstall();
    await world.runOnline(thunks.retryOutboxItems());
    await waitForDrain(world);
    assert.deepEqual(world.visit.getOutboxItems(), []);
  }

  await deliverLateRequests(world);
  await world.phone.launch();
  await waitForDrain(world);
  await world.runOnline(thunks.refreshAll());
  await assertConverged(world);
}

async function runSteps(world, steps) {
  for (const [name, choice] of steps) {
    const [, step] = STEPS[name];
    await step(world, choice);
    await world.settle();
    assertPhoneShowsModel(world);
  }
}

/**
 * Runs random scenarios against `backend`, and stops at the first that breaks an invariant.
 * @returns {Promise<{ runCount: number, faultCount: number, reviewCount: number,
 *   violationCount: number, report: string | undefined }>} `report` has the shrunk scenario
 */
export async function runSimulation(backend, { seed, path, runCount, isShrinking }) {
  const totals = { faultCount: 0, reviewCount: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, async ({ deviceCount, steps }) => {
    const world = await World.create(backend, { deviceCount });
    await runSteps(world, steps);
    await stopFaultsAndCheck(world);
    totals.faultCount += world.faultCount;
    totals.reviewCount += world.submissionCount;
  });

  const result = await fc.check(property, {
    seed,
    path,
    numRuns: runCount,
    unbiased: true,
    endOnFailure: !isShrinking,
    includeErrorInReport: true,
  });
  return {
    runCount: result.numRuns,
    ...totals,
    violationCount: result.failed ? 1 : 0,
    report: await fc.asyncDefaultReportMessage(result),
  };
}
