import { createCodedError } from '../errors.js';
import { canEditInstall } from '../readModels/localEvaluation.js';
import { getDeviceView } from '../readModels/localView.js';

/**
 * Throws the result of a guard in `@domain/write-guards.js`, which the server runs too.
 * @param {import('@domain/write-guards.js').WriteError | null} error
 */
export function assertWriteAllowed(error) {
  if (!error) return;
  throw createCodedError(error.code, `Write rejected: ${JSON.stringify(error)}`, error.details);
}

export function assertInstallEditable(tables, installId) {
  if (canEditInstall(tables, installId)) return;
  throw createCodedError('install_read_only', `Install ${installId} is read-only`);
}

/** Returns the view of a device in an editable install. */
export function requireDeviceView(tables, { installId, deviceId }) {
  assertInstallEditable(tables, installId);
  const deviceView = getDeviceView(tables, installId, deviceId);
  if (deviceView) return deviceView;
  throw createCodedError('device_not_found', `Install ${installId} has no device ${deviceId}`);
}
