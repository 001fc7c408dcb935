import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../support/visit.js';
import { ENVIRONMENT_STEPS } from './environmentSteps.js';
import { INCIDENT_STEPS } from './incidentSteps.js';
import { assertStepInvariants } from './invariants.js';
import { OFFICE_STEPS } from './officeSteps.js';
import { recoverAndCheck } from './recovery.js';
import { SimulationContext } from './SimulationContext.js';
import { TECHNICIAN_STEPS } from './technicianSteps.js';

const BASIC_STEPS = {
  ...TECHNICIAN_STEPS,
  ...INCIDENT_STEPS,
  ...OFFICE_STEPS,
  ...ENVIRONMENT_STEPS,
};

/** Returns a step that runs a sequence which random steps seldom produce. */
const createSequence = (names) => async (scope, choice) => {
  for (const name of names) await runStep(scope, name, choice);
};

/** Runs one step on both phones with the same choice, so that they edit the same value. */
const onBothPhones = (name) => async (scope, choice) => {
  for (const phone of scope.context.phones) await runStep({ ...scope, phone }, name, choice);
};

const STEPS = {
  ...BASIC_STEPS,
  reviewRound: [
    3,
    createSequence(['recoverEnvironment', 'finishInstall', 'duplicateWrites', 'reviewInstall']),
  ],
  editAnswerOnBoth: [5, onBothPhones('editAnswer')],
  renameOnBoth: [1, onBothPhones('renameDevice')],
  signOnBoth: [1, onBothPhones('signInstall')],
  syncRound: [6, createSequence(['recoverEnvironment', 'returnToForeground', 'deliverAll'])],
};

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

async function runStep(scope, name, choice) {
  const { context } = scope;
  const [, step] = STEPS[name];
  await step(scope, choice);
  for (const phone of context.phones) await phone.waitUntilRunning();
  await assertStepInvariants(context);

  for (const model of context.models.filter(({ isUnderReview }) => isUnderReview)) {
    const isShown = (phone) => phone.getInstall(model.installId)?.status === 'submitted';
    model.isReviewKnownToPhone ||= context.phones.some(isShown);
  }
}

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
