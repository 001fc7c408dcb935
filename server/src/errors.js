import { CatalogueError } from './catalogue-error.js';
import { getEquipmentNoun } from './equipment-labels.js';

/** Every error that the API sends, as [HTTP status, message] by code. */
const ERROR_CATALOGUE = {
  invalid_request: [400, ({ field, reason }) => `The request is not valid: ${field} ${reason}.`],
  invalid_grant: [400, 'This sign-in has expired. Sign in again.'],

  unauthenticated: [401, 'Sign in to continue.'],
  invalid_credentials: [401, 'That email and password don’t match an active account.'],
  invalid_refresh_token: [401, 'Your session has ended. Sign in again.'],

  no_installer_access: [403, 'This account has no installer access'],
  install_reassigned: [
    403,
    'This install was reassigned to someone else. Your work stays on this phone.',
  ],

  not_found: [404, 'There is nothing at this address.'],
  install_not_found: [404, 'This install isn’t assigned to you.'],
  device_not_found: [404, 'This device isn’t part of the install.'],
  media_not_found: [404, 'This image is no longer on the server.'],
  guide_not_found: [404, 'The install guide hasn’t been published yet.'],
  method_not_allowed: [405, 'This address doesn’t accept that method.'],

  install_read_only: [409, 'This install has been submitted and can’t be changed.'],
  step_not_editable: [409, 'Only the steps that the reviewer flagged can be changed.'],
  device_not_deletable: [409, 'Only the install team can remove a device that they planned.'],
  id_conflict: [409, ({ field }) => `The ${field} already belongs to a different record.`],
  email_taken: [409, ({ email }) => `An account with the email ${email} already exists.`],

  body_too_large: [413, ({ limit }) => `The request is larger than the limit of ${limit}.`],
  file_too_large: [413, ({ limit }) => `The image is larger than the limit of ${limit}.`],
  unsupported_media_type: [415, 'The request’s Content-Type or encoding isn’t supported.'],
  unsupported_image: [415, 'The file isn’t a JPEG or PNG image.'],

  image_too_large: [422, ({ limit }) => `The image is larger than the limit of ${limit}.`],
  too_many_devices: [422, ({ limit }) => `An install can have at most ${limit} devices.`],
  too_many_photos: [
    422,
    ({ limit }) => `This step already has ${limit} photos. Delete one to add another.`,
  ],
  answer_too_long: [422, ({ maxLength }) => `The answer can have at most ${maxLength} characters.`],
  answer_not_storable: [422, 'The answer has a character that can’t be saved. Type it again.'],
  step_not_found: [422, 'This step isn’t part of the device’s survey.'],
  answer_malformed: [422, 'The value doesn’t fit this kind of step.'],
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
  uploads_missing: [422, 'Some photos or the signature haven’t reached the server yet.'],

  too_many_attempts: [
    429,
    ({ retryAfterSeconds }) =>
      `Too many sign-in attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  ],

  internal_error: [500, 'Something went wrong on the server. Try again shortly.'],
  not_ready: [503, 'The server can’t reach its database or media directory.'],
};

/** An error of the API. Its `details` are sent too, so that the app can translate the message. */
export class ApiError extends CatalogueError {
  /** @param {keyof typeof ERROR_CATALOGUE} code */
  constructor(code, details) {
    super(ERROR_CATALOGUE, code, details);
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}
