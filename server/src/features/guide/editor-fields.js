// Equipment marks and example questions are added in the editor or by a reply. A manual has neither.

const listQuestions = (section) => (section?.examples ?? []).flatMap(({ questions }) => questions);

const indexById = (sections) => new Map(sections.map((section) => [section.id, section]));

/** Gives each imported section the fields that it lacks, from the previous section with its id. */
export function keepEditorFields(sections, previousSections) {
  const previousById = indexById(previousSections);
  return sections.map((section) => ({ ...previousById.get(section.id), ...section }));
}

/**
 * Lists each of `previousSections` that has example questions which `sections` lacks.
 * @returns {{ title: string, questions: string[], isSectionDropped: boolean }[]}
 */
export function listDroppedExamples(sections, previousSections) {
  const sectionsById = indexById(sections);
  return previousSections.flatMap((previous) => {
    const section = sectionsById.get(previous.id);
    const keptQuestions = new Set(listQuestions(section));
    const questions = listQuestions(previous).filter((question) => !keptQuestions.has(question));
    return questions.length > 0
      ? { title: previous.title, questions, isSectionDropped: !section }
      : [];
  });
}

/** Returns the questions in quotation marks, separated by commas. */
export function formatQuestions(questions) {
  return questions.map((question) => `“${question}”`).join(', ');
}
