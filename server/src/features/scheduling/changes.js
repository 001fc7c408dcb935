import { canChangeAssignment, isInstallOpen } from '../../../domain/install-status.js';
import { getTechnicianNames } from '../accounts/list-queries.js';
import { assertPlannable } from '../installs/access.js';
import {
  updateCancellation,
  updateScheduledDate,
  updateTechnician,
} from '../installs/schedule-queries.js';

// Each function returns the `ApplyChange` of `changeInstall` and `applyInstallChange`, so that a
// form, a bulk action and an import change an install in the same way.

export function changeDate(scheduledDate) {
  return async (client, install) => {
    assertPlannable(install, canChangeAssignment, 'reschedule it');
    if (install.scheduledDate === scheduledDate) return null;
    await updateScheduledDate(client, install.id, scheduledDate);
    return { type: 'rescheduled', detail: { text: scheduledDate, from: install.scheduledDate } };
  };
}

/** Sets the assignee, or with `null` removes it. The answers and media on the server are kept. */
export function changeTechnician(technicianId) {
  return async (client, install) => {
    assertPlannable(install, canChangeAssignment, 'reassign it');
    const from = install.technicianId;
    if (from === technicianId) return null;
    const namesById = await getTechnicianNames(client, [technicianId]);
    await updateTechnician(client, install.id, technicianId);
    if (!technicianId) return { type: 'unassigned', detail: { from } };
    return {
      type: from ? 'reassigned' : 'assigned',
      detail: { text: namesById.get(technicianId), from },
    };
  };
}

/** Cancels the install. Its status, work and serial bindings are kept, so that this can be undone. */
export function addCancellation(reason) {
  return async (client, install) => {
    assertPlannable(install, isInstallOpen, 'cancel it');
    await updateCancellation(client, install.id, reason);
    return { type: 'cancelled', detail: { text: reason } };
  };
}

export function removeCancellation() {
  return async (client, install) => {
    if (!install.cancelledAt) return null;
    await updateCancellation(client, install.id, null);
    return { type: 'cancellation_undone' };
  };
}
