import assert from 'node:assert/strict';

import fc from 'fast-check';

import * as thunks from '@store/thunks/index.js';

import { MINUTE_MS } from '../support/visit.js';
import { deliverLateRequests, ENVIRONMENT_STEPS, recoverEnvironment } from './environmentSteps.js';
import {
  assertConverged,
  assertOnlyRefusedItemsRemain,
  assertPhoneShowsModel,
} from './invariants.js';
import { OFFICE_STEPS, toggleAssignment } from './officeSteps.js';
import { TECHNICIAN_STEPS } from './technicianSteps.js';
import { SimulationContext } from './SimulationContext.js';

const BASIC_STEPS = { ...TECHNICIAN_STEPS, ...OFFICE_STEPS, ...ENVIRONMENT_STEPS };

/** A review needs this sequence, which random steps seldom produce. */
const REVIEW_STEP_NAMES = [
  'recoverEnvironment',
  'finishInstall',
  'duplicateWrites',
  'reviewInstall',
];

const runReviewRound = (context, choice) =>
  runSteps(
    context,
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
async function waitForDrain(context) {
  for (let minutes = 0; minutes < MAX_RECOVERY_MINUTES; minutes += 1) {
    await context.deliverAll();
    await context.reopenInstall();
    const isRefused = ({ lastError }) => lastError?.code === 'install_reassigned';
    if (context.isSignedIn() && context.visit.getOutboxItems().every(isRefused)) return;
    for (let index = 0; index < 12; index += 1) {
      await context.advanceTime(MINUTE_MS / 12);
      await context.deliverAll();
    }
  }
}

async function stopFaultsAndCheck(context) {
  context.phone.disk.writesUntilTermination = Infinity;
  await recoverEnvironment(context, 0);
  await waitForDrain(context);
  assertOnlyRefusedItemsRemain(context);

  // A revoked session shows only at the next refresh, so this forces one.
  context.isTokenExpired = true;
  await context.runOnline(thunks.refreshAll());
  await context.reopenInstall();

  if (!context.model.isAssigned) await toggleAssignment(context);
  if (context.model.wasReassigned) {
    await context.runOnline(thunks.refreshAll());
    await context.reopenInstall();
    await context.runOnline(thunks.retryOutboxItems());
    await waitForDrain(context);
    assert.deepEqual(context.visit.getOutboxItems(), []);
  }

  await deliverLateRequests(context);
  await context.phone.launch();
  await waitForDrain(context);
  await context.runOnline(thunks.refreshAll());
  await assertConverged(context);
}

async function runSteps(context, steps) {
  for (const [name, choice] of steps) {
    const [, step] = STEPS[name];
    await step(context, choice);
    await context.waitUntilIdle();
    assertPhoneShowsModel(context);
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
    const context = await SimulationContext.create(backend, { deviceCount });
    await runSteps(context, steps);
    await stopFaultsAndCheck(context);
    totals.faultCount += context.faultCount;
    totals.reviewCount += context.submissionCount;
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
