/** Returns the label of an incident's reason, or null when the note gives the reason. */
export function describeIncidentReason(t, { kind, reason }) {
  if (reason === null || reason === 'other') return null;
  return kind === 'finding'
    ? t(`incidents:finding.summary.${reason}`)
    : t(`incidents:${kind}.reason.${reason}`);
}

/** Returns an incident's reason and note as one quotation. */
export function quoteIncidentDetails(t, { kind, reason, note }) {
  const text = [describeIncidentReason(t, { kind, reason }), note].filter(Boolean).join(' · ');
  return text ? t('records:conflict.quoted', { text }) : t('records:conflict.blank');
}
