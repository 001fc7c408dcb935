import { LIMITS } from '../../../domain/limits.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { formatMegabytes } from '../../infrastructure/text-format.js';
import { recordAuditEvent } from '../audit/queries.js';
import { publishInstallStatuses } from '../installs/notifications.js';
import { findLatestTemplate } from '../templates/queries.js';
import { accountImporter } from './account-importer.js';
import { UnreadableFileError } from './file-error.js';
import { normalizeName } from './header.js';
import { installImporter } from './install-importer.js';
import { countChanges, createPlan, createRejectedPlan, hashPlan } from './plan.js';
import { getColumnMatches, replaceColumnMatches } from './queries.js';
import { serialImporter } from './serial-importer.js';
import { formatSummary } from './summary.js';

/**
 * @typedef {import('./plan.js').ImportPlan} ImportPlan
 *
 * @typedef {object} Importer
 * @property {import('./header.js').Column[]} columns
 * @property {string} auditEventType
 * @property {boolean} [needsTemplate]
 * @property {(client: object) => Promise<void>} acquireLock Makes imports run one at a time.
 * @property {(client: object, content: Buffer, options: object) =>
 *   Promise<import('./table.js').Table>} planImport Writes nothing; `rows` are `PlannedRow`s.
 * @property {(client: object, rows: object[], options: { actorId: string | null }) =>
 *   Promise<{ installIds?: string[], invitations?: object[] }>} applyImport `installIds` are the
 *   installs to announce to phones.
 *
 * @typedef {object} ImportFile
 * @property {'installs' | 'serials' | 'accounts'} kind
 * @property {Buffer} content
 * @property {{ dateOrder?: string, skipInvalid?: boolean }} [options]
 */

const IMPORTERS = { installs: installImporter, serials: serialImporter, accounts: accountImporter };

export const FILE_TOO_LARGE_MESSAGE = `This file is larger than the limit of ${formatMegabytes(LIMITS.csvBytes)}. Split it, and import each part.`;

/** Returns the columns that a file's headers can be matched to. */
export function listColumns(kind) {
  return IMPORTERS[kind].columns.map(({ key, names, isRequired }) => ({
    key,
    label: names[0],
    isRequired,
  }));
}

/**
 * Remembers how a planner matched a file's columns, for every later import of this kind.
 * @param {import('./header.js').Header[]} headers
 */
export function saveColumnMatches({ pool }, kind, headers) {
  const matches = headers.map(({ name, key, defaultKey }) => ({
    header: normalizeName(name),
    key: key === defaultKey ? null : key,
  }));
  return withTransaction(pool, (client) => replaceColumnMatches(client, kind, matches));
}

async function planImport({ workerPool }, client, { kind, content, options = {} }, isLocking) {
  if (content.length > LIMITS.csvBytes) return createRejectedPlan(FILE_TOO_LARGE_MESSAGE);
  const importer = IMPORTERS[kind];
  const template = await findLatestTemplate(client);
  if (importer.needsTemplate && !template) {
    return createRejectedPlan('No survey templates are published yet. Publish them, then import.');
  }
  try {
    const columnMatches = await getColumnMatches(client, kind);
    const planOptions = { ...options, template, columnMatches, workerPool, isLocking };
    return createPlan(await importer.planImport(client, content, planOptions), options);
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return createRejectedPlan(error.message, error.headers);
  }
}

/**
 * Checks a file against the database and changes nothing.
 * @param {ImportFile} file
 * @returns {Promise<ImportPlan>}
 */
export function previewImport(context, file) {
  return planImport(context, context.pool, file, false);
}

/**
 * Applies a file's plan in one transaction. Applies nothing when the plan has an error, or differs
 * from the preview whose `planHash` is given, in which case `isOutdated` is true.
 * @param {ImportFile & { fileName: string, actorId?: string | null, planHash?: string }} file
 * @returns {Promise<ImportPlan & { isOutdated?: boolean, invitations?: object[] }>}
 */
export async function runImport(context, { fileName, actorId = null, planHash, ...file }) {
  const importer = IMPORTERS[file.kind];
  const { installIds = [], ...result } = await withTransaction(context.pool, async (client) => {
    await importer.acquireLock(client);
    const plan = await planImport(context, client, file, true);
    if (plan.errors.length > 0) return plan;
    // A repeated confirmation finds every row unchanged, which is not a difference to report.
    const hasEffect = plan.counts.skip < plan.rows.length;
    if (planHash && hasEffect && planHash !== hashPlan(plan)) return { ...plan, isOutdated: true };

    const outcome = await importer.applyImport(client, plan.rows, { actorId });
    if (countChanges(plan) > 0) {
      const text = `${fileName}: ${formatSummary(file.kind, plan.counts)}`;
      const detail = { text, fileName, ...plan.counts };
      await recordAuditEvent(client, { type: importer.auditEventType, actorId, detail });
    }
    return { ...plan, ...outcome };
  });
  await publishInstallStatuses(context, installIds);
  return result;
}
