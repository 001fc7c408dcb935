import { createHash } from 'node:crypto';
import { getBatches } from './batches.js';

/**
 * @typedef {import('./problem-list.js').Problem} Problem
 *
 * @typedef {object} PlannedRow
 * @property {number} rowNumber
 * @property {object | null} values `null` for a refused row that could not be parsed.
 * @property {'add' | 'update' | 'skip' | 'refuse'} action
 * @property {import('./install-changes.js').Change[]} [changes]
 * @property {string} [reason] Why the row is refused.
 *
 * @typedef {object} ImportPlan
 * @property {PlannedRow[]} rows
 * @property {Record<PlannedRow['action'], number>} counts
 * @property {Problem[]} errors Any error stops the whole import.
 * @property {boolean} hasMoreErrors The error list is full, and later rows were not checked.
 * @property {boolean} canSkipInvalidRows `skipInvalid` would leave no error.
 * @property {Problem[]} warnings
 * @property {import('./header.js').Header[]} headers
 * @property {string | null} [dateNote] How the numeric dates were read.
 * @property {{ text: string, readings: { order: string, date: string }[] } | null} [dateQuestion]
 */

function countActions(rows) {
  const counts = { add: 0, update: 0, skip: 0, refuse: 0 };
  for (const { action } of rows) counts[action] += 1;
  return counts;
}

function refuseInvalidRows(rows, errors) {
  const rowsByNumber = new Map(rows.map((row) => [row.rowNumber, row]));
  for (const { rowNumber, column, message } of errors) {
    const row = rowsByNumber.get(rowNumber) ?? { rowNumber, values: null };
    const reason = [row.reason, column && `${column}:`, message].filter(Boolean).join(' ');
    rowsByNumber.set(rowNumber, { ...row, action: 'refuse', reason, siteChanges: null });
  }
  return [...rowsByNumber.values()].sort((first, second) => first.rowNumber - second.rowNumber);
}

/**
 * @param {import('./table.js').Table} table whose rows are `PlannedRow`s
 * @param {{ skipInvalid?: boolean }} options refuses the rows that have an error, and not the file
 * @returns {ImportPlan}
 */
export function createPlan(table, { skipInvalid }) {
  const errors = table.errors.getAll();
  const hasMoreErrors = table.errors.isFull();
  const canSkipInvalidRows =
    errors.length > 0 && !hasMoreErrors && errors.every(({ rowNumber }) => rowNumber !== null);
  const isSkipping = skipInvalid && canSkipInvalidRows;
  const rows = isSkipping ? refuseInvalidRows(table.rows, errors) : table.rows;
  return {
    rows,
    counts: countActions(rows),
    errors: isSkipping ? [] : errors,
    hasMoreErrors,
    canSkipInvalidRows,
    warnings: table.warnings.getAll(),
    headers: table.headers,
    dateNote: table.dateNote,
    dateQuestion: table.dateQuestion,
  };
}

/** @returns {ImportPlan} for a file of which no row could be read */
export function createRejectedPlan(message, headers = []) {
  return {
    rows: [],
    counts: countActions([]),
    errors: [{ rowNumber: null, column: null, message }],
    hasMoreErrors: false,
    canSkipInvalidRows: false,
    warnings: [],
    headers,
  };
}

export function countChanges({ counts }) {
  return counts.add + counts.update;
}

/** Two plans of one file have the same hash when their previews promise the same. */
export function hashPlan({ headers, rows }) {
  const hash = createHash('sha256').update(JSON.stringify(headers));
  for (const batch of getBatches(rows)) {
    const outcomes = batch.map(({ action, changes, isNewSite }) => [action, changes, isNewSite]);
    hash.update(JSON.stringify(outcomes));
  }
  return hash.digest('base64url');
}
