import { respondWithServerError, createPageFault } from '../fakes/faultyNetwork.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../support/visit.js';
import { pickElement } from './technicianSteps.js';

const WAIT_DURATIONS_MS = [SECOND_MS, SECOND_MS, 6 * SECOND_MS, 45 * SECOND_MS, 3 * MINUTE_MS];
const CLOCK_JUMPS_MS = [-DAY_MS, -MINUTE_MS, 20 * MINUTE_MS, 8 * DAY_MS];

const asFault = (step) => (context, choice) => {
  context.faultCount += 1;
  return step(context, choice);
};

/** Runs `step` on one of the requests that the phone is waiting for, if there is any. */
const onRequest = (step) => async (context, choice) => {
  const pending = context.takePendingRequest(choice);
  if (pending) await step(context, pending);
};

const onRequestAsFault = (step) => onRequest(asFault(step));

const failRequest = ({ reject }) => reject(new TypeError('Network request failed'));

async function dropResponse(context, pending) {
  if (!pending.reply) await context.forward(pending.request);
  failRequest(pending);
}

async function delayResponse(context, pending) {
  const reply = pending.reply ?? (await context.forward(pending.request));
  context.pendingRequests.push({ ...pending, reply });
}

/** Delivers everything, and keeps a copy of each write to arrive again later. */
async function duplicateWrites(context) {
  for (let pending; (pending = context.takePendingRequest(0));) {
    if (!/^(GET|HEAD)/.test(pending.request.name)) context.lateRequests.push(pending.request);
    await context.deliver(pending);
  }
}

export async function deliverLateRequests(context) {
  for (const request of context.lateRequests.splice(0).reverse()) await context.forward(request);
}

/** Ends every fault that lasts. */
export async function recoverEnvironment(context, choice) {
  const { phone } = context;
  context.portalStatus = null;
  phone.disk.writesUntilFull = Infinity;
  phone.disk.lockedKeychainReadCount = 0;
  if (!phone.isOnline) await phone.setOnline(true, { isSilent: choice % 2 === 0 });
}

const setOnDisk = (field, limit) => (context, choice) => {
  context.phone.disk[field] = choice % limit;
};

function expireToken(context) {
  context.isTokenExpired = true;
}

function revokeSession(context) {
  expireToken(context);
  return context.backend.revokeSessions(context.visit.technician.id);
}

/** By name: `[weight, step]`. */
export const ENVIRONMENT_STEPS = {
  deliverOne: [14, onRequest((context, pending) => context.deliver(pending))],
  deliverAll: [8, (context) => context.deliverAll()],
  wait: [9, (context, choice) => context.advanceTime(pickElement(WAIT_DURATIONS_MS, choice))],
  returnToForeground: [2, ({ phone }) => phone.appLifecycle.setActive(true)],
  recoverEnvironment: [10, recoverEnvironment],

  dropRequest: [2, onRequestAsFault((_context, pending) => failRequest(pending))],
  dropResponse: [6, onRequestAsFault(dropResponse)],
  delayRequest: [3, onRequestAsFault((context, { request }) => context.lateRequests.push(request))],
  delayResponse: [4, onRequestAsFault(delayResponse)],
  duplicateWrites: [5, asFault(duplicateWrites)],
  deliverLateRequests: [2, deliverLateRequests],
  serverError: [2, onRequestAsFault((_context, { resolve }) => resolve(respondWithServerError()))],
  proxyError: [1, onRequestAsFault((_context, { resolve }) => resolve(createPageFault(502)()))],

  goOffline: [
    2,
    asFault(({ phone }, choice) => phone.setOnline(false, { isSilent: choice % 2 === 0 })),
  ],
  enterCaptivePortal: [
    1,
    asFault((context, choice) => {
      context.portalStatus = pickElement([200, 302, 403], choice);
    }),
  ],
  expireToken: [2, asFault(expireToken)],
  revokeSession: [1, asFault(revokeSession)],
  lockKeychain: [1, asFault(setOnDisk('lockedKeychainReadCount', 4))],
  jumpClock: [
    3,
    asFault(({ phone }, choice) => phone.clock.shiftWallClock(pickElement(CLOCK_JUMPS_MS, choice))),
  ],
  fillDisk: [2, asFault(setOnDisk('writesUntilFull', 4))],
  terminateBetweenWrites: [7, asFault(setOnDisk('writesUntilTermination', 8))],
  relaunch: [2, asFault(({ phone }) => phone.launch())],
};
