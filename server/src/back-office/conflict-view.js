import { listConflicts } from '../../domain/conflicts.js';
import { describeReason, EXCEPTION_LABELS } from '../infrastructure/incident-labels.js';

function describeIncidentEdit(kind, { reason, note, isWithdrawn }) {
  if (isWithdrawn) return 'Removed';
  return [describeReason({ kind, reason }), note].filter(Boolean).join(' · ') || null;
}

function describeConflict({ type, device, step, incident, edit }) {
  if (type === 'signature') return { subject: 'Manager sign-off' };
  if (type !== 'incident') return { subject: `${device.label} · ${step?.label ?? 'Name'}` };
  const { kind } = incident;
  const kindLabel = kind === 'early_departure' ? 'Left early' : EXCEPTION_LABELS[kind];
  return {
    subject: [device?.label ?? 'Site', step?.label, kindLabel].filter(Boolean).join(' · '),
    text: describeIncidentEdit(kind, edit),
    keptText: describeIncidentEdit(kind, incident),
  };
}

/** Lists an install's conflicts, each with its `subject` and both texts in the office's words. */
export function listConflictViews(bundle) {
  return listConflicts(bundle).map((conflict) => ({ ...conflict, ...describeConflict(conflict) }));
}
