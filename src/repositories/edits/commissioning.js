import { NOT_COMMISSIONED } from '@domain/commissioning.js';

import { createCodedError } from '../errors.js';
import { getDeviceEvaluation } from '../readModels/localEvaluation.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import { getEditChanges, RECORD_IDS } from '../storage/records.js';
import { getOwnerRows } from '../storage/tables.js';
import { requireDeviceView } from './guards.js';
import { getSyncedChanges } from './outbox.js';
import { getUnstartedSubmitRejection } from './submits.js';

const COMMISSION_NOTICE_TYPES = {
  commissioned: 'device_commissioned',
  failed: 'commission_failed',
};

/** Queues commissioning with the device's current serial, unless it is queued or done already. */
export function commissionDevice(account, { installId, deviceId }) {
  return account.database.update((tables) => {
    const { device } = requireDeviceView(tables, { installId, deviceId });
    if (['queued', 'commissioned'].includes(device.commissionState)) return [];

    const { serial, commissionBlockers, notInstalled } = getDeviceEvaluation(
      tables,
      installId,
      deviceId,
    );
    if (notInstalled) {
      throw createCodedError('device_not_installed', `Device ${deviceId} is not installed`);
    }
    if (commissionBlockers.length > 0) {
      const stepIds = commissionBlockers.map(({ step }) => step.id).join(', ');
      throw createCodedError('device_incomplete', `Device ${deviceId} has blank steps: ${stepIds}`);
    }
    const id = RECORD_IDS.commission(deviceId);
    const createdAt = getEvidenceTime(tables, account.clock);
    return getEditChanges(account, tables, [
      { id, installId, deviceId, kind: 'commission', payload: { serial }, createdAt },
    ]);
  });
}

/** Returns the device's commissioning fields, or null when the device has been deleted. */
function getCommissionResult({ device, error }, attemptedAt) {
  if (error) {
    return {
      ...NOT_COMMISSIONED,
      commissionState: 'failed',
      commissionError: error.message,
      commissionErrorCode: error.code,
      serialHolder: error.details?.serialHolder ?? null,
      commissionAttemptedAt: attemptedAt,
    };
  }
  return (
    device && Object.fromEntries(Object.keys(NOT_COMMISSIONED).map((key) => [key, device[key]]))
  );
}

export function handleCommissionResponse(context, response) {
  const { tables, item, now } = context;
  const result = getCommissionResult(response, now);
  const isSerialChanged = Object.values(
    getOwnerRows(tables.records, item.installId, item.deviceId),
  ).some(({ serialChangeSequence }) => serialChangeSequence > item.sequence);
  const type = COMMISSION_NOTICE_TYPES[result?.commissionState];
  // A rejection cancels the submit that waits for it, which makes the install editable again.
  const submitChanges = response.error ? getUnstartedSubmitRejection(tables, item.installId) : [];
  return {
    changes: [
      ...getSyncedChanges(context, { revision: response.revision, result }),
      ...submitChanges,
    ],
    notice: type !== undefined && !isSerialChanged && { type },
  };
}
