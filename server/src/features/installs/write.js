import { getNextStatus, isInstallStarted } from '../../../domain/install-status.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError } from '../../infrastructure/errors.js';
import { recordAuditEvent, recordAuditEvents } from '../audit/queries.js';
import { recordChangesOfInstalls } from '../change-feed/recording-queries.js';
import { assertAssignee, assertContributor } from './access.js';
import { publishInstallStatus } from './notifications.js';
import {
  incrementRevision,
  incrementRevisions,
  lockInstall,
  lockInstalls,
  markInstallEdited,
} from './queries.js';
import { restoreTemplateVersion } from './template-queries.js';
import { insertIdempotencyKey, insertIdempotencyKeys } from './write-queries.js';

// Every write to an install or its records first locks the install, so they run one at a time.

/**
 * @typedef {object} InstallWrite
 * @property {import('pg').PoolClient} client in the transaction that holds the install's lock
 * @property {object} install as it was before the write
 * @property {string} accountId the author
 * @property {boolean} isAssignee false for a former assignee, whose response must reveal nothing
 * @property {Date} receivedAt
 * @property {boolean} isReplay the key was applied before: write nothing, and return the current state
 * @property {() => Promise<void>} markEdited call when a technician's write changes the bundle
 * @property {() => Promise<void>} markChanged the same, for a write that does not start the install
 *
 * @typedef {{ accountId: string, chainId?: string, installId: string, itemId?: string,
 *   templateVersion?: number }} RequestContext `chainId` names the phone's sign-in.
 *   `itemId` is omitted when the written rows record it themselves
 * @typedef {{ installId: string, actorId: string, idempotencyKey?: string }} ChangeTarget
 * @typedef {{ type: string, detail?: object }} ChangeEvent
 * @typedef {(client: import('pg').PoolClient, install: object) =>
 *   Promise<ChangeEvent | ChangeEvent[] | null>} ApplyChange resolves with its audit events, of
 *   which there is none when there was nothing to change
 */

/** An install that a phone began before it was moved to another template returns to the phone's. */
async function adoptPhoneTemplate(client, install, { templateVersion: version }) {
  if (!version || version === install.templateVersion || isInstallStarted(install.status)) {
    return install;
  }
  return { ...install, ...(await restoreTemplateVersion(client, install.id, version)) };
}

/**
 * Runs a technician's write in one transaction. An error from `applyWrite` also rolls back the
 * item's id, so a retry is evaluated again. A write that can affect a commissioned device calls
 * `recordDeviceChanges`.
 * @template T
 * @param {RequestContext} requestContext
 * @param {(write: InstallWrite) => Promise<T>} applyWrite
 * @param {{ allowFormerAssignee?: boolean }} [options] for a write that only adds to the record
 * @returns {Promise<T & { revision: number }>}
 */
export function withInstallWrite({ pool }, requestContext, applyWrite, options) {
  const { accountId, installId, itemId } = requestContext;
  const assertAccess = options?.allowFormerAssignee ? assertContributor : assertAssignee;
  return withTransaction(pool, async (client) => {
    const storedInstall = await lockInstall(client, installId);
    assertAccess(storedInstall, accountId);
    const isReplay = Boolean(itemId) && !(await insertIdempotencyKey(client, installId, itemId));
    const install = await adoptPhoneTemplate(client, storedInstall, requestContext);

    let { revision } = install;
    async function markEdited() {
      // Work on a removed device is stored in any status.
      const status = getNextStatus(install.status, 'edit') ?? install.status;
      revision = await markInstallEdited(client, installId, status);
      if (!isInstallStarted(install.status)) {
        await recordAuditEvent(client, { type: 'started', actorId: accountId, installId });
      }
    }

    async function markChanged() {
      revision = await incrementRevision(client, installId);
    }

    const result = await applyWrite({
      client,
      install,
      accountId,
      isAssignee: install.technicianId === accountId,
      receivedAt: new Date(),
      isReplay,
      markEdited,
      markChanged,
    });
    return { revision, ...result };
  });
}

/** Locks the installs, and returns those for which the idempotency key, if any, is not a replay. */
async function lockPendingInstalls(client, { installIds, idempotencyKey }) {
  const installs = await lockInstalls(client, installIds);
  if (installs.length < installIds.length) throw new AppError('record_not_found');
  if (!idempotencyKey) return installs;
  const pendingIds = await insertIdempotencyKeys(client, installIds, idempotencyKey);
  return installs.filter(({ id }) => pendingIds.has(id));
}

/**
 * Applies changes by the office in the caller's transaction. Each install with an audit event gets
 * one new revision, and its events in the change feed.
 * @param {{ installIds: string[], actorId: string, idempotencyKey?: string }} target the ids are distinct
 * @param {(client: import('pg').PoolClient, installs: object[]) =>
 *   Promise<(ChangeEvent & { installId: string })[]>} applyChanges resolves with its audit events
 * @returns {Promise<string[]>} the changed installs; publish their status after the commit
 */
export async function applyInstallChanges(client, { actorId, ...target }, applyChanges) {
  const installs = await lockPendingInstalls(client, target);
  const events = installs.length > 0 ? await applyChanges(client, installs) : [];
  if (events.length === 0) return [];

  const changedIds = [...new Set(events.map(({ installId }) => installId))];
  await incrementRevisions(client, changedIds);
  await recordChangesOfInstalls(client, changedIds);
  await recordAuditEvents(
    client,
    events.map((event) => ({ ...event, actorId })),
  );
  return changedIds;
}

/**
 * Runs `applyInstallChanges` for one install.
 * @param {ChangeTarget} target
 * @param {ApplyChange} applyChange
 * @returns {Promise<boolean>} whether the install changed
 */
export async function applyInstallChange(client, { installId, ...target }, applyChange) {
  async function applyChanges(_client, [install]) {
    const events = (await applyChange(client, install)) ?? [];
    return [events].flat().map((event) => ({ ...event, installId: install.id }));
  }
  const changedIds = await applyInstallChanges(
    client,
    { ...target, installIds: [installId] },
    applyChanges,
  );
  return changedIds.length > 0;
}

/** Runs `applyInstallChange` in its own transaction, and then notifies the technician's phone. */
export async function changeInstall(context, target, applyChange) {
  const isChanged = await withTransaction(context.pool, (client) =>
    applyInstallChange(client, target, applyChange),
  );
  if (isChanged) await publishInstallStatus(context, target.installId);
  return isChanged;
}
