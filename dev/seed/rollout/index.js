import { hashPassword } from '../../../server/src/features/accounts/passwords.js';
import {
  findAccountWithPassword,
  insertAccount,
} from '../../../server/src/features/accounts/queries.js';
import { recordChangesOfInstalls } from '../../../server/src/features/change-feed/recording-queries.js';
import { applyInstallChange } from '../../../server/src/features/installs/write.js';
import { upsertSerials } from '../../../server/src/features/registry/queries.js';
import { addCancellations } from '../../../server/src/features/scheduling/changes.js';
import { createInstall } from '../../../server/src/features/scheduling/service.js';
import { insertSite } from '../../../server/src/features/sites/queries.js';
import { findLatestTemplate } from '../../../server/src/features/templates/queries.js';
import { addCalendarDays, getToday } from '../../../server/src/infrastructure/calendar.js';
import { withTransaction } from '../../../server/src/infrastructure/database/transaction.js';
import { ACCOUNTS } from '../accounts.js';
import { renderSampleImages } from '../images.js';
import { recordResubmission, recordReview, recordSubmission, recordWork } from '../visit.js';
import { getSeededFraction, pickItem, planRollout, ROLLOUT_TECHNICIANS } from './plan.js';

const MINUTE_MS = 60_000;
const SERIAL_PREFIXES = {
  gateway: 'D2E85B00',
  thermostat: 'A4C13900',
  temp_sensor: 'C6A13B5F0000',
};

const PHOTO_FLAG = {
  deviceLabel: 'Dining room',
  stepId: 'thermostat-photos',
  comment: 'The terminal letters are out of focus.',
};
const WIRING_FLAG = {
  deviceLabel: 'Dining room',
  stepId: 'thermostat-wiring',
  comment: 'The photo shows a wire that isn’t recorded.',
};
const SENSOR_FLAG = {
  deviceLabel: 'Produce shelf',
  stepId: 'sensor-photos',
  comment: 'Show the whole shelf.',
};
const LIKELY_FLAGS = [PHOTO_FLAG, PHOTO_FLAG, PHOTO_FLAG, WIRING_FLAG, WIRING_FLAG, SENSOR_FLAG];

async function insertTechnicians(client) {
  const passwordHash = await hashPassword(ACCOUNTS.technician.password);
  const accountsByEmail = new Map();
  for (const technician of ROLLOUT_TECHNICIANS) {
    accountsByEmail.set(
      technician.email,
      await insertAccount(client, { ...technician, passwordHash }),
    );
  }
  return accountsByEmail;
}

async function registerSerials(client, index) {
  const entries = Object.entries(SERIAL_PREFIXES).map(([equipmentType, prefix]) => ({
    equipmentType,
    serial: prefix + index.toString(16).toUpperCase().padStart(4, '0'),
  }));
  await upsertSerials(client, entries);
  return Object.fromEntries(entries.map(({ equipmentType, serial }) => [equipmentType, [serial]]));
}

/** Each visit has its own pace, so that review waits differ. */
function createVisitClock({ index, scheduledDate }) {
  const pace = 0.2 + getSeededFraction(index, 'pace') * 0.6;
  let timeMs = new Date(`${scheduledDate}T09:00`).getTime();
  return (minutes) => {
    timeMs = Math.min(timeMs + minutes * pace * MINUTE_MS, Date.now());
    return new Date(timeMs);
  };
}

/** Most past visits are approved, some after a return. A few were missed, or still await review. */
async function recordPastVisit(visit, plan, { isRecent }) {
  const { index, technician } = plan;
  const isOneIn = (count, purpose) => getSeededFraction(index, purpose) < 1 / count;
  if (isRecent && isOneIn(8, 'missed')) return;
  await recordWork(visit, plan);
  await recordSubmission(visit, plan);
  if (isRecent && isOneIn(8, 'waiting')) return;
  if (getSeededFraction(index, 'returned') < technician.returnRate) {
    const flags = [pickItem(LIKELY_FLAGS, index, 'flag')];
    await recordReview(visit, {
      status: 'returned',
      review: { comment: 'One thing to fix.', flags },
    });
    if (isRecent && isOneIn(2, 'unfixed')) return;
    await recordResubmission(visit);
  }
  await recordReview(visit, { status: 'approved', review: { comment: null, flags: [] } });
}

/**
 * Adds the sample rollout to a database that has the sample data, unless it is already there.
 * @returns {Promise<ReturnType<typeof planRollout> | null>} the visits that were added
 */
export async function seedRollout({ pool, mediaStore }, siteCount) {
  if (await findAccountWithPassword(pool, ROLLOUT_TECHNICIANS[0].email)) return null;
  const today = getToday();
  const plans = planRollout(today, siteCount);
  const images = await renderSampleImages();

  await withTransaction(pool, async (client) => {
    const { steps } = await findLatestTemplate(client);
    const reviewer = await findAccountWithPassword(client, ACCOUNTS.reviewer.email);
    const accountsByEmail = await insertTechnicians(client);
    for (const plan of plans) {
      const { index, scheduledDate, devices } = plan;
      const technician = accountsByEmail.get(plan.technician?.email);
      const site = await insertSite(client, plan.site);
      const install = await createInstall(client, {
        siteId: site.id,
        technicianId: technician?.id ?? null,
        scheduledDate,
        devices,
        actorId: reviewer.id,
      });
      await client.query(
        "UPDATE audit_events SET created_at = now() - interval '7 weeks' WHERE install_id = $1",
        [install.id],
      );
      const availableSerials = await registerSerials(client, index);

      if (index % 75 === 60) {
        await applyInstallChange(
          client,
          { installId: install.id, actorId: reviewer.id },
          (_client, lockedInstall) =>
            addCancellations(client, [
              { install: lockedInstall, reason: 'The store is closed for a remodel.' },
            ]),
        );
      } else if (scheduledDate < today && technician) {
        const visit = {
          client,
          mediaStore,
          images,
          steps,
          availableSerials,
          accounts: { technician, reviewer },
          installId: install.id,
          deviceIdsByLabel: Object.fromEntries(install.devices.map(({ id, label }) => [label, id])),
          advanceClock: createVisitClock(plan),
        };
        await recordPastVisit(visit, plan, {
          isRecent: scheduledDate >= addCalendarDays(today, -5),
        });
        await recordChangesOfInstalls(client, [install.id]);
      }
    }
  });
  await pool.query('ANALYZE');
  return plans;
}
