import { listDeviceExceptions, listSiteExceptions } from './exceptions.js';
import { getOptionLabel, localizeStep } from './step-text.js';

/**
 * An exception as the manager signed for it. `text` has the check and its answer, and the note.
 * @typedef {{ key: string, type: string, reason: string | null, text: string }} SignedException
 */

/** The `deviceId` of the read-back entry that holds the site's own findings. */
export const SITE_ENTRY_ID = '00000000-0000-0000-0000-000000000000';

const SEPARATOR = ' · ';

const formatCheck = (step, answer) => `${step.label}: ${getOptionLabel(step, answer)}`;

function toSignedException({ key, type, step, answer, incident }) {
  const text = [step && formatCheck(step, answer), incident?.note].filter(Boolean).join(SEPARATOR);
  return { key, type, reason: incident?.reason ?? null, text };
}

/**
 * Returns a signed exception, for display, with its check and answer in `language`.
 * @param {SignedException} exception
 * @param {object[]} steps untranslated
 */
export function localizeSignedException(exception, steps, language) {
  const { key, text } = exception;
  const step = steps.find(({ id }) => key.endsWith(`:${id}`));
  const answer = step?.options?.find((option) =>
    `${text}${SEPARATOR}`.startsWith(`${formatCheck(step, option)}${SEPARATOR}`),
  );
  if (!answer) return exception;
  const noteText = text.slice(formatCheck(step, answer).length);
  return { ...exception, text: formatCheck(localizeStep(step, language), answer) + noteText };
}

/** A replacement is left out, because the read-back's identifier already shows it. */
export function listSignedExceptions(deviceEvaluation) {
  return listDeviceExceptions(deviceEvaluation)
    .filter(({ type }) => type !== 'replacement')
    .map(toSignedException);
}

/** Returns the site's read-back entry in a list, which is empty when the site has no finding. */
export function listSiteEntries(evaluation) {
  const exceptions = listSiteExceptions(evaluation).map(toSignedException);
  if (exceptions.length === 0) return [];
  return [{ deviceId: SITE_ENTRY_ID, label: '', equipmentType: null, items: [], exceptions }];
}

function getChangeType(signed, current) {
  if (!signed) return 'exception_added';
  if (!current) return 'exception_removed';
  const isSame = ['type', 'reason', 'text'].every((field) => signed[field] === current[field]);
  return isSame ? null : 'exception_changed';
}

/**
 * @param {SignedException[] | undefined} signedExceptions undefined when a release 1 phone built the
 *   read-back; that did not record the answers to checks, so they are not reported as new
 * @param {SignedException[]} currentExceptions
 */
export function diffExceptions(signedExceptions, currentExceptions) {
  const signed = signedExceptions ?? currentExceptions.filter(({ type }) => type === 'unrated');
  const findByKey = (exceptions, key) => exceptions.find((exception) => exception.key === key);
  const exceptionsByKey = new Map(
    [...signed, ...currentExceptions].map((each) => [each.key, each]),
  );
  return [...exceptionsByKey]
    .map(([key, exception]) => ({
      type: getChangeType(findByKey(signed, key), findByKey(currentExceptions, key)),
      exception,
    }))
    .filter(({ type }) => type !== null);
}
