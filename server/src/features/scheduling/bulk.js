import { addCalendarDays } from '../../infrastructure/calendar.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { getTechnicianNames } from '../accounts/list-queries.js';
import { listInstallIds, listInstallSummaries } from '../installs/list-queries.js';
import { publishInstallStatuses } from '../installs/notifications.js';
import { listIdsSharingSite } from '../installs/schedule-queries.js';
import { applyInstallChanges } from '../installs/write.js';
import {
  addCancellations,
  changeDates,
  changeTechnicians,
  removeCancellations,
} from './changes.js';
import { markBulkPreviewApplied } from './preview-queries.js';
import {
  assertPlausibleDate,
  canAssign,
  canCancel,
  canUndoCancellation,
  mayHaveUnsyncedEdits,
} from './rules.js';

/** The most installs that one bulk action changes. Their rows stay locked until it commits. */
export const MAX_BULK_COUNT = 1000;

/**
 * @typedef {{ action: keyof typeof ACTIONS, dayCount?: number, scheduledDate?: string,
 *   technicianId?: string | null, reason?: string }} BulkChange a move has `dayCount` or `scheduledDate`
 * @typedef {{ id: string, scheduledDate: string, technicianId: string | null,
 *   isDuplicate?: boolean }} PreviewedInstall
 */

/** For each action: the installs that allow it, the fields that it sets, and how it is applied. */
const ACTIONS = {
  move: {
    isAllowed: canAssign,
    getFields: (install, { dayCount, scheduledDate }) => ({
      scheduledDate: scheduledDate ?? addCalendarDays(install.scheduledDate, dayCount),
    }),
    applyChanges: changeDates,
  },
  reassign: {
    isAllowed: canAssign,
    getFields: (_install, { technicianId }) => ({ technicianId }),
    applyChanges: changeTechnicians,
  },
  cancel: {
    isAllowed: canCancel,
    getFields: (_install, { reason }) => ({ reason }),
    applyChanges: addCancellations,
  },
  restore: {
    isAllowed: canUndoCancellation,
    getFields: () => ({ cancelledAt: null }),
    applyChanges: removeCancellations,
  },
};

/** @returns {{ outcome: 'changed' | 'unchanged' | 'skipped', fields?: object }} */
function planChange(install, change) {
  const { isAllowed, getFields } = ACTIONS[change.action];
  if (!isAllowed(install)) return { outcome: 'skipped' };
  const fields = getFields(install, change);
  if (fields.scheduledDate) assertPlausibleDate(fields.scheduledDate, install.scheduledDate);
  const isChanged = Object.keys(fields).some((name) => fields[name] !== install[name]);
  return { outcome: isChanged ? 'changed' : 'unchanged', fields };
}

/**
 * Returns the summaries of the installs with `installIds`, or without them, of all that match.
 * @param {{ installIds?: string[], filters: import('../installs/filters.js').InstallFilters }} selection
 */
export async function listSelectedInstalls(client, { installIds, filters }) {
  const ids = installIds ?? (await listInstallIds(client, filters, MAX_BULK_COUNT + 1));
  if (ids.length > MAX_BULK_COUNT)
    throw new AppError('selection_too_large', { limit: MAX_BULK_COUNT });
  return listInstallSummaries(client, ids);
}

/**
 * Returns what `change` would do to each install, and the new technician's name. Writes nothing.
 * @param {BulkChange} change
 */
export async function previewBulkChange(client, installs, change) {
  const namesById = await getTechnicianNames(client, [change.technicianId]);
  const restoredIds = installs
    .filter(({ cancelledAt }) => change.action === 'restore' && cancelledAt)
    .map(({ id }) => id);
  const duplicateIds = await listIdsSharingSite(client, restoredIds);
  return {
    technicianName: namesById.get(change.technicianId) ?? null,
    rows: installs.map((install) => ({
      install,
      isDuplicate: duplicateIds.includes(install.id),
      mayHaveUnsyncedEdits: mayHaveUnsyncedEdits(install),
      ...planChange(install, change),
    })),
  };
}

/** Returns the fields that `change` sets, unless the install differs from its preview. */
function getPreviewedFields(install, previewed, change) {
  const { outcome, fields } = planChange(install, change);
  const isAsPreviewed =
    outcome === 'changed' &&
    install.scheduledDate === previewed.scheduledDate &&
    install.technicianId === previewed.technicianId;
  if (!isAsPreviewed) throw new AppError('selection_changed');
  return fields;
}

/** Restoring an install beside another open one needs a preview that warned of it. */
async function assertDuplicatesPreviewed(client, previewedById) {
  const duplicateIds = await listIdsSharingSite(client, [...previewedById.keys()]);
  if (duplicateIds.some((id) => !previewedById.get(id).isDuplicate)) {
    throw new AppError('selection_changed');
  }
}

/**
 * Changes every previewed install in one transaction, or none if one has changed since its preview.
 * @param {{ previewId: string, installs: PreviewedInstall[], change: BulkChange,
 *   actorId: string }} request
 * @returns {Promise<boolean>} false, and changes nothing, if the preview was applied before
 */
export async function applyBulkChange(context, { previewId, installs, change, actorId }) {
  const previewedById = new Map(installs.map((install) => [install.id, install]));
  const installIds = [...previewedById.keys()];
  async function applyChanges(client, lockedInstalls) {
    if (change.action === 'restore') await assertDuplicatesPreviewed(client, previewedById);
    return ACTIONS[change.action].applyChanges(
      client,
      lockedInstalls.map((install) => ({
        install,
        ...getPreviewedFields(install, previewedById.get(install.id), change),
      })),
    );
  }
  const isApplied = await withTransaction(context.pool, async (client) => {
    if (!(await markBulkPreviewApplied(client, previewId, installIds.length))) return false;
    await applyInstallChanges(client, { actorId, installIds }, applyChanges);
    return true;
  });
  if (isApplied) await publishInstallStatuses(context, installIds);
  return isApplied;
}
