import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../support/visit.js';
import { recoverAndCheck } from './recovery.js';
import { SimulationContext } from './SimulationContext.js';
import { runStep, STEPS } from './steps/index.js';

const stepNameArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

/** `[name, choice, phoneIndex, installIndex]`. Most steps go to the first install, so that they meet. */
const stepArbitrary = fc.tuple(
  stepNameArbitrary,
  fc.nat(9999),
  fc.nat(1),
  fc.constantFrom(0, 0, 0, 0, 1, 2),
);

const clockSkewArbitrary = fc.constantFrom(0, 3 * MINUTE_MS, -DAY_MS, 365 * DAY_MS);

const scenarioArbitrary = fc.record(
  {
    deviceCounts: fc.array(fc.integer({ min: 1, max: 2 }), { minLength: 1, maxLength: 2 }),
    clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    isSameAccount: fc.constantFrom(true, true, false),
    steps: fc.array(stepArbitrary, { maxLength: 160, size: 'max' }),
  },
  { noNullPrototype: true },
);

/**
 * Runs random scenarios against `backend`, and stops at the first that breaks an invariant.
 * @returns {Promise<{ runCount: number, faultCount: number, reviewCount: number,
 *   restoreCount: number, conflictCount: number, violationCount: number,
 *   report: string | undefined }>} `report` has the shrunk scenario
 */
export async function runSimulation(backend, { seed, path, runCount, isShrinking }) {
  const totals = { faultCount: 0, reviewCount: 0, restoreCount: 0, conflictCount: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, async ({ steps, ...setup }) => {
    const context = await SimulationContext.create(backend, setup);
    const { phones, models } = context;
    for (const [name, choice, phoneIndex, installIndex] of steps) {
      const model = models[installIndex % models.length];
      await runStep({ context, phone: phones[phoneIndex], model }, name, choice);
    }
    await recoverAndCheck(context);
    for (const name of Object.keys(totals)) totals[name] += context.counts[name];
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
