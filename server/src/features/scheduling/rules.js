/** A submitted install can still be reassigned, so that a return reaches someone else. */
export function canChangeAssignment(status) {
  return status !== 'approved';
}

/** Once a phone has downloaded the install, it may hold work that the server has not received. */
export function mayHaveUnsyncedEdits({ status, lastContactAt }) {
  return status !== 'assigned' || lastContactAt !== null;
}
