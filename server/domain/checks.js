/** What a template can say of each option of a check. */
export const CHECK_OUTCOMES = Object.freeze(['passed', 'problem', 'not_tested']);

/**
 * Returns the outcome of an answer to a check, or null for any other step and for no answer. It is
 * `unrated` when the template has no outcomes: such an answer must not be presented as passed.
 * @returns {'passed' | 'problem' | 'not_tested' | 'unrated' | null}
 */
export function getCheckOutcome(step, option) {
  if (!step.isFunctionalCheck || !step.options.includes(option)) return null;
  return step.outcomes?.[option] ?? 'unrated';
}
