import { addYears } from 'date-fns/addYears';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import {
  canChangeAssignment,
  canChangeDevices,
  isInstallOpen,
  isInstallStarted,
} from '../../../domain/install-status.js';
import { AppError } from '../../infrastructure/errors.js';

/** Applies to a change of the date, and of the technician. */
export const canAssign = ({ status, cancelledAt }) => !cancelledAt && canChangeAssignment(status);
export const canCancel = ({ status, cancelledAt }) => !cancelledAt && isInstallOpen(status);
export const canUndoCancellation = ({ cancelledAt }) => Boolean(cancelledAt);
export const canAddDevice = ({ status, cancelledAt }) => !cancelledAt && canChangeDevices(status);
export const canRemoveDevice = ({ status, cancelledAt }) => !cancelledAt && isInstallOpen(status);

/** Returns whether an unfinished install has an assignee who can use the app. */
export function hasActiveTechnician({ technicianId, needsReassignment }) {
  return technicianId !== null && !needsReassignment;
}

/** Returns whether a phone has downloaded the install, and so may have edits that the server lacks. */
export function mayHaveUnsyncedEdits({ status, technicianId, lastContactAt }) {
  return technicianId !== null && (isInstallStarted(status) || lastContactAt !== null);
}

/**
 * A date that is far from both today and the install's present date most likely has a mistyped
 * year. Dates are `YYYY-MM-DD`.
 */
export function isPlausibleDate(date, presentDate) {
  const referenceDates = [new Date(), ...(presentDate ? [parseISO(presentDate)] : [])];
  return referenceDates.some((reference) =>
    isWithinInterval(parseISO(date), {
      start: subMonths(reference, 6),
      end: addYears(reference, 5),
    }),
  );
}

export function assertPlausibleDate(date, presentDate) {
  if (!isPlausibleDate(date, presentDate)) throw new AppError('date_out_of_range');
}
