import { answerServerError, createPageFault } from '../fakes/faultyNetwork.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../support/visit.js';
import { pickElement } from './technicianSteps.js';

const WAIT_DURATIONS_MS = [SECOND_MS, SECOND_MS, 6 * SECOND_MS, 45 * SECOND_MS, 3 * MINUTE_MS];
const CLOCK_JUMPS_MS = [-DAY_MS, -MINUTE_MS, 20 * MINUTE_MS, 8 * DAY_MS];

const asFault = (step) => (world, choice) => {
  world.faultCount += 1;
  return step(world, choice);
};

/** Runs `step` on one of the requests that the phone is waiting for, if there is any. */
const onRequest = (step) => async (world, choice) => {
  const pending = world.takePendingRequest(choice);
  if (pending) await step(world, pending);
};

const onRequestAsFault = (step) => onRequest(asFault(step));

const failRequest = ({ reject }) => reject(new TypeError('Network request failed'));

async function loseResponse(world, pending) {
  if (!pending.reply) await world.forward(pending.request);
  failRequest(pending);
}

async function delayResponse(world, pending) {
  const reply = pending.reply ?? (await world.forward(pending.request));
  world.pendingRequests.push({ ...pending, reply });
}

/** Delivers everything, and keeps a copy of each write to arrive again later. */
async function duplicateWrites(world) {
  for (let pending; (pending = world.takePendingRequest(0));) {
    if (!/^(GET|HEAD)/.test(pending.request.name)) world.lateRequests.push(pending.request);
    await world.deliver(pending);
  }
}

export async function deliverLateRequests(world) {
  for (const request of world.lateRequests.splice(0).reverse()) await world.forward(request);
}

/** Ends every fault that lasts. */
export async function recoverEnvironment(world, choice) {
  const { phone } = world;
  world.portalStatus = null;
  phone.disk.writesUntilFull = Infinity;
  phone.disk.lockedKeychainReadCount = 0;
  if (!phone.isOnline) await phone.setOnline(true, { isSilent: choice % 2 === 0 });
}

const setOnDisk = (field, limit) => (world, choice) => {
  world.phone.disk[field] = choice % limit;
};

function expireToken(world) {
  world.isTokenExpired = true;
}

function revokeSession(world) {
  expireToken(world);
  return world.backend.revokeSessions(world.visit.technician.id);
}

/** By name: `[weight, step]`. */
export const ENVIRONMENT_STEPS = {
  deliverOne: [14, onRequest((world, pending) => world.deliver(pending))],
  deliverAll: [8, (world) => world.deliverAll()],
  wait: [9, (world, choice) => world.advanceTime(pickElement(WAIT_DURATIONS_MS, choice))],
  returnToForeground: [2, ({ phone }) => phone.appLifecycle.setActive(true)],
  recoverEnvironment: [10, recoverEnvironment],

  loseRequest: [2, onRequestAsFault((_world, pending) => failRequest(pending))],
  loseResponse: [6, onRequestAsFault(loseResponse)],
  delayRequest: [3, onRequestAsFault((world, { request }) => world.lateRequests.push(request))],
  delayResponse: [4, onRequestAsFault(delayResponse)],
  duplicateWrites: [5, asFault(duplicateWrites)],
  deliverLateRequests: [2, deliverLateRequests],
  serverError: [2, onRequestAsFault((_world, { resolve }) => resolve(answerServerError()))],
  proxyError: [1, onRequestAsFault((_world, { resolve }) => resolve(createPageFault(502)()))],

  goOffline: [
    2,
    asFault(({ phone }, choice) => phone.setOnline(false, { isSilent: choice % 2 === 0 })),
  ],
  enterCaptivePortal: [
    1,
    asFault((world, choice) => {
      world.portalStatus = pickElement([200, 302, 403], choice);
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
