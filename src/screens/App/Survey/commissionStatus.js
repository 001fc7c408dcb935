/** Whether the device's commissioning has yet to be requested, or must be requested again. */
export function needsCommissioning({ commissionState }) {
  return commissionState === 'not_started' || commissionState === 'failed';
}

/**
 * Returns what the Commission page shows.
 * @param {import('@domain/evaluation').DeviceEvaluation} evaluation
 * @param {boolean} isSending whether the commissioning request is in flight
 * @returns {'blocked' | 'ready' | 'queued' | 'sending' | 'commissioned' | 'failed'}
 */
export function getCommissionStatus({ device, commissionBlockers }, isSending) {
  if (device.commissionState === 'commissioned') return 'commissioned';
  if (device.commissionState === 'queued') return isSending ? 'sending' : 'queued';
  if (commissionBlockers.length > 0) return 'blocked';
  return device.commissionState === 'failed' ? 'failed' : 'ready';
}
