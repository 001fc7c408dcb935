import { formatAnswer } from '../../../domain/read-back.js';
import { TEXT_STYLES } from './theme.js';

const DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' };
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', timeZoneName: 'short' };
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', DATE_OPTIONS);
const INSTANT_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, ...TIME_OPTIONS });

export const MISSING_TEXT = 'Not recorded';

export function formatDate(calendarDate) {
  return DATE_FORMAT.format(new Date(calendarDate));
}

export function formatInstant(instant) {
  return INSTANT_FORMAT.format(new Date(instant));
}

/**
 * An invalid value counts as blank, as it does in the read-back that the manager signs.
 * @param {import('../../../domain/evaluation.js').StepEvaluation} stepEvaluation
 * @returns {import('./layout.js').Line}
 */
export function formatStepValue({ step, value, status }) {
  if (status !== 'valid') return { text: MISSING_TEXT, style: TEXT_STYLES.missing };
  const style = step.kind === 'identifier' ? TEXT_STYLES.identifier : TEXT_STYLES.body;
  return { text: formatAnswer(step, value), style };
}
