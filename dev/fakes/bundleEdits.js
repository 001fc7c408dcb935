import { getNextStatus } from '@domain/install-status.js';
import { ApiError } from '@services/api/errors.js';

/** The HTTP status of each write error that is not a 422. */
const ERROR_STATUSES = {
  device_not_found: 404,
  device_not_deletable: 409,
  flag_not_found: 404,
  install_read_only: 409,
  media_not_found: 404,
  signature_name_locked: 409,
  step_not_editable: 409,
  submit_outdated: 409,
};

/** Creates the error that the real client rejects with when the API answers 4xx. */
export function createClientError(status, code, message, details) {
  return new ApiError(code, message, { status, details, isClientError: true });
}

/** Throws the result of a write guard. The app has its own text for every guard's code. */
export function throwIfError(error) {
  if (!error) return;
  const { code, details } = error;
  throw createClientError(ERROR_STATUSES[code] ?? 422, code, code, details);
}

export const findDevice = (bundle, deviceId) => bundle.devices.find(({ id }) => id === deviceId);
export const omitId = (rows, id) => rows.filter((row) => row.id !== id);
export const getEditingState = ({ install, steps, flags, incidents }) => ({
  status: install.status,
  steps,
  flags,
  incidents,
});

export function markEdited({ install }) {
  install.revision += 1;
  install.status = getNextStatus(install.status, 'edit');
}
