import { canChangeDevices, isInstallOpen } from '../../../domain/editing.js';
import { AppError } from '../../infrastructure/errors.js';
import { getTemplateSteps } from '../templates/service.js';
import { findInstall, listOpenFlags } from './queries.js';

export function assertDevicesChangeable(install) {
  if (!canChangeDevices(install.status)) {
    throw createLockedError(install);
  }
}

/** Only a former assignee learns that an install that isn't theirs exists. */
export function assertAssignee(install, accountId) {
  if (install?.technicianId === accountId) {
    return;
  }
  const isFormerAssignee = install?.formerTechnicianIds.includes(accountId);
  throw new AppError(isFormerAssignee ? 'install_reassigned' : 'install_not_found');
}

export async function getAssignedInstall(client, { accountId, installId }) {
  const install = await findInstall(client, installId);
  assertAssignee(install, accountId);
  return install;
}

/** Returns the refusal for an edit that the install's status does not allow. */
export function createLockedError({ status }) {
  return new AppError(isInstallOpen(status) ? 'step_not_editable' : 'install_read_only');
}

/** Returns the first argument of `isStepEditable`, which reads flags only of a returned install. */
export async function getEditingState(context, client, install) {
  return {
    status: install.status,
    steps: await getTemplateSteps(context, client, install.templateVersion),
    flags: install.status === 'returned' ? await listOpenFlags(client, install.id) : [],
  };
}

/**
 * @param {(status: string) => boolean} isAllowed
 * @param {string} action completes the message "…so you can’t"
 */
export function assertStatus({ status }, isAllowed, action) {
  if (!isAllowed(status)) throw new AppError('status_conflict', { status, action });
}
