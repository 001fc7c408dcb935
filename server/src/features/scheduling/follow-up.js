import { listSurveyedTypes } from '../../../domain/equipment.js';
import { approveInstall } from '../reviews/service.js';
import { findLatestTemplate, findTemplate } from '../templates/queries.js';
import { createInstalls } from './service.js';

const FOLLOW_UP_DELAY_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns the newest template, or the install's own when the newest has no survey for a device. */
async function chooseTemplate(client, install, devices) {
  const latest = await findLatestTemplate(client);
  const surveyedTypes = listSurveyedTypes(latest.steps);
  const isCovered = devices.every(({ equipmentType }) => surveyedTypes.includes(equipmentType));
  return isCovered ? latest : findTemplate(client, install.templateVersion);
}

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
    const template = await chooseTemplate(client, install, devices);
    await createInstalls(client, [plan], approval.actorId, template);
  }
  return approveInstall(context, { ...approval, onDecided: createFollowUp });
}

export async function findFollowUpId(client, installId) {
  const { rows } = await client.query('SELECT id FROM installs WHERE follow_up_of_id = $1', [
    installId,
  ]);
  return rows[0]?.id ?? null;
}
