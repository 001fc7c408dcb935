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
import {
  getColumnMatches,
  isUploadApplied,
  markUploadApplied,
  replaceColumnMatches,
} from './queries.js';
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

/** Applies a plan that has no error, under the importer's lock. */
async function applyPlan(client, plan, { kind, fileName, actorId = null }) {
  const importer = IMPORTERS[kind];
  const outcome = await importer.applyImport(client, plan.rows, { actorId });
  if (countChanges(plan) > 0) {
    const text = `${fileName}: ${formatSummary(kind, plan.counts)}`;
    const detail = { text, fileName, ...plan.counts };
    await recordAuditEvent(client, { type: importer.auditEventType, actorId, detail });
  }
  return { ...plan, ...outcome };
}

/** Runs `runSteps` in a transaction under the importer's lock, and then notifies the phones. */
async function withImportLock(context, kind, runSteps) {
  const { installIds = [], ...result } = await withTransaction(context.pool, async (client) => {
    await IMPORTERS[kind].acquireLock(client);
    return runSteps(client);
  });
  await publishInstallStatuses(context, installIds);
  return result;
}

/**
 * Applies a file's plan in one transaction, or nothing when the plan has an error.
 * @param {ImportFile & { fileName: string, actorId?: string | null }} file
 * @returns {Promise<ImportPlan & { invitations?: object[] }>}
 */
export function runImport(context, file) {
  return withImportLock(context, file.kind, async (client) => {
    const plan = await planImport(context, client, file, true);
    return plan.errors.length > 0 ? plan : applyPlan(client, plan, file);
  });
}

/**
 * Like `runImport`, for a stored upload. It applies the upload once, and only as it was previewed.
 * @param {ImportFile & { id: string, fileName: string, actorId: string, planHash: string }} upload
 * @returns {Promise<{ isRepeat: true } | ImportPlan & { isOutdated?: true, invitations?: object[] }>}
 */
export function confirmUpload(context, upload) {
  return withImportLock(context, upload.kind, async (client) => {
    if (await isUploadApplied(client, upload.id)) return { isRepeat: true };
    const plan = await planImport(context, client, upload, true);
    if (plan.errors.length > 0 || hashPlan(plan) !== upload.planHash) {
      return { ...plan, isOutdated: true };
    }
    await markUploadApplied(client, upload.id, formatSummary(upload.kind, plan.counts));
    return applyPlan(client, plan, upload);
  });
}
