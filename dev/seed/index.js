import { fileURLToPath } from 'node:url';
import { hashPassword } from '../../server/src/features/accounts/passwords.js';
import { insertAccount } from '../../server/src/features/accounts/queries.js';
import { recordChangesOfInstalls } from '../../server/src/features/change-feed/recording-queries.js';
import {
  publishGuide,
  publishTemplates,
  readTemplateFile,
} from '../../server/src/features/publishing/index.js';
import { upsertSerials } from '../../server/src/features/registry/queries.js';
import { createInstall } from '../../server/src/features/scheduling/service.js';
import { insertSite } from '../../server/src/features/sites/queries.js';
import { withTransaction } from '../../server/src/infrastructure/database/transaction.js';
import { ACCOUNTS } from './accounts.js';
import { renderSampleImages } from './images.js';
import { recordIncidents } from './incidents.js';
import { SAMPLE_INSTALLS } from './installs.js';
import { SEEDED_SERIALS, UNUSED_SERIALS } from './serials.js';
import { recordReview, recordSubmission, recordWork } from './visit.js';

const GUIDE_DIRECTORY = fileURLToPath(new URL('guide', import.meta.url));
const TEMPLATES_PATH = fileURLToPath(new URL('templates.json', import.meta.url));

const MINUTE_MS = 60_000;
const VISIT_START_HOUR = 9;
const MAX_VISIT_DURATION_MS = 5 * 60 * MINUTE_MS;
const ASSIGNMENT_LEAD_DAYS = 4;
const MODELS = {
  gateway: 'G2',
  controller: 'C8',
  thermostat: 'T40',
  refrigeration_unit: 'RC20',
  temp_sensor: 'S1',
};

function getLocalMorning(dayOffset) {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, VISIT_START_HOUR);
}

/** The visit starts early enough that none of its records is dated in the future. */
function createVisitClock(dayOffset) {
  let timeMs = Math.min(getLocalMorning(dayOffset).getTime(), Date.now() - MAX_VISIT_DURATION_MS);
  return (minutes) => {
    timeMs += minutes * MINUTE_MS;
    return new Date(timeMs);
  };
}

async function insertAccounts(client) {
  const accounts = {};
  for (const [key, { email, displayName, role, password }] of Object.entries(ACCOUNTS)) {
    const passwordHash = await hashPassword(password);
    accounts[key] = await insertAccount(client, { email, displayName, role, passwordHash });
  }
  return accounts;
}

function insertRegistry(client) {
  const entries = Object.entries(MODELS).flatMap(([equipmentType, model]) =>
    [...UNUSED_SERIALS[equipmentType], ...SEEDED_SERIALS[equipmentType]].map((serial) => ({
      serial,
      equipmentType,
      model,
    })),
  );
  return upsertSerials(client, entries);
}

async function insertSampleInstall(dependencies, sample) {
  const { client, accounts } = dependencies;
  const site = await insertSite(client, sample.site);
  const { id: installId, devices } = await createInstall(client, {
    siteId: site.id,
    technicianId: accounts.technician.id,
    scheduledDate: getLocalMorning(sample.dayOffset),
    devices: sample.devices,
    actorId: accounts.admin.id,
  });
  await client.query('UPDATE audit_events SET created_at = $2 WHERE install_id = $1', [
    installId,
    getLocalMorning(sample.dayOffset - ASSIGNMENT_LEAD_DAYS),
  ]);

  const visit = {
    ...dependencies,
    installId,
    deviceIdsByLabel: Object.fromEntries(devices.map(({ id, label }) => [label, id])),
    advanceClock: createVisitClock(sample.dayOffset),
  };
  if (sample.status === 'assigned') return;
  await recordWork(visit, sample);
  await recordIncidents(visit, sample);
  await recordChangesOfInstalls(client, [installId]);
  if (sample.status === 'in_progress') return;
  await recordSubmission(visit, sample);
  if (sample.status === 'submitted') return;
  await recordReview(visit, sample);
  await recordChangesOfInstalls(client, [installId]);
}

/**
 * Fills a migrated database with the sample data, unless it already has an account. An interrupted
 * run can be repeated: publishing is idempotent, and the rest is one transaction.
 * @returns {Promise<boolean>} whether the sample data was added
 */
export async function seedDatabase(context) {
  const { pool, mediaStore } = context;
  const { rowCount: accountCount } = await pool.query('SELECT FROM accounts LIMIT 1');
  if (accountCount > 0) return false;

  const [images, steps] = await Promise.all([
    renderSampleImages(),
    readTemplateFile(TEMPLATES_PATH),
    mediaStore.createDirectories(),
    publishGuide(context, GUIDE_DIRECTORY),
  ]);
  await publishTemplates(context, TEMPLATES_PATH);

  await withTransaction(pool, async (client) => {
    const accounts = await insertAccounts(client);
    await insertRegistry(client);
    const availableSerials = structuredClone(SEEDED_SERIALS);
    for (const sample of Object.values(SAMPLE_INSTALLS)) {
      await insertSampleInstall(
        { client, mediaStore, images, steps, accounts, availableSerials },
        sample,
      );
    }
  });
  return true;
}
