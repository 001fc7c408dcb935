import { deleteExpiredCredentials } from '../accounts/session-queries.js';
import { deleteExpiredUploads } from '../imports/queries.js';
import { quarantineOrphanedUploads } from '../media/cleanup.js';
import { verifyRepairableMedia } from '../media/integrity.js';
import { deleteExpiredPresences } from '../presence/queries.js';
import { deleteExpiredBulkPreviews } from '../scheduling/preview-queries.js';
import { quarantineUnusedGuideImages } from './guide-images.js';

const FIRST_RUN_DELAY_MS = 5 * 60 * 1000;
const RUN_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Removes expired rows, and checks the media files. Safe to run on several instances at once. */
export async function runMaintenance(context) {
  await deleteExpiredCredentials(context.pool);
  await deleteExpiredUploads(context.pool);
  await deleteExpiredBulkPreviews(context.pool);
  await deleteExpiredPresences(context.pool);
  const orphanCount = await quarantineOrphanedUploads(context);
  await quarantineUnusedGuideImages(context);
  await verifyRepairableMedia(context);
  context.logger.info({ orphanCount }, 'maintenance finished');
}

/** Runs maintenance shortly after the start and then periodically. Returns a function to stop. */
export function scheduleMaintenance(context) {
  let timer;
  function scheduleRun(delayMs) {
    timer = setTimeout(() => {
      scheduleRun(RUN_INTERVAL_MS);
      runMaintenance(context).catch((error) => {
        context.logger.error({ err: error }, 'maintenance failed');
      });
    }, delayMs);
  }
  scheduleRun(FIRST_RUN_DELAY_MS);
  return () => clearTimeout(timer);
}
