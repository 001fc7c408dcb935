import { LIMITS } from '../../../domain/limits.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { formatMegabytes } from '../../infrastructure/text-format.js';
import { recordAuditEvent } from '../audit/queries.js';
import { publishInstallStatus } from '../installs/notifications.js';
import { findLatestTemplate } from '../templates/queries.js';
import { installImporter } from './install-importer.js';
import { serialImporter } from './serial-importer.js';
import { formatSummary } from './summary.js';
import { UnreadableFileError } from './table.js';

/**
 * @typedef {import('./problem-list.js').Problem} Problem
 * @typedef {{ rowNumber: number, values: object, action: 'add' | 'update' | 'skip' }} PlannedRow
 *
 * @typedef {object} Importer
 * @property {string} auditEventType
 * @property {(client: object) => Promise<void>} acquireLock Serializes imports of this kind.
 * @property {(client: object, content: Buffer, template: object) =>
 *   Promise<import('./table.js').Table>} planImport Writes nothing; `rows` are `PlannedRow`s.
 * @property {(client: object, rows: PlannedRow[], options: object) => Promise<string[]>}
 *   applyImport Resolves with the ids of the installs to announce to phones.
 *
 * @typedef {object} ImportPlan
 * @property {PlannedRow[]} rows
 * @property {{ add: number, update: number, skip: number }} counts
 * @property {Problem[]} errors Any error stops the whole import.
 * @property {boolean} hasMoreErrors The error list is full, and later rows were not checked.
 * @property {Problem[]} warnings
 */

const IMPORTERS = { installs: installImporter, serials: serialImporter };

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than the limit of ${formatMegabytes(LIMITS.csvBytes)}. Split it, and import each part.`;

/** @returns {ImportPlan} */
function createRejectedPlan(message) {
  return {
    rows: [],
    counts: { add: 0, update: 0, skip: 0 },
    errors: [{ rowNumber: null, column: null, message }],
    hasMoreErrors: false,
    warnings: [],
  };
}

async function planImport(client, { kind, content }, template) {
  if (content.length > LIMITS.csvBytes) return createRejectedPlan(FILE_TOO_LARGE_MESSAGE);
  if (!template) {
    return createRejectedPlan('No survey templates are published yet. Publish them, then import.');
  }
  try {
    const { rows, errors, warnings } = await IMPORTERS[kind].planImport(client, content, template);
    const counts = { add: 0, update: 0, skip: 0 };
    for (const { action } of rows) counts[action] += 1;
    return {
      rows,
      counts,
      errors: errors.getAll(),
      hasMoreErrors: errors.isFull(),
      warnings: warnings.getAll(),
    };
  } catch (error) {
    if (error instanceof UnreadableFileError) return createRejectedPlan(error.message);
    throw error;
  }
}

/**
 * Checks a file against the database and changes nothing.
 * @param {object} context
 * @param {{ kind: 'installs' | 'serials', content: Buffer }} file
 * @returns {Promise<ImportPlan>}
 */
export async function previewImport({ pool }, file) {
  return planImport(pool, file, await findLatestTemplate(pool));
}

/**
 * Imports every row of a file in one transaction, or none when the plan has an error.
 * @param {object} context
 * @param {{ kind: 'installs' | 'serials', content: Buffer, fileName: string,
 *   actorId?: string | null }} file
 * @returns {Promise<ImportPlan>}
 */
export async function runImport(context, { kind, content, fileName, actorId = null }) {
  const importer = IMPORTERS[kind];
  const result = await withTransaction(context.pool, async (client) => {
    await importer.acquireLock(client);
    const template = await findLatestTemplate(client);
    const plan = await planImport(client, { kind, content }, template);
    if (plan.errors.length > 0) return { plan, installIds: [] };

    const installIds = await importer.applyImport(client, plan.rows, { actorId });
    if (plan.counts.skip < plan.rows.length) {
      const detail = {
        text: `${fileName}: ${formatSummary(kind, plan.counts)}`,
        fileName,
        ...plan.counts,
      };
      await recordAuditEvent(client, { type: importer.auditEventType, actorId, detail });
    }
    return { plan, installIds };
  });
  for (const installId of result.installIds) await publishInstallStatus(context, installId);
  return result.plan;
}
