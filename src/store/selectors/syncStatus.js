import { createSelector } from '@reduxjs/toolkit';

import { listUnrepairableImages } from '@repositories/readModels/damagedImages.js';
import { getSubmitBlockers } from '@repositories/readModels/localEvaluation.js';
import { listMissingInstalls } from '@repositories/pulls/unlistedInstalls.js';
import { getDroppedItems } from '@repositories/storage/droppedItems.js';
import {
  countOutboxItems,
  getOutboxItems,
  listAllOutboxItems,
} from '@repositories/storage/tables.js';
import { isBlockingSubmit } from '@sync/outboxSchedule.js';

import { selectLanguageCode } from './app.js';
import { selectInstall } from './installs.js';

// Every statement about what has reached the server comes from this file, so that no two
// screens can disagree. To add a condition, add a finder here and its text to syncStatus.json.

/**
 * One reason why not everything has reached the server.
 * @typedef {object} SyncCondition
 * @property {string} type
 * @property {number} count how many items it concerns
 * @property {string[]} [siteNames]
 * @property {{ code: string, message: string }} [error] the reason of the oldest failed item
 * @property {import('@repositories/storage/droppedItems.js').DroppedItems[]} [droppedItems]
 * @property {{ error: object, blockers: object[], damagedImages: object[] }} [rejectedSubmit]
 *
 * @typedef {object} SyncStatus
 * @property {number} unsentCount
 * @property {SyncCondition[]} conditions most urgent first; empty when everything has been sent
 */

const SERVER_FAILURE_CODES = ['server_error', 'timeout'];

const hasServerFailure = ({ lastError }) => SERVER_FAILURE_CODES.includes(lastError?.code);

/** A rejected item can block the items after it, so nothing is promised about those. */
function findOutboxConditions({ items, isOnline }) {
  const rejectedItems = items.filter(({ isRefused }) => isRefused);
  if (rejectedItems.length > 0) {
    return [{ type: 'rejected', count: rejectedItems.length, error: rejectedItems[0].lastError }];
  }
  const count = items.length;
  if (count === 0) return [];
  if (!isOnline) return [{ type: 'offline', count }];
  const error = items.find(hasServerFailure)?.lastError;
  return [error ? { type: 'server_failing', count, error } : { type: 'sending', count }];
}

function findSubmitConditions({ rejectedSubmit }) {
  return rejectedSubmit ? [{ type: 'submit_rejected', count: 1, rejectedSubmit }] : [];
}

function findDroppedConditions({ droppedItems }) {
  return [...new Set(droppedItems.map(({ reason }) => reason))].map((type) => {
    const groups = droppedItems.filter(({ reason }) => reason === type);
    const count = groups.reduce((sum, group) => sum + group.count, 0);
    return { type, count, droppedItems: groups };
  });
}

function findOtherAccountConditions({ expiredUnsentCount }) {
  return expiredUnsentCount > 0 ? [{ type: 'other_account', count: expiredUnsentCount }] : [];
}

function findMissingConditions({ installId, installs }) {
  const siteNames = listMissingInstalls({ installs })
    .filter(({ id }) => !installId || id === installId)
    .map(({ summary }) => summary.site.name);
  return siteNames.length > 0 ? [{ type: 'missing', count: siteNames.length, siteNames }] : [];
}

const CONDITION_FINDERS = [
  findMissingConditions,
  findOutboxConditions,
  findSubmitConditions,
  findDroppedConditions,
  findOtherAccountConditions,
];

const selectSubmitError = (state, installId) => selectInstall(state, installId)?.submit.error;

const selectRejectedSubmit = createSelector(
  [
    selectSubmitError,
    (state, installId) => selectSubmitError(state, installId) && state.tables,
    selectLanguageCode,
    (_state, installId) => installId,
  ],
  (error, tables, language, installId) => {
    if (!error) return null;
    const blockers = getSubmitBlockers(tables, installId) ?? [];
    return { error, blockers, damagedImages: listUnrepairableImages(tables, installId, language) };
  },
);

const selectAllOutboxItems = createSelector([({ tables }) => tables.outbox], (outbox) =>
  listAllOutboxItems({ outbox }),
);

/**
 * Says what has not reached the server, and why: for one install, or for the whole phone without
 * `installId`.
 * @type {(state: object, installId?: string) => SyncStatus}
 */
export const selectSyncStatus = createSelector(
  [
    (_state, installId) => installId,
    (state, installId) =>
      installId ? getOutboxItems(state.tables, installId) : selectAllOutboxItems(state),
    ({ tables }) => getDroppedItems(tables),
    selectRejectedSubmit,
    ({ tables }) => tables.installs,
    ({ activity }) => activity.isOnline,
    ({ session }) => session.expiredUnsentCount,
  ],
  (installId, items, allDroppedItems, rejectedSubmit, installs, isOnline, expiredUnsentCount) => {
    const droppedItems = allDroppedItems.filter(
      (group) => !installId || group.installId === installId,
    );
    const facts = {
      installId,
      items,
      droppedItems,
      rejectedSubmit,
      installs,
      isOnline,
      expiredUnsentCount,
    };
    return {
      unsentCount: items.length,
      conditions: CONDITION_FINDERS.flatMap((findConditions) => findConditions(facts)),
    };
  },
);

/** Whether the phone has any condition. An outbox item always gives one, so no item is read. */
export function selectHasSyncConditions(state) {
  return countOutboxItems(state.tables) > 0 || selectSyncStatus(state).conditions.length > 0;
}

/**
 * Returns the failure that delays some of an install's outbox items, or null. A rejection applies
 * only to its own item, and a failing server to all of them.
 * @param {(item: import('@repositories/storage/records.js').OutboxItem) => boolean} isOwnItem
 * @returns {SyncCondition | null}
 */
export function selectSendFailure({ tables, activity: { isOnline } }, installId, isOwnItem) {
  const items = getOutboxItems(tables, installId).filter(
    (item) => !item.isRefused || isOwnItem(item),
  );
  const [condition] = findOutboxConditions({ items, isOnline });
  return condition?.error ? condition : null;
}

/** Whether a queued submit has to wait for an item that the server rejected. */
export function selectIsSubmitBlocked({ tables }, installId) {
  return getOutboxItems(tables, installId).some((item) => item.isRefused && isBlockingSubmit(item));
}
