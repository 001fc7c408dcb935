// A step's `translations` map each of its texts to that text in another language. Answers,
// conditions and outcomes always use the untranslated option.

/** Lists the texts of a step that a technician reads. */
export function listStepTexts(step) {
  return [
    step.prompt,
    step.label,
    step.hint,
    step.formatHint,
    step.gapRule?.message,
    ...(step.options ?? []),
    ...step.terminals.map(({ description }) => description),
    ...step.wiringRules.map(({ message }) => message),
  ].filter(Boolean);
}

/** Returns the step's translation of `text`, or null. */
export function findTranslation(step, language, text) {
  const translations = step.translations?.[language] ?? {};
  return Object.keys(translations).includes(text) ? translations[text] : null;
}

/**
 * Returns the step with its texts in `language`, where it has them. `options` stay as they are,
 * because they are stored as answers: show one with `getOptionLabel`.
 */
export function localizeStep(step, language) {
  if (!step.translations?.[language]) return step;
  const translate = (text) => findTranslation(step, language, text) ?? text;
  const translateRule = (rule) => rule && { ...rule, message: translate(rule.message) };
  return {
    ...step,
    prompt: translate(step.prompt),
    label: translate(step.label),
    hint: translate(step.hint),
    formatHint: translate(step.formatHint),
    gapRule: translateRule(step.gapRule),
    optionLabels: step.options?.map(translate),
    terminals: step.terminals.map((terminal) => ({
      ...terminal,
      description: translate(terminal.description),
    })),
    wiringRules: step.wiringRules.map(translateRule),
  };
}

/** Returns how an option reads in the language that the step was localized to. */
export function getOptionLabel(step, option) {
  return step.optionLabels?.[step.options.indexOf(option)] ?? option;
}
