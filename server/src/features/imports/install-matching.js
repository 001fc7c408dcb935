import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isInstallActive, isInstallStarted } from '../../../domain/install-status.js';

/** A row this close to an approved or cancelled install is that visit, and not a further one. */
const SAME_VISIT_DAYS = 60;

/**
 * @typedef {object} StoredInstall
 * @property {string} id
 * @property {string} scheduledDate
 * @property {string | null} technicianEmail
 * @property {{ id: string, equipmentType: string, label: string }[]} devices
 * @property {{ dates: string[], technicianEmails: (string | null)[], deviceLists: object }} known
 *   The values that a file can hold without asking for a change: those of the last import (or of
 *   the install's creation), and those that the office has replaced since.
 */

export function isChangeable({ status, isCancelled }) {
  return !isInstallStarted(status) && !isCancelled;
}

function getDayDistance({ values }, install) {
  return Math.abs(differenceInCalendarDays(values.scheduledDate, install.scheduledDate));
}

const hasDate = (row, install) => install.scheduledDate === row.values.scheduledDate;
const hasKnownDate = (row, install) => install.known.dates.includes(row.values.scheduledDate);

/** From the most certain match to the least. A follow-up visit matches only by its date. */
const MATCH_RULES = [
  (row, install) => hasDate(row, install) && hasKnownDate(row, install) && !install.isCancelled,
  hasKnownDate,
  hasDate,
  (_row, install) => !install.isFollowUp && isChangeable(install),
  (_row, install) => !install.isFollowUp && isInstallActive(install.status) && !install.isCancelled,
  (row, install) => !install.isFollowUp && getDayDistance(row, install) <= SAME_VISIT_DAYS,
];

/**
 * Pairs the rows of one site with its installs, and sets `install` on each row that has one. Two
 * rows never share an install, so they are two visits.
 * @param {StoredInstall[]} installs in date order
 */
export function matchInstalls(rows, installs) {
  const unmatchedInstalls = new Set(installs);
  let unmatchedRows = rows.toSorted((first, second) =>
    first.values.scheduledDate.localeCompare(second.values.scheduledDate),
  );
  for (const isMatch of MATCH_RULES) {
    for (const [index, row] of unmatchedRows.entries()) {
      const candidates = [...unmatchedInstalls].filter((install) => isMatch(row, install));
      // Visits keep their order. With installs to spare, the nearest date is the one that moved.
      if (candidates.length > unmatchedRows.length - index) {
        candidates.sort(
          (first, second) => getDayDistance(row, first) - getDayDistance(row, second),
        );
      }
      [row.install] = candidates;
      unmatchedInstalls.delete(row.install);
    }
    unmatchedRows = unmatchedRows.filter((row) => !row.install);
  }
}
