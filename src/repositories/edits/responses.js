import { isSameValue } from './answers.js';
import { serializeError } from '../errors.js';
import { mergeSummary } from '../storage/installs.js';
import { getFilePath, removeUnusedFiles } from '../storage/mediaFiles.js';
import { findQueuedItems, putFailedAttempt } from './outbox.js';
import { getQuestionChanges } from './questions.js';
import { findRecord, getRecordRemovals, isUnsent } from '../storage/records.js';
import {
  getOutboxItems,
  getOwnerRows,
  INSTALL_OWNER_ID,
  putRow,
  removeRow,
} from '../storage/tables.js';

// Each function here turns the server's response to one item into the changes that record it,
// and the notice, if any, that tells the technician.

/** @typedef {{ changes: import('../storage/tables.js').Change[], notice?: object | false }} Outcome */

/**
 * Removes the item, and any earlier one for the same record. Marks the record synced, with
 * `syncedFields`, only if no newer edit has replaced the one that the item carried.
 */
function getSyncedChanges({ tables, item, record }, syncedFields) {
  const removals = getOutboxItems(tables, item.installId)
    .filter(({ refId, createdAt }) => refId === item.refId && createdAt <= item.createdAt)
    .map((queuedItem) => removeRow('outbox', queuedItem));
  if (record.itemId !== item.id) return removals;
  return [...removals, putRow('records', { ...record, ...syncedFields })];
}

function acknowledgeAnswer(context, { revision, outcome, answer, error }) {
  const { item, record } = context;
  if (outcome === 'refused') return { changes: [putFailedAttempt(item, error, true)] };
  if (outcome === 'applied') return { changes: getSyncedChanges(context, { revision }) };

  const { stepId, value, updatedAt } = answer;
  const isOverwritten = record.itemId === item.id && !isSameValue(value, item.payload.value);
  return {
    changes: getSyncedChanges(context, { revision, payload: { stepId, value, updatedAt } }),
    notice: isOverwritten && { type: 'answer_superseded', stepId },
  };
}

function acknowledgeDevice(context, { revision, device }) {
  const { item, record } = context;
  if (record.itemId !== item.id) {
    const createdRecord = putRow('records', { ...record, isNew: false });
    return { changes: [...getSyncedChanges(context), createdRecord] };
  }
  const { label, updatedAt } = device ?? item.payload;
  const payload = { ...item.payload, label, updatedAt };
  return {
    changes: getSyncedChanges(context, { revision, payload, isNew: false }),
    notice: label !== item.payload.label && { type: 'answer_superseded' },
  };
}

function acknowledgeDeletion(context, { revision }) {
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

function acknowledgeUpload(context, { revision }) {
  const { item, now } = context;
  const { installId, deviceId, payload } = item;
  const upload = { id: payload.mediaId, installId, deviceId, path: payload.path, uploadedAt: now };
  return { changes: [putRow('uploads', upload), ...getSyncedChanges(context, { revision })] };
}

/** Earlier signatures that have not uploaded no longer need to, and must not hold up a submit. */
function acknowledgeSignature(context, response) {
  const { tables, item } = context;
  const otherRecords = Object.values(
    getOwnerRows(tables.records, item.installId, INSTALL_OWNER_ID),
  ).filter(({ payload, itemId }) => payload.mediaId && itemId !== item.id);
  const isEarlier = ({ createdAt }) => createdAt < item.createdAt;
  const replacedRecords = otherRecords.filter(
    (record) => record.kind === 'signature' && isUnsent(record) && isEarlier(record),
  );

  // A signature superseded by a later one from this phone needs no notice.
  const isOverwritten = response.outcome === 'superseded' && otherRecords.every(isEarlier);
  return {
    changes: [
      ...acknowledgeUpload(context, response).changes,
      ...getRecordRemovals(tables, item.installId, replacedRecords),
    ],
    notice: isOverwritten && { type: 'answer_superseded' },
  };
}

function getCommissionResult({ device, refusal }, attemptedAt) {
  if (refusal) {
    return {
      serial: null,
      platformDeviceId: null,
      commissionState: 'failed',
      commissionError: refusal.message,
      commissionErrorCode: refusal.code,
      commissionAttemptedAt: attemptedAt,
    };
  }
  if (!device) return null;
  const { serial, platformDeviceId, commissionState } = device;
  const { commissionError, commissionErrorCode, commissionAttemptedAt } = device;
  return {
    serial,
    platformDeviceId,
    commissionState,
    commissionError,
    commissionErrorCode,
    commissionAttemptedAt,
  };
}

const COMMISSION_NOTICE_TYPES = {
  commissioned: 'device_commissioned',
  failed: 'commission_failed',
};

function acknowledgeCommission(context, response) {
  const { tables, item, now } = context;
  const result = getCommissionResult(response, now);
  const isSerialChanged = Object.values(
    getOwnerRows(tables.records, item.installId, item.deviceId),
  ).some(({ serialChangedAt }) => serialChangedAt > item.createdAt);
  const type = COMMISSION_NOTICE_TYPES[result?.commissionState];
  return {
    changes: getSyncedChanges(context, { revision: response.revision, result }),
    notice: type !== undefined && !isSerialChanged && { type },
  };
}

function acknowledgeQuestion({ tables, item, record }, { question }) {
  const removals = getRecordRemovals(tables, item.installId, [record]);
  return { changes: [...getQuestionChanges(tables, question), ...removals] };
}

function acknowledgeSubmit({ tables, item, record }, { refusal, status, reviewComment, revision }) {
  const install = tables.installs[item.installId];
  const row = refusal
    ? { ...install, submitError: serializeError(refusal) }
    : mergeSummary(install, { ...install.summary, status, reviewComment, revision });
  return {
    changes: [putRow('installs', row), ...getRecordRemovals(tables, item.installId, [record])],
  };
}

const ACKNOWLEDGERS = {
  answer: acknowledgeAnswer,
  device: acknowledgeDevice,
  deletion: acknowledgeDeletion,
  photo: acknowledgeUpload,
  signature: acknowledgeSignature,
  commission: acknowledgeCommission,
  question: acknowledgeQuestion,
  submit: acknowledgeSubmit,
};

/**
 * Records the server's responses. An item that left the outbox while in flight is ignored: its
 * record was deleted, discarded or replaced.
 * @param {import('../storage/records.js').OutboxItem[]} items one request's items
 * @param {Map<string, object>} responses by item id
 * @returns {Promise<object[]>} the notices to show
 */
export function acknowledgeItems(account, items, responses) {
  return account.database.runExclusive(async (tables, commit) => {
    const now = new Date(account.clock.now()).toISOString();
    const outcomes = findQueuedItems(tables, items).map((item) => {
      const context = { tables, item, record: findRecord(tables, item, item.refId), now };
      return { item, ...ACKNOWLEDGERS[item.kind](context, responses.get(item.id)) };
    });

    const changes = outcomes.flatMap((outcome) => outcome.changes);
    await commit(changes);
    const removedRows = changes.filter(({ table, isRemoval }) => isRemoval && table !== 'outbox');
    await removeUnusedFiles(
      account,
      removedRows.map(({ row }) => getFilePath(row)),
    );

    return outcomes
      .filter(({ notice }) => notice)
      .map(({ item: { installId, deviceId }, notice }) => ({ installId, deviceId, ...notice }));
  });
}
