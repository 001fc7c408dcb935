import { getNextStatus, isInstallStarted } from '../../../domain/install-status.js';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { recordAuditEvent, recordAuditEvents } from '../audit/queries.js';
import { recordInstallChanges } from '../change-feed/recording.js';
import { assertAssignee, assertContributor } from './access.js';
import { publishInstallStatus } from './notifications.js';
import { incrementRevision, lockInstall, markInstallEdited } from './queries.js';
import { restoreTemplateVersion } from './template-queries.js';
import { insertIdempotencyKey } from './write-queries.js';

/**
 * @typedef {object} InstallWrite
 * @property {import('pg').PoolClient} client in the transaction that holds the install's lock
 * @property {object} install as it was before the write
 * @property {string} accountId the author
 * @property {boolean} isAssignee false for a former assignee, whose response must reveal nothing
 * @property {string} receivedAt
 * @property {boolean} isReplay the key was applied before: write nothing, and return the current state
 * @property {() => Promise<void>} markEdited call when a technician's write changes the bundle
 * @property {() => Promise<void>} markChanged the same, for a write that does not start the install
 *
 * @typedef {{ accountId: string, chainId?: string, installId: string, itemId?: string,
 *   templateVersion?: number }} RequestContext `chainId` names the phone's sign-in.
 *   `itemId` is omitted when the written rows record it themselves
 * @typedef {{ installId: string, actorId: string, idempotencyKey?: string }} ChangeTarget
 * @typedef {(client: import('pg').PoolClient, install: object) =>
 *   Promise<{ type: string, detail?: object } | null>} ApplyChange resolves with the audit event, or
 *   with `null` when there was nothing to change
 */

/**
 * Locks the install, authorizes, and records the idempotency key, in the caller's transaction. Every
 * write to an install or its records starts here, so writes to one install run one at a time.
 */
async function beginInstallWrite(client, { installId, idempotencyKey, authorize }) {
  const install = await lockInstall(client, installId);
  authorize(install);
  const isReplay =
    Boolean(idempotencyKey) && !(await insertIdempotencyKey(client, installId, idempotencyKey));
  return { install, isReplay };
}

/** An install that a phone began before it was moved to another template returns to the phone's. */
async function adoptPhoneTemplate(client, install, requestContext) {
  const version = requestContext.templateVersion ?? install.downloadedTemplateVersion;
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
    const { install: storedInstall, isReplay } = await beginInstallWrite(client, {
      installId,
      idempotencyKey: itemId,
      authorize: (lockedInstall) => assertAccess(lockedInstall, accountId),
    });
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
      receivedAt: new Date().toISOString(),
      isReplay,
      markEdited,
      markChanged,
    });
    return { revision, ...result };
  });
}

/**
 * Applies changes by the office in the caller's transaction, with one new revision, an audit event
 * for each, and their events in the change feed.
 * @param {ChangeTarget} target
 * @param {...ApplyChange} changes each receives the install as it was before the first
 * @returns {Promise<boolean>} whether the install changed; if so, publish its status after the commit
 */
export async function applyInstallChange(client, { actorId, ...target }, ...changes) {
  const { install, isReplay } = await beginInstallWrite(client, {
    ...target,
    authorize: requireRecord,
  });
  if (isReplay) return false;
  const events = [];
  for (const applyChange of changes) {
    const event = await applyChange(client, install);
    if (event) events.push({ ...event, installId: install.id, actorId });
  }
  if (events.length === 0) return false;

  await incrementRevision(client, install.id);
  await recordInstallChanges(client, install.id);
  await recordAuditEvents(client, events);
  return true;
}

/** Runs `applyInstallChange` in its own transaction, and then notifies the technician's phone. */
export async function changeInstall(context, target, applyChange) {
  const isChanged = await withTransaction(context.pool, (client) =>
    applyInstallChange(client, target, applyChange),
  );
  if (isChanged) await publishInstallStatus(context, target.installId);
  return isChanged;
}
