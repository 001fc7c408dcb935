import { findDetachedExamples } from '../../../domain/guide-search/index.js';
import { measureIndex } from '../guide-conversion/index-size.js';
import { findSectionProblems } from '../guide/section-problems.js';

// This parses every section of a draft, so it runs in a worker.

const describeDetachedExample = ({ passage }) => ({
  message: `No passage has the words “${passage}” any more. Choose the passage for its example questions again.`,
});

function listSectionProblems(sections) {
  const sectionIds = new Set(sections.map(({ id }) => id));
  return sections.flatMap((section) =>
    [
      ...findSectionProblems(section, sectionIds),
      ...findDetachedExamples(section).map(describeDetachedExample),
    ].map((problem) => ({ ...problem, sectionId: section.id })),
  );
}

export function checkSections(sections) {
  return { problems: listSectionProblems(sections), indexSize: measureIndex(sections) };
}
