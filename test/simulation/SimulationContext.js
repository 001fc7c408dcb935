import * as selectors from '@store/selectors/index.js';
import * as thunks from '@store/thunks/index.js';

import { createPageFault } from '../fakes/faultyNetwork.js';
import { startVisit } from '../support/visit.js';
import { assertReviewIsComplete, countSubmissions } from './invariants.js';
import { Model } from './Model.js';

/** The codes with which the app may refuse an edit. Any other rejection is a violation. */
const EXPECTED_ERROR_CODES = [
  'storage_full',
  'install_read_only',
  'step_not_editable',
  'device_incomplete',
  'device_not_deletable',
  'submit_conditions_unmet',
  'submit_started',
];

const MAX_DELIVERY_COUNT = 1000;

/**
 * One run's phone, install and model. The phone's requests wait in `pendingRequests` until a step
 * decides their outcome, so the steps alone determine the order of events.
 */
export class SimulationContext {
  model = new Model();
  /** `{ request, resolve, reject, reply? }`; `reply` is set when only the response is pending. */
  pendingRequests = [];
  /** Requests that may still reach the server, although nothing waits for their response. */
  lateRequests = [];
  portalStatus = null;
  isTokenExpired = false;
  submissionCount = 0;
  faultCount = 0;
  #textCount = 0;

  static async create(backend, { deviceCount }) {
    const visit = await startVisit(backend, { deviceCount });
    const serials = await Promise.all([1, 2, 3, 4].map(() => backend.registerSerial()));
    return new SimulationContext({ backend, visit, serials });
  }

  constructor({ backend, visit, serials }) {
    Object.assign(this, { backend, visit, serials, phone: visit.phone });
    visit.deviceIds.forEach((deviceId) => this.model.addDevice(deviceId, 'Dining room'));

    const { network } = this.phone;
    network.addRule(
      () => this.portalStatus !== null,
      () => createPageFault(this.portalStatus)(),
    );
    network.addRule(
      /./,
      (request) =>
        new Promise((resolve, reject) => this.pendingRequests.push({ request, resolve, reject })),
    );
  }

  createUniqueText() {
    this.#textCount += 1;
    return `Text ${this.#textCount}`;
  }

  isSignedIn() {
    return this.phone.select(selectors.selectSession).status === 'signed_in';
  }

  async #replaceExpiredToken(request) {
    if (!this.isTokenExpired || !request.init.headers?.Authorization) return request;
    const Authorization = `Bearer ${await this.backend.createExpiredToken(this.visit.technician)}`;
    return {
      ...request,
      init: { ...request.init, headers: { ...request.init.headers, Authorization } },
    };
  }

  /** Sends a request to the real server, and checks any review that it starts. */
  async forward(request) {
    const reply = await this.phone.network.forward(await this.#replaceExpiredToken(request));
    if (request.name.endsWith('/submit')) {
      const bundle = await this.visit.getServerBundle();
      if (countSubmissions(bundle) > this.submissionCount) assertReviewIsComplete(this, bundle);
      this.submissionCount = countSubmissions(bundle);
    }
    return reply;
  }

  /** Removes and returns one pending request, or undefined when there is none. */
  takePendingRequest(index) {
    return this.pendingRequests.splice(index % this.pendingRequests.length, 1)[0];
  }

  async deliver(pending) {
    pending.resolve(pending.reply ?? (await this.forward(pending.request)));
    if (pending.request.name.includes('/auth/')) this.isTokenExpired = false;
    await this.waitUntilIdle();
  }

  async deliverAll() {
    await this.waitUntilIdle();
    for (let count = 0; this.pendingRequests.length > 0; count += 1) {
      if (count === MAX_DELIVERY_COUNT) throw new Error('The phone sends requests without end');
      await this.deliver(this.takePendingRequest(0));
    }
  }

  /** Lets the phone react, and launches it again if it has been terminated. */
  async waitUntilIdle() {
    await this.phone.waitUntilIdle();
    while (this.phone.appProcess.isTerminated) await this.phone.launch();
  }

  async advanceTime(durationMs) {
    await this.phone.advanceTime(durationMs);
    await this.waitUntilIdle();
  }

  /** Dispatches a thunk that needs the network, and delivers its requests until it has ended. */
  async runOnline(thunk) {
    let hasEnded = false;
    const markEnded = () => (hasEnded = true);
    this.phone.dispatch(thunk).then(markEnded, markEnded);
    // A request that an earlier fault left unanswered holds the thunk up until it times out.
    for (let seconds = 0; !hasEnded; seconds += 1) {
      await this.deliverAll();
      if (!hasEnded) await this.advanceTime(1000);
      if (seconds > 600) throw new Error('A thunk did not end within 10 minutes');
    }
  }

  /** Does what a technician would who finds the sign-in screen, or the site not downloaded. */
  async reopenInstall() {
    if (!this.isSignedIn()) {
      const authorization = await this.backend.authorize(this.visit.technician.id);
      this.phone.backend = { ...this.backend, authorize: async () => authorization };
      await this.runOnline(thunks.signIn());
    }
    const { installId } = this.visit;
    if (this.visit.getInstall()?.offlineReady === false) {
      await this.runOnline(thunks.downloadInstall({ installId }));
    }
  }

  /**
   * Makes an edit, and resolves to whether it was saved. An edit that a termination interrupts may
   * be saved or not; it counts as saved when `isShown()` after the next launch.
   */
  async saveEdit(createThunk, input, isShown) {
    if (!this.visit.getInstall()?.offlineReady) return false;
    const { store, appProcess } = this.phone;
    const saving = store.dispatch(createThunk({ installId: this.visit.installId, ...input })).then(
      () => true,
      (error) => (EXPECTED_ERROR_CODES.includes(error.code) ? false : Promise.reject(error)),
    );
    const isSaved = await Promise.race([saving, appProcess.termination]);
    await this.waitUntilIdle();
    return isSaved ?? isShown();
  }
}
