import { setTimeout as sleep } from 'node:timers/promises';

import { createPlatformClient } from './client.js';

const POLL_INTERVAL_MS = 1000;
const CHECK_IN_INTERVAL_MS = 30_000;

/** A device reads within a degree of its first temperature setpoint. One with none sends no reading. */
function createReadings({ equipmentType, setpoints }) {
  const setpoint = setpoints.find(({ unit, isDifference }) => unit[0] === '°' && !isDifference);
  if (!setpoint) return [];
  // A sensor's setpoint is its high alarm.
  const offset = Math.random() - (equipmentType === 'temp_sensor' ? 4 : 0);
  const value = Number((setpoint.value + offset).toFixed(1));
  return [{ name: 'temperature', value, unit: setpoint.unit }];
}

/**
 * Starts a stand-in for the maker's platform, which uses only the documented API: it follows the
 * feed, and checks in every device that is not silent.
 */
export function startStandInPlatform({ serverUrl, apiKey }) {
  const client = createPlatformClient({ serverUrl, apiKey });
  const stopController = new AbortController();
  /** By `platformDeviceId`, in the order of commissioning. */
  const units = new Map();
  let silentFromMs = Infinity;
  let cursor = null;

  function applyChange({ type, device }) {
    if (!device) return;
    const id = device.platformDeviceId;
    const isSilent = Date.parse(device.commissionedAt) >= silentFromMs;
    if (type === 'device.released') units.delete(id);
    else units.set(id, { isSilent, nextCheckInMs: 0, ...units.get(id), device });
  }

  async function followFeed() {
    for (let hasMore = true; hasMore;) {
      const page = await client.listChanges(cursor);
      page.changes.forEach(applyChange);
      ({ cursor, hasMore } = page);
    }
  }

  async function sendDueCheckIns() {
    const nowMs = Date.now();
    const heardAt = new Date(nowMs).toISOString();
    const dueUnits = [...units.values()].filter(
      ({ isSilent, nextCheckInMs }) => !isSilent && nextCheckInMs <= nowMs,
    );
    await client.sendCheckIns(
      dueUnits.map(({ device }) => ({
        serial: device.serial,
        heardAt,
        readings: createReadings(device),
      })),
    );
    dueUnits.forEach((unit) => (unit.nextCheckInMs = nowMs + CHECK_IN_INTERVAL_MS));
  }

  /** An error with no code is a failed connection, as while the server restarts. */
  function handleError({ code, message }) {
    if (code) console.warn(`Stand-in platform: ${message}`);
    if (code === 'api_key_invalid') stopController.abort();
    if (code === 'cursor_expired') {
      cursor = null;
      units.clear();
    }
  }

  async function pollUntilStopped() {
    const { signal } = stopController;
    while (!signal.aborted) {
      await followFeed().then(sendDueCheckIns).catch(handleError);
      // The timer rejects when it is aborted.
      await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }

  const polling = pollUntilStopped();

  return {
    getState: (deviceCount) => ({
      areNewDevicesSilent: silentFromMs !== Infinity,
      devices: [...units.entries()]
        .slice(-deviceCount)
        .reverse()
        .map(([id, { device, isSilent }]) => ({
          id,
          label: device.label,
          siteName: device.site.name,
          isSilent,
        })),
    }),

    setNewDevicesSilent(isSilent) {
      silentFromMs = isSilent ? Date.now() : Infinity;
    },

    setDeviceSilent(id, isSilent) {
      if (units.has(id)) Object.assign(units.get(id), { isSilent, nextCheckInMs: 0 });
    },

    stop() {
      stopController.abort();
      return polling;
    },
  };
}
