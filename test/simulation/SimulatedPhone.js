import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createPageFault, createServerTimeFault } from '../fakes/faultyNetwork.js';
import { TestPhone } from '../support/TestPhone.js';

/** The codes with which the app may reject an edit. Any other rejection is a violation. */
const EXPECTED_ERROR_CODES = [
  'storage_full',
  'install_read_only',
  'step_not_editable',
  'device_incomplete',
  'device_not_deletable',
  'signature_name_locked',
  'submit_conditions_unmet',
  'submit_started',
  'too_many_photos',
];

const MAX_DELIVERY_COUNT = 1000;

export const isBundleRequest = ({ name }) => name.endsWith('/bundle-difference');
export const isWriteRequest = (request) =>
  !/^(GET|HEAD)|\/auth\//.test(request.name) && !isBundleRequest(request);

/**
 * A phone whose requests wait in `pendingRequests` until a step decides their outcome, so the steps
 * alone determine the order of events. Its timers are manual, and its wall clock is the true time
 * plus `clockSkewMs`.
 */
export class SimulatedPhone extends TestPhone {
  /** `{ request, resolve, reject, reply? }`; `reply` is set when only the response is pending. */
  pendingRequests = [];
  /** Requests that may still reach the server, although nothing waits for their response. */
  lateRequests = [];
  portalStatus = null;
  isTokenExpired = false;
  hasCorruptRow = false;
  hasLostCounter = false;
  hasClockJumped = false;
  /** Added to the time that the server reports to this phone. */
  skippedMs = 0;
  overrideAdapters = ({ clock }) => ({
    clock: { ...clock, now: () => Date.now() + this.clockSkewMs },
  });

  /** @param {(phone: SimulatedPhone, request: object, send: Function) => Promise<object>} observeRequest */
  constructor(backend, { technician, clockSkewMs, observeRequest }) {
    super(backend);
    Object.assign(this, { technician, clockSkewMs, observeRequest, accountId: technician.id });
    this.network.addRule(
      () => this.portalStatus !== null,
      () => createPageFault(this.portalStatus)(),
    );
    this.network.addRule(
      /./,
      (request) =>
        new Promise((resolve, reject) => this.pendingRequests.push({ request, resolve, reject })),
    );
  }

  get hasSkippedRetention() {
    return this.skippedMs > 0;
  }

  isSignedIn() {
    return this.select(selectors.selectSession).status === 'signed_in';
  }

  getInstall(installId) {
    return this.select(selectors.selectInstall, installId);
  }

  getOutboxItems(installId) {
    return this.select(selectors.selectOutboxItems, installId);
  }

  async #replaceExpiredToken(request) {
    if (!this.isTokenExpired || !request.init.headers?.Authorization) return request;
    const Authorization = `Bearer ${await this.backend.createExpiredToken(this.technician)}`;
    const headers = { ...request.init.headers, Authorization };
    return { ...request, init: { ...request.init, headers } };
  }

  /** Sends a request to the real server. */
  forward(request) {
    const hasServerTime = this.hasSkippedRetention && request.name === 'GET /installs';
    const send = hasServerTime ? createServerTimeFault(this.skippedMs) : this.network.forward;
    return this.observeRequest(this, request, async () =>
      send(await this.#replaceExpiredToken(request), this.network.forward),
    );
  }

  /** Removes and returns one pending request, or undefined when there is none. */
  takePendingRequest(index) {
    return this.pendingRequests.splice(index % this.pendingRequests.length, 1)[0];
  }

  /** Delivers other requests until one matches, and then removes and returns that one, if any. */
  async takeMatchingRequest(matches) {
    while (this.pendingRequests.length > 0) {
      const index = this.pendingRequests.findIndex(({ request }) => matches(request));
      if (index >= 0) return this.takePendingRequest(index);
      await this.deliver(this.takePendingRequest(0));
    }
    return undefined;
  }

  async deliver(pending) {
    pending.resolve(pending.reply ?? (await this.forward(pending.request)));
    if (pending.request.name.includes('/auth/')) this.isTokenExpired = false;
    await this.waitUntilRunning();
  }

  async deliverAll(onRequest) {
    await this.waitUntilRunning();
    for (let count = 0; this.pendingRequests.length > 0; count += 1) {
      if (count === MAX_DELIVERY_COUNT) throw new Error('The phone sends requests without end');
      const pending = this.takePendingRequest(0);
      onRequest?.(pending.request);
      await this.deliver(pending);
    }
  }

  /** Lets the phone react, and launches it again if it has been terminated. */
  async waitUntilRunning() {
    await this.waitUntilIdle();
    while (this.appProcess.isTerminated) await this.launch();
  }

  async runTimers(durationMs) {
    await this.advanceTime(durationMs);
    await this.waitUntilRunning();
  }

  /** Dispatches a thunk that needs the network, and delivers its requests until it has ended. */
  async runOnline(thunk) {
    let hasEnded = false;
    const markEnded = () => (hasEnded = true);
    this.dispatch(thunk).then(markEnded, markEnded);
    // A request that an earlier fault left unanswered blocks the thunk until it times out.
    for (let seconds = 0; !hasEnded; seconds += 1) {
      await this.deliverAll();
      if (!hasEnded) await this.runTimers(1000);
      if (seconds > 600) throw new Error('A thunk did not end within 10 minutes');
    }
  }

  /** Signs in if the app asks for it, and downloads each listed install that is not ready. */
  async openInstalls() {
    if (!this.isSignedIn()) {
      const authorization = await this.backend.createAuthorization(this.technician.id);
      this.backend = { ...this.backend, authorize: async () => authorization };
      await this.runOnline(thunks.signIn());
      await this.deliverAll();
    }
    for (const { id: installId, offlineReady } of this.select(selectors.selectInstalls)) {
      if (!offlineReady) await this.runOnline(thunks.downloadInstall({ installId }));
    }
  }

  /**
   * Makes an edit, and resolves to whether it was saved. An edit that a termination interrupts may
   * be saved or not; it counts as saved when `isShown()` after the next launch.
   */
  async saveEdit(thunk, isShown) {
    const saving = this.store.dispatch(thunk).then(
      () => true,
      (error) => (EXPECTED_ERROR_CODES.includes(error.code) ? false : Promise.reject(error)),
    );
    const isSaved = await Promise.race([saving, this.appProcess.termination]);
    await this.waitUntilRunning();
    return isSaved ?? Boolean(isShown());
  }
}
