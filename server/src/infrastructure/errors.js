import { getEquipmentNoun } from './labels.js';
import { formatMegabytes } from './text-format.js';

const STATUS_PHRASES = {
  assigned: 'hasn’t been started',
  in_progress: 'is still in progress',
  submitted: 'is awaiting review',
  returned: 'has been returned to the technician',
  approved: 'has been approved',
};

// The error catalogue: [HTTP status, message] by code. Users read these messages.

/** The codes that the API can send. The app translates each of them. */
export const API_ERRORS = {
  invalid_request: [400, ({ field, reason }) => `The request is not valid: ${field} ${reason}.`],
  invalid_grant: [400, 'This sign-in has expired. Sign in again.'],

  unauthenticated: [401, 'Sign in to continue.'],
  invalid_credentials: [401, 'That email and password don’t match an active account.'],
  invalid_refresh_token: [401, 'Your session has ended. Sign in again.'],

  no_installer_access: [403, 'This account has no installer access'],
  install_reassigned: [
    403,
    'This install is no longer assigned to you. Your work stays on this phone.',
  ],
  team_photo_read_only: [403, 'The install team sent this photo, so it can’t be deleted.'],

  not_found: [404, 'There is nothing at this address.'],
  install_not_found: [404, 'This install isn’t assigned to you.'],
  device_not_found: [404, 'This device isn’t part of the install.'],
  media_not_found: [404, 'This image is no longer on the server.'],
  guide_not_found: [404, 'The install guide hasn’t been published yet.'],
  method_not_allowed: [405, 'This address doesn’t accept that method.'],

  install_read_only: [409, 'This install has been submitted and can’t be changed.'],
  install_cancelled: [409, 'This was sent while the install was cancelled.'],
  step_not_editable: [409, 'Only the steps that the reviewer flagged can be changed.'],
  device_not_deletable: [409, 'Only the install team can remove a device that they planned.'],
  signature_name_locked: [
    409,
    'This signature already has a name. Another name needs a new signature.',
  ],
  submit_outdated: [
    409,
    'The install team reviewed this install after you tapped Submit. Read their comments first.',
  ],
  submit_already_rejected: [
    409,
    'The install wasn’t complete when this submit arrived. Submit it again.',
  ],
  id_conflict: [409, ({ field }) => `The ${field} already belongs to a different record.`],
  email_taken: [409, ({ email }) => `An account with the email ${email} already exists.`],

  body_too_large: [413, ({ limit }) => `The request is larger than the limit of ${limit}.`],
  file_too_large: [413, ({ limit }) => `The image is larger than the limit of ${limit}.`],
  unsupported_media_type: [415, 'The request’s Content-Type or encoding isn’t supported.'],
  unsupported_image: [415, 'The file isn’t a JPEG or PNG image.'],

  image_incomplete: [422, 'The image file is cut short. Delete it and take it again.'],
  image_too_large: [422, ({ limit }) => `The image is larger than the limit of ${limit}.`],
  too_many_devices: [422, ({ limit }) => `An install can have at most ${limit} devices.`],
  too_many_photos: [
    422,
    ({ limit }) => `This step already has ${limit} photos. Delete one to add another.`,
  ],
  too_many_attachments: [
    422,
    ({ limit }) => `This already has ${limit} photos. Delete one to add another.`,
  ],
  too_many_incidents: [
    422,
    ({ limit }) => `An install can have at most ${limit} problems and other reports.`,
  ],
  incident_invalid: [
    422,
    ({ fields }) => `The report is incomplete. Check its ${fields.join(', ')}.`,
  ],
  note_too_long: [422, ({ limit }) => `A note can have at most ${limit} characters.`],
  device_not_installed: [
    422,
    'This device is marked as not installed. Undo that to commission it.',
  ],
  serial_faulty: [
    422,
    ({ serial }) =>
      `Serial ${serial} was replaced as faulty. Use another unit, or ask the install team to clear it.`,
  ],
  answer_too_long: [422, ({ maxLength }) => `The answer can have at most ${maxLength} characters.`],
  answer_not_storable: [422, 'The answer has a character that can’t be saved. Type it again.'],
  step_not_found: [422, 'This step isn’t part of the device’s survey.'],
  answer_malformed: [422, 'The value doesn’t fit this kind of step.'],
  flag_not_found: [404, 'The server doesn’t have the flag that you replied to.'],
  question_not_found: [404, 'The server doesn’t have this question.'],
  question_empty: [422, 'Type a question first.'],
  question_too_long: [
    422,
    ({ maxLength }) => `A question can have at most ${maxLength} characters.`,
  ],

  serial_unknown: [
    422,
    ({ serial }) =>
      `Serial ${serial} isn’t in the device registry. Check it against the label and try again.`,
  ],
  serial_wrong_type: [
    422,
    ({ serial, registeredType, equipmentType }) =>
      `Serial ${serial} belongs to a ${getEquipmentNoun(registeredType)}, not a ` +
      `${getEquipmentNoun(equipmentType)}. Check that you read the right label.`,
  ],
  serial_already_bound: [
    422,
    ({ serial }) =>
      `Serial ${serial} is already commissioned on another device. Check the label, or ask the ` +
      'install team to release it.',
  ],
  serial_changed: [422, 'The serial changed after this request. Commission the device again.'],
  device_incomplete: [422, 'Finish this device’s identifier and wiring steps first.'],

  submit_conditions_unmet: [422, 'This install isn’t complete yet. Checkout lists what’s missing.'],
  signature_replaced: [
    422,
    'The signature was changed on another phone. Check it, then submit again.',
  ],
  uploads_missing: [422, 'Some photos or the signature haven’t reached the server yet.'],

  too_many_attempts: [
    429,
    ({ retryAfterSeconds }) =>
      `Too many sign-in attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  ],

  internal_error: [500, 'Something went wrong on the server. Try again shortly.'],
  not_ready: [503, 'The server can’t reach its database or media directory.'],
};

const ERROR_CATALOGUE = {
  ...API_ERRORS,
  // Only the platform's operations send the next codes, so the app does not translate them.
  api_key_invalid: [401, 'Send an API key that is not revoked, as a Bearer token.'],
  api_key_read_only: [403, 'This API key is read-only.'],
  surveys_not_published: [409, 'No surveys are published yet, so serials cannot be checked.'],
  cursor_expired: [
    410,
    'This cursor is from before a restore of the database, or from another server. Start again without a cursor.',
  ],
  rate_limited: [
    429,
    ({ limit, retryAfterSeconds }) =>
      `An API key can send ${limit} requests a minute. Try again in ${retryAfterSeconds} s.`,
  ],

  // Only the back office and the CLI show the remaining codes.
  record_not_found: [404, 'It may have been removed, or the address may be mistyped.'],
  admin_required: [403, 'Only admins can open this page. Ask an admin if you need access.'],
  office_access_denied: [403, 'This account has no back-office access. Use the Lineset app.'],

  template_missing: [409, 'Publish the survey templates before you create an install.'],
  site_exists: [
    409,
    'A site with this name and address, or with this store number, already exists.',
  ],
  site_has_open_install: [
    409,
    'This site already has an open install. Confirm that you want another.',
  ],
  date_out_of_range: [
    422,
    'Check the year. The date can be up to 6 months back, or 5 years ahead.',
  ],
  cancellation_conflict: [
    409,
    ({ action }) => `This install is cancelled, so you can’t ${action}.`,
  ],
  selection_too_large: [
    422,
    ({ limit }) =>
      `More than ${limit.toLocaleString('en')} installs match. Narrow the filters, and change them in parts.`,
  ],
  selection_changed: [
    409,
    'An install changed after your preview, so nothing was saved. Check this new preview.',
  ],
  preview_edited: [
    409,
    'You edited this change after that preview, so nothing was saved. Check this new preview.',
  ],
  preview_not_found: [
    410,
    'A preview is kept for a day, and opens only for the person who made it. Select the installs to make a new one.',
  ],
  record_changed: [
    409,
    'Someone else changed this after you opened it, so nothing was saved. The form now has their ' +
      'changes and yours. Check it and save again.',
  ],
  technician_unavailable: [422, 'Choose an active technician.'],
  status_conflict: [
    409,
    ({ status, action }) => `This install ${STATUS_PHRASES[status]}, so you can’t ${action}.`,
  ],
  unsynced_edits_possible: [
    409,
    'The technician has picked up this install. Read the warning first.',
  ],
  device_name_taken: [
    422,
    ({ label }) => `Two devices would have the name “${label}”. Give each its own.`,
  ],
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
  ringed_photo_missing: [409, 'A photo that you ringed has been replaced. Check the new one.'],
  device_changed: [409, ({ label }) => `${label} changed after you opened it. Look at it again.`],
  device_not_clearable: [
    409,
    'Clear this device once it is commissioned and all its work has arrived.',
  ],
  reason_exists: [409, 'Another reason has this name.'],
  device_not_ready: [409, 'Flag this device once it is commissioned and its photos have arrived.'],
  advice_closed: [409, 'This advice is no longer on the phone, so there is nothing to withdraw.'],

  already_replied: [
    409,
    ({ repliedByName }) => `${repliedByName} already replied. Your reply was not sent.`,
  ],
  conversation_changed: [
    409,
    ({ authorName }) =>
      `${authorName} wrote while you were typing. Read it, then send your reply again.`,
  ],
  reply_required: [422, 'Type a reply before you close this question.'],
  reply_photos_rejected: [
    413,
    ({ count, megabytes }) => `Choose at most ${count} photos, of up to ${megabytes} MB each.`,
  ],
  passage_not_found: [409, 'That part of the guide has changed. Choose it again.'],
  binding_changed: [409, 'This serial’s binding changed after you opened the page.'],

  draft_changed: [
    409,
    ({ editorName }) =>
      `${editorName} changed this draft after you opened the page, so nothing was saved. Check it and try again.`,
  ],
  draft_has_problems: [422, 'Fix the problems below, then publish.'],
  survey_removed: [422, 'This survey is no longer in the draft. Add it again under Surveys.'],
  survey_missing: [
    422,
    ({ equipmentNoun }) => `The surveys have none for a ${equipmentNoun}, so it can’t be planned.`,
  ],
  serial_step_required: [
    422,
    'A survey needs its serial step. Give another ID step that role first.',
  ],
  step_in_use: [
    422,
    ({ stepLabel }) => `“${stepLabel}” depends on this step. Change that one first.`,
  ],
  option_in_use: [
    422,
    ({ stepLabel }) =>
      `“${stepLabel}” is shown only for an answer that you removed. Change that step first.`,
  ],
  step_order_fixed: [
    422,
    ({ stepLabel, choiceLabel }) =>
      `“${stepLabel}” must come after “${choiceLabel}”, which decides whether it is shown.`,
  ],
  section_id_taken: [422, 'Another section already has this link name.'],
  guide_too_long: [
    422,
    ({ maxBytes, maxLineCount }) =>
      `A guide can have at most ${formatMegabytes(maxBytes)} of text, in ${maxLineCount.toLocaleString('en')} lines. A table’s headings count once for every row. Shorten or delete some sections first.`,
  ],
  too_many_sections: [
    422,
    ({ limit }) => `A guide can have at most ${limit.toLocaleString('en')} sections.`,
  ],
  picture_unusable: [422, ({ reason }) => `This picture can’t be used. ${reason}`],

  last_admin: [409, 'This is the only admin who can sign in. Make someone else an admin first.'],
  account_inactive: [409, 'Reactivate this account first.'],
  link_expired: [410, 'This link has expired or was already used. Ask an admin for a new one.'],
};

/** An error with a stable code, an HTTP status, and a message for users. */
export class AppError extends Error {
  /**
   * @param {keyof typeof ERROR_CATALOGUE} code
   * @param {object} [details] the message's parameters; the API sends them for translation
   */
  constructor(code, details) {
    const [status, message] = ERROR_CATALOGUE[code];
    super(typeof message === 'function' ? message(details) : message);
    this.name = 'AppError';
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Returns the result of a lookup, or throws `record_not_found` when there is none. */
export function requireRecord(record) {
  if (!record) throw new AppError('record_not_found');
  return record;
}

/** Throws the error that a domain check returned, if any. */
export function assertNoError(error) {
  if (error) throw new AppError(error.code, error.details);
}
