import { formatAnswer } from '../../../../domain/read-back.js';
import { COLORS, TEXT_STYLES } from './theme.js';

const DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric' };
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit' };

export const MISSING_TEXT = 'Not recorded';

/** @param {string} date an instant, or a calendar date, which takes no `timeZone` */
export function formatDate(date, timeZone = 'UTC') {
  return new Date(date).toLocaleDateString('en-GB', { ...DATE_OPTIONS, timeZone });
}

/** Returns text such as "15 March 2027 at 17:30 Pacific Daylight Time". */
export function formatInstant(instant, timeZone) {
  const timeZoneName = timeZone === 'UTC' ? 'short' : 'long';
  const options = { ...DATE_OPTIONS, ...TIME_OPTIONS, timeZone, timeZoneName };
  return new Date(instant).toLocaleString('en-GB', options);
}

/** @returns {import('./text.js').Text} empty unless the device's serial was released after approval */
export function describeRelease({ serialReleasedAt }, timeZone) {
  return {
    text: serialReleasedAt
      ? `Serial released on ${formatDate(serialReleasedAt, timeZone)}, after approval`
      : '',
    style: { ...TEXT_STYLES.caption, color: COLORS.warning },
  };
}

/**
 * An invalid value counts as blank, as it does in the read-back that the manager signs.
 * @param {import('../../../../domain/evaluation.js').StepEvaluation} stepEvaluation
 * @returns {import('./text.js').Text}
 */
export function formatStepValue({ step, value, status }) {
  if (status !== 'valid') return { text: MISSING_TEXT, style: TEXT_STYLES.missing };
  const style = step.kind === 'identifier' ? TEXT_STYLES.identifier : TEXT_STYLES.body;
  return { text: formatAnswer(step, value), style };
}
