import { answerQuestion, buildGuideIndex } from '../../../domain/guide-search/index.js';

// This module runs in the search worker, which keeps its state between tasks.

let indexed = null;
// The search caches by the identity of a template's steps, and each task receives a new copy.
const stepsByVersion = new Map();

/**
 * @param {{ guide: { version: number | null, sections?: object[] },
 *   template: { version: number, steps: object[] }, question: object }} input
 * @returns {object | null} null when this version is not indexed and `guide` has no `sections`
 */
export function answerFromIndex({ guide, template, question }) {
  if (guide.sections) {
    // Two indexes of a large guide would not fit in the worker's heap.
    indexed = null;
    indexed = { version: guide.version, index: buildGuideIndex(guide.sections) };
  }
  if (indexed?.version !== guide.version) return null;

  if (!stepsByVersion.has(template.version)) stepsByVersion.set(template.version, template.steps);
  return answerQuestion(indexed.index, {
    ...question,
    steps: stepsByVersion.get(template.version),
  });
}
