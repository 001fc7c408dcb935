import { createApi } from '@services/api/index.js';

import { createFakeAdapters } from '../../dev/fakes/adapters.js';
import { createFakeApi } from '../../dev/fakes/api.js';
import { createHttpAdapter } from '../fakes/faultyNetwork.js';

/** Matches the serial pattern, and is not in the device registry. */
export const UNKNOWN_SERIAL = 'FFFFFFFFFFFF';

/**
 * An API client, with the office actions that the suites need.
 * @typedef {object} Target
 * @property {object} api
 * @property {(flag: { deviceId: string, stepId: string }) => Promise<void>} returnInstall
 * @property {(device: object, checkIn: { heardAt: string, readings: object[] }) => Promise<void>}
 *   sendCheckIn acts as the maker's platform
 */

async function connectToServer({ backend, adapters, technician, installId }) {
  const httpAdapter = createHttpAdapter(fetch);
  const api = createApi({ ...adapters, baseUrl: backend.url, httpAdapter });
  await api.createSession(await backend.authorize(technician.id));
  await backend.disconnectPlatform();
  return {
    api,
    sendCheckIn: ({ serial }, checkIn) => backend.sendCheckIns([{ serial, ...checkIn }]),
    async returnInstall(flag) {
      const flags = [{ ...flag, comment: 'Check this step' }];
      await backend.returnInstall({ installId, comment: 'One fix', flags });
    },
  };
}

/** The fake starts from the real server's bundle, so both targets start with the same install. */
async function connectToFake({ backend, adapters, installId }) {
  const bundles = [await backend.getBundle(installId)];
  const api = createFakeApi({ adapters, bundles, rejectedSerials: [UNKNOWN_SERIAL] });
  return {
    api,
    async sendCheckIn({ platformDeviceId }, checkIn) {
      api.server.checkIns = [{ platformDeviceId, ...checkIn }];
    },
    async returnInstall(flag) {
      api.updateBundle(installId, (bundle) => {
        const reviewedAt = new Date().toISOString();
        bundle.flags = [{ id: crypto.randomUUID(), kind: 'return', ...flag }];
        Object.assign(bundle.install, { status: 'returned', reviewedAt, flagCount: 1 });
      });
    },
  };
}

export const TARGETS = { 'the real server': connectToServer, 'the fake API': connectToFake };

/**
 * Creates a technician and an install with one thermostat, and connects to a target.
 * @returns {Promise<Target & { adapters: object, installId: string, deviceId: string }>}
 */
export async function openTarget(backend, connect) {
  const technician = await backend.createAccount();
  const install = await backend.createInstall({ technicianId: technician.id, deviceCount: 1 });
  const { installId, deviceIds } = install;
  const adapters = createFakeAdapters();
  const target = await connect({ backend, adapters, technician, installId });
  return { ...target, adapters, installId, deviceId: deviceIds[0] };
}
