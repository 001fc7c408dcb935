import { withSnapshot } from '../../infrastructure/database/transaction.js';
import { getBundle } from '../installs/bundle.js';
import { listCreditedTechnicians } from '../installs/credit-queries.js';
import { findApproverName, listIntactMediaFiles, listRemovedDevices } from './queries.js';
import { renderInChildProcess } from './render-process.js';

/**
 * What a report is made from. It holds only JSON values.
 * @typedef {object} ReportRecords
 * @property {object} bundle the API's Bundle
 * @property {string[]} technicianNames who did the work
 * @property {string | null} approverName
 * @property {{ label: string, equipmentType: string, reason: string | null }[]} removedDevices
 * @property {Record<string, string>} mediaPaths by media id; a damaged file has none
 */

/**
 * Reads from one snapshot, so that a concurrent review or upload cannot make the parts disagree.
 * @returns {Promise<ReportRecords | null>}
 */
export function readReportRecords({ pool, mediaStore }, installId) {
  return withSnapshot(pool, async (client) => {
    const bundle = await getBundle(client, installId);
    if (!bundle) return null;
    const technicians = await listCreditedTechnicians(client, installId);
    const files = await listIntactMediaFiles(client, installId);
    return {
      bundle,
      technicianNames: technicians.map(({ name }) => name),
      approverName: await findApproverName(client, installId),
      removedDevices: await listRemovedDevices(client, installId),
      mediaPaths: Object.fromEntries(
        files.map(({ id, fileName }) => [id, mediaStore.getUploadPath(fileName)]),
      ),
    };
  });
}

function getFileName({ site, scheduledDate }) {
  const siteName = site.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return `Handover report - ${siteName} - ${scheduledDate}.pdf`;
}

/**
 * Creates the handover report of an install in any status. It is marked as a draft until approval.
 * @param {{ paper: keyof typeof import('./paper-sizes.js').PAPER_SIZES, signal: AbortSignal }} options
 * @returns {Promise<{ fileName: string, bytes: number, content: import('node:stream').Readable } | null>}
 *   `null` for an unknown install. Read or destroy `content`, which holds a file open.
 */
export async function createHandoverReport(context, installId, { paper, signal }) {
  const records = await readReportRecords(context, installId);
  if (!records) return null;
  const pdf = await renderInChildProcess(context, { records, paper }, signal);
  return { ...pdf, fileName: getFileName(records.bundle.install) };
}
