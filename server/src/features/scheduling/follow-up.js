import { approveInstall } from '../reviews/service.js';
import { createInstalls } from './service.js';

const FOLLOW_UP_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Approves an install and, in the same transaction, creates an unassigned install a week later for
 * the devices that were not installed.
 * @param {import('../reviews/service.js').Decision} approval
 */
export function approveWithFollowUp(context, approval) {
  async function createFollowUp(client, { install, evaluation }) {
    const devices = evaluation.allDevices
      .filter(({ notInstalled }) => notInstalled)
      .map(({ device }) => device);
    if (devices.length === 0) return;
    const plan = {
      siteId: install.siteId,
      technicianId: null,
      scheduledDate: new Date(Date.now() + FOLLOW_UP_DELAY_MS).toISOString().slice(0, 10),
      followUpOfId: install.id,
      devices,
    };
    await createInstalls(client, [plan], approval.actorId);
  }
  return approveInstall(context, { ...approval, onDecided: createFollowUp });
}

export async function findFollowUpId(client, installId) {
  const { rows } = await client.query('SELECT id FROM installs WHERE follow_up_of_id = $1', [
    installId,
  ]);
  return rows[0]?.id ?? null;
}
