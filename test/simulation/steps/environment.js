import assert from 'node:assert/strict';

import { createPageFault, respondWithServerError } from '../../fakes/faultyNetwork.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../support/visit.js';
import { isBundleRequest, isWriteRequest } from '../SimulatedPhone.js';
import { pickElement } from './scope.js';

export const TYPING_PAUSE_MS = SECOND_MS;
const WAIT_DURATIONS_MS = [SECOND_MS, SECOND_MS, 6 * SECOND_MS, 45 * SECOND_MS, 3 * MINUTE_MS];
const CLOCK_JUMPS_MS = [-DAY_MS, -MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 8 * DAY_MS, 365 * DAY_MS];

const asFault = (step) => (scope, choice) => {
  scope.context.counts.faultCount += 1;
  return step(scope, choice);
};

async function deliverOne({ phone }, choice) {
  const pending = phone.takePendingRequest(choice);
  if (pending) await phone.deliver(pending);
}

/** Most requests are for lists, so a fault that took any request would seldom meet the others. */
const FAULT_TARGETS = [() => true, isWriteRequest, isWriteRequest, isBundleRequest];

const onRequestAsFault = (step) => async (scope, choice) => {
  await scope.phone.runTimers(TYPING_PAUSE_MS);
  const pending = await scope.phone.takeMatchingRequest(pickElement(FAULT_TARGETS, choice));
  if (pending) await asFault(step)(scope, pending);
};

const failRequest = ({ reject }) => reject(new TypeError('Network request failed'));

async function dropResponse({ phone }, pending) {
  if (!pending.reply) await phone.forward(pending.request);
  failRequest(pending);
}

async function delayResponse({ phone }, pending) {
  const reply = pending.reply ?? (await phone.forward(pending.request));
  phone.pendingRequests.push({ ...pending, reply });
}

/** Delivers a well-formed upload that has only the start of its file, and drops the response. */
async function truncateUpload({ context, phone }, choice) {
  const pending = await phone.takeMatchingRequest(({ name }) => name === 'POST /media');
  if (!pending) return;
  context.counts.faultCount += 1;
  const { request } = pending;
  const body = new FormData();
  request.init.body.forEach((value, name) => body.append(name, value));
  const file = body.get('file');
  const byteCount = Math.floor(file.size * pickElement([0, 0.25, 0.5, 0.75, 0.9], choice));
  body.set('file', file.slice(0, byteCount, file.type), file.name);

  const { status } = await phone.forward({ ...request, init: { ...request.init, body } });
  assert.ok(status >= 400, `An upload of ${byteCount} of ${file.size} bytes got status ${status}`);
  failRequest(pending);
}

/** Delivers everything, and keeps a copy of each write to arrive again later. */
function duplicateWrites({ phone }) {
  return phone.deliverAll((request) => {
    if (!/^(GET|HEAD)/.test(request.name)) phone.lateRequests.push(request);
  });
}

export async function deliverLateRequests({ phone }) {
  for (const request of phone.lateRequests.splice(0).reverse()) await phone.forward(request);
}

/** Ends every fault that lasts. */
export async function recoverEnvironment({ phone }, choice) {
  phone.portalStatus = null;
  phone.disk.writesUntilFull = Infinity;
  phone.disk.lockedKeychainReadCount = 0;
  if (!phone.isOnline) await phone.setOnline(true, { isSilent: choice % 2 === 0 });
}

const setOnDisk =
  (field, limit) =>
  ({ phone }, choice) => {
    phone.disk[field] = choice % limit;
  };

function expireToken({ phone }) {
  phone.isTokenExpired = true;
}

function revokeSessions({ context, phone }) {
  expireToken({ phone });
  return context.backend.revokeSessions(phone.technician.id);
}

function jumpClock({ phone }, choice) {
  phone.clockSkewMs += pickElement(CLOCK_JUMPS_MS, choice);
  phone.hasClockJumped = true;
}

/** The server's own clock cannot move, so the days pass for one phone, and its copies expire. */
function skipRetention({ phone }) {
  phone.skippedMs += 8 * DAY_MS;
  phone.clockSkewMs += 8 * DAY_MS;
  phone.hasClockJumped = true;
}

/** By name: `[weight, step]`. */
export const ENVIRONMENT_STEPS = {
  deliverOne: [14, deliverOne],
  deliverAll: [14, ({ phone }) => phone.deliverAll()],
  wait: [11, ({ phone }, choice) => phone.runTimers(pickElement(WAIT_DURATIONS_MS, choice))],
  returnToForeground: [5, ({ phone }) => phone.appLifecycle.setActive(true)],
  recoverEnvironment: [12, recoverEnvironment],
  skipRetention: [1, skipRetention],

  dropRequest: [2, onRequestAsFault((_scope, pending) => failRequest(pending))],
  dropResponse: [6, onRequestAsFault(dropResponse)],
  delayRequest: [3, onRequestAsFault(({ phone }, { request }) => phone.lateRequests.push(request))],
  delayResponse: [4, onRequestAsFault(delayResponse)],
  truncateUpload: [1, truncateUpload],
  duplicateWrites: [5, asFault(duplicateWrites)],
  deliverLateRequests: [2, deliverLateRequests],
  serverError: [2, onRequestAsFault((_scope, { resolve }) => resolve(respondWithServerError()))],
  proxyError: [1, onRequestAsFault((_scope, { resolve }) => resolve(createPageFault(502)()))],

  goOffline: [
    2,
    asFault(({ phone }, choice) => phone.setOnline(false, { isSilent: choice % 2 === 0 })),
  ],
  enterCaptivePortal: [
    1,
    asFault(({ phone }, choice) => {
      phone.portalStatus = pickElement([200, 302, 403], choice);
    }),
  ],
  expireToken: [2, asFault(expireToken)],
  revokeSessions: [1, asFault(revokeSessions)],
  lockKeychain: [1, asFault(setOnDisk('lockedKeychainReadCount', 4))],
  jumpClock: [2, asFault(jumpClock)],
  fillDisk: [3, asFault(setOnDisk('writesUntilFull', 4))],
  terminateBetweenWrites: [7, asFault(setOnDisk('writesUntilTermination', 8))],
  relaunch: [2, asFault(({ phone }) => phone.launch())],
};
