import { randomBytes } from 'node:crypto';

import { createApi } from '@services/api/index.js';
import { createStore } from '@store/index.js';
import { launchApp } from '@store/thunks/index.js';

import { createFakeSystem } from '../../dev/fakes/adapters.js';
import { createManualClock } from '../../dev/fakes/clock.js';
import { waitForever } from '../../dev/fakes/faults.js';
import { SAMPLE_PICTURE, SAMPLE_SIGNATURE } from '../../dev/fakes/images.js';
import { createFakeSocket } from '../../dev/fakes/socket.js';
import { createFakeAppLifecycle, createFakeConnectivity } from '../../dev/fakes/subscriptions.js';
import { createFakeTransfer } from '../../dev/fakes/transfer.js';
import { createFaultyDisk } from '../fakes/faultyDisk.js';
import {
  createFaultyNetwork,
  createHttpAdapter,
  createServerTimeFault,
  dropRequest,
} from '../fakes/faultyNetwork.js';

/** Decoders ignore what follows an image's end marker, so a random suffix makes it unique. */
function appendRandomBytes(base64) {
  return Buffer.concat([Buffer.from(base64, 'base64'), randomBytes(8)]).toString('base64');
}

export function createUniquePicture() {
  const [prefix, sampleBase64] = SAMPLE_PICTURE.uri.split(',');
  const base64 = appendRandomBytes(sampleBase64);
  return { ...SAMPLE_PICTURE, uri: `${prefix},${base64}`, base64 };
}

export function createUniqueSignature() {
  return appendRandomBytes(SAMPLE_SIGNATURE.base64Png);
}

function createAppProcess() {
  const appProcess = { isTerminated: false };
  appProcess.termination = new Promise((resolve) => {
    appProcess.terminate = () => {
      appProcess.isTerminated = true;
      resolve();
    };
  });
  return appProcess;
}

/** The app's real store, sync and API client, on a disk, a network and a clock that can fail. */
export class TestPhone {
  disk = createFaultyDisk();
  network = createFaultyNetwork();
  clock = createManualClock(Date.now());
  system = createFakeSystem();
  isOnline = true;
  /** The account that signs in on the browser's page. */
  accountId = null;
  /** Called with each process's adapters, to replace some. */
  overrideAdapters = () => ({});
  #skippedMs = 0;
  #removeServerTimeRule = null;

  constructor(backend) {
    this.backend = backend;
    this.network.addRule(() => !this.isOnline, dropRequest);
  }

  #createAdapters(appProcess) {
    const fetch = async (url, init) => {
      const response = await (appProcess.isTerminated ? waitForever : this.network.fetch)(
        url,
        init,
      );
      return appProcess.isTerminated ? waitForever() : response;
    };
    const storage = this.disk.mount(appProcess);
    const adapters = {
      ...storage,
      clock: this.clock,
      connectivity: this.connectivity,
      appLifecycle: this.appLifecycle,
      transfer: createFakeTransfer({ files: storage.files, fetch }),
      httpAdapter: createHttpAdapter(fetch),
      browserSignIn: { authorize: () => this.backend.authorize(this.accountId) },
      imageResizer: { resizePhoto: async ({ uri }) => ({ uri }) },
      system: this.system,
      createId: () => crypto.randomUUID(),
    };
    return { ...adapters, ...this.overrideAdapters(adapters) };
  }

  /** Ends the running process, if any, without warning, and starts one on the same disk. */
  async launch() {
    this.appProcess?.terminate();
    this.appProcess = createAppProcess();
    this.clock = createManualClock(this.clock.now());
    this.connectivity = createFakeConnectivity(this.isOnline);
    this.appLifecycle = createFakeAppLifecycle();
    this.socket = createFakeSocket();

    const adapters = this.#createAdapters(this.appProcess);
    const api = createApi({ baseUrl: this.backend.url, ...adapters });
    this.store = createStore({ ...adapters, api, socket: this.socket });
    await this.dispatch(launchApp());
    await this.waitUntilIdle();
  }

  /** Dispatches a thunk. Resolves to undefined if the process terminates before the thunk ends. */
  dispatch(thunk) {
    return Promise.race([this.store.dispatch(thunk), this.appProcess.termination]);
  }

  select(selector, ...parameters) {
    return selector(this.store.getState(), ...parameters);
  }

  waitUntilIdle() {
    return this.network.waitUntilIdle();
  }

  advanceTime(durationMs) {
    return this.clock.advanceTime(durationMs, () => this.waitUntilIdle());
  }

  /** Moves the phone's and the server's time forward, and runs no timer. */
  skipTime(durationMs) {
    this.clock.shiftWallClock(durationMs);
    this.#skippedMs += durationMs;
    this.#removeServerTimeRule?.();
    const fault = createServerTimeFault(this.#skippedMs);
    this.#removeServerTimeRule = this.network.addRule(/^GET .*\/installs$/, fault);
  }

  /** `isSilent` changes the coverage without the OS reporting it. */
  async setOnline(isOnline, { isSilent = false } = {}) {
    this.isOnline = isOnline;
    this.connectivity.setOnline(isOnline, { isSilent });
    await this.waitUntilIdle();
  }
}
