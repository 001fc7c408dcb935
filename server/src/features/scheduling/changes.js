import { canChangeAssignment, isInstallOpen } from '../../../domain/install-status.js';
import { getTechnicianNames } from '../accounts/list-queries.js';
import { assertPlannable } from '../installs/access.js';
import {
  updateCancellations,
  updateScheduledDates,
  updateTechnicians,
} from '../installs/schedule-queries.js';

// Each function changes any number of locked installs with one UPDATE, and returns their audit
// events. A form, a bulk action and an import all call these, inside `applyInstallChanges`.

/** @param {{ install: object, scheduledDate: string }[]} requests */
export async function changeDates(client, requests) {
  requests.forEach(({ install }) => assertPlannable(install, canChangeAssignment, 'reschedule it'));
  const changes = requests.filter(
    ({ install, scheduledDate }) => install.scheduledDate !== scheduledDate,
  );
  await updateScheduledDates(
    client,
    changes.map(({ install, scheduledDate }) => ({ installId: install.id, scheduledDate })),
  );
  return changes.map(({ install, scheduledDate }) => ({
    installId: install.id,
    type: 'rescheduled',
    detail: { text: scheduledDate, from: install.scheduledDate },
  }));
}

/**
 * Sets each assignee, or with `null` removes it. The answers and media on the server are kept.
 * @param {{ install: object, technicianId: string | null }[]} requests
 */
export async function changeTechnicians(client, requests) {
  requests.forEach(({ install }) => assertPlannable(install, canChangeAssignment, 'reassign it'));
  const changes = requests.filter(
    ({ install, technicianId }) => install.technicianId !== technicianId,
  );
  const namesById = await getTechnicianNames(
    client,
    changes.map(({ technicianId }) => technicianId),
  );
  await updateTechnicians(
    client,
    changes.map(({ install, technicianId }) => ({ installId: install.id, technicianId })),
  );
  return changes.map(({ install: { id: installId, technicianId: from }, technicianId }) => {
    if (!technicianId) return { installId, type: 'unassigned', detail: { from } };
    const detail = { text: namesById.get(technicianId), from };
    return { installId, type: from ? 'reassigned' : 'assigned', detail };
  });
}

/**
 * Cancels installs. Their status, work and serial bindings are kept, so that this can be undone.
 * @param {{ install: object, reason: string }[]} requests
 */
export async function addCancellations(client, requests) {
  requests.forEach(({ install }) => assertPlannable(install, isInstallOpen, 'cancel it'));
  const changes = requests.map(({ install, reason }) => ({ installId: install.id, reason }));
  await updateCancellations(client, changes);
  return changes.map(({ installId, reason }) => ({
    installId,
    type: 'cancelled',
    detail: { text: reason },
  }));
}

/** @param {{ install: object }[]} requests */
export async function removeCancellations(client, requests) {
  const changes = requests
    .filter(({ install }) => install.cancelledAt)
    .map(({ install }) => ({ installId: install.id, reason: null }));
  await updateCancellations(client, changes);
  return changes.map(({ installId }) => ({ installId, type: 'cancellation_undone' }));
}
