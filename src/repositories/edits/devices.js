import { LIMITS } from '@domain/limits.js';
import { listEdits } from '@domain/versions.js';
import {
  findAddDevicesError,
  findDeleteDeviceError,
  findRenameDeviceError,
} from '@domain/write-guards.js';

import { createCodedError } from '../errors.js';
import { getDeviceViews } from '../readModels/localView.js';
import { getEvidenceTime } from '../storage/evidenceTime.js';
import {
  addMilliseconds,
  findDeviceRecord,
  getEditChanges,
  getRecordRemovals,
  RECORD_IDS,
} from '../storage/records.js';
import { getOwnerRows, putRow, removeRow } from '../storage/tables.js';
import { assertInstallEditable, assertWriteAllowed, requireDeviceView } from './guards.js';
import { getSyncedChanges } from './outbox.js';

function parseLabel(text) {
  const label = text.trim();
  const limit = LIMITS.deviceLabelLength;
  if (label.length > 0 && label.length <= limit) return label;
  const message = `label must have 1 to ${limit} characters, received ${label.length}`;
  throw createCodedError(label ? 'text_too_long' : 'label_empty', message, { limit });
}

/** A rename or a deletion replaces the record of a creation that may still be unsent. */
function getDeviceEditChanges(account, tables, { installId, deviceId, ...edit }) {
  const isNew = findDeviceRecord(tables, { installId, deviceId })?.isNew ?? false;
  return getEditChanges(account, tables, [
    { id: RECORD_IDS.device(deviceId), installId, deviceId, isNew, ...edit },
  ]);
}

/** @returns {Promise<string[]>} the new devices' ids, in the order of `labels` */
export function addDevices(account, { installId, equipmentType, labels }) {
  return account.database.runExclusive(async (tables, commit) => {
    assertInstallEditable(tables, installId);
    const deviceCount = getDeviceViews(tables, installId).length + labels.length;
    assertWriteAllowed(findAddDevicesError(tables.installs[installId].summary, deviceCount));

    const firstCreatedAt = getEvidenceTime(tables, account.clock);
    const edits = labels.map(parseLabel).map((label, index) => {
      const deviceId = account.createId();
      const createdAt = addMilliseconds(firstCreatedAt, index);
      return {
        id: RECORD_IDS.device(deviceId),
        installId,
        deviceId,
        kind: 'device',
        payload: { equipmentType, label, origin: 'technician', createdAt, updatedAt: createdAt },
        createdAt,
        seenEdits: [],
        isNew: true,
      };
    });
    await commit(getEditChanges(account, tables, edits));
    return edits.map(({ deviceId }) => deviceId);
  });
}

export function renameDevice(account, { installId, deviceId, label }) {
  return account.database.update((tables) => {
    const { device } = requireDeviceView(tables, { installId, deviceId });
    assertWriteAllowed(findRenameDeviceError(tables.installs[installId].summary));
    const { equipmentType, origin, createdAt } = device;
    const updatedAt = getEvidenceTime(tables, account.clock);
    return getDeviceEditChanges(account, tables, {
      installId,
      deviceId,
      kind: 'device',
      payload: { equipmentType, label: parseLabel(label), origin, createdAt, updatedAt },
      createdAt: updatedAt,
      seenEdits: listEdits(device),
    });
  });
}

/** The device disappears at once. Its records and files are removed on acknowledgement. */
export function deleteDevice(account, { installId, deviceId }) {
  return account.database.update((tables) => {
    const { device } = requireDeviceView(tables, { installId, deviceId });
    assertWriteAllowed(findDeleteDeviceError(tables.installs[installId].summary, device));
    return getDeviceEditChanges(account, tables, {
      installId,
      deviceId,
      kind: 'deletion',
      payload: { label: device.label },
      createdAt: getEvidenceTime(tables, account.clock),
    });
  });
}

export function handleDeviceResponse(context, { revision, device }) {
  const { item, record } = context;
  if (record.itemId !== item.id) {
    const createdRecord = putRow('records', { ...record, isNew: false });
    return { changes: [...getSyncedChanges(context), createdRecord] };
  }
  const { label, updatedAt, version, authorId, conflicts } = device ?? item.payload;
  const payload = { ...item.payload, label, updatedAt, version, authorId, conflicts };
  return {
    changes: getSyncedChanges(context, { revision, payload, isNew: false }),
    notice: label !== item.payload.label && { type: 'answer_superseded' },
  };
}

export function handleDeletionResponse(context, { revision }) {
  const { tables, item, record } = context;
  const changes = getSyncedChanges(context, { revision, isNew: false });
  if (item.payload.mediaId) return { changes };

  const listDeviceRows = (table) =>
    Object.values(getOwnerRows(table, item.installId, item.deviceId));
  const records = listDeviceRows(tables.records).filter((other) => other !== record);
  return {
    changes: [
      ...changes,
      ...getRecordRemovals(tables, item.installId, records),
      ...listDeviceRows(tables.uploads).map((upload) => removeRow('uploads', upload)),
    ],
  };
}
