import { answerQuestion, buildGuideIndex } from '../../../domain/guide-search/index.js';

// This module runs in a search worker, which keeps its state between tasks.

let indexed = null;
const sectionCache = new Map();
// The search caches by the identity of a template's steps, and each task receives a new copy.
const stepsByVersion = new Map();

/**
 * A `version` is a published number, or the fingerprint of a draft.
 * @param {{ guide: { version: number | string | null, sections?: object[] },
 *   template: { version: number | string, steps: object[] }, question: object }} input
 * @returns {object | null} null when this version is not indexed and `guide` has no `sections`
 */
export function answerFromIndex({ guide, template, question }) {
  if (indexed?.version !== guide.version) {
    if (!guide.sections) return null;
    // Two indexes of a large guide would not fit in the worker's heap.
    indexed = null;
    indexed = { version: guide.version, index: buildGuideIndex(guide.sections, sectionCache) };
  }

  if (!stepsByVersion.has(template.version)) stepsByVersion.set(template.version, template.steps);
  return answerQuestion(indexed.index, {
    ...question,
    steps: stepsByVersion.get(template.version),
  });
}
