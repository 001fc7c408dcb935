export const EXCEPTION_LABELS = Object.freeze({
  finding: 'Problem',
  not_installed: 'Not installed',
  not_tested: 'Not tested',
  replacement: 'Unit replaced',
  unrated: 'Check result',
});

export const REASON_LABELS = Object.freeze({
  finding: {
    on_arrival: 'Already like this on arrival',
    not_on_arrival: 'Not like this on arrival',
    unknown: 'Not known when it began',
  },
  not_installed: {
    damaged: 'Arrived damaged or dead',
    missing: 'Not delivered',
    incompatible: 'Doesn’t fit the equipment',
    unsafe: 'Unsafe or out of reach',
    other: 'Another reason',
  },
  replacement: {
    dead: 'Won’t power up',
    damaged: 'Damaged',
    wrong_readings: 'Wrong readings',
    no_connection: 'Won’t connect',
    other: 'Another reason',
  },
  early_departure: {
    another_day: 'Needs another day',
    no_access: 'No access',
    nobody_to_sign: 'Nobody to sign',
  },
});

/** Returns the reason's label, or null when the note gives the reason. */
export function describeReason({ kind, reason }) {
  return reason === null || reason === 'other' ? null : REASON_LABELS[kind][reason];
}

/**
 * Puts an exception into words, for the office's pages, the report and exports.
 * @param {import('../../domain/exceptions.js').Exception} exception
 * @returns {{ subject: string, summary: string, detail: string, note: string }} as in "Dining room",
 *   "No cooling", "Cool check · Already like this on arrival" and the technician's note
 */
export function describeException({ type, device, step, answer, incident, serial }) {
  const isAnswerSummary = type === 'finding' && step !== null;
  const details = [
    step && (isAnswerSummary ? step.label : `${step.label}: ${answer}`),
    serial && `${incident.previousSerial} replaced by ${serial}`,
    incident && describeReason(incident),
  ];
  return {
    subject: device?.label ?? 'Site',
    summary: isAnswerSummary ? answer : EXCEPTION_LABELS[type],
    detail: details.filter(Boolean).join(' · '),
    note: incident?.note ?? '',
  };
}
