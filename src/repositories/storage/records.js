import { getVersion, mergeVersions } from '@domain/versions.js';

import {
  getOutboxItems,
  getOwnerId,
  getOwnerRows,
  getValue,
  putRow,
  putValue,
  removeRow,
} from './tables.js';

/**
 * @typedef {'answer' | 'device' | 'photo' | 'signature' | 'deletion' | 'commission' | 'question'
 *   | 'message' | 'submit' | 'incident' | 'flagReply'} Kind
 *
 * @typedef {object} LocalRecord the newest local edit of one entity; it overrides the bundle
 * @property {string} id from `RECORD_IDS`; a deletion takes the id of what it deletes
 * @property {string} installId
 * @property {string | null} deviceId
 * @property {Kind} kind
 * @property {object} payload
 * @property {string} itemId the outbox item that carries this edit
 * @property {number} sequence orders this phone's edits
 * @property {string} createdAt
 * @property {number | null} revision the install's revision at acknowledgement; null while unsent
 * @property {boolean} [isNew] the server has not yet acknowledged the device's creation
 * @property {number} [serialChangeSequence] the last edit of this answer that changed the device's serial
 * @property {object} [result] the device's commissioning fields, as the server returned them
 * @property {boolean} [isStarted] the submit's first attempt has started
 *
 * @typedef {object} OutboxItem
 * @property {string} id the idempotency key
 * @property {string} refId the record's id
 * @property {string} installId
 * @property {string | null} deviceId
 * @property {Kind} kind
 * @property {object} payload never changes
 * @property {number} sequence
 * @property {string} createdAt
 * @property {number} attempts
 * @property {{ code: string, message: string, details: object | null } | null} lastError
 * @property {boolean} isRefused the item is sent again only on Retry
 */

export const RECORD_IDS = {
  answer: (deviceId, stepId) => `answer:${deviceId}:${stepId}`,
  device: (deviceId) => `device:${deviceId}`,
  media: (mediaId) => `media:${mediaId}`,
  commission: (deviceId) => `commission:${deviceId}`,
  question: (questionId) => `question:${questionId}`,
  message: (messageId) => `message:${messageId}`,
  incident: (incidentId) => `incident:${incidentId}`,
  submit: () => 'submit',
};

export function isUnsent(record) {
  return record.revision === null;
}

export function isMediaKind(kind) {
  return kind === 'photo' || kind === 'signature';
}

export function findRecord(tables, { installId, deviceId }, recordId) {
  return getOwnerRows(tables.records, installId, getOwnerId({ deviceId }))[recordId];
}

export function findDeviceRecord(tables, { installId, deviceId }) {
  return findRecord(tables, { installId, deviceId }, RECORD_IDS.device(deviceId));
}

/** Returns the submit that the server has not yet accepted. */
export function findSubmitRecord(tables, installId) {
  const record = findRecord(tables, { installId }, RECORD_IDS.submit());
  return record && isUnsent(record) ? record : undefined;
}

export function hasOutboxItem(tables, item) {
  return getOutboxItems(tables, item.installId).some(({ id }) => id === item.id);
}

/** @returns {OutboxItem} */
export function createOutboxItem(record) {
  const { id, installId, deviceId, kind, payload, itemId, sequence, createdAt } = record;
  const state = { attempts: 0, lastError: null, isRefused: false };
  return {
    id: itemId,
    refId: id,
    installId,
    deviceId,
    kind,
    payload,
    sequence,
    createdAt,
    ...state,
  };
}

export function getNextSequence(tables) {
  return (getValue(tables, 'lastEdit')?.sequence ?? 0) + 1;
}

export function addMilliseconds(instant, milliseconds) {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/**
 * Lists the queued items that `record` makes obsolete. A later item can depend on an earlier edit,
 * so a device's items are never replaced, and an answer's or an incident's only while it is last and
 * not in flight.
 */
function findReplacedItems({ inFlightItemIds }, tables, record) {
  const items = getOutboxItems(tables, record.installId);
  if (record.id === RECORD_IDS.device(record.deviceId)) return [];
  if (!['answer', 'incident'].includes(record.kind))
    return items.filter(({ refId }) => refId === record.id);
  return items.slice(-1).filter(({ id, refId }) => refId === record.id && !inFlightItemIds.has(id));
}

/** Returns a version that replaces `seenEdits` and this phone's own earlier edits. */
function createVersion(seenEdits, writerId, sequence) {
  const seenVersion = mergeVersions(seenEdits.map(getVersion));
  return { ...seenVersion, [writerId]: Math.max(sequence, (seenVersion[writerId] ?? 0) + 1) };
}

/**
 * Returns the changes that save edits: each one's record and its outbox item.
 * @param {(Omit<LocalRecord, 'itemId' | 'revision' | 'sequence'> & { seenEdits?: object[] })[]} edits
 *   oldest first; one with `seenEdits` gets a `version` in its payload
 */
export function getEditChanges(account, tables, edits) {
  const writerId = getValue(tables, 'lastEdit')?.writerId ?? account.createId().slice(-12);
  const records = edits.map(({ seenEdits, ...edit }, index) => {
    const sequence = getNextSequence(tables) + index;
    const payload = seenEdits
      ? { ...edit.payload, version: createVersion(seenEdits, writerId, sequence) }
      : edit.payload;
    return { ...edit, payload, sequence, itemId: account.createId(), revision: null };
  });
  const { sequence, createdAt } = records[records.length - 1];
  return [
    putValue('lastEdit', { writerId, sequence, createdAt }),
    ...records.flatMap((record) => [
      ...findReplacedItems(account, tables, record).map((item) => removeRow('outbox', item)),
      putRow('records', record),
      putRow('outbox', createOutboxItem(record)),
    ]),
  ];
}

/** Returns the changes that remove records of one install, with their outbox items. */
export function getRecordRemovals(tables, installId, records) {
  const recordIds = new Set(records.map(({ id }) => id));
  return [
    ...getOutboxItems(tables, installId)
      .filter(({ refId }) => recordIds.has(refId))
      .map((item) => removeRow('outbox', item)),
    ...records.map((record) => removeRow('records', record)),
  ];
}
