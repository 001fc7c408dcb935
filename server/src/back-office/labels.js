import { canChangeDevices, isInstallStarted } from '../../domain/install-status.js';
import { formatNumber } from '../../domain/setpoint.js';
import { formatLocality } from '../../domain/site.js';
import { EQUIPMENT_LABELS, STATUS_LABELS } from '../infrastructure/labels.js';
import { capitalizeText } from '../infrastructure/text-format.js';

export const EQUIPMENT_ICONS = {
  gateway: 'tower-broadcast',
  controller: 'microchip',
  thermostat: 'temperature-half',
  refrigeration_unit: 'snowflake',
  temp_sensor: 'temperature-low',
};

export const STATUSES = {
  assigned: { label: STATUS_LABELS.assigned, icon: 'calendar-day', tone: 'neutral' },
  in_progress: { label: STATUS_LABELS.in_progress, icon: 'screwdriver-wrench', tone: 'primary' },
  submitted: { label: STATUS_LABELS.submitted, icon: 'clock', tone: 'warning' },
  returned: { label: STATUS_LABELS.returned, icon: 'rotate-left', tone: 'error' },
  approved: { label: STATUS_LABELS.approved, icon: 'check', tone: 'success' },
};

const CANCELLED_CHIP = { label: 'Cancelled', icon: 'ban', tone: 'neutral' };
const UNASSIGNED_CHIP = { label: 'Unassigned', icon: 'user-plus', tone: 'warning' };

export const COMMISSION_STATES = {
  not_started: { label: 'Not commissioned', icon: 'minus', tone: 'neutral' },
  commissioned: { label: 'Commissioned', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'triangle-exclamation', tone: 'error' },
};

export { REASON_LABELS } from '../infrastructure/incident-labels.js';

/** @param {import('../../domain/evaluation.js').DeviceEvaluation} deviceEvaluation */
export function getDeviceChip({ device, notInstalled }) {
  if (notInstalled) return { label: 'Not installed', icon: 'ban', tone: 'neutral' };
  if (device.serialReleasedAt) return { label: 'Serial released', icon: 'minus', tone: 'warning' };
  return COMMISSION_STATES[device.commissionState];
}

export const ROLES = {
  technician: { label: 'Technician', description: 'Installs equipment with the Lineset app.' },
  reviewer: { label: 'Reviewer', description: 'Assigns and reviews installs in the back office.' },
  admin: {
    label: 'Admin',
    description: 'Also manages the guide, the surveys, accounts and API keys.',
  },
};

const EVENT_LABELS = {
  templates_published: 'Surveys published',
  api_key_created: 'API key created',
  api_key_renamed: 'API key renamed',
  api_key_revoked: 'API key revoked',
  device_not_installed: 'Marked as not installed',
  device_reinstated: 'Not installed was undone',
  resumed: 'Visit resumed',
  signed: 'Signed by the manager',
  submitted: 'Submitted for review',
  question_replied: 'Replied to a question',
  question_closed: 'Closed a question',
};

const EVENT_TONES = {
  approved: 'success',
  returned: 'error',
  cancelled: 'warning',
  device_removed: 'warning',
  step_flagged: 'warning',
  device_not_installed: 'warning',
  unit_replaced: 'warning',
  left_early: 'warning',
};

const PROBLEM_MESSAGES = {
  identifier_mismatch: () => 'Not in the expected format.',
  serial_duplicate: ({ otherDeviceLabel }) => `Same serial as ${otherDeviceLabel}.`,
  wiring_color_missing: ({ terminals }) => `No colour on ${terminals.join(', ')}.`,
  wiring_terminal_missing: ({ terminals }) => `Missing terminal ${terminals.join(', ')}.`,
  setpoint_not_number: () => 'Not a number.',
  setpoint_out_of_range: (range) => `Outside ${formatRange(range)}.`,
  photos_missing: ({ photoCount, minPhotos }) => `${photoCount} of ${minPhotos} photos so far.`,
  choice_unknown: () => 'Not one of the options.',
};

export function formatRange({ min, max, unit }) {
  return `${formatNumber(min)} to ${formatNumber(max)} ${unit}`;
}

/** @param {import('../../domain/answer.js').Problem} problem */
export function describeProblem(problem) {
  return PROBLEM_MESSAGES[problem.code](problem);
}

/** Returns the label and tone of an audit event's type. Most types read well as they are. */
export function describeEvent(type) {
  return {
    label: EVENT_LABELS[type] ?? capitalizeText(type.replaceAll('_', ' ')),
    tone: EVENT_TONES[type] ?? 'primary',
  };
}

export function getInstallChip({ status, cancelledAt, technicianId }) {
  if (cancelledAt) return CANCELLED_CHIP;
  return technicianId || isInstallStarted(status) ? STATUSES[status] : UNASSIGNED_CHIP;
}

/** A technician can wait a few minutes, and is unlikely to be on site after half an hour. */
export function getWaitGrade(submittedAt) {
  const minuteCount = (Date.now() - submittedAt) / 60_000;
  if (minuteCount < 10) return { icon: 'clock', tone: 'primary' };
  return minuteCount < 30
    ? { icon: 'hourglass-half', tone: 'warning' }
    : { icon: 'triangle-exclamation', tone: 'error' };
}

export function getAccountChip({ isActive, hasPassword, linkExpiresAt }) {
  if (!isActive) return { label: 'Deactivated', icon: 'ban', tone: 'neutral' };
  if (hasPassword) return { label: 'Active', icon: 'check', tone: 'success' };
  return linkExpiresAt
    ? { label: 'Invited', icon: 'envelope', tone: 'primary' }
    : { label: 'Needs a new link', icon: 'link', tone: 'warning' };
}

export function getApiKeyChip({ revokedAt }) {
  return revokedAt
    ? { label: 'Revoked', icon: 'ban', tone: 'neutral' }
    : { label: 'Active', icon: 'check', tone: 'success' };
}

export function getProgressTone(doneCount, totalCount) {
  if (doneCount === 0) return 'neutral';
  return doneCount === totalCount ? 'success' : 'primary';
}

export function getBindingChip({ binding, faultyAt }) {
  if (faultyAt) return { label: 'Faulty', icon: 'triangle-exclamation', tone: 'error' };
  return binding
    ? { label: 'Bound', icon: 'link', tone: 'success' }
    : { label: 'Available', icon: 'box', tone: 'neutral' };
}

export function getApprovalTone(share) {
  if (share >= 0.85) return 'success';
  return share >= 0.6 ? 'warning' : 'error';
}

export function getStepName({ equipmentType, label }) {
  return `${EQUIPMENT_LABELS[equipmentType]} · ${label}`;
}

/** Returns the line under a site's name, such as "Store 214 · Tacoma, WA". */
export function formatSiteLine(site) {
  return [site.storeNumber && `Store ${site.storeNumber}`, formatLocality(site)]
    .filter(Boolean)
    .join(' · ');
}

export function getScheduleNote({ status, scheduledDate, cancelledAt }, today) {
  if (cancelledAt) return null;
  if (scheduledDate === today) return { label: 'Today', tone: 'primary' };
  const isOverdue = scheduledDate < today && canChangeDevices(status);
  return isOverdue ? { label: 'Overdue', tone: 'error' } : null;
}
