/** Returns the label of an incident's reason, or null when the note gives the reason. */
export function describeIncidentReason(t, { kind, reason }) {
  if (reason === null || reason === 'other') return null;
  return kind === 'finding'
    ? t(`incidents:finding.summary.${reason}`)
    : t(`incidents:${kind}.reason.${reason}`);
}
