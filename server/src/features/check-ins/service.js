import { z } from 'zod';
import { removeSeparators } from '../../../domain/identifier.js';
import { isInstallActive } from '../../../domain/install-status.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { publishNotification } from '../../infrastructure/events/publish.js';
import { isPlatformConnected, markCheckInsSent } from '../api-keys/queries.js';
import { recordKeyAuditEvent } from '../api-keys/service.js';
import { findBindings, getHeardTimes, listCheckInsOfInstall, upsertCheckIns } from './queries.js';

/** How far the platform's clock may run ahead of the server's. */
const CLOCK_TOLERANCE_MS = 10_000;
const UNIX_EPOCH = new Date(0);

const timeSchema = z.iso.datetime({ offset: true });

/** A serial matches as sent, or in the registry's upper case, with or without its separators. */
function listSpellings(serial) {
  const upperCase = serial.trim().toUpperCase();
  return [serial, upperCase, removeSeparators(upperCase)];
}

/** Returns the items as check-ins, each with its binding, or with the outcome that rejects it. */
async function resolveItems(client, items) {
  const spellings = items.map(({ serial }) => listSpellings(serial));
  const bindings = await findBindings(client, [...new Set(spellings.flat())]);
  const bindingsBySerial = new Map(bindings.map((binding) => [binding.serial, binding]));
  const latestTimeMs = Date.now() + CLOCK_TOLERANCE_MS;

  return items.map(({ readings = [], ...item }, index) => {
    const binding = spellings[index].map((serial) => bindingsBySerial.get(serial)).find(Boolean);
    const heardAt = new Date(item.heardAt);
    if (!binding) return { rejection: 'unknown_serial' };
    if (!binding.platformDeviceId) return { rejection: 'not_commissioned' };
    if (!timeSchema.safeParse(item.heardAt).success || heardAt < UNIX_EPOCH)
      return { rejection: 'invalid_time' };
    if (heardAt > latestTimeMs) return { rejection: 'future_time' };
    return { ...binding, heardAt, readings };
  });
}

function selectLatestOfEachSerial(checkIns) {
  const latestBySerial = new Map();
  for (const checkIn of checkIns) {
    const latest = latestBySerial.get(checkIn.serial);
    if (!latest || checkIn.heardAt > latest.heardAt) latestBySerial.set(checkIn.serial, checkIn);
  }
  return [...latestBySerial.values()];
}

/** Stores the check-ins that are their serials' latest, and returns an outcome for each. */
async function storeCheckIns(client, checkIns) {
  const accepted = checkIns.filter(({ rejection }) => !rejection);
  const candidates = selectLatestOfEachSerial(accepted);
  const storedSerials = await upsertCheckIns(client, candidates);
  const stored = new Set(candidates.filter(({ serial }) => storedSerials.has(serial)));
  const otherSerials = accepted.filter((entry) => !stored.has(entry)).map(({ serial }) => serial);
  const heardTimes = await getHeardTimes(client, otherSerials);

  return checkIns.map((checkIn) => {
    if (checkIn.rejection) return checkIn.rejection;
    if (stored.has(checkIn)) return 'stored';
    return checkIn.heardAt < heardTimes.get(checkIn.serial) ? 'outdated' : 'unchanged';
  });
}

/** Sends one event for each install that a technician is still working on. */
function publishCheckIns(context, checkIns) {
  const technicianIds = new Map(
    checkIns
      .filter(({ status, technicianId }) => technicianId && isInstallActive(status))
      .map(({ installId, technicianId }) => [installId, technicianId]),
  );
  for (const [id, accountId] of technicianIds) {
    publishNotification(context, accountId, 'install:check-ins', { id });
  }
}

/**
 * Keeps each device's latest check-in. It takes no install's lock and raises no revision, so it
 * delays no phone and causes no bundle download.
 * @param {{ serial: string, heardAt: string, readings?: object[] }[]} items
 * @returns {Promise<{ serial: string, outcome: string }[]>} in the order of `items`
 */
export async function saveCheckIns(context, key, items) {
  const checkIns = await resolveItems(context.pool, items);
  const outcomes = await withTransaction(context.pool, async (client) => {
    const itemOutcomes = await storeCheckIns(client, checkIns);
    if (itemOutcomes.includes('stored') && (await markCheckInsSent(client, key.id))) {
      const text = 'the first check-in arrived';
      await recordKeyAuditEvent(client, key, { type: 'platform_connected', text });
    }
    return itemOutcomes;
  });
  publishCheckIns(
    context,
    checkIns.filter((_checkIn, index) => outcomes[index] === 'stored'),
  );
  return items.map(({ serial }, index) => ({ serial, outcome: outcomes[index] }));
}

/** @returns {Promise<import('../../../domain/check-ins.js').InstallCheckIns>} */
export async function getInstallCheckIns(client, installId) {
  const checkedAt = new Date().toISOString();
  const isConnected = await isPlatformConnected(client);
  const checkIns = isConnected ? await listCheckInsOfInstall(client, installId) : [];
  return { isConnected, checkedAt, checkIns };
}
