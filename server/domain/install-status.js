/** An install's statuses, the transitions between them, and what each status allows. */

export const INSTALL_STATUS = Object.freeze({
  ASSIGNED: 'assigned',
  IN_PROGRESS: 'in_progress',
  SUBMITTED: 'submitted',
  RETURNED: 'returned',
  APPROVED: 'approved',
});

const { ASSIGNED, IN_PROGRESS, SUBMITTED, RETURNED, APPROVED } = INSTALL_STATUS;

export const INSTALL_STATUSES = Object.freeze(Object.values(INSTALL_STATUS));

/** The statuses in which a technician can work on the install. */
export const OPEN_STATUSES = Object.freeze([ASSIGNED, IN_PROGRESS, RETURNED]);

/** The statuses in which the install waits for a technician or a reviewer. */
export const ACTIVE_STATUSES = Object.freeze([...OPEN_STATUSES, SUBMITTED]);

/** The statuses that a reviewer's decision sets. */
const REVIEW_DECISIONS = Object.freeze([APPROVED, RETURNED]);

/** The next status, by event and current status. An event that has no entry is not allowed. */
const TRANSITIONS = {
  edit: { [ASSIGNED]: IN_PROGRESS, [IN_PROGRESS]: IN_PROGRESS, [RETURNED]: RETURNED },
  submit: { [ASSIGNED]: SUBMITTED, [IN_PROGRESS]: SUBMITTED, [RETURNED]: SUBMITTED },
  approve: { [SUBMITTED]: APPROVED },
  return: { [SUBMITTED]: RETURNED },
};

/**
 * @param {string} status
 * @param {'edit' | 'submit' | 'approve' | 'return'} event
 * @returns {string | null} `null` when `status` does not allow `event`
 */
export function getNextStatus(status, event) {
  return TRANSITIONS[event][status] ?? null;
}

/** An open install can be edited, commissioned, signed and submitted. */
export const isInstallOpen = (status) => OPEN_STATUSES.includes(status);

export const isInstallActive = (status) => ACTIVE_STATUSES.includes(status);

export const isInstallStarted = (status) => status !== ASSIGNED;

export const isInstallInProgress = (status) => status === IN_PROGRESS;

export const isAwaitingReview = (status) => status === SUBMITTED;

export const isInstallReturned = (status) => status === RETURNED;

export const isInstallApproved = (status) => status === APPROVED;

export const isReviewDecided = (status) => REVIEW_DECISIONS.includes(status);

/** Devices can be added, renamed and deleted until the first submission. */
export const canChangeDevices = (status) => status === ASSIGNED || status === IN_PROGRESS;

/** A submitted install can still be reassigned, so that a return reaches another technician. */
export const canChangeAssignment = (status) => isInstallActive(status);

/** A reviewer can send advice while the technician is on site. */
export const canSendAdvice = (status) => status === IN_PROGRESS;

/** A reviewer can mark a device as looking good until the decision. */
export const canClearDevices = (status) => status === IN_PROGRESS || status === SUBMITTED;

/** A submission must not change while it awaits review. */
export const canReleaseSerial = (status) => status !== SUBMITTED;
