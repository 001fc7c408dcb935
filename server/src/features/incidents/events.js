const RECORDED_EVENT_TYPES = {
  not_installed: 'device_not_installed',
  replacement: 'unit_replaced',
  early_departure: 'left_early',
};

const WITHDRAWN_EVENT_TYPES = { not_installed: 'device_reinstated', early_departure: 'resumed' };

/** A replacement names only the old unit, because the new serial can be corrected and an event cannot. */
function describeSubject({ kind, note, previousSerial, isWithdrawn }, device) {
  if (kind === 'replacement') return `${device.label} (${previousSerial})`;
  return device?.label ?? (isWithdrawn ? undefined : note);
}

/**
 * Returns the audit event of a saved incident. A finding has none, and neither has an edit of a note.
 * @returns {{ type: string, detail: object } | null}
 */
export function describeIncidentEvent({ stored, incident, device }) {
  const isRecorded = !stored && !incident.isWithdrawn;
  const isWithdrawn = stored && !stored.isWithdrawn && incident.isWithdrawn;
  const type =
    (isRecorded && RECORDED_EVENT_TYPES[incident.kind]) ||
    (isWithdrawn && WITHDRAWN_EVENT_TYPES[incident.kind]);
  return type ? { type, detail: { text: describeSubject(incident, device) } } : null;
}
