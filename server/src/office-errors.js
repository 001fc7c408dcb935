import { CatalogueError } from './catalogue-error.js';

const STATUS_PHRASES = {
  assigned: 'hasn’t been started',
  in_progress: 'is still in progress',
  submitted: 'is awaiting review',
  returned: 'has been returned to the technician',
  approved: 'has been approved',
};

/** Every refusal of the back office, as [HTTP status, message] by code. */
const ERROR_CATALOGUE = {
  record_not_found: [404, 'It may have been removed, or the address may be mistyped.'],
  admin_required: [403, 'Only admins can open this page. Ask an admin if you need access.'],
  office_access_denied: [403, 'This account has no back-office access. Use the Lineset app.'],

  template_missing: [409, 'Publish the survey templates before you create an install.'],
  site_exists: [409, 'A site with this name, address and city already exists.'],
  technician_unavailable: [422, 'Choose an active technician.'],
  too_many_devices: [422, ({ limit }) => `An install can have at most ${limit} devices.`],
  status_conflict: [
    409,
    ({ status, action }) => `This install ${STATUS_PHRASES[status]}, so you can’t ${action}.`,
  ],
  work_under_way: [409, 'The technician has picked up this install. Read the warning first.'],
  device_already_removed: [409, 'This device is no longer part of the install.'],
  last_device: [
    409,
    'This is the only device left, and a returned install can’t be submitted again without one.',
  ],

  already_decided: [
    409,
    ({ reviewerName, decision }) =>
      `${reviewerName} already ${decision} this install. Your decision was not saved.`,
  ],
  submission_changed: [
    409,
    'The technician submitted this install again after you opened it. Check the new submission, ' +
      'then decide.',
  ],
  flag_required: [422, 'Flag at least one step, so that the technician can edit it.'],
  flags_on_approval: [422, 'You flagged steps. Return the install, or clear them to approve it.'],
  flagged_step_missing: [409, 'A step that you flagged is no longer part of this install.'],
  device_not_ready: [409, 'Flag this device once it is commissioned and its photos have arrived.'],
  advice_closed: [409, 'This advice is no longer on the phone, so there is nothing to withdraw.'],

  already_replied: [
    409,
    ({ repliedByName }) => `${repliedByName} already replied. Your reply was not sent.`,
  ],
  binding_changed: [409, 'This serial’s binding changed after you opened the page.'],

  last_admin: [409, 'This is the only admin who can sign in. Make someone else an admin first.'],
  account_inactive: [409, 'Reactivate this account first.'],
  link_expired: [410, 'This link has expired or was already used. Ask an admin for a new one.'],
};

/** A refusal that the back office shows to the install team. */
export class OfficeError extends CatalogueError {
  /** @param {keyof typeof ERROR_CATALOGUE} code */
  constructor(code, details) {
    super(ERROR_CATALOGUE, code, details);
  }
}

/** Returns the result of a lookup, or throws `record_not_found` when there is none. */
export function requireRecord(record) {
  if (!record) throw new OfficeError('record_not_found');
  return record;
}
