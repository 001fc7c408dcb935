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

/** Returns a step that runs steps with one choice. A name after `other:` runs on the other phone. */
const createSequence = (names) => async (scope, choice) => {
  const otherPhone = scope.context.phones.find((phone) => phone !== scope.phone);
  for (const name of names) {
    const phone = name.startsWith('other:') ? otherPhone : scope.phone;
    await runStep({ ...scope, phone }, name.replace('other:', ''), choice);
  }
};

/** By name: `[weight, step names]`. Random steps seldom produce these sequences. */
const SEQUENCES = {
  sync: [6, ['recoverEnvironment', 'returnToForeground', 'deliverAll']],
  review: [3, ['recoverEnvironment', 'finishInstall', 'duplicateWrites', 'reviewInstall']],
  answerOnBoth: [5, ['editAnswer', 'other:editAnswer']],
  renameOnBoth: [1, ['renameDevice', 'other:renameDevice']],
  signOnBoth: [1, ['signInstall', 'other:signInstall']],
  answerAcrossReassignment: [
    2,
    ['reassignInstall', 'other:editAnswer', 'other:sync', 'editAnswer', 'sync'],
  ],
  submitOnBoth: [
    1,
    [
      'finishInstall',
      'cancelSubmit',
      'sync',
      'other:sync',
      'other:submitInstall',
      'submitInstall',
      'sync',
      'reviewInstall',
      'other:sync',
    ],
  ],
};

const STEPS = {
  ...BASIC_STEPS,
  ...Object.fromEntries(
    Object.entries(SEQUENCES).map(([name, [weight, names]]) => [
      name,
      [weight, createSequence(names)],
    ]),
  ),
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
