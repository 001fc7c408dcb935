import { listSurveyedTypes } from '../../../domain/equipment.js';
import { addCalendarDays, getToday } from '../../infrastructure/calendar.js';
import { approveInstall } from '../reviews/service.js';
import { findLatestTemplate, findTemplate } from '../templates/queries.js';
import { createInstalls } from './service.js';

const FOLLOW_UP_DELAY_DAYS = 7;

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
      scheduledDate: addCalendarDays(getToday(), FOLLOW_UP_DELAY_DAYS),
      followUpOfId: install.id,
      devices,
    };
    const template = await chooseTemplate(client, install, devices);
    await createInstalls(client, [plan], approval.actorId, template);
  }
  return approveInstall(context, { ...approval, onDecided: createFollowUp });
}
