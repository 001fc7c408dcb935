import { isInstallOpen, isInstallReturned } from '../../../domain/install-status.js';
import { AppError } from '../../infrastructure/errors.js';
import { getTemplateSteps } from '../templates/service.js';
import { listIncidents } from './incident-queries.js';
import { findInstall, listOpenFlags } from './queries.js';

/** How long the server accepts the work that a former assignee's phone had not yet sent. */
const FORMER_ASSIGNEE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

function acceptsFormerAssigneeWork(install, accountId) {
  const endedAtMs = Date.parse(install?.assignmentEnds[accountId]);
  return Date.now() - endedAtMs < FORMER_ASSIGNEE_GRACE_MS && isInstallOpen(install.status);
}

/**
 * Throws unless the account is the assignee. Only a former assignee is told that the install exists.
 * While their work is accepted, the error has the revision token, whose change makes the phone retry.
 */
export function assertAssignee(install, accountId) {
  if (install?.technicianId === accountId) return;
  if (!install?.formerTechnicianIds.includes(accountId)) throw new AppError('install_not_found');
  const revisionToken = acceptsFormerAssigneeWork(install, accountId)
    ? install.revisionToken
    : null;
  throw new AppError('install_reassigned', { revisionToken });
}

/** Like `assertAssignee`, but also passes a recent former assignee of an open install. */
export function assertContributor(install, accountId) {
  if (!acceptsFormerAssigneeWork(install, accountId)) assertAssignee(install, accountId);
}

export async function getAssignedInstall(client, { accountId, installId }) {
  const install = await findInstall(client, installId);
  assertAssignee(install, accountId);
  return install;
}

/** Returns the `EditingState` of the write guards. Flags and incidents affect only a returned install. */
export async function getEditingState(context, client, install) {
  const isReturned = isInstallReturned(install.status);
  return {
    status: install.status,
    steps: await getTemplateSteps(context, client, install.templateVersion),
    flags: isReturned ? await listOpenFlags(client, install.id) : [],
    incidents: isReturned ? await listIncidents(client, install.id) : [],
  };
}

/** Rejects commissioning and submit. Other writes are accepted, so that a phone loses no work. */
export function assertNotCancelled({ cancelledAt }) {
  if (cancelledAt) throw new AppError('install_cancelled');
}

/**
 * Throws unless the install's status allows an action by the office.
 * @param {(status: string) => boolean} isAllowed
 * @param {string} action completes the message "…so you can’t"
 */
export function assertStatus({ status }, isAllowed, action) {
  if (!isAllowed(status)) throw new AppError('status_conflict', { status, action });
}

/** Like `assertStatus`, for the actions that a cancelled install does not allow either. */
export function assertPlannable(install, isAllowed, action) {
  if (install.cancelledAt) throw new AppError('cancellation_conflict', { action });
  assertStatus(install, isAllowed, action);
}
